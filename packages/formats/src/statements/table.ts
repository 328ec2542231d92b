// CSV and Excel of any bank, read by the names of the columns.
import type { Minor } from '@haler/core';
import { plainSymbol, symbolInText, type BankEntry } from '@haler/core/matching';
import { columnKey, currencyIn, dateReader, amountReader, findTable } from '../table';
import type { Row, Table } from '../table';
import { BOOKED, NOT_BOOKED, type ColumnName } from './column-names';
import {
  StatementError,
  balancesAgree,
  combine,
  joined,
  plainId,
  symbolInWords,
} from './statement';
import type { Statement, StatementErrorCode } from './statement';
import { headerScore, mapColumns, missingHeader } from './table-columns';
import { isRemark, readDetails } from './table-details';
import { withSigns } from './table-signs';
import { withOneAmount } from './wise-history';

const refusal = (code: StatementErrorCode, row: Row, value: string) =>
  new StatementError(code, { line: row.line, value: value.slice(0, 40) });

/** A spreadsheet turns a symbol into a number: 2 026 070, 2026070.0 or 2.02607E+06. */
function symbolInCell(cell: string): string | null {
  const text = cell.normalize('NFKC').replace(/^['=]"?|"$/g, '');
  if (/^\d([.,]\d+)?e\+?\d+$/i.test(text)) return plainSymbol(`${Number(text.replace(',', '.'))}`);
  const digits = text.replace(/[ .,](?=\d{3}(?!\d))/g, '').replace(/[.,]0{1,2}$/, '');
  return plainSymbol(digits) ?? symbolInText(text);
}

function readTable(table: Table): Statement {
  const columns = mapColumns(table);
  const cells = (row: Row, name: ColumnName) => columns[name].map(index => row.cells[index] ?? '');
  const cell = (row: Row, name: ColumnName) => row.cells[columns[name][0] ?? -1] ?? '';
  const filled = (row: Row, name: ColumnName) => joined(cells(row, name).find(Boolean));
  const dateName = columns.bookingDate.length > 0 ? 'bookingDate' : 'otherDate';
  const split = columns.amount.length === 0 || columns.credit.length * columns.debit.length > 0;
  const moneyNames: ColumnName[] = split ? ['credit', 'debit'] : ['amount'];
  const money = (row: Row) => moneyNames.map(name => cell(row, name));
  const remarks = new Set(
    table.rows.filter(row =>
      isRemark(row, [cell(row, dateName), cell(row, 'otherDate')], money(row)),
    ),
  );
  const details = readDetails([...table.above, ...remarks]);
  const all = table.rows.filter(row => !remarks.has(row));

  const booked = all.filter(row => {
    const status = columnKey(cell(row, 'status'));
    if (NOT_BOOKED.test(status)) return false;
    if (status && !BOOKED.test(status)) {
      throw refusal('statement_unknown_status', row, cell(row, 'status'));
    }
    // A card hold has the date of the purchase, and no booking date yet.
    return Boolean(status || cell(row, dateName) || !cell(row, 'otherDate'));
  });

  const readAmount = amountReader(booked.flatMap(money));
  const readDate = dateReader(
    all.flatMap(row => [...cells(row, 'bookingDate'), ...cells(row, 'otherDate')]),
    { dayFirst: /^(datum|splatnost|zauct)/.test(table.keys[columns[dateName][0] ?? -1] ?? '') },
  );
  const written = booked.map((row): Minor => {
    const [first = '', debit = ''] = money(row);
    if (!split || !(first || debit)) return readAmount(first, row.line);
    const size = (text: string) => (/^-?$/.test(text) ? 0 : readAmount(text, row.line));
    return size(first) - Math.abs(size(debit));
  });
  const unsigned = !split && written.every(amount => amount >= 0);
  const amounts = unsigned ? withSigns(booked, written, columns) : written;

  const inHeader = currencyIn(
    money(table.header)
      .join(' ')
      .replace(/má dáti|dal/gi, ''),
  );
  function currencyOf(row: Row): string | null {
    const stated = cell(row, 'currency');
    const currency = currencyIn(stated || money(row).join(' '));
    if (stated && !currency) throw refusal('statement_unknown_currency', row, stated);
    return currency ?? inHeader ?? details.currency;
  }

  // At other banks a bare "Reference" is the bank's own number.
  const typedReference = table.keys.some(key =>
    /^(date completed|completed date|transferwise id|payment reference)/.test(key),
  );
  function symbolOf(row: Row): string | null {
    if (columns.symbol.length > 0) return symbolInCell(cell(row, 'symbol'));
    const references = cells(row, 'reference');
    // Any other cell counts only if it starts with the symbol: a name may hold "VS 2" too.
    const others = row.cells.filter(one => /^\/?VS(:|\d)/.test(one));
    const texts = [...cells(row, 'message'), ...cells(row, 'note'), ...others];
    const symbols = references.map(typedReference ? symbolInCell : symbolInText);
    return [...symbols, ...texts.map(symbolInWords)].find(Boolean) ?? null;
  }

  function counterAccountOf(row: Row): string | null {
    const number = cell(row, 'counterAccount').replace(/'/g, '');
    if (!/^[-\d]+$/.test(number)) return joined(number);
    const [prefix, bank] = [cell(row, 'counterPrefix'), cell(row, 'counterBank')];
    return joined((prefix && `${prefix}-`) + number + (bank && `/${bank.padStart(4, '0')}`));
  }

  const entries = booked.map((row, index): BankEntry => ({
    date: readDate(cell(row, dateName), row.line),
    amount: amounts[index] ?? 0,
    currency: currencyOf(row),
    variableSymbol: symbolOf(row),
    // A spreadsheet rounds a long id, after which it tells nothing.
    bankId: /\de\+\d|^\d{15}0+$|\d[ .,]\d/i.test(cell(row, 'id')) ? null : plainId(cell(row, 'id')),
    ownAccount: joined(cell(row, 'ownAccount') || details.ownAccount),
    counterparty: filled(row, 'counterparty'),
    counterAccount: counterAccountOf(row),
    message: joined(...cells(row, 'message'), ...cells(row, 'reference')) ?? filled(row, 'note'),
  }));
  return {
    route: `table ${table.keys[columns.id[0] ?? -1] ?? ''}`.trim(),
    entries,
    notBooked: all.length - booked.length,
    tellsSymbols: columns.symbol.length > 0 || (typedReference && columns.reference.length > 0),
    addsUp: balancesAgree(details.opening, entries, details.closing),
  };
}

/** A workbook may hold a cover sheet, and a sheet for each month. */
export function readTableStatement(sheets: Row[][]): Statement {
  const parts = sheets.flatMap(rows => {
    const table = findTable(withOneAmount(rows), headerScore);
    return table ? [readTable(table)] : [];
  });
  if (!parts[0]) throw missingHeader(sheets.flat());
  return { ...combine(parts[0].route, parts), tellsSymbols: parts.every(one => one.tellsSymbols) };
}
