import { parseMail, type ParsedMail } from '@haler/formats/mail';
import {
  defineJob,
  discardFile,
  emit,
  found,
  loadFile,
  sha256,
  storeFile,
  systemScope,
  type Platform,
} from '../../platform';
import { findRecipients } from './addresses';
import { isAuthenticated, isAutomatic } from './authentication';
import type { IncomingMail, MailPurpose } from './events';
import { readMailboxSettings } from './settings';
import { takenMails } from './tables';

/** Past this, an address's mail waits for the next minute, so that a flood delays nobody else. */
const MAILS_PER_MINUTE = 60;

type Envelope = Pick<IncomingMail, 'id' | 'userId' | 'authenticated'> & {
  companyId: string;
  purpose: string;
  sealedTo: string;
  fileId: string;
};

export const passMailOn = defineJob<Envelope>({
  name: 'mailbox.pass-on',
  async run(platform, { companyId, purpose, sealedTo, fileId, ...envelope }) {
    const scope = await systemScope(platform, companyId);
    const mail = await parseMail((await loadFile(scope, fileId)).bytes);
    const listener = platform.areas
      .flatMap(area => area.listeners ?? [])
      .find(({ event }) => 'tag' in event && event.tag === purpose);
    const incoming = {
      ...mail,
      ...envelope,
      to: platform.secrets.open(sealedTo),
      automatic: isAutomatic(mail),
    };
    await emit(scope, found(listener).event as MailPurpose, incoming);
    await discardFile(scope, fileId);
  },
});

/** What its author wrote, without the headers that each delivery adds. */
const contentOf = (mail: ParsedMail) =>
  JSON.stringify([
    mail.messageId,
    mail.from,
    mail.date,
    mail.subject,
    mail.text,
    mail.attachments.map(one => sha256(one.content)),
  ]);

/** Stores a message and queues it for the area that its address belongs to. A copy does nothing. */
export async function takeMail(platform: Platform, bytes: Uint8Array): Promise<void> {
  const { address: mailbox, authservId } = found(readMailboxSettings(platform.env));
  const mail = await parseMail(bytes).catch(err =>
    platform.log.warn({ err }, 'a message could not be read'),
  );
  if (!mail) return;
  const authenticated = isAuthenticated(mail, authservId);

  for (const { id, companyId, userId, purpose, to } of await findRecipients(
    platform,
    mailbox,
    mail,
  )) {
    const fingerprint = sha256(`${id} ${authenticated} ${contentOf(mail)}`);
    const waitMs = await platform.limits.take({
      key: `mailbox:${id}`,
      max: MAILS_PER_MINUTE,
      seconds: 60,
    });
    const scope = await systemScope(platform, companyId);
    await scope.transact(async tx => {
      const [fresh] = await tx
        .insert(takenMails)
        .values({ fingerprint, companyId })
        .onConflictDoNothing()
        .returning();
      if (!fresh) return;
      const file = await storeFile(
        scope,
        { name: 'message.eml', contentType: 'message/rfc822', bytes },
        { temporary: true },
      );
      const envelope = {
        id: fingerprint,
        companyId,
        userId,
        purpose,
        authenticated,
        sealedTo: platform.secrets.seal(to),
        fileId: file.id,
      };
      await platform.jobs.enqueue(passMailOn, envelope, { delaySeconds: Math.ceil(waitMs / 1000) });
    });
  }
}
