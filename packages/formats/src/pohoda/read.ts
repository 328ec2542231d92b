import { scale } from '@haler/core';
import type { DocumentType } from '@haler/core/documents';
import {
  ImportError,
  amountAt,
  badValue,
  dayAt,
  entryAt,
  flagAt,
  fxRateAt,
  paidWhenLeft,
  partyFrom,
  payableOf,
  readMethod,
  readNote,
  required,
  totalOf,
  withSignOfType,
  type Entry,
  type ExchangeDocument,
} from '../exchange';
import { descendants, elementAt, elementsAt, textAt, type XmlElement } from '../xml';
import { readAdvances, readItem, readSums } from './read-sums';

type From = XmlElement | undefined;

const KINDS = new Map<string, [ExchangeDocument['side'], DocumentType]>([
  ['issuedInvoice', ['issued', 'invoice']],
  ['issuedDebitNote', ['issued', 'invoice']],
  ['receivable', ['issued', 'invoice']],
  ['penalty', ['issued', 'invoice']],
  ['issuedCreditNotice', ['issued', 'credit']],
  ['issuedCorrectiveTax', ['issued', 'credit']],
  ['issuedAdvanceInvoice', ['issued', 'advance']],
  ['issuedProformaInvoice', ['issued', 'advance']],
  ['receipt', ['issued', 'cashReceipt']],
  ['receivedInvoice', ['received', 'invoice']],
  ['receivedDebitNote', ['received', 'invoice']],
  ['commitment', ['received', 'invoice']],
  ['receivedCreditNotice', ['received', 'credit']],
  ['receivedCorrectiveTax', ['received', 'credit']],
  ['receivedAdvanceInvoice', ['received', 'advance']],
  ['receivedProformaInvoice', ['received', 'advance']],
  ['expense', ['received', 'cashReceipt']],
]);

export const isPohodaRoot = ({ name, namespace }: XmlElement) =>
  ['dataPack', 'responsePack'].includes(name) && namespace.includes('stormware.cz');

const readParty = (address: From) =>
  partyFrom({
    name: textAt(address, 'company') ?? textAt(address, 'name'),
    ico: textAt(address, 'ico'),
    dic: textAt(address, 'icDph') ?? textAt(address, 'dic'),
    street: textAt(address, 'street'),
    city: textAt(address, 'city'),
    postalCode: textAt(address, 'zip'),
    country: textAt(address, 'country/ids'),
    email: textAt(address, 'email'),
  });

/** `liquidation` holds what is left to pay, and the day of the last payment. */
function readPaid(header: From, document: ExchangeDocument): ExchangeDocument['paid'] {
  const payable = payableOf(document);
  if (document.type === 'cashReceipt')
    return { date: dayAt(header, 'datePayment') ?? document.issueDate, amount: payable };
  const state = elementAt(header, 'liquidation');
  if (!state?.children.length) return undefined;
  const home = amountAt(state, 'amountHome');
  const left =
    document.currency === 'CZK'
      ? home
      : amountAt(state, 'amountForeign') || scale(home, 1, document.fxRate ?? 1);
  return paidWhenLeft(payable, left, dayAt(state, 'date'));
}

function readDocument(record: XmlElement): ExchangeDocument {
  const part = (name: string) => elementAt(record, record.name + name);
  const [header, detail, summary] = [part('Header'), part('Detail'), part('Summary')];
  const kind = textAt(header, `${record.name}Type`) ?? '';
  const [side, type] = KINDS.get(kind) ?? [];
  if (!side || !type) throw badValue(kind);
  const subject = textAt(header, 'text') ?? '';
  // Cash that settles an invoice is no second sale or cost.
  if (
    type === 'cashReceipt' &&
    /^(úhrada (fv|fp|oz|op|fakt|z\w*f)|(vklad|výběr|dotace) )/i.test(subject)
  ) {
    throw new ImportError('import_not_a_sale_or_cost');
  }
  const issueDate = required(dayAt(header, 'date'), 'import_no_date');
  const taxableDate = dayAt(header, 'dateTax');
  const day = taxableDate ?? issueDate;
  const element = elementAt(summary, 'foreignCurrency');
  const currency = textAt(element, 'currency/ids')?.toUpperCase() ?? 'CZK';
  const foreign =
    element && currency !== 'CZK' ? { element, fxRate: fxRateAt(element, 'rate', 'amount') } : null;
  const items = elementsAt(detail, `${record.name}Item`);
  const lines = items.map(item => readItem(item, foreign !== null, day));
  const advances = readAdvances(
    elementsAt(detail, 'invoiceAdvancePaymentItem'),
    foreign !== null,
    day,
  );
  const sums = readSums({ summary, lines, advances, foreign, day });
  const note = readNote(textAt(header, 'note'));
  const sellsEuGoods = textAt(header, 'classificationVAT/ids') === 'UDdodEU';
  // A corrective tax document can also raise the price.
  const raises = kind.endsWith('CorrectiveTax') && totalOf(sums) > 0;
  const document: ExchangeDocument = {
    side,
    type: raises ? 'invoice' : type,
    issueDate,
    taxableDate,
    currency,
    subject,
    lines,
    ...sums,
    ...note,
    number:
      side === 'issued'
        ? textAt(header, 'number/numberRequested')
        : (textAt(header, 'originalDocument') ?? textAt(header, 'symVar')),
    dueDate: dayAt(header, 'dateDue'),
    fxRate: foreign?.fxRate,
    party: readParty(elementAt(header, 'partnerIdentity/address')),
    treatment:
      note.treatment ??
      (items.some(item => flagAt(item, 'PDP'))
        ? 'domesticReverse'
        : sellsEuGoods
          ? 'euGoods'
          : null),
    variableSymbol: textAt(header, 'symVar'),
    orderNumber: textAt(header, 'numberOrder'),
    originalNumber: textAt(header, 'originalDocumentNumber'),
    paymentMethod: readMethod(textAt(header, 'paymentType/paymentType')),
    cancelled: textAt(header, 'storno') !== null,
  };
  return withSignOfType({ ...document, paid: readPaid(header, document) });
}

function readContact(header: XmlElement) {
  const party = required(readParty(elementAt(header, 'identity/address')), 'import_no_name');
  return {
    ...party,
    email: textAt(header, 'email') ?? party.email,
    phone: textAt(header, 'mobil') ?? textAt(header, 'phone'),
  };
}

/** Invoices, cash vouchers and the address book, from a `dataPack` or from Pohoda's own export. */
export function readPohoda(root: XmlElement): Entry[] {
  const records = ['invoice', 'voucher'].flatMap(name =>
    descendants(root, name).filter(one => elementAt(one, `${name}Header`)),
  );
  return [
    ...records.map((record, at) =>
      entryAt(at + 1, () => ({ document: readDocument(record), ownerIco: root.attributes.ico })),
    ),
    ...descendants(root, 'addressbookHeader').map((header, at) =>
      entryAt(at + 1, () => ({ customer: readContact(header) })),
    ),
  ];
}
