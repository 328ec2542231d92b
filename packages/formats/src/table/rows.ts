import { CsvError, parse } from 'csv-parse/sync';
import { zipSync } from 'fflate';
import { decodeText, oneLine } from '../text';
import { XmlError } from '../xml';
import { styleCurrencies, withCurrencies } from './cell-currencies';
import { TableError } from './error';
import { isZip, unzipLimited } from './zip';

export const MAX_TABLE_BYTES = 10 * 1024 * 1024;
export const MAX_TABLE_ROWS = 50_000;
const MAX_COLUMNS = 500;
const MAX_CELLS = 5_000_000;
const SEPARATORS = [';', '\t', ',', '|'];

/** A row that is not empty. `line` is the number that a spreadsheet shows beside it. */
export interface Row {
  line: number;
  cells: string[];
}

const tooManyRows = () => new TableError('table_too_many_rows', { rows: MAX_TABLE_ROWS });

function filledRows(rows: Row[]): Row[] {
  const filled = rows.filter(row => row.cells.some(Boolean));
  const isTooWide = filled.some(row => row.cells.findLastIndex(Boolean) >= MAX_COLUMNS);
  if (filled.length > MAX_TABLE_ROWS || isTooWide) throw tooManyRows();
  // A spreadsheet may save thousands of empty columns that were only formatted.
  for (const { cells } of filled) cells.splice(MAX_COLUMNS);
  return filled;
}

function parseWith(text: string, delimiter: string): Row[] {
  const rows: Row[] = [];
  // The library builds an error for every row of another width than the first, which under a title
  // is all of them. That is slow, so they are counted and get no stack trace.
  const { stackTraceLimit } = Error;
  Error.stackTraceLimit = 0;
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: delimiter !== '\t',
      skip_empty_lines: true,
      on_record(cells, { records, empty_lines, invalid_field_length: uneven }) {
        // Spreadsheets save rows of empty cells too, so room is left for those.
        if (records > MAX_TABLE_ROWS * 4 || uneven > MAX_TABLE_ROWS) throw tooManyRows();
        rows.push({ line: records + empty_lines, cells: cells.map(oneLine) });
        return null;
      },
    });
    return rows;
  } finally {
    Error.stackTraceLimit = stackTraceLimit;
  }
}

/** How many separators lie in rows of one and the same width: the true one makes a rectangle. */
function regularity(text: string, separator: string): number {
  const byWidth = new Map<number, number>();
  const unquoted = text.slice(0, 50_000).replace(/"[^"]*"/g, '');
  for (const line of unquoted.split(/[\r\n]+/)) {
    const count = line.split(separator).length - 1;
    byWidth.set(count, (byWidth.get(count) ?? 0) + count);
  }
  return Math.max(...byWidth.values());
}

/** The rows of separated text, whichever separator it uses. */
export function splitText(text: string): Row[] {
  const scores = SEPARATORS.map(separator => regularity(text, separator));
  const separator = SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ';';
  try {
    return filledRows(parseWith(text, separator));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const line = Number(error.records ?? 0) + Number(error.empty_lines ?? 0) + 1;
    throw new TableError('table_broken_quote', { line });
  }
}

function cellText(cell: unknown): string {
  if (cell instanceof Date) return Number.isNaN(+cell) ? '?' : cell.toISOString().slice(0, 10);
  if (typeof cell !== 'number') return oneLine(String(cell ?? ''));
  // Excel shows 15 digits. A fourth decimal place keeps 1.234 from looking like thousands.
  return String(Number(cell.toPrecision(15))).replace(/\.\d{3}$/, '$&0');
}

/** The reader fills every gap with empty cells, so one far-away cell would take all memory. */
function refuseSparse(sheet: Uint8Array) {
  let rows = 0;
  let columns = 0;
  const xml = Buffer.from(sheet).toString('latin1');
  for (const [, letters = '', row] of xml.matchAll(/\sr=["']([A-Z]*)(\d+)["']/g)) {
    rows = Math.max(rows, Number(row));
    const column = [...letters].reduce((total, one) => total * 26 + parseInt(one, 36) - 9, 0);
    columns = Math.max(columns, column);
  }
  if (rows * columns > MAX_CELLS) throw tooManyRows();
}

function currenciesOf(styles: Uint8Array | undefined) {
  try {
    return styles && styles.length <= MAX_TABLE_BYTES ? styleCurrencies(styles) : [];
  } catch (error) {
    throw error instanceof XmlError ? new TableError('table_damaged') : error;
  }
}

async function readWorkbook(bytes: Uint8Array): Promise<Row[][]> {
  const parts = unzipLimited(bytes, name => /\.(xml|rels)$/i.test(name));
  const currencies = currenciesOf(parts.get('xl/styles.xml'));
  for (const [name, part] of parts) {
    if (!name.includes('worksheets/')) continue;
    refuseSparse(part);
    parts.set(name, withCurrencies(part, currencies, cellText));
  }
  const { default: readExcel } = await import('read-excel-file/node');
  // Packed again, so that the reader sees only what was measured.
  const measured = Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }));
  const sheets = await readExcel(measured).catch(() => {
    throw new TableError('table_damaged');
  });
  return sheets.map(sheet =>
    filledRows(sheet.data.map((cells, at) => ({ line: at + 1, cells: cells.map(cellText) }))),
  );
}

/** The sheets of an Excel workbook, or the one sheet of a CSV. Dates come as `YYYY-MM-DD`. */
export async function readSheets(bytes: Uint8Array): Promise<Row[][]> {
  if (bytes.length > MAX_TABLE_BYTES) {
    throw new TableError('table_too_large', { megabytes: MAX_TABLE_BYTES / 1024 / 1024 });
  }
  if (bytes[0] === 0xd0 && bytes[1] === 0xcf && bytes[2] === 0x11) {
    throw new TableError('table_old_excel');
  }
  const sheets = isZip(bytes) ? await readWorkbook(bytes) : [splitText(decodeText(bytes))];
  const filled = sheets.filter(rows => rows.length > 0);
  if (filled.length === 0) throw new TableError('table_empty');
  return filled;
}
