import type { RegisterSubject, WatchedCard } from '@haler/contract/register';
import { formatIban, ibanToCzechAccount } from '@haler/core';
import { VAT_STATUS_NAMES } from '@haler/core/companies';
import { legalFormName } from '@haler/core/register';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { go, useLanguage } from '../../hooks';
import { useCheckedDay } from '../../hooks/register/useCheckedDay';
import { Banner, Card, Pill, Skeleton, Text, ValueRow } from '../common';
import { RegisterWarnings } from './RegisterWarnings';

const MOST_ACCOUNTS = 3;

export const accountNumber = (iban: string) => ibanToCzechAccount(iban) ?? formatIban(iban);

function Facts({ subject }: { subject: RegisterSubject }) {
  const { t } = useTranslation('register');
  const language = useLanguage();
  const { vatStatus, vatGroup, ico, fileNumber } = subject;
  const legalForm = legalFormName(subject.legalForm, language);
  const named = vatStatus ? VAT_STATUS_NAMES[vatStatus][language] : t('card.vatUnknown');
  const accounts = subject.publishedAccounts ?? [];
  const more =
    accounts.length > MOST_ACCOUNTS
      ? [t('card.moreAccounts', { number: accounts.length - MOST_ACCOUNTS })]
      : [];
  return (
    <>
      {legalForm && <ValueRow label={t('card.legalForm')} value={legalForm} />}
      <ValueRow
        label={t('card.vat')}
        term={vatStatus === 'identified' ? 'identifiedPerson' : undefined}
        value={!ico ? t('card.vatValid') : vatGroup ? t('card.vatGroup') : named}
      />
      {fileNumber && <ValueRow label={t('card.fileNumber')} value={fileNumber} />}
      {accounts.length > 0 && (
        <ValueRow
          label={t('card.accounts')}
          value={[...accounts.slice(0, MOST_ACCOUNTS).map(accountNumber), ...more].join('\n')}
        />
      )}
    </>
  );
}

interface Props {
  query: {
    data: WatchedCard | undefined;
    error: Error | null;
    isFetching: boolean;
    refetch: () => unknown;
  };
}

/** What the registers say of a customer or of one's own company, in plain words and with its date. */
export function RegisterCardView({ query: { data: card, error, isFetching, refetch } }: Props) {
  const { t } = useTranslation(['register', 'common']);
  const checkedDay = useCheckedDay();
  if (!card && !error) return <Skeleton cards={1} />;

  const date = card?.checkedAt ? checkedDay(card.checkedAt) : '';
  const retry = { label: t('common:retry'), busy: isFetching, onPress: refetch };
  const change = card?.change;
  const isClear = card?.subject?.vatStatus && card.warnings.length === 0 && !card.stale;
  return (
    <Card title={t('card.title')} testID="register-card">
      {(!card || card.outcome === 'unknown') && (
        <Banner tone="neutral" message={t('card.unknown')} action={retry} />
      )}
      {card?.stale && <Banner tone="neutral" message={t('stale', { date })} action={retry} />}
      {isClear && (
        <Pill
          tone="good"
          icon={CircleCheck}
          label={t(card.subject?.ico ? 'card.fine' : 'pill.validVat')}
        />
      )}
      <RegisterWarnings warnings={card?.warnings ?? []} />
      {change && (
        <Banner
          title={t('change.banner')}
          action={{
            label: t('change.review'),
            onPress: () => go.to('RegisterChange', { id: change.id }),
          }}
        />
      )}
      {card?.subject && <Facts subject={card.subject} />}
      {card && card.outcome !== 'unknown' && !card.stale && (
        <Text variant="small" color="muted">
          {card.outcome === 'noNumber' ? t('card.noNumber') : t('card.checked', { date })}
        </Text>
      )}
    </Card>
  );
}
