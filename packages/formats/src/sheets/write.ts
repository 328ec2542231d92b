import { minorToDecimal, sumBy, type Day, type Minor } from '@haler/core';
import { grossOfRates } from '@haler/core/documents';
import { EXPENSE_CATEGORY_NAMES } from '@haler/core/expenses';
import { FIELDS_OF_SHEET, type SheetField } from '@haler/core/sheets';
import { stringify } from 'csv-stringify/sync';
import {
  METHOD_WORDS,
  TREATMENT_WORDS,
  TYPE_WORDS,
  inSlot,
  payableOf,
  totalOf,
  vatOfRates,
  type ExchangeCustomer,
  type ExportedDocument,
  type Names,
} from '../exchange';
import { COLUMN_NAMES, CUSTOMER, SUPPLIER } from './column-names';
import { STATE_WORDS } from './read-row';
import { LEVELS } from './row-sums';

type Language = 'cs' | 'en';
type Values = Partial<Record<SheetField, string | null>>;

const NOT_WRITTEN: readonly SheetField[] = [
  'sourceId',
  'related',
  'vatRate',
  'owed',
  'isAdvance',
  'isReverseCharge',
];
const IN_CROWNS: Names[] = [
  ['Základ přepočtený na koruny', 'Base converted to crowns'],
  ['DPH přepočtená na koruny', 'VAT converted to crowns'],
];

const nameIn = (language: Language, names: Names) => names[language === 'cs' ? 0 : 1];
const amount = (minor: Minor) => minorToDecimal(minor).replace('.', ',');
const date = (day?: Day | null) => day?.split('-').reverse().join('.');
/** Only texts are guarded against running as formulas: a negative amount must stay a number. */
const text = (value?: string | null) => value?.replace(/^(?=\s*[=+\-@＝＋－＠]|[\t\r])/, "'");

const partyValues = (party: ExchangeCustomer | null): Values => ({
  name: text(party?.name),
  ico: text(party?.ico),
  dic: text(party?.dic),
  street: text(party?.address.street),
  city: text(party?.address.city),
  postalCode: text(party?.address.postalCode),
  country: party?.address.country,
  email: text(party?.email),
  phone: text(party?.phone),
  note: text(party?.note),
});

function stateOf(document: ExportedDocument): Names | null {
  const { cancelled, paid, isClosed } = document;
  if (cancelled) return STATE_WORDS.cancelled;
  if (document.isCredited) return STATE_WORDS.credited;
  if (payableOf(document) === 0) return STATE_WORDS.paid;
  if (!paid) return isClosed ? null : STATE_WORDS.unpaid;
  return isClosed || Math.abs(paid.amount) >= Math.abs(payableOf(document))
    ? STATE_WORDS.paid
    : STATE_WORDS.partPaid;
}

function documentValues(document: ExportedDocument, language: Language): Values {
  const { rates, advances, paid, treatment, paymentMethod, category } = document;
  const state = stateOf(document);
  const levels = LEVELS.flatMap(([slot, baseField, vatField]) => {
    const { rate, base, vat } = inSlot(rates, slot, document.taxableDate ?? document.issueDate);
    return rate === null
      ? []
      : ([
          [baseField, amount(base)],
          [vatField, amount(vat)],
        ] as const);
  });
  return {
    ...partyValues(document.party),
    ...Object.fromEntries(levels),
    number: text(document.number),
    type: nameIn(language, TYPE_WORDS[document.type]),
    issueDate: date(document.issueDate),
    taxableDate: date(document.taxableDate),
    dueDate: date(document.dueDate),
    subject: text(document.subject),
    category: category && EXPENSE_CATEGORY_NAMES[category][language],
    total: amount(totalOf(document)),
    net: amount(sumBy(rates, one => one.base)),
    vat: amount(vatOfRates(rates)),
    rounding: amount(document.rounding),
    advances: amount(grossOfRates(advances)),
    advancesVat: amount(vatOfRates(advances)),
    currency: document.currency,
    fxRate: document.fxRate?.replace('.', ','),
    state: state && nameIn(language, state),
    paidDate: date(paid?.date),
    paidAmount: amount(paid?.amount ?? 0),
    paymentMethod: paymentMethod && nameIn(language, METHOD_WORDS[paymentMethod]),
    treatment: treatment && nameIn(language, TREATMENT_WORDS[treatment]),
    variableSymbol: text(document.variableSymbol),
    orderNumber: text(document.orderNumber),
    originalNumber: text(document.originalNumber),
    claimVat: nameIn(language, document.claimVat === false ? ['ne', 'no'] : ['ano', 'yes']),
    privatePercent: String(document.privatePercent ?? 0),
  };
}

/** As a Czech Excel opens it by a double click: a byte order mark, semicolons and decimal commas. */
const csv = (rows: unknown[][], bom = false) =>
  stringify(rows, {
    bom,
    delimiter: ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n,\t]\s*[=+\-@]|[\r\n]/,
  });

export async function* writeDocumentsCsv(
  kind: 'documents' | 'expenses',
  language: Language,
  batches: AsyncIterable<ExportedDocument[]>,
): AsyncGenerator<string> {
  const fields = FIELDS_OF_SHEET[kind].filter(field => !NOT_WRITTEN.includes(field));
  const party = kind === 'expenses' ? SUPPLIER : CUSTOMER;
  const headers = [
    ...fields.map(field => (field === 'name' ? party : COLUMN_NAMES[field])),
    ...IN_CROWNS,
  ];
  yield csv([headers.map(names => nameIn(language, names))], true);
  for await (const batch of batches) {
    yield csv(
      batch.map(document => {
        const values = documentValues(document, language);
        const { rates } = document.czk;
        return [
          ...fields.map(field => values[field]),
          amount(sumBy(rates, one => one.base)),
          amount(vatOfRates(rates)),
        ];
      }),
    );
  }
}

export async function* writeCustomersCsv(
  language: Language,
  batches: AsyncIterable<ExchangeCustomer[]>,
): AsyncGenerator<string> {
  const fields = FIELDS_OF_SHEET.customers;
  yield csv([fields.map(field => nameIn(language, COLUMN_NAMES[field]))], true);
  for await (const batch of batches)
    yield csv(batch.map(partyValues).map(values => fields.map(field => values[field])));
}
