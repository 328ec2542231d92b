import { errorText } from '@haler/contract';
import { registerRoutes, type RegisterCard, type RegisterSubject } from '@haler/contract/register';
import { useRef, useState } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { call, toast, useAction, useLanguage } from '..';

export type Prefill<Values extends FieldValues> = Partial<Record<FieldPath<Values>, string>>;

/** Some EU states disclose neither name nor address, and then only the country is known. */
export const addressPrefill = ({ address }: RegisterSubject) => ({
  'address.country': address.country,
  ...(address.city !== '' && {
    'address.street': address.street,
    'address.district': address.district ?? '',
    'address.postalCode': address.postalCode,
    'address.city': address.city,
  }),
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
    // What an earlier fill set, and this one does not know, goes back to how the form began.
    for (const name of Object.keys({ ...filled.current, ...values }) as FieldPath<Values>[]) {
      const initial: unknown = get(form.formState.defaultValues, name);
      const untyped: unknown =
        unasked || !(name in values) ? (filled.current[name] ?? initial) : get(atTap, name);
      if (form.getValues(name) !== untyped) continue;
      form.setValue(name, (values[name] ?? initial) as never, { shouldDirty: true });
      form.clearErrors(name);
    }
    filled.current = values;
    setCard(answer);
  }

  const { mutate, isPending, variables } = useAction(fill, { refresh: false });
  return { card, fill: mutate, filling: isPending ? variables.number : null };
}

export type Prefilling = ReturnType<typeof usePrefill>;
