import { percentOf, scale, type Day, type Decimal } from '@haler/core';
import {
  grossOfRates,
  negateRates,
  vatOf,
  vatRatesOn,
  type RateTotal,
} from '@haler/core/documents';
import {
  ImportError,
  amountAt,
  decimalAt,
  filledRates,
  flagAt,
  nearestRate,
  quotient,
  ratesInCurrency,
  required,
  type ExchangeLine,
  type ExchangeSums,
} from '../exchange';
import { elementAt, textAt, type XmlElement } from '../xml';

const LEVELS = ['high', 'low', 'third'];

function rateOf(item: XmlElement, prices: XmlElement | undefined, day: Day): number {
  const level = elementAt(item, 'rateVAT');
  const stated = level?.attributes.value ?? decimalAt(item, 'percentVAT');
  if (stated !== null && Number.isFinite(Number(stated))) return Math.round(Number(stated));
  const [base, vat] = [amountAt(prices, 'price'), amountAt(prices, 'priceVAT')];
  if (base !== 0 && vat !== 0) return nearestRate(base, vat, day);
  return (
    vatRatesOn(day)[LEVELS.indexOf(level?.text.toLowerCase().replace('history', '') ?? '')] ?? 0
  );
}

/** A file made for Pohoda often gives only unit prices, and leaves the sums to the program. */
export function readItem(item: XmlElement, isForeign: boolean, day: Day): ExchangeLine {
  const prices = elementAt(item, isForeign ? 'foreignCurrency' : 'homeCurrency');
  const qty = decimalAt(item, 'quantity') ?? '1';
  const line = {
    text: textAt(item, 'text') ?? '',
    qty,
    unit: textAt(item, 'unit'),
    rate: rateOf(item, prices, day),
  };
  const charged = flagAt(item, 'PDP') ? 0 : line.rate;
  if (textAt(prices, 'price') !== null) {
    const base = amountAt(prices, 'price');
    return {
      ...line,
      base,
      vat:
        textAt(prices, 'priceVAT') === null
          ? percentOf(base, charged)
          : amountAt(prices, 'priceVAT'),
    };
  }
  const whole = scale(1_000_000, decimalAt(prices, 'unitPrice') ?? 0);
  const listed = scale(whole, qty, 10_000);
  const amount = listed - percentOf(listed, decimalAt(item, 'discountPercentage') ?? 0);
  const withVat = flagAt(item, 'payVAT');
  const vat = vatOf(amount, charged, withVat ? 'gross' : 'net');
  return { ...line, base: withVat ? amount - vat : amount, vat };
}

function readHomeRates(home: XmlElement | undefined, day: Day): RateTotal[] {
  const taxed = ['priceHigh', 'priceLow', 'price3'].map((name, level) => {
    const stated = Number(elementAt(home, `${name}VAT`)?.attributes.rate) || null;
    const usual = stated ?? vatRatesOn(day)[level] ?? 0;
    const has = (suffix: string) => textAt(home, name + suffix) !== null;
    const [given, sum] = [amountAt(home, name), amountAt(home, `${name}Sum`)];
    const implied = has('Sum')
      ? has('')
        ? sum - given
        : vatOf(sum, usual, 'gross')
      : percentOf(given, usual);
    const vat = has('VAT') ? amountAt(home, `${name}VAT`) : implied;
    const base = has('') || !has('Sum') ? given : sum - vat;
    return { rate: stated ?? (vat === 0 ? usual : nearestRate(base, vat, day)), base, vat };
  });
  return filledRates([...taxed, { rate: 0, base: amountAt(home, 'priceNone'), vat: 0 }]);
}

interface Parts {
  summary: XmlElement | undefined;
  lines: ExchangeLine[];
  advances: RateTotal[];
  foreign: { element: XmlElement; fxRate: Decimal | null } | null;
  day: Day;
}

function statedSums({ summary, foreign, day }: Parts) {
  const home = elementAt(summary, 'homeCurrency');
  const rates = readHomeRates(home, day);
  if (!foreign) return { rates, rounding: amountAt(home, 'round/priceRound') };
  const rounding = amountAt(foreign.element, 'round/priceRound');
  const total = amountAt(foreign.element, 'priceSum') - rounding;
  if (total === 0) return { rates: [], rounding };
  const fxRate =
    rates.length > 0 ? (foreign.fxRate ?? quotient(`${grossOfRates(rates)}`, `${total}`, 8)) : '1';
  return { rates: ratesInCurrency(rates, fxRate, total), rounding };
}

/** With no summary, Pohoda rounds the total as the file tells it to. */
function roundingBy(rule: string | null, total: number): number {
  const [, way, unit] = /^(math|up|down)2(one|half|tenth)$/.exec(rule ?? '') ?? [];
  if (!way) return 0;
  const step = unit === 'one' ? 100 : unit === 'half' ? 50 : 10;
  const round = way === 'math' ? Math.round : way === 'up' ? Math.ceil : Math.floor;
  return Math.sign(total) * round(Math.abs(total) / step) * step - total;
}

export function readSums(parts: Parts): ExchangeSums {
  const { summary, lines, advances, foreign } = parts;
  const { rates, rounding } = statedSums(parts);
  const listed = filledRates(lines);
  if (rates.length === 0) {
    required(summary ?? lines[0], 'import_no_total');
    const rule = textAt(summary, 'roundingDocument');
    return {
      rates: listed,
      advances,
      rounding: rounding || roundingBy(rule, grossOfRates(listed)),
    };
  }
  // A summary may have had none, the taxed or all of the advances taken off. The lines tell which.
  const gap = lines.length > 0 ? grossOfRates(listed) - grossOfRates(rates) : 0;
  const miss = (some: RateTotal[]) => Math.abs(gap - grossOfRates(some));
  const [takenOff = []] = [[], advances.filter(one => one.rate > 0), advances].sort(
    (a, b) => miss(a) - miss(b),
  );
  if (foreign && lines.length > 0 && miss(takenOff) === 0)
    return { rates: listed, rounding, advances };
  if (grossOfRates(advances) !== 0 && lines.length > 0 && miss(takenOff) > 200)
    throw new ImportError('import_sums_differ');
  return { rates: filledRates([...rates, ...takenOff]), rounding, advances };
}

export const readAdvances = (items: XmlElement[], isForeign: boolean, day: Day) =>
  filledRates(negateRates(items.map(item => readItem(item, isForeign, day))));
