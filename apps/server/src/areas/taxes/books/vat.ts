import { monthOf, type Month, type Period } from '@haler/core';
import { vatStatusOn, type VatChange } from '@haler/core/companies';
import { REVERSE_CHARGES } from '@haler/core/expenses';
import {
  purchaseEntry,
  saleEntry,
  vatReturn,
  type CrossBorder,
  type VatEntry,
} from '@haler/core/taxes';
import { and, between, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import type { Scope } from '../../../platform';
import { getCompany } from '../../companies';
import { readIssued } from '../../documents';
import { documents } from '../../documents/tables';
import { readExpenses } from '../../expenses';
import { expenses } from '../../expenses/tables';

export async function readVatEntries(scope: Scope, period: Period): Promise<VatEntry[]> {
  const { vatHistory } = await getCompany(scope);
  const entries: (VatEntry | null)[] = [];
  for await (const batch of readIssued(scope, { ...period, by: 'taxableDate' }))
    entries.push(...batch.map(({ frozen }) => saleEntry(frozen)));
  for (const expense of await readExpenses(scope, period))
    entries.push(purchaseEntry(expense, vatStatusOn(vatHistory, expense.date)));
  return entries.filter(entry => entry !== null);
}

export const getVatReturn = async (scope: Scope, period: Period) =>
  vatReturn(await readVatEntries(scope, period));

/** An advance is taxed when it arrives, but reaches the forms only once its document is issued. */
export const unissuedPaymentTax = (scope: Scope, { from, to }: Period) =>
  scope.transact(tx =>
    tx
      .select({ id: documents.id })
      .from(documents)
      .where(
        and(
          eq(documents.companyId, scope.companyId),
          eq(documents.type, 'paymentTax'),
          isNull(documents.number),
          between(documents.taxableDate, from, to),
        ),
      )
      .limit(5),
  );

/** Light enough for the Overview: the documents are found by an index of their own. */
export function readCrossBorder(
  scope: Scope,
  { from, to }: Period,
  vatHistory: readonly VatChange[],
): Promise<CrossBorder> {
  const treatment = sql<string>`${documents.frozen}->>'treatment'`;
  return scope.transact(async tx => {
    const sales = await tx
      .selectDistinct({
        month: sql<Month>`to_char(${documents.taxableDate}, 'YYYY-MM')`,
        treatment,
      })
      .from(documents)
      .where(
        and(
          eq(documents.companyId, scope.companyId),
          between(documents.taxableDate, from, to),
          sql`${treatment} in ('euService', 'euGoods')`,
        ),
      );
    const purchases = await tx
      .selectDistinct({ date: expenses.date, treatment: expenses.vatTreatment })
      .from(expenses)
      .where(
        and(
          eq(expenses.companyId, scope.companyId),
          between(expenses.date, from, to),
          isNull(expenses.voidedAt),
          inArray(expenses.vatTreatment, REVERSE_CHARGES),
          ne(expenses.vatTreatment, 'domesticReverse'),
        ),
      );
    const sold = (wanted: string) =>
      new Set(sales.filter(one => one.treatment === wanted).map(one => one.month));
    const taxed = purchases.filter(
      one => one.treatment !== 'euGoods' || vatStatusOn(vatHistory, one.date) !== 'nonPayer',
    );
    return {
      services: sold('euService'),
      goods: sold('euGoods'),
      purchases: new Set(taxed.map(one => monthOf(one.date))),
    };
  });
}
