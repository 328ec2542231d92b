import type { Customer } from '@haler/contract/customers';
import type { RegisterHit } from '@haler/contract/register';
import { useTranslation } from 'react-i18next';
import { Avatar, Column, ListRow } from '../common';
import { ResultsHeading } from '../register/RegisterResults';

export const customerFacts = ({ address, ico, dic }: Pick<Customer, 'address' | 'ico' | 'dic'>) =>
  [address.city, ico && address.country === 'CZ' ? `IČO\u00a0${ico}` : dic]
    .filter(Boolean)
    .join(' · ');

export const isAmong = (customers: readonly Customer[]) => (hit: RegisterHit) =>
  customers.some(one =>
    hit.ico ? one.ico === hit.ico && one.address.country === hit.country : one.dic === hit.number,
  );

interface Props {
  customers: readonly Customer[];
  onPick: (customer: Customer) => void;
}

export function SavedMatches({ customers, onPick }: Props) {
  const { t } = useTranslation('register');
  if (customers.length === 0) return null;
  return (
    <Column gap="none">
      <ResultsHeading>{t('search.saved')}</ResultsHeading>
      {customers.map(one => (
        <ListRow
          key={one.id}
          left={<Avatar name={one.name} />}
          title={one.name}
          subtitle={customerFacts(one)}
          onPress={() => onPick(one)}
        />
      ))}
    </Column>
  );
}
