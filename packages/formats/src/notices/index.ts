import type { BankEntry } from '@haler/core/matching';
import { formatInTimeZone } from 'date-fns-tz';
import { attachmentText, htmlToLines, parseMail, type ParsedMail } from '../mail';
import { readFields, type Field } from './labels';
import { dayIn, moneyInSentence, readPayment, tellsDirection, type Context } from './payment';
import { labelledTable } from './tables';

export { isBankAddress } from './senders';

const MAX_ATTACHMENTS = 10;
const BALANCE = /(?:z[ůu]st|dispo|balance).{0,60}?(\d[\d .]{0,16},\d\d)/gi;

export interface NoticeEntry extends BankEntry {
  /** The balance that the notice states: two copies of one notice agree in it. */
  balance: string | null;
}

/** A mail may tell of several payments: a label that comes again starts the next one. */
function splitPayments(fields: Field[]): Field[][] {
  const blocks: Field[][] = [[]];
  for (const field of fields) {
    const block = blocks.at(-1) ?? [];
    const repeats = field.kind && block.some(one => one.label === field.label);
    if (repeats && block.some(one => one.kind === 'amount')) {
      const lastLabelled = block.findLastIndex(one => one.kind !== null);
      blocks.push([...block.splice(lastLabelled + 1), field]);
    } else block.push(field);
  }
  return blocks;
}

/** What a mail program puts above a forwarded text: only its subject and day are the bank's. */
const FORWARD_HEADER =
  /^[> *]*(?:From|Od):.*\r?\n(?:[> *]*(?:Date|Datum|Sent|Odesláno|Subject|Předmět|To|Komu|Cc|Kopie|Reply-To):.*\r?\n)+/gm;

function readText(whole: string, mail: Omit<Context, 'heading'>): NoticeEntry[] {
  let { sentOn } = mail;
  const text = whole.slice(0, 200_000).replace(FORWARD_HEADER, header => {
    sentOn = dayIn(/(?:Date|Datum|Sent|Odesláno):(.{0,80})/.exec(header)?.[1]) ?? sentOn;
    return `${/(?:Subject|Předmět):(.*)/.exec(header)?.[1] ?? ''}\n`;
  });
  const fields = readFields(text);
  const heading = fields
    .slice(
      0,
      Math.max(
        0,
        fields.findIndex(one => one.kind),
      ),
    )
    .map(one => one.value)
    .join('\n');
  const oneLiners = fields.filter(
    one => !one.kind && tellsDirection(one.value) && moneyInSentence(one.value),
  );
  const summary =
    oneLiners.length > 0 && fields.every(one => !/amount|symbol/.test(one.kind ?? ''));
  // A daily summary is dated once, in its title.
  const title = fields.findIndex(one => /ze dne/.test(one.value));
  const titled =
    title < 0
      ? null
      : dayIn(
          fields
            .slice(title, title + 2)
            .map(one => one.value)
            .join(' '),
        );
  const blocks =
    summary && (titled || oneLiners.length > 1)
      ? oneLiners.map(one => [one])
      : splitPayments(fields);
  return blocks.flatMap(block => {
    const entry = readPayment(block, { ...mail, heading, sentOn: (summary && titled) || sentOn });
    const all = block.map(one => `${one.label} ${one.value}`).join('\n');
    const balance = [...all.matchAll(BALANCE)].at(-1)?.[1];
    return entry ? [{ ...entry, balance: balance?.replace(/\D/g, '') ?? null }] : [];
  });
}

function readOwnParts(mail: ParsedMail, arrived: Date): NoticeEntry[] {
  const sent =
    mail.date && mail.date.getFullYear() < 2200 && mail.date.getFullYear() > 1999
      ? mail.date
      : arrived;
  const sentOn = formatInTimeZone(sent, 'Europe/Prague', 'yyyy-MM-dd');
  const attached = mail.attachments
    .filter(one => /^text\/(html|plain)$/.test(one.contentType) && one.content.length < 1_000_000)
    .slice(0, MAX_ATTACHMENTS);
  const hasNoSymbols = /[@.](wise|revolut)\.com$/.test(mail.from ?? '');
  const html = htmlToLines(mail.html ?? '', labelledTable);
  // Plain text loses a table's columns.
  const bodies = html === htmlToLines(mail.html ?? '') ? [mail.text, html] : [html];
  // The parts of one mail repeat each other, so the first that tells of a payment is taken.
  for (const text of [...bodies, ...attached.map(attachmentText)]) {
    const entries = readText(text, { subject: mail.subject, sentOn, hasNoSymbols });
    if (entries.length > 0) return entries;
  }
  return [];
}

/** The booked payments that a bank's e-mail tells of, also when forwarded as an attachment. */
export async function readNotice(mail: ParsedMail, arrived: Date): Promise<NoticeEntry[]> {
  const own = readOwnParts(mail, arrived);
  if (own.length > 0) return own;
  const enclosed = mail.attachments.filter(one => one.contentType === 'message/rfc822');
  const mails = await Promise.all(
    enclosed.slice(0, MAX_ATTACHMENTS).map(one => parseMail(one.content).catch(() => null)),
  );
  return mails.flatMap(one => (one ? readOwnParts(one, arrived) : []));
}
