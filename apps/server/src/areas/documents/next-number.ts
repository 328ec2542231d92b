import type { Day } from '@haler/core';
import { counterYear, defaultSymbol, formatNumber } from '@haler/core/documents';
import { sql } from 'drizzle-orm';
import { builtOnce, found, type Tx } from '../../platform';
import { findTaken } from './free-number';
import { COUNTER_KEY, loadSeries } from './series';
import { documentCounters, type StoredDocument } from './tables';

const countOne = builtOnce(['companyId', 'type', 'year', 'given'], (tx, { given, ...key }) =>
  tx
    .insert(documentCounters)
    .values({ ...key, last: 1, used: true, given: 1 })
    .onConflictDoUpdate({
      target: COUNTER_KEY,
      set: {
        last: sql`${documentCounters.last} + 1`,
        given: sql`${documentCounters.given} + ${given}`,
        used: true,
      },
    })
    .returning({ last: documentCounters.last }),
);

/**
 * The next number, and the symbol that goes with it. A number that exists is passed over, and a
 * symbol that exists is replaced by one of its own. Taken inside the issuing transaction, so that a
 * refused issue uses no number.
 */
export async function takeNumber(
  tx: Tx,
  { companyId, type, seq }: StoredDocument,
  issueDate: Day,
): Promise<{ number: string; symbol: string }> {
  const series = (await loadSeries(tx, companyId))[type];
  const year = counterYear(series, issueDate);
  for (let given = 1; ; given = 0) {
    const [counter] = await countOne(tx, { companyId, type, year, given });
    const number = formatNumber(series.format, issueDate, found(counter).last);
    const taken = await findTaken(tx, companyId, type, number);
    if (taken.number) continue;
    return {
      number,
      symbol: taken.symbol ? `9${String(seq).padStart(9, '0').slice(-9)}` : defaultSymbol(number),
    };
  }
}
