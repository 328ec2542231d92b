const SIGNS: Record<string, string> = {
  kc: 'CZK',
  '€': 'EUR',
  euro: 'EUR',
  $: 'USD',
  us$: 'USD',
  '£': 'GBP',
  zl: 'PLN',
  ft: 'HUF',
  '₴': 'UAH',
};
const CODES = 'czk eur usd gbp chf pln huf sek nok dkk cad aud jpy uah ron bgn'.split(' ');

const ANY = String.raw`(?<![a-z])(?:${CODES.join('|')}|kc|euro)(?![a-z])|(?:us)?\$(?![a-z])|[€£₴]`;
const EVERYWHERE = new RegExp(ANY, 'g');
const LEADING = new RegExp(`(${ANY}) ?-?$`);
// Right after an amount, a lone K and whatever follows it is what OCR makes of Kč.
const TRAILING = new RegExp(`^ ?(?:(${ANY}|(?:zl|ft)(?![a-z]))|k[e&?]?(?![a-z]| [a-z]{2}))`);

const codeOf = (sign: string) => SIGNS[sign] ?? sign.toUpperCase();

export const currenciesIn = (plain: string) => (plain.match(EVERYWHERE) ?? []).map(codeOf);

/** The currency that is written right beside an amount. */
export function currencyBeside(before: string, after: string): string | null {
  const trailing = TRAILING.exec(after);
  const sign = trailing ? (trailing[1] ?? 'kc') : LEADING.exec(before)?.[1];
  return sign ? codeOf(sign) : null;
}

const EURO_COUNTRIES = 'AT BE CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');
const OWN_CURRENCY: Record<string, string> = {
  CZ: 'CZK',
  GB: 'GBP',
  US: 'USD',
  CH: 'CHF',
  PL: 'PLN',
  HU: 'HUF',
};

export const currencyOfCountry = (country: string | null): string | null =>
  country === null
    ? null
    : EURO_COUNTRIES.includes(country)
      ? 'EUR'
      : (OWN_CURRENCY[country] ?? null);
