import type { Day, Decimal, DocumentLanguage } from '@haler/core';
import type { CustomerReading, Interval, SentenceContext, SentenceType } from '../sentence';
import { takeCustomer } from '../sentence/customers';
import { dayAt, lengthAt } from '../sentence/dates';
import { findType } from '../sentence/document-type';
import { mayBeSaved } from '../sentence/is-request';
import { takePercentOff } from '../sentence/lines';
import { amountAt } from '../sentence/money';
import { numeralAt } from '../sentence/numbers';
import type { Span } from '../sentence/phrases';
import type { Scan } from '../sentence/scan';
import { takeTerms } from '../sentence/terms';
import type { PriceMode } from '../sentence/vat';
import { WORDS } from '../sentence/words';
import { readLabel } from './answers';
import type { LineEdit } from './line-clause';
import { readLineEdits } from './line-edits';
import type { ShownLine } from './line-values';
import { CHAT } from './words';

/** What a message changes in a draft. Null leaves a field as it is. */
export interface Correction {
  type: SentenceType | null;
  customer: CustomerReading | null;
  currency: string | null;
  issueDate: Day | null;
  taxableDate: Day | null;
  dueDate: Day | null;
  priceMode: PriceMode | null;
  vatRate: number | null;
  reverseCharge: true | null;
  language: DocumentLanguage | null;
  recurring: Interval | null;
  variableSymbol: string | null;
  /** Zero removes it. */
  discountPercent: Decimal | null;
  edits: LineEdit[];
  /** A part of the message is about the lines, and was not understood. */
  partial: boolean;
  /** It says that something is wrong, so if it changes nothing, it is a no. */
  protests: boolean;
}

export interface ShownDraft {
  lines: readonly (ShownLine & { countsDays?: boolean })[];
  dueDate?: Day | null;
}

/** The words after "not" or "instead of", up to the end of their clause, name what goes away. */
function takeRefusedWords(scan: Scan): Span[] {
  const spans: Span[] = [];
  for (const lead of scan.all(CHAT.refusal).filter(word => !scan.at(CHAT.remove, word.start))) {
    let end = lead.end;
    while (
      !scan.isBreak(end) &&
      !scan.at(CHAT.but, end) &&
      !scan.at(CHAT.change, end) &&
      !scan.at(WORDS.link, end)
    )
      end++;
    const span = { start: lead.start, end };
    const isNumber = amountAt(scan, lead.end) !== null;
    const hasOther = scan.rest().length > end - lead.start;
    if (!isNumber && hasOther && !scan.at(WORDS.vat, end - 1)) spans.push(scan.take(span));
  }
  return spans;
}

/** "Due" need not be said where the message holds nothing but a time: "30 days", "end of month". */
function takeLooseDueDate(scan: Scan, today: Day, draft: ShownDraft): Day | null {
  const dueWord = scan.first(WORDS.due);
  const [term] = scan
    .each(i => {
      const isDecimal =
        /^\d+[.,]\d+$/.test(scan.tokens[i]?.text ?? '') && !scan.tokens[i]?.dot && !dueWord;
      const length =
        dueWord || !draft.lines.some(line => line.countsDays) ? lengthAt(scan, i, today) : null;
      return isDecimal ? null : (dayAt(scan, i, { today, lean: 'ahead' }) ?? length);
    })
    .filter(({ start }) => !scan.before(CHAT.old, start) && !scan.before(CHAT.add, start))
    .slice(-1);
  if (!term) return null;
  const rest = scan.fork();
  rest.take(term);
  rest.takeAll<unknown>(
    CHAT.change,
    CHAT.field,
    CHAT.into,
    CHAT.glue,
    WORDS.filler,
    WORDS.within,
    WORDS.until,
    WORDS.on,
    WORDS.create,
  );
  if (!dueWord && rest.rest().length > 0) return null;
  scan.take(term);
  scan.take(dueWord);
  return term.value;
}

/** "Extend the due date by a week" counts from the day that the draft has. */
function takePostponement(scan: Scan, { dueDate }: ShownDraft): Day | null {
  const dueWord = scan.first(WORDS.due);
  const direction = (scan.first(CHAT.lower) ?? scan.first(CHAT.less)) ? -1 : 1;
  const [term] = scan.each(start => {
    const by = scan.at(CHAT.by, start) ?? scan.at(CHAT.more, start);
    const length = dueDate ? lengthAt(scan, by?.end ?? start, dueDate, direction) : null;
    const more = length && (scan.at(CHAT.more, length.end) ?? scan.at(CHAT.less, length.end));
    return length && (by ?? more) ? { ...length, start, end: more?.end ?? length.end } : null;
  });
  if (!dueWord || !term) return null;
  scan.take(dueWord);
  return scan.take(term).value;
}

/** The currency that is said last, apart from that of "80 euros instead of 2,000 crowns". */
function newCurrency(scan: Scan): string | null {
  const old = scan.each(i => amountAt(scan, i)).filter(({ start }) => scan.before(CHAT.old, start));
  const isOld = ({ start }: Span) => old.some(span => start >= span.start && start < span.end);
  return scan.all(WORDS.currency).findLast(word => !isOld(word))?.value ?? null;
}

/** The "not 14" of "due in 30 days, not 14", unless another number makes it an old price. */
function takeOldTerm(scan: Scan, today: Day) {
  const [amount, another] = scan.each(i => amountAt(scan, i));
  if (amount && !another && scan.before(CHAT.old, amount.start))
    scan.take(lengthAt(scan, amount.start, today) ?? amount);
}

/** "Actually 15%" and "no discount", when the draft has one. */
function takeOtherDiscount(scan: Scan, { lines }: ShownDraft): Decimal | null {
  if (!lines.some(line => line.discountPercent)) return null;
  const rest = scan.fork();
  const [numeral] = rest.each(i => numeralAt(rest, i)).map(one => rest.take(one));
  const [sign] = rest.takeAll(WORDS.percent);
  const [word] = rest.takeAll(WORDS.discount);
  const [removal] = rest.takeAll<unknown>(CHAT.remove, WORDS.not);
  rest.takeAll<unknown>(CHAT.change, CHAT.into, CHAT.glue, WORDS.filler, WORDS.article);
  const percent = numeral ? sign && numeral.value < 100 && numeral.exact : word && removal && '0';
  if (!percent || rest.rest().length > 0) return null;
  scan.take({ start: 0, end: scan.tokens.length });
  return percent;
}

function takeNewCustomer(
  scan: Scan,
  { directory }: SentenceContext,
  types: { start: number; end: number }[],
) {
  const fields = scan.all(CHAT.field);
  if (fields.some(word => word.value === 'text')) return null;
  const attempt = (target: Scan) => {
    const leads = target
      .all<unknown>(CHAT.change)
      .concat(fields.filter(word => word.value === 'customer'));
    return takeCustomer(target, directory, [...types, ...leads]);
  };
  const trial = scan.fork();
  const customer = attempt(trial);
  const introduced =
    fields.some(word => word.value === 'customer') ||
    (/^\p{Lu}/u.test(customer.name ?? '') &&
      (scan.first(WORDS.to) ?? scan.first(WORDS.for)) &&
      !scan.first(CHAT.add) &&
      scan.each(i => amountAt(scan, i)).every(({ end }) => scan.at(WORDS.unit, end)));
  // In "add studio hire" a word of a name only describes the new line.
  const isChance = customer.doubtful && customer.id !== null && scan.first(CHAT.add) !== null;
  if (!(introduced ? mayBeSaved(customer) || customer.name : mayBeSaved(customer) && !isChance))
    return null;
  return attempt(scan);
}

/** Reads a message as changes to the draft that was last shown. Null if it changes nothing. */
export function readCorrection(
  whole: Scan,
  context: SentenceContext,
  draft: ShownDraft,
): Correction | null {
  const scan = whole.fork();
  const { today } = context;
  // An order's number or an exchange rate is entered in the app, and must not become a price.
  const other = scan.first(CHAT.otherNumber);
  if (
    other &&
    !scan.all(CHAT.field).some(word => word.value === 'text' && word.start < other.start)
  )
    return null;
  scan.take({ start: 0, end: scan.skip(0, CHAT.aside) });
  const [refused] = takeRefusedWords(scan);
  const replaced = refused
    ? readLabel(
        whole.fork(refused),
        draft.lines.map(line => line.text),
      )
    : null;
  const postponed = takePostponement(scan, draft);
  const removesVat = scan
    .all(CHAT.remove)
    .find(
      word =>
        !scan.at(WORDS.mode, word.start) && scan.at(WORDS.vat, scan.skip(word.end, WORDS.article)),
    );
  if (removesVat)
    scan.take({ ...removesVat, end: scan.skip(removesVat.end, WORDS.article, WORDS.vat) });
  // "Issue it" at the end of a correction is no order yet: the summary is shown again first.
  for (const word of scan.all(CHAT.answer)) {
    if (
      ['yes', 'go', 'issue', 'send', 'thanks', 'keepUnsent'].includes(word.value) &&
      (word.start === 0 || scan.isBreak(word.end)) &&
      !scan.at(CHAT.change, word.start) &&
      !scan.before(WORDS.number, word.start) &&
      !(scan.tokens[word.start]?.key === 'k' && word.start > 0)
    )
      scan.take(word);
  }

  const describes = scan.all(CHAT.field).some(word => word.value === 'text');
  const type =
    describes || (scan.first(CHAT.add) ?? scan.first(WORDS.minus)) ? null : findType(scan);
  const customer = takeNewCustomer(scan, context, type?.mentions ?? []);
  // "Put 2,500 on the invoice" names the document without changing its type.
  const retypes =
    type && (type.value !== 'invoice' || !(scan.before(CHAT.latest, type.start) || customer));
  for (const span of type?.mentions ?? []) scan.take(span);
  const terms = takeTerms(scan, today, type);
  const dueDate =
    postponed ?? terms.dueDate ?? (describes ? null : takeLooseDueDate(scan, today, draft));
  if (dueDate) takeOldTerm(scan, today);
  const discountPercent = takePercentOff(scan)?.percent ?? takeOtherDiscount(scan, draft);
  const currency = terms.currency ?? newCurrency(scan);
  const named =
    !describes && scan.each(i => amountAt(scan, i)).length === 0
      ? scan.takeAll(WORDS.language).at(-1)
      : null;
  const texts = draft.lines.map(line => line.text);
  // "10% off the logo".
  const discounted =
    discountPercent && texts.length > 1 && scan.each(i => amountAt(scan, i)).length === 0
      ? readLabel(scan, texts)
      : null;
  const edits: LineEdit[] =
    discounted === null
      ? readLineEdits(scan, { lines: draft.lines, today, replaced })
      : [{ op: 'set', index: discounted, values: { discountPercent } }];
  const fields = {
    type: retypes ? type.value : null,
    customer,
    currency,
    issueDate: terms.issueDate,
    taxableDate: terms.taxableDate,
    dueDate,
    priceMode: terms.vat.find(phrase => phrase.mode)?.mode ?? null,
    vatRate: removesVat ? 0 : (terms.vat.findLast(phrase => phrase.rate !== null)?.rate ?? null),
    reverseCharge: terms.reverseCharge || null,
    language: terms.language ?? named?.value ?? null,
    recurring: terms.recurring,
    variableSymbol: terms.variableSymbol,
    discountPercent: discounted === null ? discountPercent : null,
  };
  if (edits.length === 0 && Object.values(fields).every(value => value === null)) return null;
  const aboutLines =
    scan.first(CHAT.remove) ??
    scan.first(CHAT.add) ??
    scan.rest().find(token => token.kind === 'number');
  const protests = whole.all(CHAT.answer).some(word => word.value === 'no');
  return {
    ...fields,
    edits,
    protests,
    partial:
      (edits.length === 0 && Boolean(aboutLines) && scan.rest().length > 1) ||
      scan.first(WORDS.otherCurrency) !== null,
  };
}
