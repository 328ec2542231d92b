import { payrollRoutes } from '@haler/contract/payroll';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  ListRow,
  Pill,
  QueryView,
  RowGroup,
  Screen,
  UpgradeBanner,
} from '../../components/common';
import { RunSheet } from '../../components/payroll/RunSheet';
import { go, useApiQuery, useFormat, useMay, usePlanHas } from '../../hooks';

export default function PayrollScreen() {
  const { t } = useTranslation(['payroll', 'common']);
  const format = useFormat();
  const [running, setRunning] = useState(false);
  const payroll = useApiQuery(payrollRoutes.overview);
  const hasPlan = usePlanHas('payroll');
  const mayChange = useMay('manage') && hasPlan;
  const add = mayChange && { label: t('addEmployee'), onPress: () => go.to('Employee') };
  return (
    <Screen
      title={t('title')}
      action={add && { ...add, label: t('common:add') }}
      footer={
        mayChange &&
        !!payroll.data?.employees.length && (
          <Button grow label={t('run')} onPress={() => setRunning(true)} />
        )
      }
    >
      {!hasPlan && <UpgradeBanner feature="payroll" />}
      <QueryView query={payroll}>
        {({ employees, runs }) => (
          <>
            {employees.length === 0 && (
              <EmptyState
                icon={Wallet}
                title={t('empty')}
                hint={add ? t('emptyHint') : undefined}
                action={add}
              />
            )}
            <RowGroup label={t('employees')}>
              {employees.map(({ id, name, salary, endDate }) => (
                <ListRow
                  key={id}
                  title={name}
                  subtitle={endDate && t('until', { date: format.day(endDate) })}
                  value={format.money(salary, 'CZK', { short: true })}
                  onPress={mayChange ? () => go.to('Employee', { id }) : undefined}
                />
              ))}
            </RowGroup>
            <RowGroup label={t('runs')}>
              {runs.map(({ id, month, totals, wagesPaidOn, leviesPaidOn }) => (
                <ListRow
                  key={id}
                  title={format.monthTitle(month)}
                  subtitle={t('gross', {
                    amount: format.money(totals.gross, 'CZK', { short: true }),
                  })}
                  below={
                    wagesPaidOn && leviesPaidOn ? (
                      <Pill tone="good" label={t('allPaid')} />
                    ) : (
                      <Pill tone="warning" label={t('toPay')} />
                    )
                  }
                  onPress={() => go.to('PayrollRun', { id })}
                />
              ))}
            </RowGroup>
            {running && (
              <RunSheet
                employees={employees}
                latest={runs[0]?.month}
                onClose={() => setRunning(false)}
              />
            )}
          </>
        )}
      </QueryView>
      <Banner title={t('notCoveredTitle')} message={t('notCovered')} />
    </Screen>
  );
}
