import { useTranslation } from 'react-i18next';
import type { AmountName, ProfileForm, TextName } from '../../hooks/taxes/useProfileForm';
import { MoneyField, TextField } from '../common';

export const MONTHS = Array.from({ length: 12 }, (_, at) => at + 1);

export function Amounts({ form, names }: { form: ProfileForm; names: readonly AmountName[] }) {
  const { t } = useTranslation('taxes');
  return names.map(name => (
    <MoneyField
      key={name}
      control={form.control}
      name={`profile.${name}`}
      currency="CZK"
      label={t(`fields.${name}`)}
    />
  ));
}

const keypad = (name: TextName) =>
  name.endsWith('Name') ? 'text' : name.endsWith('Account') ? 'code' : 'digits';

export function Texts({ form, names }: { form: ProfileForm; names: readonly TextName[] }) {
  const { t } = useTranslation('taxes');
  return names.map(name => (
    <TextField
      key={name}
      control={form.control}
      name={`profile.${name}`}
      kind={keypad(name)}
      label={t(`fields.${name}`)}
    />
  ));
}
