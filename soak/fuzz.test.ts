// Each parser of our own may read its input or refuse it by name, and nothing else.
// FUZZ_RUNS says how many inputs each one gets, and SEED picks others.
import { readUpload } from '@haler/formats/importing';
import { readIsdoc } from '@haler/formats/isdoc-reading';
import { MailError, parseMail } from '@haler/formats/mail';
import { readNotice } from '@haler/formats/notices';
import { PaperError } from '@haler/formats/paper';
import { StatementError, readStatement } from '@haler/formats/statements';
import { TableError, amountReader, dateReader, readSheets } from '@haler/formats/table';
import { XmlError, readXml } from '@haler/formats/xml';
import { ZfoError, readZfo } from '@haler/formats/zfo';
import { readTurn } from '@haler/reading/chat';
import { deadlinesOf, readLetter, readNotes } from '@haler/reading/letter';
import { readReceipt } from '@haler/reading/receipt';
import { Directory, MAX_SENTENCE_LENGTH, readSentence } from '@haler/reading/sentence';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { afterAll, describe, expect, test } from 'vitest';
import writeExcel from 'write-excel-file/node';
import * as samples from './support/fuzz-samples';
import { cpuMs, damagedBytes, mutations, repetitions, stretch } from './support/fuzzing';

const RUNS = Number(process.env.FUZZ_RUNS ?? 2000);
const MOST_CPU_MS = 1500;
const MOST_MEGABYTES = 1024;

const today = '2027-02-03';
const directory = new Directory([
  { id: 'vltava', name: 'Vltava Print s.r.o.' },
  { id: 'depot', name: 'Depo 33 s.r.o.' },
]);
const lines = [
  { text: 'Editing', qty: '6', unitPrice: 90000 },
  { text: 'Printing', qty: '1', unitPrice: 45000 },
];
const CHATS = [
  {},
  { open: { kind: 'document', lines } },
  { open: { kind: 'expense' } },
  { open: { kind: 'document', lines }, asked: 'price' },
];

function receiptOf(text, qrCodes = []) {
  const page = text.split('\n').map((line, at) => ({
    top: at * 0.03,
    cells: [...line.matchAll(/\S+( \S+)*/g)].map(({ 0: words, index }) => ({
      text: words,
      left: index / 70,
      right: (index + words.length) / 70,
      height: 0.02,
      certainty: 0.99,
    })),
  }));
  const paper = { pages: [page], exact: text.length % 2 === 0, qrCodes };
  return readReceipt(paper, { buyer: { ico: '12345679' }, today });
}

function letterOf(text) {
  const reading = readLetter(text, today);
  return [
    reading.amount,
    reading.written,
    deadlinesOf(reading, { arrived: today, delivered: today }),
  ];
}

const zipOf = files =>
  zipSync(
    Object.fromEntries(Object.entries(files).map(([name, text]) => [name, Buffer.from(text)])),
    { mtime: '2027-01-06' },
  );
const workbook = await writeExcel(
  [
    ['Číslo dokladu', 'Odběratel', 'Datum vystavení', 'Celkem'],
    ['20270001', 'Vltava', '4.1.2027', 12400],
  ].map(row => row.map(value => ({ value }))),
).toBuffer();
const isdocx = zipOf({
  'manifest.xml': '<manifest><maindocument filename="a.isdoc"/></manifest>',
  'a.isdoc': samples.ISDOCS[0],
});

// `read` takes text, or bytes where there is `toBytes`. `files` are further, binary samples.
const toBytes = text => Buffer.from(text);
const PARSERS = [
  {
    name: 'sentences',
    texts: samples.SENTENCES,
    longest: MAX_SENTENCE_LENGTH,
    read: text => readSentence(text.slice(0, MAX_SENTENCE_LENGTH), { today, directory }),
  },
  {
    name: 'chat turns',
    texts: samples.CHAT_TURNS,
    longest: MAX_SENTENCE_LENGTH,
    read: text =>
      readTurn(text, { today, directory, language: 'en', ...CHATS[text.length % CHATS.length] }),
  },
  { name: 'receipt fields', texts: samples.RECEIPTS, read: receiptOf },
  {
    name: 'QR codes',
    texts: samples.QR_CODES,
    longest: 7000,
    read: code => receiptOf(samples.RECEIPTS[0], [code]),
  },
  { name: 'letters', texts: samples.LETTERS, read: letterOf },
  {
    name: 'notes for a reply',
    texts: samples.REPLY_NOTES,
    longest: 4000,
    read: text => readNotes(text, today),
  },
  {
    name: 'notices',
    texts: samples.NOTICES,
    toBytes,
    read: async bytes => readNotice(await parseMail(bytes), new Date(today)),
    refusals: [MailError],
  },
  {
    name: 'statements',
    texts: samples.STATEMENTS,
    toBytes,
    read: readStatement,
    refusals: [StatementError, TableError],
  },
  {
    name: 'tables',
    texts: samples.TABLES,
    files: [workbook],
    toBytes,
    read: readSheets,
    refusals: [TableError],
  },
  {
    name: 'amounts in tables',
    texts: ['-1 234,50 Kč', '(1,240.00)', '1.3247E+04'],
    read: cell => amountReader([cell])(cell, 1),
    refusals: [TableError],
  },
  {
    name: 'dates in tables',
    texts: ['4. 1. 2027 10:42', '01/15/2027', '2027-01-04'],
    read: cell => dateReader([cell])(cell, 1),
    refusals: [TableError],
  },
  {
    name: 'XML',
    texts: samples.IMPORTS.slice(2),
    toBytes,
    read: bytes => readXml(bytes).name,
    refusals: [XmlError],
  },
  {
    name: 'ISDOC',
    texts: samples.ISDOCS,
    files: [isdocx],
    toBytes,
    read: readIsdoc,
    refusals: [PaperError],
  },
  {
    name: 'ZFO',
    texts: samples.DATA_MESSAGES,
    toBytes: samples.zfoOf,
    read: bytes => readZfo(bytes).envelope,
    refusals: [ZfoError],
  },
  {
    name: 'imports',
    texts: samples.IMPORTS,
    files: [workbook, zipOf({ 'a.csv': samples.IMPORTS[1], 'b.isdocx': isdocx })],
    toBytes,
    read: bytes => readUpload('upload', bytes, { mappings: {}, dateOrder: null, ownIco: null }),
  },
];

/** What was read goes on to arithmetic and the database. */
function soundValue(_key, value) {
  if (typeof value === 'number' && !(Math.abs(value) <= Number.MAX_SAFE_INTEGER)) {
    throw new Error(`Read the number ${value} as ${_key}`);
  }
  return value;
}

describe.each(PARSERS)('$name', parser => {
  const { texts, files = [], longest = 200_000, read, refusals = [], toBytes } = parser;
  const inputOf = toBytes ?? (text => text);
  async function attempt(input) {
    try {
      JSON.stringify(await read(input), soundValue);
    } catch (error) {
      if (!refusals.some(refusal => error instanceof refusal)) throw error;
    }
  }
  const holds = (inputs, check, numRuns) =>
    fc.assert(fc.asyncProperty(inputs, check), { numRuns: Math.ceil(numRuns), endOnFailure: true });

  test('reads its samples', async () => {
    for (const input of [...texts.map(inputOf), ...files]) {
      expect(JSON.stringify(await read(input))).not.toMatch(/^(null|\[\])$|"problem"/);
    }
  });

  test('changed samples', () => holds(mutations(texts), text => attempt(inputOf(text)), RUNS));

  test('random text', () =>
    holds(
      fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
      text => attempt(inputOf(text)),
      RUNS / 10,
    ));

  test.runIf(toBytes)('damaged and random bytes', () =>
    holds(
      fc.oneof(
        { weight: 4, arbitrary: damagedBytes([...texts.map(inputOf), ...files]) },
        fc.uint8Array({ maxLength: 300 }),
      ),
      attempt,
      RUNS / 2,
    ),
  );

  // The input grows by steps, so that a slow pattern fails the test instead of hanging it.
  test('long repetitions', () =>
    holds(
      repetitions(texts),
      async repetition => {
        for (const length of [longest / 64, longest / 16, longest / 4, longest]) {
          const input = inputOf(stretch(repetition, length));
          expect(await cpuMs(() => attempt(input)), `ms for ${length} characters`).toBeLessThan(
            MOST_CPU_MS,
          );
        }
      },
      RUNS / 20,
    ));
});

afterAll(() => expect(process.resourceUsage().maxRSS / 1024).toBeLessThan(MOST_MEGABYTES));
