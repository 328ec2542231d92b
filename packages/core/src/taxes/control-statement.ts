import type { RateTotal } from '../documents';
import { sumBy } from '../money';
import { crowns } from './rounding';
import { BASIC_RATE, REDUCED_RATE, czechVatNumber, type VatEntry } from './vat-entries';

export const STATEMENT_SECTIONS = ['A1', 'A2', 'A4', 'A5', 'B1', 'B2', 'B3'] as const;
export type StatementSection = (typeof STATEMENT_SECTIONS)[number];
export type ControlStatement = Record<StatementSection, VatEntry[]>;

const LISTED_ABOVE = crowns(10_000);

/** The figures that the statement shows for an entry. */
export const statementRates = (entry: VatEntry): readonly RateTotal[] =>
  entry.kind === 'reverseSale'
    ? entry.output
    : (entry.kind === 'purchase' ? entry.deductible : entry.output).filter(
        one => one.rate === BASIC_RATE || one.rate === REDUCED_RATE,
      );

export function sumOfEntries(entries: readonly VatEntry[], rate?: number) {
  const rates = entries
    .flatMap(statementRates)
    .filter(one => rate === undefined || one.rate === rate);
  return { base: sumBy(rates, one => one.base), vat: sumBy(rates, one => one.vat) };
}

function sectionOf(entry: VatEntry): StatementSection | null {
  const isLarge = Math.abs(entry.gross) > LISTED_ABOVE;
  if (statementRates(entry).length === 0) return null;
  if (entry.kind === 'sale') return isLarge && czechVatNumber(entry) ? 'A4' : 'A5';
  if (entry.kind === 'purchase') return isLarge ? 'B2' : 'B3';
  if (entry.kind === 'reverseSale') return 'A1';
  if (entry.kind === 'reversePurchase') return 'B1';
  return entry.source === 'expense' ? 'A2' : null;
}

export function controlStatement(entries: readonly VatEntry[]): ControlStatement {
  const sections: ControlStatement = { A1: [], A2: [], A4: [], A5: [], B1: [], B2: [], B3: [] };
  for (const entry of entries) {
    const section = sectionOf(entry);
    if (section) sections[section].push(entry);
  }
  return sections;
}

/** Entries that must be listed singly, but lack the partner's DIČ or the document's number. */
export const unlistable = ({ A1, B1, B2 }: ControlStatement) =>
  [...A1, ...B1, ...B2].filter(entry => !czechVatNumber(entry) || !entry.number);
