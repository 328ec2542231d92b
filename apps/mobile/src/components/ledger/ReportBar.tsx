import { ledgerRoutes, type LedgerExport } from '@haler/contract/ledger';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useShareDownload } from '../../hooks';
import { MenuButton, PeriodPill, Row, type usePeriod } from '../common';

interface Props extends Pick<LedgerExport, 'report' | 'account'> {
  period: ReturnType<typeof usePeriod>;
}

export function ReportBar({ period, report, account }: Props) {
  const { t } = useTranslation();
  const download = useShareDownload(ledgerRoutes.export);
  const actions = (['pdf', 'csv'] as const).map(format => ({
    label: format.toUpperCase(),
    onPress: () => download.mutate({ query: { ...period.range, report, account, format } }),
  }));
  return (
    <Row justify="space-between">
      <PeriodPill period={period} />
      <MenuButton icon={Download} title={t('export')} label={t('export')} actions={actions} />
    </Row>
  );
}
