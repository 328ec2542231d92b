import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { SendMailOptions } from 'nodemailer';
import type { Database } from './database/database';
import { writeDurably } from './files/write-durably';
import type { Settings } from './settings';

export interface Mail extends Pick<
  SendMailOptions,
  'html' | 'replyTo' | 'headers' | 'messageId' | 'inReplyTo' | 'references'
> {
  to: string[];
  /** Shown as the sender; the address is always the server's own. */
  fromName?: string;
  subject: string;
  text: string;
  attachments?: { filename: string; content: Uint8Array; contentType: string; cid?: string }[];
}

export interface Mailer {
  /** False when there is no mail server, and mail only reaches the outbox in DATA_DIR. */
  canSend: boolean;
  /** Resolves once the mail server took it for someone. Call it from a job, so that it is retried. */
  send(mail: Mail): Promise<{ rejected: string[] }>;
}

/** Whether the mail server said no for good, so that trying again is pointless. */
export const isMailRefusal = (error: unknown) =>
  error instanceof Error && 'responseCode' in error && Number(error.responseCode) >= 500;

export function createMailer(settings: Settings, db: Database): Mailer {
  const limits = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 60_000 };
  return {
    canSend: settings.SMTP_URL !== undefined,
    async send({ fromName = 'Haler', attachments = [], ...mail }) {
      db.assertOutsideTransaction('Sending mail');
      const message = {
        ...mail,
        from: { name: fromName, address: settings.MAIL_FROM ?? 'haler@localhost' },
        attachments: attachments.map(file => ({ ...file, content: Buffer.from(file.content) })),
        disableFileAccess: true,
        disableUrlAccess: true,
      };
      const { createTransport } = await import('nodemailer');
      if (settings.SMTP_URL) {
        const smtp = createTransport({ url: settings.SMTP_URL, ...limits });
        return { rejected: ((await smtp.sendMail(message)).rejected ?? []).map(String) };
      }
      const outbox = createTransport({ streamTransport: true, buffer: true });
      const written = await outbox.sendMail(message);
      await writeDurably(
        join(settings.DATA_DIR, 'outbox', `${Date.now()}-${randomUUID()}.eml`),
        written.message as Buffer,
      );
      return { rejected: [] };
    },
  };
}
