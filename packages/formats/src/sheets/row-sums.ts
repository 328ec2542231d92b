import { percentOf, scale, sumBy, type Day, type Minor } from '@haler/core';
import { grossOfRates, vatOf, vatRatesOn, type RateTotal } from '@haler/core/documents';
import {
  ImportError,
  badValue,
  filledRates,
  nearestRate,
  rateBehind,
  required,
  vatOfRates,
  type ExchangeSums,
} from '../exchange';
import type { Cells } from './cells';

export const LEVELS = [
  ['high', 'baseHigh', 'vatHigh'],
  ['low', 'baseLow', 'vatLow'],
  ['third', 'baseThird', 'vatThird'],
] as const;

function statedRate(cells: Cells): number | null {
  const written = cells.rate('vatRate');
  if (written === null) return null;
  // A spreadsheet keeps 21 % as 0.21.
  const rate = Number(written) < 1 ? scale(100, written) : Number(written);
  if (!Number.isInteger(rate) || rate < 0 || rate > 40) throw badValue(written);
  return rate;
}

function ratesByLevel(cells: Cells, day: Day): RateTotal[] {
  return filledRates(
    LEVELS.map(([, baseField, vatField], level) => {
      const usual = vatRatesOn(day)[level] ?? 10;
      const [base, vat] = [cells.amount(baseField), cells.amount(vatField)];
      if (base !== null)
        return {
          rate: (vat && nearestRate(base, vat, day)) || usual,
          base,
          vat: vat ?? percentOf(base, usual),
        };
      // One column of VAT, such as "DPH 21 %", belongs to the row's one base.
      const net = cells.amount('net');
      const fits = net !== null && vat && rateBehind(net, vat, day) === usual;
      return { rate: usual, base: fits ? net : scale(vat ?? 0, 100, usual), vat: vat ?? 0 };
    }),
  );
}

/** Two rates that add up to the row's sums. With three in play, no sheet of sums can tell. */
function estimateRates(net: Minor, vat: Minor, day: Day): RateTotal[] {
  const [high = 21, reduced = 12] = vatRatesOn(day);
  const share = (vat / net) * 100;
  if (!(share > 0 && share < high)) throw new ImportError('import_sums_differ');
  const low = share > reduced ? reduced : 0;
  const base = scale(vat * 100 - net * low, 1, high - low);
  const rest = { rate: low, base: net - base, vat: percentOf(net - base, low) };
  return [{ rate: high, base, vat: vat - rest.vat }, rest];
}

function advancesOf(cells: Cells, day: Day): RateTotal[] {
  // A deduction is written with a minus as often as without.
  const size = (field: 'advances' | 'advancesVat') => Math.abs(cells.amount(field) ?? 0);
  const [gross, vat] = [size('advances'), size('advancesVat')];
  if (gross === 0) return [];
  const rate = rateBehind(gross - vat, vat, day);
  return rate === null ? estimateRates(gross - vat, vat, day) : [{ rate, base: gross - vat, vat }];
}

/** The total with the advances that the row deducts, where its other cells show that it lacks them. */
function wholeTotal(cells: Cells, summed: Minor | null): Minor | null {
  const [total, advances] = [cells.amount('total'), Math.abs(cells.amount('advances') ?? 0)];
  if (total === null || total < 0 || advances === 0) return total;
  const isRest =
    summed === null
      ? cells.totalIsDue || total < advances
      : Math.abs(total + advances - summed) <= 100;
  return isRest ? total + advances : total;
}

/** The row's own total stands. What the sheet leaves out is worked out from what it gives. */
export function rowSums(
  cells: Cells,
  day: Day,
): ExchangeSums & { vatDoubt?: 'unknown' | 'estimated' } {
  const [givenNet, rate] = [cells.amount('net'), statedRate(cells)];
  const stated = cells.amount('rounding') ?? 0;
  const levels = ratesByLevel(cells, day);
  const givenVat = cells.amount('vat') ?? (levels.length > 0 ? vatOfRates(levels) : null);
  const total = wholeTotal(
    cells,
    givenNet === null ? null : givenNet + (givenVat ?? percentOf(givenNet, rate ?? 0)),
  );
  const gross = total === null ? null : total - stated;

  let vat = givenVat ?? 0;
  if (givenVat === null && rate !== null)
    vat = givenNet === null ? vatOf(gross ?? 0, rate, 'gross') : percentOf(givenNet, rate);
  else if (
    givenVat === null &&
    givenNet !== null &&
    gross !== null &&
    Math.abs(gross - givenNet) >= 100
  )
    vat = gross - givenNet;
  const net =
    givenNet ??
    (gross === null ? (levels.length > 0 ? grossOfRates(levels) - vat : null) : gross - vat);
  const base = required(net, 'import_no_total');
  const rounding = total === null ? stated : total - base - vat;
  if (Math.abs(rounding) > 100 && rounding !== stated) throw new ImportError('import_sums_differ');

  const sums = { rounding, advances: advancesOf(cells, day) };
  if (levels.length > 0) {
    if (vatOfRates(levels) !== vat) throw new ImportError('import_sums_differ');
    return {
      ...sums,
      rates: filledRates([
        ...levels,
        { rate: 0, base: base - sumBy(levels, one => one.base), vat: 0 },
      ]),
    };
  }
  const only =
    rate !== null && Math.abs(percentOf(base, rate) - vat) <= 100
      ? rate
      : rateBehind(base, vat, day);
  if (only === null)
    return { ...sums, rates: estimateRates(base, vat, day), vatDoubt: 'estimated' };
  const isSilent =
    !cells.has('vat') &&
    !cells.has('vatRate') &&
    !cells.has('vatHigh') &&
    (givenNet === null || total === null);
  return {
    ...sums,
    rates: [{ rate: only, base, vat }],
    vatDoubt: isSilent ? 'unknown' : undefined,
  };
}
