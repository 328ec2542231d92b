import { mileageRoutes } from '@haler/contract/mileage';
import Car from 'lucide-react-native/icons/car';
import { useTranslation } from 'react-i18next';
import { ListRow, QueryView, RowGroup, Screen } from '../../components/common';
import { NoVehicle } from '../../components/mileage/NoVehicle';
import { go, useApiQuery, useMay, usePlanHas } from '../../hooks';

export default function VehiclesScreen() {
  const { t } = useTranslation(['mileage', 'common']);
  const hasPlan = usePlanHas('mileage');
  const add = useMay('write') &&
    hasPlan && { label: t('common:add'), onPress: () => go.to('VehicleForm') };
  return (
    <Screen title={t('vehicles.title')} action={add}>
      <QueryView query={useApiQuery(mileageRoutes.vehicles)}>
        {({ items }) =>
          items.length === 0 ? (
            <NoVehicle />
          ) : (
            <RowGroup>
              {items.map(({ id, name, plate, fuel, claimant }) => (
                <ListRow
                  key={id}
                  icon={Car}
                  title={`${name} ${plate}`.trim()}
                  subtitle={`${t(`fuels.${fuel}`)} · ${t(`claimants.${claimant}`)}`}
                  onPress={add ? () => go.to('VehicleForm', { id }) : undefined}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Screen>
  );
}
