import type { Body } from '@haler/contract';
import type { bankRoutes } from '@haler/contract/bank';
import { and, eq, sql } from 'drizzle-orm';
import { AppError, audit, invalidField, type Scope, type Tx } from '../../platform';
import { getIssuedDocument, recordPayment, undoPayment } from '../documents';
import { getTransaction } from './list-transactions';
import { changeBank, loadTransaction } from './store';
import { bankMatches, bankTransactions } from './tables';

const addMatched = (tx: Tx, id: string, amount: number) =>
  tx
    .update(bankTransactions)
    .set({ matched: sql`${bankTransactions.matched} + ${amount}`, decided: true, needsLook: false })
    .where(eq(bankTransactions.id, id));

/** Repeating it changes nothing. Money in another currency goes to one document whole. */
export function matchByHand(
  scope: Scope,
  transactionId: string,
  { documentId, settles }: Body<typeof bankRoutes.match>,
) {
  return changeBank(scope, async tx => {
    const {
      companyId,
      date,
      currency,
      amount: whole,
      matched,
    } = await loadTransaction(tx, transactionId);
    const document = await getIssuedDocument(scope, documentId);
    const done = await tx.$count(
      bankMatches,
      and(eq(bankMatches.transactionId, transactionId), eq(bankMatches.documentId, documentId)),
    );
    if (done > 0) return getTransaction(scope, transactionId);
    const left = whole - matched;
    if (left <= 0) throw new AppError('bank_nothing_to_match');
    if (document.standing !== 'open') throw new AppError('nothing_owed');

    const foreign = document.currency !== currency;
    if (foreign && !settles) throw invalidField('settles', 'bank_say_amount');
    if (settles && settles > (foreign ? document.balance : Math.min(left, document.balance)))
      throw invalidField('settles', 'too_large');
    const settled = settles ?? Math.min(left, document.balance);
    const amount = foreign ? left : settled;
    const { payment } = await recordPayment(scope, {
      documentId,
      date,
      amount: settled,
      received: { amount, currency },
      source: 'bank',
    });
    await tx.insert(bankMatches).values({
      paymentId: payment.id,
      companyId,
      transactionId,
      documentId,
      amount,
      overpaid: 0,
      adopted: false,
    });
    await addMatched(tx, transactionId, amount);
    return getTransaction(scope, transactionId);
  });
}

/** Frees the transaction behind a payment, wherever that was undone. */
export function forgetMatch(scope: Scope, paymentId: string): Promise<void> {
  return scope.transact(async tx => {
    const [match] = await tx
      .delete(bankMatches)
      .where(eq(bankMatches.paymentId, paymentId))
      .returning();
    if (!match) return;
    await addMatched(tx, match.transactionId, -match.amount);
    await audit(scope, 'bank.unmatched', match.transactionId, { paymentId });
  });
}

export function unmatch(scope: Scope, transactionId: string) {
  return changeBank(scope, async tx => {
    for (const match of await tx
      .select()
      .from(bankMatches)
      .where(eq(bankMatches.transactionId, transactionId))) {
      if (match.adopted) await forgetMatch(scope, match.paymentId);
      else await undoPayment(scope, match.documentId, match.paymentId);
    }
    return getTransaction(scope, transactionId);
  });
}

export function dismissNotice(scope: Scope, transactionId: string): Promise<void> {
  return changeBank(scope, async tx => {
    const { verified, matched } = await loadTransaction(tx, transactionId);
    if (verified || matched > 0) throw new AppError('bank_cannot_dismiss');
    await tx.delete(bankTransactions).where(eq(bankTransactions.id, transactionId));
    await audit(scope, 'bank.dismissed', transactionId);
  });
}
