/** Languages of the app, the bot and mail to users. */
export const UI_LANGUAGES = ['en', 'cs', 'uk', 'ru'] as const;
export type UiLanguage = (typeof UI_LANGUAGES)[number];

/** Languages of printed documents; `bilingual` is Czech with English. */
export const DOCUMENT_LANGUAGES = ['cs', 'en', 'de', 'sk', 'bilingual'] as const;
export type DocumentLanguage = (typeof DOCUMENT_LANGUAGES)[number];

/** Every language that we write dates, money or mail in. */
export const LOCALES = ['en', 'cs', 'uk', 'ru', 'de', 'sk'] as const;
export type Locale = (typeof LOCALES)[number];

/** One value in each of the app's languages; leaving one out is a type error. */
export type Translated<T = string> = Record<UiLanguage, T>;

export const isUiLanguage = (code: unknown): code is UiLanguage =>
  UI_LANGUAGES.some(one => one === code);

/** The form of a word after a whole number: one, few (2 to 4) and many. English needs two. */
export function plural(
  locale: Locale,
  count: number,
  one: string,
  few: string,
  many = few,
): string {
  const size = Math.abs(count);
  const eastSlavic = locale === 'uk' || locale === 'ru';
  const decisive = eastSlavic && Math.floor(size / 10) % 10 !== 1 ? size % 10 : size;
  if (decisive === 1) return one;
  return decisive >= 2 && decisive <= 4 ? few : many;
}

/** Fills each `{name}` of a text. Values are never read as placeholders themselves. */
export const fill = (text: string, values: Readonly<Record<string, string | number>> = {}) =>
  text.replace(/\{(\w+)\}/g, (placeholder, name: string) =>
    Object.prototype.hasOwnProperty.call(values, name) ? String(values[name]) : placeholder,
  );
