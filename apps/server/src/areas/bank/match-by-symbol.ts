import { randomUUID } from 'node:crypto';
import { daysBetween, groupBy } from '@haler/core';
import { chooseDocument, sameAccount, type Payable } from '@haler/core/matching';
import { and, eq, inArray, isNull, ne } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { inChunks, insertRows, type Scope, type Tx } from '../../platform';
import { recordPayments, type PaymentInput } from '../documents';
import { documents, payments } from '../documents/tables';
import { bankMatches, bankTransactions, type StoredMatch, type Transaction } from './tables';

/** How far from the bank's date a part payment entered by hand may lie and be the same money. */
const SAME_PAYMENT_DAYS = 7;

interface Candidate extends Payable {
  byHand: { id: string; date: string; receivedAmount: number; receivedCurrency: string }[];
}

/** The invoices and advances with each symbol, and their transfers that no transaction explains. */
async function loadCandidates(
  scope: Scope,
  tx: Tx,
  symbols: string[],
): Promise<Map<string, Candidate[]>> {
  const bySymbol = new Map<string, Candidate[]>();
  const { id, symbolKey, customerId, issueDate, currency, balance, standing, paid } = documents;
  for (const part of inChunks([...new Set(symbols)])) {
    const rows = await tx
      .select({ id, symbolKey, customerId, issueDate, currency, balance, standing, paid })
      .from(documents)
      .where(
        and(
          eq(documents.companyId, scope.companyId),
          inArray(symbolKey, part),
          inArray(documents.type, ['invoice', 'advance']),
          inArray(standing, ['open', 'paid']),
        ),
      );
    const unexplained = await tx
      .select({ payment: payments })
      .from(payments)
      .leftJoin(bankMatches, eq(bankMatches.paymentId, payments.id))
      .where(
        and(
          inArray(
            payments.documentId,
            rows.filter(row => row.paid > 0).map(row => row.id),
          ),
          eq(payments.kind, 'payment'),
          eq(payments.method, 'transfer'),
          ne(payments.source, 'bank'),
          isNull(payments.undoneAt),
          isNull(bankMatches.paymentId),
        ),
      );
    for (const row of rows) {
      const byHand = unexplained.map(one => one.payment).filter(one => one.documentId === row.id);
      const peers = bySymbol.get(row.symbolKey ?? '') ?? [];
      peers.push({ ...row, byHand, remaining: row.standing === 'open' ? row.balance : 0 });
      bySymbol.set(row.symbolKey ?? '', peers);
    }
  }
  return bySymbol;
}

/** Takes the payment that the user entered for this very money before the bank told of it. */
function adopt(transaction: Transaction, candidates: Candidate[]) {
  for (const document of candidates) {
    const settledAlone = candidates.length === 1 && document.remaining === 0;
    const at = document.byHand.findIndex(
      one =>
        one.receivedAmount === transaction.amount &&
        one.receivedCurrency === transaction.currency &&
        (settledAlone || Math.abs(daysBetween(one.date, transaction.date)) <= SAME_PAYMENT_DAYS),
    );
    const [payment] = at < 0 ? [] : document.byHand.splice(at, 1);
    if (payment) return { paymentId: payment.id, documentId: document.id };
  }
  return null;
}

/** Money that came in and went back out within one batch, as a reversal does. */
function findReturned(transactions: readonly Transaction[]): Set<Transaction> {
  const returned = new Set<Transaction>();
  const key = (one: Transaction) => `${one.variableSymbol} ${Math.abs(one.amount)} ${one.currency}`;
  const incoming = transactions.filter(({ amount }) => amount > 0);
  const waiting = groupBy(incoming, key);
  for (const out of transactions.filter(({ amount }) => amount < 0)) {
    const twin = waiting
      .get(key(out))
      ?.findLast(
        one =>
          !returned.has(one) &&
          one.date <= out.date &&
          sameAccount(one.counterAccount, out.counterAccount) !== false,
      );
    if (twin) returned.add(twin);
  }
  return returned;
}

async function mark(tx: Tx, ids: string[], values: PgUpdateSetSource<typeof bankTransactions>) {
  for (const part of inChunks(ids))
    await tx.update(bankTransactions).set(values).where(inArray(bankTransactions.id, part));
}

/** Pays the documents whose symbols these verified transactions carry. Gives how many matched. */
export async function matchBySymbol(
  scope: Scope,
  tx: Tx,
  transactions: readonly Transaction[],
): Promise<number> {
  const withSymbol = transactions
    .filter(one => one.variableSymbol)
    .sort((a, b) => a.date.localeCompare(b.date));
  const open = withSymbol.filter(one => one.amount > 0 && one.matched === 0 && !one.decided);
  const candidates = await loadCandidates(
    scope,
    tx,
    open.map(one => one.variableSymbol ?? ''),
  );
  const returned = findReturned(withSymbol);
  const toRecord: PaymentInput[] = [];
  const matches: StoredMatch[] = [];
  const doubtful: string[] = [];

  for (const transaction of open) {
    const { id: transactionId, companyId, amount, date } = transaction;
    const sharing = candidates.get(transaction.variableSymbol ?? '');
    if (!sharing || returned.has(transaction)) continue;
    const adopted = adopt(transaction, sharing);
    const document = adopted ? null : chooseDocument(transaction, sharing);
    if (adopted)
      matches.push({ ...adopted, companyId, transactionId, amount, overpaid: 0, adopted: true });
    else if (document) {
      const paymentId = randomUUID();
      const overpaid = Math.max(0, amount - document.remaining);
      document.remaining -= amount - overpaid;
      toRecord.push({ id: paymentId, documentId: document.id, date, amount, source: 'bank' });
      matches.push({
        paymentId,
        documentId: document.id,
        companyId,
        transactionId,
        amount,
        overpaid,
        adopted: false,
      });
    } else doubtful.push(transactionId);
  }

  await recordPayments(scope, toRecord);
  await insertRows(tx, bankMatches, matches);
  await mark(
    tx,
    matches.map(one => one.transactionId),
    { matched: bankTransactions.amount, needsLook: false },
  );
  await mark(tx, doubtful, { needsLook: true });
  return matches.length;
}
