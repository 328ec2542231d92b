import { PAY_FIGURES, PAY_FIGURE_NAMES, payrollRoutes } from '@haler/contract/payroll';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  Text,
  ValueRow,
} from '../../components/common';
import { PaymentsCard } from '../../components/payroll/PaymentsCard';
import {
  confirm,
  go,
  useApiAction,
  useApiQuery,
  useFormat,
  useMay,
  useParams,
  usePlanHas,
  useShareDownload,
} from '../../hooks';

export default function RunScreen() {
  const { t } = useTranslation('payroll');
  const format = useFormat();
  const params = { runId: useParams<'PayrollRun'>().id };
  const query = useApiQuery(payrollRoutes.get, { params });
  const download = useShareDownload(payrollRoutes.pdf);
  const cancel = useApiAction(payrollRoutes.cancel);
  const hasPlan = usePlanHas('payroll');
  const mayChange = useMay('manage') && hasPlan;
  const crowns = (amount: number) => format.money(amount, 'CZK', { short: true });
  const askToCancel = async () =>
    (await confirm({
      title: t('cancel'),
      message: t('cancelHint'),
      action: t('cancel'),
      destructive: true,
    })) && cancel.mutate({ params }, { onSuccess: go.back });
  return (
    <Screen title={query.data ? format.monthTitle(query.data.month) : t('title')}>
      <QueryView query={query}>
        {run => (
          <>
            <RowGroup label={t('payslips')}>
              {run.slips.map(({ employeeId, name, gross, net }) => (
                <ListRow
                  key={employeeId}
                  icon={FileText}
                  title={name}
                  subtitle={t('grossAndNet', { gross: crowns(gross), net: crowns(net) })}
                  onPress={() => download.mutate({ params, query: { employeeId } })}
                />
              ))}
            </RowGroup>
            <PaymentsCard run={run} what="wages" mayChange={mayChange} />
            <PaymentsCard run={run} what="levies" mayChange={mayChange} />
            <Card title={t('summary')}>
              {PAY_FIGURES.map(figure => (
                <ValueRow
                  key={figure}
                  label={PAY_FIGURE_NAMES[figure][format.language]}
                  value={crowns(run.totals[figure])}
                />
              ))}
              <Text variant="caption" color="muted">
                {t('summaryHint')}
              </Text>
              <Button
                variant="tinted"
                label={t('summaryPdf')}
                busy={download.isPending}
                onPress={() => download.mutate({ params, query: {} })}
              />
            </Card>
            {mayChange && !run.wagesPaidOn && !run.leviesPaidOn && (
              <Button variant="dangerTinted" label={t('cancel')} onPress={askToCancel} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
