import { taxProfile, taxRoutes, type YearProfile } from '@haler/contract/taxes';
import { TAX_REGIMES } from '@haler/core/companies';
import { ibanToCzechAccount } from '@haler/core';
import {
  ACTIVITIES,
  DISABILITIES,
  RETURN_TERMS,
  YEARLY_AMOUNTS,
  type TaxProfile,
} from '@haler/core/taxes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { array, number, object } from 'yup';
import { go, rules, useApiAction, useAppForm, useDiscardGuard } from '..';

const AMOUNTS = [...YEARLY_AMOUNTS, 'socialAdvance', 'healthAdvance'] as const;
const TEXTS = [
  'firstName',
  'lastName',
  'birthNumber',
  'birthDate',
  'activityCode',
  'taxBranch',
  'socialOffice',
  'socialAccount',
  'socialSymbol',
  'healthInsurer',
  'healthAccount',
] as const;
export type AmountName = (typeof AMOUNTS)[number];
export type TextName = (typeof TEXTS)[number];

const each = <Name extends string, Value>(names: readonly Name[], make: (name: Name) => Value) =>
  Object.fromEntries(names.map(name => [name, make(name)])) as Record<Name, Value>;

const { shape } = taxProfile;
const choice = () => number().required();
const relative = {
  ...each(['firstName', 'lastName', 'birthNumber'] as const, name =>
    rules.optionalText(shape[name]),
  ),
  months: choice(),
};

// The fields sit under `profile`, where the server's objections name them.
const schema = object({
  profile: object({
    ...each(AMOUNTS, rules.optionalMoney),
    ...each(TEXTS, name => rules.optionalText(shape[name])),
    ...each(['band', 'expensePercent', 'firstMonth', 'lastMonth'] as const, choice),
    ...each(['eetOff', 'realExpenses', 'ztpCard'] as const, rules.flag),
    regime: rules.oneOf(TAX_REGIMES),
    activity: rules.oneOf(ACTIVITIES),
    disability: rules.oneOf(DISABILITIES),
    returnTerm: rules.oneOf(RETURN_TERMS),
    vatPeriod: rules.oneOf(['month', 'quarter']),
    children: array(object({ ...relative, disabled: rules.flag() })).required(),
    /** None or one. */
    spouse: array(object(relative)).required(),
  }),
});

const asTyped = (profile: TaxProfile) => ({
  ...profile,
  ...each(AMOUNTS, name => profile[name] || null),
  ...each(TEXTS, name => ibanToCzechAccount(profile[name] ?? '') ?? profile[name] ?? ''),
  spouse: profile.spouse ? [profile.spouse] : [],
});

export function useProfileForm(year: number, saved: YearProfile) {
  const { t } = useTranslation('common');
  const [version] = useState(saved.version);
  const form = useAppForm(schema, { profile: asTyped(saved.profile) });
  const leave = useDiscardGuard(form.formState.isDirty);
  const save = useApiAction(taxRoutes.saveProfile, { form, success: t('saved') });
  const submit = form.handleSubmit(({ profile: typed }) => {
    const profile = taxProfile.parse({
      ...typed,
      ...each([...AMOUNTS, ...TEXTS], name => typed[name] || undefined),
      eetOff: typed.eetOff && typed.regime === 'flat' && typed.band === 1,
      spouse: typed.spouse[0] ?? null,
    });
    save.mutate({ body: { year, version, profile } }, { onSuccess: () => leave(go.back) });
  });
  return { form, submit, saving: save.isPending };
}

export type ProfileForm = ReturnType<typeof useProfileForm>['form'];
