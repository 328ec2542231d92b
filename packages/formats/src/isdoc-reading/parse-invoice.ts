import {
  decimalToMinor,
  fromFraction,
  normalizeIco,
  parseBankAccount,
  scale,
  toFraction,
  type Decimal,
  type Minor,
} from '@haler/core';
import { PaperError } from '../paper';
import { descendants, elementAt, elementsAt, textAt, valueReaders, type XmlElement } from '../xml';
import { ISDOC_TYPES, type IsdocInvoice, type IsdocLine, type IsdocParty } from './types';

type From = XmlElement | undefined;

const PAYMENT_METHODS: Record<string, IsdocInvoice['paymentMethod']> = {
  10: 'cash',
  42: 'transfer',
  48: 'card',
};

const broken = (what: string) => new PaperError('broken', `The ISDOC file has no valid ${what}`);

const { decimalAt, dayAt } = valueReaders(({ path }) => broken(path));

function readParty(party: XmlElement): IsdocParty {
  const address = (name: string) => textAt(party, `PostalAddress/${name}`) ?? '';
  const country = address('Country/IdentificationCode').toUpperCase() || 'CZ';
  const id = textAt(party, 'PartyIdentification/ID');
  const schemes = elementsAt(party, 'PartyTaxScheme');
  const vatScheme = schemes.find(one => textAt(one, 'TaxScheme') === 'VAT') ?? schemes[0];
  return {
    name: textAt(party, 'PartyName/Name') ?? '',
    ico: id && country === 'CZ' ? (normalizeIco(id) ?? id) : id,
    dic: textAt(vatScheme, 'CompanyID'),
    address: {
      street: `${address('StreetName')} ${address('BuildingNumber')}`.trim(),
      city: address('CityName'),
      postalCode: address('PostalZone'),
      country,
    },
    email: textAt(party, 'Contact/ElectronicMail'),
  };
}

function readRate(root: XmlElement): Decimal {
  const rate = toFraction(decimalAt(root, 'CurrRate') ?? 0);
  const units = toFraction(decimalAt(root, 'RefCurrRate') ?? 1);
  if (rate.numerator <= 0n || units.numerator <= 0n) throw broken('exchange rate');
  const numerator = rate.numerator * units.denominator;
  return fromFraction({ numerator, denominator: rate.denominator * units.numerator }, 8);
}

/** Plain amounts, unit prices included, are in crowns. Only their `…Curr` twins are foreign. */
function amountReader(fxRate: Decimal | null, sign: number) {
  return (from: From, path: string): Minor => {
    const twin = fxRate === null ? null : decimalAt(from, `${path}Curr`);
    const amount = decimalToMinor(twin ?? decimalAt(from, path) ?? 0);
    return 0 + sign * (fxRate !== null && twin === null ? scale(amount, 1, fxRate) : amount);
  };
}

const readLine = (line: XmlElement, amountAt: ReturnType<typeof amountReader>): IsdocLine => ({
  text: textAt(line, 'Item/Description') ?? textAt(line, 'Note') ?? '',
  quantity: decimalAt(line, 'InvoicedQuantity'),
  unit: elementAt(line, 'InvoicedQuantity')?.attributes.unitCode || null,
  unitPrice: amountAt(line, 'UnitPrice'),
  net: amountAt(line, 'LineExtensionAmount'),
  gross: amountAt(line, 'LineExtensionAmountTaxInclusive'),
  vatRate: Number(decimalAt(line, 'ClassifiedTaxCategory/Percent') ?? 0),
});

/** Reads versions 5 and 6, also without a namespace or otherwise against the schema. */
export function parseIsdocInvoice(root: XmlElement): IsdocInvoice {
  const type = ISDOC_TYPES[Number(textAt(root, 'DocumentType')) - 1];
  const number = textAt(root, 'ID');
  const issueDate = dayAt(root, 'IssueDate');
  const supplier = elementAt(root, 'AccountingSupplierParty/Party');
  const customer = elementAt(root, 'AccountingCustomerParty/Party');
  const sums = elementAt(root, 'LegalMonetaryTotal');
  const printedGross = decimalAt(sums, 'TaxInclusiveAmount');
  if (!type || !number || !issueDate || !supplier || printedGross === null) {
    throw broken('type, number, date, supplier or total');
  }

  const localCurrency = textAt(root, 'LocalCurrencyCode')?.toUpperCase() ?? 'CZK';
  const currency = textAt(root, 'ForeignCurrencyCode')?.toUpperCase() ?? localCurrency;
  const fxRate = currency === localCurrency ? null : readRate(root);
  // The standard wants a credit note's amounts positive, but some senders negate them.
  const credits = type === 'creditNote' || type === 'paymentCreditNote';
  const amountAt = amountReader(fxRate, credits && Number(printedGross) > 0 ? -1 : 1);
  const rounding = amountAt(sums, 'PayableRoundingAmount');
  // On a tax document for a payment, the deposit is that payment itself and no earlier advance.
  const deposits = type === 'paymentTaxDocument' ? 0 : amountAt(sums, 'PaidDepositsAmount');
  const payment = elementAt(root, 'PaymentMeans/Payment');
  const detail = (name: string) => textAt(payment, `Details/${name}`);

  return {
    type,
    number,
    uuid: textAt(root, 'UUID')?.toLowerCase() ?? null,
    issueDate,
    taxableDate: dayAt(root, 'TaxPointDate'),
    dueDate: dayAt(payment, 'Details/PaymentDueDate'),
    currency,
    fxRate,
    localCurrency,
    vatApplicable: !['false', '0'].includes(textAt(root, 'VATApplicable') ?? ''),
    domesticReverseCharge: descendants(root, 'LocalReverseChargeFlag').some(flag =>
      ['true', '1'].includes(flag.text),
    ),
    supplier: readParty(supplier),
    customer: customer ? readParty(customer) : null,
    lines: elementsAt(root, 'InvoiceLines/InvoiceLine').map(line => readLine(line, amountAt)),
    vatRows: elementsAt(root, 'TaxTotal/TaxSubTotal').map(row => ({
      rate: Number(decimalAt(row, 'TaxCategory/Percent') ?? 0),
      base: amountAt(row, 'TaxableAmount'),
      vat: amountAt(row, 'TaxAmount'),
      claimedBase: amountAt(row, 'AlreadyClaimedTaxableAmount'),
      claimedVat: amountAt(row, 'AlreadyClaimedTaxAmount'),
    })),
    totalNet: amountAt(sums, 'TaxExclusiveAmount'),
    totalGross: amountAt(sums, 'TaxInclusiveAmount') + rounding,
    rounding,
    advances: amountAt(sums, 'AlreadyClaimedTaxInclusiveAmount') + deposits,
    payable: amountAt(sums, 'PayableAmount'),
    paymentMethod: PAYMENT_METHODS[Number(textAt(payment, 'PaymentMeansCode'))] ?? null,
    isReceipt: detail('DocumentID') === number,
    variableSymbol: detail('VariableSymbol'),
    iban: parseBankAccount(detail('IBAN') ?? `${detail('ID')}/${detail('BankCode')}`),
    originalNumber: textAt(descendants(root, 'OriginalDocumentReference')[0], 'ID'),
    note: textAt(root, 'Note'),
  };
}
