// For checking that a value which came from elsewhere really stands in a paper's text.
import type { Day, Minor } from '@haler/core';
import { datesIn } from './dates';
import { findFigures } from './figures';
import { toSheet } from './sheet';

const toCell = (text: string) => ({ text, left: 0, right: 1, height: 1, certainty: 1 });

const sheetOf = (text: string) =>
  toSheet(
    [text.split('\n').map((line, top) => ({ top, cells: line.split('  ').map(toCell) }))],
    true,
  );

export const amountsIn = (text: string): Minor[] =>
  findFigures(sheetOf(text)).map(figure => figure.value);

export const daysIn = (text: string): Day[] =>
  sheetOf(text)
    .cells.flatMap(cell => datesIn(cell.plain))
    .flatMap(({ day, swapped }) => (swapped ? [day, swapped] : [day]));
