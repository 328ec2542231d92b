import { useState, type ReactNode, type Ref } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../../../theme';
import { Text } from '../Text';
import { boxStyle, Field, fieldStyles, type Bound, type FieldLook } from './Field';

const exact = { autoCapitalize: 'none', autoCorrect: false } as const;
const KINDS = {
  text: {},
  email: { ...exact, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...exact, inputMode: 'url' },
  digits: { inputMode: 'numeric' },
  code: { ...exact, autoCapitalize: 'characters' },
  secret: { ...exact, secureTextEntry: true, autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;

export interface InputProps extends FieldLook, Omit<TextInputProps, 'style'> {
  /** Chooses the keypad and turns corrections off where they harm. */
  kind?: keyof typeof KINDS;
  error?: string;
  /** A unit or a button inside the box, at its right. */
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled text box outside a form. */
export function Input({
  label,
  hint,
  term,
  doubtful,
  disabled,
  error,
  kind = 'text',
  suffix,
  onFocus,
  onBlur,
  ...input
}: InputProps) {
  const [focused, setFocused] = useState(false);
  const look = { label, hint, term, doubtful, disabled, error };
  return (
    <Field {...look}>
      <View style={boxStyle(look, focused)}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          readOnly={disabled}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          {...KINDS[kind]}
          {...input}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            fieldStyles.input,
            input.multiline && {
              minHeight: 24 + 22 * (input.numberOfLines ?? 3),
              textAlignVertical: 'top',
            },
          ]}
        />
        {typeof suffix === 'string' ? <Text color="muted">{suffix}</Text> : suffix}
      </View>
    </Field>
  );
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  onBlur,
  ...input
}: Bound<Values> & InputProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Input
      error={fieldState.error?.message}
      {...input}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={event => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}
