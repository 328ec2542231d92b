import { hasGap } from '@haler/core/replies';
import { expect, test } from 'vitest';
import { readNotes, writeReply } from '.';

const facts = {
  writer: {
    name: 'Alex Vzor',
    ico: '12345679',
    dic: null,
    address: 'Dlouhá 1, 602 00 Brno',
    city: 'Brno',
    boxId: null,
    isCompany: false,
  },
  recipient: { name: 'Finanční úřad', address: null },
  letter: {
    kind: 'assessment',
    reference: '55/27',
    fileMark: null,
    written: '2027-01-04',
    remedy: 'odvolani',
  },
  delivered: '2027-01-05',
  today: '2027-01-06',
};
const reply = (notes, change = {}, freeText = new Map()) =>
  writeReply(readNotes(notes, facts.today), { ...facts, ...change }, freeText);
const czech = (...given) =>
  reply(...given)
    .points.map(point => point.czech.replace(/\u00a0/g, ' '))
    .join(' ');

test.each([
  ['I need more time, until 15 February.', 'Žádám o prodloužení stanovené lhůty do 15. 2. 2027.'],
  [
    'Please give me 2 more weeks because I am ill',
    'Žádám o prodloužení stanovené lhůty o 14 dnů. Důvodem je nemoc.',
  ],
  [
    'Already paid 2,948 CZK on Dec 20th',
    'Částka 2 948 Kč již byla uhrazena dne 20. 12. 2026. Žádám o prověření evidence plateb.',
  ],
  ['The invoices and the contract are attached.', 'V příloze zasílám faktury a smlouvu.'],
  ['documents attached', 'V příloze zasílám doklady.'],
  [
    'I can pay by 31.3.2027. I was sick.',
    'Žádám o posečkání úhrady částky do 31. 3. 2027. Důvodem je nemoc.',
  ],
])('a usual answer needs no model: %s', (notes, expected) => {
  expect(czech(notes)).toBe(expected);
  expect(hasGap(reply(notes).text)).toBe(false);
});

test.each([
  'I have not paid',
  'I paid half',
  'I do not need more time',
  'I paid 50 EUR',
  'I do not object',
  'I paid on 31 February',
])('a note that says something else is left as a gap: %s', notes =>
  expect(czech(notes)).toBe(`[[in Czech: ${notes}]]`),
);

test('a missing date or missing reasons are gaps', () => {
  expect(czech('I need more time')).toContain('do [[date]]');
  expect(czech('I disagree')).toMatch(
    /^Podávám odvolání proti rozhodnutí č. j. 55\/27 .*Odůvodnění: \[\[/,
  );
});

test('a company objects to a payment order in the plural, with no reasons needed', () => {
  const { text } = reply('We object', {
    writer: { ...facts.writer, isCompany: true },
    letter: { ...facts.letter, kind: 'court-payment-order' },
  });
  expect(text).toContain('Věc: Odpor proti platebnímu rozkazu č. j. 55/27 ze dne 4. 1. 2027');
  expect(text).toContain(
    'která nám byla doručena dne 5. 1. 2027, sdělujeme následující:\n\nPodáváme odpor',
  );
  expect(hasGap(text)).toBe(false);
});

test('free text takes its translation', () => {
  const translated = { czech: 'Auto je prodané.', english: 'The car is sold.' };
  expect(
    reply('The car was sold.', {}, new Map([['The car was sold', translated]])).points,
  ).toEqual([translated]);
});
