import { fromFraction, negateDecimal, toFraction, type Decimal, type Minor } from '@haler/core';
import type { FrozenDocument } from '@haler/core/documents';
import { tag } from '../xml';
import { amountsOf, calculationMethod } from './amounts';

/** The schema lists only these codes of §92b–92e. */
const REVERSE_CHARGE_CODES = ['1', '2', '4', '5'];

/** After the discount, so that a program which multiplies it back gets the line's total. */
function unitPrice(total: Minor, qty: Decimal): Decimal {
  const { numerator, denominator } = toFraction(qty);
  if (numerator === 0n) return '0';
  return fromFraction({ numerator: BigInt(total) * denominator, denominator: numerator * 100n }, 4);
}

export function invoiceLines(document: FrozenDocument) {
  const { isTaxed, inCzk, plain, foreignFirst } = amountsOf(document);
  const code =
    document.treatment === 'domesticReverse' && isTaxed ? document.reverseChargeCode : null;
  const lines = document.lines.map((line, at) => {
    const net = isTaxed ? line.net : line.gross;
    const [netCzk, grossCzk] = [inCzk(net), inCzk(line.gross)];
    return tag('InvoiceLine', [
      tag('ID', at + 1),
      tag('InvoicedQuantity', document.type === 'credit' ? negateDecimal(line.qty) : line.qty, {
        unitCode: line.unit,
      }),
      foreignFirst('LineExtensionAmount', net, netCzk),
      foreignFirst('LineExtensionAmountTaxInclusive', line.gross, grossCzk),
      plain('LineExtensionTaxAmount', grossCzk - netCzk),
      tag('UnitPrice', unitPrice(netCzk, line.qty)),
      tag('UnitPriceTaxInclusive', unitPrice(grossCzk, line.qty)),
      tag('ClassifiedTaxCategory', [
        tag('Percent', isTaxed ? line.vatRate : 0),
        calculationMethod(document.priceMode === 'gross'),
        tag('VATApplicable', isTaxed),
        REVERSE_CHARGE_CODES.includes(code ?? '') &&
          tag('LocalReverseCharge', [tag('LocalReverseChargeCode', code)]),
      ]),
      tag('Item', [tag('Description', line.text)]),
    ]);
  });
  return tag('InvoiceLines', lines);
}
