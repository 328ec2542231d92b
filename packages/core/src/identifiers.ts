import { isEuCountry } from './address';

/** An IČO as eight digits, however it was spaced or shortened; null if it cannot be one. */
export function normalizeIco(typed: string): string | null {
  const digits = typed.replace(/\s/g, '');
  return /^\d{1,8}$/.test(digits) ? digits.padStart(8, '0') : null;
}

export function icoCheckDigit(firstSeven: string): number {
  const weighted = [...firstSeven].reduce((total, digit, i) => total + Number(digit) * (8 - i), 0);
  return (11 - (weighted % 11)) % 10;
}

/** A few real companies fail this, so a mismatch is a warning and never a refusal. */
export const hasValidIcoCheckDigit = (ico: string) =>
  /^\d{8}$/.test(ico) && icoCheckDigit(ico.slice(0, 7)) === Number(ico[7]);

/** A Czech tax number with its `CZ` exactly once; null if it cannot be one. */
export function normalizeDic(typed: string): string | null {
  const digits = typed
    .toUpperCase()
    .replace(/[\s/-]/g, '')
    .replace(/^(CZ)+/, '');
  return /^\d{8,10}$/.test(digits) ? `CZ${digits}` : null;
}

/** An EU VAT number with the prefix that VIES uses (`EL` for Greece); null if it is not one. */
export function normalizeEuVatNumber(typed: string): string | null {
  const text = typed
    .toUpperCase()
    .replace(/[\s./-]/g, '')
    .replace(/^GR/, 'EL');
  if (text.startsWith('CZ')) return normalizeDic(text);
  const wellFormed = /^[A-Z]{2}[0-9A-Z+*]{2,12}$/.test(text) && /\d{2}/.test(text);
  return wellFormed && isEuCountry(vatNumberCountry(text)) ? text : null;
}

export const vatNumberCountry = (vatNumber: string) => vatNumber.slice(0, 2).replace('EL', 'GR');
