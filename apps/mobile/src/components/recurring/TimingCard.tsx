import { dueDays } from '@haler/contract/companies';
import { RECURRING_MODES } from '@haler/contract/recurring';
import { INTERVALS } from '@haler/core/recurring';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, type InferType } from 'yup';
import { rules, useToday } from '../../hooks';
import { Card, DateField, RadioField, SegmentedField, SideBySide, TextField } from '../common';

export const timingSchema = object({
  interval: rules.oneOf(INTERVALS),
  nextDate: rules.text(),
  endDate: rules.optionalText(),
  mode: rules.oneOf(RECURRING_MODES),
  dueDays: rules
    .optionalText()
    .test('days', 'invalid_number', typed => !typed || dueDays.safeParse(Number(typed)).success),
});

interface Props {
  control: Control<InferType<typeof timingSchema>>;
  /** The days to pay that apply when none are typed. */
  usualDueDays: number;
}

export function TimingCard({ control, usualDueDays }: Props) {
  const { t } = useTranslation('recurring');
  const today = useToday();
  return (
    <Card>
      <SegmentedField
        control={control}
        name="interval"
        label={t('interval')}
        options={INTERVALS.map(value => ({ value, label: t(`intervals.${value}`) }))}
      />
      <SideBySide>
        <DateField control={control} name="nextDate" label={t('nextDate')} min={today} />
        <DateField
          optional
          control={control}
          name="endDate"
          label={t('endDate')}
          placeholder={t('noEnd')}
          min={today}
        />
      </SideBySide>
      <TextField
        control={control}
        name="dueDays"
        kind="digits"
        label={t('dueDays')}
        placeholder={String(usualDueDays)}
      />
      <RadioField
        control={control}
        name="mode"
        label={t('mode')}
        options={RECURRING_MODES.map(value => ({
          value,
          label: t(`modes.${value}`),
          hint: t(`modeHints.${value}`),
        }))}
      />
    </Card>
  );
}
