import { parseBankAccount } from '@haler/core';
import { useTranslation } from 'react-i18next';
import { Field, RadioList, Select } from '../common';
import { accountNumber } from '../register/RegisterCardView';
import { RegisterWarnings } from '../register/RegisterWarnings';

const MOST_LISTED = 4;

interface Props {
  /** IBANs; null when they are not known. */
  published: readonly string[] | null | undefined;
  /** What the account field holds. */
  typed: string;
}

/** The company's accounts in the VAT register, to choose from instead of typing. */
export function PublishedAccounts({
  published,
  typed,
  onChoose,
}: Props & { onChoose: (account: string) => void }) {
  const { t } = useTranslation('companies');
  if (!published?.length) return null;
  const choice = {
    label: t('accounts.published'),
    options: published.map(iban => ({ value: iban, label: accountNumber(iban) })),
    value: parseBankAccount(typed) ?? '',
    onChange: (iban: string) => onChoose(accountNumber(iban)),
  };
  if (published.length > MOST_LISTED) return <Select {...choice} />;
  return (
    <Field label={choice.label}>
      <RadioList {...choice} />
    </Field>
  );
}

export function UnpublishedWarning({ published, typed }: Props) {
  const iban = parseBankAccount(typed);
  const isUnpublished = iban !== null && published?.includes(iban) === false;
  return (
    isUnpublished && (
      <RegisterWarnings warnings={[{ code: 'ownAccountNotPublished', since: null }]} />
    )
  );
}
