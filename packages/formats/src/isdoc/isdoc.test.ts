import { decimalToMinor, sum } from '@haler/core';
import { describe, expect, it } from 'vitest';
import { hasIsdoc, writeIsdoc } from '.';
import { exampleDocuments } from '../../../../tools/samples/example-documents';
import { parseIsdocInvoice } from '../isdoc-reading';
import { descendants, elementsAt, readXml, textAt } from '../xml';

const examples = exampleDocuments().filter(([, document]) => hasIsdoc(document));
const isdoc = name => readXml(writeIsdoc(Object.fromEntries(examples)[name]));

describe('ISDOC', () => {
  it('adds up in crowns and in the foreign currency, which its schema does not check', () => {
    for (const [name, document] of examples) {
      const root = readXml(writeIsdoc(document));
      for (const twin of document.currency === 'CZK' ? [''] : ['', 'Curr']) {
        const all = path => sum(elementsAt(root, path + twin).map(one => decimalToMinor(one.text)));
        const total = field => all(`LegalMonetaryTotal/${field}Amount`);
        const left = total('TaxInclusive') - total('AlreadyClaimedTaxInclusive');
        expect(left + total('PayableRounding') - total('PaidDeposits'), name).toBe(
          total('Payable'),
        );
        expect(all('TaxTotal/TaxSubTotal/DifferenceTaxInclusiveAmount'), name).toBe(left);
        expect(total('TaxExclusive') + all('TaxTotal/TaxAmount'), name).toBe(total('TaxInclusive'));
        expect(all('TaxedDeposits/TaxedDeposit/TaxInclusiveDepositAmount'), name).toBe(
          total('AlreadyClaimedTaxInclusive'),
        );
        expect(all('NonTaxedDeposits/NonTaxedDeposit/DepositAmount'), name).toBe(
          total('PaidDeposits'),
        );
      }
    }
  });

  it.each([
    ['invoice-payer-cs', '1'],
    ['credit-payer-cs', '2'],
    ['advance-payer-cs', '4'],
    ['payment-tax-cs', '5'],
    ['simplified', '7'],
  ])('gives %s the type %s', (name, type) =>
    expect(textAt(isdoc(name), 'DocumentType')).toBe(type),
  );

  it('writes a credit note with positive amounts and its original', () => {
    const root = isdoc('credit-payer-cs');
    expect(textAt(root, 'LegalMonetaryTotal/PayableAmount')).toBe('10987.32');
    expect(textAt(root, 'InvoiceLines/InvoiceLine/InvoicedQuantity')).toBe('6.5');
    expect(textAt(root, 'InvoiceLines/InvoiceLine/UnitPrice')).toBe('1080');
    expect(textAt(root, 'OriginalDocumentReferences/OriginalDocumentReference/ID')).toBe(
      '20260041',
    );
  });

  it('asks for nothing on a tax document for a payment, and reads it back whole', () => {
    const root = isdoc('payment-tax-cs');
    expect(textAt(root, 'NonTaxedDeposits/NonTaxedDeposit/ID')).toBe('Z20260007');
    expect(elementsAt(root, 'PaymentMeans')).toEqual([]);
    expect(parseIsdocInvoice(root)).toMatchObject({
      totalGross: 1_210_000,
      advances: 0,
      payable: 0,
    });
  });

  it.each(['invoice-non-payer-cs', 'advance-payer-cs'])('marks all of %s as without VAT', name => {
    const root = isdoc(name);
    expect(new Set(descendants(root, 'VATApplicable').map(one => one.text))).toEqual(
      new Set(['false']),
    );
    expect(textAt(root, 'TaxPointDate')).toBeNull();
    expect(textAt(root, 'TaxTotal/TaxAmount')).toBe('0.00');
  });
});
