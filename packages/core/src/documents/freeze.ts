import { negate, sumBy, type Minor } from '../money';
import { documentQr } from './qr';
import {
  computeTotals,
  mergeRates,
  negateRates,
  priceLines,
  signedLines,
  type Pricing,
} from './totals';
import type { FrozenDocument, Line, PricedLine, Sums, Totals } from './types';

/** A document before it is added up. */
export type DocumentParts = Omit<FrozenDocument, 'lines' | 'totals' | 'qrPayload'> & {
  lines: readonly Line[];
};

type Priced = Pick<FrozenDocument, 'lines' | 'totals'>;

/** What is still uncredited at each VAT rate, in the documents' price mode. */
export function amountsByRate(documents: readonly Pick<Priced, 'lines'>[]): Map<number, Minor> {
  const amounts = new Map<number, Minor>();
  for (const { vatRate, amount } of documents.flatMap(document => document.lines)) {
    amounts.set(vatRate, (amounts.get(vatRate) ?? 0) + amount);
  }
  return amounts;
}

/** Whether the original and its credit notes leave nothing. */
export const cancelOut = (documents: readonly Pick<Priced, 'lines'>[]) =>
  [...amountsByRate(documents).values()].every(amount => amount === 0);

function oppositeOf(earlier: readonly Sums[]): Sums {
  const rates = negateRates(mergeRates(earlier.flatMap(sums => sums.rates)));
  const opposite = (figure: 'net' | 'vat' | 'gross' | 'rounding') =>
    negate(sumBy(earlier, sums => sums[figure]));
  const [gross, rounding] = [opposite('gross'), opposite('rounding')];
  const figures = { net: opposite('net'), vat: opposite('vat'), gross, rounding };
  return { rates, dueRates: rates, ...figures, deducted: 0, payable: gross + rounding };
}

/** Moves a haléř of rounding onto each rate's last line, so that the lines still add up. */
function fitLines(lines: readonly PricedLine[], { rates }: Totals): PricedLine[] {
  return lines.map((line, index) => {
    const wanted = rates.find(one => one.rate === line.vatRate);
    if (!wanted || lines.some((other, at) => at > index && other.vatRate === line.vatRate))
      return line;
    const others = lines.filter(other => other !== line && other.vatRate === line.vatRate);
    const net = wanted.base - sumBy(others, other => other.net);
    const vat = wanted.vat - sumBy(others, other => other.vat);
    return { ...line, net, vat, gross: net + vat };
  });
}

/**
 * The credit note that cancels what is left takes exactly what is left, so that the roundings of
 * earlier partial ones, and the exchange rates of advances, leave no haléř in the books.
 */
function closingCredit(lines: readonly PricedLine[], earlier: readonly Priced[]): Priced {
  const inCzk = earlier.flatMap(({ totals }) => totals.czk ?? []);
  const totals = {
    ...oppositeOf(earlier.map(document => document.totals)),
    czk: inCzk.length > 0 ? oppositeOf(inCzk) : null,
  };
  return { lines: fitLines(lines, totals), totals };
}

/** `corrected` is a credit note's original with the credit notes that it already has. */
export function freezeDocument(
  parts: DocumentParts,
  corrected: readonly Priced[] = [],
): FrozenDocument {
  const pricing: Pricing = {
    ...parts,
    lines: signedLines(parts.type, parts.lines),
    // A tax document for a payment states what arrived, to the haléř.
    cash: parts.paymentMethod === 'cash' && parts.currency === 'CZK' && parts.type !== 'paymentTax',
    fxRate: parts.exchangeRate?.rate,
  };
  const lines = priceLines(pricing);
  const closes = corrected.length > 0 && lines.length > 0 && cancelOut([...corrected, { lines }]);
  const priced = closes
    ? closingCredit(lines, corrected)
    : { lines, totals: computeTotals(pricing) };
  const document = { ...parts, ...priced };
  return { ...document, qrPayload: documentQr(document, priced.totals.payable) };
}
