import { addressLines } from '@haler/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readFileNumberAnswer, readSearchAnswer, readSubjectAnswer } from './answers';
import { hasEnded, readSubject } from './subject';

const subject = (more: object) =>
  readSubject({ ico: '98000012', obchodniJmeno: 'Vzor s.r.o.', ...more })!;
const reply = (body: unknown, status = 200) => ({ status, body: JSON.stringify(body) });
const village = {
  kodStatu: 'CZ',
  nazevObce: 'Lhota',
  nazevCastiObce: 'Lhota',
  psc: 25101,
  cisloDomovni: 60,
};
const prague = {
  ...village,
  nazevObce: 'Praha',
  nazevCastiObce: 'Háje',
  psc: 14900,
  nazevUlice: 'Lesní',
};

describe('the address', () => {
  // prettier-ignore
  test.each([
    ['a street in the town’s own part', { ...village, nazevUlice: 'Polní' }, 'Polní 60|251 01 Lhota'],
    ['a street in another part', { ...village, nazevUlice: 'Polní', nazevCastiObce: 'Dolany', cisloOrientacni: 2, cisloOrientacniPismeno: 'b' }, 'Polní 60/2b|Dolany|251 01 Lhota'],
    ['no street, another part', { ...village, nazevCastiObce: 'Dolany' }, 'Dolany 60|251 01 Lhota'],
    ['no street, never the district’s name', { ...village, nazevOkresu: 'Praha-východ' }, 'č.p. 60|251 01 Lhota'],
    ['a cottage', { ...village, typCisloDomovni: 2 }, 'č.ev. 60|251 01 Lhota'],
    ['a cottage in a street', { ...village, typCisloDomovni: 2, nazevUlice: 'Polní' }, 'Polní č.ev. 60|251 01 Lhota'],
    ['Prague’s postal district', { ...prague, nazevMestskehoObvodu: 'Praha 4', nazevMestskeCastiObvodu: 'Praha 11' }, 'Lesní 60|Háje|149 00 Praha 4'],
    ['Prague without it', { ...prague, textovaAdresa: 'Lesní 60, Háje, 14900 Praha 4' }, 'Lesní 60|Háje|149 00 Praha 4'],
    ['no other city’s district', { ...village, nazevUlice: 'Polní', nazevMestskeCastiObvodu: 'Lhota VII' }, 'Polní 60|251 01 Lhota'],
    ['number and postcode as text', { nazevObce: 'Lhota', cisloDoAdresy: '32', pscTxt: '67401' }, 'č.p. 32|674 01 Lhota'],
    ['an old court entry', { textovaAdresa: 'Brno, Polní 3, PSČ 60200' }, 'Polní 3|602 00 Brno'],
    ['only a town', { nazevObce: 'Lhota', textovaAdresa: 'Lhota, Česká republika' }, 'Lhota'],
    ['abroad', { kodStatu: 'DE', nazevStatu: 'Německo', nazevObce: 'Dresden', textovaAdresa: 'Ring 5, 01067 Dresden, Německo' }, 'Ring 5|01067 Dresden'],
    ['none, as for a trust fund', {}, ''],
  ])('%s', (_, sidlo, lines) => {
    expect(addressLines(subject({ sidlo }).address).join('|')).toBe(lines);
  });

  test('comes from a source register when the summary has none', () => {
    const sidlo = [
      { sidlo: { ...village, cisloDomovni: 1 } },
      { sidlo: village, primarniZaznam: true },
    ];
    expect(subject({ sidlo: { kodStatu: 'CZ' }, dalsiUdaje: [{ sidlo }] }).address).toMatchObject({
      street: 'č.p. 60',
      postalCode: '251 01',
      city: 'Lhota',
    });
  });
});

describe('a subject', () => {
  test('has a VAT number only while it is registered, and a DIČ is never made from the IČO', () => {
    const states = (stavZdrojeDph: string, stavZdrojeSkDph = '') => ({
      seznamRegistraci: { stavZdrojeDph, stavZdrojeSkDph },
    });
    expect(subject(states('AKTIVNI'))).toMatchObject({ dic: null, vatId: null });
    expect(subject({ dic: 'CZ98000012', ...states('ZANIKLY') })).toMatchObject({
      dic: 'CZ98000012',
      vatId: null,
    });
    expect(subject({ dicSkDph: 'CZ699009801', ...states('', 'AKTIVNI') }).vatId).toBe(
      'CZ699009801',
    );
    expect(
      subject({ dic: 'CZ98000012', dicSkDph: 'N/A', ...states('AKTIVNI', 'AKTIVNI') }).vatId,
    ).toBe('CZ98000012');
  });

  test('ends on its day, not before', () => {
    const ending = subject({ datumZaniku: '2030-05-01' });
    expect([hasEnded(ending, '2030-04-30'), hasEnded(ending, '2030-05-01')]).toEqual([false, true]);
  });

  test('is in liquidation wherever its name says so', () => {
    const flag = (obchodniJmeno: string) => subject({ obchodniJmeno }).inLiquidation;
    expect(
      ['Vzor "V LIKVIDACI" a.s.', 'Vzor, v\u00a0likvidaci', 'Likvidace odpadu s.r.o.'].map(flag),
    ).toEqual([true, true, false]);
  });

  test('is a person by either list of legal forms, and then needs no file mark', () => {
    expect(subject({ pravniFormaRos: '100' })).toMatchObject({
      naturalPerson: true,
      fileNumber: null,
    });
    expect(subject({ pravniForma: '112', pravniFormaRos: '100' }).naturalPerson).toBe(false);
  });
});

describe('an answer', () => {
  test('is "not found" only when ARES itself says so', () => {
    expect(readSubjectAnswer(reply({ subKod: 'VYSTUP_SUBJEKT_NENALEZEN' }, 404)).outcome).toBe(
      'notFound',
    );
    const others = [
      reply({}, 404),
      reply({}, 403),
      reply({}, 429),
      reply({}, 503),
      reply({}),
      { status: 200, body: '<html>' },
    ];
    expect(others.map(one => readSubjectAnswer(one).outcome)).toEqual(others.map(() => 'unknown'));
  });

  test('with too many matches is not "no results"', () => {
    expect(readSearchAnswer(reply({ subKod: 'VYSTUP_PRILIS_MNOHO_VYSLEDKU' }, 400))).toMatchObject({
      value: { tooMany: true },
    });
  });

  test('loses characters that cannot be stored', () => {
    expect(
      readSubjectAnswer(reply({ ico: '98000012', obchodniJmeno: 'Vzor\u0000 \ud800🌳' })),
    ).toMatchObject({ value: { name: 'Vzor 🌳' } });
  });

  test('skips hits without an IČO', () => {
    const rows = [
      { icoId: 'ARES_1', obchodniJmeno: 'Bez' },
      { ico: '98000012', obchodniJmeno: 'Vzor' },
    ];
    expect(readSearchAnswer(reply({ pocetCelkem: 2, ekonomickeSubjekty: rows }))).toMatchObject({
      value: { subjects: [{ name: 'Vzor' }] },
    });
  });

  test('of the public register gives the primary record’s current file mark', () => {
    const mark = (vlozka: number, datumVymazu?: string) => ({
      oddil: 'C',
      soud: 'KSBR',
      vlozka,
      datumVymazu,
    });
    const zaznamy = [
      { spisovaZnacka: [mark(1)] },
      {
        primarniZaznam: true,
        spisovaZnacka: [mark(2, '2020-01-01'), mark(3), mark(4, '2010-01-01')],
      },
    ];
    expect(readFileNumberAnswer(reply({ zaznamy }))).toEqual({
      outcome: 'found',
      value: 'C 3/KSBR',
    });
  });

  test('of any other shape is unknown, never a crash', () => {
    fc.assert(
      fc.property(fc.jsonValue(), json => {
        expect(readSubjectAnswer(reply(json)).outcome).toBe('unknown');
        expect(
          readSearchAnswer(reply({ pocetCelkem: 1, ekonomickeSubjekty: { json } })).outcome,
        ).toBe('unknown');
      }),
    );
  });
});
