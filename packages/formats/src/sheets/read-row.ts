import type { Minor } from '@haler/core';
import type { DocumentType } from '@haler/core/documents';
import {
  EXPENSE_CATEGORIES,
  EXPENSE_CATEGORY_NAMES,
  type ExpenseCategory,
} from '@haler/core/expenses';
import type { SheetKind } from '@haler/core/sheets';
import {
  ImportError,
  paidWhenLeft,
  partyFrom,
  payableOf,
  readMethod,
  readTreatment,
  readType,
  required,
  withSignOfType,
  wordReader,
  type Content,
  type ExchangeDocument,
  type Names,
} from '../exchange';
import { columnKey } from '../table';
import { NO, YES, type Cells } from './cells';
import { rowSums } from './row-sums';

// prettier-ignore
export const STATE_WORDS = {
  paid: ['Uhrazeno', 'Paid', 'Uhrazená', 'Uhrazena', 'Uhrazen', 'Zaplaceno', 'Zaplacená', 'Zaplacen', 'Přeplaceno', 'Přeplatek', 'Overpaid', 'Settled', 'Closed', 'Uhrazené', 'Zaplacené', 'Uhradená', 'Uhradené', 'Paid in full', 'OK', 'Оплачено', 'Сплачено', ...YES],
  partPaid: ['Částečně uhrazeno', 'Part paid', 'Částečně uhrazená', 'Částečně uhrazeno a po splatnosti', 'Částečně zaplaceno', 'Částečně', 'Čiastočne uhradená', 'Partially paid', 'Partly paid', 'Partial'],
  unpaid: ['Neuhrazeno', 'Unpaid', 'Neuhrazená', 'Neuhrazeno a po splatnosti', 'Nezaplaceno', 'Nezaplacená', 'Po splatnosti', 'Vystaveno', 'Vystavená', 'Odesláno', 'Odeslaná', 'Čeká na platbu', 'Čeká', 'Nedobytná', 'Neuhradená', 'Neuhradené', 'Neuhrazené', 'Čaká na úhradu', 'Čeká na úhradu', 'K úhradě', 'Ve splatnosti', 'Před splatností', 'Zatím ne', 'Not yet', 'Waiting', 'Viewed', 'Past due', 'Not paid', 'Open', 'Issued', 'Sent', 'Overdue', 'Due', 'Late', 'Pending', 'Outstanding', 'Awaiting payment', 'Uncollectible', 'Не оплачено', 'Не сплачено', ...NO],
  credited: ['Dobropisováno', 'Credited'],
  cancelled: ['Stornováno', 'Cancelled', 'Storno', 'Stornovaná', 'Stornována', 'Zrušeno', 'Zrušená', 'Canceled', 'Void', 'Voided'],
} satisfies Record<string, Names>;

export const readState = wordReader(STATE_WORDS);
const readCategory = wordReader(
  Object.fromEntries(
    EXPENSE_CATEGORIES.map(one => [one, [one, ...Object.values(EXPENSE_CATEGORY_NAMES[one])]]),
  ) as Record<ExpenseCategory, string[]>,
);

const partyOf = ({ text, identifier }: Cells) =>
  partyFrom({
    name: text('name'),
    ico: identifier('ico'),
    dic: text('dic'),
    street: text('street'),
    city: text('city'),
    postalCode: text('postalCode'),
    country: text('country'),
    email: text('email'),
  });

/** The state is trusted over what is left to pay, which Fakturoid does not clear. */
function paidOf(cells: Cells, payable: Minor): ExchangeDocument['paid'] {
  // A column of days may say "no" where no money came.
  const instead = readState(cells.text('paidDate'));
  const state = cells.word('state', readState) ?? instead;
  const date = instead ? null : cells.day('paidDate');
  const [given, left] = [cells.amount('paidAmount'), cells.amount('owed')];
  if (given) return { date, amount: payable < 0 ? -Math.abs(given) : given };
  if (state === 'paid') return { date, amount: payable };
  if (left !== null && (left !== 0 || state === null)) return paidWhenLeft(payable, left, date);
  if (state === 'partPaid') throw new ImportError('import_no_paid_amount');
  if (date !== null && state === null) return { date, amount: payable };
  return (['state', 'paidDate', 'paidAmount'] as const).some(cells.has) ? null : undefined;
}

/** Only at the start: a final invoice mentions the one that it deducts further on. */
export const namesPaymentTax = (text: string) =>
  /^(ddpp|dd k|(dan|danov\w+) dokl\w* (k|ke|o|na|pri) (prij\w* )?(platb|zaloh|zaloz|uhrad|uplat)|zdaneni zaloh|tax documents? for (an? |the )?(received )?(payment|advance))/.test(
    columnKey(text),
  );

function typeOf(cells: Cells, usual: DocumentType): DocumentType {
  if (cells.flag('isAdvance') === 'yes') return 'advance';
  const type = cells.word('type', readType) ?? usual;
  return type === 'invoice' && namesPaymentTax(cells.text('subject') ?? '') ? 'paymentTax' : type;
}

export function readRow(
  cells: Cells,
  kind: SheetKind,
  related: string[],
  usualType: DocumentType,
): Content {
  const party = partyOf(cells);
  if (kind === 'customers') {
    return {
      customer: {
        ...required(party, 'import_no_name'),
        phone: cells.text('phone'),
        note: cells.text('note'),
      },
    };
  }
  const taxableDate = cells.day('taxableDate');
  const issueDate = required(cells.day('issueDate') ?? taxableDate, 'import_no_date');
  const { vatDoubt, ...sums } = rowSums(cells, taxableDate ?? issueDate);
  const isReverse =
    cells.flag('isReverseCharge') === 'yes' && (party?.address.country ?? 'CZ') === 'CZ';
  const currency = cells.currency();
  const document = withSignOfType({
    ...sums,
    issueDate,
    taxableDate,
    party,
    currency,
    side: kind === 'expenses' ? 'received' : 'issued',
    type: typeOf(cells, usualType),
    number: cells.identifier('number'),
    dueDate: cells.day('dueDate'),
    fxRate: currency === 'CZK' ? null : cells.fxRate(),
    subject: cells.text('subject') ?? '',
    lines: [],
    treatment: cells.word('treatment', readTreatment) ?? (isReverse ? 'domesticReverse' : null),
    variableSymbol: cells.identifier('variableSymbol'),
    orderNumber: cells.text('orderNumber'),
    originalNumber: cells.identifier('originalNumber'),
    paymentMethod: readMethod(cells.text('paymentMethod')),
    paid: paidOf(cells, payableOf(sums)),
    related,
    mayHideAdvance: cells.amount('advances') === null,
    isSettled: readState(cells.text('state')) === 'paid',
    cancelled: readState(cells.text('state') ?? cells.text('paidDate')) === 'cancelled',
    category: readCategory(cells.text('category')),
    claimVat: cells.flag('claimVat') !== 'no',
    privatePercent: Number(cells.rate('privatePercent')),
  });
  return { document, vatDoubt };
}
