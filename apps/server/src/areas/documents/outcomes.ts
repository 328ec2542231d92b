import type { DocumentRow } from '@haler/contract/documents';
import { and, eq, inArray, isNotNull, isNull, max, notInArray, or } from 'drizzle-orm';
import type { Tx } from '../../platform';
import { documents, payments } from './tables';

type Outcome = Pick<DocumentRow, 'paidOn' | 'invoiced'>;

const lastPayments = (tx: Tx, ids: string[]) =>
  tx
    .select({ id: payments.documentId, paidOn: max(payments.date) })
    .from(payments)
    .where(
      and(
        inArray(payments.documentId, ids),
        eq(payments.kind, 'payment'),
        isNull(payments.undoneAt),
      ),
    )
    .groupBy(payments.documentId);

/** Directly, or by a final invoice made from one of its advances. */
const invoicedQuotes = (tx: Tx, ids: string[]) =>
  tx
    .select({ id: documents.relatedDocId })
    .from(documents)
    .where(
      and(
        inArray(documents.relatedDocId, ids),
        or(
          and(
            eq(documents.type, 'invoice'),
            notInArray(documents.standing, ['draft', 'cancelled']),
          ),
          isNotNull(documents.deductedById),
        ),
      ),
    );

/** What became of each document, by its id: when it was paid, or that a quote was invoiced. */
export async function loadOutcomes(
  tx: Tx,
  rows: readonly Pick<typeof documents.$inferSelect, 'id' | 'type' | 'standing'>[],
): Promise<Map<string | null, Outcome>> {
  const outcomes = new Map<string | null, Outcome>();
  const paid = rows.filter(row => row.standing === 'paid').map(row => row.id);
  const quotes = rows
    .filter(row => row.type === 'quote' && row.standing === 'closed')
    .map(row => row.id);
  for (const { id, paidOn } of paid.length > 0 ? await lastPayments(tx, paid) : [])
    outcomes.set(id, { paidOn: paidOn ?? undefined });
  for (const { id } of quotes.length > 0 ? await invoicedQuotes(tx, quotes) : [])
    outcomes.set(id, { invoiced: true });
  return outcomes;
}
