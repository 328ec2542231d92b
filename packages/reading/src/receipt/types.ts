import type { Day, Decimal, Minor } from '@haler/core';
import type {
  ExpenseCategory,
  ExpensePaymentMethod,
  ExpenseVatRow,
  ExpenseWarning,
  PurchaseTreatment,
} from '@haler/core/expenses';

/** The user's own company, which must never be taken for the supplier. */
export interface Buyer {
  ico: string | null;
  dic?: string | null;
  name?: string | null;
}

export type ReceiptField =
  | 'supplierName'
  | 'supplierIco'
  | 'supplierDic'
  | 'number'
  | 'date'
  | 'currency'
  | 'totalGross'
  | 'vatRows'
  | 'vatTreatment';

/** What a paper says. Whatever it does not say is null or empty. */
export interface Receipt {
  supplierName: string | null;
  supplierIco: string | null;
  supplierDic: string | null;
  supplierCountry: string | null;
  number: string | null;
  date: Day | null;
  issueDate: Day | null;
  dueDate: Day | null;
  paidDate: Day | null;
  paymentMethod: ExpensePaymentMethod | null;
  currency: string | null;
  /** The supplier's own rate, where Czech VAT was worked out with it. */
  fxRate: Decimal | null;
  totalGross: Minor | null;
  vatRows: ExpenseVatRow[];
  vatTreatment: PurchaseTreatment;
  category: ExpenseCategory | null;
  doubtful: ReceiptField[];
  warnings: ExpenseWarning[];
}
