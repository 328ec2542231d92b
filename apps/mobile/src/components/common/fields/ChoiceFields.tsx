import { useState } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, space, tones } from '../../../theme';
import { RadioList, Segmented, type ChoiceProps, type Option } from '../Choices';
import { Column } from '../Layout';
import { OptionSheet } from '../overlays/OptionSheet';
import { Revealable } from '../Scroller';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { Field, FieldError, type Bound, type FieldLook } from './Field';
import { PickerBox } from './PickerBox';

/** A labelled choice from a sheet, outside a form. Long lists get a search. */
export function Select<Value>({
  options,
  value,
  onChange,
  ...look
}: FieldLook & ChoiceProps<Value> & { error?: string; placeholder?: string; icon?: null }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View>
      <PickerBox
        placeholder={t('choose')}
        {...look}
        text={options.find(one => one.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        title={look.label}
        visible={open}
        onClose={() => setOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

interface Props<Values extends FieldValues, Name extends FieldPath<Values>>
  extends Bound<Values>, FieldLook {
  name: Name;
  options: readonly Option<FieldPathValue<Values, Name>>[];
  /** After the user has changed it. */
  onChange?: (value: FieldPathValue<Values, Name>) => void;
  placeholder?: string;
}

function useChoice<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  onChange,
  ...rest
}: Props<Values, Name>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return {
    ...rest,
    register: field.ref,
    error: error === 'required' ? t('chooseOne') : error,
    value: field.value,
    onChange(value: FieldPathValue<Values, Name>) {
      field.onChange(value);
      onChange?.(value);
    },
  };
}

export function SelectField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Props<Values, Name>,
) {
  const { register, ...choice } = useChoice(props);
  return (
    <Revealable ref={register}>
      <Select {...choice} />
    </Revealable>
  );
}

export function SegmentedField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Props<Values, Name>,
) {
  const { register, ...choice } = useChoice(props);
  return (
    <Revealable ref={register}>
      <Field {...choice}>
        <Segmented {...choice} />
      </Field>
    </Revealable>
  );
}

export function RadioField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Props<Values, Name>,
) {
  const { register, ...choice } = useChoice(props);
  return (
    <Revealable ref={register}>
      <Field {...choice}>
        <RadioList {...choice} />
      </Field>
    </Revealable>
  );
}

type SwitchLook = Pick<FieldLook, 'label' | 'hint' | 'disabled'>;

/** A switch outside a form. The whole row is its target. */
export function SwitchRow({
  label,
  hint,
  disabled,
  value,
  onChange,
}: SwitchLook & { value: boolean; onChange: (value: boolean) => void }) {
  return (
    <Tap
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap="none" grow>
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
        <View style={styles.thumb} />
      </View>
    </Tap>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...look
}: Bound<Values> & SwitchLook) {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <SwitchRow {...look} value={!!field.value} onChange={field.onChange} />
      <FieldError error={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
    paddingVertical: space.sm,
  },
  track: {
    width: 48,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radius.full,
    backgroundColor: tones.neutral.bright,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  disabled: { opacity: 0.45 },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.full,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
