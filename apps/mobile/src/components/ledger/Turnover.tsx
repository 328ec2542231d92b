import type { AccountTotals } from '@haler/core/ledger';
import { useFormat } from '../../hooks';
import { useLedger } from '../../hooks/ledger/useLedger';
import { Card, ValueRow } from '../common';

interface Props {
  title: string;
  totals: Omit<AccountTotals, 'code' | 'name'>;
  onPress?: () => void;
}

export function Turnover({ title, totals, onPress }: Props) {
  const { amount } = useFormat();
  const { say } = useLedger();
  const balance = (signed: number) =>
    signed === 0
      ? amount(0)
      : `${say(signed > 0 ? 'debit' : 'credit')} ${amount(Math.abs(signed))}`;
  return (
    <Card title={title} gap="xs" onPress={onPress}>
      <ValueRow label={say('openingBalance')} value={balance(totals.opening)} />
      <ValueRow label={say('debit')} value={amount(totals.debit)} />
      <ValueRow label={say('credit')} value={amount(totals.credit)} />
      <ValueRow label={say('closingBalance')} value={balance(totals.closing)} color="brand" />
    </Card>
  );
}
