import { negate, scale, type Day, type Minor } from '@haler/core';
import type { SentenceLine } from '../sentence';
import { readLines } from '../sentence/lines';
import { describe } from '../sentence/lines/description';
import { findFigures, type Figure } from '../sentence/lines/figures';
import type { Scan } from '../sentence/scan';
import { WORDS } from '../sentence/words';
import { readLabel } from './answers';
import {
  increased,
  valuesOf,
  withoutReasons,
  withTotal,
  type LineValues,
  type ShownLine,
} from './line-values';
import { isPronoun, takeOldAmount } from './old-values';
import { CHAT } from './words';
import { doubtAbout, isInText, isRemark, namesText, wordsLeft } from './other-words';

/** A null `index` could be any of several lines, and the user is asked. */
export type LineEdit = {
  /** It could mean something else, so the user is warned. */ guessed?: boolean;
} & (
  | { op: 'add'; line: SentenceLine }
  | { op: 'remove'; index: number | null }
  | { op: 'set'; index: number | null; values: LineValues }
);

function takeLineNumber(scan: Scan, count: number): number | null {
  const word = scan
    .all(CHAT.position)
    .find(({ end }) => scan.at(CHAT.line, end) ?? scan.at(CHAT.option, end) ?? scan.isBreak(end));
  const line = scan.first(CHAT.line);
  const digit =
    line && /^\d$/.test(scan.free(line.end)?.text ?? '') ? { ...line, end: line.end + 1 } : null;
  const position = Number(word?.value ?? (digit && scan.tokens[digit.end - 1]?.text) ?? 0);
  if (position === 0 || position > count) return null;
  scan.take(word ? { ...word, end: scan.skip(word.end, CHAT.line, CHAT.option) } : digit);
  return position < 0 ? count - 1 : position - 1;
}

function additions(scan: Scan, today: Day): LineEdit[] {
  const copy = scan.fork();
  copy.takeAll<unknown>(CHAT.line, CHAT.change, CHAT.more, CHAT.forgot);
  const reduces = (copy.first(WORDS.discount) ?? copy.first(WORDS.minus)) !== null;
  const { lines, unpriced, doubtful } = readLines(copy, today);
  const unfinished: SentenceLine = {
    text: unpriced,
    qty: '1',
    unit: null,
    unitPrice: 0,
    vatRate: null,
  };
  return (lines.length > 0 ? lines : unpriced ? [unfinished] : []).map(line => ({
    op: 'add',
    guessed: doubtful && !reduces,
    line:
      reduces && lines.length === 1
        ? { ...line, unitPrice: negate(Math.abs(line.unitPrice)) }
        : line,
  }));
}

/** "500 off" and "1,000 less" are about the line's sum, unless they speak of its rate or are small beside it. */
function shifted(
  scan: Scan,
  line: ShownLine,
  figure: Figure,
  values: LineValues,
  sign: number,
  isOff = false,
): LineValues {
  const { minor } = figure.amount;
  const isOfRate = figure.isRate || scan.all(CHAT.field).some(word => word.value === 'price');
  const isOfSum = !isOfRate && (isOff || figure.isTotal || minor * 4 > line.unitPrice);
  return values.unitPrice !== undefined && line.qty !== '1' && isOfSum
    ? withTotal(line, scale(line.unitPrice, line.qty) + sign * minor)
    : increased(line, values, minor, sign);
}

export type Verb = 'add' | 'remove' | 'set';

export interface Setting {
  lines: readonly ShownLine[];
  today: Day;
  /** The line that "instead of" names. */
  replaced: number | null;
}

export function readClause(
  scan: Scan,
  verb: Verb,
  { lines, today, replaced }: Setting,
): LineEdit[] {
  const old = namesText(scan) ? null : takeOldAmount(scan);
  const numbered = takeLineNumber(scan, lines.length);
  const less = scan.takeAll(CHAT.less).length > 0;
  const said = findFigures(scan, today).filter(figure => {
    const { fits, unit, amount } = figure;
    const counts =
      unit ?? (less || (scan.before(CHAT.change, amount.start) ?? scan.at(CHAT.more, amount.end)));
    return (fits.text ?? 0) < 4 && (!isPronoun(amount) || counts) && !isInText(scan, figure, today);
  });
  const figures = verb === 'set' ? withoutReasons(scan, said) : said;
  // The words around a reason describe no line.
  const words = figures.length < said.length ? '' : wordsLeft(scan, figures);
  const texts = lines.map(line => line.text);
  const named = words || said.length > 1 ? readLabel(scan, texts) : null;
  const valued = (figure?: { minor: Minor }) =>
    lines.findIndex(
      line => line.unitPrice === figure?.minor || Number(line.qty) * 100 === figure?.minor,
    );
  const counted = lines.flatMap((line, i) =>
    line.qty !== '1' && scan.first(WORDS.unit) ? [i] : [],
  );
  const guesses = [
    numbered,
    named,
    valued(old ?? (verb === 'remove' ? figures[0]?.amount : undefined)),
    counted.length === 1 ? counted[0] : null,
    lines.length === 1 ? 0 : null,
  ];
  const index = guesses.find(guess => guess != null && guess >= 0) ?? null;
  const line = index === null ? undefined : lines[index];
  const [figure] = figures;
  const values = valuesOf(scan, figures, line ?? lines[0], today);
  const aboutLine = figures.length === 1 && (!words || named !== null);
  if (figure?.unit && figures.length === 1 && !words && Object.keys(values).length === 0) return [];
  const lessens = less && said.length === 1;

  // "Add an hour", "o hodinu míň": a unit alone is one of it.
  const lowers = less || verb === 'remove' || scan.first(CHAT.lower) !== null;
  const isStep = lowers || verb === 'add' || scan.first(CHAT.more) !== null;
  if (line && line.qty !== '1' && !figure && !words && isStep && scan.first(CHAT.oneUnit))
    return [{ op: 'set', index, values: increased(line, { qty: '1' }, 0, lowers ? -1 : 1) }];
  if (verb === 'remove') {
    if (line && figure && aboutLine && valued(figure.amount) !== index)
      return [{ op: 'set', index, values: shifted(scan, line, figure, values, -1, true) }];
    // "Take 500 off" several lines and "minus 500 deposit" remove no line.
    const isSum = figure && values.unitPrice !== undefined && valued(figure.amount) < 0;
    if (isSum && named === null && numbered === null) {
      const unitPrice = negate(figure.amount.minor);
      return [{ op: 'add', line: { text: words, qty: '1', unit: null, unitPrice, vatRate: null } }];
    }
    return words && named === null && numbered === null ? [] : [{ op: 'remove', index }];
  }
  if ((scan.first(WORDS.discount) ?? scan.first(WORDS.minus)) && figure && named === null)
    return additions(scan, today);
  // "Uber 500" takes 500 away, and "lower it, 4,500" does not.
  const lowersBy =
    line &&
    figure &&
    scan.first(CHAT.lower) &&
    !scan.first(CHAT.into) &&
    figure.amount.minor * 2 < line.unitPrice &&
    values.unitPrice;
  const relative =
    lessens ||
    lowersBy ||
    (said.length === 1 && scan.first(CHAT.more)) ||
    (figure && scan.before(CHAT.by, figure.amount.start));
  if (
    line &&
    figure &&
    (aboutLine || lessens) &&
    (relative || (verb === 'add' && values.unitPrice === undefined))
  ) {
    return [
      {
        op: 'set',
        index,
        values: shifted(scan, line, figure, values, lessens || scan.first(CHAT.lower) ? -1 : 1),
      },
    ];
  }
  if (verb === 'add') return additions(scan, today);

  const fields = scan.all(CHAT.field).map(word => word.value);
  const marked = scan.first(CHAT.change) !== null || fields.length > 0;
  // The total of several lines cannot be put on one of them.
  if (figure && index === null && (figure.isTotal || fields.includes('total'))) return [];
  if (figure) {
    const isOtherWork =
      words !== '' && named === null && numbered === null && values.unitPrice !== undefined;
    if (isOtherWork && isRemark(scan, figure) && !marked) return [];
    // A discount stays one when its size changes.
    if (line && line.unitPrice < 0 && values.unitPrice)
      values.unitPrice = negate(Math.abs(values.unitPrice));
    if (scan.first(CHAT.everyLine)) return lines.map((_, index) => ({ op: 'set', index, values }));
    if (isOtherWork && replaced !== null)
      return [{ op: 'set', index: replaced, values: { ...values, text: words } }];
    // "2,000 is too low" only quotes the draft.
    if (
      isOtherWork &&
      !marked &&
      lines.length === 1 &&
      valued(figure.amount) === 0 &&
      scan.at(WORDS.link, figure.amount.end)
    )
      return [];
    const isNewLine = !marked
      ? !scan.before(CHAT.into, figure.amount.start) || scan.language !== 'en'
      : scan.first(CHAT.forgot) !== null;
    if (isOtherWork && isNewLine) return additions(scan, today);
    const renames =
      isOtherWork &&
      lines.length === 1 &&
      (scan.at(WORDS.for, figure.asPrice.end) ?? scan.at(WORDS.about, figure.asPrice.end));
    if (Object.keys(values).length === 0) return [];
    if (renames) return [{ op: 'set', index, values: { ...values, text: words } }];
    const doubt = line && doubtAbout(scan, line, figure, values, words !== '' && named === null);
    return doubt === 'refuse' ? [] : [{ op: 'set', index, values, guessed: doubt === 'warn' }];
  }
  // "No hosting", "only the logo".
  const bare = scan.fork();
  bare.takeAll(CHAT.only, WORDS.not);
  const isNameAlone = wordsLeft(bare, []).split(' ').length <= (line?.text.split(' ').length ?? 0);
  if (named !== null && lines.length > 1 && isNameAlone) {
    const kept = scan.first(CHAT.only) !== null;
    const refused = scan.all(WORDS.not).some(word => !scan.isBreak(word.end));
    if (kept || refused)
      return lines.flatMap((_, index) =>
        kept !== (index === named) ? [{ op: 'remove', index }] : [],
      );
  }
  return renaming(scan, index, named !== null, marked);
}

/** "Change the description to…", "change logo to branding", "it's for proofreading". */
function renaming(scan: Scan, index: number | null, named: boolean, marked: boolean): LineEdit[] {
  const field = scan.all(CHAT.field).find(word => word.value === 'text');
  const into = scan
    .all(CHAT.into)
    .find(word => (field ? word.start >= field.end : named && marked));
  const about = scan.first(WORDS.for) ?? scan.first(WORDS.about);
  const opens = about !== null && scan.tokens[about.start] === scan.rest()[0];
  const lead = into ?? field ?? (marked || opens ? about : null);
  if (!lead) return [];
  const old = scan.all(CHAT.old).find(word => word.start > lead.end);
  const text = describe(scan, {
    start: scan.skip(lead.end, CHAT.change),
    end: old?.start ?? scan.tokens.length,
  });
  return text ? [{ op: 'set', index, values: { text } }] : [];
}
