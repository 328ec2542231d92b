import type { Day } from '@haler/core';
import {
  defaultSymbol,
  formatNumber,
  sharesNumbers,
  symbolKey,
  type DocumentType,
} from '@haler/core/documents';
import { and, eq, type SQL } from 'drizzle-orm';
import { builtOnce, type Tx } from '../../platform';
import { documents } from './tables';

// Two look-ups, since on a table with no statistics yet an `or` reads all of the company's documents.
const selectRivals = builtOnce(['companyId', 'number', 'key'], (tx, { companyId, number, key }) => {
  const having = (same: SQL) =>
    tx
      .select({ type: documents.type, number: documents.number })
      .from(documents)
      .where(and(eq(documents.companyId, companyId), same));
  return having(eq(documents.number, number)).unionAll(having(eq(documents.symbolKey, key)));
});

/** Imports and changed formats can put a document where a series is heading. */
export async function findTaken(tx: Tx, companyId: string, type: DocumentType, number: string) {
  const rivals = await selectRivals(tx, {
    companyId,
    number,
    key: symbolKey(defaultSymbol(number)),
  });
  return {
    number: rivals.some(rival => rival.number === number && sharesNumbers(rival.type, type)),
    symbol: rivals.some(rival => rival.number !== null),
  };
}

/** What issuing would give from this counter on, without taking it. */
export async function firstFreeNumber(
  tx: Tx,
  companyId: string,
  type: DocumentType,
  format: string,
  day: Day,
  from: number,
): Promise<string> {
  for (let counter = from; ; counter++) {
    const number = formatNumber(format, day, counter);
    if (!(await findTaken(tx, companyId, type, number)).number) return number;
  }
}
