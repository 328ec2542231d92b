import { mileageRoutes } from '@haler/contract/mileage';
import { useState } from 'react';
import { useApiQuery, useDebounced } from '../../hooks';
import type { TripForm } from '../../hooks/mileage/useTripForm';
import { Button, Row, TextField } from '../common';

/** Takes any text, and offers the places whose names begin with it. */
export function PlaceField({
  form,
  name,
  label,
}: {
  form: TripForm;
  name: 'from' | 'to';
  label: string;
}) {
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim().slice(0, 120));
  const places =
    useApiQuery(
      mileageRoutes.places,
      { query: { search } },
      { enabled: search.length > 1, offline: false },
    ).data?.items ?? [];
  const offers = typed === '' || places[0] === typed.trim() ? [] : places.slice(0, 4);
  function choose(place: string) {
    setTyped('');
    form.setValue(name, place, { shouldDirty: true, shouldValidate: true });
  }
  return (
    <>
      <TextField
        control={form.control}
        name={name}
        label={label}
        autoCorrect={false}
        onChangeText={setTyped}
      />
      {offers.length > 0 && (
        <Row gap="sm" wrap>
          {offers.map((place, index) => (
            <Button
              key={index}
              small
              variant="tinted"
              label={place}
              onPress={() => choose(place)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
