// Names such as "Částka", "Cena" and "Č." mean what the columns beside them leave over.
import { parseAmount } from '@haler/core';
import type { SheetField, SheetMapping } from '@haler/core/sheets';
import { findColumn, type Table } from '../table';
import { FOREIGN_CURRENCY, LINE_TOTAL } from './column-names';
import { TO_PAY, WITH_VAT } from './column-words';

const QUANTITY = /^(pocet|mnoz|ks|kusu|hod\b|hodin|qty|quantity|hours|units)(?!.*(dni|dnu|upomin))/;

/** "Č." that counts the rows is no invoice's number, and "Částka" below "K zaplacení" lacks its VAT. */
export function givesWay({ keys, rows }: Table, field: SheetField, named: number, other: number) {
  const filled = rows.filter(({ cells }) => cells[named] && cells[other]).map(row => row.cells);
  const [name = '', otherName = ''] = [keys[named], keys[other]];
  if (field === 'number')
    return (
      !/fakt|dokl|inv|doc/.test(name) &&
      filled.every((cells, at) => Number(cells[named]) === at + 1)
    );
  const size = (cell = '') => Math.abs(parseAmount(cell.replace(/\p{L}|\p{Sc}/gu, '')) ?? NaN);
  return (
    field === 'total' &&
    /^(castka|amount|cena|price|suma?)$/.test(name) &&
    (TO_PAY.test(otherName) || WITH_VAT.test(otherName)) &&
    filled.every(cells => {
      // Less would be what is left to pay, and much more a conversion.
      const ratio = size(cells[other]) / size(cells[named]);
      return ratio >= 0.99 && ratio < 1.3;
    })
  );
}

export function correctByNeighbours({ keys, rows }: Table, columns: SheetMapping['columns']) {
  const nameOf = (field: SheetField) => keys[columns[field] ?? -1] ?? '';
  // Beside a quantity, a bare price is that of one piece.
  if (/^(cena|price)( \w{2,3})?$/.test(nameOf('total')) && keys.some(key => QUANTITY.test(key)))
    delete columns.total;
  const line = findColumn(keys, [LINE_TOTAL]);
  if (
    line !== undefined &&
    (columns.total ?? columns.net) === undefined &&
    !/price|cena/.test(keys[line] ?? '')
  )
    columns.total = line;
  // "Sazba" can also be the price of an hour.
  const isPrice = rows.some(row => /^\d ?\d\d/.test(row.cells[columns.vatRate ?? -1] ?? ''));
  if (nameOf('vatRate') === 'sazba' && isPrice) delete columns.vatRate;
  const foreign = findColumn(keys, [FOREIGN_CURRENCY]);
  if (foreign !== undefined) columns.currency ??= foreign;
}
