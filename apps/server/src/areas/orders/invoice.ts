import { planHas } from '@haler/core';
import { eq } from 'drizzle-orm';
import {
  AppError,
  defineJob,
  found,
  lockKey,
  on,
  systemScope,
  type Scope,
  type Tx,
} from '../../platform';
import { getStoredDocument, issueDocument, recordPayment } from '../documents';
import { documentIssued } from '../documents/events';
import { draftInvoice } from './draft';
import { getOrder } from './list';
import { getSettings } from './settings';
import { shopOrders, type StoredOrder } from './tables';

export const changeOrders = <T>(scope: Scope, work: (tx: Tx) => Promise<T>) =>
  scope.transact(async tx => {
    await lockKey(tx, `orders:${scope.companyId}`);
    return work(tx);
  });

const loadOrder = async (scope: Scope, id: string) =>
  found((await scope.transact(tx => tx.select().from(shopOrders).where(eq(shopOrders.id, id))))[0]);

const update = (scope: Scope, id: string, change: Partial<StoredOrder>) =>
  scope.transact(tx => tx.update(shopOrders).set(change).where(eq(shopOrders.id, id)));

/** The payment takes the order's id, so it is recorded once. */
export async function payFromShop(scope: Scope, { id, documentId, data }: StoredOrder) {
  if (!documentId || !data.paidOn || data.status === 'cancelled') return;
  const { standing, balance, currency } = await getStoredDocument(scope, documentId);
  if (standing !== 'open' || currency !== data.currency || data.total <= 0) return;
  await recordPayment(scope, {
    id,
    documentId,
    date: data.paidOn,
    amount: Math.min(balance, data.total),
    method: 'card',
    source: 'order',
  });
}

/** A draft that the user issues after a look is paid too. A job, since issuing is not finished yet. */
const payOrder = defineJob<{ companyId: string; documentId: string }>({
  name: 'orders.pay',
  async run(platform, { companyId, documentId }) {
    const scope = await systemScope(platform, companyId);
    for (const order of await scope.transact(tx =>
      tx.select().from(shopOrders).where(eq(shopOrders.documentId, documentId)),
    ))
      await payFromShop(scope, order);
  },
});

export const payWhenIssued = on(
  documentIssued,
  async ({ platform, companyId }, { document: { id, type, frozen } }) => {
    if (type === 'invoice' && frozen.orderNumber && frozen.paymentMethod === 'card')
      await platform.jobs.enqueue(payOrder, { companyId, documentId: id });
  },
);

/** An order gets one invoice, however often this runs. It may ask ČNB, so never inside a transaction. */
export async function invoiceOrder(scope: Scope, id: string) {
  const drafted = await changeOrders(scope, async () => {
    const order = await loadOrder(scope, id);
    if (order.documentId) return null;
    if (order.data.status === 'cancelled') throw new AppError('order_cancelled');
    const draft = await draftInvoice(scope, order.data);
    await update(scope, id, draft);
    return { ...order, ...draft };
  });
  if (drafted && !drafted.problem)
    await noteRefusal(scope, id, async () => {
      await issueDocument(scope, drafted.documentId);
      await payFromShop(scope, drafted);
    });
  return getOrder(scope, id);
}

async function noteRefusal(scope: Scope, id: string, work: () => Promise<unknown>) {
  try {
    await work();
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    await update(scope, id, { problem: { code: error.code, values: error.values } });
  }
}

export const invoiceByRule = defineJob<{ companyId: string; orderIds: string[] }>({
  name: 'orders.invoice',
  slow: true,
  async run(platform, { companyId, orderIds }) {
    const scope = await systemScope(platform, companyId);
    for (const id of orderIds) {
      if (!planHas(scope.plan, 'orders') || !(await getSettings(scope)).automatic) return;
      await noteRefusal(scope, id, () => invoiceOrder(scope, id));
    }
  },
});

export const orderJobs = [invoiceByRule, payOrder];
