import { mileageRoutes, tripFields, type Trip, type Vehicle } from '@haler/contract/mileage';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { useEffect } from 'react';
import { object } from 'yup';
import { call, rules, useApiQuery, useAppForm, useDebounced, useToday } from '..';
import type { Recording } from '../../services/trip-recorder';

const { shape } = tripFields;
const schema = object({
  vehicleId: rules.text(),
  date: rules.text(shape.date),
  from: rules.text(shape.from),
  to: rules.text(shape.to),
  km: rules.text(shape.km),
  purpose: rules.text(shape.purpose),
  startTime: rules.optionalText(shape.startTime),
  endTime: rules.optionalText(shape.endTime),
  freeMeals: rules.oneOf(['0', '1', '2', '3']),
  fuelPrice: rules.optionalMoney(),
  mealRate: rules.optionalMoney(),
});

export const recordedKm = ({ track }: Recording) => String(Math.round(track.km * 10) / 10);

function recordedValues(recording: Recording) {
  const [start, end] = [recording.startedAt, recording.stoppedAt ?? Date.now()].map(time =>
    formatInTimeZone(time, 'Europe/Prague', 'yyyy-MM-dd HH:mm').split(' '),
  );
  return {
    date: start?.[0],
    startTime: start?.[1],
    endTime: end?.[0] === start?.[0] ? end?.[1] : '24:00',
    km: recordedKm(recording),
  };
}

/** The form of a new, recorded or saved trip. A new one gets its distance filled in until the user types one. */
export function useTripForm(vehicles: readonly Vehicle[], trip?: Trip, recording?: Recording) {
  const blank = {
    vehicleId: vehicles[0]?.id,
    date: useToday(),
    from: '',
    to: '',
    km: '',
    purpose: '',
    fuelPrice: null,
    mealRate: null,
  };
  const form = useAppForm(schema, {
    ...blank,
    ...trip,
    startTime: trip?.startTime ?? '',
    endTime: trip?.endTime ?? '',
    freeMeals: String(trip?.freeMeals ?? 0) as '0',
    ...(recording && recordedValues(recording)),
  });
  const { setValue, getValues } = form;

  const [from, to] = [
    useDebounced(form.watch('from').trim()),
    useDebounced(form.watch('to').trim()),
  ];
  const wantsDistance =
    !trip && !recording && !form.formState.touchedFields.km && from !== '' && to !== '';
  const distance = useApiQuery(
    mileageRoutes.distance,
    { query: { from, to } },
    { enabled: wantsDistance, offline: false },
  ).data;
  useEffect(() => {
    if (wantsDistance && distance)
      setValue('km', distance.km ?? '', { shouldValidate: distance.km !== null });
  }, [wantsDistance, distance, setValue]);

  const [first, last] = [recording?.track.first, recording?.track.last];
  useEffect(() => {
    for (const [name, fix] of [
      ['from', first],
      ['to', last],
    ] as const) {
      if (!fix) continue;
      // With no connection, the user types the places.
      call(mileageRoutes.nearestPlace, {
        body: { latitude: fix.latitude, longitude: fix.longitude },
      })
        .then(place => getValues(name) === '' && setValue(name, place.name ?? ''))
        .catch(() => {});
    }
  }, [first, last, getValues, setValue]);

  const distanceSource =
    distance && form.watch('km') === (distance.km ?? '') ? distance.source : undefined;
  return { form, distanceSource };
}
export type TripForm = ReturnType<typeof useTripForm>['form'];
