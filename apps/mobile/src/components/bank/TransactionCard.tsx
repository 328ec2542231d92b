import type { BankTransaction } from '@haler/contract/bank';
import { useTranslation } from 'react-i18next';
import { go, useFormat } from '../../hooks';
import { ItemCard, Pill } from '../common';

const TONES = {
  matched: 'good',
  partly: 'warning',
  overpaid: 'warning',
  unverified: 'warning',
  unmatched: 'neutral',
} as const;

function stateOf({ matches, unmatched, overpaid, verified }: BankTransaction): keyof typeof TONES {
  if (matches.length === 0) return verified ? 'unmatched' : 'unverified';
  if (overpaid > 0) return 'overpaid';
  return unmatched > 0 ? 'partly' : 'matched';
}

/** Money going out is never matched, so it has no badge. */
export function MatchBadge({ transaction }: { transaction: BankTransaction }) {
  const { t } = useTranslation('bank');
  const state = stateOf(transaction);
  return transaction.amount > 0 ? <Pill label={t(`badge.${state}`)} tone={TONES[state]} /> : null;
}

export function TransactionCard({ transaction }: { transaction: BankTransaction }) {
  const { t } = useTranslation('bank');
  const { money, day } = useFormat();
  const { id, amount, variableSymbol } = transaction;
  return (
    <ItemCard
      title={transaction.counterparty ?? transaction.message ?? t('noName')}
      subtitle={[day(transaction.date), variableSymbol && `VS ${variableSymbol}`]
        .filter(Boolean)
        .join(' · ')}
      amount={money(amount, transaction.currency)}
      amountColor={amount > 0 ? 'good' : 'text'}
      badge={<MatchBadge transaction={transaction} />}
      onPress={() => go.to('BankTransaction', { id })}
    />
  );
}
