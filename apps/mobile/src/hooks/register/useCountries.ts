import { fold, isEuCountry, type UiLanguage } from '@haler/core';
import cs from 'i18n-iso-countries/langs/cs.json';
import en from 'i18n-iso-countries/langs/en.json';
import ru from 'i18n-iso-countries/langs/ru.json';
import uk from 'i18n-iso-countries/langs/uk.json';
import { useMemo } from 'react';
import { useLanguage } from '..';

// Hermes has no `Intl.DisplayNames`.
const NAMES: Record<UiLanguage, Record<string, string | string[]>> = {
  en: en.countries,
  cs: cs.countries,
  uk: uk.countries,
  ru: ru.countries,
};

const HOME = { en: 'Czechia', cs: 'Česko', uk: 'Чехія', ru: 'Чехия' };

const rank = (code: string) => (code === 'CZ' ? 0 : isEuCountry(code) ? 1 : 2);

/** Every country by name: Czechia, then the EU, then the rest. */
export function useCountries() {
  const language = useLanguage();
  return useMemo(() => {
    const nameOf = (code: string) =>
      code === 'CZ' ? HOME[language] : ([NAMES[language][code] ?? code].flat()[0] ?? code);
    const options = Object.keys(NAMES.en)
      .map(code => ({ value: code, label: nameOf(code), key: rank(code) + fold(nameOf(code)) }))
      .sort((a, b) => (a.key < b.key ? -1 : 1));
    return { options, nameOf };
  }, [language]);
}
