import type { BankEntry } from '@haler/core/matching';

/** A file that names no currency is shown as a crown account's. */
export const printable = (entries: BankEntry[]) => ({
  transactions: entries.map(({ date, amount, currency, variableSymbol }) => ({
    date,
    amount,
    currency: currency ?? 'CZK',
    variableSymbol,
  })),
});
