import type { Expense } from '@haler/contract/expenses';
import { EXPENSE_CATEGORY_NAMES, expenseWarnings } from '@haler/core/expenses';
import { useTranslation } from 'react-i18next';
import { useFormat, useIsMagnified } from '../../hooks';
import { useVatStatusOn } from '../../hooks/expenses/useExpenseFacts';
import { Banner, Card, Column, IconTile, Row, Text, ValueRow } from '../common';
import { CATEGORY_ICONS } from './category-icons';
import { ExpenseState } from './ExpenseCard';
import { ExpenseNotices } from './ExpenseNotices';
import { OriginalCard } from './OriginalCard';
import { TaxFigures } from './TaxFigures';

export function ExpenseDetails({ expense }: { expense: Expense }) {
  const { t } = useTranslation(['expenses', 'terms']);
  const format = useFormat();
  const status = useVatStatusOn(expense.date);
  const money = (amount: number) => format.money(amount, expense.currency);
  const percent = (value: number) => t('percent', { value: format.decimal(String(value)) });
  const category = EXPENSE_CATEGORY_NAMES[expense.category][format.language];
  const magnified = useIsMagnified();
  const facts: [string, string | null | false][] = [
    [t('date'), format.day(expense.date)],
    [t('description'), expense.description],
    [t('number'), expense.number],
    [t('terms:ico.title'), expense.supplierIco],
    [t('terms:dic.title'), expense.supplierDic],
    [t('dueDate'), !expense.paidDate && expense.dueDate && format.day(expense.dueDate)],
    [t('paidDate'), expense.paidDate && format.day(expense.paidDate)],
    [t('method'), expense.paymentMethod && t(`methods.${expense.paymentMethod}`)],
    [t('rate', { currency: expense.currency }), expense.fxRate && format.decimal(expense.fxRate)],
    [
      t('treatment'),
      expense.vatTreatment !== 'domestic' && t(`treatments.${expense.vatTreatment}`),
    ],
    ...expense.vatRows.flatMap((row): [string, string | false][] => [
      [`${t('vatBase')}, ${percent(row.rate)}`, money(row.base)],
      [`${t('vat')} ${percent(row.rate)}`, row.rate > 0 && money(row.vat)],
    ]),
    [t('privateUse'), expense.privatePercent > 0 && percent(expense.privatePercent)],
  ];

  return (
    <>
      {expense.voidedAt && (
        <Banner
          tone="neutral"
          message={t('voidedOn', { when: format.dateTime(expense.voidedAt) })}
        />
      )}
      <Card>
        <Row>
          {!magnified && <IconTile icon={CATEGORY_ICONS[expense.category]} size={48} />}
          <Column grow gap="none">
            <Text variant="heading">{expense.supplierName || expense.description || category}</Text>
            <Text variant="small" color="muted">
              {category}
            </Text>
          </Column>
        </Row>
        <Row wrap justify="space-between">
          <Text variant="figure" color="brand" figures>
            {money(expense.totalGross)}
          </Text>
          <ExpenseState expense={expense} />
        </Row>
      </Card>
      <Card>
        {facts.map(([label, value], i) =>
          value ? <ValueRow key={i} label={label} value={value} /> : null,
        )}
      </Card>
      {status && !expense.voidedAt && (
        <>
          <ExpenseNotices warnings={expenseWarnings(expense, status)} />
          <TaxFigures expense={expense} status={status} />
        </>
      )}
      {expense.fileId && <OriginalCard fileId={expense.fileId} />}
    </>
  );
}
