import { expect, test } from 'vitest';
import { legalFormName, readRegisterQuery, registerNote, searchTerms, searchText } from '.';

test.each([
  ['980 00 012', { kind: 'ico', number: '98000012' }],
  ['IČO: 980013', { kind: 'ico', number: '00980013' }],
  ['cz 98000012', { kind: 'ico', number: '98000012' }],
  ['DIČ CZCZ8013139992', { kind: 'dic', number: 'CZ8013139992' }],
  ['de 999.999.995', { kind: 'euVat', number: 'DE999999995' }],
  ['GR999999990', { kind: 'euVat', number: 'EL999999990' }],
  ['ATU99999995', { kind: 'euVat', number: 'ATU99999995' }],
  ['98', { kind: 'tooShort' }],
  ['CZ980', { kind: 'tooShort' }],
  ['no', { kind: 'tooShort' }],
  [
    'Best 2000',
    { kind: 'name', readings: [{ name: 'Best 2000' }, { name: 'Best', town: '2000' }] },
  ],
  [
    'Lípa, Brno',
    { kind: 'name', readings: [{ name: 'Lípa', town: 'Brno' }, { name: 'Lípa, Brno' }] },
  ],
  ['Vzor, a. s.', { kind: 'name', readings: [{ name: 'Vzor, a. s.' }] }],
  ['Vzor s.r.o.', { kind: 'name', readings: [{ name: 'Vzor s.r.o.' }] }],
])('reads the query %s', (typed, expected) => {
  expect(readRegisterQuery(typed)).toEqual(expected);
});

test.each(['zdar', 'TUHYK, brno', '980 013', 'CZ00980013', 'info@tuhyk'])(
  'finds a saved customer by %s',
  typed => {
    const text = searchText({
      name: 'Žďárský Ťuhýk',
      ico: '00980013',
      email: 'info@tuhyk.example',
      address: { city: 'Brno' },
    });
    expect(searchTerms(typed).filter(term => !text.includes(term))).toEqual([]);
  },
);

test.each([
  [
    'C 12/MSPH',
    'Zapsáno v obchodním rejstříku vedeném Městským soudem v Praze, oddíl C, vložka 12.',
  ],
  [
    'DrXXIV 7/KSHK',
    'Zapsáno v obchodním rejstříku vedeném Krajským soudem v Hradci Králové, oddíl DrXXIV, vložka 7.',
  ],
  [
    'L 210/KSCB',
    'Zapsáno ve spolkovém rejstříku vedeném Krajským soudem v Českých Budějovicích, oddíl L, vložka 210.',
  ],
])('words the file mark %s', (fileNumber, note) => {
  expect(registerNote({ fileNumber, naturalPerson: false, hasTradeLicence: true })).toBe(note);
});

test('a person gets the trade register’s note only with a trade licence', () => {
  const note = (hasTradeLicence: boolean) =>
    registerNote({ fileNumber: null, naturalPerson: true, hasTradeLicence });
  expect([note(true), note(false)]).toEqual([
    'Fyzická osoba zapsaná v živnostenském rejstříku.',
    null,
  ]);
});

test('a legal form is named in words, never by its code', () => {
  expect(['112', '999', null].map(code => legalFormName(code, 'en'))).toEqual([
    'Limited company',
    'Other organisation',
    null,
  ]);
});
