import { divideRounded, negateDecimal, toFraction, type Decimal } from '../decimal';
import { percentOf, roundToWhole, scale, sum, sumBy, toMinor, type Minor } from '../money';
import { chargesVat, keepsVatRate } from './kinds';
import type {
  Deduction,
  DocumentType,
  FrozenDocument,
  Line,
  PriceMode,
  PricedLine,
  RateTotal,
  Sums,
  Totals,
  VatTreatment,
} from './types';

export interface Pricing {
  lines: readonly Line[];
  priceMode: PriceMode;
  treatment: VatTreatment;
  /** Rounds what is left to pay to whole crowns. */
  cash?: boolean;
  deductions?: readonly Deduction[];
  /** CZK for one unit of a foreign currency. */
  fxRate?: Decimal | null;
}

/** Quantity × price less the discount, rounded once. */
export function lineAmount(line: Pick<Line, 'qty' | 'unitPrice' | 'discountPercent'>): Minor {
  const qty = toFraction(line.qty);
  const discount = toFraction(line.discountPercent ?? 0);
  const whole = 100n * discount.denominator;
  return toMinor(
    divideRounded(
      BigInt(line.unitPrice) * qty.numerator * (whole - discount.numerator),
      qty.denominator * whole,
    ),
  );
}

/** A credit note is negative, whether its lines were entered with a minus or without. */
export function signedLines<L extends Line>(type: DocumentType, lines: readonly L[]): L[] {
  if (type !== 'credit' || sumBy(lines, lineAmount) <= 0) return [...lines];
  return lines.map(line => ({ ...line, qty: negateDecimal(line.qty) }));
}

/** §37: the VAT on top of a net amount, or inside a gross one. */
export const vatOf = (amount: Minor, rate: number, priceMode: PriceMode): Minor =>
  scale(amount, rate, priceMode === 'net' ? 100 : 100 + rate);

/**
 * VAT is rounded once per rate, never per line. A line gets the step that it adds to its rate's
 * running VAT, so that the lines add up to exactly that figure.
 */
export function priceLines({ lines, priceMode, treatment }: Pricing): PricedLine[] {
  const running = new Map<number, Minor>();
  return lines.map(line => {
    const vatRate = keepsVatRate(treatment) ? line.vatRate : 0;
    const charged = chargesVat(treatment) ? vatRate : 0;
    const amount = lineAmount(line);
    const before = running.get(charged) ?? 0;
    running.set(charged, before + amount);
    const vat = vatOf(before + amount, charged, priceMode) - vatOf(before, charged, priceMode);
    const net = priceMode === 'net' ? amount : amount - vat;
    const unitPriceNet =
      priceMode === 'net'
        ? line.unitPrice
        : line.unitPrice - vatOf(line.unitPrice, charged, 'gross');
    return { ...line, vatRate, amount, unitPriceNet, net, vat, gross: net + vat };
  });
}

/** Adds up entries of the same rate; highest rate first. */
export function mergeRates(entries: readonly RateTotal[]): RateTotal[] {
  const merged = new Map<number, RateTotal>();
  for (const { rate, base, vat } of entries) {
    const before = merged.get(rate);
    merged.set(rate, { rate, base: (before?.base ?? 0) + base, vat: (before?.vat ?? 0) + vat });
  }
  return [...merged.values()].sort((a, b) => b.rate - a.rate);
}

export const negateRates = (rates: readonly RateTotal[]): RateTotal[] =>
  rates.map(({ rate, base, vat }) => ({ rate, base: 0 - base, vat: 0 - vat }));

export const grossOfRates = (rates: readonly RateTotal[]) =>
  sumBy(rates, one => one.base + one.vat);

/** §4(8): the base is converted, and the VAT in CZK is worked out from it. */
const ratesInCzk = (rates: readonly RateTotal[], fxRate: Decimal): RateTotal[] =>
  rates.map(({ rate, base, vat }) => {
    const baseCzk = scale(base, fxRate);
    return { rate, base: baseCzk, vat: vat === 0 ? 0 : percentOf(baseCzk, rate) };
  });

/** A taxed advance keeps the exchange rate of its own day; only the rest takes this one. */
export function sumsInCzk(
  sums: Sums,
  fxRate: Decimal,
  deductions: readonly Deduction[] = [],
): Sums {
  const dueRates = ratesInCzk(sums.dueRates, fxRate);
  const rates = mergeRates([...dueRates, ...deductions.flatMap(one => one.ratesCzk)]);
  const net = sums.rates.length > 0 ? sumBy(rates, one => one.base) : scale(sums.net, fxRate);
  const vat = sumBy(rates, one => one.vat);
  const deducted = sumBy(deductions, one =>
    one.rates.length > 0 ? grossOfRates(one.ratesCzk) : scale(one.amount, fxRate),
  );
  const rounding = scale(sums.rounding, fxRate);
  const gross = net + vat;
  return {
    rates,
    dueRates,
    net,
    vat,
    gross,
    deducted,
    rounding,
    payable: gross - deducted + rounding,
  };
}

/** The one place where a document is added up: for the form, the API, the PDF and the QR code. */
export function computeTotals(pricing: Pricing): Totals {
  const { treatment, cash, deductions = [], fxRate } = pricing;
  const lines = priceLines(pricing);
  const rates =
    treatment === 'nonPayer'
      ? []
      : mergeRates(lines.map(({ vatRate, net, vat }) => ({ rate: vatRate, base: net, vat })));
  const net = sumBy(lines, line => line.net);
  const vat = sumBy(lines, line => line.vat);
  const deducted = sum(deductions.map(one => one.amount));
  const left = net + vat - deducted;
  const payable = cash ? roundToWhole(left) : left;
  const sums: Sums = {
    rates,
    dueRates: mergeRates([...rates, ...negateRates(deductions.flatMap(one => one.rates))]),
    net,
    vat,
    gross: net + vat,
    deducted,
    rounding: payable - left,
    payable,
  };
  return { ...sums, czk: fxRate ? sumsInCzk(sums, fxRate, deductions) : null };
}

/** The figures for taxes and books, whatever the document's currency. */
export const czkSums = (totals: Totals): Sums => totals.czk ?? totals;

/** What lists and the API call `totalGross`: the whole supply with its rounding. */
export const grandTotal = (sums: Sums): Minor => sums.gross + sums.rounding;

/** What the document asks for when it is issued. */
export const amountDue = ({
  totals,
  carriedOver,
}: Pick<FrozenDocument, 'totals' | 'carriedOver'>): Minor =>
  totals.payable - (carriedOver?.amount ?? 0);
