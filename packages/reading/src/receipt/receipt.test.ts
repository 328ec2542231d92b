import { formatAmount } from '@haler/core';
import { vatRowFromGross } from '@haler/core/expenses';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readReceipt } from '.';

const CONTEXT = { buyer: { ico: '12345679' }, today: '2027-01-06' };
const SHOP = 'Papírnictví Sojka s.r.o.\nIČO: 27074358  DIČ: CZ27074358\n5.3.2026 10:42';
const INVOICE =
  'Faktura č. 2026-17\nDodavatel: Dílna Jasan s.r.o.\nIČO: 27074358\nDatum vystavení: 5. 3. 2026';

/** Lays text out as a typewriter would; two spaces end a cell. */
function read(text, { exact = false, qrCodes = [] } = {}) {
  const lines = text.split('\n').map((line, i) => ({
    top: i * 0.03,
    cells: [...line.matchAll(/\S+( \S+)*/g)].map(match => ({
      text: match[0],
      left: match.index / 70,
      right: (match.index + match[0].length) / 70,
      height: 0.02,
      certainty: 0.99,
    })),
  }));
  return readReceipt({ pages: [lines], exact, qrCodes }, CONTEXT);
}

const rows = (...triples) => triples.map(([rate, base, vat]) => ({ rate, base, vat }));

describe('the total and the VAT summary', () => {
  // prettier-ignore
  test.each([
    ['VAT alone', `${SHOP}\nToner  605,00\nCelkem  605,00\nz toho DPH 21%  105,00`, 60500, rows([21, 50000, 10500])],
    ['VAT alone, of two rates', `${SHOP}\nKáva  112,00 A\nHrnek  242,00 B\nCelkem  354,00\nA DPH 12%  12,00\nB DPH 21%  42,00`, 35400, rows([12, 10000, 1200], [21, 20000, 4200])],
    ['VAT inside the total’s line', `${SHOP}\nCelkem 1 210,00 Kč (z toho DPH 21 % 210,00 Kč)`, 121000, rows([21, 100000, 21000])],
    ['rates as columns', `${INVOICE}\nSazba    12 %       21 %\nZáklad   1 000,00   2 500,00\nDPH      120,00     525,00\nCelkem k úhradě  4 145,00 Kč`, 414500, rows([12, 100000, 12000], [21, 250000, 52500])],
    ['rates named in words', `${INVOICE}\n                 Základ    DPH\nSnížená sazba    800,00    96,00\nZákladní sazba   300,00    63,00\nK úhradě  1 259,00`, 125900, rows([12, 80000, 9600], [21, 30000, 6300])],
    ['whole crowns', `${INVOICE}\nZáklad daně  5 000 Kč\nDPH 21 %  1 050 Kč\nCelkem  6 050 Kč`, 605000, rows([21, 500000, 105000])],
    ['a discount in per cent', `${SHOP}\nŽidle  1 000,00\nSleva 10 %  -100,00\nCelkem  900,00`, 90000, []],
    ['a total before the discount', `${SHOP}\nCelkem  1 000,00\nSleva  -100,00\nK platbě  900,00\nKarta  900,00`, 90000, []],
    ['a tip inside the last total', `${SHOP}\nOběd  448,00\nCelkem  448,00\nSpropitné  52,00\nCelkem k platbě  500,00\nKarta  500,00\nDPH 12%  400,00  48,00`, 44800, rows([12, 40000, 4800])],
    ['an old balance, partly paid', `${INVOICE}\nPředchozí zůstatek  900,00\nPřijaté platby  -400,00\nCelkem k úhradě  1 105,00\nZáklad  500,00\nDPH 21 %  105,00\nCelkem za služby s DPH  605,00`, 60500, rows([21, 50000, 10500])],
    ['advances above the bill', `${INVOICE}\nZáklad  10 000,00\nDPH 21 %  2 100,00\nCelkem s DPH  12 100,00\nZaplacené zálohy  -13 000,00\nPřeplatek k vrácení  900,00`, 1210000, rows([21, 1000000, 210000])],
    ['an advance that covers it all', `${INVOICE}\nWeb  8 000,00\nCelkem  8 000,00\nUhrazená záloha  -8 000,00\nK úhradě  0,00`, 800000, []],
    ['an advance of half', `${INVOICE}\nCelkem  8 000,00\nUhrazeno zálohou  4 000,00\nZbývá uhradit  4 000,00`, 800000, []],
    ['a part already paid', `${INVOICE}\nCelkem  8 000,00\nJiž uhrazeno  3 000,00\nZbývá uhradit  5 000,00`, 800000, []],
    ['a gift card as payment', `${SHOP}\nCelkem  726,00\nDárkový poukaz  -500,00\nK platbě  226,00\nDPH 21%  600,00  126,00`, 72600, rows([21, 60000, 12600])],
    ['a deposit on bottles', `${SHOP}\nPivo  121,00\nZáloha lahve  15,00\nCelkem  136,00\nDPH 21%  100,00  21,00\nDPH 0%  15,00  0,00`, 13600, rows([0, 1500, 0], [21, 10000, 2100])],
    ['a fee outside the summary', `${INVOICE}\nUbytování  2 240,00\nMístní poplatek  100,00\nCelkem k úhradě  2 340,00\nSazba  Základ  DPH\n12 %  2 000,00  240,00`, 234000, rows([0, 10000, 0], [12, 200000, 24000])],
    ['VAT rounded up to crowns', `${INVOICE}\nSazba  Základ  DPH  Celkem\n21 %  1 234,00  260,00  1 494,00\nK úhradě  1 494,00`, 149400, rows([21, 123400, 26000])],
    ['an amount under its label', `${INVOICE}\nPřeklad  2 000,00\nKorektura  500,00\nCelkem k úhradě\n2 500,00 Kč`, 250000, []],
    ['a credit note printed positive', `Dobropis č. 26-3\n${SHOP}\nZáklad 21 %  1 000,00\nDPH 21 %  210,00\nCelkem  1 210,00`, -121000, rows([21, -100000, -21000])],
    ['a minus after the amount', `Retoure\nLaden GmbH\nUSt-IdNr. DE123456789\n05.03.2026\nSumme EUR  11,90-\nMwSt 19%  10,00-  1,90-`, -1190, rows([19, -1000, -190])],
    ['small print about returns', `${SHOP}\nCelkem  99,00\nKarta  99,00\nVrácení zboží do 14 dnů`, 9900, []],
    ['a Swiss rate', `Hotel Alp AG\nCHE-123.456.789 MWST\n05.03.2026\nTotal CHF  1'081.00\nMwSt 8.1%  1'000.00  81.00`, 108100, rows([8.1, 100000, 8100])],
  ])('%s', (_, text, totalGross, vatRows) => {
    const receipt = read(text);
    expect(receipt).toMatchObject({ totalGross, vatRows });
    expect(receipt.doubtful).not.toContain('totalGross');
  });

  // prettier-ignore
  test.each([
    ['cash and change, and no word for the total', `${SHOP}\nKlíč  380,00\nPřívěsek  45,00\nXXXX  425,00\nPlaceno  500,00\nVrátit  75,00`, 42500],
    ['a tip after a subtotal', 'Wren Cafe Ltd\nVAT No GB123456789\n09/06/2026 12:00\nSubtotal  £24.00\nTip  £3.00\nTotal  £27.00', 2400],
  ])('%s: worked out, for the user to check', (_, text, totalGross) => {
    expect(read(text)).toMatchObject({ totalGross, doubtful: expect.arrayContaining(['totalGross']) });
  });

  test('a rate with no amount leaves VAT empty', () => {
    expect(read(`${SHOP}\nCelkem  30,00\nCena je včetně 12 % DPH`).vatRows).toEqual([]);
  });

  test('a total in two currencies is the first one, and doubtful without the rate', () => {
    const invoice = `${INVOICE}\nCelkem  121,00 EUR\nZáklad 2 450,00 Kč, DPH 21 % 514,50 Kč, celkem 2 964,50 Kč`;
    expect(read(invoice).doubtful).toEqual(expect.arrayContaining(['totalGross', 'currency']));
    expect(read(`${invoice}\nKurz 24,500`)).toMatchObject({
      currency: 'EUR',
      fxRate: '24.500',
      totalGross: 12100,
      vatRows: rows([21, 10000, 2100]),
    });
  });

  test('a summary in crowns above the total in euros is the conversion', () => {
    const summaries =
      'Sazba  Základ  DPH\n21 %  2 450,00  514,50  2 964,50\n21 %  100,00  21,00  121,00';
    const receipt = read(`${INVOICE}\n${summaries}\nK úhradě  121,00 EUR\nKurz: 1 EUR = 24,5 CZK`);
    expect(receipt).toMatchObject({
      currency: 'EUR',
      totalGross: 12100,
      vatRows: rows([21, 10000, 2100]),
    });
  });

  test('two totals that nothing explains are doubtful', () => {
    expect(read(`${SHOP}\nCelkem  300,00\nCelkem  450,00`).doubtful).toContain('totalGross');
    expect(read(`${SHOP}\nCelkem  300,00`, { qrCodes: ['SPD*1.0*AM:450.00'] }).doubtful).toContain(
      'totalGross',
    );
  });

  test('one misread digit never gives a wrong figure that is not doubted', () => {
    const crowns = amount => formatAmount(amount, 'cs').replace(/\s/g, '');
    const price = fc.integer({ min: 1000, max: 900_000 });
    fc.assert(
      fc.property(
        price,
        price,
        fc.nat(),
        fc.integer({ min: 1, max: 9 }),
        (food, tools, place, shift) => {
          const summary = [vatRowFromGross(food, 12), vatRowFromGross(tools, 21)];
          const figures = [
            `Chléb  ${crowns(food)}\nKladivo  ${crowns(tools)}\nCelkem  ${crowns(food + tools)}\nSazba  Základ  DPH`,
            ...summary.map(row => `${row.rate}%  ${crowns(row.base)}  ${crowns(row.vat)}`),
          ].join('\n');
          const digits = [...figures.matchAll(/\d/g)];
          const { index } = digits[place % digits.length];
          const misread =
            figures.slice(0, index) +
            ((Number(figures[index]) + shift) % 10) +
            figures.slice(index + 1);
          expect(read(`${SHOP}\n${figures}`)).toMatchObject({
            totalGross: food + tools,
            vatRows: summary,
            doubtful: [],
          });
          const { totalGross, vatRows, doubtful } = read(`${SHOP}\n${misread}`);
          if (!doubtful.includes('totalGross')) expect(totalGross).toBe(food + tools);
          if (!doubtful.includes('vatRows')) expect(vatRows).toEqual(summary);
        },
      ),
      { numRuns: 200 },
    );
  });
});

describe('the date', () => {
  // prettier-ignore
  test.each([
    ['Vystaveno: 3. 4. 2026\nDUZP: 31. 3. 2026\nSplatnost: 17. 4. 2026', '2026-03-31'],
    ['Datum vystavení   Datum splatnosti   Datum plnění\n03.04.2026        17.04.2026         31.03.2026', '2026-03-31'],
    ['Datum vystavení / DUZP: 03.04.2026 / 31.03.2026', '2026-03-31'],
    ['Objednávka ze dne 1. 2. 2026\nV Brně dne 14. července 2026', '2026-07-14'],
    ['Plan (Feb 11 - Mar 11, 2026)\nDate paid  February 11, 2026', '2026-02-11'],
    ['Invoice date: 2026-05-02\nDue date: 2026-05-16', '2026-05-02'],
    ['Rechnungsdatum: 4. März 2026\nLeistungszeitraum: 01.02.2026 - 28.02.2026', '2026-03-04'],
    ['Portland, OR 97204\nInvoice date 03/04/2026', '2026-03-04'],
    ['Záruka do 5.3.2028\n05.03.26 18:11', '2026-03-05'],
  ])('%s', (text, date) => expect(read(`${text}\nCelkem 10,00`, { exact: true }).date).toBe(date));

  test.each(['Date 03/04/2026', '5.3.2026 10:42\n6.3.2026 10:43', 'Datum: 5.3.2029'])(
    'is doubtful in %s',
    text => expect(read(text).doubtful).toContain('date'),
  );
});

describe('the supplier', () => {
  test('is never the buyer, wherever the two stand', () => {
    const paper = (left, right) => left.map((cell, i) => cell.padEnd(36) + right[i]).join('\n');
    const supplier = ['Dodavatel', 'Dílna Jasan s.r.o.', 'IČO 27074358'];
    for (const ico of ['12345679', '12345678', '25596641']) {
      const buyer = ['Odběratel', 'Studio Ukázka s.r.o.', `IČO ${ico}`];
      for (const text of [
        paper(supplier, buyer),
        paper(buyer, supplier),
        [...buyer, ...supplier].join('\n'),
      ]) {
        expect(read(text)).toMatchObject({
          supplierName: 'Dílna Jasan s.r.o.',
          supplierIco: '27074358',
        });
      }
    }
  });

  test('a wrong check digit is doubtful', () => {
    expect(read('Sojka s.r.o.\nIČ: 27074359').doubtful).toContain('supplierIco');
  });

  test('a service from abroad is reverse charged', () => {
    const text =
      'Inkwell Ltd\nVAT IE9700001AB\nBill to\nVAT CZ12345679\nTotal  €48.00\nReverse charge applies';
    expect(read(text, { exact: true })).toMatchObject({
      supplierIco: null,
      supplierDic: 'IE9700001AB',
      currency: 'EUR',
      vatTreatment: 'euService',
    });
  });

  test('an invoice that the user issued is pointed out', () => {
    expect(read('Dodavatel:\nIČO 12345679\nOdběratel:\nIČO 27074358').warnings).toContain(
      'ownDocument',
    );
  });
});

test('a QR Faktura code gives its fields exactly', () => {
  const invoice =
    'SID*1.0*ID:FV-7*DD:20260305*DUZP:20260228*INI:27074358*VII:CZ27074358*TB0:1000.00*T0:210.00';
  const qrCodes = [
    `SPD*1.0*ACC:CZ6508000000192000145399*AM:1210.00*X-INV:${invoice.replaceAll('*', '%2A')}`,
  ];
  expect(read('', { qrCodes })).toMatchObject({
    number: 'FV-7',
    date: '2026-02-28',
    supplierIco: '27074358',
    totalGross: 121000,
    vatRows: rows([21, 100000, 21000]),
    doubtful: ['supplierName'],
  });
});

test('any text gives an answer', () => {
  const word = fc.oneof(
    fc.string(),
    fc.constantFrom(
      'Celkem',
      'DPH',
      '21%',
      '-',
      '0,00',
      '999999999999,99',
      'kurz 0,000',
      'IČO',
      '\n',
      '  ',
    ),
  );
  fc.assert(
    fc.property(
      fc.array(word, { maxLength: 40 }),
      words => void expect(read(words.join(' ')).doubtful).toBeInstanceOf(Array),
    ),
  );
});
