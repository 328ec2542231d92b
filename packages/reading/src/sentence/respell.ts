import type { Phrases } from './phrases';
import { isTypoOf } from './spelling';
import { wordKey, type Token } from './tokens';
import { WORD_LISTS, WORDS } from './words';

const LISTS = Object.values(WORD_LISTS);
const wordsOf = (lists: string[]) => wordKey(lists.join(' ')).match(/\p{L}+/gu) ?? [];
const KEYWORDS: string[] = wordsOf(LISTS.map(words => words.spelling));
const AFTER_NUMBER = wordsOf(LISTS.map(words => words.spellingAfterNumber));
const NUMBERS = wordsOf(LISTS.flatMap(words => Object.values(words.number))).filter(
  word => word.length >= 4,
);
const KNOWN = new Set(
  wordsOf(
    LISTS.flatMap(words => Object.values(words)).flatMap(lists =>
      typeof lists === 'string' ? lists : Object.values(lists),
    ),
  ),
);

const isIn = (phrases: Phrases<unknown>, token: Token | undefined) =>
  token !== undefined &&
  token.key.length > 1 &&
  phrases.match(i => (i === 0 ? token.key : null), 0, 'en') !== null;

/** "Invocie". Another ending is grammar, not a slip. */
function keywordFor({ key }: Token): string | undefined {
  if (key.length < 6 || KEYWORDS.includes(key)) return undefined;
  return KEYWORDS.find(
    word =>
      key[0] === word[0] &&
      (!key.startsWith(word.slice(0, -1)) || key === word.slice(0, -1)) &&
      (word.length < 9 || key.at(-1) === word.at(-1)) &&
      isTypoOf(key, word, 1),
  );
}

/** "Twleve thousand", "500 eruo": only its neighbours show that a word belongs to an amount. */
function amountWordFor({ key }: Token, before?: Token, after?: Token): string | undefined {
  if (key.length < 3 || KNOWN.has(key)) return undefined;
  const counted = before?.kind === 'number' || isIn(WORDS.number, before);
  const counts =
    isIn(WORDS.scale, after) ||
    (key.length >= 5 && !counted && (isIn(WORDS.unit, after) || isIn(WORDS.currency, after))) ||
    (key.length >= 6 && isIn(WORDS.scale, before));
  const candidates = [
    ...(key.length >= 4 && (counted || isIn(WORDS.scale, before)) ? AFTER_NUMBER : []),
    ...(counts ? NUMBERS : []),
  ];
  return candidates.find(word => key[0] === word[0] && isTypoOf(key, word, 1));
}

/** Repairs mistyped keywords. A repair that changes an amount is marked as a guess. */
export function respell(tokens: readonly Token[]): Token[] {
  const repaired: Token[] = [];
  tokens.forEach((token, i) => {
    if (token.kind !== 'word') return repaired.push(token);
    // "Yeees"; "ooo" and "www" are words of their own.
    const drawnOut = /^(.)\1*$/.test(token.key) ? token.key : token.key.replace(/(.)\1{2,}/g, '$1');
    const keyword = drawnOut === token.key ? keywordFor(token) : drawnOut;
    const guess = keyword ? undefined : amountWordFor(token, repaired[i - 1], tokens[i + 1]);
    return repaired.push({ ...token, key: keyword ?? guess ?? token.key, guessed: Boolean(guess) });
  });
  return repaired;
}
