// What other areas read. Nothing here calls outside, so all of it can be part of a transaction.
import type { DocumentRow } from '@haler/contract/documents';
import type { Period } from '@haler/core';
import { symbolKey, type DocumentType } from '@haler/core/documents';
import { and, eq, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import { found, inBatches, inChunks, systemScope, type Platform, type Scope } from '../../platform';
import { ROW_COLUMNS, isIssued, toRow } from './rows';
import { loadIssued, loadStored } from './store';
import { documents, payments, type IssuedDocument, type StoredPayment } from './tables';

const BATCH = 500;

export const getStoredDocument = (scope: Scope, id: string) =>
  scope.transact(tx => loadStored(tx, id));

export const getIssuedDocument = (scope: Scope, id: string) =>
  scope.transact(tx => loadIssued(tx, id));

/** For the public page: the document, and the server's scope in its company. */
export async function findByPublicToken(platform: Platform, token: string) {
  if (!/^[\w-]{20,64}$/.test(token)) return null;
  const [document] = await platform.db.statement(tx =>
    tx.select().from(documents).where(eq(documents.publicToken, token)),
  );
  return document && isIssued(document)
    ? { document, scope: await systemScope(platform, document.companyId) }
    : null;
}

/** Invoices and advances that wait for money. Compare their symbols through `symbolKey`. */
export function findOpenBySymbols(
  scope: Scope,
  symbols: readonly string[],
): Promise<DocumentRow[]> {
  const today = scope.today();
  return scope.transact(async tx => {
    const open: DocumentRow[] = [];
    for (const keys of inChunks([...new Set(symbols.map(symbolKey))].filter(key => key !== ''))) {
      const rows = await tx
        .select(ROW_COLUMNS)
        .from(documents)
        .where(
          and(
            eq(documents.companyId, scope.companyId),
            inArray(documents.symbolKey, keys),
            eq(documents.standing, 'open'),
          ),
        );
      open.push(...rows.map(row => toRow(row, today)));
    }
    return open;
  });
}

/** Issued documents with exactly this number, or else with its digits as their symbol. */
export async function findByNumber(scope: Scope, number: string): Promise<DocumentRow[]> {
  const ours = eq(documents.companyId, scope.companyId);
  const key = symbolKey(number.replace(/\D/g, ''));
  const rows = await scope.transact(tx =>
    tx
      .select(ROW_COLUMNS)
      .from(documents)
      .where(
        and(
          isNotNull(documents.number),
          or(
            and(ours, eq(documents.number, number)),
            key ? and(ours, eq(documents.symbolKey, key)) : undefined,
          ),
        ),
      )
      .limit(20),
  );
  const exact = rows.filter(row => row.number === number);
  return (exact.length > 0 ? exact : rows).map(row => toRow(row, scope.today()));
}

interface Selection extends Period {
  /** VAT follows the taxable date, which quotes and advance invoices do not have. */
  by: 'issueDate' | 'taxableDate';
  types?: readonly DocumentType[];
}

/** A period's issued documents, oldest first, in batches. Cancelled ones are among them. */
export async function* readIssued(
  scope: Scope,
  { by, from, to, types }: Selection,
): AsyncGenerator<IssuedDocument[]> {
  const batches = inBatches(
    scope,
    { from, to },
    {
      order: [documents[by], documents.seq],
      size: BATCH,
      select: (tx, { next, order, size }) =>
        tx
          .select()
          .from(documents)
          .where(
            and(
              eq(documents.companyId, scope.companyId),
              next,
              isNotNull(documents.number),
              types && inArray(documents.type, types),
            ),
          )
          .orderBy(...order)
          .limit(size),
      placeOf: row => [found(row[by]), row.seq],
    },
  );
  for await (const rows of batches) {
    const batch = rows.filter(isIssued);
    if (batch.length > 0) yield batch;
  }
}

/** A period's payments that stand, oldest first, in batches. `movesMoney` tells which are income. */
export async function* readPayments(
  scope: Scope,
  period: Period,
): AsyncGenerator<{ payment: StoredPayment; document: IssuedDocument }[]> {
  const batches = inBatches(scope, period, {
    order: [payments.date, payments.id],
    size: BATCH,
    select: (tx, { next, order, size }) =>
      tx
        .select({ payment: payments, document: documents })
        .from(payments)
        .innerJoin(documents, eq(documents.id, payments.documentId))
        .where(and(eq(payments.companyId, scope.companyId), next, isNull(payments.undoneAt)))
        .orderBy(...order)
        .limit(size),
    placeOf: ({ payment }) => [payment.date, payment.id],
  });
  for await (const rows of batches) {
    const batch = rows.flatMap(({ payment, document }) =>
      isIssued(document) ? [{ payment, document }] : [],
    );
    if (batch.length > 0) yield batch;
  }
}
