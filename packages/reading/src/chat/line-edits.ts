import { negate, percentOf, scale, type Day, type Minor } from '@haler/core';
import type { SentenceLine } from '../sentence';
import { yearAt } from '../sentence/dates';
import { readLines } from '../sentence/lines';
import { describe } from '../sentence/lines/description';
import { findFigures, type Figure } from '../sentence/lines/figures';
import { amountAt } from '../sentence/money';
import type { Span } from '../sentence/phrases';
import type { Scan } from '../sentence/scan';
import { WORDS } from '../sentence/words';
import { readLabel } from './answers';
import {
  increased,
  isFarFrom,
  takeFactor,
  valuesOf,
  withoutReasons,
  withTotal,
  type LineValues,
  type ShownLine,
} from './line-values';
import { isPronoun, takeOldAmount } from './old-values';
import { CHAT } from './words';

/** A null `index` could be any of several lines, and the user is asked. */
export type LineEdit = {
  /** It could mean something else, so the user is warned. */ guessed?: boolean;
} & (
  | { op: 'add'; line: SentenceLine }
  | { op: 'remove'; index: number | null }
  | { op: 'set'; index: number | null; values: LineValues }
);

const all = (scan: Scan): Span => ({ start: 0, end: scan.tokens.length });
const NOISE = [
  CHAT.change,
  CHAT.field,
  CHAT.line,
  CHAT.into,
  CHAT.more,
  CHAT.by,
  CHAT.lower,
  CHAT.everyLine,
  CHAT.forgot,
  CHAT.suggestion,
  CHAT.removeFiller,
];

const namesText = (scan: Scan) => scan.all(CHAT.field).some(word => word.value === 'text');

function wordsLeft(scan: Scan, figures: Figure[]): string {
  const copy = scan.fork();
  copy.takeAll<unknown>(...NOISE, WORDS.unit, WORDS.each, WORDS.per);
  return describe(
    copy,
    all(copy),
    figures.flatMap(figure => [figure.asPrice, figure.asQuantity]),
  );
}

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

/** "The PO number is 4500" and "I'll be back at 1500" name no work. */
const isRemark = (scan: Scan, { amount }: Figure) =>
  (scan.first(WORDS.remark) ??
    scan.before(WORDS.label, scan.skipBack(amount.start, WORDS.link))) !== null;

/** The numbers of "call it Sprint 14" and "it's for the 2026 campaign" belong to the words. */
function isInText(scan: Scan, { amount }: Figure, today: Day): boolean {
  const field = scan.all(CHAT.field).findLast(word => word.start < amount.start);
  const isYear =
    yearAt(scan, amount.start, today) !== null &&
    scan.before(WORDS.article, amount.start) !== null &&
    !scan.isBreak(amount.end);
  return isYear || (field?.value === 'text' && !amount.isMoney);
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

/**
 * A number among words that we do not know may be about something else: "their budget is 8,000".
 * And a count that comes to a lump sum may only describe it: "that's for 3 logos".
 */
function doubtAbout(
  scan: Scan,
  line: ShownLine,
  figure: Figure,
  values: LineValues,
  hasOtherWords: boolean,
) {
  const { start } = figure.amount;
  const multiplies = line.qty === '1' && values.unitPrice === undefined && !scan.first(WORDS.times);
  if (
    multiplies &&
    (scan.before(WORDS.for, start) ?? scan.before(WORDS.about, start)) &&
    !scan.before(CHAT.into, start)
  )
    return 'refuse';
  // The word after a count is only what it counts: "10 classes".
  const isCounted =
    values.unitPrice === undefined && !wordsLeft(scan.fork({ start: 0, end: start }), []);
  const { qty = line.qty, unitPrice = line.unitPrice } = values;
  const isDrastic =
    multiplies || isFarFrom(line.unitPrice * Number(line.qty), unitPrice * Number(qty));
  if (hasOtherWords && !isCounted) return isDrastic ? 'refuse' : 'warn';
  return isDrastic ? 'warn' : null;
}

type Verb = 'add' | 'remove' | 'set';

interface Setting {
  lines: readonly ShownLine[];
  today: Day;
  /** The line that "instead of" names. */
  replaced: number | null;
}

function readClause(scan: Scan, verb: Verb, { lines, today, replaced }: Setting): LineEdit[] {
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

/** Reads what is left of a correction as changes to the lines, clause by clause. */
export function readLineEdits(scan: Scan, setting: Setting): LineEdit[] {
  const { lines, today } = setting;
  const factor = takeFactor(scan);
  if (factor !== null) {
    const named = readLabel(
      scan,
      lines.map(line => line.text),
    );
    return lines.flatMap(({ unitPrice }, index) =>
      (named ?? index) === index
        ? [{ op: 'set', index, values: { unitPrice: percentOf(unitPrice, factor) } }]
        : [],
    );
  }
  const hasFigure = (start: number, end: number) =>
    findFigures(scan.fork({ start, end }), today).length > 0;
  // In "600 off the editing" the verb stands between its amount and its line.
  const offs = scan
    .each(i => amountAt(scan, i))
    .flatMap(
      ({ end }) => (scan.at(WORDS.discount, end) && scan.take(scan.at(CHAT.remove, end))) ?? [],
    );
  const verbs = scan.each(i => {
    const add = scan.at(CHAT.add, i);
    const verb = add ?? scan.at(CHAT.remove, i);
    if (verb) return { ...verb, verb: (add ? 'add' : 'remove') as Verb };
    const joint = scan.isSign(i, ',;') ? { start: i, end: i + 1 } : scan.at(WORDS.and, i);
    if (!joint || (scan.at(CHAT.add, joint.end) ?? scan.at(CHAT.remove, joint.end))) return null;
    if (scan.fork({ start: 0, end: i }).rest().length === 0 && !scan.isSign(i, ',;'))
      return hasFigure(0, scan.tokens.length) && !scan.at(CHAT.change, joint.end)
        ? { ...joint, verb: 'add' as Verb }
        : null;
    // "Logo 2,500 and printing 500" changes two lines.
    const next = scan.fork({ start: joint.end, end: scan.tokens.length });
    const parts =
      hasFigure(0, i) &&
      hasFigure(i, scan.tokens.length) &&
      lines.length > 1 &&
      readLabel(
        next,
        lines.map(line => line.text),
      ) !== null;
    // "Make it 2,500 and 500 for cards" changes one line and adds another.
    const prices = (part: Scan) =>
      findFigures(part, today).filter(({ amount, unit }) => !unit && amount.numeral.value >= 50);
    const addsWork =
      !scan.isSign(i, ',;') &&
      prices(scan.fork({ start: 0, end: i })).length > 0 &&
      prices(next).length > 0 &&
      wordsLeft(next, prices(next)) !== '';
    // A new description runs on until another field is named.
    if (namesText(scan.fork({ start: 0, end: i })) && !scan.at(CHAT.change, joint.end))
      return (
        scan.at(CHAT.field, scan.skip(joint.end, WORDS.article)) && {
          ...joint,
          verb: 'set' as Verb,
        }
      );
    return parts || addsWork || (scan.at(CHAT.change, joint.end) && !scan.at(CHAT.old, joint.end))
      ? { ...joint, verb: 'set' as Verb }
      : null;
  });
  const clauses = [{ start: 0, end: 0, verb: 'set' as Verb }, ...verbs];
  const spanOf = (i: number) => ({
    start: clauses[i]?.end ?? 0,
    end: clauses[i + 1]?.start ?? scan.tokens.length,
  });
  // The verb may come last: "tisk pryč", "take the printing off".
  const isTrailing = (i: number) =>
    clauses[i]?.verb === 'remove' &&
    wordsLeft(scan.fork(spanOf(i)), []) === '' &&
    !scan.fork(spanOf(i)).first(CHAT.line) &&
    !scan.fork(spanOf(i)).first(CHAT.oneUnit);
  const hasOff = ({ start, end }: Span) => offs.some(off => off.start >= start && off.start < end);
  return clauses.flatMap(({ verb }, i) =>
    isTrailing(i + 1)
      ? []
      : readClause(
          scan.fork(spanOf(isTrailing(i) ? i - 1 : i)),
          hasOff(spanOf(i)) ? 'remove' : verb,
          setting,
        ),
  );
}
