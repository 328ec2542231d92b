import type { Customer } from '@haler/contract/customers';
import { documentRoutes, type CurrencySums } from '@haler/contract/documents';
import { useTranslation } from 'react-i18next';
import { useApiQuery, useFormat } from '../../hooks';
import { Card, Text, ValueRow } from '../common';

/** Currencies are never added together: each has a line of its own. */
export function MoneyCard({ customerId }: { customerId: string }) {
  const { t } = useTranslation('customers');
  const format = useFormat();
  const summary = useApiQuery(documentRoutes.summary, { query: { customerId } }).data;
  if (!summary?.invoiced.length && !summary?.unpaid.length) return null;
  const [{ currency } = { currency: 'CZK' }] = summary.invoiced;
  const lines = (sums: CurrencySums) =>
    sums.map(sum => format.money(sum.amount, sum.currency)).join('\n') || format.money(0, currency);
  return (
    <Card title={t('page.money')}>
      <ValueRow label={t('page.invoiced')} value={lines(summary.invoiced)} />
      <ValueRow label={t('page.paid')} value={lines(summary.paid)} color="good" />
      <ValueRow label={t('page.unpaid')} value={lines(summary.unpaid)} />
      {summary.overdue.length > 0 && (
        <ValueRow label={t('page.overdue')} value={lines(summary.overdue)} color="bad" />
      )}
    </Card>
  );
}

export function DetailsCard({ customer }: { customer: Customer }) {
  const { t } = useTranslation(['register', 'customers']);
  const isCzech = customer.address.country === 'CZ';
  const rows = [
    [t('customers:form.kind'), customer.kind === 'consumer' && t('customers:form.consumer')],
    [t(isCzech ? 'fields.ico' : 'fields.foreignId'), customer.ico],
    [t(isCzech ? 'fields.dic' : 'fields.vatNumber'), customer.dic],
    [t('fields.ownDic'), customer.ownDic],
    [t('fields.email'), customer.email],
    [t('fields.phone'), customer.phone],
    [t('fields.language'), customer.language && t(`languages.${customer.language}`)],
    [
      t('customers:form.mailLanguage'),
      customer.mailLanguage && t(`languages.${customer.mailLanguage}`),
    ],
    [t('fields.dueDays'), customer.dueDays?.toString()],
    [
      t('customers:form.reminders'),
      !customer.automaticReminders && t('customers:page.remindersOff'),
    ],
  ] as const;
  if (!customer.note && !rows.some(([, value]) => value)) return null;
  return (
    <Card title={t('customers:page.details')}>
      {rows.map(([label, value]) =>
        value ? <ValueRow key={label} label={label} value={value} /> : null,
      )}
      {customer.note ? <Text selectable>{customer.note}</Text> : null}
    </Card>
  );
}
