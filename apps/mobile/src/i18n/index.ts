import { isUiLanguage, type UiLanguage } from '@haler/core';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import english from './locales/en';

export const LANGUAGE_NAMES: Record<UiLanguage, string> = {
  en: 'English',
  cs: 'Čeština',
  uk: 'Українська',
  ru: 'Русский',
};

const OTHER_TEXTS = {
  cs: () => import('./locales/cs'),
  uk: () => import('./locales/uk'),
  ru: () => import('./locales/ru'),
};

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: english },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): UiLanguage =>
  isUiLanguage(i18next.language) ? i18next.language : 'en';

export async function showLanguage(language: UiLanguage) {
  if (language !== 'en' && !i18next.hasResourceBundle(language, 'common')) {
    const texts = (await OTHER_TEXTS[language]()).default;
    for (const [area, bundle] of Object.entries(texts))
      i18next.addResourceBundle(language, area, bundle);
  }
  if (language !== i18next.language) await i18next.changeLanguage(language);
}

type Leaves<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string ? Key : `${Key}.${Leaves<Texts[Key]>}`;
}[keyof Texts & string];
type Areas = typeof english;

/** A text named with its area, such as `settings:title`. */
export type TextKey = { [Area in keyof Areas]: `${Area}:${Leaves<Areas[Area]>}` }[keyof Areas];

/** For texts that are named in data. Components use `useTranslation`. */
export const translate = (key: TextKey) => (i18next.t as (key: string) => string)(key);
