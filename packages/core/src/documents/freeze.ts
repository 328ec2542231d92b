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

function takeRemainder(own: Sums, earlier: readonly Sums[], left: Map<number, Minor>): Sums {
  const remainder = negateRates(mergeRates(earlier.flatMap(sums => sums.rates)));
  const rates = own.rates.map(
    one => (left.get(one.rate) === 0 && remainder.find(other => other.rate === one.rate)) || one,
  );
  const isLast = [...left.values()].every(amount => amount === 0);
  const plain = (figure: 'net' | 'rounding') =>
    isLast ? negate(sumBy(earlier, sums => sums[figure])) : own[figure];
  const net = rates.length > 0 ? sumBy(rates, one => one.base) : plain('net');
  const vat = sumBy(rates, one => one.vat);
  const rounding = plain('rounding');
  return {
    ...own,
    rates,
    dueRates: rates,
    net,
    vat,
    gross: net + vat,
    rounding,
    payable: net + vat + rounding,
  };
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
 * The credit note that cancels what is left of a rate takes exactly what is left, so that the
 * roundings of earlier ones, and the exchange rates of advances, leave no haléř in the books.
 */
function againstOriginal(credit: Priced, earlier: readonly Priced[]): Priced {
  const left = amountsByRate([...earlier, credit]);
  const { czk } = credit.totals;
  const totals = {
    ...takeRemainder(
      credit.totals,
      earlier.map(one => one.totals),
      left,
    ),
    czk:
      czk &&
      takeRemainder(
        czk,
        earlier.flatMap(one => one.totals.czk ?? []),
        left,
      ),
  };
  return { lines: fitLines(credit.lines, totals), totals };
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
  const own = { lines: priceLines(pricing), totals: computeTotals(pricing) };
  const priced = corrected.length > 0 ? againstOriginal(own, corrected) : own;
  const document = { ...parts, ...priced };
  return { ...document, qrPayload: documentQr(document, priced.totals.payable) };
}
