import { errorText, isErrorCode } from '@haler/contract';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../../hooks/common/useFormat';
import { colors, radius, sizes, space, tones, typography } from '../../../theme';
import { TermLabel, type Term } from '../Term';
import { Text } from '../Text';

export interface FieldLook {
  label: string;
  hint?: string;
  term?: Term;
  /** Outlines it in amber, for a value that was read and may be wrong. */
  doubtful?: boolean;
  disabled?: boolean;
}

/** What ties a field to its react-hook-form form. */
export interface Bound<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

/** `error` is an error code of the contract, or a text already in the user's language. */
export function FieldError({ error }: { error?: string }) {
  const language = useLanguage();
  if (!error) return null;
  return (
    <Text variant="small" color="bad" role="alert">
      {isErrorCode(error) ? errorText(error, language) : error}
    </Text>
  );
}

/** A label above any control, and its error or hint below. */
export function Field({
  label,
  hint,
  term,
  doubtful,
  error,
  children,
}: FieldLook & { error?: string; children: ReactNode }) {
  const { t } = useTranslation();
  const note = hint ?? (doubtful && t('checkThis'));
  return (
    <View style={fieldStyles.field}>
      <TermLabel term={term}>
        <Text variant="label" color="label">
          {label}
        </Text>
      </TermLabel>
      {children}
      <FieldError error={error} />
      {note && !error ? (
        <Text variant="caption" color={doubtful ? 'warning' : 'muted'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

export const boxStyle = (
  { doubtful, disabled, error }: FieldLook & { error?: string },
  focused = false,
) => [
  fieldStyles.box,
  doubtful && fieldStyles.doubtful,
  focused && fieldStyles.focused,
  !!error && fieldStyles.refused,
  !!error && focused && fieldStyles.refusedFocused,
  disabled && fieldStyles.disabled,
];

export const fieldStyles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.field,
  },
  doubtful: { borderColor: tones.warning.bright, backgroundColor: tones.warning.tint },
  focused: {
    borderColor: colors.brand,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.brand}`,
  },
  refused: { borderColor: tones.bad.bright },
  refusedFocused: { boxShadow: `0 0 0 1px ${tones.bad.bright}` },
  disabled: { backgroundColor: colors.card },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    color: colors.text,
  },
});
