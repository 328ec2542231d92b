import { isReverseCharge, PURCHASE_TREATMENTS, type PurchaseTreatment } from '@haler/core/expenses';
import { useTranslation } from 'react-i18next';
import { Card, SegmentedField, SelectField, SwitchField } from '../common';
import { EDITED, type FieldProps } from './field-props';
import { VatRowFields } from './VatRowFields';

export function VatFields({ isPayer, ...props }: FieldProps & { isPayer: boolean }) {
  const { t } = useTranslation('expenses');
  const { form, values, doubts } = props;
  const reversed = isReverseCharge(values.vatTreatment);
  const offered = (one: PurchaseTreatment) =>
    one !== 'domesticReverse' || isPayer || one === values.vatTreatment;
  const deductible = reversed || (values.vatTreatment === 'domestic' && values.vatRows.length > 0);
  return (
    <Card title={t('vat')}>
      <SelectField
        control={form.control}
        name="vatTreatment"
        label={t('treatment')}
        doubtful={doubts('vatTreatment')}
        options={PURCHASE_TREATMENTS.filter(offered).map(value => ({
          value,
          label: t(`treatments.${value}`),
          hint: t(`treatmentHints.${value}`),
        }))}
        onChange={chosen => isReverseCharge(chosen) && form.setValue('vatRows', [], EDITED)}
      />
      {reversed ? (
        <SegmentedField
          control={form.control}
          name="reverseChargeRate"
          label={t('czechRate')}
          hint={t('czechRateHint')}
          options={['21', '12'].map(value => ({ value, label: t('percent', { value }) }))}
        />
      ) : (
        <VatRowFields {...props} />
      )}
      {isPayer && deductible && (
        <SwitchField
          control={form.control}
          name="claimVat"
          label={t('claimVat')}
          hint={t('claimVatHint')}
        />
      )}
    </Card>
  );
}
