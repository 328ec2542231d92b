import { MAX_AMOUNT, type Minor } from '@haler/core';
import { currencyBeside } from './currencies';
import { datesIn } from './dates';
import {
  bothEnds,
  cellAbove,
  hasWords,
  textBefore,
  type Cell,
  type Row,
  type Sheet,
} from './sheet';

/** A number that may be money. */
export interface Figure {
  /** Without its sign. */
  value: Minor;
  negative: boolean;
  /** It has decimals or a currency. A bare whole number is more often a count or a code. */
  isMoney: boolean;
  currency: string | null;
  cell: Cell;
  row: Row;
  /** The words that say what it is: those to its left, or else those above it. */
  label: string;
  /** It ends a run of figures, as the sum with VAT ends a row of a table. */
  isLast: boolean;
}

/** Figures are tried in pairs, so their number bounds the work. */
const MAX_FIGURES = 700;
const MAX_IN_CELL = 8;

const PERCENT = /(?<![\d.,])(\d\d?(?:[.,] ?\d\d?)?) ?(?:%|[$x8](?= ?dph))/g;
const NOT_MONEY = /\d\d? ?: ?\d\d(?::\d\d)?(?![.,]?\d)|[a-z]*\d+(?:[-/]\d+)+(?![.,]\d)/g;
const WHOLE = String.raw`[1-9]\d{0,2}(?:[ .,']\d{3}(?!\d))+|\d{1,9}`;
const NUMBER = new RegExp(
  String.raw`(?<![\d.,]\d?(?<=\d)|\d[.,])(${WHOLE})(?: ?[.,] ?(\d\d(?!\d)|-+)|[.,](\d)(?!\d))?(?![\d]|[.,]\d)`,
  'g',
);
const UNIT = /^ ?(?:(?:kg|ks|km|kwh|mwh|gb|ml|hod|pcs|stk|x|×)(?![a-z])|(?:kc?|czk|eur|€) ?\/)/;

/** The percentages that a text names. */
export const percentsIn = (plain: string): number[] =>
  [...plain.matchAll(PERCENT)].map(match => Number(match[1]?.replace(/[.,] ?/, '.')));

const blank = (text: string) => '#'.repeat(text.length);

/** The text with dates, times, percentages and codes blanked out, and O for 0 put right. */
function withOnlyAmounts(plain: string): string {
  return datesIn(plain)
    .reduce(
      (text, { start, end }) => text.slice(0, start) + '#'.repeat(end - start) + text.slice(end),
      plain,
    )
    .replace(PERCENT, blank)
    .replace(NOT_MONEY, blank)
    .replace(/(?<=\d[.,])(?:o[o\d]|\do)(?![a-z])/g, digits => digits.replace(/o/g, '0'));
}

function figuresOfCell(sheet: Sheet, cell: Cell): Figure[] {
  const text = withOnlyAmounts(cell.plain);
  const following = cell.row.cells[cell.row.cells.indexOf(cell) + 1]?.plain ?? '';
  return [...text.matchAll(NUMBER)].slice(-MAX_IN_CELL).flatMap(match => {
    const [printed, whole = '', cents, tenths] = match;
    const after = text.slice(match.index + printed.length);
    const before = textBefore(cell, match.index);
    const places = (cents ?? tenths ?? '').replace(/-/g, '').padEnd(2, '0');
    const value = Number(whole.replace(/\D/g, '') + places);
    if (value > MAX_AMOUNT || UNIT.test(after)) return [];
    const currency = currencyBeside(
      before.trimEnd(),
      after || (/\d/.test(following) ? '' : following),
    );
    const inCell = text.slice(0, match.index);
    return {
      value,
      negative:
        /(?:(?<![-\d])-(?:[€$£]|czk ?|eur ?|usd ?)?|^- )$/.test(inCell) ||
        (/^-(?![-\d])/.test(after) && cents !== undefined) ||
        (/^\([€$£]?$/.test(inCell) && after === ')'),
      isMoney: cents !== undefined || currency !== null,
      currency,
      cell,
      row: cell.row,
      label: labelOf(sheet, cell, before),
      isLast: true,
    };
  });
}

function labelOf(sheet: Sheet, cell: Cell, before: string): string {
  // Where two boxes stand side by side, only the words since the last amount belong to this one.
  const beside = before
    .split(/\d[.,] ?\d\d(?![\d.]| ?%)/)
    .findLast(part => hasWords(part.replace(/czk|eur|usd/g, '')));
  if (beside !== undefined) return beside.slice(-70);
  const above = cellAbove(sheet, cell)?.plain ?? '';
  return /\d[.,]\d\d(?![\d.])/.test(above) || /\d/.test(before) ? '' : above;
}

export function findFigures(sheet: Sheet): Figure[] {
  const figures = bothEnds(
    sheet.cells.flatMap(cell => figuresOfCell(sheet, cell)),
    MAX_FIGURES,
  );
  return figures.map((figure, i) => {
    const next = figures[i + 1];
    const continued = next?.row === figure.row && next.label === figure.label;
    const sameCurrency = !next?.currency || !figure.currency || next.currency === figure.currency;
    return { ...figure, isLast: !(continued && sameCurrency && (next.isMoney || !figure.isMoney)) };
  });
}
