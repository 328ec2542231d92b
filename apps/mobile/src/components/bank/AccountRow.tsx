import type { BankAccountStatus } from '@haler/contract/bank';
import { formatIban, ibanToCzechAccount } from '@haler/core';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common';

const TONES = { working: 'good', failing: 'warning', needsOwner: 'bad' } as const;

const numberOf = ({ iban }: BankAccountStatus) => ibanToCzechAccount(iban) ?? formatIban(iban);
export const accountName = (account: BankAccountStatus) =>
  `${numberOf(account)} · ${account.currency}`;

export function AccountRow({
  account,
  onPress,
}: {
  account: BankAccountStatus;
  onPress?: () => void;
}) {
  const { t } = useTranslation('bank');
  const state = account.connection?.state;
  const offer =
    account.directBank && account.directBank !== 'revolut' ? 'canConnect' : 'byStatement';
  return (
    <ListRow
      icon={Landmark}
      tone={state && TONES[state]}
      title={numberOf(account)}
      subtitle={[account.currency, account.label, t(`account.${state ?? offer}`)]
        .filter(Boolean)
        .join(' · ')}
      onPress={onPress}
    />
  );
}
