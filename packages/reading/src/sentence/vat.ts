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

/** [plus | including] [21 %] VAT [at 21 %] [included], or a shorter way to say it. */
function vatAt(scan: Scan, start: number): VatPhrase | null {
  const mode = scan.at(WORDS.mode, start);
  const place = scan.skip(mode?.end ?? start, WORDS.vatRate, WORDS.article);
  const named = scan.at(WORDS.namedRate, place);
  if (named) return { start, end: named.end, mode: mode?.value ?? null, rate: Number(named.value) };

  const leading = rateAt(scan, place, true);
  const word = scan.at(WORDS.vat, leading?.end ?? place);
  if (!word) {
    const isRate = leading && [12, 21].includes(leading.value) && scan.isBreak(leading.end);
    const discounted = scan.before(WORDS.discount, start) ?? scan.before(WORDS.minus, start);
    return isRate && !discounted
      ? { start, end: leading.end, mode: mode?.value ?? null, rate: leading.value }
      : null;
  }
  const ratePlace = scan.skip(word.end + (scan.isSign(word.end, ':(') ? 1 : 0), WORDS.vatRate);
  const trailing = leading ? null : rateAt(scan, ratePlace, false);
  const after = mode ? null : scan.at(WORDS.modeAfter, trailing?.end ?? word.end);
  const rate = leading?.value ?? trailing?.value ?? null;
  // "VAT return" and "with tax advice" describe work.
  if (!mode && !after && rate === null) return null;
  if (!after && rate === null && scan.at(WORDS.taxWork, word.end)) return null;
  return {
    start,
    end: (after ?? trailing ?? word).end,
    mode: (mode ?? after)?.value ?? null,
    rate,
  };
}

/** "5,000 net", but not "net curtains". */
function modeAloneAt(scan: Scan, start: number): VatPhrase | null {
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
