import type { Span } from '@haler/core/deadlines';
import type { Purpose } from './terms';
import { passage, type Passage } from './text';

export const LETTER_KINDS = [
  'fix-defects',
  'assessment',
  'arrears',
  'control-statement',
  'request',
  'court-payment-order',
  'enforcement',
  'traffic-fine',
  'penalty-order',
  'decision',
  'audit',
  'creditor-demand',
  'information',
  'unknown',
] as const;
export type LetterKind = (typeof LETTER_KINDS)[number];

interface Title {
  title: RegExp;
  kind: LetterKind;
  /** The period that the law gives, for a letter in which we could read none. */
  usual?: Span & { from: 'delivery' | 'arrival'; purpose: Purpose };
}

const days = (count: number, purpose: Purpose, from: 'delivery' | 'arrival' = 'delivery') =>
  ({ count, unit: 'days', from, purpose }) as const;

// The first match wins, so the particular comes before the general.
const TITLES: readonly Title[] = [
  {
    title: /^vyzva k podani kontrolniho hlaseni/,
    kind: 'control-statement',
    usual: days(5, 'act'),
  },
  {
    title: /^vyzva.{0,90}kontrolni\w* hlaseni|^vyzva ke zmene, doplneni/,
    kind: 'control-statement',
    usual: days(17, 'act', 'arrival'),
  },
  {
    title:
      /^(?:vyzva|usneseni).{0,30}(?:odstraneni (?:vad|nedostatk|zavad)|doplneni (?:podani|zadosti|ohlaseni))/,
    kind: 'fix-defects',
  },
  {
    title: /^(?:elektronicky |evropsky )?platebni rozkaz/,
    kind: 'court-payment-order',
    usual: days(15, 'payOrObject'),
  },
  { title: /^(?:vyzva|zadost).{0,30}soucinnost/, kind: 'request' },
  {
    title: /^vyzva k\w? (?:dobrovolnemu )?splneni vymahane/,
    kind: 'enforcement',
    usual: days(30, 'pay'),
  },
  { title: /^exekucni prikaz|^(?:vyrozumeni|oznameni) o zahajeni exekuce/, kind: 'enforcement' },
  {
    title: /^vyzva.{0,50}(?:urcene castky|provozovatel)/,
    kind: 'traffic-fine',
    usual: days(15, 'pay'),
  },
  { title: /^(?:dodatecny )?platebni vymer/, kind: 'assessment', usual: days(15, 'payOrObject') },
  { title: /^vykaz nedoplatku/, kind: 'arrears', usual: days(8, 'payOrObject') },
  { title: /^predzalobni/, kind: 'creditor-demand' },
  {
    title:
      /^(?:vyrozumeni|oznameni|upozorneni|vyzva).{0,40}(?:nedoplat|dluh|dluzn)|^upominka|^vyzva k\w? (?:uhrade|uhrazeni|zaplaceni)/,
    kind: 'arrears',
  },
  { title: /^prikaz\b/, kind: 'penalty-order', usual: days(8, 'object') },
  { title: /^protokol o kontrole/, kind: 'audit', usual: days(15, 'object') },
  { title: /^oznameni o (?:zahajeni )?(?:danove )?kontrol/, kind: 'audit' },
  { title: /^(?:rozhodnuti|rozsudek|usneseni)\b/, kind: 'decision' },
  { title: /^(?:opakovana )?(?:vyzva|zadost|predvolani)\b|^oznameni o zahajeni/, kind: 'request' },
  {
    title: /^(?:informace|potvrzeni|sdeleni|oznameni|vyrozumeni|osvedceni|vypis|upozorneni)\b/,
    kind: 'information',
  },
];

const ASKS =
  /vyzyva|zadame|\bzada\b|\babyste\b|uklada|jste povin|uhradte|zaplatte|dolozte|zaslete|predlozte|podejte/;

/** Text from a PDF has no empty lines, so a heading is known by its own shape. */
function headingsOf(text: string): Passage[] {
  const lines = text
    .split('\n')
    .map(line =>
      line
        .trim()
        .replace(/ +/g, ' ')
        .replace(/^v[eě]c: ?/i, ''),
    )
    .filter(Boolean);
  return lines.flatMap((line, index) => {
    if (line.length > 200 || !/^\p{Lu}/u.test(line) || /\p{Ll}{3}\.$/u.test(line)) return [];
    const next = lines[index + 1]?.slice(0, 200) ?? '';
    const runsOn = /^\p{Ll}/u.test(next) && !/^[cč]\. ?j/.test(next);
    const isProse = runsOn && line.length > 60 && !/^\p{Lu}{4}/u.test(line);
    return isProse
      ? []
      : [passage(line.length < 12 || (runsOn && !next.includes('.')) ? `${line} ${next}` : line)];
  });
}

/** The kind by the letter's title, else by the envelope's subject, else by whether it asks for anything. */
export function findKind(text: string, sentences: readonly Passage[], subject: Passage) {
  const asks = sentences.some(({ plain }) => ASKS.test(plain));
  for (const heading of [...headingsOf(text), subject]) {
    const match = TITLES.find(({ title }) => title.test(heading.plain));
    if (!match) continue;
    const kind = match.kind === 'information' && asks ? 'request' : match.kind;
    return { kind, title: heading.text, usual: match.usual };
  }
  const informs = sentences.some(({ plain }) =>
    /informativni|neni (?:treba|nutne).{0,20}(?:odpov|reagov)/.test(plain),
  );
  const kind: LetterKind = asks ? 'request' : informs ? 'information' : 'unknown';
  return { kind, title: null, usual: undefined };
}

export const TOPICS = [
  'vat',
  'incomeTax',
  'social',
  'health',
  'trade',
  'employment',
  'statistics',
  'localFee',
  'vehicle',
  'building',
] as const;
export type Topic = (typeof TOPICS)[number];

const TOPIC_WORDS: Record<Topic, RegExp> = {
  vat: /z pridane hodnoty|\bdph\b/,
  incomeTax: /\bdan[ie]? z prijmu/,
  social: /socialni\w* zabezpeceni|duchodove\w* pojisteni/,
  health: /zdravotni\w* pojist/,
  trade: /zivnostensk/,
  employment: /inspektorat prace|urad prace/,
  statistics: /statistick/,
  localFee: /mistni\w* poplat/,
  vehicle: /provozovatel\w* (?:\w+ )?vozidla/,
  building: /stavebni urad/,
};

export const findTopic = (plain: string): Topic | null =>
  TOPICS.find(topic => TOPIC_WORDS[topic].test(plain)) ?? null;
