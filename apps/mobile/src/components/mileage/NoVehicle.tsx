import Car from 'lucide-react-native/icons/car';
import { useTranslation } from 'react-i18next';
import { go, useMay, usePlanHas } from '../../hooks';
import { EmptyState } from '../common';

export function NoVehicle() {
  const { t } = useTranslation('mileage');
  const hasPlan = usePlanHas('mileage');
  const mayAdd = useMay('write') && hasPlan;
  return (
    <EmptyState
      icon={Car}
      title={t('vehicles.empty')}
      hint={mayAdd ? t('vehicles.emptyHint') : undefined}
      action={mayAdd && { label: t('vehicles.add'), onPress: () => go.to('VehicleForm') }}
    />
  );
}
