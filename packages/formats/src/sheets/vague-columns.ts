// Names such as "Částka", "Cena" and "Č." mean what the columns beside them leave over.
import { parseAmount } from '@haler/core';
import type { SheetField, SheetMapping } from '@haler/core/sheets';
import { findColumn, type Table } from '../table';
import { FOREIGN_CURRENCY, LINE_TOTAL } from './column-names';
import { TO_PAY, WITH_VAT } from './column-words';

const QUANTITY = /^(pocet|mnoz|ks|kusu|hod\b|hodin|qty|quantity|hours|units)(?!.*(dni|dnu|upomin))/;

type Columns = SheetMapping['columns'];

/** Beside a quantity, a bare price is that of one piece. */
const isUnitPrice = ({ keys }: Table, column = -1) =>
  /^(cena|price)( \w{2,3})?$/.test(keys[column] ?? '') && keys.some(key => QUANTITY.test(key));

/** "Č." that counts the rows is no invoice's number, and "Částka" below "K zaplacení" lacks its VAT. */
export function givesWay(table: Table, columns: Columns, field: SheetField, other: number) {
  const named = columns[field] ?? -1;
  const filled = table.rows.map(row => row.cells).filter(cells => cells[named] && cells[other]);
  const [name = '', otherName = ''] = [table.keys[named], table.keys[other]];
  if (field === 'number') {
    const counts = filled.every((cells, at) => Number(cells[named]) === at + 1);
    return counts && !/fakt|dokl|inv|doc/.test(name);
  }
  if (field !== 'total') return false;
  if (isUnitPrice(table, named)) return true;
  const size = (cell = '') => Math.abs(parseAmount(cell.replace(/\p{L}|\p{Sc}/gu, '')) ?? NaN);
  const saysWhole = TO_PAY.test(otherName) || WITH_VAT.test(otherName);
  return (
    /^(castka|amount|cena|price|suma?)$/.test(name) &&
    filled.every(cells => {
      const [part, whole] = [size(cells[named]), size(cells[other])];
      // Less would be what is left to pay, and much more a conversion.
      const isNear = whole >= part * 0.99 && whole < part * 1.3;
      return (saysWhole && isNear) || part + size(cells[columns.vat ?? -1] || '0') === whole;
    })
  );
}

export function correctByNeighbours(table: Table, columns: Columns) {
  const { keys, rows } = table;
  if (isUnitPrice(table, columns.total)) delete columns.total;
  const line = findColumn(keys, [LINE_TOTAL]);
  if (
    line !== undefined &&
    (columns.total ?? columns.net) === undefined &&
    !/price|cena/.test(keys[line] ?? '')
  )
    columns.total = line;
  // "Sazba" can also be the price of an hour.
  const isPrice = rows.some(row => /^\d ?\d\d/.test(row.cells[columns.vatRate ?? -1] ?? ''));
  if (keys[columns.vatRate ?? -1] === 'sazba' && isPrice) delete columns.vatRate;
  const foreign = findColumn(keys, [FOREIGN_CURRENCY]);
  if (foreign !== undefined) columns.currency ??= foreign;
}
