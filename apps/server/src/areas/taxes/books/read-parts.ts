// A year holds tens of thousands of documents, so each form reads only the columns that it needs.
import type { Day, Period } from '@haler/core';
import { and, between, eq, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { found, type Scope } from '../../../platform';
import { isIssued } from '../../documents';
import { documents, payments } from '../../documents/tables';

const BATCH = 1000;

/** A period's sales as they were issued, oldest first. Cancelled ones are among them. */
export async function* readTaxable(scope: Scope, { from, to }: Period) {
  const { seq, taxableDate: date, isSale, frozen } = documents;
  let [since, after]: [Day, SQL?] = [from];
  for (;;) {
    const rows = await scope.transact(tx =>
      tx
        .select({ seq, date, isSale, frozen })
        .from(documents)
        .where(
          and(
            eq(documents.companyId, scope.companyId),
            between(date, since, to),
            after,
            isNotNull(documents.number),
          ),
        )
        .orderBy(date, seq)
        .limit(BATCH),
    );
    yield rows.map(row => ({ ...row, date: found(row.date), frozen: found(row.frozen) }));
    const last = rows[BATCH - 1];
    if (!last) return;
    since = found(last.date);
    after = sql`(${date}, ${seq}) > (${since}::date, ${last.seq}::bigint)`;
  }
}

/** A period's payments that stand, oldest first, each with its document whole only if that is an advance. */
export async function* readPaid(scope: Scope, { from, to }: Period) {
  const { id, date, kind, amount, receivedAmount, receivedCurrency, documentId } = payments;
  const { number, customerName, type, currency, totalVat, totalGross } = documents;
  const documentRate = sql<
    string | null
  >`case when ${receivedCurrency} <> 'CZK' then ${documents.frozen}->'exchangeRate'->>'rate' end`;
  let [since, after]: [Day, SQL?] = [from];
  for (;;) {
    const batch = await scope.transact(async tx => {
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
        .where(
          and(
            eq(payments.companyId, scope.companyId),
            between(date, since, to),
            after,
            isNull(payments.undoneAt),
          ),
        )
        .orderBy(date, id)
        .limit(BATCH);
      const advanceIds = rows.filter(row => row.type === 'advance').map(row => row.documentId);
      const advances = await tx.select().from(documents).where(inArray(documents.id, advanceIds));
      const byId = new Map(advances.filter(isIssued).map(advance => [advance.id, advance]));
      return rows.map(row => ({ ...row, advance: byId.get(row.documentId) }));
    });
    yield batch;
    const last = batch[BATCH - 1];
    if (!last) return;
    since = last.date;
    after = sql`(${date}, ${id}) > (${since}::date, ${last.id}::uuid)`;
  }
}
