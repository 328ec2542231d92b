import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  form: { formState: { isDirty: boolean } };
  /** The button's label, where it is not "Save". */
  action?: string;
  busy?: boolean;
  onSubmit: () => unknown;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet, open for as long as it is mounted. It asks before typed text is lost. */
export function FormSheet({ form, action, busy, onSubmit, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible
      dirty={form.formState.isDirty}
      footer={<Button grow label={action ?? t('save')} busy={busy} onPress={onSubmit} />}
      {...sheet}
    />
  );
}
