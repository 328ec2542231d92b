import { errorText } from '@haler/contract';
import { registerRoutes, type RegisterCard, type RegisterSubject } from '@haler/contract/register';
import { useRef, useState } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { call, toast, useAction, useLanguage } from '..';

export type Prefill<Values extends FieldValues> = Partial<Record<FieldPath<Values>, string>>;

export const addressPrefill = ({ address }: RegisterSubject) => ({
  'address.street': address.street,
  'address.district': address.district ?? '',
  'address.postalCode': address.postalCode,
  'address.city': address.city,
  'address.country': address.country,
});

const copyOf = (values: unknown): unknown => JSON.parse(JSON.stringify(values));

/** Fills a form from the register. A late answer never replaces a newer one, or what was typed. */
export function usePrefill<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  valuesOf: (subject: RegisterSubject) => Prefill<Values>,
) {
  const language = useLanguage();
  const [card, setCard] = useState<RegisterCard | null>(null);
  const newest = useRef(0);
  const filled = useRef<Prefill<Values>>({});

  /** `unasked` is a fill that the user did not tap for, so it spares all that they ever typed. */
  async function fill({ number, unasked }: { number: string; unasked?: boolean }) {
    const turn = ++newest.current;
    const atTap = copyOf(form.getValues());
    const answer = await call(registerRoutes.lookup, { body: { number } });
    if (turn !== newest.current) return;
    if (!answer.subject) {
      const code = answer.outcome === 'unknown' ? 'register_unavailable' : 'register_not_found';
      return toast.error(errorText(code, language));
    }
    const values = valuesOf(answer.subject);
    for (const name of Object.keys(values) as FieldPath<Values>[]) {
      const untyped = unasked
        ? (filled.current[name] ?? get(form.formState.defaultValues, name))
        : get(atTap, name);
      if (form.getValues(name) !== untyped) continue;
      form.setValue(name, values[name] as never, { shouldDirty: true });
      form.clearErrors(name);
    }
    filled.current = values;
    setCard(answer);
  }

  const { mutate, isPending, variables } = useAction(fill, { refresh: false });
  return { card, fill: mutate, filling: isPending ? variables.number : null };
}

export type Prefilling = ReturnType<typeof usePrefill>;
