import type { Customer } from '@haler/contract/customers';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsMagnified, useWaiting } from '../../hooks';
import { useCustomer, useCustomerCard } from '../../hooks/customers/useCustomers';
import { useCountries } from '../../hooks/register/useCountries';
import { colors, tones } from '../../theme';
import {
  Avatar,
  Button,
  Card,
  Column,
  Divider,
  FieldError,
  IconTile,
  Pill,
  Row,
  Tap,
  Text,
} from '../common';
import { RegisterPill } from '../register/RegisterPill';
import { RegisterWarnings } from '../register/RegisterWarnings';
import { CustomerChoices, type Choose } from './CustomerChoices';
import { CustomerSheet } from './CustomerSheet';

const MOST_SUGGESTED = 3;

interface Props {
  value: string | null;
  onChange: Choose;
  /** The name or IČO that a sentence gave: while nobody is chosen, its matches are offered. */
  said?: string | null;
  /** Saved customers that the sentence may have meant. */
  candidates?: readonly string[];
  doubtful?: boolean;
  error?: string;
  disabled?: boolean;
}

const oneLine = ({ address }: Customer, countryName: (code: string) => string) =>
  [
    address.street,
    `${address.postalCode} ${address.city}`.trim(),
    (address.country !== 'CZ' || !address.city) && countryName(address.country),
  ]
    .filter(Boolean)
    .join(', ');

function Checked({ customerId }: { customerId: string }) {
  const { data } = useCustomerCard(customerId);
  return data && <RegisterPill card={data} />;
}

const Warnings = ({ customerId }: { customerId: string }) => (
  <RegisterWarnings warnings={useCustomerCard(customerId).data?.warnings ?? []} />
);

/** The customer card of a draft: who it is for, what the registers say of them, and the way to change them. */
export function CustomerPicker({
  value,
  onChange,
  said,
  candidates,
  doubtful,
  error,
  disabled,
}: Props) {
  const { t } = useTranslation(['customers', 'register', 'common']);
  const [sheet, setSheet] = useState<'search' | 'byHand' | null>(null);
  const magnified = useIsMagnified();
  const waiting = useWaiting('customer').find(item => item.id === value);
  const customer = useCustomer(waiting ? null : value).data;
  const { nameOf } = useCountries();
  const name = waiting?.label ?? customer?.name;
  const unresolved = !value && !disabled && said ? said : '';
  const prompt = value ? t('one') : unresolved ? t('picker.which', { said }) : t('picker.choose');
  const hint = value
    ? customer && oneLine(customer, nameOf)
    : t(unresolved ? 'picker.whichHint' : 'picker.hint');

  const choose: Choose = (id, chosen) => {
    setSheet(null);
    onChange(id, chosen);
  };

  return (
    <Card testID="customer-picker" style={[doubtful && styles.doubtful, !!error && styles.refused]}>
      <Tap
        accessibilityHint={name && t('picker.change')}
        disabled={disabled}
        onPress={() => setSheet('search')}
      >
        <Row style={styles.target}>
          {!magnified && (name ? <Avatar name={name} /> : <IconTile icon={UserSearch} size={42} />)}
          <Column gap="xs" grow>
            <Column gap="none">
              <Text variant="heading">{name ?? prompt}</Text>
              {hint ? (
                <Text variant="small" color="muted">
                  {hint}
                </Text>
              ) : null}
            </Column>
            {waiting && <Pill tone="warning" icon={CloudOff} label={t('common:offline.waiting')} />}
            {customer && <Checked customerId={customer.id} />}
          </Column>
          {!disabled && <ChevronRight size={18} color={colors.muted} />}
        </Row>
      </Tap>
      {doubtful && value && (
        <Text variant="caption" color="warning">
          {t('common:checkThis')}
        </Text>
      )}
      <FieldError error={error} />
      {customer && <Warnings customerId={customer.id} />}
      {unresolved !== '' && (
        <>
          <Divider />
          <CustomerChoices
            text={unresolved}
            candidates={candidates}
            most={MOST_SUGGESTED}
            onChoose={choose}
            onByHand={() => setSheet('byHand')}
          />
          <Button
            variant="secondary"
            icon={PencilLine}
            label={t('register:search.byHand')}
            onPress={() => setSheet('byHand')}
          />
        </>
      )}
      {sheet && (
        <CustomerSheet
          startText={unresolved}
          startByHand={sheet === 'byHand'}
          onChoose={choose}
          onClose={() => setSheet(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: 44 },
  doubtful: { borderWidth: 1, borderColor: tones.warning.bright },
  refused: { borderWidth: 1, borderColor: tones.bad.bright },
});
