import type { TaxNote } from '@haler/contract/taxes';
import {
  fill,
  formatDecimal,
  formatMoney,
  formatMonth,
  type Minor,
  type UiLanguage,
} from '@haler/core';
import {
  BASIC_RATE,
  REDUCED_RATE,
  periodParts,
  type TaxEventKind,
  type TaxPeriod,
} from '@haler/core/taxes';
import { FIGURES } from './figures';
import { NAMES } from './names';
import { NOTES } from './notes';

const TEXTS = { ...NAMES, ...FIGURES, ...NOTES };
export type TextKey = keyof typeof TEXTS;
type Values = Record<string, string | number>;

/** A taxed line's name also serves the next one, which is for the reduced rate. */
const TAXED_LINES: Record<number, TextKey> = {
  1: 'domesticSales',
  3: 'euGoodsBought',
  5: 'euServicesBought',
  10: 'B1',
  12: 'otherBought',
  40: 'domesticPurchases',
  43: 'selfAssessedDeducted',
};
const UNTAXED_LINES: Record<number, TextKey> = {
  20: 'euGoodsSold',
  21: 'euServicesSold',
  22: 'exports',
  25: 'A1',
  26: 'otherSold',
  50: 'exemptSales',
};
const PAID_WITH_FORM: readonly TaxEventKind[] = ['vatReturn', 'incomeTax', 'social', 'health'];

export function wordsIn(language: UiLanguage) {
  const say = (key: TextKey, values?: Values) => fill(TEXTS[key][language], values);
  function periodName(period: TaxPeriod) {
    const { year, quarter, month } = periodParts(period);
    return quarter
      ? say('quarter', { quarter, year })
      : month
        ? formatMonth(period, language)
        : period;
  }
  const title = (kind: TextKey, period: TaxPeriod) => `${say(kind)}, ${periodName(period)}`;
  return {
    language,
    say,
    title,
    eventTitle: (kind: TaxEventKind, period: TaxPeriod) =>
      PAID_WITH_FORM.includes(kind)
        ? `${say('andPayment', { form: say(kind) })}, ${periodName(period)}`
        : title(kind === 'companyTax' ? 'companyReturn' : kind, period),
    money: (amount: Minor) => formatMoney(amount, 'CZK', language, { short: true }),
    decimal: (value: number) => formatDecimal(String(value), language),
    note: (
      tone: TaxNote['tone'],
      key: TextKey,
      values?: Values,
      link: string | null = null,
    ): TaxNote => ({ tone, link, text: say(key, values) }),
    vatLine(line: number) {
      const [basic, reduced] = [TAXED_LINES[line], TAXED_LINES[line - 1]];
      const name = say(UNTAXED_LINES[line] ?? basic ?? reduced ?? 'otherSold');
      return `${line}. ${name}${basic || reduced ? `, ${basic ? BASIC_RATE : REDUCED_RATE} %` : ''}`;
    },
  };
}

export type Words = ReturnType<typeof wordsIn>;
