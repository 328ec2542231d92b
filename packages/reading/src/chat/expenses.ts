import { scale, type Day, type Minor } from '@haler/core';
import type { ExpenseCategory, ExpensePaymentMethod } from '@haler/core/expenses';
import { takeIco } from '../sentence/customers';
import { dayAt, yearAt } from '../sentence/dates';
import { readLines } from '../sentence/lines';
import { describe } from '../sentence/lines/description';
import { perAt } from '../sentence/lines/neighbours';
import { amountAt, type Amount } from '../sentence/money';
import type { Phrases } from '../sentence/phrases';
import type { Scan } from '../sentence/scan';
import { takeVat } from '../sentence/vat';
import { WORDS } from '../sentence/words';
import { isPronoun, takeOldAmount } from './old-values';
import { CHAT } from './words';

/** What a message says about one expense. What it leaves out is absent. */
export interface ExpenseReading {
  total?: Minor;
  /** To be added to the total: "50 more". */
  difference?: Minor;
  currency?: string;
  date?: Day;
  supplier?: string;
  ico?: string;
  dic?: string;
  number?: string;
  description?: string;
  category?: ExpenseCategory;
  vatRate?: number;
  /** The total was said without its VAT. */
  net?: boolean;
  method?: ExpensePaymentMethod;
  paid?: boolean;
  doubtful?: boolean;
}

const everything = (scan: Scan) => ({ start: 0, end: scan.tokens.length });

/** "At Shell", "v Alze": a capitalised name, since "in town" and "from the airport" are none. */
function takeSupplier(scan: Scan): string | undefined {
  const [found] = scan.each(start => {
    const field = scan.at(CHAT.field, start);
    const lead = field?.value === 'supplier' ? field : scan.at(CHAT.seller, start);
    if (!lead) return null;
    const from = scan.skip(
      lead.end + (scan.isSign(lead.end, ':') ? 1 : 0),
      ...(lead === field ? [CHAT.change, CHAT.into, WORDS.link] : []),
    );
    let end = from;
    while (
      (scan.free(end)?.kind === 'word' || (lead === field && scan.free(end)?.kind === 'number')) &&
      (lead === field || !scan.at(WORDS.month, end)) &&
      (scan.tokens[end]?.capital || lead === field) &&
      !scan.at(WORDS.currency, end)
    )
      end++;
    end = scan.at(WORDS.legalForm, end)?.end ?? end;
    return end > from ? { start, end, name: scan.slice({ start: from, end }) } : null;
  });
  return scan.take(found ?? null)?.name.replace(/(?<=\p{L}{3})\.$/u, '');
}

/** "Document number FV-2027/14", "DIČ CZ27074358": the code runs on until a space. */
function takeCode(scan: Scan, markers: Phrases<true>): string | undefined {
  const marker = scan.first(markers);
  if (!marker) return undefined;
  const start = scan.skip(
    marker.end + (scan.isSign(marker.end, ':') ? 1 : 0),
    WORDS.link,
    CHAT.change,
    CHAT.into,
  );
  let end = start + 1;
  while (scan.free(end)?.glued && !scan.isSign(end, ',;')) end++;
  const code = scan.free(start) ? scan.slice({ start, end }).replace(/\.$/, '') : '';
  if (!/\d/.test(code) || code.length > 60) return undefined;
  scan.take({ start: marker.start, end });
  return code;
}

function takeCircumstances(scan: Scan, today: Day): ExpenseReading {
  const ico = takeIco(scan) ?? undefined;
  const dic = takeCode(scan, CHAT.taxNumber);
  const number = takeCode(scan, CHAT.paperNumber);
  const unpaid = scan.takeAll(CHAT.unpaid).length > 0;
  const [day] = scan
    .each(i => {
      // "12.50" is a price, and "5.1." a date.
      const isPrice = /^\d+[.,]\d+$/.test(scan.tokens[i]?.text ?? '') && !scan.tokens[i]?.dot;
      return isPrice ? null : dayAt(scan, i, { today, lean: 'behind' });
    })
    .slice(-1);
  if (day) scan.take({ ...day, start: scan.skipBack(day.start, WORDS.on) });
  const [vat] = takeVat(scan);
  return {
    date: day?.value,
    ico,
    dic,
    number,
    method: scan.takeAll(CHAT.method)[0]?.value,
    paid: unpaid ? false : undefined,
    vatRate: vat?.rate ?? (vat?.mode === 'gross' || vat?.mode === 'net' ? 21 : undefined),
    net: vat?.mode === 'net' || undefined,
    supplier: takeSupplier(scan),
  };
}

const defined = (reading: ExpenseReading): ExpenseReading =>
  Object.fromEntries(
    Object.entries(reading).filter(([, value]) => value !== undefined && value !== ''),
  );

/** "I spent 350 on a taxi yesterday". Each price in the sentence is an expense of its own. */
export function readExpenses(whole: Scan, today: Day): ExpenseReading[] {
  const scan = whole.fork();
  const circumstances = takeCircumstances(scan, today);
  const overall = scan.first(CHAT.category)?.value;
  scan.takeAll<unknown>(CHAT.spend, CHAT.spendLoosely, CHAT.expenseFiller);
  const categories = scan.all(CHAT.category);
  const amounts = scan.each(i => amountAt(scan, i));
  const { lines, unpriced, currencies, doubtful } = readLines(scan, today);
  if (lines.length === 0) {
    // On an invoice "ticket 329" names a job, but on an expense it is the thing and its price.
    const [only] =
      amounts.length === 1
        ? amounts.filter(({ start }) => categories.some(word => word.end === start))
        : [];
    const description = only ? unpriced?.replace(scan.slice(only), '').trim() : unpriced;

    return [defined({ ...circumstances, total: only?.minor, description, category: overall })];
  }
  return lines.map(line =>
    defined({
      ...circumstances,
      total: scale(line.unitPrice, line.qty),
      currency: currencies[0],
      description: line.text,
      category:
        lines.length === 1
          ? overall
          : categories.find(word => line.text.includes(scan.slice(word)))?.value,
      doubtful: doubtful || currencies.length > 1 || undefined,
    }),
  );
}

/** The new total among the numbers of "it was 380, I went 12 km with 2 bags". */
function newTotal(scan: Scan, today: Day): Amount | undefined {
  const counts = ({ end, numeral }: Amount) =>
    (scan.at(WORDS.unit, end) ?? scan.at(WORDS.times, end)) !== null ||
    (numeral.value < 20 && !scan.isBreak(end));
  // "Ride to Terminal 2", "December 2026".
  const isInText = ({ start }: Amount) =>
    scan.all(CHAT.field).findLast(word => word.start < start)?.value === 'text' ||
    (yearAt(scan, start, today) !== null && scan.before(WORDS.month, start) !== null);
  const amounts = scan
    .each(i => amountAt(scan, i))
    .filter(amount => amount.isMoney || !(isPronoun(amount) || counts(amount) || isInText(amount)));
  const isLed = ({ start }: Amount) =>
    scan.before(CHAT.change, start) ??
    scan.before(CHAT.aside, start) ??
    scan.before(WORDS.total, start);
  return amounts.findLast(isLed) ?? amounts[0];
}

/** Whether an amount is added (1), taken away (-1) or the new total (0). */
function signOf(scan: Scan, { start, end }: Amount): number {
  const lead = scan.skipBack(start, WORDS.article);
  if (scan.at(CHAT.less, end) ?? scan.before(WORDS.minus, lead)) return -1;
  return (scan.at(CHAT.more, end) ?? scan.before(CHAT.add, lead)) ? 1 : 0;
}

/** "No, it was 380", "that was on Monday", "category travel". Null if nothing is understood. */
export function readExpenseChange(whole: Scan, today: Day): ExpenseReading | null {
  const scan = whole.fork();
  // A private share is entered in the app.
  if (scan.first(CHAT.privateUse)) return null;
  takeOldAmount(scan);
  const circumstances = takeCircumstances(scan, today);
  const fields = scan.all(CHAT.field).map(word => word.value);
  const amount = newTotal(scan, today);
  // The amount of VAT is entered in the app, and a card's or an order's number is no total.
  const isVat = scan
    .all(WORDS.vat)
    .some(word => !circumstances.vatRate && word.start < (amount?.start ?? 0) + 3);
  const isShare = amount && (scan.at(WORDS.percent, amount.end) ?? perAt(scan, amount.end));
  if (amount && (isVat || isShare || scan.first(CHAT.otherNumber))) return null;
  const sign = amount ? signOf(scan, amount) : 0;
  scan.take(amount ?? null);
  const currency = amount?.currency ?? scan.takeAll(WORDS.currency)[0]?.value;
  const category = fields.includes('text') ? undefined : scan.first(CHAT.category)?.value;
  const describes =
    fields.includes('text') ||
    (!fields.includes('category') &&
      (category ?? scan.first(WORDS.for) ?? scan.first(WORDS.about)));
  const field = scan.all(CHAT.field).find(word => word.value === 'text');
  const dictated =
    field &&
    describe(scan, {
      start: scan.skip(field.end, CHAT.change, CHAT.into),
      end: scan.tokens.length,
    });
  scan.takeAll<unknown>(
    CHAT.change,
    CHAT.field,
    CHAT.answer,
    CHAT.into,
    CHAT.old,
    CHAT.expenseFiller,
    CHAT.spend,
  );
  const description =
    describes && !amount ? dictated || describe(scan, everything(scan)) : undefined;
  // "Without VAT" of a receipt means that it shows none.
  const vat = circumstances.net && !amount ? { net: undefined, vatRate: 0 } : {};
  const change = defined({
    ...circumstances,
    ...vat,
    ...(amount && (sign ? { difference: sign * amount.minor } : { total: amount.minor })),
    currency,
    category,
    description,
    // "Table 25": the words before the number may say that it is something else.
    doubtful:
      (amount && !sign && !category && describe(scan, { start: 0, end: amount.start }) !== '') ||
      undefined,
  });
  return Object.keys(change).length > 0 ? change : null;
}
