import { assistantRoutes } from '@haler/contract/assistant';
import { customerRoutes } from '@haler/contract/customers';
import { documentRoutes } from '@haler/contract/documents';
import { expenseRoutes } from '@haler/contract/expenses';
import { exportRoutes } from '@haler/contract/exports';
import { importRoutes } from '@haler/contract/imports';
import { unzipSync } from 'fflate';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { openBooks } from '../../testing/books';
import { previewImport } from '../../testing/importing';
import { paperPdf, tillReceipt } from '../../testing/made-up-papers';
import { dataBoxes } from '../data-box/tables';
import { readIssued } from '../documents';
import { saveExpense } from '../expenses';

const server = await startTestServer({ REQUESTS_PER_MINUTE: '100000' });
afterAll(() => server.close());
await server.travel('2027-01-20');

const ALWAYS = { from: '2000-01-01', to: '2100-01-01' };
const sheet = (...lines) => [{ name: 'invoices.csv', bytes: lines.join('\n') }];
const listed = async owner =>
  (await owner.call(documentRoutes.list, { query: { limit: 100 } })).items;
const unzipped = bytes =>
  Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([name, part]) => [name, Buffer.from(part)]),
  );

test('a sheet is previewed, imported once, and its series goes on', async () => {
  const owner = await server.owner({ plan: 'basic' });
  const files = sheet(
    'Číslo faktury;Vystaveno;Odběratel;IČO;E-mail;Celkem;Stav',
    ...Array.from(
      { length: 11 },
      (_, i) =>
        `FV2027-0${10 + i};4. 1. 2027;Alfa s.r.o.;19;alfa@example.com;1 000,50;${i ? 'Neuhrazeno' : 'Uhrazeno'}`,
    ),
    'FV2027-021;5.1.2027;Beta;;;200;Stornováno',
    'FV2027-009;31.2.2027;Beta;;;200;',
    ';;Celkem;;;11 405,50;',
  );
  const preview = await previewImport(owner, files);
  expect(preview.counts).toEqual({ new: 12, bad: 1, known: 0, imported: 0 });
  expect(await preview.records('bad')).toMatchObject([
    { line: 14, remark: expect.stringContaining('31.2.2027') },
  ]);
  expect(await listed(owner)).toEqual([]);

  const done = await preview.run();
  expect([done.counts.imported, preview.nextNumber, done.nextNumber]).toEqual([
    12,
    null,
    'FV2027-022',
  ]);
  const documents = await listed(owner);
  expect(documents.find(one => one.number === 'FV2027-010')).toMatchObject({
    state: 'paid',
    totalGross: 100_050,
  });
  expect(documents.find(one => one.number === 'FV2027-021').state).toBe('cancelled');
  expect((await owner.call(customerRoutes.list)).items.map(one => one.ico)).toEqual([
    '00000019',
    null,
  ]);
  expect((await previewImport(owner, files)).counts).toMatchObject({ new: 0, known: 12 });
  expect((await (await openBooks(owner)).issued()).number).toBe('FV2027-022');
  await server.platform.jobs.drain();
  expect(server.mail.to('alfa@example.com')).toEqual([]);

  const clash = await previewImport(
    owner,
    sheet('Number,Date,Total', 'FV2027-010,2027-01-04,5', 'X1,2027-01-04,5', 'X1,2027-01-04,6'),
  );
  expect(clash.counts).toMatchObject({ new: 0, bad: 3 });
});

test('dates that go either way are asked about, and columns can be chosen', async () => {
  const owner = await server.owner();
  const files = sheet('Invoice no,Date,Client,Total,Fee', '7,01/02/2026,Alfa,100,250');
  const asked = await previewImport(owner, files);
  expect(asked.questions.dateOrder).toBe(true);
  expect(
    await owner.refusal(importRoutes.start, {
      params: asked.params,
      body: { version: asked.version },
    }),
  ).toMatchObject({ code: 'import_needs_date_order' });
  const [{ key, kind, columns }] = asked.sheets;
  const mappings = { [key]: { kind, columns: { ...columns, total: 4 } } };
  await (
    await previewImport(owner, files, { dateOrder: 'monthFirst', assumePaid: true, mappings })
  ).run();
  expect(await listed(owner)).toMatchObject([
    { issueDate: '2026-01-02', totalGross: 25_000, state: 'paid' },
  ]);
});

test('an import that is cut off goes on where it was, and a refused record stops no other', async () => {
  const owner = await server.owner();
  const rows = Array.from({ length: 300 }, (_, i) => `${1000 + i};2026-03-01;100`);
  const preview = await previewImport(owner, sheet('Number;Date;Total', ...rows));
  await server.platform.db.query(
    `update import_records set planned = jsonb_set(planned, '{document,currency}', '"?"') where import_id = $1 and position = 7`,
    [preview.id],
  );
  // Fails the second batch in the middle of its transaction, as a kill would.
  await server.platform.db.query(
    "alter table documents add constraint cut check (number <> '1290')",
  );
  await owner.call(importRoutes.start, {
    params: preview.params,
    body: { version: preview.version },
  });
  await server.platform.jobs.drain();
  expect(await owner.call(importRoutes.get, { params: preview.params })).toMatchObject({
    state: 'running',
    counts: { imported: 249, bad: 1, new: 50 },
  });
  await server.platform.db.query('alter table documents drop constraint cut');
  await server.platform.jobs.drain({ early: true });
  expect((await preview.settled()).counts).toMatchObject({ imported: 299, new: 0 });
  expect((await owner.call(documentRoutes.summary)).count).toBe(299);
});

test('a PDF without ISDOC is read as an expense, or as our own invoice', async () => {
  const owner = await server.owner({ vatPayer: true });
  const { ico } = (await (await openBooks(owner, { ico: '44444443' })).draft()).frozen.seller;
  const own = await paperPdf([
    [
      'Faktura č. 2026017',
      'Dodavatel: Ateliér Vážka',
      `IČO: ${ico}`,
      'Odběratel: Nord Corp s.r.o.',
      'IČO: 44444443',
      'Datum vystavení: 5. 3. 2026',
      'Sazba|Základ|DPH',
      '21 %|1 000,00|210,00',
      'Celkem k úhradě|1 210,00 Kč',
    ],
  ]);
  const files = [
    { name: 'till.pdf', bytes: await paperPdf([tillReceipt()]) },
    { name: 'own.pdf', bytes: own },
  ];
  const preview = await previewImport(owner, files);
  expect(await preview.records('bad')).toEqual([]);
  expect(await preview.records('toCheck')).toMatchObject([
    { kind: 'expenses', name: 'Papírnictví Sojka s.r.o.', date: '2026-03-05' },
    { kind: 'documents', number: '2026017', name: 'Nord Corp s.r.o.', total: 121_000 },
  ]);
  await preview.run();
  const invoice = (await listed(owner)).find(one => one.imported);
  expect(await owner.call(documentRoutes.pdf, { params: { documentId: invoice.id } })).toEqual(own);
});

describe('exports', async () => {
  const owner = await server.owner({ vatPayer: true });
  const books = await openBooks(owner, { name: '=1+1', ico: '44444443', dic: 'CZ44444443' });
  const abroad = await openBooks(owner, {
    name: 'Muster GmbH',
    dic: 'DE123456789',
    address: { street: 'Weg 1', city: 'Berlin', postalCode: '10117', country: 'DE' },
  });
  const lines = [
    { text: '6" tile; red', qty: '1.15', unitPrice: 3350, vatRate: 21, discountPercent: '7' },
    { text: 'Book', qty: '3', unitPrice: 41_003, vatRate: 12 },
  ];
  await books.pay(await books.issued({ lines }), { amount: 50_000 });
  await books.pay(await books.issued({ lines, priceMode: 'gross', paymentMethod: 'cash' }));
  await books.issued({ lines, type: 'cashReceipt' });
  await books.issued({ lines, currency: 'EUR', fxRate: '24.335' });
  await books.issued({ treatment: 'domesticReverse' });
  await abroad.issued({ currency: 'EUR', fxRate: '24.335' });
  await books.issued({
    type: 'credit',
    relatedDocId: (await books.issued()).id,
    reason: 'Discount',
    lines: [{ text: 'Discount', unitPrice: 50_000 }],
  });
  const advance = await books.issued({
    type: 'advance',
    lines: [{ text: 'Deposit', unitPrice: 700_000 }],
  });
  await books.issue((await books.pay(advance)).related.find(one => one.type === 'paymentTax'));
  await books.issued({ advanceIds: [advance.id] });
  const scope = await owner.scope();
  const vatRows = [
    { rate: 21, base: 100_000, vat: 21_000 },
    { rate: 12, base: 10_003, vat: 1200 },
  ];
  const ticket = { date: '2027-01-07', totalGross: 3000 };
  for (const expense of [
    {
      supplierName: 'Sojka',
      supplierIco: '97000019',
      number: 'A/1',
      date: '2027-01-05',
      paidDate: '2027-01-06',
      totalGross: 132_200,
      vatRows,
    },
    {
      supplierName: 'Cloud Ltd',
      supplierDic: 'IE1234567T',
      date: '2027-01-06',
      currency: 'EUR',
      fxRate: '24.5',
      totalGross: 2000,
      vatTreatment: 'euService',
    },
    {
      supplierName: 'Sojka',
      number: 'D/1',
      date: '2027-01-08',
      totalGross: -12_100,
      vatRows: [{ rate: 21, base: -10_000, vat: -2100 }],
    },
    ticket,
    ticket,
  ])
    await saveExpense(scope, expense);

  async function documentsOf(user, withPayments) {
    const all = [];
    for await (const batch of readIssued(await user.scope(), { by: 'issueDate', ...ALWAYS }))
      all.push(...batch);
    return all
      .map(
        ({
          type,
          number,
          issueDate,
          currency,
          totalGross,
          payable,
          customerName,
          paid,
          balance,
          frozen,
        }) => ({
          type,
          number,
          issueDate,
          currency,
          totalGross,
          payable,
          customerName,
          fxRate: frozen.exchangeRate?.rate,
          // In ISDOC an advance invoice is a request without VAT.
          ...(type !== 'advance' && {
            rates: frozen.totals.rates,
            dueRates: frozen.totals.dueRates,
            treatment: frozen.treatment,
          }),
          ...(withPayments && { paid, balance }),
        }),
      )
      .sort((a, b) => a.number.localeCompare(b.number));
  }
  const expensesOf = async user =>
    (await user.call(expenseRoutes.list)).items.map(
      ({
        supplierName,
        supplierIco,
        number,
        date,
        paidDate,
        totalGross,
        totalCzk,
        vatRows,
        vatTreatment,
      }) => ({
        supplierName,
        supplierIco,
        number,
        date,
        paidDate,
        totalGross,
        totalCzk,
        vatRows,
        vatTreatment,
      }),
    );

  test.each(['csv', 'pohoda', 'money', 'isdoc', 'bundle'])(
    '%s imports back to the same books',
    async format => {
      const parts =
        format === 'csv'
          ? await Promise.all(
              ['documents', 'expenses', 'customers'].map(of =>
                owner.call(exportRoutes.csv, { query: { of } }),
              ),
            )
          : [await owner.call(exportRoutes.accounting, { query: { format } })];
      const files = parts.map((bytes, at) => ({ name: `export-${at}`, bytes }));
      const { ico } = (await books.get(advance)).frozen.seller;
      const twin = await server.owner({ vatPayer: true, ico, dic: `CZ${ico}` });
      const preview = await previewImport(twin, files);
      expect(await preview.records('bad')).toEqual([]);
      expect((await preview.run()).counts.bad).toBe(0);
      expect(await documentsOf(twin, format !== 'isdoc')).toEqual(
        await documentsOf(owner, format !== 'isdoc'),
      );
      if (format !== 'isdoc') expect(await expensesOf(twin)).toEqual(await expensesOf(owner));
      expect((await previewImport(owner, files)).counts).toMatchObject({ new: 0, bad: 0 });
    },
  );

  test('another company’s file is taken only when asked', async () => {
    const files = [
      {
        name: 'pohoda.xml',
        bytes: await owner.call(exportRoutes.accounting, { query: { format: 'pohoda' } }),
      },
    ];
    const other = await server.owner();
    expect(await previewImport(other, files)).toMatchObject({
      counts: { new: 0 },
      questions: { anyCompany: true },
    });
    expect((await previewImport(other, files, { anyCompany: true })).counts.bad).toBe(0);
  });

  test('an accountant’s month goes by taxable date, and a non-payer deducts no VAT', async () => {
    const trader = await server.owner();
    await (await openBooks(trader)).issued({ issueDate: '2027-01-05', taxableDate: '2026-12-31' });
    await saveExpense(await trader.scope(), {
      date: '2026-12-05',
      totalGross: 12_100,
      vatRows: [{ rate: 21, base: 10_000, vat: 2100 }],
    });
    const xml = String(
      await trader.call(exportRoutes.accounting, {
        query: { format: 'pohoda', from: '2026-12-01', to: '2026-12-31' },
      }),
    );
    expect(xml).toContain('issuedInvoice');
    expect(xml).toContain('<typ:priceNone>121.00<');
    const january = { query: { format: 'pohoda', from: '2027-01-01', to: '2027-01-31' } };
    expect(await trader.refusal(exportRoutes.accounting, january)).toMatchObject({
      code: 'export_empty',
    });
  });

  test('CSV opens in a Czech Excel, runs no formula and keeps negative numbers', async () => {
    const csv = String(await owner.call(exportRoutes.csv, { query: { of: 'documents' } }));
    expect(csv).toMatch(/^\ufeffDocument number;/);
    for (const cell of ["'=1+1", '"6"" tile; red"', '-500,00', '20.01.2027'])
      expect(csv).toContain(`;${cell};`);
  });

  test('the full export has every table and file of this company, and no secret', async () => {
    const { token } = await owner.call(assistantRoutes.create, { body: { name: 'Laptop' } });
    const certificate = server.platform.secrets.seal('the data box’s private key');
    const connection = {
      boxId: 'abc1234',
      boxName: 'Vážka',
      certificate,
      certificateExpiresOn: '2030-01-01',
    };
    await scope.transact(tx =>
      tx.insert(dataBoxes).values({ companyId: owner.companyId, connection }),
    );
    await (
      await previewImport(
        owner,
        sheet(
          'Number;Date;Total',
          ...Array.from({ length: 260 }, (_, i) => `${i + 1};2020-03-01;100`),
        ),
      )
    ).run();
    const files = unzipped(await owner.call(exportRoutes.everything));
    const tables = await server.platform.db.query(
      "select table_name from information_schema.columns where table_schema = 'public' and column_name = 'company_id'",
    );
    for (const { table_name: table } of tables) {
      const [{ count }] = await server.platform.db.query(
        `select count(*)::int from "${table}" where company_id = $1`,
        [owner.companyId],
      );
      expect(String(files[`data/${table}.jsonl`]).split('\n').length - 1, table).toBe(count);
    }
    expect(Object.keys(files).filter(name => /^files\/.*\.pdf$/.test(name))).toHaveLength(11);
    const text = Object.values(files).join('');
    expect(text).toContain('abc1234');
    for (const secret of [token, 'token_hash', certificate, (await books.get(advance)).publicToken])
      expect(text).not.toContain(secret);
  });
});
