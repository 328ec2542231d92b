import type { Company } from '@haler/contract/companies';
import type { TaxEvent, TaxYear } from '@haler/contract/taxes';
import { yearOf } from '@haler/core';
import type { TaxRegime } from '@haler/core/companies';
import { TAX_FORMS, periodDays, taxParameters, type TaxForm } from '@haler/core/taxes';
import type { Scope } from '../../platform';
import { getCompany } from '../companies';
import { occasionalIncomeOf } from '../overview';
import { readReceipts, sumOfSources } from './books/income';
import { readCalendar, type CalendarEntry } from './dates';
import { readOutdated } from './filings';
import { flatStatus } from './flat-status';
import { COMPANY_LINK, profileLink, type FormContext, type YearBooks } from './forms/draft';
import { blocks, draftForm } from './forms/prepare';
import { paymentOf } from './payments';
import { getProfile } from './profile';
import { wordsIn } from './texts';

type Shared = Pick<FormContext, 'scope' | 'company' | 'words' | 'yearsRead'>;

/** An amount that may still move is provisional, and gets no QR code. */
async function amountOf(shared: Shared, entry: CalendarEntry, form: TaxForm | null) {
  const { scope } = shared;
  const { period, profile, profileSaved } = entry;
  if (!form) return { amount: entry.amount, isSure: profileSaved };
  const { from, to } = periodDays(period);
  if (from > scope.today() || form === 'controlStatement' || form === 'ecList')
    return { amount: null, isSure: false };
  const draft = await draftForm({
    ...shared,
    form,
    period,
    profile,
    profileSaved,
    year: yearOf(period),
  });
  if (blocks(draft.notes)) return { amount: null, isSure: false };
  return { amount: draft.figures.balance, isSure: to < scope.today() && !draft.isBalanceDoubtful };
}

async function toEvent(shared: Shared, entry: CalendarEntry): Promise<TaxEvent> {
  const { company, words } = shared;
  const form = TAX_FORMS.find(one => one === entry.kind) ?? null;
  const { amount, isSure } = await amountOf(shared, entry, form);
  return {
    ...entry,
    form,
    amount,
    title: words.eventTitle(entry.kind, entry.period),
    provisional: amount !== null && (entry.provisional || !isSure),
    payment: paymentOf(entry, company, isSure && entry.state !== 'done' ? amount : null),
  };
}

const incomeOf = async (scope: Scope, year: number) =>
  sumOfSources((await readReceipts(scope, year)).sources);

/** On the flat rate the return is there only to compare with. */
const ANNUAL: Record<TaxRegime, TaxForm[]> = {
  flat: ['incomeTax'],
  standard: ['incomeTax', 'social', 'health'],
  company: ['companyTax'],
};

async function annualForms(scope: Scope, company: Company, year: number) {
  const { regime } = (await getProfile(scope, year, company)).profile;
  return taxParameters(year)
    ? ANNUAL[regime].map(form => ({ form, period: String(year), changed: false }))
    : [];
}

export async function getTaxYear(scope: Scope, year: number): Promise<TaxYear> {
  const words = wordsIn(scope.actor.language);
  const company = await getCompany(scope);
  const { profile, version } = await getProfile(scope, year, company);
  const law = taxParameters(year);

  const shared = { scope, company, words, yearsRead: new Map<number, YearBooks>() };
  const events: TaxEvent[] = [];
  for (const entry of await readCalendar(scope, company, [year - 1, year])) {
    const isStillOwed = entry.state === 'overdue' && year === yearOf(scope.today());
    if (yearOf(entry.dueDate) === year || isStillOwed) events.push(await toEvent(shared, entry));
  }

  const status =
    law && profile.regime === 'flat'
      ? flatStatus(words, law, company, profile, {
          income: await incomeOf(scope, year),
          lastYear: await incomeOf(scope, year - 1),
          occasional: await occasionalIncomeOf(scope, year),
        })
      : null;

  const outdated = await readOutdated(scope);
  const forms = [
    ...(await annualForms(scope, company, year - 1)),
    ...(await annualForms(scope, company, year)),
  ].filter(({ form, period }) => !outdated.some(one => one.form === form && one.period === period));
  return {
    events,
    flat: status?.flat ?? null,
    forms: [...outdated.map(key => ({ ...key, changed: true })), ...forms].map(one => ({
      ...one,
      title: words.title(one.form, one.period),
    })),
    notes: [
      ...(law ? [] : [words.note('warning', 'noYearData', { year })]),
      ...(version === null
        ? [words.note('warning', 'noProfile', { year }, profileLink(year))]
        : []),
      ...(year === yearOf(scope.today()) && profile.regime !== company.taxRegime
        ? [words.note('warning', 'regimeDiffers', {}, COMPANY_LINK)]
        : []),
      ...(company.taxOffice ? [] : [words.note('info', 'lacksOffice', {}, COMPANY_LINK)]),
      ...(status?.notes ?? []),
    ],
  };
}
