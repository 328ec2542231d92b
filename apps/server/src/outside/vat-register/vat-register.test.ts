import { expect, test } from 'vitest';
import { publishedOn, readVatAnswer } from './answers';

const answer = (rows: string, statusCode = 0) =>
  readVatAnswer({
    status: 200,
    body: `<e:Envelope xmlns:e="urn:soap"><e:Body><R xmlns="urn:adis"><status statusCode="${statusCode}"/>${rows}</R></e:Body></e:Envelope>`,
  });
const entry = (attributes: string, content = '') => {
  const read = answer(`<statusSubjektu dic="00980013" ${attributes}>${content}</statusSubjektu>`);
  return read.outcome === 'found' ? read.value[0] : undefined;
};

test.each([
  ['PLATCE_DPH', { dic: 'CZ00980013', status: 'payer', group: false }],
  ['SKUPINA_DPH', { status: 'payer', group: true }],
  ['IDENTIFIKOVANA_OSOBA', { status: 'identified' }],
  ['NESPOLEHLIVA_OSOBA', { status: 'nonPayer', unreliable: true }],
  ['NENALEZEN', { status: 'nonPayer', unreliable: false }],
])('reads %s', (type, expected) => {
  expect(entry(`typSubjektu="${type}"`)).toMatchObject(expected);
});

test('says nothing of a type that it does not know', () => {
  expect(entry('typSubjektu="NOVY_TYP"')).toBeUndefined();
});

test('gives published accounts as IBANs until their last day', () => {
  const payer = entry(
    'typSubjektu="PLATCE_DPH"',
    `<zverejneneUcty>
      <ucet datumZverejneniUkonceni="2026-06-30"><standardniUcet predcisli="19" cislo="2000145399" kodBanky="0800"/></ucet>
      <ucet><nestandardniUcet cislo="DE89 3704 0044 0532 0130 00"/></ucet>
    </zverejneneUcty>`,
  )!;
  expect(publishedOn(payer, '2026-06-30')).toEqual([
    'CZ6508000000192000145399',
    'DE89370400440532013000',
  ]);
  expect(publishedOn(payer, '2026-07-01')).toEqual(['DE89370400440532013000']);
});

test('takes maintenance, a fault and a cut-off body for unknown, even with HTTP 200', () => {
  const fault = readVatAnswer({ status: 200, body: '<Envelope><Body><Fault/></Body></Envelope>' });
  const answers = [answer('', 2), answer('', 3), fault, answer('<statusSubjektu')];
  expect(answers.map(one => one.outcome)).toEqual(Array(4).fill('unknown'));
});
