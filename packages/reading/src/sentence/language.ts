import { UI_LANGUAGES, type Translated, type UiLanguage } from '@haler/core';
import type { WordLists } from './phrases';
import { wordKey, type Token } from './tokens';

const OWN_LETTERS: Translated<RegExp> = {
  en: /w|th|ing$|tion$/,
  cs: /[ěščřžůýáíéúňťď]|(ni|ku|ovi|ace|aci)$/,
  uk: /[іїєґ]|ння$|\p{L}['’ʼ]\p{L}/u,
  ru: /[ыэъё]|(ие|ия|ию|ой)$/,
};
const isCyrillic = (text: string) => /\p{Script=Cyrillic}/u.test(text);

/** Tells the language of a text; null when its words fit several, as "ok" or "8500" do. */
export type LanguageGuess = (tokens: readonly Token[], likely: UiLanguage) => UiLanguage | null;

/** Judges by the words that the given vocabularies know, and by each language's own letters. */
export function languageGuess(...vocabularies: Translated<WordLists>[]): LanguageGuess {
  const known = (language: UiLanguage) => {
    const lists = vocabularies
      .flatMap(vocabulary => Object.entries(vocabulary[language]))
      .filter(([section]) => !['currency', 'legalForm', 'commonName', 'label'].includes(section))
      .flatMap(([, lists]) => (typeof lists === 'string' ? lists : Object.values(lists)));
    return new Set(wordKey(lists.join(' ')).match(/\p{L}+\*?/gu));
  };
  const words = new Map(UI_LANGUAGES.map(language => [language, known(language)]));

  const score = (language: UiLanguage, { key, text, capital }: Token, i: number) => {
    const list = words.get(language);
    const hasStem = [...key.slice(0, 16)].some((_, n) => list?.has(`${key.slice(0, n + 1)}*`));
    // Names say little about the sentence around them.
    const weight = capital && i > 0 ? 0.2 : 1;
    const listed = list?.has(key) || hasStem ? Math.min(key.length, 4) / 4 : 0;
    return weight * (listed + (OWN_LETTERS[language].test(text.toLowerCase()) ? 0.6 : 0));
  };

  return (tokens, likely) => {
    const spoken = tokens.filter(token => token.kind === 'word');
    const cyrillic = spoken.filter(token => isCyrillic(token.text));
    const inCyrillic = cyrillic.length * 3 >= spoken.length && cyrillic.length > 0;
    const [first, second] = inCyrillic ? (['uk', 'ru'] as const) : (['en', 'cs'] as const);
    const lead = (inCyrillic ? cyrillic : spoken).reduce(
      (total, token, i) => total + score(first, token, i) - score(second, token, i),
      0,
    );
    if (Math.abs(lead) >= 0.45) return lead > 0 ? first : second;
    return inCyrillic ? (likely === second ? second : first) : null;
  };
}
