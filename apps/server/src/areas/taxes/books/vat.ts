import { monthOf, monthPeriod, yearPeriod, type Month, type Period } from '@haler/core';
import { vatStatusOn, type VatChange } from '@haler/core/companies';
import { REVERSE_CHARGES } from '@haler/core/expenses';
import {
  monthKey,
  purchaseEntry,
  saleEntry,
  vatReturn,
  type CrossBorder,
  type VatEntry,
} from '@haler/core/taxes';
import { and, between, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import type { Scope } from '../../../platform';
import { getCompany } from '../../companies';
import { documents } from '../../documents/tables';
import { readExpenses } from '../../expenses';
import { expenses } from '../../expenses/tables';
import { readTaxable } from './read-parts';

export async function readVatEntries(scope: Scope, period: Period): Promise<VatEntry[]> {
  const { vatHistory } = await getCompany(scope);
  const entries: (VatEntry | null)[] = [];
  for await (const batch of readTaxable(scope, period))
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

/** Light enough for the Overview: each month's first such document is found by an index of its own. */
export function readCrossBorder(
  scope: Scope,
  year: number,
  vatHistory: readonly VatChange[],
): Promise<CrossBorder> {
  const { from, to } = yearPeriod(year);
  return scope.transact(async tx => {
    // Under row-level security an index takes only plain values, so the months come ready made.
    const months = Array.from({ length: 12 }, (_, at) => monthPeriod(monthKey(year, at + 1)));
    async function sold(treatment: 'euService' | 'euGoods') {
      const { rows } = await tx.execute<{ month: Month }>(sql`
        select to_char("from", 'YYYY-MM') as month
        from json_to_recordset(${JSON.stringify(months)}::text::json) as months("from" date, "to" date), lateral (
          select from ${documents}
          where company_id = ${scope.companyId} and frozen->>'treatment' = ${treatment}
            and taxable_date between "from" and "to"
          order by taxable_date limit 1) as sale`);
      return new Set(rows.map(row => row.month));
    }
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
    const taxed = purchases.filter(
      one => one.treatment !== 'euGoods' || vatStatusOn(vatHistory, one.date) !== 'nonPayer',
    );
    return {
      services: await sold('euService'),
      goods: await sold('euGoods'),
      purchases: new Set(taxed.map(one => monthOf(one.date))),
    };
  });
}
