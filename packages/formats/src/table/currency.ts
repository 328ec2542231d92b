const SIGNS: Record<string, string> = {
  KČ: 'CZK',
  KC: 'CZK',
  '€': 'EUR',
  $: 'USD',
  '£': 'GBP',
  EURO: 'EUR',
  ZŁ: 'PLN',
  '₴': 'UAH',
  ГРН: 'UAH',
  ЄВРО: 'EUR',
  ЕВРО: 'EUR',
  КРОН: 'CZK',
};
const CODES = new Set(Intl.supportedValuesOf('currency'));

export const CURRENCY_MARK =
  /(?<!\p{L})(?:[a-z]{3}|k[čc]|euro|zł|грн|[єе]вро|крон)(?!\p{L})|[€$£₴]/giu;

/** The ISO code of the first currency that the text names: "12 Kč" gives CZK. */
export function currencyIn(text: string): string | null {
  for (const [mark] of text.normalize('NFKC').toUpperCase().matchAll(CURRENCY_MARK)) {
    const code = SIGNS[mark] ?? mark;
    if (CODES.has(code)) return code;
  }
  return null;
}
