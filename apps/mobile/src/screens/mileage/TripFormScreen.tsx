import { mileageRoutes, type Trip, type Vehicle } from '@haler/contract/mileage';
import { monthOf } from '@haler/core';
import { travelRates } from '@haler/core/mileage';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DateField,
  DecimalField,
  MoneyField,
  QueryView,
  Screen,
  SegmentedField,
  SelectField,
  SideBySide,
  Skeleton,
  Text,
  TextField,
} from '../../components/common';
import { NoVehicle } from '../../components/mileage/NoVehicle';
import { PlaceField } from '../../components/mileage/PlaceField';
import {
  confirm,
  go,
  newId,
  useApiAction,
  useApiQuery,
  useDiscardGuard,
  useParams,
  useToday,
} from '../../hooks';
import { useTripForm } from '../../hooks/mileage/useTripForm';
import { useTripRecorder, type Recording } from '../../hooks/mileage/useTripRecorder';

const MEALS = (['0', '1', '2', '3'] as const).map(value => ({ value, label: value }));

interface Props {
  vehicles: Vehicle[];
  trip?: Trip;
  recording?: Recording;
  onSaved?: () => void;
}

function TripForm({ vehicles, trip, recording, onSaved }: Props) {
  const { t } = useTranslation(['mileage', 'common']);
  const [params] = useState({ tripId: trip?.id ?? recording?.id ?? newId() });
  const { form, distanceSource } = useTripForm(vehicles, trip, recording);
  const { control } = form;
  const leave = useDiscardGuard(form.formState.isDirty);
  const save = useApiAction(mileageRoutes.saveTrip, { form, success: t('common:saved') });
  const remove = useApiAction(mileageRoutes.removeTrip);

  const submit = form.handleSubmit(({ startTime, endTime, freeMeals, ...values }) => {
    const body = {
      ...values,
      startTime: startTime || null,
      endTime: endTime || null,
      freeMeals: Number(freeMeals),
      source: recording ? 'gps' : trip?.source,
      version: trip?.version,
    } as const;
    save.mutate(
      { params, body },
      {
        onSuccess({ date }) {
          leave(() => go.backTo('Mileage', { month: monthOf(date) }));
          onSaved?.();
        },
      },
    );
  });
  const askToRemove = async () =>
    (await confirm({ title: t('trip.remove'), action: t('common:delete'), destructive: true })) &&
    remove.mutate({ params }, { onSuccess: () => leave(go.back) });

  const choices = vehicles.map(({ id, name, plate }) => ({
    value: id,
    label: `${name} ${plate}`.trim(),
  }));
  if (trip && !vehicles.some(one => one.id === trip.vehicleId))
    choices.push({ value: trip.vehicleId, label: trip.plate });
  const claims =
    (vehicles.find(one => one.id === form.watch('vehicleId')) ?? trip)?.claimant !== 'recordOnly';
  const kmNote = recording?.track.bridgedKm ? 'bridged' : distanceSource;

  return (
    <Screen
      title={t('trip.title')}
      footer={<Button grow label={t('common:save')} busy={save.isPending} onPress={submit} />}
    >
      <Card>
        <SelectField
          control={control}
          name="vehicleId"
          label={t('vehicles.one')}
          options={choices}
        />
        <DateField control={control} name="date" label={t('trip.date')} max={useToday()} />
        <PlaceField form={form} name="from" label={t('trip.from')} />
        <PlaceField form={form} name="to" label={t('trip.to')} />
        <DecimalField
          control={control}
          name="km"
          label={t('trip.km')}
          hint={kmNote && t(`distance.${kmNote}`)}
        />
        <TextField
          control={control}
          name="purpose"
          label={t('trip.purpose')}
          hint={t('trip.purposeHint')}
        />
      </Card>
      <Card>
        <SideBySide>
          <TextField
            control={control}
            name="startTime"
            label={t('trip.start')}
            placeholder="8:00"
            keyboardType="numbers-and-punctuation"
          />
          <TextField
            control={control}
            name="endTime"
            label={t('trip.end')}
            placeholder="16:30"
            keyboardType="numbers-and-punctuation"
          />
        </SideBySide>
        {claims && (
          <>
            <Text variant="small" color="muted">
              {t('trip.timesHint')}
            </Text>
            <SegmentedField
              control={control}
              name="freeMeals"
              label={t('trip.freeMeals')}
              options={MEALS}
            />
            <MoneyField
              control={control}
              name="fuelPrice"
              currency="CZK"
              label={t('trip.fuelPrice')}
              hint={t('trip.fuelPriceHint')}
            />
            {travelRates(form.watch('date'))?.provisional && (
              <MoneyField
                control={control}
                name="mealRate"
                currency="CZK"
                label={t('trip.mealRate')}
                hint={t('ownRateHint')}
              />
            )}
          </>
        )}
      </Card>
      {trip && <Button variant="dangerTinted" label={t('trip.remove')} onPress={askToRemove} />}
    </Screen>
  );
}

export default function TripFormScreen() {
  const { t } = useTranslation('mileage');
  const { id, recorded } = useParams<'TripForm'>();
  const { ready, recording, clear } = useTripRecorder();
  const vehicles = useApiQuery(mileageRoutes.vehicles);
  const trip = useApiQuery(
    mileageRoutes.trip,
    { params: { tripId: id ?? '' } },
    { enabled: Boolean(id), offline: false },
  );
  if (!id && vehicles.data?.items.length === 0)
    return (
      <Screen title={t('trip.title')}>
        <NoVehicle />
      </Screen>
    );
  if (vehicles.data && ready && (!id || trip.data)) {
    const fromGps = recorded && recording && { recording, onSaved: clear };
    return (
      <TripForm
        key={trip.data?.version}
        vehicles={vehicles.data.items}
        trip={trip.data}
        {...fromGps}
      />
    );
  }
  return (
    <Screen title={t('trip.title')}>
      <QueryView<unknown> query={vehicles.data && id ? trip : vehicles}>
        {() => <Skeleton />}
      </QueryView>
    </Screen>
  );
}
