import {
  hasValidIcoCheckDigit,
  normalizeDic,
  normalizeEuVatNumber,
  normalizeIco,
} from '../identifiers';
import { fold, foldedWords } from '../text';

export interface NameQuery {
  name: string;
  town?: string;
}

export type RegisterQuery =
  | { kind: 'tooShort' }
  | { kind: 'ico'; number: string }
  /** A DIČ that is not `CZ` + IČO: a person's, or a VAT group's. */
  | { kind: 'dic'; number: string }
  | { kind: 'euVat'; number: string }
  /** Readings to try in order, until one finds something. */
  | { kind: 'name'; readings: NameQuery[] };

const MIN_LETTERS = 3;
const LABEL = /^(?:i[čc] ?dph|i[čc]o?|di[čc]|vat(?: id| no\.?)?)[\s:.]*(?=(?:[a-z]{2,4} ?)?\d)/i;
const LEGAL_ENDING =
  /^(sro|spolsro|as|vos|ks|zs|ops|zu|sp|se|po|spolek|druzstvo|akciovaspolecnost|prispevkovaorganizace|vlikvidaci)+$/;

function readNumber(text: string): RegisterQuery | null {
  const ico = normalizeIco(text);
  if (ico) {
    // Half of an IČO is not worth a call, but a few real short ones fail the check digit.
    const digits = text.replace(/\s/g, '').length;
    const complete = digits >= 6 || (digits >= 3 && hasValidIcoCheckDigit(ico));
    return complete ? { kind: 'ico', number: ico } : { kind: 'tooShort' };
  }
  const dic = normalizeDic(text);
  if (dic) {
    return dic.length === 10 ? { kind: 'ico', number: dic.slice(2) } : { kind: 'dic', number: dic };
  }
  if (/^CZ[\s\d]*$/i.test(text)) return { kind: 'tooShort' };
  // "Studio 54" and "Best 2000" begin like VAT numbers; the shortest real ones have five digits.
  const vatNumber = normalizeEuVatNumber(text);
  return vatNumber && /^[A-Z]{2,4}\d/.test(vatNumber) && vatNumber.replace(/\D/g, '').length >= 5
    ? { kind: 'euVat', number: vatNumber }
    : null;
}

const letterCount = (text: string) => foldedWords(text).join('').length;

function withTown(text: string, at: number): NameQuery[] {
  const name = text.slice(0, Math.max(at, 0)).trim();
  const town = text.slice(at + 1).trim();
  const isEnding = LEGAL_ENDING.test(foldedWords(town).join(''));
  return letterCount(name) >= MIN_LETTERS && letterCount(town) >= 2 && !isEnding
    ? [{ name, town }]
    : [];
}

/** What was typed into a search field: a number of any kind, or a name, maybe with a town. */
export function readRegisterQuery(typed: string): RegisterQuery {
  const text = typed.replace(/\s+/g, ' ').replace(/^[ ,]+|[ ,]+$/g, '');
  const number = readNumber(text.replace(LABEL, ''));
  if (number) return number;
  if (letterCount(text) < MIN_LETTERS) return { kind: 'tooShort' };
  const whole = { name: text };
  const readings = text.includes(',')
    ? [...withTown(text, text.lastIndexOf(',')), whole]
    : [whole, ...withTown(text, text.lastIndexOf(' '))];
  return { kind: 'name', readings };
}

interface Searchable {
  name: string;
  ico?: string | null;
  dic?: string | null;
  email?: string | null;
  address?: { city: string };
}

/** The text that a saved customer is found by, on the server and on a phone that is offline. */
export const searchText = ({ name, ico, dic, email, address }: Searchable) =>
  foldedWords([name, ico, dic, email, address?.city].join(' ')).join(' ');

/** The pieces that must all occur in `searchText`. */
export function searchTerms(typed: string): string[] {
  const query = readRegisterQuery(typed);
  if (!('number' in query)) return foldedWords(typed);
  return [query.kind === 'ico' ? query.number.replace(/^0+/, '') : fold(query.number)];
}
