import type { Day } from '../dates';
import { minorToDecimal, type Minor } from '../money';
import { fold } from '../text';
import { asksForPayment } from './kinds';
import type { FrozenDocument, PayeeAccount } from './types';

export interface PaymentRequest {
  account: PayeeAccount;
  amount: Minor;
  currency: string;
  payeeName: string;
  variableSymbol?: string | null;
  specificSymbol?: string | null;
  constantSymbol?: string | null;
  /** Many banks schedule the payment for this day. */
  dueDate?: Day | null;
  message?: string | null;
}

const MOST_CZK = 999_999_999;
const MOST_EUR = 99_999_999_999;

// Keeping to the QR alphanumeric set gives a smaller code, and leaves nothing to escape.
const plainMessage = (text: string) =>
  fold(text)
    .toUpperCase()
    .replace(/[^0-9A-Z$+\-./:]+/g, ' ')
    .trim()
    .slice(0, 60)
    .trim();

/** The Czech Banking Association's standard 1.2, with only the keys that every bank reads. */
function qrPlatba(request: PaymentRequest): string {
  const pairs = {
    ACC: request.account.iban,
    AM: minorToDecimal(request.amount),
    CC: 'CZK',
    DT: request.dueDate?.replace(/-/g, ''),
    MSG: plainMessage(request.message ?? ''),
    'X-VS': request.variableSymbol,
    'X-SS': request.specificSymbol,
    'X-KS': request.constantSymbol,
  };
  const filled = Object.entries(pairs).filter(([, value]) => value);
  return ['SPD', '1.0', ...filled.map(([key, value]) => `${key}:${value}`)].join('*');
}

/** EPC069-12. It has no field for symbols, so they go into the text as Czech banks expect. */
function epcQr(request: PaymentRequest): string {
  const { account, variableSymbol, specificSymbol, constantSymbol } = request;
  // Sixty letters of up to three bytes keep the whole under the standard's 331 bytes.
  const name = request.payeeName
    .replace(/[\s\ud800-\udfff]+/g, ' ')
    .trim()
    .slice(0, 60);
  const text = variableSymbol
    ? `/VS${variableSymbol}/SS${specificSymbol ?? ''}/KS${constantSymbol ?? ''}`
    : plainMessage(request.message ?? '');
  const amount = `EUR${minorToDecimal(request.amount)}`;
  return ['BCD', '002', '1', 'SCT', account.bic ?? '', name, account.iban, amount, '', '', text]
    .join('\n')
    .trimEnd();
}

/** QR Platba for crowns, EPC for euros; null for anything that neither can carry. */
export function paymentQr(request: PaymentRequest): string | null {
  if (request.amount <= 0) return null;
  if (request.currency === 'CZK' && request.amount <= MOST_CZK) return qrPlatba(request);
  if (request.currency === 'EUR' && request.amount <= MOST_EUR) return epcQr(request);
  return null;
}

/** The code that asks for `owed` of a document: all of it when issued, less after a payment. */
export function documentQr(
  document: Omit<FrozenDocument, 'qrPayload'>,
  owed: Minor,
): string | null {
  const { type, account, number, currency, variableSymbol, dueDate } = document;
  if (!asksForPayment(type) || !account || document.paymentMethod === 'cash') return null;
  const title = type === 'advance' ? 'Zálohová faktura' : 'Faktura';
  return paymentQr({
    account,
    amount: owed,
    currency,
    variableSymbol,
    dueDate,
    payeeName: document.seller.name,
    message: `${title} ${number ?? ''}`,
  });
}

/** The same code without its date, which a bank refuses once it has passed. */
export const withoutPastDate = (payload: string, today: Day) =>
  payload.replace(/\*DT:(\d{8})/, (pair, date: string) =>
    date < today.replace(/-/g, '') ? '' : pair,
  );
