import { fold, negate, parseAmount, type Day } from '@haler/core';
import { plainSymbol, type BankEntry } from '@haler/core/matching';
import { joined, plainId, symbolInWords } from '../statements';
import { TableError, currencyIn, dateReader } from '../table';
import type { Field, LabelKind } from './labels';

const NUMBER = /[-+−–]? ?\d(?:[\d.,]| (?=\d{3}(?!\d)))*/.source;
const MONEY = `(${NUMBER})(?: ?(\\p{L}{2,3}(?!\\p{L})|[€$£]))?`;
const LABELLED_MONEY = RegExp(`^(?:(\\p{L}{2,3}|[€$£]) ?)?${MONEY}`, 'u');
// After a bare verb only a currency tells money from a day or an account.
const TOLD_OF_MONEY = `(?:received|you (?:sent|paid)|(?:pris|odes|dorazi|pripsa|odepsa)\\w+(?: platba| jsme)?|(?:prichozi|odchozi) (?:platba|uhrada))(?= ${NUMBER} ?(?:kc|czk|eur|usd|gbp|[€$£]))`;
const MONEY_IN_SENTENCE = RegExp(
  `(?:(?:zvysil|snizil|zvysen|snizen)\\w* o(?: castku)?|ve vysi|castk[au]:?|amount of|${TOLD_OF_MONEY}) ()${MONEY}`,
  'u',
);
const DATE =
  /\d{4}-\d\d-\d\d|\d\d?[-./] ?\d\d?[-./] ?(?:\d{4}|\d\d(?![\d:]))|\d\d?\.? \p{L}{3,9} \d{4}|\p{L}{3,9} \d\d?, \d{4}/u;
const DATED = /\b(?:dne|se|datum \p{L}+:?) (\d.*)/u;
const DOTTED_DAY = /\b\d\d?\. ?\d\d?\. ?20\d\d\b/;
const ACCOUNT = /[A-Z]{2}\d\d(?: ?[A-Z\d]{4}){3,7}\b|(?:\d{1,6}-)?[\d*.]{4,16}(?:\/\d{4})?/;
const OUT =
  /\b(odch(oz\w*|\.)|odesl[aoy]\b|odeslan|vydaj|snizil|snizen|odepsa|debet|debited|amount (sent|paid)|outgoing|decreased|platba kartou|karetni transakc|card (payment|transaction)|you (have )?(sent|paid)|z vaseho uctu|z uctu byl|inkaso|direct debit|from your account|vyber|zaplatil)/;
const IN =
  /\b(prich(oz\w*|\.)|prisl[aoy]|dosl[aoy]|prijem\b|prijat|zvysil|zvysen|dorazil|pripsa|kredit\b|credited|incoming|increased|received|na vas ucet|to your account)/;
/** Holds, refusals and announcements name an amount that has not been booked. */
const NOT_BOOKED =
  /\b(blokace|blokovana|(za|pred)blokov|rezervac|neproved|nezauct|nebyl[ao]? (proved|zauct|prips)|nepodaril|zamitn|odmitn|zadost o (platbu|uhradu)|bude (proved|zauct|prips|odesl)|ceka na|uhradte|zaplatte|pripominame|upominka|please pay|pending|declined|rejected)/;

export function dayIn(text: string | undefined): Day | null {
  const [found] = DATE.exec(text ?? '') ?? [];
  try {
    return found ? dateReader([found], { dayFirst: true })(found, 0) : null;
  } catch (error) {
    if (error instanceof TableError) return null;
    throw error;
  }
}

/** Whether the first word that tells a direction tells of money going out. */
function goesOut(text: string): boolean | null {
  const [out, incoming] = [text.search(OUT), text.search(IN)];
  if (out < 0) return incoming < 0 ? null : false;
  return incoming < 0 || out < incoming;
}

export const moneyInSentence = (text: string) => MONEY_IN_SENTENCE.exec(fold(text));

export const tellsDirection = (text: string) => goesOut(fold(text)) !== null;

const accountIn = (text: string | undefined) => ACCOUNT.exec(text ?? '')?.[0] ?? null;

export interface Context {
  subject: string;
  /** The text above the mail's first payment. */
  heading: string;
  sentOn: Day;
  /** The bank has no field for the symbol, so payers type it alone as the reference. */
  hasNoSymbols: boolean;
}

/** One payment from its fields; null if they tell of none that is booked. */
export function readPayment(
  fields: Field[],
  { subject, heading, sentOn, hasNoSymbols }: Context,
): BankEntry | null {
  const value = (kind: LabelKind) =>
    fields.filter(one => one.kind === kind && one.value).sort((a, b) => a.rank - b.rank)[0]?.value;
  const amountAt = fields.findLastIndex(
    one => one.kind === 'amount' || (!value('amount') && !one.kind && moneyInSentence(one.value)),
  );
  // Below the amount come advertisements and small print, whose words mean nothing here.
  const prose = fields
    .slice(0, amountAt + 1)
    .filter(one => !one.kind)
    .map(one => one.value);
  const sentence = prose.find(moneyInSentence);
  const labelled = value('amount');
  const [, before, digits = '', after] =
    (labelled ? LABELLED_MONEY.exec(labelled) : moneyInSentence(sentence ?? '')) ?? [];
  const written = parseAmount(digits.replace(/[.,]$/, ''));
  const labels = fields
    .filter(one => one.kind === 'ownAccount' || one.kind === 'amount')
    .map(one => one.label);
  // What follows a semicolon in a one-line notice is the payer's message.
  const said = [value('direction'), ...labels, ...prose.map(one => one.split(';')[0]), subject];
  const words = fold(said.join('\n'));
  if (written === null || NOT_BOOKED.test(words)) return null;

  const out = /^ ?[-+−–]/.test(digits) ? written < 0 : (goesOut(words) ?? goesOut(fold(heading)));
  const symbolField = fields.find(one => one.kind === 'symbol');
  const details = ['symbol', 'date', 'ownAccount', 'counterAccount', 'toAccount'];
  if (out === null && !fields.some(one => details.includes(one.kind ?? ''))) return null;

  const text = prose.join('\n');
  const [own, other] = out
    ? (['fromAccount', 'toAccount'] as const)
    : (['toAccount', 'fromAccount'] as const);
  const ownInText =
    /(?:zůstatek|zustatek|na) (?:na )?(?:účtu|účet|uctu|ucet)\D{0,60}(\d[-\d/*]{5,})/i.exec(text);
  const payer = /úhrada (?:z účtu|na účet) (.{0,80}?) ?číslo (\S+)/.exec(text);
  const dated = prose.find(one => DATED.test(one));
  // The balance and the payer's message have days of their own.
  const told = DOTTED_DAY.exec(sentence?.split(/;|z[ůu]statek|balance/i)[0] ?? '')?.[0];
  return {
    date: dayIn(value('date')) ?? dayIn(DATED.exec(dated ?? '')?.[1]) ?? dayIn(told) ?? sentOn,
    amount: out ? negate(Math.abs(written)) : written,
    currency: currencyIn(`${before ?? ''} ${after ?? ''} ${value('currency') ?? ''}`),
    variableSymbol: symbolField
      ? plainSymbol(/^\d+(?![\d.,/-]\d)/.exec(symbolField.value)?.[0])
      : ((hasNoSymbols ? plainSymbol(value('reference')) : null) ??
        symbolInWords(
          [
            value('message'),
            value('reference'),
            ...fields.filter(one => !one.kind).map(one => one.value),
          ].join(' '),
        )),
    bankId: plainId(value('id')),
    ownAccount: accountIn(value(own) ?? value('ownAccount') ?? ownInText?.[1]),
    counterparty: joined(
      value('counterparty') ?? /\((.+)\)/.exec(value('counterAccount') ?? '')?.[1] ?? payer?.[1],
    ),
    counterAccount: accountIn(value('counterAccount') ?? value(other) ?? payer?.[2]),
    message: joined(value('message') ?? /; ?AV: ?([^;]*)/.exec(text)?.[1]),
  };
}
