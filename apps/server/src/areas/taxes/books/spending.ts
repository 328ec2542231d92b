import type { FigureSource } from '@haler/contract/taxes';
import { fold, yearPeriod } from '@haler/core';
import { vatStatusOn } from '@haler/core/companies';
import { expenseFigures, isLongTermAsset } from '@haler/core/expenses';
import { monthKey } from '@haler/core/taxes';
import { emit } from '../../../platform';
import { readExpenses } from '../../expenses';
import { getTripMonth } from '../../mileage';
import { costsWanted } from '../events';
import type { FormContext } from '../forms/draft';

/** A car expense counts as fuel unless its words name something else. */
const NOT_FUEL =
  /\b(park|dalnic|mytn|toll|vignette|autoservis|oprav|repair|pneu|tyre|tire|myck|pojis|insur|leasing|stk\b)/;

/**
 * Food and drink (§25(1)(t)) and long-term assets are `excluded`. Fuel is claimed by receipts or by
 * trips, never both (§24(2)(k)), so trips add only the fuel beyond the receipts.
 */
export async function readSpending(
  { scope, words, company, year }: FormContext,
  by: 'date' | 'paidDate',
) {
  const deductible: FigureSource[] = [];
  const excluded: FigureSource[] = [];
  const fuel = { byReceipts: 0, byTrips: 0 };
  for (const expense of await readExpenses(scope, yearPeriod(year), by)) {
    const { id, category, supplierName, date } = expense;
    const status = vatStatusOn(company.vatHistory, date);
    const counts = category !== 'meals' && !isLongTermAsset(expense, status);
    const source = {
      link: `/expenses/${id}`,
      title: supplierName,
      date: expense[by] ?? date,
      amount: expenseFigures(expense, status).cost,
      vat: null,
    };
    (counts ? deductible : excluded).push(source);
    if (category === 'car' && !NOT_FUEL.test(fold(`${supplierName} ${expense.description}`)))
      fuel.byReceipts += source.amount;
  }
  deductible.push(...(await emit(scope, costsWanted, { year, by })).flat());
  for (let month = 1; month <= 12; month++) {
    for (const { date, from, to, allowance } of (await getTripMonth(scope, monthKey(year, month)))
      .items) {
      fuel.byTrips += allowance.fuel;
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
  const twice = Math.min(fuel.byReceipts, fuel.byTrips);
  if (twice <= 0) return { deductible, excluded, notes: [] };
  deductible.push({
    link: '/mileage',
    title: words.say('fuelInReceipts'),
    date: yearPeriod(year).to,
    amount: -twice,
    vat: null,
  });
  return {
    deductible,
    excluded,
    notes: [words.note('info', 'fuelOnce', { amount: words.money(twice) })],
  };
}
