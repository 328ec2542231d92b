// The registers' recorded answers, through the readers and the card that fills a form.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { addressLines, czechAccountToIban } from '@haler/core';
import { czechCard } from '../../../apps/server/src/areas/register/cards';
import {
  readFileNumberAnswer,
  readSearchAnswer,
  readSubjectAnswer,
} from '../../../apps/server/src/outside/ares/answers';
import { readSubject } from '../../../apps/server/src/outside/ares/subject';
import type { Answer } from '../../../apps/server/src/outside/registers/answer';
import { publishedOn, readVatAnswer } from '../../../apps/server/src/outside/vat-register/answers';
import { readViesAnswer } from '../../../apps/server/src/outside/vies/answers';
import { score, shared } from '../shared';

const TODAY = '2027-01-06';

const recorded = (path: string) => readFileSync(shared(`reference/register/${path}`), 'utf8');
const reply = (path: string, status = 200) => ({ status, body: recorded(path) });

function valueOf<T>(answer: Answer<T>): T {
  assert.ok(answer.outcome === 'found', `the recording was read as ${answer.outcome}`);
  return answer.value;
}

function replayAres() {
  const { files } = JSON.parse(recorded('ares/responses/expected.json')) as {
    files: Record<string, { fileNumber: string }>;
  };
  for (const [file, { fileNumber }] of Object.entries(files).filter(([name]) =>
    name.startsWith('vr-'),
  )) {
    assert.equal(valueOf(readFileNumberAnswer(reply(`ares/responses/${file}`))), fileNumber);
  }
  assert.equal(
    valueOf(readSearchAnswer(reply('ares/responses/error-400-too-many.json', 400))).tooMany,
    true,
  );
  assert.equal(
    readSubjectAnswer(reply('ares/responses/made-error-404-not-found.json', 404)).outcome,
    'notFound',
  );

  // Another library's output, with the number already joined; Prague's lack the postal district.
  type Extracted = Record<
    'ico' | 'name' | 'street' | 'number' | 'part' | 'town' | 'cityDistrict' | 'postcode',
    string | null
  >;
  const cases = JSON.parse(recorded('ares/responses/extracted-address-cases.json')) as Extracted[];
  const printed = cases
    .filter(one => one.town !== 'Praha')
    .map(({ ico, name, street, number, part, town, postcode }) => {
      const sidlo = {
        nazevUlice: street,
        cisloDoAdresy: number,
        nazevCastiObce: part,
        nazevObce: town,
        pscTxt: postcode,
      };
      return readSubject({ ico, obchodniJmeno: name, sidlo })?.addressLines.join(', ');
    });
  assert.deepEqual(printed, [
    'č.p. 151, 679 51 Němčice',
    'Hoděčín 26, 517 21 Olešnice',
    'Semtín 97, 533 53 Pardubice',
    'č.p. 32, 674 01 Trnava',
    'Mělnická 228/31, Stará Boleslav, 250 01 Brandýs nad Labem-Stará Boleslav',
    '',
  ]);
}

function replayVatRegister() {
  const five = valueOf(readVatAnswer(reply('vat-register/response-five-cases.xml')));
  assert.deepEqual(
    five.map(one => [
      one.dic,
      one.status,
      one.group,
      one.unreliableSince,
      one.taxOffice,
      one.accounts.length,
    ]),
    [
      ['CZ45274649', 'payer', false, null, '13', 6],
      ['CZ00121100', 'payer', false, '2017-03-16', '456', 1],
      ['CZ699001182', 'payer', true, null, '13', 3],
      ['CZ00101494', 'identified', false, null, '461', 0],
      ['CZ45317054', 'nonPayer', false, null, null, 0],
    ],
  );
  const ended = valueOf(readVatAnswer(reply('vat-register/made-ended-account.xml')));
  assert.deepEqual(
    ended.flatMap(one => publishedOn(one, TODAY)),
    [czechAccountToIban('19-1000000013/0100')],
  );
  assert.equal(readVatAnswer(reply('vat-register/made-outage.xml')).outcome, 'unknown');
}

function replayPrefill() {
  const known = <T>(value: T) => ({ value, checkedAt: new Date(), stale: false });
  function prefill(aresFile: string, vatFile: string, dic: string) {
    const subject = valueOf(readSubjectAnswer(reply(`ares/responses/${aresFile}`)));
    const entry = valueOf(readVatAnswer(reply(`vat-register/${vatFile}`))).find(
      one => one.dic === dic,
    );
    const parts = { ares: known(subject), vat: entry && known(entry), fileNumber: null };
    const filled = czechCard(subject.ico, parts, TODAY).subject;
    return (
      filled && [filled.name, addressLines(filled.address).join(', '), filled.dic, filled.vatStatus]
    );
  }
  assert.deepEqual(
    prefill(
      'subject-10803351-vat-registration-ended.json',
      'response-10803351-payer-despite-ares.xml',
      'CZ10803351',
    ),
    ['New Power Engineering a.s.', 'Karlštejnská 9, 252 25 Jinočany', 'CZ10803351', 'payer'],
  );
  assert.deepEqual(
    prefill('subject-45317054-vat-group-member.json', 'response-five-cases.xml', 'CZ699001182'),
    [
      'Komerční banka, a.s.',
      'Na příkopě 969/33, Staré Město, 110 00 Praha 1',
      'CZ699001182',
      'payer',
    ],
  );
  assert.deepEqual(
    prefill('subject-26185610-company-prague.json', 'response-five-cases.xml', 'CZ26185610'),
    ['AGROFERT, a.s.', 'Pyšelská 2327/2, Chodov, 149 00 Praha 4', 'CZ26185610', null],
  );
}

function replayVies() {
  const czech = valueOf(readViesAnswer(reply('vies/valid-cz.json'), 'CZ45274649'));
  assert.deepEqual(
    [czech.valid, czech.name, czech.address.postalCode, czech.consultationNumber],
    [true, 'ČEZ, a. s.', '140 00', null],
  );
  const german = valueOf(readViesAnswer(reply('vies/valid-de-no-name.json'), 'DE811115368'));
  assert.deepEqual([german.valid, german.name, addressLines(german.address)], [true, '', []]);
  assert.equal(
    readViesAnswer(reply('vies/made-error-busy.json'), 'DE811115368').outcome,
    'unknown',
  );
}

export default async function checkRegister() {
  await score('register');
  for (const replay of [replayAres, replayVatRegister, replayPrefill, replayVies]) replay();
}
