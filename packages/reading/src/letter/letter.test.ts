import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { deadlinesOf, explainLetter, protectFigures, readLetter, renderFromPhraseBook } from '.';

const DAYS = { arrived: '2027-02-03', delivered: '2027-02-05' };
const letter = (body, title = 'Výzva', office = 'Městský úřad Vzorov') =>
  `${office}\nČ. j.: MV/12/2027\nVe Vzorově dne 2. 2. 2027\n\n${title}\n\n${body}`;
const read = (...parts) => readLetter(letter(...parts), DAYS.arrived);
const lead = (...parts) => {
  const { deadlines, unsure } = deadlinesOf(read(...parts), DAYS);
  return `${deadlines[0]?.date ?? 'none'}${unsure ? '?' : ''}`;
};

describe('the leading deadline', () => {
  test.each([
    ['Doklady zašlete do 15 dnů ode dne doručení.', '2027-02-22'],
    ['Doklady zašlete do 15-ti dnů od doručení.', '2027-02-22'],
    ['Doklady zašlete ve lhůtě\ndvaceti pěti (25) dnů od jejího oznámení.', '2027-03-02'],
    ['Vyjádřete se v osmidenní lhůtě od doručení.', '2027-02-15'],
    ['Vyjádřete se v 10denní lhůtě počínající dnem doručení.', '2027-02-15'],
    ['Doklady zašlete do tří pracovních dnů od obdržení.', '2027-02-10'],
    ['Doklady zašlete do měsíce od doručení.', '2027-03-05'],
    ['Doklady zašlete do dvou týdnů po doručení.', '2027-02-19'],
    ['Lhůta k odstranění vad činí 10 dnů a běží ode dne doručení.', '2027-02-15'],
    ['Doklady zašlete do 17 dnů od dodání do datové schránky.', '2027-02-22'],
    ['Doklady zašlete do 7 dnů od dodání do datové schránky.', '2027-02-10'],
    ['DOKLADY ZASLETE DO 15 DNU OD DORUCENI.', '2027-02-22'],
    ['Doklady zašlete nejpozději v sobotu 13. února 2027.', '2027-02-13'],
    ['Doklady zašlete do konce února.', '2027-02-28'],
    ['Datum splatnosti: 19.02.2027', '2027-02-19'],
    ['Dostavte se dne 11. 2. 2027 v 9.00 hodin.', '2027-02-11'],
    ['Zaplaťte do 31. 3. 2027. Námitky lze podat do 8 dnů od doručení.', '2027-02-15'],
    ['Zaplaťte do 15 dnů od právní moci. Odvolání lze podat do 15 dnů od oznámení.', '2027-02-22'],
    [
      'V lednu jste byl vyzván, abyste se do 5 dnů od doručení vyjádřil. Zašlete je do 15 dnů od doručení této výzvy.',
      '2027-02-22?',
    ],
    [
      'Změnu jste povinen hlásit do 8 dnů od jejího vzniku. Doklad zašlete do 1. 3. 2027.',
      '2027-03-01?',
    ],
    ['Byla Vám uložena pokuta, kterou zaplaťte do 8 dnů od doručení.', '2027-02-15'],
    ['Příjemce vrátí dotaci do 8 dnů od doručení.', '2027-02-15'],
    ['Místní šetření: 12.2.27 v 9:00', '2027-02-12'],
    ['Na vyjádření máte 8 dnů. Odvolání lze podat do 30 dnů od doručení.', '2027-02-15?'],
    ['Doklady doložte před 12. 2. 2027. Odvolání lze podat do 30 dnů od doručení.', '2027-02-12?'],
    ['Doklady doložte do konce týdne. Odvolání lze podat do 30 dnů od doručení.', '2027-03-08?'],
    ['Zaplaťte do tří dnů od právní moci.', '2027-02-08?'],
    ['Doklady zašlete do 10 dnů.', '2027-02-15?'],
    ['Zaplaťte do 7 dnů od odeslání této výzvy.', '2027-02-09?'],
    ['Doklady zašlete do 4. 2. 2027.', '2027-02-04?'],
    [
      'Jednání se koná dne 1. 3. 2027. Doklady zašlete nejpozději 5 dnů před jednáním.',
      '2027-02-24?',
    ],
    ['Doklady zašlete do 48 hodin od doručení.', '2027-02-07?'],
    ['Doklady zašlete do l5 dnů od doručení, nejpozději však do 30. 4. 2027.', '2027-04-30?'],
    ['Doklady zašlete bez zbytečného odkladu.', 'none?'],
  ])('%s', (body, expected) => expect(lead(body)).toBe(expected));

  test('is not a date that an undated letter says was missed', () => {
    const text = 'Výzva\n\nPřehled měl být podán do 1. 2. 2027. Podejte jej do 10 dnů od doručení.';
    expect(deadlinesOf(readLetter(text, DAYS.arrived), DAYS).deadlines[0].date).toBe('2027-02-15');
  });

  test('months run a day longer under the Tax Code', () => {
    expect(
      lead('Doložte do 1 měsíce od doručení.', 'Výzva', 'Finanční úřad pro Kraj Vysočina'),
    ).toBe('2027-03-08');
  });

  test.each([
    'Přeplatek Vám bude vrácen do 30 dnů od doručení žádosti.',
    'Smlouva platí od 1. 1. 2027 do 31. 12. 2027.',
    'Změnu jste ohlásila v zákonné lhůtě 15 dnů.',
  ])('is never invented: %s', body => expect(lead(body, 'Oznámení')).toBe('none'));

  test('falls back on the usual period, marked unsure', () => {
    expect(lead('Ukládá se pokuta 2 000 Kč.', 'P Ř Í K A Z')).toBe('2027-02-15?');
  });

  test('does not depend on where lines wrap', () => {
    const words =
      'Vyzýváme Vás, abyste ve lhůtě do 15 kalendářních dnů ode dne doručení této výzvy zaplatil 12 400 Kč.'.split(
        ' ',
      );
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(' ', '\n', '\u00a0', '\r\n'), {
          minLength: words.length,
          maxLength: words.length,
        }),
        gaps => {
          expect(lead(words.map((word, index) => word + gaps[index]).join(''))).toBe('2027-02-22');
        },
      ),
    );
  });
});

test.each([
  ['Daň 8 000 Kč\nPenále 1 600 Kč\nCelkem k úhradě 9 600 Kč', 960000],
  ['Uhraďte 1.500,- Kč. Jinak Vám lze uložit pokutu až 50 000 Kč.', 150000],
  ['Ukládá se penále Kč 310,50 z již uhrazeného pojistného 9 000 Kč.', 31050],
  ['Evidujeme neuhrazené pojistné 4 200 Kč.', 420000],
  ['Přeplatek 900 Kč Vám vrátíme.', null],
  ['Zaplaťte poplatek za žalobu o zaplacení 90 000 Kč, který činí 4 500 Kč.', 450000],
])('the amount of: %s', (body, amount) => expect(read(body, 'Platební výměr').amount).toBe(amount));

test.each([
  ['Vaše č. j.: 1/26\nNaše č. j.: AB 77/2027-3   Vyřizuje: Malá', 'AB 77/2027-3'],
  ['Váš dopis zn.   Naše značka   Datum\n1/26            KÚ/55/27      1. 2. 2027', 'KÚ/55/27'],
  ['V Brně dne 1. února 2027, č. j. 12 Nc 4/2027-9', '12 Nc 4/2027-9'],
  ['Podle rozsudku soudu č. j. 9 C 5/2026 zaplaťte.', null],
])('the reference in: %s', (text, reference) =>
  expect(readLetter(text, DAYS.arrived).reference).toBe(reference),
);

test('a letter is explained, and its standard sentences rendered', () => {
  const body =
    'Žalovaný zaplatí do 15 dnů od doručení 5 000 Kč, nebo podá odpor. Včasným odporem se platební rozkaz ruší.';
  const reading = read(body, 'Platební rozkaz', 'Okresní soud ve Vzorově');
  expect(explainLetter(reading, 'en').summary).toMatch(/court has ordered.*5,000\sCZK/);
  expect(explainLetter(reading, 'uk').action).toContain('адвоката');
  const { sentences, glossary } = renderFromPhraseBook(body, reading);
  expect(sentences.map(one => one.english)).toEqual([
    'Pay or object […] within 15 days of legal delivery.',
    'An objection filed in time cancels the order.',
  ]);
  expect(glossary).toContainEqual({ czech: 'žalovaný', english: 'defendant' });
});

test('figures survive a translation, or the translation is refused', () => {
  const { masked, restore } = protectFigures(
    'Zaplaťte 2 948,50 Kč do 4. 5. 2027 na účet 721-77/0710, č. j. AB-1/27, do patnácti dnů.',
  );
  expect(masked).toBe('Zaplaťte 701 Kč do 702 na účet 703, č. j. 704, do patnácti dnů.');
  expect(restore('By 702 pay CZK 701 to 703, ref. 704, in 15 days.')).toBe(
    'By 4. 5. 2027 pay CZK 2 948,50 to 721-77/0710, ref. AB-1/27, in 15 days.',
  );
  expect(restore('Pay 701 by 702 to 703.')).toBeNull();
  expect(restore('Pay 701 701 by 702 to 703, ref. 704.')).toBeNull();
  expect(restore('Pay 701 by 702 to 703, ref. 704, in 50 days.')).toBeNull();
  expect(restore('Pay 701 by 702 to 703, ref. 704, in fifty days.')).toBeNull();
  expect(restore('Pay 701 by 702 to 703, ref. 704.')).toBeNull();
  expect(restore('Pay 701 by 702 to 703, ref. 704, in fifteen days.')).toContain('fifteen');
  const long = protectFigures('Lhůta činí dvacet pět dnů.');
  expect(['Twenty-five days.', '25 days.', 'Five days.'].map(long.restore)).toEqual([
    'Twenty-five days.',
    '25 days.',
    null,
  ]);
});

test('a title is found in text without empty lines, as a PDF gives it', () => {
  const text =
    'Magistrát města Vzorova, odbor dopravních přestupků a evidence\nVýzva provozovateli vozidla k uhrazení určené částky\nVaše vozidlo stálo v zákazu.\nUrčená částka: 800 Kč';
  expect(readLetter(text, DAYS.arrived)).toMatchObject({ kind: 'traffic-fine', amount: 80000 });
});

test('a letter crammed with dates is left to the reader', () => {
  expect(lead('Zašlete do 1. 3. 2027 '.repeat(9000))).toBe('2027-03-01?');
});

test('any text can be read', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      text => void deadlinesOf(readLetter(text, DAYS.arrived), DAYS),
    ),
  );
});
