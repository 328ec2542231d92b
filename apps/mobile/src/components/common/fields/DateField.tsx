import type { Day } from '@haler/core';
import { useController, type FieldValues } from 'react-hook-form';
import { DateInput } from './DateInput';
import type { Bound, FieldLook } from './Field';

export interface DateLook extends FieldLook {
  min?: Day;
  max?: Day;
  /** Lets the user take the date away again. */
  optional?: boolean;
  placeholder?: string;
}

export interface DateInputProps extends DateLook {
  /** '' when there is none. */
  value: Day;
  onChange: (day: Day) => void;
  error?: string;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  onChange,
  ...look
}: Bound<Values> & DateLook & { onChange?: (day: Day) => void }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateInput
      {...look}
      error={fieldState.error?.message}
      value={field.value ?? ''}
      onChange={day => {
        field.onChange(day);
        onChange?.(day);
      }}
    />
  );
}
