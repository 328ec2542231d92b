// Decree 169/2011: the prefix and the number must each have a weighted sum divisible by 11.
const WEIGHTS = [6, 3, 7, 9, 10, 5, 8, 4, 2, 1];

const passesModulo11 = (digits: string) =>
  [...digits.padStart(10, '0')].reduce(
    (total, digit, i) => total + Number(digit) * (WEIGHTS[i] ?? 0),
    0,
  ) %
    11 ===
  0;

function ibanRemainder(iban: string): number {
  const moved = iban.slice(4) + iban.slice(0, 4);
  return Number(BigInt(moved.replace(/[A-Z]/g, letter => String(parseInt(letter, 36)))) % 97n);
}

/** The IBAN of a Czech `[prefix-]number/bank`; null if the number is not valid. */
export function czechAccountToIban(account: string): string | null {
  const [, prefix = '', number, bank] =
    /^(?:(\d{1,6})[-–])?(\d{2,10})\/(\d{4})$/.exec(account.replace(/\s/g, '')) ?? [];
  if (!number || number.replace(/0/g, '').length < 2) return null;
  if (!passesModulo11(prefix) || !passesModulo11(number)) return null;
  const bban = bank + prefix.padStart(6, '0') + number.padStart(10, '0');
  return `CZ${String(98 - ibanRemainder(`CZ00${bban}`)).padStart(2, '0')}${bban}`;
}

/** The `[prefix-]number/bank` that Czech payers know; null for a foreign IBAN. */
export function ibanToCzechAccount(iban: string): string | null {
  const [, bank, prefix = '', number = ''] = /^CZ\d\d(\d{4})(\d{6})(\d{10})$/.exec(iban) ?? [];
  if (!bank) return null;
  return `${Number(prefix) ? `${Number(prefix)}-` : ''}${Number(number)}/${bank}`;
}

/** The IBAN of whatever was typed, a Czech number or an IBAN of any country; null if not valid. */
export function parseBankAccount(typed: string): string | null {
  const text = typed.toUpperCase().replace(/\s/g, '');
  if (!/^[A-Z]{2}\d\d[A-Z0-9]{11,30}$/.test(text)) return czechAccountToIban(text);
  if (!text.startsWith('CZ')) return ibanRemainder(text) === 1 ? text : null;
  return czechAccountToIban(ibanToCzechAccount(text) ?? '') === text ? text : null;
}

export const formatIban = (iban: string) => iban.replace(/(.{4})(?=.)/g, '$1 ');
