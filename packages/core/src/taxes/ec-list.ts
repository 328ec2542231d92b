import { sumBy, type Minor } from '../money';
import { upToCrown } from './rounding';
import type { VatEntry } from './vat-entries';

export interface EcRow {
  vatNumber: string;
  /** 0 is goods and 3 is services. */
  code: '0' | '3';
  count: number;
  value: Minor;
}

export const isEuSale = ({ kind }: VatEntry) => kind === 'euGoodsSale' || kind === 'euServiceSale';

export const ecRowOf = (entry: VatEntry): EcRow => ({
  vatNumber: entry.partnerVatNumber ?? '',
  code: entry.kind === 'euGoodsSale' ? '0' : '3',
  count: 1,
  value: sumBy(entry.output, one => one.base),
});

export const ecRowKey = ({ vatNumber, code }: EcRow) => `${vatNumber}:${code}`;

/** One row for each customer and kind of supply, rounded up (§102). */
export function ecList(entries: readonly VatEntry[]): EcRow[] {
  const rows = new Map<string, EcRow>();
  for (const row of entries.filter(isEuSale).map(ecRowOf)) {
    const known = rows.get(ecRowKey(row)) ?? { count: 0, value: 0 };
    rows.set(ecRowKey(row), { ...row, count: known.count + 1, value: known.value + row.value });
  }
  return [...rows.values()]
    .map(row => ({ ...row, value: upToCrown(row.value) }))
    .sort((a, b) => ecRowKey(a).localeCompare(ecRowKey(b)));
}

/** A follow-up list cancels each row that no longer holds, and adds the rows that are new. */
export function ecListChanges(now: readonly EcRow[], filed: readonly EcRow[]) {
  const whole = (row: EcRow) => `${ecRowKey(row)}:${row.count}:${row.value}`;
  const without = (rows: readonly EcRow[], others: readonly EcRow[]) => {
    const known = new Set(others.map(whole));
    return rows.filter(row => !known.has(whole(row)));
  };
  return { cancelled: without(filed, now), added: without(now, filed) };
}
