// The gateway has no webhook and customers close the tab, so we ask until a payment is final.
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import { PAYMENT_SECONDS, type PaymentState } from '../../outside/csob-gateway';
import { HOUR_MS, defineJob, forEachCompany, found, pragueDay, type Scope } from '../../platform';
import { getIssuedDocument, recordPayment, undoPayment } from '../documents';
import { payments } from '../documents/tables';
import { openGateway } from './gateway';
import { cardAttempts, type CardAttempt } from './tables';

const GIVE_UP_MS = 30 * 24 * HOUR_MS;
/** Right after a signed "paid", the gateway can still answer "in progress". */
const PROGRESS: Record<PaymentState, number> = {
  open: 0,
  failed: 1,
  paid: 2,
  settled: 3,
  reversed: 4,
};

async function book(
  scope: Scope,
  { id, documentId, amount, createdAt }: CardAttempt,
): Promise<void> {
  // An advance can be deducted while the customer is still paying it.
  const { deductedById } = await getIssuedDocument(scope, documentId);
  await recordPayment(scope, {
    id,
    documentId: deductedById ?? documentId,
    amount,
    date: pragueDay(createdAt),
    method: 'card',
    source: 'card',
  });
}

/** Takes in what the gateway has signed, and never steps back. Gives the state that now holds. */
export function advance(
  scope: Scope,
  attemptId: string,
  state: PaymentState,
): Promise<PaymentState> {
  return scope.transact(async tx => {
    const isThis = eq(cardAttempts.id, attemptId);
    const attempt = found((await tx.select().from(cardAttempts).where(isThis).for('update'))[0]);
    if (PROGRESS[state] <= PROGRESS[attempt.state]) return attempt.state;
    await tx
      .update(cardAttempts)
      .set({ state, ...(state !== 'paid' && { sealedMerchant: null }) })
      .where(isThis);
    if (state === 'paid' || state === 'settled') await book(scope, attempt);
    if (state === 'reversed') {
      const [payment] = await tx.select().from(payments).where(eq(payments.id, attemptId));
      if (payment) await undoPayment(scope, payment.documentId, payment.id);
    }
    return state;
  });
}

export async function askGateway(
  scope: Scope,
  { id, payId, sealedMerchant, state }: CardAttempt,
): Promise<PaymentState> {
  if (!sealedMerchant) return state;
  return advance(
    scope,
    id,
    await (await openGateway(scope.platform, sealedMerchant)).status(payId),
  );
}

async function followUp(scope: Scope, attempt: CardAttempt): Promise<void> {
  const { clock, log } = scope.platform;
  const now = clock.now().getTime();
  const age = now - attempt.createdAt.getTime();
  const customerMayBePaying = attempt.state === 'open' && age < 2 * PAYMENT_SECONDS * 1000;
  const next =
    age > GIVE_UP_MS
      ? { sealedMerchant: null }
      : { askAt: new Date(now + (customerMayBePaying ? 0 : HOUR_MS)) };
  await askGateway(scope, attempt).catch(err =>
    log.warn({ err }, 'a card payment could not be followed up'),
  );
  await scope.transact(tx =>
    tx.update(cardAttempts).set(next).where(eq(cardAttempts.id, attempt.id)),
  );
}

export const followCardPayments = defineJob({
  name: 'cards.follow',
  schedule: { everyMinutes: 1 },
  async run(platform) {
    const due = await platform.db.statement(tx =>
      tx
        .select()
        .from(cardAttempts)
        .where(
          and(
            isNotNull(cardAttempts.sealedMerchant),
            lte(cardAttempts.askAt, platform.clock.now()),
          ),
        )
        .orderBy(cardAttempts.askAt)
        .limit(200),
    );
    await forEachCompany(
      platform,
      due.map(one => one.companyId),
      async scope => {
        for (const attempt of due.filter(one => one.companyId === scope.companyId))
          await followUp(scope, attempt);
      },
    );
  },
});
