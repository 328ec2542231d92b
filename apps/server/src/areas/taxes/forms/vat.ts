import type { FigureSource, TaxNote } from '@haler/contract/taxes';
import { normalizeEuVatNumber, type Minor } from '@haler/core';
import { isEuBusiness } from '@haler/core/documents';
import {
  STATEMENT_SECTIONS,
  controlStatement,
  ecList,
  ecRowKey,
  ecRowOf,
  hasOtherRate,
  isEuSale,
  periodDays,
  returnLinesOf,
  statementRates,
  statusesIn,
  sumOfEntries,
  unlistable,
  vatReturn,
  type VatEntry,
  type VatForm,
} from '@haler/core/taxes';
import { findSalesMissingVat, findUntaxedAdvances, type IssuedDocument } from '../../documents';
import { readVatEntries, unissuedPaymentTax } from '../books/vat';
import type { TextKey, Words } from '../texts';
import {
  COMPANY_LINK,
  digestOf,
  plainLine,
  taxOfficeOf,
  type FormContext,
  type FormDraft,
} from './draft';

const MOST_NAMED = 5;

const linkOf = ({ source, id }: VatEntry) => `/${source}s/${id}`;
const titleOf = ({ number, partner }: VatEntry) => `${number ?? ''} ${partner}`.trim();
const sourceOf = (entry: VatEntry, { base, vat }: { base: Minor; vat: Minor }): FigureSource => ({
  link: linkOf(entry),
  title: titleOf(entry),
  date: entry.date,
  amount: base,
  vat: vat || null,
});
const noteEach = (words: Words, tone: TaxNote['tone'], key: TextKey, entries: VatEntry[]) =>
  entries
    .slice(0, MOST_NAMED)
    .map(entry => words.note(tone, key, { name: titleOf(entry) }, linkOf(entry)));

type Part = Omit<FormDraft, 'recipient' | 'needs'>;

function returnPart({ words, company, period }: FormContext, entries: VatEntry[]): Part {
  const figures = vatReturn(entries);
  const statuses = statusesIn(company.vatHistory, periodDays(period));
  const payer = statuses.has('payer');
  const has = (line: number) => figures.lines.some(one => one.line === line);
  const untaxed = entries.filter(
    one => one.kind === 'sale' && one.output.some(({ rate, base }) => rate === 0 && base !== 0),
  );
  return {
    lines: [
      ...figures.lines.map(({ line, base, vat }) => ({
        key: String(line),
        label: words.vatLine(line),
        how: null,
        amount: base,
        vat: vat || null,
        sources: () =>
          entries.flatMap(entry =>
            returnLinesOf(entry)
              .filter(one => one.line === line)
              .map(one => sourceOf(entry, one)),
          ),
      })),
      plainLine(words, 'outputVat', figures.output),
      plainLine(words, 'inputVat', figures.input),
    ],
    figures: { digest: digestOf(figures.lines), balance: figures.balance, vatLines: figures.lines },
    notes: [
      ...(has(50) && figures.input !== 0 ? [words.note('warning', 'reducedDeduction')] : []),
      ...(payer && statuses.size > 1 ? [words.note('warning', 'statusChanged')] : []),
      ...(!payer && !statuses.has('identified') && figures.output > 0
        ? [words.note('warning', 'mustRegister', {}, COMPANY_LINK)]
        : []),
      ...noteEach(words, 'warning', 'zeroRate', untaxed),
    ],
    toXml: (writers, submission, filed) =>
      writers.vatReturnXml(submission, figures, filed?.vatLines ?? [], payer),
  };
}

function statementPart({ words, company, period }: FormContext, entries: VatEntry[]): Part {
  // An identified person files none (§101c). A payer's must agree with the whole period's return.
  const payer = statusesIn(company.vatHistory, periodDays(period)).has('payer');
  const statement = controlStatement(payer ? entries : []);
  const sections = STATEMENT_SECTIONS.filter(section => statement[section].length > 0);
  const stated = sections.map(section =>
    section === 'A5' || section === 'B3'
      ? [section, sumOfEntries(statement[section])]
      : statement[section].map(one => [
          section,
          one.partnerVatNumber,
          one.number,
          one.date,
          statementRates(one),
        ]),
  );
  const unnamed = statement.A2.filter(
    one => one.kind !== 'otherPurchase' && !normalizeEuVatNumber(one.partnerVatNumber ?? ''),
  );
  return {
    lines: sections.map(section => {
      const { base, vat } = sumOfEntries(statement[section]);
      return {
        key: section,
        label: `${section.replace(/\d/, '.$&')} ${words.say(section)}`,
        amount: base,
        vat: vat || null,
        how: words.say('documentCount', { count: statement[section].length }),
        sources: () => statement[section].map(entry => sourceOf(entry, sumOfEntries([entry]))),
      };
    }),
    figures: { digest: digestOf(stated), balance: null },
    notes: [
      ...noteEach(words, 'blocking', 'lacksPartner', [...unlistable(statement), ...unnamed]),
      ...noteEach(words, 'warning', 'takenAsConstruction', statement.B1),
    ],
    isEmpty: sections.length === 0,
    toXml: (writers, submission) => writers.controlStatementXml(submission, statement),
  };
}

function ecListPart({ words }: FormContext, entries: VatEntry[]): Part {
  const sales = entries.filter(isEuSale);
  const rows = ecList(sales);
  return {
    lines: rows.map(row => ({
      key: ecRowKey(row),
      label: `${row.vatNumber} · ${words.say(row.code === '0' ? 'euGoodsSold' : 'euServicesSold')}`,
      how: words.say('documentCount', { count: row.count }),
      amount: row.value,
      vat: null,
      sources: () =>
        sales
          .filter(one => ecRowKey(ecRowOf(one)) === ecRowKey(row))
          .map(one => sourceOf(one, { base: ecRowOf(one).value, vat: 0 })),
    })),
    figures: { digest: digestOf(rows), balance: null, ecRows: rows },
    notes: noteEach(
      words,
      'blocking',
      'lacksPartner',
      sales.filter(one => !normalizeEuVatNumber(one.partnerVatNumber ?? '')),
    ),
    isEmpty: rows.length === 0,
    toXml: (writers, submission, filed) => writers.ecListXml(submission, rows, filed?.ecRows ?? []),
  };
}

const PARTS = { vatReturn: returnPart, controlStatement: statementPart, ecList: ecListPart };

/** What the law puts in this form, but no document does. */
async function gapNotes({ scope, words, period, company }: FormContext, form: VatForm) {
  const notes = (tone: TaxNote['tone'], key: TextKey, documents: IssuedDocument[]) =>
    documents
      .filter(one => form !== 'ecList' || isEuBusiness(one.frozen.customer))
      .slice(0, MOST_NAMED)
      .map(({ id, number }) => words.note(tone, key, { name: number }, `/documents/${id}`));
  const days = periodDays(period);
  return [
    ...notes('blocking', 'missesVat', await findSalesMissingVat(scope, days, company.vatHistory)),
    ...notes(
      'warning',
      'untaxedAdvance',
      await findUntaxedAdvances(scope, days, company.vatHistory),
    ),
  ];
}

export async function draftVatForm(context: FormContext, form: VatForm): Promise<FormDraft> {
  const { scope, words, period, profile, company } = context;
  const entries = await readVatEntries(scope, periodDays(period));
  const part = PARTS[form](context, entries);
  const unissued = await unissuedPaymentTax(scope, periodDays(period));
  return {
    ...part,
    notes: [
      ...unissued.map(({ id }) =>
        words.note('blocking', 'unissuedAdvance', {}, `/documents/${id}`),
      ),
      ...noteEach(
        words,
        'blocking',
        'otherRate',
        form === 'ecList' ? [] : entries.filter(hasOtherRate),
      ),
      ...(await gapNotes(context, form)),
      ...part.notes,
    ],
    obstacles: company.dic ? [] : [words.note('blocking', 'lacksDic', {}, COMPANY_LINK)],
    needs: [
      ...(profile.regime === 'company' ? [] : (['firstName', 'lastName'] as const)),
      ...(form === 'vatReturn' ? (['activityCode'] as const) : []),
    ],
    recipient: taxOfficeOf(company),
  };
}
