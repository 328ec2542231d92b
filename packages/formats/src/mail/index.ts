import { convert, type FormatCallback } from 'html-to-text';
import { decodeText } from '../text';

export const MAX_MAIL_BYTES = 35 * 1024 * 1024;
const MAX_HTML_CHARACTERS = 1_000_000;
// The parser's time grows with the square of the tags left open.
const MAX_HTML_TAGS = 20_000;

export interface MailAttachment {
  name: string;
  contentType: string;
  content: Buffer;
  /** A picture inside the text, such as a logo in a signature. */
  inline: boolean;
}

export interface ParsedMail {
  /** Lower case. Null unless the message has exactly one author. */
  from: string | null;
  subject: string;
  date: Date | null;
  messageId: string | null;
  /** The ids of the messages that this one answers. */
  references: string[];
  /** From the top down, unfolded, with names in lower case. */
  headers: { name: string; value: string }[];
  /** The plain text; for a mail that has none, its HTML as lines. */
  text: string;
  html: string | null;
  attachments: MailAttachment[];
}

/** The message is past the parser's limits, such as a megabyte of headers. */
export class MailError extends Error {
  override name = 'MailError';
}

const line = { format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } };

/** Each paragraph and table cell on a line of its own, and quotations behind ">". */
export const htmlToLines = (html: string, table?: FormatCallback) =>
  convert(html.slice(0, MAX_HTML_CHARACTERS).split('<', MAX_HTML_TAGS).join('<'), {
    wordwrap: false,
    limits: { maxDepth: 100 },
    formatters: table ? { ownTable: table } : {},
    selectors: [
      { selector: 'a', options: { ignoreHref: true } },
      { selector: 'img', format: 'skip' },
      ...['tr', 'td', 'th', 'dt', 'dd'].map(selector => ({ selector, ...line })),
      { selector: 'table', ...line, ...(table && { format: 'ownTable' }) },
    ],
  });

export const attachmentText = ({ content, contentType }: MailAttachment) =>
  contentType === 'text/html' ? htmlToLines(decodeText(content)) : decodeText(content);

export async function parseMail(bytes: Uint8Array): Promise<ParsedMail> {
  const { simpleParser } = await import('mailparser');
  const mail = await simpleParser(Buffer.from(bytes), {
    skipHtmlToText: true,
    skipTextToHtml: true,
    skipImageLinks: true,
  }).catch((cause: unknown) => {
    throw new MailError('The message cannot be read', { cause });
  });
  const headers = mail.headerLines.map(({ key, line: raw }) => ({
    name: key,
    value: raw
      .slice(raw.indexOf(':') + 1)
      .replace(/\s+/g, ' ')
      .trim(),
  }));
  const authors = mail.from?.value ?? [];
  const oneAuthor = authors.length === 1 && headers.filter(one => one.name === 'from').length === 1;
  const html = mail.html || null;
  return {
    from: (oneAuthor && authors[0]?.address?.toLowerCase()) || null,
    subject: mail.subject ?? '',
    date: mail.date ?? null,
    messageId: mail.messageId ?? null,
    references: [mail.references ?? [], mail.inReplyTo ?? []].flat(),
    headers,
    text: mail.text?.trim() ? mail.text : htmlToLines(html ?? ''),
    html,
    attachments: mail.attachments.map(one => ({
      name: one.filename ?? '',
      contentType: one.contentType,
      content: one.content,
      inline: Boolean(one.related),
    })),
  };
}
