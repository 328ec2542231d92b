import { isEuCountry } from '../address';
import type { Day } from '../dates';
import type { Decimal } from '../decimal';
import type { Minor } from '../money';

export const EXPENSE_SOURCES = ['photo', 'pdf', 'manual', 'bot', 'import'] as const;
export type ExpenseSource = (typeof EXPENSE_SOURCES)[number];

export const EXPENSE_PAYMENT_METHODS = ['card', 'cash', 'transfer'] as const;
export type ExpensePaymentMethod = (typeof EXPENSE_PAYMENT_METHODS)[number];

/** Purchases on which the buyer computes the VAT. */
export const REVERSE_CHARGES = ['euService', 'euGoods', 'nonEuService', 'domesticReverse'] as const;
export type ReverseCharge = (typeof REVERSE_CHARGES)[number];

/** `domestic` has Czech VAT or none. `foreign` was taxed abroad, and stays out of the Czech return. */
export const PURCHASE_TREATMENTS = ['domestic', 'foreign', ...REVERSE_CHARGES] as const;
export type PurchaseTreatment = (typeof PURCHASE_TREATMENTS)[number];

export const isReverseCharge = (treatment: PurchaseTreatment): treatment is ReverseCharge =>
  REVERSE_CHARGES.some(one => one === treatment);

/** One line of a VAT summary, as printed. The rate is a percentage, and may be old or foreign. */
export interface ExpenseVatRow {
  rate: number;
  base: Minor;
  vat: Minor;
}

/** What the rules need to know of an expense. Refunds and credit notes are negative. */
export interface ExpenseAmounts {
  /** The taxable date (DUZP) where the paper has one, otherwise the day it was made out. */
  date: Day;
  currency: string;
  /** Crowns for one unit of the currency; null for crowns. */
  fxRate: Decimal | null;
  totalGross: Minor;
  vatRows: readonly ExpenseVatRow[];
  vatTreatment: PurchaseTreatment;
  /** The Czech rate at which the buyer computes the VAT under a reverse charge. */
  reverseChargeRate: number;
  /** False where the paper is not good enough for a deduction, or the law allows none. */
  claimVat: boolean;
  privatePercent: number;
}

interface TreatmentSigns {
  /** Null if it is not known. */
  supplierCountry: string | null;
  chargesVat: boolean;
  /** The paper says that the buyer pays the VAT. */
  saysReverseCharge: boolean;
}

/** A foreign business that charges no VAT has usually sold a service (VAT Act §9(1), §108). */
export function suggestTreatment(signs: TreatmentSigns): PurchaseTreatment {
  const { supplierCountry, chargesVat, saysReverseCharge } = signs;
  if (supplierCountry === null || supplierCountry === 'CZ') {
    return saysReverseCharge && !chargesVat ? 'domesticReverse' : 'domestic';
  }
  if (chargesVat) return 'foreign';
  return isEuCountry(supplierCountry) ? 'euService' : 'nonEuService';
}
