import { formatDecimal, sum } from '@haler/core';
import { chargesVat, type PricedLine } from '@haler/core/documents';
import { formatPercent, labelParts, type LabelKey } from '../invoice-wording';
import { COLUMN_GAP, drawTable, shrunkToFit, widthOf, wrap } from '../pdf-kit';
import { STYLES, type Print } from './print';

type Figure = [key: LabelKey, print: (line: PricedLine) => string];

const NARROWEST_DESCRIPTION = 130;

/** A non-payer's lines show no VAT (§108); a payer's always show the price without it (§29). */
function figuresOf({ document, locale, amount }: Print): Figure[] {
  const { lines, language } = document;
  const withVat = chargesVat(document.treatment);
  const isGross = document.priceMode === 'gross';
  const discount = ({ discountPercent }: PricedLine) =>
    discountPercent && Number(discountPercent) ? formatPercent(discountPercent, language) : '';
  const figures: (Figure | false)[] = [
    ['quantity', line => `${formatDecimal(line.qty, locale)}\u00a0${line.unit ?? ''}`.trim()],
    [withVat ? 'unitPriceNet' : 'unitPrice', line => amount(line.unitPriceNet)],
    withVat && ['vat', line => formatPercent(line.vatRate, language)],
    withVat && isGross && ['unitPriceGross', line => amount(line.unitPrice)],
    lines.some(discount) && ['discount', discount],
    [withVat ? (isGross ? 'totalGross' : 'totalNet') : 'total', line => amount(line.amount)],
  ];
  return figures.filter(figure => figure !== false);
}

export function drawLines(print: Print) {
  const { document, sheet, stacked } = print;
  const figures = figuresOf(print).map(([key, text]) => {
    const texts = document.lines.map(text);
    // "Unit price" over "excl. VAT": a head breaks before its last two words.
    const head = labelParts(key, document.language)
      .map(part => part.replace(/ (?=\S+ (DPH|VAT)$|netto$|brutto$)/, '\n'))
      .join('\n');
    const need = Math.max(
      ...head.split('\n').map(row => widthOf(row, STYLES.label)),
      ...texts.map(one => widthOf(one, STYLES.body)),
    );
    return { head, texts, need };
  });
  const available = sheet.width - COLUMN_GAP * figures.length;
  const needed = sum(figures.map(figure => figure.need));
  const squeeze = Math.min(1, (available - NARROWEST_DESCRIPTION) / needed);
  const textWidth = available - needed * squeeze;

  drawTable(sheet, {
    columns: [
      { width: textWidth, align: 'left' },
      ...figures.map(({ need }) => ({ width: need * squeeze, align: 'right' as const })),
    ],
    head: [
      stacked('description', textWidth),
      ...figures.map(({ head, need }) => wrap(head, STYLES.label, need * squeeze)),
    ],
    headRuleColor: print.accent,
    padding: 5,
    body: document.lines.map((line, at) => [
      wrap(line.text, STYLES.body, textWidth),
      ...figures.map(({ texts, need }) => {
        const text = texts[at] ?? '';
        return wrap(text, shrunkToFit(text, STYLES.body, need * squeeze), need * squeeze);
      }),
    ]),
  });
  sheet.y += 14;
}
