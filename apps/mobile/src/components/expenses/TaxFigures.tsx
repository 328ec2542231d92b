import { sumBy } from '@haler/core';
import { expenseFigures, type BuyerVatStatus, type ExpenseAmounts } from '@haler/core/expenses';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks';
import { Card, ValueRow } from '../common';

/** What the expense means in crowns. It is left out where that is simply its total. */
export function TaxFigures({
  expense,
  status,
}: {
  expense: ExpenseAmounts;
  status: BuyerVatStatus;
}) {
  const { t } = useTranslation('expenses');
  const { money } = useFormat();
  const { total, selfAssessed, deductible, cost } = expenseFigures(expense, status);
  if (expense.fxRate === null && cost === total && !selfAssessed) return null;
  return (
    <Card title={t('inBooks')}>
      <ValueRow label={t('totalCzk')} value={money(total, 'CZK')} />
      {selfAssessed && (
        <ValueRow
          label={t('vatOwed')}
          value={money(selfAssessed.vat, 'CZK')}
          term="reverseCharge"
        />
      )}
      {deductible.length > 0 && (
        <ValueRow
          label={t('vatDeducted')}
          value={money(
            sumBy(deductible, row => row.vat),
            'CZK',
          )}
        />
      )}
      <ValueRow total label={t('cost')} value={money(cost, 'CZK')} />
    </Card>
  );
}
