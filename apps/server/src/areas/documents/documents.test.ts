import { randomUUID } from 'node:crypto';
import { companyRoutes } from '@haler/contract/companies';
import { customerRoutes } from '@haler/contract/customers';
import { documentRoutes as routes } from '@haler/contract/documents';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { importDocuments, recordPayment } from '.';
import { cnb } from '../../outside/cnb';
import { TEST_IBAN } from '../../testing';
import { documents } from './tables';
import { YEAR, codes, line, net, startDocumentTests } from './testing';
import { verifyDocuments } from './verify';

const { server, start, opened } = await startDocumentTests();

describe('drafts and issuing', () => {
  test('a draft has no number; issuing gives one, a symbol, a QR code and a stored PDF', async () => {
    const { owner, draft, issue, on } = await start({ vatPayer: true });
    const made = await draft();
    expect(made).toMatchObject({
      state: 'draft',
      number: null,
      totalGross: 1240000,
      totalVat: 215207,
      dueDate: '2027-01-20',
    });
    expect((await owner.call(routes.pdf, on(made))).subarray(0, 4).toString()).toBe('%PDF');
    const invoice = await issue(made);
    expect(invoice).toMatchObject({
      state: 'issued',
      number: '20270001',
      variableSymbol: '20270001',
      owed: 1240000,
      review: null,
    });
    expect(invoice.qrPayload).toBe(
      `SPD*1.0*ACC:${TEST_IBAN}*AM:12400.00*CC:CZK*DT:20270120*MSG:FAKTURA 20270001*X-VS:20270001`,
    );
    expect(invoice.history.map(entry => [entry.kind, entry.by])).toEqual([
      ['issued', owner.user.email],
      ['created', owner.user.email],
    ]);
  });

  test('twenty drafts issued at once, each twice, get twenty numbers; a refused one uses none', async () => {
    const { owner, draft, issue, on } = await start();
    await owner.call(routes.saveSeries, {
      params: { type: 'invoice' },
      body: { format: '{YYYY}{NNNN}', nextCounter: 8 },
    });
    const refusal = await owner.refusal(routes.issue, on(await draft({ customerId: null })));
    expect(refusal).toMatchObject({
      status: 422,
      code: 'cannot_issue',
      message: 'Choose a customer.',
    });
    const drafts = await Promise.all(Array.from({ length: 20 }, () => draft()));
    const issued = await Promise.all([...drafts, ...drafts].map(issue));
    expect([...new Set(issued.map(one => one.number))].sort()).toEqual(
      drafts.map((_, at) => String(20270008 + at)),
    );
  });

  test('each year of the issue date has its own counter, and today is Prague’s', async () => {
    const { draft, issue, issued } = await start();
    const dates = ['2026-12-30', '2027-01-04', '2027-01-04', '2026-12-31'];
    const numbers = [];
    for (const issueDate of dates) numbers.push((await issued({ issueDate })).number);
    expect(numbers).toEqual(['20260001', '20270001', '20270002', '20260002']);
    const old = await draft();
    await server.travel(new Date('2027-01-31T23:30:00Z'));
    expect(await issue(old)).toMatchObject({ issueDate: '2027-02-01', dueDate: '2027-02-15' });
  });

  test('a create can be repeated, and a stale edit or issue is refused', async () => {
    const { owner, draft, on } = await start();
    const id = randomUUID();
    const [first] = await Promise.all([
      draft({ id, dueDate: '2027-03-15' }),
      draft({ id, dueDate: '2027-03-15' }),
    ]);
    const body = { ...first.content, note: 'Thanks', version: 1 };
    expect(await owner.call(routes.update, { ...on(first), body })).toMatchObject({
      version: 2,
      dueDate: '2027-03-15',
    });
    expect(await owner.refusal(routes.update, { ...on(first), body })).toMatchObject({
      status: 409,
      code: 'stale_version',
    });
    expect(await owner.refusal(routes.issue, { ...on(first), body: { version: 1 } })).toMatchObject(
      { code: 'stale_version' },
    );
    await owner.call(routes.discard, on(first));
    expect(await owner.call(routes.summary)).toMatchObject({ count: 0 });
  });

  test('an issued document keeps its details, and the database guards them', async () => {
    const { owner, customer, issued, draft, get, on } = await start();
    const invoice = await issued();
    const pdf = await owner.call(routes.pdf, on(invoice));
    const params = { customerId: customer.id };
    await owner.call(customerRoutes.update, { params, body: { version: 1, name: 'Renamed' } });
    await owner.call(companyRoutes.update, {
      body: {
        version: 1,
        dic: 'CZ12345679',
        vatHistory: [{ from: '2020-01-01', status: 'payer' }],
      },
    });
    expect((await get(invoice)).frozen).toEqual(invoice.frozen);
    expect((await owner.call(routes.pdf, on(invoice))).equals(pdf)).toBe(true);
    expect(await owner.refusal(routes.discard, on(invoice))).toMatchObject({
      code: 'document_issued',
    });
    expect(await owner.refusal(customerRoutes.remove, { params })).toMatchObject({
      code: 'customer_in_use',
    });
    const row = eq(documents.id, invoice.id);
    await expect(
      server.platform.db.unrestricted(tx => tx.update(documents).set({ totalGross: 1 }).where(row)),
    ).rejects.toThrow();
    await expect(
      server.platform.db.unrestricted(tx => tx.delete(documents).where(row)),
    ).rejects.toThrow();

    const other = await owner.call(customerRoutes.create, { body: { name: 'Short-lived' } });
    const orphan = await draft({ customerId: other.id });
    await owner.call(customerRoutes.remove, { params: { customerId: other.id } });
    expect(codes(await get(orphan))).toContain('customer_missing');
    await server.platform.db.query('delete from companies where id = $1', [owner.companyId]);
    expect(await server.platform.db.unrestricted(tx => tx.$count(documents, row))).toBe(0);
  });

  test('a non-payer never charges VAT, whatever the draft says', async () => {
    const { issued } = await start();
    const invoice = await issued({ ...net(line(100000, { vatRate: 21 })), treatment: 'domestic' });
    expect([invoice.totalGross, invoice.totalVat, invoice.frozen.treatment]).toEqual([
      100000,
      0,
      'nonPayer',
    ]);
  });

  test('Basic stops at ten invoices a month, also in a race, and never stops a credit note', async () => {
    const { owner, draft, issue, get, on } = await start({ plan: 'basic' });
    const drafts = await Promise.all(
      Array.from({ length: 14 }, () => draft({ issueDate: '2026-12-20' })),
    );
    const answers = await Promise.all(drafts.map(one => owner.send(routes.issue, on(one))));
    expect(answers.filter(answer => answer.ok)).toHaveLength(10);
    const kept = drafts[answers.findIndex(answer => answer.status === 402)];
    expect(await get(kept)).toMatchObject({ state: 'draft' });
    const credit = await owner.call(
      routes.credit,
      on(drafts[answers.findIndex(answer => answer.ok)]),
    );
    expect((await issue(credit)).number).toBe('OD3270001');
    await server.travel('2027-02-01');
    expect((await issue(kept)).number).toBe('20260011');
  });

  test('euros take ČNB’s rate and an EPC code; without a rate nothing is issued', async () => {
    const address = { street: 'Weg 1', city: 'Dresden', postalCode: '01067', country: 'DE' };
    const { owner, issued, draft, on } = await start(
      { vatPayer: true },
      { address, dic: 'DE123456789' },
    );
    const { frozen, qrPayload } = await issued({ currency: 'EUR', taxableDate: '2027-01-03' });
    expect(frozen).toMatchObject({
      treatment: 'euService',
      exchangeRate: { date: '2026-12-31' },
      totals: { vat: 0 },
    });
    expect(qrPayload).toMatch(/^BCD\n002\n.*EUR12400.00/s);
    const unknown = await draft({ currency: 'XXA' });
    expect(await owner.refusal(routes.issue, on(unknown))).toMatchObject({
      values: { problem: 'exchange_rate_missing' },
    });
    expect((await issued({ currency: 'XXA', fxRate: '2.5' })).frozen.totals.czk.net).toBe(3100000);
    expect((await server.standIn(cnb)).calls.length).toBeGreaterThan(0);
  });

  test('series may not share symbols, nor move once they have begun', async () => {
    const { owner, issued } = await start();
    const save = (type, body) => ({ params: { type }, body });
    expect(
      await owner.refusal(routes.saveSeries, save('advance', { format: 'Z{YYYY}{NNNN}' })),
    ).toMatchObject({ code: 'series_clash' });
    expect(
      (await owner.refusal(routes.saveSeries, save('invoice', { format: '{NNN}' }))).fields,
    ).toEqual({ format: 'series_needs_year' });
    await issued();
    expect(
      (
        await owner.refusal(
          routes.saveSeries,
          save('invoice', { format: '{YYYY}{NNNN}', nextCounter: 9 }),
        )
      ).fields,
    ).toEqual({ nextCounter: 'series_started' });
    await owner.call(
      routes.saveSeries,
      save('invoice', { format: 'FV-{NNN}', yearlyReset: false }),
    );
    expect(await issued()).toMatchObject({ number: 'FV-002', variableSymbol: '002' });
  });

  test('another company’s ids are unknown, in a body too; an accountant gets no actions', async () => {
    const [ours, theirs] = [await start(), await start()];
    const invoice = await theirs.issued();
    for (const body of [
      { customerId: theirs.customer.id },
      { type: 'credit', relatedDocId: invoice.id },
      { id: invoice.id },
    ]) {
      expect(await ours.owner.refusal(routes.create, { body })).toMatchObject({ status: 404 });
    }
    for (const route of [routes.duplicate, routes.credit, routes.pdf, routes.recordPayment]) {
      expect(await ours.owner.refusal(route, ours.on(invoice))).toMatchObject({ status: 404 });
    }
    const accountant = await server.join(theirs.owner, 'accountant');
    expect((await accountant.call(routes.get, ours.on(invoice))).actions).toEqual([]);
  });
});

describe('imports and lists', () => {
  const source = (number, more = {}) => ({
    number,
    issueDate: '2027-01-04',
    lines: [line(100000)],
    ...more,
  });

  test('imports keep their totals, repeat harmlessly, and the series goes on after them', async () => {
    const { owner, customer, issued, get } = await start({ plan: 'basic' });
    await issued();
    const sources = [
      source('OD-1', { type: 'credit', originalNumber: '20270004' }),
      source('20270004', { customerId: customer.id }),
      source('20270009', {
        paid: { date: '2027-01-05' },
        totals: {
          rates: [{ rate: 21, base: 100000, vat: 21001 }],
          net: 100000,
          vat: 21001,
          rounding: -1,
        },
      }),
      source('20270005', { cancelled: true }),
    ];
    const [credited, paid] = await importDocuments(await owner.scope(), sources);
    expect(await importDocuments(await owner.scope(), sources)).toEqual([]);
    expect(await get(paid)).toMatchObject({
      state: 'paid',
      totalGross: 121000,
      totalVat: 21001,
      imported: true,
    });
    expect(await get(credited)).toMatchObject({ state: 'cancelled', owed: 0 });
    expect((await owner.call(routes.summary)).invoiced[0].amount).toBe(1361000);
    expect((await issued()).number).toBe('20270010');
  });

  test('a new company continues in the imported format', async () => {
    const { owner, issued } = await start();
    await importDocuments(await owner.scope(), [
      source('FV-2027/031'),
      source('FV-2026/250', { issueDate: '2026-12-01' }),
    ]);
    expect((await issued()).number).toBe('FV-2027/032');
  });

  test('an imported number is never given again, and the next one is known beforehand', async () => {
    const { owner, issued } = await start();
    const next = async () =>
      (await owner.call(routes.listSeries)).items.map(one => [one.type, one.nextNumber]);
    await issued();
    const [, credit] = await importDocuments(await owner.scope(), [
      source('FV2027003'),
      source('20270002', { type: 'credit', originalNumber: 'FV2025090' }),
    ]);
    expect(credit.frozen).toMatchObject({ original: null, originalNumber: 'FV2025090' });
    expect(Object.fromEntries(await next())).toMatchObject({
      invoice: '20270003',
      credit: 'OD3270001',
    });
    await owner.call(routes.saveSeries, {
      params: { type: 'invoice' },
      body: { format: 'FV{YYYY}{NNN}', yearlyReset: true },
    });
    expect((await issued()).number).toBe('FV2027002');
    expect(Object.fromEntries(await next()).invoice).toBe('FV2027004');
    expect((await issued()).number).toBe('FV2027004');
  });

  test('search ignores diacritics, combines with filters, and pages', async () => {
    const { owner, customer, draft, issued } = await start({}, { name: 'Žďárský Ťuhýk s.r.o.' });
    const scope = await owner.scope();
    const stored = await importDocuments(
      scope,
      Array.from({ length: 60 }, (_, at) =>
        source(String(20270001 + at), {
          customerId: at % 2 ? customer.id : null,
          dueDate: '2027-01-05',
          lines: [line(1000, { text: at % 3 ? 'Překlad smlouvy' : 'Переклад' })],
        }),
      ),
    );
    await recordPayment(scope, { documentId: stored[59].id });
    const edited = await draft({ lines: [line(1, { text: 'Old words' })] });
    await owner.call(routes.update, {
      params: { documentId: edited.id },
      body: { version: 1, lines: [line(1, { text: 'New words' })] },
    });

    async function find(query) {
      const numbers = [];
      for (let cursor; cursor !== null;) {
        const page = await owner.call(routes.list, { query: { ...query, limit: 7, cursor } });
        numbers.push(...page.items.map(item => item.number));
        cursor = page.nextCursor;
      }
      return numbers;
    }
    const numbers = wanted =>
      stored
        .filter((_, at) => wanted(at))
        .map(one => one.number)
        .reverse();
    expect(await find({ q: 'ZDAR' })).toEqual(numbers(at => at % 2));
    expect(await find({ q: 'tuhyk preklad', state: 'overdue' })).toEqual(
      numbers(at => at % 2 && at % 3 && at < 59),
    );
    expect(await find({ q: 'перекл' })).toEqual(numbers(at => at % 3 === 0));
    expect(await find({ q: '2027' })).toEqual(numbers(() => true));
    expect([
      await find({ q: 'old' }),
      await find({ q: 'new' }),
      await find({ q: '20270042 %' }),
    ]).toEqual([[], [null], ['20270042']]);
    expect([await find({ state: 'paid' }), await find({ from: '2027-01-05' })]).toEqual([
      ['20270060'],
      [null],
    ]);

    const summary = await owner.call(routes.summary, { query: YEAR });
    expect(summary).toMatchObject({
      count: 61,
      drafts: 1,
      overdue: [{ amount: 59000, count: 59 }],
      paid: [{ amount: 1000 }],
    });
    expect(await owner.call(routes.summary, { query: { from: '2027-01-02' } })).toEqual(summary);
    await issued({ lines: [line(5000, { text: 'Překlad smlouvy', unit: 'NS' })] });
    expect((await owner.call(routes.suggestLines, { query: { q: 'smlo' } })).items).toMatchObject([
      { unitPrice: 5000, unit: 'NS' },
    ]);
  });
});

test('verifying finds a gap, a wrong balance and wrong sums', async () => {
  const { owner, issued, pay } = await start();
  await pay(await issued(), { amount: 100 });
  for (const change of [
    'document_counters set given = 2',
    'payments set amount = 1, received_amount = 1',
    'documents set balance = 5',
  ]) {
    await server.platform.db.query(`update ${change} where company_id = $1`, [owner.companyId]);
  }
  expect(await verifyDocuments(opened.pop())).toEqual([
    'the invoice series has a gap: 2 numbers were given, and 1 documents have them',
    'invoice 20270001: what it shows as paid is not the sum of its payments',
    'the kept sums of open documents in CZK differ from the documents',
    'the kept sum of CZK received differs from the payments',
    'invoice 20270001: its balance or state does not follow from what was paid and credited',
  ]);
});
