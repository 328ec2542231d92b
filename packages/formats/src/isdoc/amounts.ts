import { minorToDecimal, negate, scale, type Minor } from '@haler/core';
import { isTaxDocument, type FrozenDocument } from '@haler/core/documents';
import { tag } from '../xml';

/** How one document's amounts are spelled: credit notes are positive, and plain amounts are CZK. */
export function amountsOf(document: FrozenDocument) {
  const isForeign = document.currency !== 'CZK';
  const signed = (amount: Minor) => (document.type === 'credit' ? negate(amount) : amount);
  const plain = (name: string, czk: Minor) => tag(name, minorToDecimal(signed(czk)));
  const foreign = (name: string, own: Minor) => isForeign && plain(`${name}Curr`, own);
  return {
    /** An advance invoice is a request without VAT, even a payer's. */
    isTaxed: isTaxDocument(document),
    signed,
    plain,
    inCzk: (amount: Minor) => scale(amount, document.exchangeRate?.rate ?? 1),
    foreignFirst: (name: string, own: Minor, czk: Minor) => [foreign(name, own), plain(name, czk)],
    czkFirst: (name: string, own: Minor, czk: Minor) => [plain(name, czk), foreign(name, own)],
  };
}

export const calculationMethod = (isGross: boolean) => tag('VATCalculationMethod', isGross ? 1 : 0);
