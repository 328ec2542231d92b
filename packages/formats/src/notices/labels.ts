import { fold } from '@haler/core';
import { oneLine } from '../text';

// Labels without case and diacritics. Within a kind, earlier ones win.
const LABELS = {
  amount: [
    'castka v mene uctu',
    'amount in account currency',
    'zauctovana castka',
    'castka a mena',
    'castka (?:platby|transakce|uhrady)',
    'vyse (?:platby|uhrady|transakce)',
    'castka',
    'objem',
    'suma',
    'realizovano',
    'amount(?: received| sent| paid| credited| debited)?',
    '(?:prijata|pripsana|odeslana|odepsana) castka',
    '(?:payment|transaction) amount',
    'castka v mene (?:transakce|platby)',
  ],
  currency: ['mena uctu', 'mena', 'currency'],
  symbol: ['variabilni symbol', 'var\\.? ?symb(?:ol|\\.)', 'variable (?:symbol|code)', 'vs'],
  date: [
    'datum (?:za)?uctovani',
    'zauctovano(?: dne)?',
    '(?:booking|posting) date',
    '(?:booked|posted)(?: on)?',
    'datum (?:a cas|transakce|platby|provedeni|pohybu|pripsani|uhrady|zpracovani)',
    'datum (?:splatnosti|valuty)',
    'datum',
    'dne(?= ?:)',
    'date and time',
    '(?:transaction |value |payment |due )?date',
  ],
  direction: [
    'smer(?: platby| uhrady| transakce)?',
    'direction',
    'typ(?: pohybu| platby| transakce)?',
    '(?:transaction |payment )?type',
  ],
  id: ['kod transakce', 'id (?:transakce|pohybu)', 'transaction id'],
  ownAccount: [
    '(?:prijem|vydaj) na konte',
    'cislo vaseho uctu',
    'vas ucet',
    'zmena na uctu',
    'cislo uctu',
    'ucet',
    'account(?: number)?',
  ],
  counterAccount: [
    '(?:cislo uctu|ucet) (?:protistrany|platce)',
    'cislo protiuctu',
    'protiucet',
    'protistrana',
    'counterparty account',
  ],
  fromAccount: ['z uctu', 'from account'],
  toAccount: ['na ucet', 'to account'],
  counterparty: [
    '(?:nazev|jmeno) (?:protistrany|protiuctu|platce)',
    'platce',
    'odesilatel',
    'payer',
  ],
  message: [
    'zprava(?: pro prijemce| prijemci)?',
    'popis(?: platby| transakce)?',
    'poznamka',
    'us',
    'av',
    'message',
    'description',
    'details?',
  ],
  reference: ['(?:payment )?reference'],
  balance: ['(?:\\w+ )?zustatek[a-z ]{0,40}(?=:|$)', '(?:\\w+ )?balance'],
  other: [
    '(?:konstantni|specificky|constant|specific) symbol',
    'ks',
    'ss',
    'banka protistrany',
    'id pokynu',
    'poplatek',
    'kurz',
  ],
};

export type LabelKind = keyof typeof LABELS;

export interface Field {
  /** Null for a line of running text. */
  kind: LabelKind | null;
  /** Lower is better within a kind. */
  rank: number;
  label: string;
  value: string;
}

const PATTERNS = Object.entries(LABELS).flatMap(([kind, labels]) =>
  labels.map((label, rank) => ({
    kind: kind as LabelKind,
    rank,
    pattern: RegExp(`^(${label})( \\([a-z]{2,3}\\))?(?: ?(?::|\\.{3,}) ?|$| (?=[-+]? ?\\d))`),
  })),
);

function toField(line: string): Field {
  const folded = [...line].map(letter => fold(letter)[0] ?? ' ').join('');
  for (const { kind, rank, pattern } of PATTERNS) {
    const [whole, label, unit = ''] = pattern.exec(folded) ?? [];
    if (!whole || !label) continue;
    const value = line.slice(whole.length).trim();
    const field = { kind, rank, label, value: value && value + unit.replace(/[()]/g, '') };
    // A sentence may start like a label: "Na účet 19/0100 jsme Vám připsali…".
    const isSentence = !/[:.] ?$/.test(whole) && value.split(/ \p{Ll}{2}/u).length > 3;
    if (!isSentence || isPayers(field)) return field;
  }
  return { kind: null, rank: 0, label: '', value: line };
}

export function isLabel(text: string): boolean {
  const { kind, value } = toField(text.slice(0, 100));
  return kind !== null && !value;
}

/** The payer writes these, so nothing in them may count as the bank's own label. */
const isPayers = (field: Field) => field.kind === 'message' || field.kind === 'counterparty';

/** Some banks run several labels into one line: "VS: 1 - datum: 18.11.2026". */
function splitLine(line: string): Field[] {
  const [first = '', ...rest] = line.split(/ - (?=[\p{L} ]{2,40}:)/u);
  const field = toField(first);
  if (field.kind === null || field.kind === 'reference' || isPayers(field)) return [toField(line)];
  return rest.length > 0 ? [field, ...splitLine(rest.join(' - '))] : [field];
}

/** The labelled values of a text, in order. A value follows its label, or is on the next line. */
export function readFields(text: string): Field[] {
  const lines = text
    .split(/\r\n|\r|\n/, 2000)
    .map(line =>
      oneLine(line.slice(0, 1000).replace(/\*(?!\*)(?<!\*\*)/g, '')).replace(
        /^(?:> ?)*(?:[-•] (?=\p{L}))?/u,
        '',
      ),
    )
    .filter(Boolean);
  const fields: Field[] = [];
  let waiting: Field | undefined;
  for (const line of lines) {
    const found = splitLine(line);
    const [first] = found;
    // In a layout of labels above values, what follows the payer's label is the payer's text.
    const payersText = waiting && isPayers(waiting) && first?.value;
    if (waiting && (first?.kind === null || payersText)) {
      waiting.value = line;
      waiting = undefined;
      continue;
    }
    fields.push(...found);
    const last = found.at(-1);
    waiting =
      last?.kind && !last.value && !(isPayers(last) && line.endsWith(':')) ? last : undefined;
  }
  return fields;
}
