export const SHEET_KINDS = ['documents', 'expenses', 'customers'] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

const PARTY = ['name', 'ico', 'dic', 'street', 'city', 'postalCode', 'country', 'email'] as const;
// prettier-ignore
const SUMS = [
  'total', 'net', 'vat', 'vatRate', 'currency', 'fxRate', 'state', 'paidDate', 'paidAmount', 'owed', 'paymentMethod',
  'treatment', 'baseHigh', 'vatHigh', 'baseLow', 'vatLow', 'baseThird', 'vatThird', 'rounding',
] as const;
const DATES = ['issueDate', 'taxableDate', 'dueDate'] as const;

/** What a column can mean in each kind of sheet. */
// prettier-ignore
export const FIELDS_OF_SHEET = {
  documents: [
    'number', 'type', ...DATES, ...PARTY, 'subject', ...SUMS, 'advances', 'advancesVat', 'variableSymbol',
    'orderNumber', 'originalNumber', 'isAdvance', 'isReverseCharge', 'sourceId', 'related',
  ],
  expenses: ['number', ...DATES, ...PARTY, 'subject', 'category', ...SUMS, 'claimVat', 'privatePercent'],
  customers: [...PARTY, 'phone', 'note'],
} as const;

export type SheetField = (typeof FIELDS_OF_SHEET)[SheetKind][number];
export const SHEET_FIELDS: readonly SheetField[] = [
  ...new Set(Object.values(FIELDS_OF_SHEET).flat()),
];

export interface SheetMapping {
  kind: SheetKind;
  /** Columns count from 0. */
  columns: Partial<Record<SheetField, number>>;
}

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
