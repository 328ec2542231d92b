import type { ParsedMail } from '@haler/formats/mail';

const MOST_LINES = 500;
const LONGEST_MARK = 300;

const FORWARD = /^\s*(fwd?|wg|tr|пересл\p{L}*)\s*:/iu;
const REPLY = /^\s*(re|aw|odp|відп|отв|ответ)\s*(\[\d+\])?:/iu;

/** Everything below one of these is someone else's, though no ">" marks it. */
const OTHERS_BELOW = [
  /^-{2,}\s*\p{L}[\p{L} -]*-{2,}$/u,
  /^_{8,}$/,
  /^(begin forwarded message|začátek přeposlané zprávy|початок (переадресованого|пересланого) \p{L}+|начало переадресованного \p{L}+):$/iu,
  /^\*?(from|od|von|від|от)( кого)?:\*? .*(@|haler)/iu,
];
/** "On Monday, X <x@y> wrote:" in any language has an address, or a time, and ends in a colon. */
const ATTRIBUTION =
  /(<\s?\S+@\S+>.{0,30}|\d[:.]\d\d.*(wrote|napsal\S*|schrieb|пише|пишет|написав\S*|написал\S*).{0,60}):$/iu;
const ATTRIBUTION_START = /^(on|dne|am|\p{L}{2},?) .*\d{4}.*\d:\d\d/iu;

const GREETING =
  /^(hi|hello|hey|ahoj|dobrý den|привіт|добрий день|привет|здравствуйте)( haler\p{L}*)?[,!.]?$/iu;
const CLOSING =
  /^(--|(best|kind|warm) regards,?|regards,?|(best|cheers|thanks|thank you|díky|děkuji|дякую|спасибо),|(s pozdravem|з повагою|с уважением)(?!\p{L}).*|(sent from|get outlook for|odesláno z|надіслано з|отправлено (с|из)) .*)$/iu;
const POSTSCRIPT =
  /^(p\.? ?s|п\.? ?с|з\.?ы|but|wait|actually|ale|jen|vlastně|але|тільки|но|только)(?!\p{L})/iu;

const isQuoted = (line = '') => line.startsWith('>');
const matches = (pattern: RegExp, line: string) => line.length < LONGEST_MARK && pattern.test(line);

/** The lines outside quotations, also those below or between them, and whether any was found. */
function withoutQuotations(lines: string[]) {
  const own: string[] = [];
  let quotes = false;
  for (const [i, line] of lines.entries()) {
    if (isQuoted(line)) {
      quotes = true;
      continue;
    }
    if (OTHERS_BELOW.some(mark => matches(mark, line))) return { own, quotes: true };
    // A long attribution is wrapped over two lines.
    const before = own.at(-1) ?? '';
    const wrapped = matches(ATTRIBUTION_START, before) && matches(ATTRIBUTION, `${before} ${line}`);
    if (wrapped) own.pop();
    if (!wrapped && !matches(ATTRIBUTION, line)) own.push(line);
    else if (!isQuoted(lines[i + 1])) return { own, quotes: true };
  }
  return { own, quotes };
}

/** What the sender wrote: no quotation, forwarded text, greeting or signature. */
export function ownWords({ subject, text }: Pick<ParsedMail, 'subject' | 'text'>): string {
  const lines = text
    .split(/\r?\n/, MOST_LINES)
    .map(line => line.trim())
    .filter(Boolean);
  const { own, quotes } = withoutQuotations(lines);
  // With no mark of where a forwarded text begins, none of it can be told to be the sender's.
  if (FORWARD.test(subject) && !quotes) return '';
  if (own.length > 1 && GREETING.test(own[0] ?? '')) own.shift();
  const closing = own.findIndex(line => matches(CLOSING, line));
  if (closing >= 0) {
    // A postscript may take back the yes above it.
    const postscript = own.findIndex((line, i) => i > closing && POSTSCRIPT.test(line));
    own.splice(closing, postscript < 0 ? own.length : postscript - closing);
  }
  const isOwnSubject = !FORWARD.test(subject) && !REPLY.test(subject);
  return own.join(' ') || (isOwnSubject ? subject : '');
}
