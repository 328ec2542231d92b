import { DOCUMENT_LANGUAGES, type DocumentLanguage } from '@haler/core';
import {
  defaultSymbol,
  freezeDocument,
  hasDueDate,
  hasTaxableDate,
  VAT_TREATMENTS,
  type Deduction,
  type DocumentParts,
  type FrozenDocument,
  type Line,
  type OriginalDocument,
  type Party,
  type Seller,
} from '@haler/core/documents';
import { v5 as uuid } from 'uuid';

const PAYER: Seller = {
  name: 'Ateliér Vltava s.r.o.',
  address: { street: 'Křižíkova 148/34', city: 'Praha 8', postalCode: '186 00', country: 'CZ' },
  ico: '12345679',
  dic: 'CZ12345679',
  email: 'studio@vltava.example',
  phone: '+420 777 000 111',
  web: 'vltava.example',
  vatStatus: 'payer',
  registerNote:
    'Zapsáno v obchodním rejstříku vedeném Městským soudem v Praze, oddíl C, vložka 12345.',
};
const NON_PAYER: Seller = {
  ...PAYER,
  name: 'Anna Kovalenko',
  dic: null,
  vatStatus: 'nonPayer',
  registerNote: 'Fyzická osoba zapsaná v živnostenském rejstříku.',
};
const party = (
  name: string,
  street: string,
  postalCode: string,
  city: string,
  country: string,
  dic: string | null,
): Party => ({
  name,
  address: { street, postalCode, city, country },
  ico: country === 'CZ' ? '87654326' : null,
  dic,
  email: null,
});
const CZECH = party(
  'Žďárský Ťuhýk s.r.o.',
  'Vinohradská 12',
  '120 00',
  'Praha 2',
  'CZ',
  'CZ87654326',
);
const GERMAN = party(
  'Müller & Söhne GmbH',
  'Große Straße 5',
  '01067',
  'Dresden',
  'DE',
  'DE123456788',
);
const SWISS = party('Alpen Design AG', 'Seestrasse 20', '8002', 'Zürich', 'CH', null);

const LINES: Line[] = [
  { text: 'Návrh vizuální identity a logotypu', qty: '1', unitPrice: 2_400_000, vatRate: 21 },
  {
    text: 'Konzultace',
    qty: '6.5',
    unit: 'h',
    unitPrice: 120_000,
    vatRate: 21,
    discountPercent: '10',
  },
  { text: 'Občerstvení na workshop', qty: '12', unit: 'ks', unitPrice: 18_550, vatRate: 12 },
];

export type Changes = Partial<DocumentParts>;

/** A made-up invoice of a VAT payer, with `changes` applied and its figures worked out. */
export function exampleDocument(changes: Changes = {}): FrozenDocument {
  const { type = 'invoice', treatment = 'domestic', number = '20270012' } = changes;
  return freezeDocument({
    id: uuid(`${type} ${number} ${treatment} ${changes.language}`, uuid.URL),
    type,
    number,
    treatment,
    language: 'cs',
    seller: treatment === 'nonPayer' ? NON_PAYER : PAYER,
    customer: CZECH,
    issueDate: '2027-01-06',
    taxableDate: hasTaxableDate(type) ? '2027-01-05' : null,
    dueDate: hasDueDate(type) ? '2027-01-20' : null,
    exemptSection: treatment === 'exempt' ? '57' : null,
    reverseChargeCode: treatment === 'domesticReverse' ? '4' : null,
    priceMode: 'net',
    currency: 'CZK',
    exchangeRate: null,
    lines: LINES,
    deductions: [],
    paymentMethod: type === 'cashReceipt' ? 'cash' : 'transfer',
    account: { iban: 'CZ6508000000192000145399', bic: 'GIBACZPX' },
    variableSymbol: number && defaultSymbol(number),
    original: null,
    reason: null,
    orderNumber: null,
    intro: null,
    note: null,
    looks: { logoFileId: null, accentColor: null },
    ...changes,
  });
}

const original = (type: OriginalDocument['type'], number: string): OriginalDocument => ({
  id: uuid(number, uuid.URL),
  type,
  number,
  issueDate: '2026-12-15',
  taxableDate: '2026-12-15',
  variableSymbol: null,
});
const advance = (
  number: string,
  amount: number,
  rates: Deduction['rates'] = [],
  ratesCzk = rates,
): Deduction => ({
  documentId: uuid(number, uuid.URL),
  number,
  variableSymbol: '2026007',
  amount,
  rates,
  ratesCzk,
});
const one = (text: string, unitPrice: number): Line[] => [
  { text, qty: '1', unitPrice, vatRate: 21 },
];
const EURO: Changes = {
  currency: 'EUR',
  exchangeRate: { rate: '24.315', date: '2027-01-05' },
  lines: [{ text: 'Brand guidelines', qty: '14', unit: 'h', unitPrice: 8_950, vatRate: 21 }],
};

const BY_TYPE: Record<string, Changes> = {
  invoice: { orderNumber: 'PO-4471', intro: 'Fakturujeme Vám podle smlouvy ze dne 2. 11. 2026:' },
  quote: { type: 'quote', number: 'N20270003', note: 'Ceny zahrnují dvě kola úprav.' },
  advance: {
    type: 'advance',
    number: 'Z20270004',
    lines: one('Záloha na vizuální identitu', 1_000_000),
  },
  credit: {
    type: 'credit',
    number: 'D20270001',
    lines: LINES.slice(1),
    original: original('invoice', '20260041'),
    reason: 'Workshop se nekonal.',
  },
  'cash-receipt': { type: 'cashReceipt', number: 'P20270009', lines: LINES.slice(2) },
};
const PAYMENT_TAX: Changes = {
  type: 'paymentTax',
  number: 'DP20270002',
  priceMode: 'gross',
  lines: one('Přijatá záloha', 1_210_000),
  original: original('advance', 'Z20260007'),
};
const BY_TREATMENT: Partial<Record<FrozenDocument['treatment'], Changes>> = {
  euService: { ...EURO, customer: GERMAN },
  euGoods: { ...EURO, customer: GERMAN },
  nonEuService: {
    ...EURO,
    customer: SWISS,
    currency: 'CHF',
    exchangeRate: { rate: '26.1', date: null },
  },
  export: { ...EURO, customer: SWISS },
};

const SPECIAL: Record<string, Changes> = {
  'including-vat': {
    priceMode: 'gross',
    language: 'bilingual',
    looks: { logoFileId: 'logo', accentColor: '#0F766E' },
  },
  draft: { number: null, language: 'en', looks: { logoFileId: null, accentColor: '#FACC15' } },
  simplified: { ...BY_TYPE['cash-receipt'], customer: null, priceMode: 'gross' },
  'identified-person': {
    ...BY_TREATMENT.euService,
    treatment: 'euService',
    language: 'de',
    seller: { ...NON_PAYER, vatStatus: 'identified', dic: 'CZ683456789' },
  },
  'euro-with-vat': { ...EURO, language: 'en' },
  final: {
    deductions: [advance('DP20260007', 1_210_000, [{ rate: 21, base: 1_000_000, vat: 210_000 }])],
  },
  'final-euro': {
    ...EURO,
    language: 'bilingual',
    deductions: [
      advance(
        'DP20260008',
        60_500,
        [{ rate: 21, base: 50_000, vat: 10_500 }],
        [{ rate: 21, base: 1_225_000, vat: 257_250 }],
      ),
    ],
  },
  'final-paid-non-payer': {
    treatment: 'nonPayer',
    lines: one('Web', 1_000_000),
    deductions: [advance('Z20260007', 1_000_000)],
  },
  long: {
    lines: Array.from({ length: 60 }, (_, at) => ({
      text:
        at === 20
          ? Array.from({ length: 45 }, (_, row) => `Úkol ${row + 1} z výkazu práce`).join('\n')
          : `Položka č. ${at + 1}`,
      qty: '1',
      unitPrice: 10_003 * (at + 1),
      vatRate: 21,
    })),
  },
};

const inLanguage = (language: DocumentLanguage): [string, Changes][] =>
  [
    ...Object.entries(BY_TYPE).flatMap(([name, changes]): [string, Changes][] => [
      [`${name}-payer`, changes],
      [`${name}-non-payer`, { ...changes, treatment: 'nonPayer' }],
    ]),
    ['payment-tax', PAYMENT_TAX] as [string, Changes],
    ...VAT_TREATMENTS.filter(treatment => treatment !== 'nonPayer' && treatment !== 'domestic').map(
      (treatment): [string, Changes] => [
        `invoice-${treatment}`,
        { ...BY_TREATMENT[treatment], treatment },
      ],
    ),
  ].map(([name, changes]) => [`${name}-${language}`, { ...changes, language }]);

/** Each type and each VAT treatment in each language, and the cases that lay out differently. */
export const exampleDocuments = (): [name: string, document: FrozenDocument][] =>
  [...DOCUMENT_LANGUAGES.flatMap(inLanguage), ...Object.entries(SPECIAL)].map(([name, changes]) => [
    name,
    exampleDocument(changes),
  ]);

export const EXAMPLE_LOGO = Buffer.from(
  `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="400" fill="none" stroke-width="44" stroke-linecap="round">
    <path d="M40 120q130-130 260 0t260 0" stroke="#0F766E"/><path d="M40 260q130-130 260 0t260 0" stroke="#5EEAD4"/>
  </svg>`,
);
