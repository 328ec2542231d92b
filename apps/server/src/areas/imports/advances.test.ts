import { documentRoutes } from '@haler/contract/documents';
import { importRoutes } from '@haler/contract/imports';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { previewImport } from '../../testing/importing';
import { readPayments } from '../documents';

const server = await startTestServer();
afterAll(() => server.close());
await server.travel('2027-01-20');

const HEADER =
  'Id,Related,Number,Proforma,Issued on,Client name,Total,Status,Paid on,Paid amount,Remaining amount,Advances deducted,Subject';
const sheet = (...rows) => [{ name: 'invoices.csv', bytes: [HEADER, ...rows].join('\n') }];
const advance = (who, amount = 400) =>
  `${who}1,,ZF-${who}01,true,2026-03-01,${who},${amount},paid,2026-03-03,,,,`;

/** Crowns received and still owed, by customer. */
async function money(owner) {
  const sums = {};
  const year = { from: '2026-01-01', to: '2026-12-31' };
  const { items } = await owner.call(documentRoutes.list, { query: { limit: 100 } });
  for (const one of items) (sums[one.customerName] ??= [0, 0])[1] += one.owed / 100;
  for await (const batch of readPayments(await owner.scope(), year))
    for (const { payment, document } of batch)
      sums[document.frozen.customer.name][0] += payment.amount / 100;
  return sums;
}

test('an advance that the sheet ties to an invoice counts once, unasked', async () => {
  const owner = await server.owner();
  const preview = await previewImport(
    owner,
    sheet(
      ...[...'ABCDEFG'].map(who => advance(who)),
      '11,A1,101,false,2026-04-01,A,1000,paid,2026-04-09,,1000,,',
      '12,,102,false,2026-04-01,B,1000,paid,2026-04-09,600,,,',
      '13,,103,false,2026-04-01,C,1000,paid,2026-04-09,1000,,-400,',
      '14,,104,false,2026-04-01,D,1000,paid,2026-04-09,,,,Balance after ZF-D01.',
      '15,,105,false,2026-03-03,E,400,paid,2026-03-03,,,,',
      '16,,106,false,2026-03-03,E,400,paid,2026-03-03,,,,',
      '17,F1,107,false,2026-04-01,F,1000,open,,,600,,',
      '18,,108,false,2026-02-01,G,1000,paid,2026-02-09,,,,',
    ),
  );
  expect(preview.questions.advances).toEqual([]);
  await preview.run();
  expect(await money(owner)).toEqual({
    A: [1000, 0],
    B: [1000, 0],
    C: [1000, 0],
    D: [1000, 0],
    E: [800, 0],
    F: [400, 600],
    G: [1400, 0],
  });
});

const invoice = (who, number) => `,,${number},false,2026-04-01,${who},1000,paid,2026-04-09,,,,`;

test('any other advance is asked about before the import can start', async () => {
  const owner = await server.owner();
  const files = sheet(advance('A'), invoice('A', 101), advance('B'), invoice('B', 102));
  const { params, version, questions } = await previewImport(owner, files);
  expect(questions.advances).toMatchObject([
    { number: 'ZF-A01', amount: 40_000, invoices: [{ number: '101' }], isAnswered: false },
    { number: 'ZF-B01' },
  ]);
  expect(await owner.refusal(importRoutes.start, { params, body: { version } })).toMatchObject({
    code: 'import_needs_advances',
  });
  const [a, b] = questions.advances;
  await (
    await previewImport(owner, files, {
      advances: { [a.key]: '101', [b.key]: null },
      finalTotals: 'whole',
    })
  ).run();
  expect(await money(owner)).toEqual({ A: [1000, 0], B: [1400, 0] });
  expect((await previewImport(owner, files)).questions.advances).toEqual([]);
});

test('advances in a file of their own are known by its name', async () => {
  const owner = await server.owner();
  const file = (name, row) => ({
    name,
    bytes: `Číslo dokladu;Název/Jméno;Vystaveno;Celkem s DPH;Stav úhrady;Uhrazená částka\n${row}`,
  });
  const files = [
    file('Zálohové faktury.csv', 'Z1;A;1.3.2026;400;Uhrazeno;400'),
    file('Faktury.csv', 'F1;A;1.4.2026;1000;Uhrazeno;600'),
  ];
  await (await previewImport(owner, files)).run();
  expect(await money(owner)).toEqual({ A: [1000, 0] });
});

test('an advance and its invoice may come in separate imports, in either order', async () => {
  const owner = await server.owner();
  await (await previewImport(owner, sheet(advance('A'), invoice('B', 102)))).run();
  const advances = { '1 ZF-A01': '101', '1 ZF-B01': '102' };
  await (
    await previewImport(owner, sheet(invoice('A', 101), advance('B')), {
      advances,
      finalTotals: 'whole',
    })
  ).run();
  expect(await money(owner)).toEqual({ A: [1000, 0], B: [1000, 0] });
  expect((await previewImport(owner, sheet(invoice('A', 103)))).questions.advances).toEqual([]);
});

const payerSheet = (...rows) => [
  {
    name: 'list.csv',
    bytes: ['Číslo;Typ;Datum;Odběratel;Základ;DPH;Celkem;Stav;Datum úhrady;Popis', ...rows].join(
      '\n',
    ),
  },
];
const ADVANCE = 'ZF-001;Záloha;1.3.2026;A;400;84;484;Uhrazeno;3.3.2026;';

/** Each document's type, total and the VAT that it still declares, in crowns. */
async function books(owner) {
  const found = {};
  for (const { id } of (await owner.call(documentRoutes.list)).items) {
    const { number, type, totals } = (
      await owner.call(documentRoutes.get, { params: { documentId: id } })
    ).frozen;
    found[number] = [
      type,
      totals.gross / 100,
      totals.dueRates.reduce((sum, one) => sum + one.vat, 0) / 100,
    ];
  }
  return found;
}

test.each([
  ['its description', 'F-0050', 'Daňový doklad k přijaté platbě', 'Vyúčtování ZF-001'],
  ['its series', 'DD-001', '', 'Vyúčtování ZF-001'],
  ['the invoice that settles it', 'F-0050', '', 'Odpočet F-0050'],
])('a tax document listed as an invoice is known by %s', async (_, number, own, final) => {
  const owner = await server.owner({ vatPayer: true });
  const files = payerSheet(
    ADVANCE,
    `${number};Faktura;3.3.2026;A;400;84;484;Uhrazeno;3.3.2026;${own}`,
    `F-0051;Faktura;1.6.2026;A;1000;210;1210;Uhrazeno;9.6.2026;${final}`,
  );
  await (await previewImport(owner, files, { finalTotals: 'whole' })).run();
  expect(await money(owner)).toEqual({ A: [1210, 0] });
  expect(await books(owner)).toMatchObject({
    [number]: ['paymentTax', 484, 84],
    'F-0051': ['invoice', 1210, 126],
  });
  expect((await previewImport(owner, files)).counts).toMatchObject({ new: 0, bad: 0, known: 3 });
});

test('a tax document without its advance is marked', async () => {
  const row = 'F-0050;Faktura;3.3.2026;A;400;84;484;Uhrazeno;3.3.2026;DDPP';
  const preview = await previewImport(await server.owner(), payerSheet(row));
  expect((await preview.records('toCheck'))[0].remark).toContain('advance invoice');
});

test('a total that may be only the rest after the advance is asked about', async () => {
  const owner = await server.owner({ vatPayer: true });
  const files = payerSheet(
    ADVANCE,
    'F-0051;Faktura;1.6.2026;A;100;21;121;Uhrazeno;9.6.2026;Doplatek ZF-001',
  );
  const { params, version } = await previewImport(owner, files);
  expect(await owner.refusal(importRoutes.start, { params, body: { version } })).toMatchObject({
    code: 'import_needs_final_totals',
  });
  await (await previewImport(owner, files, { finalTotals: 'rest' })).run();
  expect(await money(owner)).toEqual({ A: [605, 0] });
  expect(await books(owner)).toMatchObject({ 'F-0051': ['invoice', 605, 21] });
  expect((await previewImport(owner, files)).counts).toMatchObject({ new: 0, bad: 0 });
});

test('a final invoice for nothing needs no question', async () => {
  const owner = await server.owner();
  const final = '11,A1,101,false,2026-04-01,A,0,paid,,,,,';
  await (await previewImport(owner, sheet(advance('A'), final))).run();
  expect(await money(owner)).toEqual({ A: [400, 0] });
  expect(await books(owner)).toMatchObject({ 101: ['invoice', 400, 0] });
});
