import { mileageRoutes } from '@haler/contract/mileage';
import { addMonths, monthOf, startOfMonth } from '@haler/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  ItemCard,
  MenuButton,
  QueryView,
  Row,
  Screen,
  Text,
  UpgradeBanner,
} from '../../components/common';
import { NoVehicle } from '../../components/mileage/NoVehicle';
import { MonthTotals } from '../../components/mileage/MonthTotals';
import { RecorderCard } from '../../components/mileage/RecorderCard';
import {
  go,
  useApiQuery,
  useFormat,
  useMay,
  useParams,
  usePlanHas,
  useShareDownload,
  useToday,
} from '../../hooks';

export default function MileageScreen() {
  const { t } = useTranslation(['mileage', 'common']);
  const format = useFormat();
  const thisMonth = monthOf(useToday());
  const params = useParams<'Mileage'>();
  const [month, setMonth] = useState(thisMonth);
  useEffect(() => void (params.month && setMonth(params.month)), [params]);
  const hasPlan = usePlanHas('mileage');
  const mayWrite = useMay('write') && hasPlan;
  const vehicles = useApiQuery(mileageRoutes.vehicles).data?.items;
  const log = useApiQuery(mileageRoutes.month, { query: { month } });
  const download = useShareDownload(mileageRoutes.export);
  const step = (count: number) => setMonth(monthOf(addMonths(startOfMonth(month), count)));
  const exports = (['pdf', 'csv'] as const).map(kind => ({
    label: kind.toUpperCase(),
    onPress: () => download.mutate({ query: { month, format: kind } }),
  }));

  return (
    <Screen
      title={t('title')}
      action={{ label: t('vehicles.title'), onPress: () => go.to('Vehicles') }}
    >
      {!hasPlan && <UpgradeBanner feature="mileage" />}
      {mayWrite && (vehicles?.length === 0 ? <NoVehicle /> : <RecorderCard />)}
      <Row gap="xs">
        <IconButton icon={ChevronLeft} label={t('previous')} onPress={() => step(-1)} />
        <Text variant="heading" align="center" grow>
          {format.monthTitle(month)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('next')}
          disabled={month >= thisMonth}
          onPress={() => step(1)}
        />
        <MenuButton
          icon={Download}
          title={t('common:export')}
          label={t('common:export')}
          actions={exports}
        />
      </Row>
      <QueryView query={log}>
        {data =>
          data.items.length === 0 ? (
            <Text color="muted" align="center">
              {t('noTrips')}
            </Text>
          ) : (
            <>
              <MonthTotals log={data} />
              {[...data.items].reverse().map(trip => (
                <ItemCard
                  key={trip.id}
                  title={`${trip.from} – ${trip.to}`}
                  subtitle={[
                    format.shortDay(trip.date),
                    t('km', { km: format.decimal(trip.km) }),
                    trip.purpose,
                  ].join(' · ')}
                  amount={
                    trip.allowance.total > 0 ? format.money(trip.allowance.total, 'CZK') : undefined
                  }
                  onPress={mayWrite ? () => go.to('TripForm', { id: trip.id }) : undefined}
                />
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
