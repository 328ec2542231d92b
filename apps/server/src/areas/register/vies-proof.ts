import type { ViesProof } from '@haler/contract/register';
import { normalizeEuVatNumber } from '@haler/core';
import { and, eq, isNull } from 'drizzle-orm';
import { checkVatNumber } from '../../outside/vies/client';
import { defineJob, found, on, systemScope, type Scope } from '../../platform';
import { documentIssued } from '../documents/events';
import { documents } from '../documents/tables';
import { REGISTERS, politely } from './manners';
import { viesProofs } from './tables';

/** Each document gets a consultation of its own, never one from the cache. */
export const askForProof = defineJob<{ companyId: string; documentId: string }>({
  name: 'ask-vies-for-proof',
  slow: true,
  // Doubling from half a minute, that is about six days.
  retries: 14,
  async run(platform, { companyId, documentId }) {
    const scope = await systemScope(platform, companyId);
    const unanswered = and(eq(viesProofs.documentId, documentId), isNull(viesProofs.valid));
    const [proof] = await scope.transact(tx => tx.select().from(viesProofs).where(unanswered));
    if (!proof) return;
    const answer = await politely(scope, REGISTERS.vies, vies =>
      checkVatNumber(vies, proof.vatNumber, proof.requester),
    );
    if (answer.outcome === 'unknown') throw new Error(`VIES gave no answer: ${answer.reason}`);
    const { valid, consultationNumber, requestedAt } = answer.value;
    const checkedAt = new Date(Date.parse(requestedAt ?? '') || platform.clock.now());
    await scope.transact(tx =>
      tx.update(viesProofs).set({ valid, consultationNumber, checkedAt }).where(unanswered),
    );
  },
});

/** Issuing never waits for VIES, which is often busy. */
export const takeProofOnIssue = on(
  documentIssued,
  async (scope, { document: { id: documentId, frozen } }) => {
    const vatNumber = normalizeEuVatNumber(frozen.customer?.dic ?? '');
    const isEuSale = frozen.treatment === 'euService' || frozen.treatment === 'euGoods';
    if (!vatNumber || !isEuSale || frozen.type === 'quote' || frozen.type === 'credit') return;
    const { companyId } = scope;
    await scope.transact(tx =>
      tx
        .insert(viesProofs)
        .values({ documentId, companyId, vatNumber, requester: frozen.seller.dic }),
    );
    await scope.platform.jobs.enqueue(askForProof, { companyId, documentId });
  },
);

export async function getViesProof(scope: Scope, documentId: string): Promise<ViesProof | null> {
  const [row] = await scope.transact(tx =>
    tx
      .select({ id: documents.id, proof: viesProofs })
      .from(documents)
      .leftJoin(viesProofs, eq(viesProofs.documentId, documents.id))
      .where(eq(documents.id, documentId)),
  );
  const { proof } = found(row);
  return proof && { ...proof, checkedAt: proof.checkedAt?.toISOString() ?? null };
}
