import { useWatch, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SideBySide, TextField } from '../common';
import { CountryField } from './CountryField';

export interface Addressed {
  address: Record<'street' | 'district' | 'postalCode' | 'city' | 'country', string>;
}

export function AddressFields<Values extends FieldValues & Addressed>(props: {
  control: Control<Values>;
}) {
  const { t } = useTranslation('register');
  // A control is invariant in its form's values, though only the address is touched here.
  const control = props.control as unknown as Control<Addressed>;
  const isCzech = useWatch({ control, name: 'address.country' }) === 'CZ';
  return (
    <>
      <CountryField control={control} />
      <TextField control={control} name="address.street" label={t('fields.street')} />
      <TextField control={control} name="address.district" label={t('fields.district')} />
      <SideBySide>
        <TextField
          control={control}
          name="address.postalCode"
          label={t('fields.postalCode')}
          kind={isCzech ? 'digits' : 'code'}
        />
        <TextField control={control} name="address.city" label={t('fields.city')} />
      </SideBySide>
    </>
  );
}
