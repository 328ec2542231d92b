// The return, the control statement and the EC list are all made from these, so they agree.
import type { VatStatus } from '../companies';
import type { Day } from '../dates';
import { czkSums, grossOfRates, type FrozenDocument, type RateTotal } from '../documents';
import { expenseFigures, type ExpenseAmounts } from '../expenses';
import type { Minor } from '../money';

export const BASIC_RATE = 21;
export const REDUCED_RATE = 12;

const SALES = {
  domestic: 'sale',
  domesticReverse: 'reverseSale',
  euService: 'euServiceSale',
  euGoods: 'euGoodsSale',
  nonEuService: 'otherSale',
  export: 'export',
  exempt: 'exemptSale',
} as const;
const PURCHASES = {
  domestic: 'purchase',
  domesticReverse: 'reversePurchase',
  euService: 'euServicePurchase',
  euGoods: 'euGoodsPurchase',
  nonEuService: 'otherPurchase',
} as const;
export type VatEntryKind =
  (typeof SALES)[keyof typeof SALES] | (typeof PURCHASES)[keyof typeof PURCHASES];

/** Construction, by far the commonest supply under the domestic reverse charge (§92e). */
const CONSTRUCTION = '4';

export interface VatEntry {
  kind: VatEntryKind;
  source: 'document' | 'expense';
  id: string;
  /** The issuer's. */
  number: string | null;
  date: Day;
  partner: string;
  partnerVatNumber: string | null;
  /** With VAT, in crowns: the control statement's threshold looks at it. */
  gross: Minor;
  /** A sale's figures, or the VAT that the buyer computes. */
  output: readonly RateTotal[];
  deductible: readonly RateTotal[];
  /** Deducted only in part (§75). */
  partial: boolean;
  reverseChargeCode: string;
}

export function saleEntry(document: FrozenDocument): VatEntry | null {
  const { id, number, treatment, taxableDate, customer, totals } = document;
  if (treatment === 'nonPayer' || !taxableDate) return null;
  if (document.seller.vatStatus !== 'payer' && treatment !== 'euService') return null;
  const { dueRates, rounding } = czkSums(totals);
  // An invoice that its taxed advances cover in full adds nothing.
  if (dueRates.every(one => one.base === 0 && one.vat === 0)) return null;
  return {
    // Books are exempt with the right to deduct (§71i).
    kind:
      treatment === 'exempt' && document.exemptSection === '71i' ? 'otherSale' : SALES[treatment],
    source: 'document',
    id,
    number,
    date: taxableDate,
    partner: customer?.name ?? '',
    partnerVatNumber: customer?.consumer ? null : (customer?.dic ?? null),
    gross: grossOfRates(dueRates) + rounding,
    output: dueRates,
    deductible: [],
    partial: false,
    reverseChargeCode: document.reverseChargeCode ?? CONSTRUCTION,
  };
}

type Purchase = ExpenseAmounts & {
  id: string;
  number: string | null;
  supplierName: string;
  supplierDic: string | null;
};

/** `status` is the buyer's on the expense's date. */
export function purchaseEntry(expense: Purchase, status: VatStatus): VatEntry | null {
  const { total, selfAssessed, deductible } = expenseFigures(expense, status);
  if (expense.vatTreatment === 'foreign' || (!selfAssessed && deductible.length === 0)) return null;
  return {
    kind: PURCHASES[expense.vatTreatment],
    source: 'expense',
    id: expense.id,
    number: expense.number,
    date: expense.date,
    partner: expense.supplierName,
    partnerVatNumber: expense.supplierDic,
    gross: total,
    output: selfAssessed ? [selfAssessed] : [],
    deductible,
    partial: expense.privatePercent > 0,
    reverseChargeCode: CONSTRUCTION,
  };
}

export const czechVatNumber = ({ partnerVatNumber }: VatEntry) =>
  /^CZ(\d{8,10})$/.exec(partnerVatNumber ?? '')?.[1] ?? null;

/** The forms have columns only for today's two rates. */
export const hasOtherRate = ({ output, deductible }: VatEntry) =>
  [...output, ...deductible].some(
    ({ rate, vat }) => vat !== 0 && rate !== BASIC_RATE && rate !== REDUCED_RATE,
  );
