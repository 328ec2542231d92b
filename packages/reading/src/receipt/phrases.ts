import { fold } from '@haler/core';
import { cs } from './words/cs';
import { de } from './words/de';
import { en } from './words/en';
import { sk } from './words/sk';
import type { ReceiptWords } from './words/types';

export const LANGUAGES = [cs, sk, en, de];

/** What OCR tends to see in place of a letter. */
const MISREAD: Record<string, string> = {
  i: '[il1!]',
  l: '[li1!]',
  í: '[iltf1]',
  o: '[o0]',
  s: '[s5]',
  v: '[vu]',
  z: '[z2]',
  á: '[ae]',
  ü: '(?:u|ue|i{1,2})',
  ä: 'ae?',
};
/** The OCR model has never seen these, and drops them or puts anything in their place. */
const UNKNOWN_TO_OCR = /[čďěňřšťůžľ]/;
const SHORT = 5;

function phrasePattern(phrase: string): string {
  const letters = [...phrase.toLowerCase().replace(/[^\p{L}\d]/gu, '')];
  const patterns = letters.map(letter => {
    if (letters.length < SHORT) return fold(letter);
    return MISREAD[letter] ?? (UNKNOWN_TO_OCR.test(letter) ? '[a-z&?]?' : fold(letter));
  });
  // OCR both invents and loses spaces, so they do not count inside a phrase.
  const between = letters.length < SHORT && !phrase.includes(' ') ? '' : '[ .-]{0,2}';
  return patterns.join(between) + (phrase.endsWith('*') ? '[a-z]*' : '');
}

/** Finds any of the comma-separated phrases as whole words in folded text. */
export function phraseMatcher(list: string): RegExp {
  const phrases = list.split(', ').sort((a, b) => b.length - a.length);
  return new RegExp(`(?<![a-z])(?=[a-z0-9])(?:${phrases.map(phrasePattern).join('|')})(?![a-z])`);
}

export type Meaning = Exclude<keyof ReceiptWords, 'months'>;

const matchers = new Map<Meaning, RegExp>();

export function matcherOf(meaning: Meaning): RegExp {
  const matcher =
    matchers.get(meaning) ?? phraseMatcher(LANGUAGES.map(words => words[meaning]).join(', '));
  matchers.set(meaning, matcher);
  return matcher;
}

/** Whether folded text has a word with any of these meanings, in any language. */
export const says = (text: string, ...meanings: Meaning[]) =>
  meanings.some(meaning => matcherOf(meaning).test(text));
