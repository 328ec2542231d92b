import type { Expense } from '@haler/contract/expenses';
import { EXPENSE_CATEGORY_NAMES } from '@haler/core/expenses';
import { useTranslation } from 'react-i18next';
import { go, useFormat } from '../../hooks';
import { IconTile, ItemCard, Pill } from '../common';
import { CATEGORY_ICONS } from './category-icons';

/** Nothing for a paid expense, which most are. */
export function ExpenseState({ expense }: { expense: Expense }) {
  const { t } = useTranslation('expenses');
  if (expense.voidedAt) return <Pill label={t('isVoided')} />;
  if (expense.totalGross < 0) return <Pill tone="good" label={t('refund')} />;
  return expense.paidDate ? null : <Pill tone="warning" label={t('isUnpaid')} />;
}

export function ExpenseCard({ expense }: { expense: Expense }) {
  const format = useFormat();
  const category = EXPENSE_CATEGORY_NAMES[expense.category][format.language];
  return (
    <ItemCard
      left={<IconTile icon={CATEGORY_ICONS[expense.category]} />}
      title={expense.supplierName || expense.description || category}
      subtitle={`${format.shortDay(expense.date)} · ${(expense.supplierName && expense.description) || category}`}
      amount={format.money(expense.totalGross, expense.currency)}
      amountColor={expense.voidedAt ? 'muted' : undefined}
      badge={<ExpenseState expense={expense} />}
      onPress={() => go.to('Expense', { id: expense.id })}
    />
  );
}
