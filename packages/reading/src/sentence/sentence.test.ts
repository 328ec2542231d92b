import { formatAmount, LOCALES } from '@haler/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Directory, MAX_SENTENCE_LENGTH, readSentence } from '.';

const directory = new Directory([
  { id: 'vltava', name: 'Vltava Print s.r.o.' },
  { id: 'vltavan', name: 'Vltavan Boats a.s.' },
  { id: 'depot', name: 'Depo 33 s.r.o.' },
  { id: 'he', name: 'Pavel Řezníček' },
  { id: 'she', name: 'Olga Řezníčková' },
  { id: 'night', name: 'Nightline Ltd', ico: '27074358' },
]);
// A Wednesday.
const read = (text: string) => readSentence(text, { today: '2027-03-10', directory });
const lines = (text: string) =>
  read(text).lines.map(line => `${line.text}|${line.qty}|${line.unitPrice / 100}`);

const sumOf = text =>
  read(text).lines.reduce((sum, line) => sum + line.qty * line.unitPrice, 0) / 100;

describe('sums', () => {
  test.each([
    ['2,500 flyers at 1.20', 3000],
    ['2½ hours at 1000', 2500],
    ['2h30 at 1000', 2500],
    ['4 lessons of 90 minutes at 800 each', 3200],
    ['8 hours at 900 = 7200', 7200],
    ['10,000 for design, deduct the 3,000 deposit', 7000],
    ['5000 for design, no wait 6000', 6000],
    ['twleve thousand for design', 12000],
    ['dvakrát úklid po 800', 1600],
    ['полчаса по 1800', 900],
    ['four thousand no wait five thousand for design', 5000],
    ['six hours no eight hours at nine hundred', 7200],
    ['4000 for design, reduced to 3500', 3500],
    ['40 minutes at 1000 an hour', 666.67],
    ['2h 20m at 900', 2100],
    ['30 min at 1400', 700],
  ])('%s', (text, sum) => expect(sumOf(`Invoice Nightline ${text}`)).toBe(sum));
});

describe('what could be read otherwise is marked', () => {
  test.each([
    ['Nightline half of 20,000 for design', 'lines'],
    ['Nightline 10,000 for design, of which 2,000 is materials', 'lines'],
    ['Nightline 2 people 5 hours each at 400', 'lines'],
    ['Nightline logo and banner, 2000 each', 'lines'],
    ['Nightline 1o00 for design and 200 for travel', 'lines'],
    ['Nightline five hundered for design', 'lines'],
    ['Nightline 4500 for printing, 1000 copies', 'lines'],
    ['Nightline 4500 for design, 500 already paid', 'lines'],
    ['Nightline 5 300 word texts at 900 each', 'lines'],
    ['Nightline 2.30 h at 800', 'lines'],
    ['Nightline 30 min at 1400', 'lines'],
    ['Nightline 5 hours at 700 and another hour on the phone', 'lines'],
    ['Nightline 2 hours at 300 per child', 'lines'],
    ['Nightline 900 for May and June each', 'lines'],
    ['Nightline 4000 plus materials', 'lines'],
    ['Nightline 9000 for the roof in two instalments', 'lines'],
    ['Nightline 9000 za střechu, polovinu už zaplatili', 'lines'],
    ['Nightline tři tisíce dva za tisk', 'lines'],
    ['Nightline S$400 for design', 'currency'],
    ['Nightline 500 for parking until 30 April', 'dueDate'],
    ['Nightline 500 for ink, due 60 days after the end of the month', 'dueDate'],
    ['Nightline 500 for ink due in 10 days, sorry, 20 days', 'dueDate'],
    ['Nightline 500 for ink and Vltavan 700 for paper', 'customer'],
    ['Pavel Price 500 for ink', 'customer'],
    ["Olga's brother 500 for ink", 'customer'],
    ['Nightline 500 dirhams for design', 'currency'],
    ['Nightline 500 for design, sort the VAT out somehow', 'vat'],
    ["Nightline 500 for design, don't add VAT", 'vat'],
    ['Nightline Taxis 500 for design', 'customer'],
  ])('%s', (text, field) => expect(read(`Invoice ${text}`).doubtful).toContain(field));
});

test.each([
  ['with VAT on top', 'net'],
  ["the price doesn't include VAT", 'net'],
  ['VAT is already included', 'gross'],
  ['before taxes', 'net'],
  ['DPH není v ceně', 'net'],
  ['ПДВ додатково', 'net'],
  ['НДС не входит', 'net'],
])('VAT: %s', (text, priceMode) =>
  expect(read(`Nightline 500, ${text}`)).toMatchObject({ priceMode, doubtful: [] }),
);

test('a surname is found across alphabets, and not in the form of the other sex', () => {
  const directory = new Directory([
    { id: 'tk', name: 'Ivan Tkachuk' },
    { id: 'ti', name: 'Karel Tichý' },
  ]);
  const customer = text => readSentence(text, { today: '2027-03-10', directory }).customer;
  expect(customer('Ткачуку 900 за ремонт')).toMatchObject({ id: 'tk', doubtful: false });
  expect(customer('Faktura Tichému 900 za tisk')).toMatchObject({ id: 'ti', doubtful: false });
  expect(customer('Faktura paní Tiché 900 za tisk').doubtful).toBe(true);
});

test('a name typed in full is found among hundreds that share each of its words', () => {
  const others = ['Horák doprava', 'Veselý stavby', 'Horák stavby'].flatMap(start =>
    Array.from({ length: 100 }, (_, at) => ({
      id: `${start}${at}`,
      name: `${start} ${at} s.r.o.`,
    })),
  );
  const directory = new Directory([...others, { id: 'it', name: 'Horák stavby s.r.o.' }]);
  expect(
    readSentence('Invoice Horák stavby s.r.o. 900 for ink', { today: '2027-03-10', directory })
      .customer,
  ).toMatchObject({ id: 'it' });
});

describe('customers', () => {
  test.each([
    ['Invoice vltava print 500 for ink', 'vltava'],
    ['Invoice Vlatva Print 500 for ink', 'vltava'],
    ['Invoice VltavaPrint 500 for ink', 'vltava'],
    ['Invoice depo thirty three five hundred for ink', 'depot'],
    ['Faktura Pavlovi Řezníčkovi 500 za tisk', 'he'],
    ['faktura olze reznickove 500 za tisk', 'she'],
    ['fakturu pro Řezníčkovou 500 za tisk', 'she'],
    ['Рахунок Найтлайн 500 за друк', 'night'],
    ['Счёт Павлу Ржезничку 500 за печать', 'he'],
    ['Faktura IČO 270 74 358 500 Kč za tisk', 'night'],
  ])('%s', (text, id) => {
    expect(read(text)).toMatchObject({
      customer: { id },
      doubtful: [],
      lines: [{ unitPrice: 50000 }],
    });
  });

  test.each(['Invoice Vltava 500 for ink', 'vltava 500 ink'])(
    'two that fit are a question: %s',
    text => {
      expect(read(text).customer).toMatchObject({ id: null, candidates: ['vltava', 'vltavan'] });
    },
  );

  test.each(['Pavel Svoboda', 'Vltava Logistics s.r.o.', 'pavel svoboda'])(
    '%s only shares a word with a customer',
    name => {
      expect(read(`Invoice ${name} 500 for ink`).customer).toMatchObject({ id: null, name });
    },
  );
});

test.each([
  ['Invoice Depo 33 900 for a banner', ['banner|1|900']],
  [
    'Invoice Nightline for Office 365 setup in room 12, 4500',
    ['Office 365 setup in room 12|1|4500'],
  ],
  ['Invoice Nightline iPhone 15 repair 3 500 Kč', ['iPhone 15 repair|1|3500']],
  [
    'Nightline: 20h dev @ 1200, 5 x 90 cables and hosting 1.5k',
    ['dev|20|1200', 'cables|5|90', 'hosting|1|1500'],
  ],
  [
    'Invoice Nightline 5000 for design and layout and 2000 for hosting',
    ['design and layout|1|5000', 'hosting|1|2000'],
  ],
  ['Invoice Nightline an hour and a half of coaching at 600 an hour', ['coaching|1.5|600']],
  ['Invoice Nightline 3000 pcs of leaflets at 1.20', ['leaflets|3000|1.2']],
  ['Invoice Nightline for 12 photos, 6000 in total', ['12 photos|1|6000']],
  ['Invoice Nightline two hundred and forty thousand for the app', ['app|1|240000']],
  ['Invoice Nightline in Leeds 10 hours of design at 60', ['design|10|60']],
  ['Invoice Nightline 2 half days at 4000', ['half days|2|4000']],
  ['Faktura Nightline pětadvacet tisíc za střechu', ['střechu|1|25000']],
  ['Faktura Nightline čtvrt milionu za střechu', ['střechu|1|250000']],
  ['Faktura Depo 33 15 kg medu po 240', ['medu|15|240']],
  [
    'Счёт Nightline две с половиной тысячи за мобильное приложение',
    ['мобильное приложение|1|2500'],
  ],
])('lines: %s', (text, expected) => {
  expect(lines(text)).toEqual(expected);
  expect(read(text).doubtful).toEqual([]);
});

test.each([
  ['Invoice Nightline 8 hours consulting 1500', 'lines'],
  ['Invoice Nightline twelve fifty euros for stickers', 'lines'],
  ['Invoice Nightline a few thousand for edits', 'lines'],
  ['Invoice Nightline 100 EUR for tea and 900 CZK for travel', 'currency'],
  ['Invoice Nightline 5000 deposit for the kitchen', 'type'],
  ['Invoice Nightline 500 for ink, due whenever', 'dueDate'],
  ['Invoice Nightline 500 for ink, in French', 'language'],
  ['Invoice Nightline 500 for bread, weekly', 'recurring'],
])('doubt: %s', (text, field) => expect(read(text).doubtful).toContain(field));

test.each([
  ['due in 2 weeks', { dueDate: '2027-03-24', dueIsTerm: true }],
  ['due next Friday', { dueDate: '2027-03-19', dueIsTerm: false }],
  ['by Friday', { dueDate: '2027-03-12' }],
  ['splatnost 15. 1.', { dueDate: '2028-01-15' }],
  ['оплата до кінця наступного місяця', { dueDate: '2027-04-30' }],
  ['dated yesterday, net 10', { issueDate: '2027-03-09', dueDate: '2027-03-19' }],
  ['plus 12% VAT', { priceMode: 'net', vatRate: 12 }],
  ['včetně DPH, VS 2027555', { priceMode: 'gross', variableSymbol: '2027555' }],
  ['на немецком, каждый квартал', { language: 'de', recurring: 'quarterly' }],
  ['in Swiss francs', { currency: 'CHF' }],
])('terms: %s', (terms, expected) => {
  expect(read(`Invoice Nightline 500 for ink, ${terms}`)).toMatchObject({
    ...expected,
    lines: [{ text: 'ink', unitPrice: 50000 }],
  });
});

test.each([
  ['Not a quote, an invoice: Nightline 500 for ink', 'invoice'],
  ['Ask Nightline for an advance of 500 for ink', 'advance'],
  ['Předfaktura pro Nightline na 500 za tisk', 'advance'],
  ['Кредит-нота Nightline 500 за друк', 'credit'],
  ['Invoice Nightline 500 for preparing the price quote', 'invoice'],
  ['Hotově 500 od Nightline za tisk, vystav doklad', 'cashReceipt'],
])('type: %s', (text, type) => expect(read(text)).toMatchObject({ understood: true, type }));

test.each([
  '',
  'good morning',
  'Did Nightline pay the invoice?',
  'Nightline paid 5000',
  'send Nightline a reminder',
  'Kolik dluží Nightline',
  'I spent 350 on a taxi',
  'invoice from Nightline, 800 for hosting',
  'Nightline billed us 800 for hosting',
  'faktura od Nightline 800 za hosting',
])('no document: "%s"', text => expect(read(text).understood).toBe(false));

test.each([
  'Invoice Nightline 800 for the tickets that the airline charged me',
  'The printer charged me, so bill Nightline 800 for flyers',
  'Invoice from January for Nightline, 800 for hosting',
])('a cost that is passed on is still an invoice: %s', text =>
  expect(read(text)).toMatchObject({ understood: true, customer: { id: 'night' } }),
);

test('an amount in any local spelling is read exactly', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 99_999_999_999 }),
      fc.constantFrom(...LOCALES),
      fc.boolean(),
      (amount, locale, short) => {
        const text = `Invoice Depo 33 ${formatAmount(amount, locale, { short })} EUR for ink`;
        expect(read(text)).toMatchObject({
          currency: 'EUR',
          lines: [{ qty: '1', unitPrice: amount }],
        });
      },
    ),
  );
});

test('no jumble of words throws, or gives a price that is not whole', () => {
  const words =
    'invoice Nightline for at x 0 3 2.5 1,200 31.2. 999999999 million and half , . % - € due hours po за тисяч credit total discount'.split(
      ' ',
    );
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fc.constantFrom(...words), fc.string({ unit: 'grapheme', maxLength: 3 })), {
        maxLength: 20,
      }),
      parts => {
        for (const line of read(parts.join(' ')).lines)
          expect(Number.isSafeInteger(line.unitPrice)).toBe(true);
      },
    ),
    { numRuns: 1500 },
  );
});

test('text past the limit is refused', () => {
  expect(() => read('a'.repeat(MAX_SENTENCE_LENGTH + 1))).toThrow(RangeError);
});
