import { ACCOUNTING_EXPORTS, CSV_EXPORTS, exportRoutes } from '@haler/contract/exports';
import { isDay, yearOf } from '@haler/core';
import Archive from 'lucide-react-native/icons/archive';
import FileCode from 'lucide-react-native/icons/file-code';
import Table from 'lucide-react-native/icons/table';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  Card,
  DateInput,
  ListRow,
  RowGroup,
  Screen,
  SideBySide,
  UpgradeBanner,
} from '../../components/common';
import {
  toast,
  useIsMagnified,
  useMay,
  useParams,
  usePlanHas,
  useShareDownload,
  useToday,
} from '../../hooks';
import { colors } from '../../theme';

export default function ExportScreen() {
  const { t } = useTranslation(['exports', 'common']);
  const given = useParams<'Export'>();
  const today = useToday();
  const [from, setFrom] = useState(
    given?.from && isDay(given.from) ? given.from : `${yearOf(today) - 1}-01-01`,
  );
  const [to, setTo] = useState(given?.to && isDay(given.to) ? given.to : today);
  const csv = useShareDownload(exportRoutes.csv);
  const accounting = useShareDownload(exportRoutes.accounting);
  const everything = useShareDownload(exportRoutes.everything);
  const isOwner = useMay('manage');
  const magnified = useIsMagnified();
  const isPro = usePlanHas('accountingExports');

  const inPeriod = (download: () => void) => () =>
    isDay(from) && isDay(to) && from <= to ? download() : toast.error(t('badPeriod'));
  const marker = (busy: boolean) =>
    busy ? (
      <ActivityIndicator aria-label={t('common:loading')} />
    ) : (
      !magnified && <Download size={18} color={colors.muted} />
    );

  return (
    <Screen title={t('title')}>
      <Card>
        <SideBySide>
          <DateInput label={t('from')} value={from} onChange={setFrom} />
          <DateInput label={t('to')} value={to} onChange={setTo} />
        </SideBySide>
      </Card>
      <RowGroup label={t('forSheets')}>
        {CSV_EXPORTS.map(of => (
          <ListRow
            key={of}
            icon={Table}
            title={t(`csv.${of}`)}
            right={marker(csv.isPending && csv.variables.query.of === of)}
            onPress={inPeriod(() => csv.mutate({ query: { of, from, to } }))}
          />
        ))}
      </RowGroup>
      {!isPro && <UpgradeBanner feature="accountingExports" />}
      <RowGroup label={t('forAccountant')}>
        {ACCOUNTING_EXPORTS.map(format => (
          <ListRow
            key={format}
            icon={format === 'bundle' ? Archive : FileCode}
            title={t(`accounting.${format}`)}
            subtitle={t(`accounting.${format}Hint`)}
            right={marker(accounting.isPending && accounting.variables.query.format === format)}
            onPress={inPeriod(() => accounting.mutate({ query: { format, from, to } }))}
          />
        ))}
      </RowGroup>
      {isOwner && (
        <RowGroup label={t('wholeCompany')}>
          <ListRow
            icon={Archive}
            title={t('everything')}
            subtitle={t('everythingHint')}
            right={marker(everything.isPending)}
            onPress={() => everything.mutate({})}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
