import { isDay } from '@haler/core';
import { useState, type CSSProperties } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import { colors, fonts, space } from '../../../theme';
import { Text } from '../Text';
import type { DateInputProps } from './DateField';
import { boxStyle, Field, fieldStyles } from './Field';

const COVER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: `0 ${space.md}px`,
  border: 0,
  background: 'none',
  color: colors.text,
  font: `16px ${fonts.regular}`,
};

/** The browser's own date input, which shows only while it is typed in: it cannot write our formats. */
export function DateInput({
  value,
  onChange,
  min,
  max = '2199-12-31',
  placeholder,
  ...look
}: DateInputProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [focused, setFocused] = useState(false);
  const [typing, setTyping] = useState(false);
  // A year on its way to 2027 passes through 0002, which no screen should compute with.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  return (
    <Field {...look}>
      <View style={boxStyle(look, focused)}>
        <Text
          aria-hidden
          style={[fieldStyles.input, !value && { color: colors.muted }, typing && { opacity: 0 }]}
        >
          {isDay(value) ? format.day(value) : (placeholder ?? t('choose'))}
        </Text>
        <input
          type="date"
          aria-label={look.label}
          aria-invalid={!!look.error}
          disabled={look.disabled}
          value={unfinished ?? value}
          min={min}
          max={max}
          onChange={({ target }) => {
            const usable =
              isDay(target.value) || (target.value === '' && !target.validity.badInput);
            setUnfinished(usable ? null : target.value);
            if (usable) onChange(target.value);
          }}
          onClick={event => event.currentTarget.showPicker?.()}
          onKeyUp={() => setTyping(true)}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            setTyping(false);
            setUnfinished(null);
          }}
          style={{ ...COVER, opacity: typing ? 1 : 0 }}
        />
      </View>
    </Field>
  );
}
