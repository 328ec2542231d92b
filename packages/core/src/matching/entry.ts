import type { Day } from '../dates';
import type { Minor } from '../money';

/** One booked movement, as a statement, a notice or a bank's API tells it. */
export interface BankEntry {
  date: Day;
  /** Money in is positive. */
  amount: Minor;
  /** Null where the source does not say: then it is the account's. */
  currency: string | null;
  variableSymbol: string | null;
  bankId: string | null;
  /** The user's own account, spelled as the source does. */
  ownAccount: string | null;
  counterparty: string | null;
  counterAccount: string | null;
  message: string | null;
}

/** A symbol without its leading zeros; null for anything that is no symbol, and for all zeros. */
export const plainSymbol = (text: string | null | undefined): string | null =>
  /^0*([1-9]\d{0,9})$/.exec(text?.trim() ?? '')?.[1] ?? null;

/** The symbol in a text such as "VS: 2026001" or "/VS2026001/SS/KS0308". */
export const symbolInText = (text: string | null | undefined): string | null =>
  plainSymbol(/(?:^|[^a-z])VS ?[:/.]? ?(\d+)/i.exec(text ?? '')?.[1]);

/** Revolut and Wise have no field for the symbol, so payers type it alone as the reference. */
export const symbolInReference = (text: string | null | undefined): string | null =>
  plainSymbol(text) ?? symbolInText(text);

/** A Czech number or any IBAN, reduced to what stays the same however it is spelled. */
function accountParts(account: string) {
  const text = account.replace(/[\s']/g, '').toUpperCase();
  const iban = /^(?:CZ|SK)\d\d(\d{4})(\d{16})$/.exec(text);
  if (iban) return { number: iban[2], bank: Number(iban[1]) };
  if (/^[A-Z]{2}\d\d[A-Z0-9]{11,30}$/.test(text)) return { number: text, bank: 0 };
  const [, prefix = '', number, bank = '0'] =
    /^(?:(\d{1,6})-)?(\d{2,16})(?:\/(\d{1,4})?)?$/.exec(text) ?? [];
  if (!number || !Number(number)) return null;
  return { number: (prefix + number.padStart(10, '0')).padStart(16, '0'), bank: Number(bank) };
}

/** Whether two spellings mean one account; null if either is missing or masked. */
export function sameAccount(one: string | null, other: string | null): boolean | null {
  const a = one && accountParts(one);
  const b = other && accountParts(other);
  if (!a || !b) return null;
  return a.number === b.number && (!a.bank || !b.bank || a.bank === b.bank);
}
