import { randomUUID } from 'node:crypto';
import { expenseRoutes as routes } from '@haler/contract/expenses';
import { fileRoutes } from '@haler/contract/files';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { readFileText } from '.';
import { cnb } from '../../outside/cnb';
import { languageModel } from '../../outside/model';
import { MADE_UP } from '../../outside/registers/made-up-subjects';
import { startTestServer } from '../../testing';
import { paperPdf, paperPhoto, tillReceipt } from '../../testing/made-up-papers';
import { settleExpenseRates } from './settle-rates';

const server = await startTestServer({ MODEL_URL: 'http://127.0.0.1:1/v1' });
const { system: model } = await server.standIn(languageModel);
afterAll(() => server.close());
beforeEach(async () => {
  await server.travel('2026-03-10');
  await server.platform.outside.clearFaults();
  model.reply = () => ({});
  model.questions.length = 0;
});

const upload = async (user, bytes) =>
  (await user.call(fileRoutes.upload, { files: [{ name: 'paper', bytes }] })).id;
const reading = async (user, bytes) => ({ body: { fileId: await upload(user, bytes) } });
const read = async (user, bytes) => user.call(routes.read, await reading(user, bytes));
const save = (user, fields = {}) =>
  user.call(routes.create, { body: { date: '2026-03-05', totalGross: 121000, ...fields } });
const listed = async (user, query = {}) => (await user.call(routes.list, { query })).items;
const used = async user => (await user.call(routes.quota)).used;
const receiptPdf = await paperPdf([tillReceipt()]);

describe('reading', () => {
  test('a photo that lies upside down becomes a proposal, with the register’s name and no expense', async () => {
    const owner = await server.owner({ plan: 'basic' });
    const { ico, name } = MADE_UP.stationer;
    const proposal = await read(owner, await paperPhoto(tillReceipt({ ico, name }), 168));
    expect(proposal).toMatchObject({
      source: 'photo',
      doubtful: [],
      duplicates: [],
      supplierWarnings: [],
    });
    expect(proposal.fields).toMatchObject({
      supplierName: name,
      supplierIco: ico,
      number: '26-0417',
      date: '2026-03-05',
      paidDate: '2026-03-05',
      paymentMethod: 'cash',
      category: 'office',
      totalGross: 48400,
      vatRows: [{ rate: 21, base: 40000, vat: 8400 }],
    });
    expect([await listed(owner), await used(owner), model.questions]).toEqual([[], 1, []]);
  }, 60_000);

  test('the register warns, and a number that belongs to another name is doubted', async () => {
    const owner = await server.owner();
    const proposal = await read(
      owner,
      await paperPdf([tillReceipt({ ico: MADE_UP.unreliable.ico })]),
    );
    expect(proposal.supplierWarnings.join()).toMatch(/unreliable/i);
    expect(proposal.doubtful).toEqual(['supplierName', 'supplierIco']);
  });

  test('an abandoned upload is deleted, and a confirmed one is kept', async () => {
    const owner = await server.owner();
    const [abandoned, confirmed] = [await read(owner, receiptPdf), await read(owner, receiptPdf)];
    await save(owner, { ...confirmed.fields, source: confirmed.source });
    await server.travel('2026-03-12');
    await server.platform.jobs.runScheduled();
    await server.platform.jobs.drain();
    const params = ({ fields }) => ({ params: { fileId: fields.fileId } });
    expect((await owner.refusal(fileRoutes.download, params(abandoned))).status).toBe(404);
    expect(await owner.call(fileRoutes.download, params(confirmed))).toEqual(receiptPdf);
    expect(
      (await sharp(await owner.call(routes.preview, params(confirmed))).metadata()).format,
    ).toBe('jpeg');
  });

  test('Basic reads 30 files a month, also when calls race, and asking again is free', async () => {
    const owner = await server.owner({ plan: 'basic' });
    await server.platform.db.query(
      "insert into readings select $1, '2026-03', gen_random_uuid() from generate_series(1, 29)",
      [owner.companyId],
    );
    const calls = [await reading(owner, receiptPdf), await reading(owner, receiptPdf)];
    const statuses = (await Promise.all(calls.map(call => owner.send(routes.read, call)))).map(
      one => one.status,
    );
    expect(statuses.toSorted()).toEqual([200, 402]);
    await owner.call(routes.read, calls[statuses.indexOf(200)]);
    expect(await used(owner)).toBe(30);
    await save(owner);
    await server.travel('2026-04-01');
    expect(await used(owner)).toBe(0);
  });

  test('files that cannot be read are refused by their cause, and cost no reading', async () => {
    const owner = await server.owner({ plan: 'basic' });
    const blank = sharp({ create: { width: 600, height: 800, channels: 3, background: '#ddd' } });
    const jpeg = await blank.jpeg().toBuffer();
    const huge = Buffer.from(jpeg);
    huge.writeUInt32BE(0x50005000, huge.indexOf(Buffer.from([0xff, 0xc0])) + 5);
    const files = [
      ['paper_unsupported', 'a letter in plain text'],
      ['paper_unsupported', '<html></html>'],
      ['paper_broken', receiptPdf.subarray(0, 300)],
      ['paper_broken', jpeg.subarray(0, 100)],
      ['paper_encrypted', await paperPdf([tillReceipt()], { userPassword: 'secret' })],
      ['paper_too_large', await paperPdf(Array(101).fill(['a page']))],
      ['paper_too_large', huge],
      ['paper_unreadable', jpeg],
    ];
    for (const [code, bytes] of files)
      expect((await owner.refusal(routes.read, await reading(owner, bytes))).code).toBe(code);
    expect(await used(owner)).toBe(0);
  }, 60_000);

  test('a model is asked only for what is missing, and believed only if the paper says so', async () => {
    const owner = await server.owner();
    const nameless = await paperPdf([
      ['Účtenka 17', 'Stánek 24: Sojka', 'Datum: 5. 3. 2026', 'Celkem: 484,00 Kč'],
    ]);
    model.reply = () => ({ supplierName: 'Sojka', totalGross: 1 });
    const proposal = await read(owner, nameless);
    expect(proposal).toMatchObject({
      fields: { supplierName: 'Sojka', totalGross: 48400 },
      doubtful: ['supplierName'],
    });
    expect(model.questions[0].instructions).not.toMatch(/totalGross|Sojka/);

    for (const reply of [{ supplierName: 'Somebody Else' }, 'no JSON at all']) {
      model.reply = () => reply;
      expect((await read(owner, nameless)).fields.supplierName).toBe('');
    }
  });

  test('a scan’s text keeps its Czech letters', async () => {
    const { text, scanned } = await readFileText(
      await paperPhoto(['Výzva k odstranění vad podání', 'Lhůta činí 15 dnů od doručení.'], 0),
    );
    expect([text, scanned]).toEqual([expect.stringContaining('15 dnů od doručení'), true]);
  }, 60_000);
});

describe('saving', () => {
  test('a repeated call saves once, and only in its own company', async () => {
    const [owner, other] = [await server.owner(), await server.owner()];
    const id = randomUUID();
    await Promise.all([save(owner, { id }), save(owner, { id })]);
    expect(await listed(owner)).toHaveLength(1);
    await expect(save(other, { id })).rejects.toMatchObject({ status: 404 });
    await expect(save(other, { fileId: await upload(owner, receiptPdf) })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('printed figures are kept, and a credit note is negative however it was printed', async () => {
    const owner = await server.owner({ vatPayer: true });
    const vatRows = [{ rate: 21, base: 221959, vat: 46611 }];
    expect(await save(owner, { totalGross: 268570, vatRows })).toMatchObject({
      vatRows,
      vat: 46611,
    });
    expect(await save(owner, { totalGross: -268570, vatRows })).toMatchObject({ vat: -46611 });
    expect((await owner.call(routes.summary)).totalCzk).toBe(0);
    await expect(save(owner, { totalGross: 100, vatRows })).rejects.toMatchObject({
      body: { fields: { vatRows: 'expense_vat_too_large' } },
    });
  });

  test('a foreign expense takes the bank’s rate unless it brings one', async () => {
    const owner = await server.owner();
    const { fxRate, totalCzk } = await save(owner, { currency: 'EUR', totalGross: 10000 });
    expect(totalCzk).toBe(Math.round(Number(fxRate) * 10000));
    expect((await save(owner, { currency: 'EUR', totalGross: 10000, fxRate: '25' })).totalCzk).toBe(
      250000,
    );
    await expect(save(owner, { currency: 'XXX' })).rejects.toMatchObject({
      body: { fields: { fxRate: 'expense_rate_unknown' } },
    });
  });

  test('an expense saved before the bank’s list is out gets that day’s rate later', async () => {
    const { system: bank } = await server.standIn(cnb);
    bank.fixed.set('2026-04-14', { EUR: 24 }).set('2026-04-15', { EUR: 25 });
    await server.travel(new Date('2026-04-15T07:00:00Z'));
    const owner = await server.owner();
    const euros = { date: '2026-04-15', currency: 'EUR', totalGross: 10000 };
    const early = await save(owner, euros);
    const own = await save(owner, { ...euros, fxRate: '24' });
    await owner.call(routes.correct, {
      params: { id: early.id },
      body: { ...early, description: 'Hosting' },
    });
    const crownsAfterJob = async () => {
      await settleExpenseRates.run(server.platform);
      const both = await Promise.all(
        [early, own].map(({ id }) => owner.call(routes.get, { params: { id } })),
      );
      return both.map(one => one.totalCzk);
    };
    expect(await crownsAfterJob()).toEqual([240000, 240000]);
    await server.travel(new Date('2026-04-15T13:00:00Z'));
    expect(await crownsAfterJob()).toEqual([250000, 240000]);
  });

  test('a supplier’s category is remembered, and the same purchase is pointed out', async () => {
    const owner = await server.owner();
    const first = await read(owner, receiptPdf);
    const { id } = await save(owner, { ...first.fields, category: 'marketing' });
    expect(await read(owner, receiptPdf)).toMatchObject({
      fields: { category: 'marketing' },
      duplicates: [{ id }],
    });
    expect((await save(owner, { supplierName: 'PAPIRNICTVI SOJKA' })).category).toBe('marketing');

    const twins = async query =>
      (
        await owner.call(routes.hints, {
          query: { date: '2026-03-05', totalGross: 48400, ...query },
        })
      ).duplicates.length;
    expect(await twins({})).toBe(1);
    expect(await twins({ supplierName: 'Sojka' })).toBe(1);
    expect(await twins({ supplierName: 'Taxi Vltava' })).toBe(0);
    expect(await twins({ supplierName: 'Sojka', number: '26-0418' })).toBe(0);
    expect(await twins({ exceptId: id })).toBe(0);
  });

  test('a correction needs the newest version; a voided expense leaves every sum and stays on record', async () => {
    const owner = await server.owner();
    const expense = await save(owner, { fileId: await upload(owner, receiptPdf) });
    const params = { id: expense.id };
    const corrected = await owner.call(routes.correct, {
      params,
      body: { ...expense, totalGross: 5000, fileId: null },
    });
    expect(corrected).toMatchObject({ totalCzk: 5000, version: 2, fileId: expense.fileId });
    expect((await owner.refusal(routes.correct, { params, body: expense })).code).toBe(
      'stale_version',
    );

    const voided = await owner.call(routes.void, { params });
    expect(await owner.call(routes.void, { params })).toEqual(voided);
    expect((await owner.refusal(routes.correct, { params, body: voided })).code).toBe(
      'expense_voided',
    );
    expect([await listed(owner), (await owner.call(routes.summary)).count]).toEqual([[], 0]);
    expect(await listed(owner, { state: 'voided' })).toEqual([voided]);
  });

  test('the list pages, searches and sums', async () => {
    const owner = await server.owner();
    await save(owner, { supplierName: 'Žďárský 100%', category: 'goods', paidDate: '2026-03-05' });
    await save(owner, { description: 'Taxi', totalGross: 35000 });
    await save(owner, { description: 'Taxi', totalGross: 20000, date: '2026-02-28' });
    const totals = async query => (await listed(owner, query)).map(one => one.totalGross).sort();
    expect(await totals({ search: 'zdarsky' })).toEqual([121000]);
    expect(await totals({ search: '1 210,00' })).toEqual([121000]);
    expect(await totals({ from: '2026-03-01', state: 'unpaid' })).toEqual([35000]);
    const first = await owner.call(routes.list, { query: { limit: 2 } });
    expect(await totals({ cursor: first.nextCursor })).toEqual([20000]);
    expect(await owner.call(routes.summary)).toEqual({
      count: 3,
      totalCzk: 176000,
      unpaidCzk: 55000,
      categories: [
        { category: 'goods', totalCzk: 121000 },
        { category: 'travel', totalCzk: 55000 },
      ],
    });
  });
});
