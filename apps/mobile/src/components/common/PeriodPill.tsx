import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {
  addMonths,
  dayParts,
  monthPeriod,
  quarterAround,
  yearPeriod,
  type Day,
  type Period,
} from '@haler/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/common/useFormat';
import { Button } from './Button';
import type { ChoiceProps } from './Choices';
import { OptionSheet } from './overlays/OptionSheet';

/** A blue pill that opens a list of choices. */
export function SelectPill<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { label: string }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        label={options.find(one => one.value === value)?.label ?? label}
        iconAfter={ChevronDown}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        title={label}
        visible={open}
        onClose={() => setOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const PERIODS = {
  all: () => ({}),
  thisMonth: today => monthPeriod(today),
  lastMonth: today => monthPeriod(addMonths(today, -1)),
  thisQuarter: quarterAround,
  lastQuarter: today => quarterAround(addMonths(today, -3)),
  thisYear: today => yearPeriod(dayParts(today).year),
  lastYear: today => yearPeriod(dayParts(today).year - 1),
} satisfies Record<string, (today: Day) => Partial<Period>>;
export type PeriodName = keyof typeof PERIODS;
export const isPeriodName = (name?: string): name is PeriodName =>
  Object.keys(PERIODS).some(one => one === name);

/** A list's period: spread `range` into its query, and hand the whole to `PeriodPill`. */
export function usePeriod(initial: PeriodName = 'all') {
  const [name, choose] = useState(initial);
  const range: Partial<Period> = PERIODS[name](useToday());
  return { name, range, choose };
}

export function PeriodPill({ period }: { period: ReturnType<typeof usePeriod> }) {
  const { t } = useTranslation();
  const options = (Object.keys(PERIODS) as PeriodName[]).map(value => ({
    value,
    label: t(`period.${value}`),
  }));
  return (
    <SelectPill
      label={t('period.label')}
      options={options}
      value={period.name}
      onChange={period.choose}
    />
  );
}
