import { eq } from 'drizzle-orm';
import { defineJob, isMailRefusal, systemScope, type Scope } from '../../platform';
import { addHistory, getIssuedDocument, markSent } from '../documents';
import { composeMail } from './compose';
import { outgoingMails, type StoredMail } from './tables';

type Outcome = Pick<StoredMail, 'state' | 'problem'> & { taken: string[] };

function record(
  scope: Scope,
  { id, documentId, kind }: StoredMail,
  { state, problem, taken }: Outcome,
): Promise<void> {
  return scope.transact(async tx => {
    await tx.update(outgoingMails).set({ state, problem }).where(eq(outgoingMails.id, id));
    if (problem) await addHistory(scope, { documentId, kind: 'sendFailed', detail: problem });
    if (state !== 'sent') return;
    const detail = taken.join(', ');
    if (kind === 'document') await markSent(scope, documentId, 'sent', detail);
    else
      await addHistory(scope, {
        documentId,
        kind: kind === 'reminder' ? 'reminded' : 'thanked',
        detail,
      });
  });
}

async function deliver(scope: Scope, mailId: string, isLastTry: boolean): Promise<void> {
  const named = eq(outgoingMails.id, mailId);
  const [mail] = await scope.transact(tx => tx.select().from(outgoingMails).where(named));
  if (mail?.state !== 'queued') return;
  const document = await getIssuedDocument(scope, mail.documentId);
  // While it waited, the money may have come, or a payment been undone.
  const outdated =
    mail.kind !== 'document' && document.standing !== (mail.kind === 'reminder' ? 'open' : 'paid');
  if (outdated) return void (await scope.transact(tx => tx.delete(outgoingMails).where(named)));

  const { mailer } = scope.platform;
  const outcome = await mailer.send(await composeMail(scope, mail, document)).then(
    ({ rejected }): Outcome => ({
      state: mailer.canSend ? 'sent' : 'outbox',
      problem: rejected.join(', ') || null,
      taken: mail.to.filter(address => !rejected.includes(address)),
    }),
    (error: Error & { response?: string; code?: string }): Outcome => {
      if (!isLastTry && !isMailRefusal(error)) throw error;
      // Its message may name the operator's own hosts.
      return {
        state: 'failed',
        problem: (error.response ?? error.code ?? 'SMTP').slice(0, 300),
        taken: [],
      };
    },
  );
  await record(scope, mail, outcome);
}

export const deliverMail = defineJob<{ companyId: string; mailId: string }>({
  name: 'deliver-mail',
  // About a day of tries.
  retries: 12,
  run: (platform, { companyId, mailId }, { isLast }) =>
    platform.db.exclusively(`mail:${mailId}`, async () =>
      deliver(await systemScope(platform, companyId), mailId, isLast),
    ),
});
