import type { MailKind, MailProposal, OutgoingMail } from '@haler/contract/delivery';
import { and, desc, eq } from 'drizzle-orm';
import { found, type Scope } from '../../platform';
import { addHistory } from '../documents';
import { deliverMail } from './deliver';
import { outgoingMails, type StoredMail } from './tables';

export const toOutgoingMail = (mail: StoredMail): OutgoingMail => ({
  ...mail,
  createdAt: mail.createdAt.toISOString(),
});

interface Queued extends MailProposal {
  documentId: string;
  kind: MailKind;
  occasion: string;
  delaySeconds?: number;
}

/** Queues a mail, unless the document already has one for that occasion. */
export function queueMail(scope: Scope, { delaySeconds, ...mail }: Queued): Promise<StoredMail> {
  const { companyId, platform } = scope;
  const { documentId, occasion } = mail;
  return scope.transact(async tx => {
    const [added] = await tx
      .insert(outgoingMails)
      .values({ ...mail, companyId, state: 'queued', createdAt: platform.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!added) {
      return found(
        (
          await tx
            .select()
            .from(outgoingMails)
            .where(
              and(eq(outgoingMails.documentId, documentId), eq(outgoingMails.occasion, occasion)),
            )
        )[0],
      );
    }
    await addHistory(scope, { documentId, kind: 'queued', detail: mail.to.join(', ') });
    await platform.jobs.enqueue(deliverMail, { companyId, mailId: added.id }, { delaySeconds });
    return added;
  });
}

/** Newest first. */
export const mailsOf = (scope: Scope, documentId: string): Promise<StoredMail[]> =>
  scope.transact(tx =>
    tx
      .select()
      .from(outgoingMails)
      .where(eq(outgoingMails.documentId, documentId))
      .orderBy(desc(outgoingMails.createdAt)),
  );
