// What a CSV or Excel statement says above and below its rows.
import { parseAmount, type Minor } from '@haler/core';
import { columnKey, currencyIn, type Row } from '../table';
import { TOTAL } from './column-names';

const BALANCE_ROW = /^((pocatecni|konecny) zustatek|(opening|closing) balance)$/;

/** A total, a balance, a row of units or a footnote. Any other row must be read or refused. */
export function isRemark(row: Row, dates: string[], money: string[]): boolean {
  const says = (pattern: RegExp) => row.cells.some(cell => pattern.test(columnKey(cell)));
  const hasMoney = money.some(cell => /\p{Nd}/u.test(cell));
  const dated = dates.some(cell => /\d.*\d\d/.test(cell) && !TOTAL.test(columnKey(cell)));
  if (!dated) return !hasMoney || says(TOTAL);
  if (hasMoney) return says(BALANCE_ROW);
  return says(BALANCE_ROW) || (row.cells.filter(Boolean).length === 1 && says(/[a-z]{4}/));
}

/** The text after a label, in the label's own cell or else in the cells beside it. */
function labelled(rows: Row[], label: RegExp): string | null {
  for (const { cells } of rows) {
    const at = cells.findIndex(cell => label.test(columnKey(cell)));
    if (at < 0) continue;
    const beside = cells.slice(at + 1).filter(Boolean);
    const value = beside.length > 0 ? beside.join(';') : cells[at]?.split(':')[1];
    if (value?.trim()) return value.trim();
  }
  return null;
}

function balance(rows: Row[], label: RegExp): Minor | null {
  // Some exports split a balance at its decimal comma.
  const text = labelled(rows, label)?.replace(';', ',');
  return text ? parseAmount(text.replace(/\p{L}+$/u, '')) : null;
}

export function readDetails(rows: Row[]) {
  const opening = /^(pocatecni (zustatek|stav)|opening ?balance)/;
  const titles = rows.map(row => row.cells.join(' ').slice(0, 300)).join('\n');
  const prefix = /^\d+$/.exec(labelled(rows, /^predcisli$/) ?? '')?.[0];
  const number = /^[-\d/]+/.exec(labelled(rows, /^(cislo uctu|account ?(id|number))$/) ?? '')?.[0];
  return {
    ownAccount:
      labelled(rows, /^iban$/) ??
      (number && prefix ? `${prefix}-${number}` : number) ??
      /(?:účtu|uctu) "?((?:\d+-)?\d+\/\d{4})/.exec(titles)?.[1] ??
      null,
    currency: currencyIn(
      labelled(rows, /^(mena( uctu.*)?|currency)$/) ??
        `${labelled(rows, opening) ?? ''} ${labelled(rows, /^cislo uctu$/) ?? ''}`,
    ),
    opening: balance(rows, opening),
    closing: balance(rows, /^((konecny|koncovy) (zustatek|stav)|closing ?balance)/),
  };
}
