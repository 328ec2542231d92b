import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { hasCode } from '..';

/**
 * The version that an edit started from. When a save finds it stale, the form takes the newest
 * values for every field that the user has not changed, so saving again undoes nobody's work.
 */
export function useEditedVersion<Values extends FieldValues, Version>(
  form: UseFormReturn<Values>,
  newest: { version: Version; values: Values },
) {
  const [edit, setEdit] = useState({ version: newest.version, isStale: false });
  // Reading it makes the form keep track of it.
  void form.formState.dirtyFields;
  useEffect(() => {
    if (!edit.isStale || newest.version === edit.version) return;
    form.reset(newest.values, { keepDirtyValues: true });
    setEdit({ version: newest.version, isStale: false });
  }, [edit, form, newest]);

  function onError(error: Error) {
    if (hasCode(error, 'stale_version')) setEdit({ ...edit, isStale: true });
  }
  return { version: edit.version, onError };
}
