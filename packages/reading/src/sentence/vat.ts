import { numeralAt } from './numbers';
import type { Match, Span } from './phrases';
import type { Scan } from './scan';
import { WORDS } from './words';

export type PriceMode = 'net' | 'gross';

export interface VatPhrase extends Span {
  mode: PriceMode | null;
  rate: number | null;
}

const CZECH_RATES = [0, 10, 12, 15, 21];

function rateAt(scan: Scan, start: number, needsSign: boolean): Match<number> | null {
  const numeral = numeralAt(scan, start, { grouped: false });
  if (!numeral || numeral.value > 30) return null;
  const sign = scan.at(WORDS.percent, numeral.end);
  const bare = !needsSign && CZECH_RATES.includes(numeral.value) && scan.isBreak(numeral.end);
  return sign || bare ? { start, end: sign?.end ?? numeral.end, value: numeral.value } : null;
}

function isNegated(scan: Scan, start: number): boolean {
  for (let end = start; end > start - 3 && scan.free(end - 1)?.kind === 'word'; end--) {
    if (scan.before(WORDS.not, end)) return true;
  }
  return false;
}

/** "VAT is already included", "DPH se připočte". */
const modeAfter = (scan: Scan, start: number) =>
  scan.at(WORDS.modeAfter, start) ?? scan.at(WORDS.modeAfter, scan.skip(start, WORDS.modeLink));

/** "Zero-rated", "the reduced rate". "No VAT in this price" says that it is still to be added. */
function namedRateAt(scan: Scan, start: number, mode: PriceMode | null): VatPhrase | null {
  const named = scan.at(WORDS.namedRate, start);
  if (!named) return null;
  const after = modeAfter(scan, named.end);
  if (!after || scan.at(WORDS.language, after.end) || scan.at(WORDS.currency, after.end))
    return { start, end: named.end, mode, rate: Number(named.value) };
  if (named.value !== '0') return { ...after, start, mode: after.value, rate: Number(named.value) };
  return after.value === 'gross' && after.end > named.end + 1
    ? { start, end: after.end, mode: 'net', rate: null }
    : { start, end: named.end, mode, rate: 0 };
}

/** [plus | including] [21 %] VAT [at 21 %] [included], or a shorter way to say it. */
function vatAt(scan: Scan, start: number): VatPhrase | null {
  const mode = scan.at(WORDS.mode, start);
  // "Don't add VAT" may mean that there is none, or that it is in the price.
  if (mode && isNegated(scan, start)) return null;
  const afterMode = mode ? mode.end + (scan.isSign(mode.end, '-') ? 1 : 0) : start;
  const place = scan.skip(afterMode, WORDS.vatRate, WORDS.article);
  const named = namedRateAt(scan, place, mode?.value ?? null);
  if (named) return { ...named, start };

  const leading = rateAt(scan, place, true);
  const afterRate = leading ? scan.skip(leading.end, WORDS.vatRate) : place;
  const word = scan.at(WORDS.vat, afterRate);
  if (!word) {
    const isRate = leading && [12, 21].includes(leading.value) && scan.isBreak(afterRate);
    const discounted = scan.before(WORDS.discount, start) ?? scan.before(WORDS.minus, start);
    return isRate && !discounted
      ? { start, end: afterRate, mode: mode?.value ?? null, rate: leading.value }
      : null;
  }
  const ratePlace = scan.skip(word.end + (scan.isSign(word.end, ':(') ? 1 : 0), WORDS.vatRate);
  const trailing = leading ? null : rateAt(scan, ratePlace, false);
  const said = modeAfter(scan, trailing?.end ?? word.end);
  // "With VAT on top": the last words decide. In "plus VAT in euros" they are another phrase's.
  const after = mode && said?.value === 'gross' && !scan.isBreak(said.end) ? null : said;
  const rate = leading?.value ?? trailing?.value ?? null;
  // "VAT return" and "with tax advice" describe work.
  if (!mode && !after && rate === null) return null;
  if (!after && rate === null && scan.at(WORDS.taxWork, word.end)) return null;
  return {
    start,
    end: (after ?? trailing ?? word).end,
    mode: (mode?.value === 'net' ? mode : (after ?? mode))?.value ?? null,
    rate,
  };
}

/** "5,000 net", but not "net curtains". */
function modeAloneAt(scan: Scan, start: number): VatPhrase | null {
  const plain = scan.at(WORDS.modeOfPrice, start);
  if (plain) return { start, end: plain.end, mode: plain.value, rate: null };
  const word = scan.at(WORDS.modeAlone, start);
  const afterPrice =
    scan.tokens[start - 1]?.kind === 'number' || scan.before(WORDS.currency, start);
  if (!word || !(afterPrice || (scan.isBreak(start - 1) && scan.isBreak(word.end)))) return null;
  return { start, end: word.end, mode: word.value, rate: null };
}

/** Takes every phrase about VAT; a sentence may give one for each line. */
export function takeVat(scan: Scan): VatPhrase[] {
  return scan.each(i => vatAt(scan, i) ?? modeAloneAt(scan, i)).map(phrase => scan.take(phrase));
}

/** Whether something was said about VAT that no phrase explained. Work on taxes is not that. */
export const hasLooseVat = (scan: Scan) =>
  scan
    .all(WORDS.vat)
    .some(
      ({ start, end }) =>
        !scan.at(WORDS.taxWork, end) &&
        !scan.before(WORDS.taxWork, scan.skipBack(start, WORDS.link, WORDS.about)),
    );
