import { parseMail, type MailAttachment } from '@haler/formats/mail';
import type { FileContent } from '../../../platform';

/** A picture in the text is a logo below this size, and may be a pasted photo above it. */
const SMALLEST_PHOTO = 50_000;
const NO_PAPER = /pkcs7|pgp-|vcard|calendar/i;

/**
 * The attached files, also those of a message that was forwarded as an attachment. Pictures in the
 * text count only when there is nothing else, and never in an answer, where they are a signature's.
 */
export async function papersIn(
  attachments: MailAttachment[],
  isAnswer: boolean,
): Promise<FileContent[]> {
  const all: MailAttachment[] = [];
  for (const one of attachments) {
    const inner =
      one.contentType === 'message/rfc822' ? await parseMail(one.content).catch(() => null) : null;
    all.push(...(inner?.attachments ?? [one]));
  }
  const isPicture = (one: MailAttachment) => one.inline && one.contentType.startsWith('image/');
  const attached = all.filter(one => !isPicture(one) && !NO_PAPER.test(one.contentType));
  const pasted = all.filter(one => isPicture(one) && one.content.length >= SMALLEST_PHOTO);
  return (attached.length > 0 || isAnswer ? attached : pasted).map(
    ({ name, contentType, content }) => ({ name: name || 'file', contentType, bytes: content }),
  );
}
