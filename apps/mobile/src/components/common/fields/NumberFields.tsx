import { currencySign, DECIMAL_PATTERN, parseAmount, parseDecimal } from '@haler/core';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { useFormat } from '../../../hooks/common/useFormat';
import type { Bound } from './Field';
import { Input, type InputProps } from './TextField';

type Props<Values extends FieldValues> = Bound<Values> &
  InputProps & {
    /** Offers a keypad with a minus. */
    signed?: boolean;
  };

interface Spelling<Value> {
  read: (typed: string) => Value;
  write: (value: Value) => string;
}

/** Shows what was typed for as long as the form's value is the one that it was read as. */
function ParsedField<Values extends FieldValues, Value>({
  control,
  name,
  signed,
  read,
  write,
  ...input
}: Props<Values> & Spelling<Value>) {
  const { field, fieldState } = useController({ control, name });
  const [typed, setTyped] = useState<string | null>(null);
  const text = typed !== null && Object.is(read(typed), field.value) ? typed : write(field.value);
  const signedKeypad =
    Platform.OS === 'ios'
      ? 'numbers-and-punctuation'
      : Platform.OS === 'android'
        ? 'numeric'
        : 'default';
  return (
    <Input
      error={fieldState.error?.message}
      keyboardType={signed ? signedKeypad : 'decimal-pad'}
      {...input}
      ref={field.ref}
      value={text}
      onChangeText={next => {
        setTyped(next);
        field.onChange(read(next));
        input.onChangeText?.(next);
      }}
      onBlur={event => {
        // Writing it out shows how it was understood: "12,400" becomes "12,400.00".
        if (write(field.value) !== '') setTyped(null);
        field.onBlur();
        input.onBlur?.(event);
      }}
    />
  );
}

/** Its value is minor units: null when empty, NaN while it is not an amount. */
export function MoneyField<Values extends FieldValues>({
  currency,
  ...props
}: Props<Values> & { currency?: string }) {
  const format = useFormat();
  return (
    <ParsedField<Values, number | null>
      suffix={currency && currencySign(currency, format.language)}
      {...props}
      read={typed => (typed.trim() ? (parseAmount(typed) ?? NaN) : null)}
      write={amount =>
        amount !== null && Number.isSafeInteger(amount) ? format.amount(amount) : ''
      }
    />
  );
}

/** Its value is an exact decimal such as "2.5": '' when empty, the typed text while it is not one. */
export function DecimalField<Values extends FieldValues>(props: Props<Values>) {
  const { language } = useFormat();
  return (
    <ParsedField<Values, string | null>
      {...props}
      read={typed => parseDecimal(typed) ?? typed}
      write={value =>
        value && language !== 'en' && DECIMAL_PATTERN.test(value)
          ? value.replace('.', ',')
          : (value ?? '')
      }
    />
  );
}
