import type { Day } from '../dates';
import { czkSums, grossOfRates, isSale, type FrozenDocument, type PaymentKind } from '../documents';
import { scale, sumBy, type Minor } from '../money';
import {
  exchangeDifference,
  inCrownsOn,
  line,
  moneyAccount,
  posting,
  type EntryLine,
  type Posting,
  type RateOn,
} from './posting';

interface Payment {
  id: string;
  kind: PaymentKind;
  date: Day;
  amount: Minor;
  receivedAmount: Minor;
  receivedCurrency: string;
  method: string;
}

export interface SaleFacts {
  document: FrozenDocument;
  /** Null on a quote, an advance invoice and a cancelled import. */
  taxableDate: Day | null;
  balance: Minor;
  payments: readonly Payment[];
  /** Its credit notes or tax documents, and an advance's final invoice. Needed only in another currency. */
  children: readonly FrozenDocument[];
  finalInvoice?: FrozenDocument;
}

const atOwnRate = (amount: Minor, { exchangeRate }: FrozenDocument) =>
  scale(amount, exchangeRate?.rate ?? 1);

function goodsShare({ treatment, lines, totals }: FrozenDocument): Minor {
  const { net } = czkSums(totals);
  if (treatment === 'euGoods' || treatment === 'export') return net;
  return totals.net === 0
    ? 0
    : scale(
        net,
        sumBy(lines, one => (one.stockItemId ? one.net : 0)),
        totals.net,
      );
}

function documentLines(document: FrozenDocument): EntryLine[] {
  const { net, vat, deducted, payable, dueRates } = czkSums(document.totals);
  const dueVat = sumBy(dueRates, one => one.vat);
  if (!isSale(document)) return [line('324', '3432', dueVat)];
  // The VAT of a taxed advance has left 324 already.
  const advances = document.totals.deducted === 0 ? 0 : deducted - (vat - dueVat);
  const rounding = payable + advances - net - dueVat;
  const goods = goodsShare(document);
  return [
    line('311', '602', net - goods),
    line('311', '604', goods),
    line('311', '3432', dueVat),
    line('324', '311', advances),
    rounding > 0 ? line('311', '648', rounding) : line('548', '311', 0 - rounding),
  ];
}

function paymentLines(payment: Payment, document: FrozenDocument, rateOn: RateOn): EntryLine[] {
  const { kind, date, amount } = payment;
  const settled = atOwnRate(amount, document);
  if (kind === 'writeOff') return [line('546', '311', settled)];
  const [through, moved] =
    kind === 'transfer'
      ? ['395', inCrownsOn(amount, document.currency, date, rateOn)]
      : [
          moneyAccount(payment.method),
          inCrownsOn(payment.receivedAmount, payment.receivedCurrency, date, rateOn),
        ];
  const account = document.type === 'advance' ? '324' : '311';
  const money = moved < 0 ? line(account, through, 0 - moved) : line(through, account, moved);
  // An advance in another currency has no rate of its own until it is deducted.
  const unpriced = document.type === 'advance' && document.currency !== 'CZK';
  return unpriced ? [money] : [money, exchangeDifference(account, moved - settled)];
}

const debitOf = (account: string, lines: readonly EntryLine[]) =>
  sumBy(
    lines,
    one => (one.debit === account ? one.amount : 0) - (one.credit === account ? one.amount : 0),
  );

/** What stays in crowns once nothing is owed in the document's own currency. */
function remainder(
  { document, balance, children, finalInvoice }: SaleFacts,
  posted: Posting[],
): EntryLine[] {
  if (document.currency === 'CZK' || balance !== 0) return [];
  const lines = posted.flatMap(one => one.lines);
  if (document.type === 'advance') {
    const own = new Set([document, ...children].map(one => one.id));
    const deducted = finalInvoice
      ? sumBy(
          finalInvoice.deductions.filter(one => own.has(one.documentId)),
          one =>
            one.rates.length > 0 ? grossOfRates(one.ratesCzk) : atOwnRate(one.amount, finalInvoice),
        )
      : 0;
    return [exchangeDifference('324', 0 - debitOf('324', lines) - deducted)];
  }
  // A credit note is cleared with its original.
  if (document.type === 'credit' && document.original) return [];
  const credits = children.filter(one => one.type === 'credit').flatMap(documentLines);
  return [exchangeDifference('311', 0 - debitOf('311', [...lines, ...credits]))];
}

export function postSale(facts: SaleFacts, rateOn: RateOn): Posting[] {
  const { document, taxableDate, payments, children, finalInvoice } = facts;
  const text = [document.number, document.customer?.name].filter(Boolean).join(' · ');
  const posted = [
    ...(taxableDate
      ? posting({ key: 'document', kind: 'sale', date: taxableDate, text }, documentLines(document))
      : []),
    ...payments.flatMap(one =>
      posting(
        { key: one.id, kind: 'payment', date: one.date, text },
        paymentLines(one, document, rateOn),
      ),
    ),
  ];
  const later = [...children.filter(one => one.type === 'credit'), finalInvoice].flatMap(
    one => one?.taxableDate ?? [],
  );
  const date = [...posted.map(one => one.date), ...later].sort().at(-1);
  return date
    ? [
        ...posted,
        ...posting({ key: 'remainder', kind: 'payment', date, text }, remainder(facts, posted)),
      ]
    : posted;
}
