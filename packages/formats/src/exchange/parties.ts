import { fold, normalizeEuVatNumber, normalizeIco, vatNumberCountry } from '@haler/core';
import type { Party } from '@haler/core/documents';
import { oneLine } from '../text';
import { badValue } from './entries';

let countries: Map<string, string> | undefined;

function countryNames(): Map<string, string> {
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  // Codes of former states, such as DD, share a name with the state that followed them.
  const codes = letters
    .flatMap(first => letters.map(second => first + second))
    .filter(code => new Intl.Locale('und', { region: code }).region === code);
  const names = ['cs', 'en', 'de', 'sk'].flatMap(language => {
    const display = new Intl.DisplayNames(language, { type: 'region' });
    return codes.map(code => [fold(display.of(code) ?? code), code] as const);
  });
  return new Map([
    ...names,
    ...['ceska republika', 'czech republic', 'cr', 'cze'].map(name => [name, 'CZ'] as const),
    ...['slovenska republika', 'sr', 'svk'].map(name => [name, 'SK'] as const),
    ['velka britanie', 'GB'],
    ['uk', 'GB'],
    ['usa', 'US'],
  ]);
}

/** The country decides how a sale is taxed, so one that is not known is refused and not guessed. */
function countryOf(written: string, dic: string): string {
  const vatNumber = normalizeEuVatNumber(dic);
  const byNumber = vatNumber && vatNumberCountry(vatNumber);
  if (written === '') return byNumber ?? 'CZ';
  // "ČR" folds to the code of Costa Rica.
  if (/^[A-Z]{2}$/.test(written) && !['CR', 'SR', 'UK'].includes(written)) return written;
  const country = (countries ??= countryNames()).get(fold(written)) ?? byNumber;
  if (country) return country;
  if (/^[a-z]{2}$/.test(written)) return written.toUpperCase();
  throw badValue(written);
}

type Field = 'name' | 'ico' | 'dic' | 'street' | 'city' | 'postalCode' | 'country' | 'email';

/** Null when the record names nobody. */
export function partyFrom(fields: Partial<Record<Field, string | null>>): Party | null {
  const field = (name: Field, most: number) => oneLine((fields[name] ?? '').slice(0, most));
  const [ico, dic] = [field('ico', 30), field('dic', 30)];
  const name = field('name', 200) || ico;
  if (name === '') return null;
  const country = countryOf(field('country', 60), dic);
  return {
    name,
    ico: (country === 'CZ' && normalizeIco(ico)) || ico || null,
    dic: dic || null,
    email: field('email', 254).split(/[;, ]/)[0] || null,
    address: {
      street: field('street', 200),
      city: field('city', 120),
      postalCode: field('postalCode', 20),
      country,
    },
  };
}
