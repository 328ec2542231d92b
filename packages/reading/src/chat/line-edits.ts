import { percentOf } from '@haler/core';
import { findFigures } from '../sentence/lines/figures';
import { amountAt } from '../sentence/money';
import type { Span } from '../sentence/phrases';
import type { Scan } from '../sentence/scan';
import { WORDS } from '../sentence/words';
import { readLabel } from './answers';
import { takeFactor } from './line-values';
import { CHAT } from './words';
import { namesText, wordsLeft } from './other-words';
import { readClause, type LineEdit, type Setting, type Verb } from './line-clause';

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
