import { newMail, type NewMail, type OutgoingMail } from '@haler/contract/delivery';
import { AppError, requirePermission, sha256, validate, type Scope } from '../../platform';
import { loadSendable, proposeFor } from './propose';
import { mailsOf, queueMail, toOutgoingMail } from './queue';

const MAILS_A_DAY = 1000;

export function requireMailServer({ platform }: Scope): void {
  if (!platform.mailer.canSend) throw new AppError('mail_not_set_up');
}

async function sendByHand(
  scope: Scope,
  documentId: string,
  kind: 'document' | 'reminder',
  input: NewMail,
): Promise<OutgoingMail> {
  requirePermission(scope, 'write');
  const { id, locale, to, subject, text } = validate(newMail, input);
  await scope.platform.limits.enforce({
    key: `mail:${scope.companyId}`,
    max: MAILS_A_DAY,
    seconds: 86_400,
  });
  return scope.transact(async () => {
    const document = await loadSendable(scope, documentId);
    requireMailServer(scope);
    if (kind === 'reminder' && document.standing !== 'open')
      throw new AppError('nothing_to_remind');
    const proposal = await proposeFor(scope, document, kind, locale);
    const mail = {
      ...proposal,
      to: [...new Set(to ?? proposal.to)],
      subject: subject ?? proposal.subject,
      text: text ?? proposal.text,
    };
    if (mail.to.length === 0) throw new AppError('no_recipient');
    // Counting failures lets the same mail be tried again on the same day.
    const failures = (await mailsOf(scope, documentId)).filter(
      one => one.state === 'failed',
    ).length;
    const occasion = id ?? sha256(JSON.stringify([kind, scope.today(), failures, mail]));
    return toOutgoingMail(await queueMail(scope, { ...mail, documentId, kind, occasion }));
  });
}

/** Queues the document for its customer. It counts as sent once the mail server takes it. */
export const sendDocument = (scope: Scope, documentId: string, input: NewMail = {}) =>
  sendByHand(scope, documentId, 'document', input);

export const remindCustomer = (scope: Scope, documentId: string, input: NewMail = {}) =>
  sendByHand(scope, documentId, 'reminder', input);
