import { payrollRoutes, type PayrollRun } from '@haler/contract/payroll';
import { formatIban, ibanToCzechAccount } from '@haler/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiAction, useFormat, useToday } from '../../hooks';
import { Button, Card, DateInput, ListRow, Sheet, Text } from '../common';

interface Props {
  run: PayrollRun;
  what: 'wages' | 'levies';
  mayChange: boolean;
}

export function PaymentsCard({ run, what, mayChange }: Props) {
  const { t } = useTranslation(['payroll', 'common']);
  const format = useFormat();
  const today = useToday();
  const [day, setDay] = useState<string | null>(null);
  const mark = useApiAction(payrollRoutes.markPaid);
  const setPaid = (date: string | null) =>
    mark.mutate(
      { params: { runId: run.id }, body: { what, date } },
      { onSuccess: () => setDay(null) },
    );
  const paidOn = what === 'wages' ? run.wagesPaidOn : run.leviesPaidOn;
  const payments = run.payments.filter(one => (one.kind === 'wage') === (what === 'wages'));
  return (
    <Card title={t(what)} gap="sm">
      <Text color={paidOn ? 'good' : 'muted'}>
        {t(paidOn ? 'paidOn' : 'dueOn', {
          date: format.day(paidOn ?? payments[0]?.dueDate ?? today),
        })}
      </Text>
      {payments.map(({ kind, payee, account, amount }, at) => (
        <ListRow
          key={at}
          title={payee}
          subtitle={
            kind === 'wage'
              ? account && (ibanToCzechAccount(account) ?? formatIban(account))
              : t(`payees.${kind}`)
          }
          right={
            <Text variant="strong" selectable>
              {format.money(amount, 'CZK', { short: true })}
            </Text>
          }
        />
      ))}
      {what === 'levies' && (
        <Text variant="caption" color="muted">
          {t('leviesHint')}
        </Text>
      )}
      {mayChange && (
        <Button
          variant={paidOn ? 'plain' : 'tinted'}
          label={t(paidOn ? 'markUnpaid' : 'markPaid')}
          onPress={() => (paidOn ? setPaid(null) : setDay(today))}
        />
      )}
      {day !== null && (
        <Sheet
          visible
          title={t(what)}
          onClose={() => setDay(null)}
          footer={
            <Button
              grow
              label={t('common:save')}
              disabled={!day}
              busy={mark.isPending}
              onPress={() => setPaid(day)}
            />
          }
        >
          <DateInput label={t('paidDate')} value={day} max={today} onChange={setDay} />
        </Sheet>
      )}
    </Card>
  );
}
