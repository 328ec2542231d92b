import { scale, type Day } from '@haler/core';
import { mergeRates, negateRates, vatRatesOn, type Party } from '@haler/core/documents';
import {
  METHOD_WORDS,
  amountTag,
  envelope,
  inSlot,
  noteOf,
  payableOf,
  quotient,
  textTag,
  withExactPrice,
  type ExchangeLine,
  type ExchangeSums,
  type ExportedDocument,
} from '../exchange';
import { tag, writeXml } from '../xml';
import { ROUNDING_TEXT } from './read';

const NUMBER_LENGTH = 10;

function firm({ name, address, ico, dic, email }: Party) {
  const place = [
    textTag('Ulice', address.street, 50),
    textTag('Misto', address.city, 40),
    textTag('PSC', address.postalCode, 10),
    tag('KodStatu', address.country),
  ];
  return tag('DodOdb', [
    tag('ObchNazev', name),
    tag('ObchAdresa', place),
    tag('FaktNazev', name),
    tag('FaktAdresa', place),
    textTag('ICO', ico, 10),
    textTag('DIC', dic, 20),
    email !== null && email.length <= 50 && tag('EMail', email),
  ]);
}

/** Money adds `Celkem` up again, so the rounding and the advances must be inside the summary. */
function summary(sums: ExchangeSums, day: Day) {
  const rates = mergeRates([...sums.rates, ...negateRates(sums.advances)]);
  const [high, low, third] = [
    inSlot(rates, 'high', day),
    inSlot(rates, 'low', day),
    inSlot(rates, 'third', day),
  ];
  return [
    tag('SouhrnDPH', [
      amountTag('Zaklad0', inSlot(rates, 'none', day).base + sums.rounding),
      amountTag('Zaklad5', low.base),
      amountTag('Zaklad22', high.base),
      amountTag('DPH5', low.vat),
      amountTag('DPH22', high.vat),
      third.rate !== null &&
        tag('SeznamDalsiSazby', [
          tag('DalsiSazba', [
            tag('HladinaDPH', 1),
            tag('Sazba', third.rate),
            amountTag('Zaklad', third.base),
            amountTag('DPH', third.vat),
          ]),
        ]),
    ]),
    amountTag('Celkem', payableOf(sums)),
  ];
}

function item(line: ExchangeLine, { currency, fxRate }: ExportedDocument, isAdvance = false) {
  const { text, qty, unit, unitPrice, rate, base, vat } = withExactPrice(line);
  const isForeign = currency !== 'CZK';
  const inCzk = (name: string, amount: number) => amountTag(name, scale(amount, fxRate ?? 1));
  return tag('Polozka', [
    textTag('Popis', text, 50),
    text.length > 50 && tag('Poznamka', text),
    tag('PocetMJ', quotient(qty, '1', 4)),
    tag('SazbaDPH', rate),
    inCzk('Cena', unitPrice),
    tag('CenaTyp', 0),
    isForeign && amountTag('Valuty', unitPrice),
    tag('SouhrnDPH', [
      inCzk('Zaklad', base),
      inCzk('DPH', vat),
      isForeign && tag('Valuty', [amountTag('Zaklad', base), amountTag('DPH', vat)]),
    ]),
    tag('NesklPolozka', [
      textTag('MJ', unit, 10),
      isAdvance && [tag('Zaloha', 1), tag('ZdanZaloha', rate > 0 ? 1 : 0)],
      tag('Protizapis', 0),
    ]),
  ]);
}

/** Money takes four decimals, so a small rate is given for a hundred units. */
function currencyOf({ currency, fxRate }: ExportedDocument) {
  const units = /\.\d{5}/.test(fxRate ?? '') ? 100 : 1;
  return tag('Mena', [
    tag('Kod', currency),
    tag('Mnozstvi', units),
    tag('Kurs', quotient(fxRate ?? '1', String(1 / units), 4)),
  ]);
}

function record(document: ExportedDocument) {
  const { side, type, number, party, paid, paymentMethod, rounding, rates } = document;
  const day = document.taxableDate ?? document.issueDate;
  const isForeign = document.currency !== 'CZK';
  const left = payableOf(document) - (paid?.amount ?? 0);
  const piece = { qty: '1', unit: null };
  return tag(side === 'issued' ? 'FaktVyd' : 'FaktPrij', [
    side === 'issued'
      ? textTag((number ?? '').length > NUMBER_LENGTH ? 'EvCisDokl' : 'Doklad', number, 50)
      : textTag('PrijatDokl', number, 50),
    textTag('Popis', document.subject, 50),
    tag('Vystaveno', document.issueDate),
    tag('DatUcPr', day),
    tag('PlnenoDPH', document.taxableDate),
    tag('Splatno', document.dueDate),
    tag('Uhrazeno', paid?.date),
    textTag('VarSymbol', document.variableSymbol, 20),
    textTag('PuvDoklad', document.originalNumber, 50),
    textTag('CObjednavk', document.orderNumber, 50),
    tag('Druh', type === 'advance' ? 'L' : type === 'paymentTax' ? 'D' : 'N'),
    tag('Dobropis', type === 'credit' ? 1 : 0),
    paymentMethod && tag('Uhrada', METHOD_WORDS[paymentMethod][0]),
    tag('SazbaDPH1', inSlot(rates, 'low', day).rate ?? vatRatesOn(day)[1]),
    tag('SazbaDPH2', inSlot(rates, 'high', day).rate ?? vatRatesOn(day)[0]),
    amountTag('Proplatit', scale(left, document.fxRate ?? 1)),
    summary(document.czk, day),
    isForeign && [
      tag('Valuty', [currencyOf(document), summary(document, day)]),
      amountTag('ValutyProp', left),
    ],
    tag('Poznamka', noteOf(document)),
    party && firm(party),
    tag('SeznamPolozek', [
      document.lines.map(line => item(line, document)),
      negateRates(document.advances).map(one =>
        item({ ...one, ...piece, text: 'Odpočet zálohy' }, document, true),
      ),
      rounding !== 0 &&
        item({ ...piece, text: ROUNDING_TEXT, rate: 0, base: rounding, vat: 0 }, document),
    ]),
  ]);
}

type Batches = AsyncIterable<ExportedDocument[]>;

async function* list(name: string, batches: Batches) {
  const [start, end] = envelope(tag(name, []), { declaration: false });
  let isEmpty = true;
  for await (const batch of batches) {
    if (batch.length === 0) continue;
    yield (
      (isEmpty ? start : '') +
      batch.map(one => writeXml(record(one), { declaration: false })).join('')
    );
    isEmpty = false;
  }
  if (!isEmpty) yield end;
}

/** A `MoneyData` file, piece by piece. */
export async function* writeMoney(
  ico: string,
  issued: Batches,
  received: Batches,
): AsyncGenerator<string> {
  const [start, end] = envelope(tag('MoneyData', [], { ICAgendy: ico }));
  yield start;
  yield* list('SeznamFaktPrij', received);
  yield* list('SeznamFaktVyd', issued);
  yield end;
}
