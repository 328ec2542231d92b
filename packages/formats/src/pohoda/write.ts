import { scale, type Day } from '@haler/core';
import {
  grossOfRates,
  mergeRates,
  negateRates,
  type Party,
  type RateTotal,
} from '@haler/core/documents';
import {
  amountTag,
  envelope,
  inSlot,
  noteOf,
  payableOf,
  slotOf,
  textTag,
  vatOfRates,
  withExactPrice,
  type ExchangeLine,
  type ExchangeSums,
  type ExportedDocument,
} from '../exchange';
import { tag, writeXml } from '../xml';

const SCHEMAS = 'http://www.stormware.cz/schema/version_2';
const METHODS = { transfer: 'draft', cash: 'cash', card: 'creditcard' };

function invoiceType({ side, type, treatment }: ExportedDocument): string {
  if (type === 'credit')
    return side + (treatment === 'nonPayer' ? 'CreditNotice' : 'CorrectiveTax');
  if (type === 'paymentTax') return 'receivable';
  return side + (type === 'advance' ? 'AdvanceInvoice' : 'Invoice');
}

const address = ({ name, address, ico, dic, email }: Party) =>
  tag('typ:address', [
    textTag('typ:company', name, 255),
    textTag('typ:city', address.city, 45),
    textTag('typ:street', address.street, 64),
    textTag('typ:zip', address.postalCode, 15),
    textTag('typ:ico', ico, 15),
    textTag('typ:dic', dic, 18),
    tag('typ:country', [tag('typ:ids', address.country)]),
    textTag('typ:email', email, 98),
  ]);

/** Each installation has its own codes, so we name only what is the same in all of them. */
function classification({ type, treatment, claimVat }: ExportedDocument) {
  const outside =
    type === 'advance' || treatment === 'nonPayer' || treatment === 'foreign' || claimVat === false;
  if (outside) return [tag('typ:classificationVATType', 'nonSubsume')];
  return treatment === 'domestic' ? [tag('typ:classificationVATType', 'inland')] : null;
}

function liquidation(document: ExportedDocument) {
  const left = payableOf(document) - (document.paid?.amount ?? 0);
  return tag('inv:liquidation', [
    tag('typ:date', document.paid?.date),
    amountTag('typ:amountHome', scale(left, document.fxRate ?? 1)),
    document.currency !== 'CZK' && amountTag('typ:amountForeign', left),
  ]);
}

function header(p: string, document: ExportedDocument) {
  const { side, number, party, paymentMethod } = document;
  return [
    p === 'vch'
      ? [tag('vch:voucherType', 'receipt'), tag('vch:datePayment', document.issueDate)]
      : [
          tag('inv:invoiceType', invoiceType(document)),
          textTag('inv:symVar', document.variableSymbol, 20),
          textTag('inv:originalDocumentNumber', document.originalNumber, 32),
          textTag('inv:numberOrder', document.orderNumber, 32),
          tag('inv:dateDue', document.dueDate),
          paymentMethod && tag('inv:paymentType', [tag('typ:paymentType', METHODS[paymentMethod])]),
          liquidation(document),
        ],
    side === 'issued'
      ? tag(`${p}:number`, [textTag('typ:numberRequested', number, 32)])
      : textTag(`${p}:originalDocument`, number, 32),
    tag(`${p}:date`, document.issueDate),
    tag(`${p}:dateTax`, document.taxableDate),
    tag(`${p}:classificationVAT`, classification(document)),
    textTag(`${p}:text`, document.subject || number || 'Doklad', 240),
    party && tag(`${p}:partnerIdentity`, [address(party)]),
    tag(`${p}:note`, noteOf(document)),
  ];
}

function pricing(p: string, line: ExchangeLine, document: ExportedDocument, day: Day) {
  const { qty, unitPrice, rate, base, vat } = withExactPrice(line);
  return [
    tag(`${p}:quantity`, qty),
    tag(`${p}:payVAT`, false),
    tag(`${p}:rateVAT`, slotOf(rate, day), { value: rate }),
    tag(`${p}:${document.currency === 'CZK' ? 'home' : 'foreign'}Currency`, [
      amountTag('typ:unitPrice', unitPrice),
      amountTag('typ:price', base),
      amountTag('typ:priceVAT', vat),
      amountTag('typ:priceSum', base + vat),
    ]),
  ];
}

/** Taxed advances come off the sums, so that their VAT is not declared twice. */
const dueRates = ({ rates, advances }: ExchangeSums): RateTotal[] =>
  mergeRates([...rates, ...negateRates(advances.filter(one => one.rate > 0))]);

function summary(p: string, document: ExportedDocument, day: Day) {
  const { czk, currency, fxRate, rounding } = document;
  const level = (name: string, slot: 'high' | 'low' | 'third') => {
    const { rate, base, vat } = inSlot(dueRates(czk), slot, day);
    return (
      rate !== null && [
        amountTag(name, base),
        { ...amountTag(`${name}VAT`, vat), attributes: { rate } },
      ]
    );
  };
  const untaxed = dueRates(czk).filter(one => one.rate === 0);
  return [
    tag(
      `${p}:roundingDocument`,
      rounding !== 0 && payableOf(document) % 100 === 0 ? 'math2one' : 'none',
    ),
    tag(`${p}:homeCurrency`, [
      amountTag('typ:priceNone', grossOfRates(untaxed) - vatOfRates(untaxed)),
      level('typ:priceLow', 'low'),
      level('typ:priceHigh', 'high'),
      level('typ:price3', 'third'),
      tag('typ:round', [amountTag('typ:priceRound', czk.rounding)]),
    ]),
    currency !== 'CZK' &&
      tag(`${p}:foreignCurrency`, [
        tag('typ:currency', [tag('typ:ids', currency)]),
        tag('typ:rate', fxRate),
        tag('typ:amount', 1),
        amountTag('typ:priceSum', grossOfRates(dueRates(document)) + rounding),
        rounding !== 0 && tag('typ:round', [amountTag('typ:priceRound', rounding)]),
      ]),
  ];
}

function record(document: ExportedDocument) {
  const [p, name] = document.type === 'cashReceipt' ? ['vch', 'voucher'] : ['inv', 'invoice'];
  const day = document.taxableDate ?? document.issueDate;
  const items = document.lines
    .map(withExactPrice)
    .map(line =>
      tag(`${p}:${name}Item`, [
        textTag(`${p}:text`, line.text, 90),
        textTag(`${p}:unit`, line.unit, 10),
        pricing(p, line, document, day),
        document.side === 'issued' &&
          document.treatment === 'domesticReverse' &&
          tag(`${p}:PDP`, true),
      ]),
    );
  const advances = negateRates(document.advances).map(one =>
    tag(
      'inv:invoiceAdvancePaymentItem',
      pricing('inv', { ...one, text: '', qty: '1', unit: null }, document, day),
    ),
  );
  const parts = [
    tag(`${p}:${name}Header`, header(p, document)),
    items.length > 0 && tag(`${p}:${name}Detail`, [items, advances]),
    tag(`${p}:${name}Summary`, summary(p, document, day)),
  ];
  return tag('dat:dataPackItem', [tag(`${p}:${name}`, parts, { version: '2.0' })], {
    id: document.id,
    version: '2.0',
  });
}

/** A `dataPack`, piece by piece. Pohoda refuses an item whose two ids it has seen, so they never change. */
export async function* writePohoda(
  ico: string,
  batches: AsyncIterable<ExportedDocument[]>,
): AsyncGenerator<string> {
  const [start, end] = envelope(
    tag('dat:dataPack', [], {
      'xmlns:dat': `${SCHEMAS}/data.xsd`,
      'xmlns:inv': `${SCHEMAS}/invoice.xsd`,
      'xmlns:vch': `${SCHEMAS}/voucher.xsd`,
      'xmlns:typ': `${SCHEMAS}/type.xsd`,
      version: '2.0',
      id: `haler-${ico}`,
      ico,
      application: 'Haler',
      note: 'Export dokladů',
    }),
  );
  yield start;
  for await (const batch of batches)
    yield batch.map(one => writeXml(record(one), { declaration: false })).join('');
  yield end;
}
