import { draftContent, type DraftContent } from '@haler/contract/documents';
import { daysBetween, plural, type Day, type UiLanguage } from '@haler/core';
import { STANDARD_VAT_RATE, type Line } from '@haler/core/documents';
import type { SentenceLine, SentenceReading, Unit } from '@haler/reading/sentence';
import { validate } from '../../platform';

/** As a Czech and as an English document print them. */
const UNIT_NAMES: Record<Unit, [string, string]> = {
  hour: ['h', 'h'],
  day: ['den', 'day'],
  week: ['týden', 'week'],
  month: ['měs.', 'month'],
  year: ['rok', 'year'],
  minute: ['min', 'min'],
  piece: ['ks', 'pcs'],
  page: ['str.', 'page'],
  word: ['slov', 'word'],
  km: ['km', 'km'],
  m: ['m', 'm'],
  m2: ['m²', 'm²'],
  m3: ['m³', 'm³'],
  kg: ['kg', 'kg'],
  litre: ['l', 'l'],
};

/** The unit goes with the line's text, so it follows the sentence and not the document. */
export const unitName = (unit: Unit, language: UiLanguage) =>
  UNIT_NAMES[unit][language === 'en' ? 1 : 0];

/** Units that are whole words, as they stand after 1, after 2 to 4, and after more. */
const UNIT_FORMS = [
  ['day', 'days', 'days'],
  ['den', 'dny', 'dní'],
  ['week', 'weeks', 'weeks'],
  ['týden', 'týdny', 'týdnů'],
  ['month', 'months', 'months'],
  ['year', 'years', 'years'],
  ['rok', 'roky', 'let'],
  ['page', 'pages', 'pages'],
  ['word', 'words', 'words'],
] as const;

const formsOf = ({ unit }: Pick<Line, 'unit'>) =>
  UNIT_FORMS.find(forms => forms.some(form => form === unit));

export function withAgreeingUnit<L extends Pick<Line, 'unit' | 'qty'>>(line: L): L {
  const forms = formsOf(line);
  return forms
    ? { ...line, unit: plural('cs', Number(line.qty), forms[0], forms[1], forms[2]) }
    : line;
}

export const countsDays = (line: Pick<Line, 'unit'>) =>
  UNIT_NAMES.day.includes(formsOf(line)?.[0] ?? '');

/** "logo" becomes "Logo"; "iPhone" stays. */
export const lineText = (text: string) =>
  text.replace(/^\p{Ll}(?!\p{Lu})/u, letter => letter.toUpperCase());

export const toLine = (line: SentenceLine, language: UiLanguage, vatRate: number): Line => ({
  text: lineText(line.text),
  qty: line.qty,
  unit: line.unit && unitName(line.unit, language),
  unitPrice: line.unitPrice,
  vatRate: line.vatRate ?? vatRate,
});

/** A term is kept as days, so that it moves with a draft that is issued later or repeated. */
export function dueFields(dueDate: Day | null, from: Day, isTerm: boolean) {
  return dueDate && isTerm
    ? { dueDate: null, dueDays: daysBetween(from, dueDate) }
    : { dueDate, dueDays: null };
}

/** A discount in percent goes on each line, so that it follows a later change of price or quantity. */
export const withoutPercentOff = (lines: readonly SentenceLine[]) => ({
  lines: lines.filter(line => !line.percentOff),
  discountPercent: lines.find(line => line.percentOff)?.percentOff ?? null,
});

export function toContent(reading: SentenceReading, today: Day): DraftContent {
  const { unpriced, writtenIn } = reading;
  const { lines, discountPercent } = withoutPercentOff(reading.lines);
  const said =
    lines.length > 0 || !unpriced
      ? lines
      : [{ text: unpriced, qty: '1', unit: null, unitPrice: 0, vatRate: null }];
  return validate(draftContent, {
    type: reading.type,
    customerId: reading.customer.id,
    lines: said.map(line => ({
      ...withAgreeingUnit(toLine(line, writtenIn, reading.vatRate ?? STANDARD_VAT_RATE)),
      ...(discountPercent && { discountPercent }),
    })),
    currency: reading.currency,
    // A bare amount follows the company's choice, unless it is money taken or given back.
    priceMode:
      reading.priceMode ?? (['cashReceipt', 'credit'].includes(reading.type) ? 'gross' : null),
    language: reading.language,
    variableSymbol: reading.variableSymbol,
    issueDate: reading.issueDate,
    taxableDate: reading.taxableDate,
    ...dueFields(reading.dueDate, reading.issueDate ?? today, reading.dueIsTerm),

    reason: reading.type === 'credit' ? lineText(said[0]?.text ?? '').slice(0, 500) || null : null,
  });
}
