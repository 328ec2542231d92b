import { decimalToMinor, percentOf, scale, sumBy, type Day } from '@haler/core';
import {
  grossOfRates,
  negateRates,
  vatOf,
  vatRatesOn,
  type DocumentType,
  type RateTotal,
} from '@haler/core/documents';
import {
  ImportError,
  amountAt,
  dayAt,
  decimalAt,
  entryAt,
  filledRates,
  flagAt,
  fxRateAt,
  nearestRate,
  paidWhenLeft,
  partyFrom,
  payableOf,
  readMethod,
  readNote,
  required,
  withSignOfType,
  type Entry,
  type ExchangeDocument,
  type ExchangeLine,
  type ExchangeSums,
} from '../exchange';
import { elementAt, elementsAt, textAt, type XmlElement } from '../xml';

type From = XmlElement | undefined;

export const ROUNDING_TEXT = 'Zaokrouhlení';

const TYPES: Record<string, DocumentType> = {
  L: 'advance',
  F: 'advance',
  Z: 'advance',
  P: 'advance',
  D: 'paymentTax',
};

export const isMoneyRoot = (root: XmlElement) => root.name === 'MoneyData';

function readParty(firm: From) {
  const address = ['FaktAdresa', 'ObchAdresa', 'Adresa']
    .map(name => elementAt(firm, name))
    .find(one => textAt(one, 'Misto') ?? textAt(one, 'KodStatu'));
  return partyFrom({
    name: textAt(firm, 'FaktNazev') ?? textAt(firm, 'ObchNazev') ?? textAt(firm, 'Nazev'),
    ico: textAt(firm, 'ICO'),
    dic: textAt(firm, 'DIC'),
    street: textAt(address, 'Ulice'),
    city: textAt(address, 'Misto'),
    postalCode: textAt(address, 'PSC'),
    country: textAt(address, 'KodStatu') ?? textAt(address, 'Stat'),
    email: textAt(firm, 'EMail'),
  });
}

function readItem(item: XmlElement, isForeign: boolean): ExchangeLine {
  const qty = decimalAt(item, 'PocetMJ') ?? '1';
  const unit = textAt(item, 'NesklPolozka/MJ') ?? textAt(item, 'SklPolozka/KmKarta/MJ');
  const line = {
    text: textAt(item, 'Popis') ?? '',
    qty,
    unit,
    rate: Math.round(Number(decimalAt(item, 'SazbaDPH'))),
  };
  const sums = elementAt(item, isForeign ? 'SouhrnDPH/Valuty' : 'SouhrnDPH');
  if (textAt(sums, 'Zaklad') !== null)
    return { ...line, base: amountAt(sums, 'Zaklad'), vat: amountAt(sums, 'DPH') };
  const listed = scale(
    scale(1_000_000, decimalAt(item, isForeign ? 'Valuty' : 'Cena') ?? 0),
    qty,
    10_000,
  );
  const amount =
    listed - (flagAt(item, 'CenaPoSleve') ? 0 : percentOf(listed, decimalAt(item, 'Sleva') ?? 0));
  const withVat = textAt(item, 'CenaTyp') === '1';
  const vat = vatOf(amount, line.rate, withVat ? 'gross' : 'net');
  return { ...line, base: withVat ? amount - vat : amount, vat };
}

/** `Zaklad5` is the reduced rate and `Zaklad22` the standard one, whatever their percentages are. */
function readRates(record: XmlElement, sums: From, day: Day): RateTotal[] {
  const level = (suffix: string, stated: string, index: number) => {
    const [base, vat] = [amountAt(sums, `Zaklad${suffix}`), amountAt(sums, `DPH${suffix}`)];
    const rate =
      Number(decimalAt(record, stated)) ||
      nearestRate(base, vat, day) ||
      (vatRatesOn(day)[index] ?? 0);
    return { rate: Math.round(rate), base, vat };
  };
  return filledRates([
    level('22', 'SazbaDPH2', 0),
    level('5', 'SazbaDPH1', 1),
    { rate: 0, base: amountAt(sums, 'Zaklad0'), vat: 0 },
    ...elementsAt(sums, 'SeznamDalsiSazby/DalsiSazba').map(other => ({
      rate: Math.round(Number(decimalAt(other, 'Sazba'))),
      base: amountAt(other, 'Zaklad'),
      vat: amountAt(other, 'DPH'),
    })),
  ]);
}

/** Money keeps deducted advances and the rounding among the lines, and inside the summary. */
function readFigures(
  record: XmlElement,
  foreign: From,
  day: Day,
): ExchangeSums & { lines: ExchangeLine[] } {
  const items = elementsAt(record, 'SeznamPolozek/Polozka').map(item => {
    const line = readItem(item, foreign !== undefined);
    const isRounding = line.text === ROUNDING_TEXT && line.rate === 0;
    return {
      line,
      role: flagAt(item, 'NesklPolozka/Zaloha') ? 'advance' : isRounding ? 'rounding' : 'line',
    };
  });
  const linesAs = (role: string) => items.filter(one => one.role === role).map(one => one.line);
  const stated = readRates(record, elementAt(foreign ?? record, 'SouhrnDPH'), day);
  const all = stated.length > 0 ? stated : items.map(one => one.line);
  const total = decimalToMinor(
    required(
      decimalAt(foreign ?? record, 'Celkem') ?? (all.length > 0 ? '0' : null),
      'import_no_total',
    ),
  );
  if (all.length === 0) all.push({ rate: 0, base: total, vat: 0 });
  // A file made for Money may leave `Celkem` at zero, since the program ignores it.
  const unlisted = total === 0 ? 0 : total - grossOfRates(all);
  if (Math.abs(unlisted) >= 100) throw new ImportError('import_sums_differ');
  return {
    lines: linesAs('line'),
    rates: filledRates([...all, ...negateRates([...linesAs('advance'), ...linesAs('rounding')])]),
    advances: filledRates(negateRates(linesAs('advance'))),
    rounding: unlisted + sumBy(linesAs('rounding'), line => line.base),
  };
}

function readDocument(record: XmlElement, side: ExchangeDocument['side']): ExchangeDocument {
  const issueDate = required(dayAt(record, 'Vystaveno'), 'import_no_date');
  const taxableDate = dayAt(record, 'PlnenoDPH');
  const currency = textAt(record, 'Valuty/Mena/Kod')?.toUpperCase() ?? 'CZK';
  const foreign = currency === 'CZK' ? undefined : elementAt(record, 'Valuty');
  const figures = readFigures(record, foreign, taxableDate ?? issueDate);
  const paidOn = dayAt(record, 'Uhrazeno');
  const left = decimalAt(record, foreign ? 'ValutyProp' : 'Proplatit') ?? (paidOn && '0');
  return withSignOfType({
    side,
    issueDate,
    taxableDate,
    currency,
    ...figures,
    type: flagAt(record, 'Dobropis')
      ? 'credit'
      : (TYPES[textAt(record, 'Druh')?.[0] ?? ''] ?? 'invoice'),
    ...readNote(textAt(record, 'Poznamka')),
    number:
      side === 'issued'
        ? (textAt(record, 'EvCisDokl') ?? textAt(record, 'Doklad'))
        : (textAt(record, 'PrijatDokl') ?? textAt(record, 'VarSymbol')),
    dueDate: dayAt(record, 'Splatno'),
    fxRate: fxRateAt(foreign, 'Mena/Kurs', 'Mena/Mnozstvi'),
    party: readParty(elementAt(record, 'DodOdb')),
    subject: textAt(record, 'Popis') ?? '',
    variableSymbol: textAt(record, 'VarSymbol'),
    orderNumber: textAt(record, 'CObjednavk'),
    originalNumber: textAt(record, 'PuvDoklad'),
    paymentMethod: readMethod(textAt(record, 'Uhrada')),
    paid:
      left === null ? undefined : paidWhenLeft(payableOf(figures), decimalToMinor(left), paidOn),
    cancelled: Number(textAt(record, 'Storno')) > 0,
  });
}

/** Issued and received invoices, and the address book. */
export function readMoney(root: XmlElement): Entry[] {
  const documents = (path: string, side: ExchangeDocument['side']) =>
    elementsAt(root, path).map((record, at) =>
      entryAt(at + 1, () => ({
        document: readDocument(record, side),
        ownerIco: root.attributes.ICAgendy ?? textAt(record, 'MojeFirma/ICO'),
      })),
    );
  return [
    ...documents('SeznamFaktVyd/FaktVyd', 'issued'),
    ...documents('SeznamFaktPrij/FaktPrij', 'received'),
    ...elementsAt(root, 'SeznamFirem/Firma').map((firm, at) =>
      entryAt(at + 1, () => ({
        customer: {
          ...required(readParty(firm), 'import_no_name'),
          phone: textAt(firm, 'Mobil/Cislo') ?? textAt(firm, 'Tel/Cislo'),
        },
      })),
    ),
  ];
}
