import { createTransport, type SendMailOptions } from 'nodemailer';
import type { ReceivedMail } from './test-mail-server';

export type Letter = SendMailOptions;

/** A message as a mail program writes it. */
export async function composeMail(letter: Letter): Promise<Buffer> {
  const writer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  return (await writer.sendMail(letter)).message as Buffer;
}

/** What pressing Reply makes: the words, and under them the quotation. */
export const replyTo = (
  { subject, messageId, text = '' }: ReceivedMail,
  words: string,
): Letter => ({
  subject,
  inReplyTo: messageId,
  text: `${words}\n\nOn Mon, 2 Mar 2026 at 10:15, Haler <haler@example.com> wrote:\n${text.replace(/^/gm, '> ')}`,
});
