import type { Address } from '../address';
import type { Day } from '../dates';
import type { Decimal } from '../decimal';
import type { Line } from '../documents';
import { scale, type Minor } from '../money';

export const SHOPS = ['woocommerce', 'shoptet'] as const;

export interface OrderLine {
  text: string;
  /** The shop's code of a product; empty for shipping, fees and discounts. */
  code: string;
  qty: Decimal;
  /** The whole line, with VAT. */
  gross: Minor;
  /** As the shop charged it, which may be no Czech rate. */
  vatRate: number;
}

export interface ShopOrder {
  shop: (typeof SHOPS)[number];
  /** Never changes within a shop. */
  key: string;
  number: string;
  date: Day;
  /** `waiting` is not yet paid for or accepted. */
  status: 'ready' | 'waiting' | 'cancelled';
  /** The shop's time of the last change, so that a late message cannot undo a newer one. */
  changedAt: string;
  /** When a gateway took the money. A transfer or cash on delivery is left to the bank statement. */
  paidOn: Day | null;
  buyer: {
    name: string;
    business: boolean;
    email: string;
    ico: string;
    dic: string;
    address: Address;
  };
  currency: string;
  lines: OrderLine[];
  total: Minor;
}

/** Prices include VAT. Pieces that do not divide evenly are split, so that count and sum both hold. */
export function invoiceLines({ text, qty, gross, vatRate }: OrderLine): Line[] {
  const count = Number(qty);
  if (!Number.isInteger(count)) return [{ text, qty, vatRate, unitPrice: scale(gross, 1, qty) }];
  const unitPrice = Math.floor(gross / count);
  const dearer = gross - unitPrice * count;
  return [
    { text, vatRate, unitPrice, qty: String(count - dearer) },
    { text, vatRate, unitPrice: unitPrice + 1, qty: String(dearer) },
  ].filter(line => line.qty !== '0');
}
