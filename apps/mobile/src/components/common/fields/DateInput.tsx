import { dateToDay, dayToDate } from '@haler/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { todayInPrague, useFormat } from '../../../hooks/common/useFormat';
import { colors } from '../../../theme';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import type { DateInputProps } from './DateField';
import { PickerBox } from './PickerBox';

export function DateInput({ value, onChange, min, max, optional, ...look }: DateInputProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState<Date | null>(null);
  const limits = {
    minimumDate: min ? dayToDate(min) : undefined,
    maximumDate: max ? dayToDate(max) : undefined,
  };

  function finish(day: string) {
    setShown(null);
    onChange(day);
  }
  function open() {
    const date = dayToDate(value || todayInPrague());
    if (Platform.OS !== 'android') return setShown(date);
    DateTimePickerAndroid.open({
      ...limits,
      value: date,
      firstDayOfWeek: 1,
      neutralButton: optional ? { label: t('clear') } : undefined,
      onValueChange: (_, picked) => finish(dateToDay(picked)),
      onNeutralButtonPress: () => finish(''),
    });
  }

  return (
    <View>
      <PickerBox
        placeholder={t('choose')}
        {...look}
        icon={null}
        text={value && format.day(value)}
        onPress={open}
      />
      {shown && (
        <Sheet
          visible
          title={look.label}
          onClose={() => setShown(null)}
          footer={
            <>
              {optional && (
                <Button variant="secondary" label={t('clear')} onPress={() => finish('')} />
              )}
              <Button grow label={t('done')} onPress={() => finish(dateToDay(shown))} />
            </>
          }
        >
          <DateTimePicker
            {...limits}
            value={shown}
            display="inline"
            locale={format.language}
            themeVariant="light"
            accentColor={colors.brand}
            onValueChange={(_, picked) => setShown(picked)}
          />
        </Sheet>
      )}
    </View>
  );
}
