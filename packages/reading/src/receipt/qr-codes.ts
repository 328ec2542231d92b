import {
  DECIMAL_PATTERN,
  decimalToMinor,
  isDay,
  MAX_AMOUNT,
  normalizeIco,
  sumBy,
} from '@haler/core';
import type { Day, Minor } from '@haler/core';
import { vatAddsUp, type ExpenseVatRow } from '@haler/core/expenses';
import type { Buyer, Receipt } from './types';

export interface QrFacts {
  /** What a payment code asks for, which may include old debts or leave out an advance. */
  asked: Minor | null;
  currency: string | null;
  /** The exact fields of a QR Faktura code. */
  invoice: Partial<Receipt>;
}

type Pairs = Partial<Record<string, string>>;

const pairsOf = (payload: string): Pairs =>
  Object.fromEntries(
    payload.split('*').flatMap(pair => {
      const [, key, value] = /^([A-Z0-9-]+):(.+)$/s.exec(pair) ?? [];
      return key && value ? [[key, value]] : [];
    }),
  );

const amountOf = (text = ''): Minor | null =>
  DECIMAL_PATTERN.test(text) && text.length <= 18 && Math.abs(Number(text)) * 100 <= MAX_AMOUNT
    ? decimalToMinor(text)
    : null;

function dayOf(text = ''): Day | null {
  const day = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  return isDay(day) ? day : null;
}

/** The code numbers its rates instead of naming them, and what the numbers mean changed in 2024. */
function vatRowsOf(pairs: Pairs, date: Day): ExpenseVatRow[] {
  const rates = date < '2024-01-01' ? [21, 15, 10] : [21, 12, 10];
  return [
    { rate: 0, base: amountOf(pairs.NTB) ?? 0, vat: 0 },
    ...rates.map((rate, i) => ({
      rate,
      base: amountOf(pairs[`TB${i}`]) ?? 0,
      vat: amountOf(pairs[`T${i}`]) ?? 0,
    })),
  ]
    .filter(row => row.base !== 0)
    .sort((a, b) => a.rate - b.rate);
}

function invoiceOf(pairs: Pairs, buyer: Buyer): Partial<Receipt> {
  const issueDate = dayOf(pairs.DD);
  if (!pairs.ID || !issueDate) return {};
  const date = dayOf(pairs.DUZP) ?? issueDate;
  const [total, currency] = [amountOf(pairs.AM), pairs.CC ?? 'CZK'];
  const rows = vatRowsOf(pairs, date);
  // Its VAT is always in crowns, and with advances settled its amount is only the rest.
  const whole =
    total !== null &&
    currency === 'CZK' &&
    pairs.SA !== '1' &&
    rows.length > 0 &&
    vatAddsUp(rows, total);
  const ico = normalizeIco(pairs.INI ?? '');
  return {
    number: pairs.ID,
    issueDate,
    ...(pairs.DUZP && { date }),
    ...(dayOf(pairs.DT) && { dueDate: dayOf(pairs.DT) }),
    ...(ico && ico !== buyer.ico && { supplierIco: ico, supplierCountry: 'CZ' }),
    ...(pairs.VII && ico !== buyer.ico && { supplierDic: pairs.VII }),
    ...(whole && {
      currency,
      totalGross: total,
      vatRows: sumBy(rows, row => row.vat) === 0 ? [] : rows,
    }),
  };
}

/** Reads QR Platba, QR Faktura, the two in one, and the euro's EPC code. Others are passed over. */
export function readQrFacts(payloads: readonly string[], buyer: Buyer): QrFacts {
  const payment = pairsOf(payloads.find(one => one.startsWith('SPD*')) ?? '');
  const inside = payment['X-INV']?.replace(/%2A/gi, '*');
  const pairs = {
    ...payment,
    ...pairsOf(inside ?? payloads.find(one => one.startsWith('SID*')) ?? ''),
  };
  const euros = amountOf(
    payloads
      .find(one => one.startsWith('BCD'))
      ?.split(/\r?\n/)[7]
      ?.replace(/^EUR/, ''),
  );
  const asked = amountOf(pairs.AM);
  const currency = /^[A-Z]{3}$/.test(pairs.CC ?? '') ? (pairs.CC ?? null) : 'CZK';
  return {
    asked: asked ? Math.abs(asked) : euros,
    currency: asked ? currency : euros ? 'EUR' : null,
    invoice: invoiceOf(pairs, buyer),
  };
}
