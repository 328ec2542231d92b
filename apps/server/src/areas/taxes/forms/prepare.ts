import type { FilingKind, FormKey, TaxNote } from '@haler/contract/taxes';
import { yearOf, type UiLanguage } from '@haler/core';
import { editionOf, formDeadline, isVatForm, periodDays, taxParameters } from '@haler/core/taxes';
import type { Scope } from '../../../platform';
import { getCompany } from '../../companies';
import { readTaxDates } from '../dates';
import { readFilings } from '../filings';
import { getProfile } from '../profile';
import { wordsIn, type TextKey } from '../texts';
import { draftAnnualForm } from './annual';
import { draftCompanyTax } from './company';
import { COMPANY_LINK, digestOf, profileLink, type FormContext, type FormDraft } from './draft';
import { draftVatForm } from './vat';

export const blocks = (notes: readonly TaxNote[]) => notes.find(note => note.tone === 'blocking');

export async function openForm(
  scope: Scope,
  { form, period }: FormKey,
  language: UiLanguage = scope.actor.language,
): Promise<FormContext> {
  const company = await getCompany(scope);
  const year = yearOf(period);
  const { profile, version } = await getProfile(scope, year, company);
  return {
    scope,
    form,
    period,
    company,
    year,
    profile,
    profileSaved: version !== null,
    words: wordsIn(language),
  };
}

/** Call it outside a transaction: an annual form may ask ČNB for rates. */
export async function draftForm(context: FormContext): Promise<FormDraft> {
  const { form, year, words, profileSaved } = context;
  const law = taxParameters(year);
  if (!law)
    return {
      lines: [],
      figures: { digest: '', balance: null },
      notes: [words.note('blocking', 'noYearData', { year })],
      needs: [],
      recipient: null,
    };
  if (isVatForm(form)) return draftVatForm(context, form);
  const draft = await (form === 'companyTax'
    ? draftCompanyTax(context, law)
    : draftAnnualForm(context, form, law));
  return profileSaved
    ? draft
    : {
        ...draft,
        notes: [words.note('blocking', 'noProfile', { year }, profileLink(year)), ...draft.notes],
      };
}

function fileObstacles({ form, year, words, profile }: FormContext, draft: FormDraft): TaxNote[] {
  if (!draft.toXml) return [];
  if (!editionOf(form, year)) return [words.note('blocking', 'noEdition', { year })];
  const missing = draft.needs
    .filter(field => !profile[field])
    .map(field => words.say(field as TextKey));
  return [
    ...(draft.obstacles ?? []),
    ...(missing.length > 0
      ? [words.note('blocking', 'lacksDetails', { list: missing.join(', ') }, profileLink(year))]
      : []),
    ...(!draft.recipient && form !== 'health'
      ? [words.note('blocking', 'lacksOffice', {}, COMPANY_LINK)]
      : []),
  ];
}

/** The form with its history, and whatever stands between it and a filing. */
export async function prepareForm(context: FormContext) {
  const { scope, form, period, year, words, company, profile } = context;
  const today = scope.today();
  const draft = await draftForm(context);
  const { filings, last, unsettled, nextSequence } = await readFilings(scope, context);
  const deadline = formDeadline(form, period, profile);
  const kind: FilingKind = !last
    ? 'regular'
    : today <= deadline && last.kind !== 'supplementary'
      ? 'corrective'
      : 'supplementary';
  const dates = await readTaxDates(scope, company, year, profile);
  const isDue =
    last !== undefined ||
    (!draft.isEmpty && dates.some(one => one.kind === form && one.period === period));
  const changed =
    last !== undefined && last.figures.digest !== draft.figures.digest && !blocks(draft.notes);

  const timing = [
    ...(isDue
      ? []
      : [
          words.note(
            'blocking',
            profile.regime === 'flat' && !isVatForm(form) ? 'onlyToCompare' : 'notDue',
          ),
        ]),
    ...(today > periodDays(period).to ? [] : [words.note('blocking', 'periodOpen')]),
  ];
  const obstacles = isDue ? fileObstacles(context, draft) : [];
  const history = [
    ...(changed
      ? [words.note('warning', kind === 'corrective' ? 'changedInTime' : 'changedLate')]
      : []),
    ...(unsettled ? [words.note('warning', 'unsettled')] : []),
    ...(!last && filings.some(one => one.dispatch?.state === 'undeliverable')
      ? [words.note('warning', 'undeliverable')]
      : []),
  ];
  const notes = [...history, ...timing, ...obstacles, ...draft.notes];
  const isNew = !last || changed;
  const edition = editionOf(form, year);
  const { toXml } = draft;
  // Once filed, the period's own file is the one that was sent: a second would only repeat it.
  const hasXml = Boolean(toXml && edition) && !blocks(notes) && (isNew || last.fileId !== null);
  const filer = {
    ...company,
    dic: isVatForm(form) ? company.dic : (company.ownDic ?? company.dic),
  };
  return {
    draft,
    filings,
    last,
    unsettled,
    nextSequence,
    deadline,
    kind,
    changed,
    notes,
    hasXml,
    isNew,
    balance: isDue ? draft.figures.balance : null,
    canMarkFiled: isNew && !unsettled && Boolean(toXml) && !blocks([...timing, ...draft.notes]),
    fingerprint: digestOf([
      draft.figures,
      kind,
      last?.id,
      profile,
      company.version,
      draft.recipient,
    ]),
    writeXml: async () =>
      toXml && edition && !blocks(notes)
        ? toXml(
            await import('@haler/formats/state-forms'),
            { edition, filer, profile, period, kind, today },
            last?.figures ?? null,
          )
        : null,
  };
}

export type PreparedForm = Awaited<ReturnType<typeof prepareForm>>;
