import { fold } from '@haler/core';

export interface Token {
  text: string;
  /** What the vocabulary is compared with: lower case, no diacritics, no apostrophes. */
  key: string;
  /** A `code` is digits joined by slashes, hyphens or a colon: a date, a range, a reference. */
  kind: 'word' | 'number' | 'code' | 'email' | 'sign';
  start: number;
  end: number;
  /** No space stands before it. */
  glued: boolean;
  /** A full stop follows: an abbreviation, an ordinal or the end of a sentence. */
  dot: boolean;
  capital: boolean;
  /** The key is what a mistyped word of an amount probably meant. */
  guessed?: boolean;
}

const TOKEN = new RegExp(
  [
    String.raw`(?<email>\p{L}[\w.+-]{0,63}@\p{L}[\w-]{0,62}(?:\.[\w-]{2,63}){1,5})`,
    String.raw`(?<code>\d{0,3}[½¼¾]|\d{1,2}h[0-5]\d(?![\d\p{L}])|\d{1,10}(?:[-/]\d{1,10})+|\d{1,2}:\d\d(?!\d))`,
    String.raw`(?<number>\d+(?:[.,'’]\d+)*(?:[.,][-–]+)?)`,
    String.raw`(?<word>[mм][23²³](?!\d)|\p{L}[\p{L}\p{M}]*(?:['’ʼ\x60]\p{L}+)*)`,
    String.raw`(?<sign>[\p{P}\p{Sc}\p{Sm}№\n])`,
  ]
    .join('|')
    .replace(/^.*$/s, '(?:$&)(?<dot>(?<=[\\p{L}\\d])\\.)?'),
  'gu',
);
const KINDS = ['email', 'code', 'number', 'word', 'sign'] as const;

export const wordKey = (text: string) => fold(text.replace(/['’ʼ`]/g, ''));

/** Splits text into words, numbers and signs. Emoji are dropped. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { groups = {}, index: start, 0: whole } of text.matchAll(TOKEN)) {
    const kind = KINDS.find(one => groups[one] !== undefined) ?? 'sign';
    const written = groups[kind] ?? whole;
    tokens.push({
      text: written,
      key: kind === 'word' ? wordKey(written) : written.replace(/[–—−]/g, '-'),
      kind,
      start,
      end: start + whole.length,
      glued: tokens.at(-1)?.end === start,
      dot: groups.dot !== undefined,
      capital: /^\p{Lu}/u.test(written),
    });
  }
  return tokens;
}
