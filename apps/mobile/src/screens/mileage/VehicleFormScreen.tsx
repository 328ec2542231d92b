import { companyRoutes } from '@haler/contract/companies';
import { mileageRoutes, vehicleFields, type Vehicle } from '@haler/contract/mileage';
import {
  CLAIMANTS,
  FUELS,
  OWNERSHIPS,
  VEHICLE_KINDS,
  claimantsFor,
  travelRates,
  type Claimant,
} from '@haler/core/mileage';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  Button,
  Card,
  DecimalField,
  Gone,
  MoneyField,
  QueryView,
  RadioField,
  Screen,
  SegmentedField,
  SelectField,
  TextField,
} from '../../components/common';
import {
  confirm,
  go,
  newId,
  rules,
  useApiAction,
  useApiQuery,
  useAppForm,
  useDiscardGuard,
  useParams,
  useToday,
} from '../../hooks';

const { shape } = vehicleFields;
const schema = object({
  plate: rules.text(shape.plate),
  name: rules.optionalText(shape.name),
  kind: rules.oneOf(VEHICLE_KINDS),
  fuel: rules.oneOf(FUELS),
  consumption: rules.text(shape.consumption),
  ownership: rules.oneOf(OWNERSHIPS),
  claimant: rules.oneOf(CLAIMANTS),
  rateKm: rules.optionalMoney(),
});

function VehicleForm({
  vehicle,
  claimants,
}: {
  vehicle?: Vehicle;
  claimants: readonly Claimant[];
}) {
  const { t } = useTranslation(['mileage', 'common']);
  const [params] = useState({ vehicleId: vehicle?.id ?? newId() });
  const [version] = useState(vehicle?.version);
  const claimant = claimants.find(one => one === vehicle?.claimant) ?? claimants[0];
  const form = useAppForm(schema, {
    plate: '',
    name: '',
    kind: 'car',
    fuel: 'petrol95',
    consumption: '',
    ownership: 'private',
    rateKm: null,
    ...vehicle,
    claimant,
  });
  const { control } = form;
  const leave = useDiscardGuard(form.formState.isDirty);
  const done = { onSuccess: () => leave(go.back) };
  const save = useApiAction(mileageRoutes.saveVehicle, { form, success: t('common:saved') });
  const remove = useApiAction(mileageRoutes.removeVehicle);
  const submit = form.handleSubmit(values =>
    save.mutate({ params, body: { ...values, version } }, done),
  );
  const askToRemove = async () =>
    (await confirm({
      title: t('vehicles.remove'),
      message: t('vehicles.removeMessage'),
      action: t('common:delete'),
      destructive: true,
    })) && remove.mutate({ params }, done);
  const isProvisional = travelRates(useToday())?.provisional;

  return (
    <Screen
      title={t('vehicles.one')}
      footer={<Button grow label={t('common:save')} busy={save.isPending} onPress={submit} />}
    >
      <Card>
        <TextField control={control} name="plate" kind="code" label={t('vehicles.plate')} />
        <TextField control={control} name="name" label={t('vehicles.name')} />
        <SegmentedField
          control={control}
          name="kind"
          label={t('vehicles.kind')}
          options={VEHICLE_KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
        />
        <SelectField
          control={control}
          name="fuel"
          label={t('vehicles.fuel')}
          options={FUELS.map(value => ({ value, label: t(`fuels.${value}`) }))}
        />
        <DecimalField
          control={control}
          name="consumption"
          label={t('vehicles.consumption')}
          hint={t('vehicles.consumptionHint')}
        />
      </Card>
      <Card>
        <RadioField
          control={control}
          name="claimant"
          label={t('vehicles.claimant')}
          options={claimants.map(value => ({
            value,
            label: t(`claimants.${value}`),
            hint: t(`claimantHints.${value}`),
          }))}
        />
        <RadioField
          control={control}
          name="ownership"
          label={t('vehicles.ownership')}
          options={OWNERSHIPS.map(value => ({ value, label: t(`ownerships.${value}`) }))}
        />
        {isProvisional && form.watch('claimant') !== 'recordOnly' && (
          <MoneyField
            control={control}
            name="rateKm"
            currency="CZK"
            label={t('vehicles.rateKm')}
            hint={t('ownRateHint')}
          />
        )}
      </Card>
      {vehicle && (
        <Button variant="dangerTinted" label={t('vehicles.remove')} onPress={askToRemove} />
      )}
    </Screen>
  );
}

export default function VehicleFormScreen() {
  const { t } = useTranslation('mileage');
  const { id } = useParams<'VehicleForm'>();
  const company = useApiQuery(companyRoutes.get);
  const vehicles = useApiQuery(mileageRoutes.vehicles);
  const vehicle = vehicles.data?.items.find(one => one.id === id);
  if (company.data && vehicles.data && (!id || vehicle))
    return <VehicleForm vehicle={vehicle} claimants={claimantsFor(company.data.taxRegime)} />;
  return (
    <Screen title={t('vehicles.one')}>
      <QueryView<unknown> query={company.data ? vehicles : company}>{() => <Gone />}</QueryView>
    </Screen>
  );
}
