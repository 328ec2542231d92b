import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCountries } from '../../hooks/register/useCountries';
import { Button, Field, OptionSheet, Row, SelectField } from '../common';
import { Revealable } from '../common/Scroller';
import type { Addressed } from './AddressFields';

/** Until it is answered, Czechia is one tap and never a default: the country decides the VAT. */
export function CountryField({ control }: { control: Control<Addressed> }) {
  const { t } = useTranslation(['register', 'common']);
  const { options, nameOf } = useCountries();
  const [open, setOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'address.country' });
  const { ref: register, value, onChange } = field;
  const label = t('fields.country');
  if (value !== '')
    return <SelectField control={control} name="address.country" label={label} options={options} />;
  return (
    <Revealable ref={register}>
      <Field
        label={label}
        hint={t('fields.countryHint')}
        error={fieldState.error && t('common:chooseOne')}
      >
        <Row gap="sm" wrap>
          <Button grow variant="tinted" label={nameOf('CZ')} onPress={() => onChange('CZ')} />
          <Button grow variant="tinted" label={t('fields.abroad')} onPress={() => setOpen(true)} />
        </Row>
      </Field>
      <OptionSheet
        title={label}
        visible={open}
        onClose={() => setOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Revealable>
  );
}
