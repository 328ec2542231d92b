import type { Expense } from '@haler/contract/expenses';
import { foldedWords, sumBy } from '@haler/core';
import { and, eq, isNull } from 'drizzle-orm';
import type { Scope } from '../../platform';
import { expenses, type ExpenseRow } from './tables';

export function toExpense(row: ExpenseRow): Expense {
  const { companyId, supplierKey, searchText, fileHash, awaitsRate, updatedAt, ...shown } = row;
  return {
    ...shown,
    vat: sumBy(row.vatRows, one => one.vat),
    confirmed: true,
    voidedAt: row.voidedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

/** The company's expenses that are not voided. */
export const standing = (scope: Scope) =>
  and(eq(expenses.companyId, scope.companyId), isNull(expenses.voidedAt));

const LEGAL_FORM = / (spol )?(s r o|sro|a s|k s|v o s|gmbh|ltd|limited|inc|llc)$/;

export const supplierKeyOf = (name: string) =>
  foldedWords(name).join(' ').replace(LEGAL_FORM, '').replace(/ /g, '');
