import { normalizeDecimal, parseAmount, type Decimal } from '@haler/core';
import type { Span } from './phrases';
import type { Scan } from './scan';
import { WORDS } from './words';

/** Numbers are added up in thousandths, where they stay whole. */
const ONE = 1000;
const LARGEST = 1e10 * ONE;

export interface Numeral extends Span {
  /** For comparing sizes; sums use `exact`. */
  value: number;
  exact: Decimal;
  /** `bare` is "2026"; `shaped` has separators or a word such as "thousand"; `words` has no digit. */
  form: 'bare' | 'shaped' | 'words';
}

interface Part {
  end: number;
  value: number;
  kind: 'digits' | 'word' | 'scale';
}

function digitsAt(scan: Scan, start: number, grouped: boolean): Part | null {
  const first = scan.free(start);
  if (first?.kind !== 'number') return null;
  let written = first.text;
  let end = start + 1;
  // "12 400,50": groups of three may follow a group of at most three.
  while (grouped && /^[1-9]\d{0,2}( \d{3})*$/.test(written) && !scan.tokens[end - 1]?.dot) {
    const next = scan.free(end);
    if (next?.kind !== 'number' || !/^\d{3}([.,](\d{1,2}|[-–]+))?$/.test(next.text)) break;
    written += ` ${next.text}`;
    end++;
  }
  const minor = parseAmount(written);
  if (minor !== null) return { end, value: minor * (ONE / 100), kind: 'digits' };
  if (!/^\d+[.,]\d{3}$/.test(written)) return null;
  return { end, value: Number(written.replace(/[.,]/, '')), kind: 'digits' };
}

/** Czech writes numbers as one word too: "dvanácttisícpětset", "pětadvacet". */
function splitCompound(key: string, end: number): Part[] | null {
  if (key === '') return [];
  for (let length = Math.min(key.length, 12); length >= 3; length--) {
    const keyAt = (i: number) => (i === 0 ? key.slice(0, length) : null);
    const number = WORDS.number.match(keyAt, 0, 'cs');
    const found = number ?? WORDS.scale.match(keyAt, 0, 'cs');
    if (!found) continue;
    const value = Number(found.value) * ONE;
    const reversed = number && value < 10 * ONE && key[length] === 'a';
    const rest = splitCompound(key.slice(length + (reversed ? 1 : 0)), end);
    if (rest && !reversed) return [{ end, value, kind: number ? 'word' : 'scale' }, ...rest];
    if (rest?.[0]) return [{ ...rest[0], value: rest[0].value + value }, ...rest.slice(1)];
  }
  return null;
}

function wordsAt(scan: Scan, i: number): Part[] {
  const number = scan.at(WORDS.number, i);
  const found = number ?? scan.at(WORDS.scale, i);
  if (found) {
    return [{ end: found.end, value: Number(found.value) * ONE, kind: number ? 'word' : 'scale' }];
  }
  const key = scan.free(i)?.key ?? '';
  const mayBeCompound = scan.language === 'cs' && key.length >= 6 && key.length <= 48;
  return (mayBeCompound ? splitCompound(key, i + 1) : null) ?? [];
}

/** What may still be added after a part: units after "twenty", tens after "three hundred". */
function roomAfter(value: number): number {
  if (value % (100 * ONE) === 0) return 100 * ONE;
  return value >= 20 * ONE && value % (10 * ONE) === 0 ? 10 * ONE : 0;
}

/** The running sum of "twelve thousand | four hundred". */
class Sum {
  closed = 0;
  open = 0;
  room = Infinity;
  lastScale = Infinity;

  /** False if the part starts another number. */
  add({ kind, value }: Part): boolean {
    if (kind !== 'scale') {
      if (value >= this.room) return false;
      this.open += value;
      this.room = kind === 'word' ? roomAfter(value) : 0;
      return true;
    }
    if (value >= this.lastScale || (value === 100 * ONE && this.open >= value)) return false;
    this.open = Math.round((this.open || ONE) * (value / ONE));
    this.room = value;
    if (value > 100 * ONE) [this.closed, this.open, this.lastScale] = [this.total, 0, value];
    return true;
  }

  get total() {
    return this.closed + this.open;
  }
}

/** After "12 thousand", "500" belongs to the number, but the "3" of "3 hours" does not. */
const startsQuantity = (scan: Scan, part: Part) =>
  part.value < 100 * ONE &&
  Boolean(scan.at(WORDS.unit, part.end) ?? scan.at(WORDS.percent, part.end));

/** A number in digits, in words or in both: "12 400,50", "2.5k", "dva a půl tisíce". */
export function numeralAt(scan: Scan, start: number, { grouped = true } = {}): Numeral | null {
  const sum = new Sum();
  const digits = digitsAt(scan, start, grouped);
  const article = scan.at(WORDS.one, start);
  let end = start;
  if (digits) {
    sum.add(digits);
    end = digits.end;
  } else if (article && scan.at(WORDS.scale, article.end)) end = article.end;
  else if (
    (scan.free(start)?.key.length ?? 0) < 3 ||
    scan.at(WORDS.scale, start)?.value === '100'
  ) {
    // A lone "k" or Czech "set" is no number; "sto" is.
    if (!/^(sto|hundred)/.test(scan.free(start)?.key ?? '')) return null;
  }

  for (let going = true; going;) {
    const started = end > start;
    const half = started ? scan.at(WORDS.andHalf, end) : null;
    const point = started ? scan.at(WORDS.point, end) : null;

    if (half || (point && scan.at(WORDS.number, point.end))) {
      const [place] = point ? wordsAt(scan, point.end) : [];
      const fraction = place ? place.value / 10 ** String(place.value / ONE).length : ONE / 2;
      sum.open += sum.open === 0 && sum.closed > 0 ? (sum.lastScale / ONE) * fraction : fraction;
      sum.room = 0;
      end = place?.end ?? half?.end ?? end;
      continue;
    }
    const hyphen = started && scan.isSign(end, '-') && scan.tokens[end]?.glued;
    const and = started && sum.room >= 100 * ONE ? scan.at(WORDS.numberAnd, end) : null;
    const next = hyphen ? end + 1 : (and?.end ?? end);
    const tail =
      sum.closed > 0 && !and && !scan.tokens[end - 1]?.dot && digitsAt(scan, next, false);
    const parts = tail && tail.value >= 100 * ONE ? [tail] : wordsAt(scan, next);
    const [first] = parts;
    if (!first || (sum.total >= 100 * ONE && startsQuantity(scan, first))) break;
    // A separate "k" is also a Czech and Russian preposition.
    const short = scan.tokens[next]?.key.length === 1 && !scan.tokens[next]?.glued;
    if (short && (sum.total >= 1000 * ONE || scan.at(WORDS.original, next))) break;
    // In "five hundred and two hundred for travel" the "and" parts two prices.
    if (and && scan.at(WORDS.scale, first.end)?.value === '100' && sum.closed === 0) break;
    going = parts.every(part => sum.add(part));
    if (going) end = first.end;
  }

  if (end === start || sum.total >= LARGEST) return null;
  const bare = end === start + 1 && /^\d+$/.test(scan.tokens[start]?.text ?? '');
  return {
    start,
    end,
    value: sum.total / ONE,
    exact: normalizeDecimal((sum.total / ONE).toFixed(3)),
    form: bare ? 'bare' : digits ? 'shaped' : 'words',
  };
}
