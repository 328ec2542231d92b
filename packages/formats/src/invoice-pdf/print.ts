import { formatAmount, formatMoney, type Minor } from '@haler/core';
import type { FrozenDocument } from '@haler/core/documents';
import { documentLocale, labelParts, type LabelKey } from '../invoice-wording';
import { BRAND, INK, legible, mix, MUTED, wrap, type Sheet, type TextStyle } from '../pdf-kit';

export const STYLES = {
  number: { size: 24, color: INK, weight: 'bold', leading: 32 },
  name: { size: 11.5, color: INK, weight: 'bold', leading: 16 },
  body: { size: 9, color: INK, leading: 13 },
  strong: { size: 9, color: INK, weight: 'bold', leading: 13 },
  quiet: { size: 9, color: MUTED, leading: 13 },
  small: { size: 8, color: INK, leading: 11 },
  label: { size: 7.5, color: MUTED, leading: 10 },
} satisfies Record<string, TextStyle>;

/** What every part of the page needs: the document, the paper, and its language and colour. */
export function createPrint(document: FrozenDocument, sheet: Sheet) {
  const locale = documentLocale(document.language);
  const chosen = document.looks.accentColor ?? BRAND;
  return {
    document,
    sheet,
    locale,
    /** As chosen, for shapes. */
    brand: chosen,
    /** Dark enough for text. */
    accent: legible(chosen),
    tint: mix(chosen, '#FFFFFF', 0.94),
    amount: (amount: Minor) => formatAmount(amount, locale),
    money: (amount: Minor, currency = document.currency) => formatMoney(amount, currency, locale),
    /** A label, with the English under the Czech on a bilingual document. */
    stacked: (key: LabelKey, width: number, style: TextStyle = STYLES.label) =>
      labelParts(key, document.language).flatMap(part => wrap(part, style, width)),
  };
}

export type Print = ReturnType<typeof createPrint>;
