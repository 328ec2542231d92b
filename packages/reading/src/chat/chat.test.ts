import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readTurn } from '.';
import { Directory } from '../sentence';

const directory = new Directory([
  { id: 'vltava', name: 'Vltava Print s.r.o.' },
  { id: 'depot', name: 'Depo 33 s.r.o.' },
]);
const idle = { today: '2027-03-10', directory, language: 'en' };
const lines = [
  { text: 'Editing', qty: '6', unit: 'h', unitPrice: 90000 },
  { text: 'Printing', qty: '1', unitPrice: 45000 },
];
const drafting = { ...idle, open: { kind: 'document', lines } };
const intent = (text, context = drafting) => readTurn(text, context).intent;

test.each([
  ['yes please', 'yes'],
  ['👍', 'yes'],
  ['no tak jo', 'yes'],
  ['выстави этот счёт', 'issue'],
  ['issue it but don’t send it', 'issue'],
  ['ano, vystav a pošli', 'send'],
  ['yes?', 'wait'],
  ['yes, but', 'wait'],
  ['yes wait', 'wait'],
  ['да нет', 'no'],
  ['the amount is wrong', 'no'],
  ['не треба', 'cancel'],
  ['don’t issue it', 'cancel'],
])('answer: %s', (text, answer) => expect(intent(text)).toMatchObject({ kind: 'answer', answer }));

test.each([
  ['yes, but 8 hours', { edits: [{ op: 'set', index: 0, values: { qty: '8' } }] }],
  ['500 not 450', { edits: [{ op: 'set', index: 1, values: { unitPrice: 50000 } }] }],
  ['add 2 more hours', { edits: [{ op: 'set', index: 0, values: { qty: '8' } }] }],
  ['it’s 2.5k', { edits: [{ op: 'set', index: null, values: { unitPrice: 250000 } }] }],
  [
    'take the printing off and add postage 90',
    {
      edits: [
        { op: 'remove', index: 1 },
        { op: 'add', line: { text: 'postage', unitPrice: 9000 } },
      ],
    },
  ],
  ['not Vltava Print, Depo 33', { customer: { id: 'depot' }, edits: [] }],
  ['udělej z toho nabídku v eurech', { type: 'quote', currency: 'EUR' }],
  ['only 5 hours, one was cancelled', { edits: [{ index: 0, values: { qty: '5' } }] }],
  ['2 hours fewer', { edits: [{ index: 0, values: { qty: '4' } }] }],
  ['printing is free', { edits: [{ op: 'remove', index: 1 }] }],
  ['raise the printing by 10%', { edits: [{ index: 1, values: { unitPrice: 49500 } }] }],
  ['take off an hour', { edits: [{ index: 0, values: { qty: '5' } }] }],
  ['add 45 minutes', { edits: [{ index: 0, values: { qty: '6.75' } }] }],
  ['take 600 off the editing', { edits: [{ index: 0, values: { unitPrice: 80000 } }] }],
  [
    'rename the printing to 200 leaflets',
    { edits: [{ index: 1, values: { text: '200 leaflets' } }] },
  ],
  ['take 300 off', { edits: [{ op: 'add', line: { unitPrice: -30000 } }] }],
  ['ne, po 950', { edits: [{ values: { unitPrice: 95000 } }] }],
  ['deduct the 700 deposit', { type: null, edits: [{ op: 'add', line: { unitPrice: -70000 } }] }],
  [
    '20% off the printing only',
    { discountPercent: null, edits: [{ index: 1, values: { discountPercent: '20' } }] },
  ],
  ['VS 8812', { variableSymbol: '8812', edits: [] }],
  ['30 days', { dueDate: '2027-04-09', edits: [] }],
  ['in euros, and remove the thingy', { currency: 'EUR', partial: true }],
])('correction: %s', (text, correction) =>
  expect(intent(text)).toMatchObject({ kind: 'correction', correction }),
);

test.each([
  ['kdo mi dluží?', { kind: 'owed' }],
  [
    'how much did I invoice in Q4?',
    { kind: 'invoiced', period: { from: '2026-10-01', to: '2026-12-31' } },
  ],
  [
    'скільки я витратив на таксі минулого місяця',
    { kind: 'spent', category: 'travel', period: { from: '2027-02-01', to: '2027-02-28' } },
  ],
  ['send me invoice 2027-012', { kind: 'fetch', number: '2027-012' }],
  [
    'Depo 33 paid 500 yesterday',
    { kind: 'paid', customer: { id: 'depot' }, amount: 50000, date: '2027-03-09' },
  ],
  ['напомни Vltava Print', { kind: 'remind', customer: { id: 'vltava' } }],
  ['look up 270 74 358', { kind: 'lookUp' }],
])('errand: %s', (text, errand) => expect(intent(text)).toMatchObject({ kind: 'errand', errand }));

test('words of errands inside a description do not make it one', () => {
  expect(intent('Invoice Depo 33 900 for reminder e-mails and paid ads', idle).kind).toBe(
    'document',
  );
});

test('a lead-in is no part of the new draft', () => {
  expect(intent('actually, forget it. Invoice Depo 33 700 for hosting')).toMatchObject({
    replaces: true,
    reading: { lines: [{ text: 'hosting' }] },
  });
});

test('the number after what was bought is its price, and after an order it is not', () => {
  expect(intent('Expense: bus ticket 128', idle).expenses).toMatchObject([
    { total: 12800, description: 'bus ticket' },
  ]);
  expect(intent('Expense: order 5531', idle).expenses[0].total).toBeUndefined();
});

test('an expense is read with its supplier, day and category', () => {
  expect(intent('bought toner at Papírna for 12.50 euros on Monday', idle)).toMatchObject({
    expenses: [
      { total: 1250, currency: 'EUR', supplier: 'Papírna', date: '2027-03-08', category: 'office' },
    ],
  });
});

test('a paper’s number is not taken for its total', () => {
  const { change } = intent('the document number is FV-2027/14', {
    ...idle,
    open: { kind: 'expense' },
  });
  expect(change).toEqual({ number: 'FV-2027/14' });
});

test('the language follows the words, and stays when they fit any', () => {
  const language = (text, before) => readTurn(text, { ...drafting, language: before }).language;
  expect([
    language('kdo mi dluží', 'en'),
    language('хто мені винен', 'ru'),
    language('сколько я потратил', 'uk'),
  ]).toEqual(['cs', 'uk', 'ru']);
  expect([language('ok', 'cs'), language('8500', 'uk')]).toEqual(['cs', 'uk']);
});

test('a yes beside any number is never a plain answer, and nothing throws', () => {
  const words =
    'yes ok issue but no make it add remove to not hours % , due total more by paid same Depo 33 printing'.split(
      ' ',
    );
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...words), { maxLength: 8 }),
      fc.nat(99999),
      (parts, number) => {
        expect(intent(`${parts.join(' ')} ${number}`).kind).not.toBe('answer');
      },
    ),
    { numRuns: 200 },
  );
});

test.each([
  ['it was 380, I went 12 km', { total: 38000 }],
  ['add a 50 tip', { difference: 5000 }],
  ['description: trip to Hall 4', { description: 'trip to Hall 4' }],
  ['the supplier is Depo 33', { supplier: 'Depo 33' }],
])('a change to an expense: %s', (text, change) =>
  expect(intent(text, { ...idle, open: { kind: 'expense' } })).toMatchObject({ change }),
);

test.each([
  'the VAT is 63',
  '15% tip',
  '36.50 per litre',
  'I used the card ending 1881',
  'that is for May 2026',
])('a number that is no total leaves an expense as it is: %s', text =>
  expect(intent(text, { ...idle, open: { kind: 'expense' } }).change?.total).toBeUndefined(),
);

test.each([
  'their order number is 1234',
  'just checking the printing',
  'the invoice number must be 2027044',
  'add PO 7700',
  'use exchange rate 24.8',
  'give me 10 minutes',
  'send it at 8',
])('a remark changes nothing: %s', text => expect(intent(text).kind).toBe('unknown'));
