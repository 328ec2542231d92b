import type { Company } from '@haler/contract/companies';
import type { FigureSource } from '@haler/contract/taxes';
import { yearPeriod } from '@haler/core';
import { vatStatusOn } from '@haler/core/companies';
import { expenseFigures, isLongTermAsset } from '@haler/core/expenses';
import { monthKey } from '@haler/core/taxes';
import type { Scope } from '../../../platform';
import { readExpenses } from '../../expenses';
import { getTripMonth } from '../../mileage';

/** Food and drink (§25(1)(t)) and long-term assets are `excluded`. */
export async function readSpending(
  scope: Scope,
  { vatHistory }: Company,
  year: number,
  by: 'date' | 'paidDate',
) {
  const deductible: FigureSource[] = [];
  const excluded: FigureSource[] = [];
  const claimed = { carCosts: false, tripFuel: false };
  for (const expense of await readExpenses(scope, yearPeriod(year), by)) {
    const { id, category, supplierName, date } = expense;
    const status = vatStatusOn(vatHistory, date);
    const counts = category !== 'meals' && !isLongTermAsset(expense, status);
    const source = {
      link: `/expenses/${id}`,
      title: supplierName,
      date: expense[by] ?? date,
      amount: expenseFigures(expense, status).cost,
      vat: null,
    };
    (counts ? deductible : excluded).push(source);
    claimed.carCosts ||= category === 'car' && source.amount > 0;
  }
  for (let month = 1; month <= 12; month++) {
    for (const { date, from, to, allowance } of (await getTripMonth(scope, monthKey(year, month)))
      .items) {
      claimed.tripFuel ||= allowance.fuel > 0;
      if (allowance.total > 0)
        deductible.push({
          link: '/mileage',
          title: `${from} – ${to}`,
          date,
          amount: allowance.total,
          vat: null,
        });
    }
  }
  return { deductible, excluded, mayCountFuelTwice: claimed.carCosts && claimed.tripFuel };
}
