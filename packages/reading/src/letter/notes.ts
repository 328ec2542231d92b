// The user's English notes, clause by clause. A clause counts as a usual answer only when every
// word of it is accounted for, so a "not" or an extra fact can never be dropped unseen.
import { isDay, makeDay, monthName, parseAmount, yearOf, type Day, type Minor } from '@haler/core';

export type Answer =
  | 'moreTime'
  | 'alreadyPaid'
  | 'attached'
  | 'payLater'
  | 'instalments'
  | 'objection'
  | 'ill'
  | 'abroad'
  | 'awaitingDocuments';

export interface Note {
  text: string;
  /** Null for free text, which must be translated. */
  answer: Answer | null;
  date: Day | null;
  amount: Minor | null;
  days: number | null;
  /** What is attached, in Czech and in English. */
  papers: [czech: string, english: string][];
  /** It followed "because". */
  isReason: boolean;
}

// prettier-ignore
const PAPERS: readonly [RegExp, czech: string, english: string][] = [
  [/(?:proof|confirmation) of (?:the )?payment|payment (?:proof|confirmation)/, 'doklad o úhradě', 'proof of payment'],
  [/bank statement/, 'výpis z účtu', 'a bank statement'],
  [/(?:lease|rental|tenancy) (?:agreement|contract)|\blease\b/, 'nájemní smlouvu', 'the lease'],
  [/(?:owner|landlord)'?s consent/, 'souhlas vlastníka', 'the owner’s consent'],
  [/\binvoices\b/, 'faktury', 'the invoices'],
  [/\binvoice\b/, 'fakturu', 'the invoice'],
  [/\breceipts\b/, 'účtenky', 'the receipts'],
  [/\b(?:contract|agreement)\b/, 'smlouvu', 'the contract'],
];

const WE = "(?:(?:i|we)(?:'ve|'m|'re|'d|'ll| have| am| are| will| would)? )?";
const WANT = `${WE}(?:(?:need|want|like|request(?:ing)?|ask(?:ing)?)(?: to)?(?: ask)?(?: for)? |(?:can|could|may) (?:i|we|you) (?:have |get )?)?(?:give (?:me|us) )?`;
const IT =
  '(?: (?:it|this|that|everything|(?:the|this) (?:full )?(?:amount|fine|tax|debt|penalty|premium|arrears)))?(?: of)?(?: AMOUNT)?(?: in full)?';
const UNTIL = '(?: (?:until|till|to|by|on) DATE)?';
const DOCUMENTS =
  '(?:(?:all |the |my |our |a |an |requested |copy of |copies of )*(?:documents?|files?|papers|it|them|PAPER)(?: you (?:asked for|requested))?(?:,? and |, )?)+';

const ANSWERS = (
  [
    [
      'moreTime',
      `${WANT}(?:(?:some |a bit |a little )?more time|an extension(?: of the deadline)?|extension|extend the deadline)(?: (?:of|by) DAYS)?(?: to (?:answer|reply|respond))?,?${UNTIL}|${WANT}(?:another DAYS|DAYS more)`,
    ],
    [
      'alreadyPaid',
      `(?:${WE}(?:already )?paid${IT}|(?:it|this|the (?:amount|fine|tax|debt)|AMOUNT) (?:was|is|has been) (?:already )?paid(?: in full)?)(?: already)?(?: on DATE)?`,
    ],
    [
      'attached',
      `${DOCUMENTS} (?:is |are )?(?:attached|enclosed)|${WE}(?:attach(?:ed|ing)?|enclos(?:e|ed|ing)|sending|find attached|see attached)(?: is| are)?(?: ${DOCUMENTS})?`,
    ],
    ['instalments', `${WANT}(?:pay${IT} (?:in|by) )?instal?lments`],
    [
      'payLater',
      `${WANT}(?:can (?:only )?)?(?:pay${IT}(?: later,?${UNTIL}| (?:by|on) DATE)|(?:(?:postpone|defer) (?:the )?payment|more time to pay),?${UNTIL})`,
    ],
    [
      'objection',
      `${WANT}(?:(?:file |lodge )?(?:an )?(?:objection|appeal)|object|disagree|(?:do not|don't) agree)(?: (?:to|with|against))?(?: (?:it|this|(?:the|this) (?:decision|order|payment order|fine|assessment|claim)))?`,
    ],
    ['ill', "(?:i am|i'm|i was|i have been) (?:ill|sick)|(?:of )?illness"],
    ['abroad', `${WE}(?:was |were )?abroad`],
    ['awaitingDocuments', `${WE}(?:still )?waiting for (?:the )?documents`],
  ] as const
).map(([answer, pattern]) => [answer, new RegExp(`^(?:${pattern})$`)] as const);

const MONTHS = Array.from({ length: 12 }, (_, index) => monthName(index + 1, 'en').toLowerCase());
const MONTH = `(${MONTHS.map(name => `${name.slice(0, 3)}(?:${name.slice(3)})?`).join('|')})\\b`;
const DATES = [
  [
    new RegExp(`\\b(?:the )?(\\d{1,2})(?:st|nd|rd|th)? (?:of )?${MONTH}(?:,? (20\\d\\d))?`),
    1,
    2,
    3,
  ],
  [new RegExp(`\\b${MONTH} (\\d{1,2})(?:st|nd|rd|th)?\\b(?:,? (20\\d\\d))?`), 2, 1, 3],
  [/\b(\d{1,2})\. ?(\d{1,2})\.(?: ?(20\d\d))?/, 1, 2, 3],
  [/\b(20\d\d)-(\d\d)-(\d\d)\b/, 3, 2, 1],
] as const;
// A figure is tried from its first digit only, or a long one would be read again from each.
const AMOUNT =
  /(?:czk|kč) ?(\d(?:[\d ,.]*\d)?)|(?=\d)(?<!\d[ ,.]*)(\d(?:[\d ,.]*\d)?) ?(?:czk|kč|crowns)/;

function takeDate(words: string, today: Day, past: boolean) {
  for (const [pattern, dateAt, monthAt, yearAt] of DATES) {
    const match = pattern.exec(words);
    if (!match) continue;
    const month =
      Number(match[monthAt]) || MONTHS.findIndex(name => name.startsWith(match[monthAt] ?? '')) + 1;
    const inYear = (year: number) => makeDay(year, month, Number(match[dateAt]));
    let date = inYear(Number(match[yearAt] ?? yearOf(today)));
    if (!match[yearAt] && (past ? date > today : date < today))
      date = inYear(yearOf(today) + (past ? -1 : 1));
    if (isDay(date)) return { date, rest: words.replace(pattern, 'DATE') };
  }
  return { date: null, rest: words };
}

const LONGEST_USUAL_ANSWER = 160;

function readClause(text: string, today: Day, isReason: boolean): Note {
  const words = text
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/^(?:please|sorry|also),? |,? please$/g, '');
  const { date, rest: dated } = takeDate(words, today, /\bpaid\b/.test(words));
  const money = AMOUNT.exec(dated);
  const amount = money && parseAmount(money[1] ?? money[2] ?? '');
  let rest = amount ? dated.replace(AMOUNT, 'AMOUNT') : dated;
  const span = /(\d{1,3}) (more )?(day|week)s?/.exec(rest);
  if (span) rest = rest.replace(span[0], span[2] ? 'DAYS more' : 'DAYS');
  const papers: Note['papers'] = [];
  for (const [pattern, czech, english] of PAPERS) {
    if (pattern.test(rest)) papers.push([czech, english]);
    rest = rest.replace(pattern, 'PAPER');
  }
  const usual =
    text.length > LONGEST_USUAL_ANSWER
      ? undefined
      : ANSWERS.find(([, pattern]) => pattern.test(rest));
  const days = span && Number(span[1]) * (span[3] === 'week' ? 7 : 1);
  return { text, answer: usual?.[0] ?? null, date, amount, days, papers, isReason };
}

function readSentence(sentence: string, today: Day): Note[] {
  const whole = readClause(sentence, today, false);
  if (whole.answer) return [whole];
  const cut = /,? because /i.exec(sentence);
  const main = cut ? sentence.slice(0, cut.index) : sentence;
  const first = readClause(main, today, false);
  const parts = first.answer
    ? [first]
    : main.split(/,? and |, (?!20\d\d)/i).map(part => readClause(part, today, false));
  // Free text is translated as the whole sentence that it was.
  if (parts.some(part => !part.answer)) return [whole];
  return cut
    ? [...parts, readClause(sentence.slice(cut.index + cut[0].length), today, true)]
    : parts;
}

export const readNotes = (notes: string, today: Day): Note[] =>
  notes
    .split(/\n|; |(?<=[.!?]) +(?=\p{L})/u)
    .map(sentence =>
      sentence
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/^[-•*] /, '')
        .replace(/(?<!\d\. ?\d{1,2})[.!?]$/, ''),
    )
    .filter(Boolean)
    .flatMap(sentence => readSentence(sentence, today));
