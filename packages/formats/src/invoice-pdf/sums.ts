import { currencySign } from '@haler/core';
import {
  chargesVat,
  negateRates,
  type Deduction,
  type RateTotal,
  type Sums,
} from '@haler/core/documents';
import { formatPercent, label, totalSteps } from '../invoice-wording';
import { shrunkToFit, wrap, type Cells, type Table, type TextStyle } from '../pdf-kit';
import { STYLES, type Print } from './print';

export const SUMS_WIDTH = 264;
const GAP = 6;

const figure = (text: string, style: TextStyle, width: number) =>
  wrap(text, shrunkToFit(text, style, width), width);

/** Base and VAT for each rate; with taxed advances also what they took and what is left (§37a). */
function vatTable(
  print: Print,
  sums: Sums,
  currency: string,
  taxed: (one: Deduction) => RateTotal[],
): Table {
  const { document, stacked, amount, locale } = print;
  const { language } = document;
  const width = 60;
  const first = SUMS_WIDTH - 3 * (width + GAP);
  const rows = (rates: RateTotal[], name = '', style: TextStyle = STYLES.small): Cells[] =>
    rates.map(({ rate, base, vat }) => {
      // The name runs across the whole table, above its figures.
      const caption = wrap(name, STYLES.label, SUMS_WIDTH);
      const blank = caption.map(row => ({ ...row, text: '' }));
      return [
        [...caption, ...wrap(formatPercent(rate, language), style, first)],
        ...[base, vat, base + vat].map(one => [...blank, ...figure(amount(one), style, width)]),
      ];
    });
  const advances = document.deductions.flatMap(one =>
    rows(negateRates(taxed(one)), `${label('lessAdvance', language)} ${one.number}`),
  );
  const difference = rows(sums.dueRates, label('difference', language), {
    ...STYLES.small,
    weight: 'bold',
  });
  const sign =
    document.currency === 'CZK'
      ? []
      : wrap(currencySign(currency, locale), { ...STYLES.label, weight: 'bold' }, width);
  return {
    columns: [
      { width: first, align: 'left' },
      ...[1, 2, 3].map(() => ({ width, align: 'right' as const })),
    ],
    head: [
      stacked('vatRate', first),
      ...(['base', 'vat', 'total'] as const).map(key => [...stacked(key, width), ...sign]),
    ],
    headRuleColor: STYLES.label.color,
    body: [...rows(sums.rates), ...advances, ...(advances.length > 0 ? difference : [])],
  };
}

/** The tables between the lines and the last figure. The VAT must also stand in CZK (§29). */
export function sumTables(print: Print): Table[] {
  const { document, sheet, money } = print;
  const { totals, currency } = document;
  const tables: Table[] = [];
  if (chargesVat(document.treatment) && totals.rates.length > 0) {
    if (totals.czk) tables.push(vatTable(print, totals.czk, 'CZK', one => one.ratesCzk));
    tables.push(vatTable(print, totals, currency, one => one.rates));
  }
  const width = 76;
  const labelWidth = SUMS_WIDTH - width - GAP;
  const { steps } = totalSteps(document);
  if (steps.length > 0) {
    tables.push({
      columns: [
        { width: labelWidth, align: 'left' },
        { width, align: 'right' },
      ],
      ruled: false,
      body: steps.map(step => [
        wrap(step.label, { ...STYLES.quiet, size: 8 }, labelWidth),
        figure(money(step.amount), STYLES.body, width),
      ]),
    });
  }
  return tables.map(table => ({ ...table, left: sheet.right - SUMS_WIDTH, gap: GAP, padding: 3 }));
}
