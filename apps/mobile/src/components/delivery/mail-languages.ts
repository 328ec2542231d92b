import { LOCALES } from '@haler/core';

const NAMES = {
  en: 'English',
  cs: 'Čeština',
  uk: 'Українська',
  ru: 'Русский',
  de: 'Deutsch',
  sk: 'Slovenčina',
};

/** Each in its own language, as the customer would name it. */
export const MAIL_LANGUAGES = LOCALES.map(value => ({ value, label: NAMES[value] }));
