import { languageGuess } from '../language';
import { compile } from '../phrases';
import { isTypoOf } from '../spelling';
import { wordKey, type Token } from '../tokens';
import { cs } from './cs';
import { en } from './en';
import { ru } from './ru';
import { uk } from './uk';

export const WORD_LISTS = { en, cs, uk, ru };
export const WORDS = compile(WORD_LISTS);
export const guessLanguage = languageGuess(WORD_LISTS);

const KEYWORDS = Object.values(WORD_LISTS).flatMap(words => wordKey(words.spelling).split(' '));

/** Repairs a mistyped keyword: "invocie". Another ending is grammar, not a slip. */
export function respell(token: Token): Token {
  const { key } = token;
  if (token.kind !== 'word' || key.length < 6 || KEYWORDS.includes(key)) return token;
  const meant = KEYWORDS.find(
    word =>
      key[0] === word[0] &&
      (!key.startsWith(word.slice(0, -1)) || key === word.slice(0, -1)) &&
      (word.length < 9 || key.at(-1) === word.at(-1)) &&
      isTypoOf(key, word, 1),
  );
  return meant ? { ...token, key: meant } : token;
}
