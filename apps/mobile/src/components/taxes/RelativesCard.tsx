import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProfileForm } from '../../hooks/taxes/useProfileForm';
import {
  Button,
  Card,
  Column,
  Divider,
  SelectField,
  SwitchField,
  Text,
  TextField,
} from '../common';
import { MONTHS } from './ProfileFields';

const NEW = { firstName: '', lastName: '', birthNumber: '', months: 12, disabled: false };
const MOST = { children: 15, spouse: 1 };

export function RelativesCard({
  form: { control },
  who,
}: {
  form: ProfileForm;
  who: keyof typeof MOST;
}) {
  const { t } = useTranslation(['taxes', 'common']);
  const { fields, append, remove } = useFieldArray({ control, name: `profile.${who}` });
  return (
    <Card title={t(`relatives.${who}.title`)}>
      <Text color="muted">{t(`relatives.${who}.hint`)}</Text>
      {fields.map(({ id }, at) => (
        <Column key={id}>
          {(['firstName', 'lastName', 'birthNumber'] as const).map(name => (
            <TextField
              key={name}
              control={control}
              name={`profile.${who}.${at}.${name}`}
              kind={name === 'birthNumber' ? 'digits' : 'text'}
              label={t(`fields.${name}`)}
            />
          ))}
          <SelectField
            control={control}
            name={`profile.${who}.${at}.months`}
            label={t('fields.months')}
            options={MONTHS.map(value => ({ value, label: String(value) }))}
          />
          {who === 'children' && (
            <SwitchField
              control={control}
              name={`profile.children.${at}.disabled`}
              label={t('fields.ztpCard')}
            />
          )}
          <Button
            small
            variant="dangerTinted"
            label={t('common:delete')}
            onPress={() => remove(at)}
          />
          <Divider />
        </Column>
      ))}
      {fields.length < MOST[who] && (
        <Button variant="tinted" label={t(`relatives.${who}.add`)} onPress={() => append(NEW)} />
      )}
    </Card>
  );
}
