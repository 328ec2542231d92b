// Wise's list of transactions has no one amount: each row tells what left and what arrived.
import { columnKey, type Row } from '../table';

const NAMES = [
  'TransferWise ID',
  'Status',
  'Date',
  'Amount',
  'Currency',
  'Counterparty',
  'Reference',
];

/** The rows as an ordinary statement has them. Any other table is left as it is. */
export function withOneAmount(rows: Row[]): Row[] {
  const at = rows
    .slice(0, 100)
    .findIndex(row => row.cells.some(cell => columnKey(cell) === 'source amount after fees'));
  const header = rows[at];
  if (!header) return rows;
  const keys = header.cells.map(columnKey);
  const sides = rows.slice(at + 1).flatMap(({ line, cells }) => {
    const cell = (key: string) => cells[keys.indexOf(key)] ?? '';
    const side = (own: string, other: string, sign: string) => ({
      line,
      cells: [
        cell('id'),
        cell('status'),
        cell('finished on'),
        sign + cell(`${own} amount after fees`),
        cell(`${own} currency`),
        cell(`${other} name`),
        cell('reference'),
      ],
    });
    const [out, incoming] = [side('source', 'target', '-'), side('target', 'source', '')];
    // A conversion between the user's own balances is both.
    return (
      { IN: [incoming], OUT: [out], NEUTRAL: [out, incoming] }[cell('direction').toUpperCase()] ?? [
        side('', '', ''),
      ]
    );
  });
  return [{ line: header.line, cells: NAMES }, ...sides];
}
