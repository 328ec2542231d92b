import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/**
 * The version that an edit stands on. When a newer one arrives, as after a refused save, the form
 * takes its values for every field that the user has not changed, so saving undoes nobody's work.
 */
export function useEditedVersion<Values extends FieldValues, Version>(
  form: UseFormReturn<Values>,
  newest: { version: Version; values: Values },
): Version {
  const [version, setVersion] = useState(newest.version);
  // Reading it makes the form keep track of it.
  void form.formState.dirtyFields;
  useEffect(() => {
    if (newest.version === version) return;
    form.reset(newest.values, { keepDirtyValues: true });
    setVersion(newest.version);
  }, [version, form, newest]);
  return version;
}
