import type { Day } from '@haler/core';
import {
  EXPENSE_CATEGORIES,
  type ExpenseCategory,
  type ExpensePaymentMethod,
} from '@haler/core/expenses';
import { currenciesIn, currencyOfCountry } from './currencies';
import type { PaperDates } from './dates';
import type { Figure } from './figures';
import { matcherOf, phraseMatcher, says, type Meaning } from './phrases';
import { highest, type Finding, type Sheet } from './sheet';
import { CATEGORY_WORDS } from './words/categories';

const TITLE_ROWS = 16;

export const mentions = (sheet: Sheet, meaning: Meaning) =>
  sheet.rows.some(row => says(row.plain, meaning));

/** The word stands as a title, and not inside the small print about returning goods. */
export function isTitled(sheet: Sheet, meaning: Meaning, aboveRow = TITLE_ROWS): boolean {
  return sheet.cells.some(({ plain, row }) => {
    const title =
      row.index < Math.min(aboveRow, TITLE_ROWS) ? matcherOf(meaning).exec(plain) : null;
    const rest = title
      ? plain.replace(title[0], '').replace(new RegExp(matcherOf('documentName'), 'g'), '')
      : '';
    const otherWords = rest.replace(/opravny|danovy|cislo|number/g, '').match(/[a-z]{3,}/g) ?? [];
    return title !== null && otherWords.length <= 1 && !/\d[.,]\d\d(?![.\d])/.test(row.plain);
  });
}

/** A refund is negative whether or not its paper prints the minus. */
export function findSign(sheet: Sheet, total: readonly Figure[]): Finding<1 | -1> {
  const minus = total[0]?.negative ?? false;
  if (isTitled(sheet, 'creditNote', total[0]?.row.index)) return { value: -1, sure: true };
  if (isTitled(sheet, 'correction'))
    return { value: -1, sure: total.some(figure => figure.negative) };
  if (minus)
    return {
      value: -1,
      sure: total.every(figure => figure.negative) && (sheet.exact || total.length > 1),
    };
  // OCR easily loses a minus, so one on another copy of the amount is a reason to look.
  const lost = total.some(
    one => one.negative && !says(one.row.plain, 'card', 'cash', 'paid', 'advance', 'transfer'),
  );
  return { value: 1, sure: !lost };
}

export const namesSeveralCurrencies = (sheet: Sheet) =>
  new Set(sheet.rows.flatMap(row => currenciesIn(row.plain))).size > 1;

export function findCurrency(
  sheet: Sheet,
  total: readonly Figure[],
  country: string | null,
): Finding<string> | null {
  const named = sheet.rows.flatMap(row => currenciesIn(row.plain));
  const beside = total.flatMap(figure => figure.currency ?? currenciesIn(figure.label));
  const [first] = beside;
  if (first) {
    // Canada and Australia write the same sign.
    const dollars =
      first === 'USD' ? named.find(code => code === 'CAD' || code === 'AUD') : undefined;
    const otherDollar = first === 'USD' && ['CA', 'AU', 'SG'].includes(country ?? '');
    return {
      value: dollars ?? first,
      sure: beside.every(code => code === first) && !dollars && !otherDollar,
    };
  }
  const local = currencyOfCountry(country);
  // With no sign at the total, one further down may belong to a conversion.
  const above = sheet.rows.slice(0, total[0]?.row.index).flatMap(row => currenciesIn(row.plain));
  const value =
    highest(above, code => above.filter(one => one === code).length) ?? local ?? named[0];
  if (!value) return null;
  const stated = named.length > 0 || value === 'CZK' || !sheet.exact;
  return {
    value,
    sure:
      stated && named.every(code => code === value) && (sheet.exact || value === (local ?? value)),
  };
}

interface Payment {
  paymentMethod: ExpensePaymentMethod | null;
  paidDate: Day | null;
}

/** A receipt is for money already paid. An invoice is owed unless it names cash or a card. */
export function findPayment(sheet: Sheet, dates: PaperDates, asksForPayment: boolean): Payment {
  const method = (['transfer', 'card', 'cash'] as const).find(one => mentions(sheet, one)) ?? null;
  const owed =
    asksForPayment ||
    method === 'transfer' ||
    (method === null && (dates.dueDate !== null || isTitled(sheet, 'invoice')));
  const settled = owed ? null : (dates.issueDate ?? dates.date?.value ?? null);
  return {
    paymentMethod: method ?? (asksForPayment ? 'transfer' : null),
    paidDate: dates.paidDate ?? settled,
  };
}

const CATEGORY_MATCHERS = EXPENSE_CATEGORIES.flatMap(category => {
  const words = CATEGORY_WORDS[category];
  return words ? [{ category, matcher: phraseMatcher(words) }] : [];
});

/** The category whose words most of the folded lines have. */
export function guessCategory(lines: readonly string[]): ExpenseCategory | null {
  const counted = CATEGORY_MATCHERS.map(({ category, matcher }) => ({
    category,
    count: lines.filter(line => matcher.test(line)).length,
  }));
  return (
    highest(
      counted.filter(one => one.count > 0),
      one => one.count,
    )?.category ?? null
  );
}
