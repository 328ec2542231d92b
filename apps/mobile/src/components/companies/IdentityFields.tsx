import { warningText } from '@haler/contract/register';
import { hasValidIcoCheckDigit, normalizeIco } from '@haler/core';
import { SOLE_TRADER_NOTE } from '@haler/core/register';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks';
import type { Identity } from '../../hooks/companies/identity';
import { Button, TextField } from '../common';
import { AddressFields } from '../register/AddressFields';

export function IdentityFields<Values extends Identity>(props: { control: Control<Values> }) {
  const { t } = useTranslation(['register', 'companies']);
  const language = useLanguage();
  // A control is invariant in its form's values, though only these fields are touched here.
  const control = props.control as unknown as Control<Identity>;
  const [typedIco, ownDic] = useWatch({ control, name: ['ico', 'ownDic'] });
  const note = useController({ control, name: 'registerNote' }).field;
  const ico = typedIco.length >= 8 ? normalizeIco(typedIco) : null;
  const mistyped = ico !== null && !hasValidIcoCheckDigit(ico);
  return (
    <>
      <TextField control={control} name="name" label={t('fields.name')} autoCapitalize="words" />
      <TextField
        control={control}
        name="ico"
        label={t('fields.ico')}
        term="ico"
        kind="digits"
        doubtful={mistyped}
        hint={mistyped ? warningText({ code: 'icoCheckDigit' }, language).advice : undefined}
      />
      <TextField
        control={control}
        name="dic"
        label={t('fields.dic')}
        term="dic"
        kind="code"
        hint={t('companies:details.dicHint')}
      />
      {ownDic !== '' && (
        <TextField
          control={control}
          name="ownDic"
          label={t('fields.ownDic')}
          hint={t('fields.ownDicHint')}
          kind="code"
        />
      )}
      <AddressFields control={control} />
      <TextField
        control={control}
        name="registerNote"
        label={t('companies:details.note')}
        hint={t('companies:details.noteHint')}
        multiline
      />
      {note.value === '' && (
        <Button
          small
          variant="tinted"
          label={t('companies:details.usualNote')}
          onPress={() => note.onChange(SOLE_TRADER_NOTE)}
        />
      )}
    </>
  );
}
