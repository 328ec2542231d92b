import { originalOf } from '@haler/contract/documents';
import { yearOf } from '@haler/core';
import {
  DOCUMENT_TYPES,
  canBeCredited,
  counterYear,
  inferSeries,
  readNumber,
  sharesNumbers,
  type DocumentType,
} from '@haler/core/documents';
import { and, desc, eq, inArray, isNotNull } from 'drizzle-orm';
import { audit, emit, found, inChunks, type Scope, type Tx } from '../../platform';
import { getCompany } from '../companies';
import { getCustomers } from '../customers';
import { documentsImported } from './events';
import { freezeImported, type ImportedDocument } from './imported-document';
import { bookPayments, type Booking } from './payment-book';
import { isIssued, settle } from './rows';
import { loadCounter, loadSeries, raiseCounter, storeSeries } from './series';
import { changeDocuments, saveBalances } from './store';
import { storeIssued, type PastDocument } from './store-issued';
import { documents, type IssuedDocument } from './tables';

interface Numbered {
  type?: DocumentType;
  number: string;
}

const keyOf = ({ type = 'invoice', number }: Numbered) => `${type} ${number}`;

async function loadByNumbers(
  scope: Scope,
  tx: Tx,
  numbers: readonly string[],
): Promise<IssuedDocument[]> {
  const rows: IssuedDocument[] = [];
  for (const part of inChunks([...new Set(numbers)])) {
    const same = and(eq(documents.companyId, scope.companyId), inArray(documents.number, part));
    rows.push(...(await tx.select().from(documents).where(same)).filter(isIssued));
  }
  return rows;
}

/** Those whose type and number are not in the books yet, each once: for a preview, too. */
export async function selectNewDocuments<D extends Numbered>(
  scope: Scope,
  candidates: readonly D[],
): Promise<D[]> {
  const existing = await scope.transact(tx =>
    loadByNumbers(
      scope,
      tx,
      candidates.map(one => one.number),
    ),
  );
  const seen = new Set(existing.map(keyOf));
  return candidates.filter(one => !seen.has(keyOf(one)) && seen.add(keyOf(one)));
}

/** A series takes the imported format unless we have begun to number it, and goes on from the highest number. */
async function continueSeries(
  scope: Scope,
  tx: Tx,
  type: DocumentType,
  added: readonly IssuedDocument[],
): Promise<void> {
  const { companyId } = scope;
  const all = await loadSeries(tx, companyId);
  let series = all[type];
  const newest = await tx
    .select({ number: documents.number, issueDate: documents.issueDate })
    .from(documents)
    .where(
      and(
        eq(documents.companyId, companyId),
        eq(documents.type, type),
        isNotNull(documents.number),
      ),
    )
    .orderBy(desc(documents.issueDate), desc(documents.seq))
    .limit(200);
  const known = [...added, ...newest.map(one => ({ ...one, number: one.number ?? '' }))];
  const theirs = inferSeries(known);
  // Where the source numbered credit notes among its invoices, two counters would race for one row of numbers.
  const followsInvoices =
    type !== 'invoice' && sharesNumbers(type, 'invoice') && theirs?.format === all.invoice.format;
  if (
    theirs &&
    !followsInvoices &&
    !(await loadCounter(tx, companyId, type, counterYear(series, scope.today()))).used
  ) {
    await storeSeries(tx, companyId, type, (series = theirs));
  }
  const highest = new Map<number, number>();
  for (const { number, issueDate } of known) {
    const read = readNumber(series.format, number);
    const year = series.yearlyReset ? (read?.year ?? yearOf(issueDate)) : 0;
    if (read) highest.set(year, Math.max(read.counter, highest.get(year) ?? 0));
  }
  for (const [year, last] of highest)
    await raiseCounter(tx, { companyId, type, year, last, used: false });
}

/** Sets each credit note against its original where we have that; its refund is then the original's. */
async function storeCredits(scope: Scope, tx: Tx, credits: readonly PastDocument[]) {
  const candidates = await loadByNumbers(
    scope,
    tx,
    credits.flatMap(one => one.frozen.originalNumber ?? []),
  );
  const before = new Map(
    candidates.filter(one => canBeCredited(one.type)).map(one => [one.number, one]),
  );
  const after = new Map<string, IssuedDocument>();
  const refunds: (Omit<Booking, 'document'> & { number: string })[] = [];
  const linked = credits.map(credit => {
    const { content, payment } = credit;
    const { originalNumber, ...frozen } = credit.frozen;
    const original = after.get(originalNumber ?? '') ?? before.get(originalNumber ?? '');
    if (!original || original.currency !== frozen.currency || credit.cancelled) return credit;
    const credited = original.credited - frozen.totals.payable;
    const settled = settle({ ...original, credited }, credited >= original.totalGross);
    after.set(original.number, settled);
    // A credit note marked as paid may only have been set off, so no more goes back than was overpaid.
    const amount = Math.max(payment?.amount ?? 0, settled.balance - Math.min(original.balance, 0));
    if (payment && amount < 0) {
      refunds.push({
        number: original.number,
        kind: 'refund',
        date: payment.date,
        amount,
        method: frozen.paymentMethod,
        source: 'import',
      });
    }
    return {
      ...credit,
      payment: null,
      frozen: { ...frozen, original: originalOf(original.frozen) },
      content: { ...content, relatedDocId: original.id },
    };
  });
  const stored = await storeIssued(scope, tx, linked, { imported: true });
  await saveBalances(
    tx,
    [...after.values()].map(one => ({ before: found(before.get(one.number)), after: one })),
  );
  await bookPayments(
    scope,
    tx,
    refunds.map(refund => ({ ...refund, document: found(after.get(refund.number)) })),
  );
  return stored;
}

/**
 * Stores another program's documents with their own numbers and totals, and skips those that are
 * here already. One in another currency needs its `fxRate`. It calls nothing outside. When a large
 * import comes in several calls, give credit notes last.
 */
export function importDocuments(
  scope: Scope,
  sources: readonly ImportedDocument[],
): Promise<IssuedDocument[]> {
  return changeDocuments(scope, async tx => {
    const fresh = await selectNewDocuments(scope, sources);
    if (fresh.length === 0) return [];
    const company = await getCompany(scope);
    const saved = await getCustomers(scope, [
      ...new Set(fresh.flatMap(one => one.customerId ?? [])),
    ]);
    const customers = new Map(saved.map(customer => [customer.id, customer]));
    const past = fresh.map(source =>
      freezeImported(
        source,
        company,
        source.customerId ? found(customers.get(source.customerId)) : null,
        scope.today(),
      ),
    );
    const stored = [
      ...(await storeIssued(
        scope,
        tx,
        past.filter(one => one.frozen.type !== 'credit'),
        { imported: true },
      )),
      ...(await storeCredits(
        scope,
        tx,
        past.filter(one => one.frozen.type === 'credit'),
      )),
    ];
    for (const type of DOCUMENT_TYPES) {
      const added = stored.filter(one => one.type === type);
      if (added.length > 0) await continueSeries(scope, tx, type, added);
    }
    await audit(scope, 'documents.imported', null, { count: stored.length });
    await emit(scope, documentsImported, { documents: stored });
    return stored;
  });
}
