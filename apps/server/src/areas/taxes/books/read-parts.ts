// A year holds tens of thousands of documents, so each form reads only the columns that it needs.
import type { Period } from '@haler/core';
import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import { found, inBatches, type Scope } from '../../../platform';
import { isIssued } from '../../documents';
import { documents, payments } from '../../documents/tables';

const BATCH = 1000;

/** A period's sales as they were issued, oldest first. Cancelled ones are among them. */
export async function* readTaxable(scope: Scope, period: Period) {
  const { seq, taxableDate: date, isSale, frozen } = documents;
  const batches = inBatches(scope, period, {
    order: [date, seq],
    size: BATCH,
    select: (tx, { next, order, size }) =>
      tx
        .select({ seq, date, isSale, frozen })
        .from(documents)
        .where(and(eq(documents.companyId, scope.companyId), next, isNotNull(documents.number)))
        .orderBy(...order)
        .limit(size),
    placeOf: row => [found(row.date), row.seq],
  });
  for await (const rows of batches)
    yield rows.map(row => ({ ...row, date: found(row.date), frozen: found(row.frozen) }));
}

/** A period's payments that stand, oldest first, each with its document whole only if that is an advance. */
export function readPaid(scope: Scope, period: Period) {
  const { id, date, kind, amount, receivedAmount, receivedCurrency, documentId } = payments;
  const { number, customerName, type, currency, totalVat, totalGross } = documents;
  const documentRate = sql<
    string | null
  >`case when ${receivedCurrency} <> 'CZK' then ${documents.frozen}->'exchangeRate'->>'rate' end`;
  return inBatches(scope, period, {
    order: [date, id],
    size: BATCH,
    async select(tx, { next, order, size }) {
      const rows = await tx
        .select({
          id,
          date,
          kind,
          amount,
          receivedAmount,
          receivedCurrency,
          documentId,
          number,
          customerName,
          type,
          currency,
          totalVat,
          totalGross,
          documentRate,
        })
        .from(payments)
        .innerJoin(documents, eq(documents.id, documentId))
        .where(and(eq(payments.companyId, scope.companyId), next, isNull(payments.undoneAt)))
        .orderBy(...order)
        .limit(size);
      const advanceIds = rows.filter(row => row.type === 'advance').map(row => row.documentId);
      const advances = await tx.select().from(documents).where(inArray(documents.id, advanceIds));
      const byId = new Map(advances.filter(isIssued).map(advance => [advance.id, advance]));
      return rows.map(row => ({ ...row, advance: byId.get(row.documentId) }));
    },
    placeOf: row => [row.date, row.id],
  });
}
