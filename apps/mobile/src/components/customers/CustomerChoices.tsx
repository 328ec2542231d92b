import type { Customer } from '@haler/contract/customers';
import { registerRoutes, type RegisterHit } from '@haler/contract/register';
import { fold } from '@haler/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useApiAction, useWaiting } from '../../hooks';
import { useSavedCustomers } from '../../hooks/customers/useCustomers';
import { useRegisterSearch } from '../../hooks/register/useRegisterSearch';
import { ListRow } from '../common';
import { RegisterResults } from '../register/RegisterResults';
import { SavedMatches, isAmong } from './SavedMatches';

/** The customer is null while they wait on this device. */
export type Choose = (id: string, customer: Customer | null) => void;

interface Props {
  text: string;
  /** Saved customers to list first, whatever the text. */
  candidates?: readonly string[];
  most: number;
  onChoose: Choose;
  /** For a valid VAT number whose name has to be typed. */
  onByHand: () => void;
}

/** Saved customers that match, then the register's hits, which one tap saves. */
export function CustomerChoices({ text, candidates = [], most, onChoose, onByHand }: Props) {
  const { t } = useTranslation();
  const likely = useSavedCustomers().items.filter(one => candidates.includes(one.id));
  const matching = useSavedCustomers(text).items.filter(one => !candidates.includes(one.id));
  const saved = [...likely, ...matching].slice(0, Math.max(most, likely.length));
  const waiting = useWaiting('customer').filter(
    item => item.version === undefined && fold(item.label).includes(fold(text.trim())),
  );
  const search = useRegisterSearch(text);
  const save = useApiAction(registerRoutes.saveCustomer);

  function pick({ name, number }: RegisterHit) {
    if (!name) onByHand();
    else
      save.mutate({ body: { number } }, { onSuccess: customer => onChoose(customer.id, customer) });
  }

  return (
    <>
      <SavedMatches customers={saved} onPick={customer => onChoose(customer.id, customer)} />
      {waiting.map(item => (
        <ListRow
          key={item.id}
          icon={CloudOff}
          tone="warning"
          title={item.label}
          subtitle={t('offline.waiting')}
          onPress={() => onChoose(item.id, null)}
        />
      ))}
      <RegisterResults
        search={search}
        isListed={isAmong(saved)}
        most={most}
        busy={save.isPending ? save.variables.body.number : null}
        onPick={pick}
      />
    </>
  );
}
