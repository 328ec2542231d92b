import { randomUUID } from 'node:crypto';
import { companyRoutes } from '@haler/contract/companies';
import { customerRoutes } from '@haler/contract/customers';
import { documentRoutes as routes } from '@haler/contract/documents';
import { todoRoutes } from '@haler/contract/todos';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';
import {
  findOpenBySymbols,
  importDocuments,
  readIssued,
  readPayments,
  recordPayment,
  recordPayments,
} from '.';
import { cnb } from '../../outside/cnb';
import { on } from '../../platform';
import { TEST_IBAN, startTestServer } from '../../testing';
import { openBooks } from '../../testing/books';
import { documentPaid } from './events';
import { documents } from './tables';
import { verifyDocuments } from './verify';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.travel('2027-01-06'));

const paidEvents = [];
server.platform.areas = [
  ...server.platform.areas,
  { listeners: [on(documentPaid, (_, event) => void paidEvents.push(event))] },
];
const causesOf = ({ id }) =>
  paidEvents.filter(event => event.document.id === id).map(event => event.cause);

// Whatever a test did, the books must still add up.
const opened = [];
afterEach(async () => {
  for (const scope of opened.splice(0)) expect(await verifyDocuments(scope)).toEqual([]);
});

async function start(company = {}, customer = {}) {
  const owner = await server.owner(company);
  opened.push(await owner.scope());
  return { owner, ...(await openBooks(owner, customer)) };
}
const line = (unitPrice, more = {}) => ({ text: 'Work', unitPrice, ...more });
const net = (...lines) => ({ priceMode: 'net', lines });
const codes = document => document.review.problems.map(problem => problem.code);
const YEAR = { from: '2027-01-01', to: '2027-12-31' };

async function all(batches) {
  const rows = [];
  for await (const batch of batches) rows.push(...batch);
  return rows;
}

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

describe('payments', () => {
  test('part, overdue, rest and undo; the QR code asks for what is owed', async () => {
    const { owner, issued, pay, get, on } = await start();
    const invoice = await issued();
    const id = randomUUID();
    await pay(invoice, { id, amount: 500000 });
    const part = await pay(invoice, { id, amount: 500000 });
    expect([part.state, part.owed, part.qrPayload]).toEqual([
      'partPaid',
      740000,
      expect.stringContaining('AM:7400.00'),
    ]);
    await server.travel('2027-01-21');
    expect(await get(invoice)).toMatchObject({
      state: 'overdue',
      qrPayload: expect.not.stringContaining('DT:'),
    });
    expect(await pay(invoice)).toMatchObject({ state: 'paid', qrPayload: null });
    expect(await owner.refusal(routes.recordPayment, on(invoice))).toMatchObject({
      code: 'nothing_owed',
    });
    expect(causesOf(invoice)).toEqual(['payment']);
    const undo = { params: { documentId: invoice.id, paymentId: id } };
    await owner.call(routes.undoPayment, undo);
    expect(await owner.call(routes.undoPayment, undo)).toMatchObject({
      state: 'overdue',
      owed: 500000,
    });
  });

  test('crowns can settle a euro invoice, and are kept as they arrived', async () => {
    const { issued, pay } = await start();
    const invoice = await issued({ currency: 'EUR', fxRate: '24.5', lines: [line(100000)] });
    const paid = await pay(invoice, { received: { amount: 2430000, currency: 'CZK' } });
    expect(paid).toMatchObject({
      state: 'paid',
      overpaid: 0,
      payments: [{ amount: 100000, receivedAmount: 2430000, receivedCurrency: 'CZK' }],
    });
  });

  test('only a small difference is written off, and it is never owed back', async () => {
    const { owner, issued, issue, pay, get, on } = await start();
    const invoice = await issued();
    expect(
      await owner.refusal(routes.recordPayment, { ...on(invoice), body: { kind: 'writeOff' } }),
    ).toMatchObject({ code: 'write_off_too_large' });
    await pay(invoice, { amount: 1239000 });
    expect(await pay(invoice, { kind: 'writeOff' })).toMatchObject({ state: 'paid' });
    expect(causesOf(invoice)).toEqual(['writeOff']);
    await issue(await owner.call(routes.credit, on(invoice)));
    expect(await get(invoice)).toMatchObject({ state: 'cancelled', overpaid: 1239000 });
  });

  test('a bank’s payments are booked together, and an overpayment is flagged until refunded', async () => {
    const { owner, issued, pay, get } = await start();
    const invoice = await issued({ variableSymbol: '0042' });
    const scope = await owner.scope();
    expect(await findOpenBySymbols(scope, ['000042', '0', '7'])).toMatchObject([
      { id: invoice.id },
    ]);
    await recordPayments(
      scope,
      [1000000, 240000, 5000].map(amount => ({ documentId: invoice.id, amount, source: 'bank' })),
    );
    expect([(await get(invoice)).overpaid, causesOf(invoice)]).toEqual([5000, ['payment']]);
    expect((await owner.call(todoRoutes.list)).items.map(todo => todo.link)).toContain(
      `/documents/${invoice.id}`,
    );
    expect(await pay(invoice, { kind: 'refund' })).toMatchObject({ state: 'paid', overpaid: 0 });
    expect(await findOpenBySymbols(scope, ['42'])).toEqual([]);
  });

  test('a cash receipt is rounded to crowns and paid at once, with no thank-you', async () => {
    const { issued } = await start({ vatPayer: true });
    const receipt = await issued({
      type: 'cashReceipt',
      customerId: null,
      ...net(line(150000, { qty: '1.5' })),
    });
    expect(receipt).toMatchObject({
      state: 'paid',
      totalGross: 272300,
      totalNet: 225000,
      qrPayload: null,
      payments: [{ amount: 272300, inPerson: true, canUndo: false }],
    });
    expect(causesOf(receipt)).toEqual([]);
  });
});

describe('corrections and advances', () => {
  test('credit notes take the original’s terms, cannot pass it, and cancel it when full', async () => {
    const { owner, issued, issue, draft, get, on } = await start({ vatPayer: true });
    const invoice = await issued({
      currency: 'EUR',
      fxRate: '24.335',
      ...net(line(1003), line(1003), line(1003)),
    });
    const part = await issued({
      type: 'credit',
      relatedDocId: invoice.id,
      lines: [line(1003)],
      reason: 'Discount',
    });
    expect(part).toMatchObject({
      currency: 'EUR',
      totalGross: -1214,
      owed: 0,
      overpaid: 0,
      frozen: { original: { number: '20270001' }, exchangeRate: { rate: '24.335' } },
    });
    expect(await get(invoice)).toMatchObject({ state: 'issued', owed: 2427 });
    expect(
      codes(await draft({ type: 'credit', relatedDocId: invoice.id, lines: [line(2007)] })),
    ).toContain('credit_too_large');
    await issue(await owner.call(routes.credit, { ...on(invoice), body: { reason: 'Withdrawn' } }));
    expect(await get(invoice)).toMatchObject({
      state: 'cancelled',
      owed: 0,
      overpaid: 0,
      credited: 3641,
    });
    expect(await owner.refusal(routes.credit, on(invoice))).toMatchObject({
      code: 'document_action_unavailable',
    });
    expect((await owner.call(routes.summary)).invoiced).toMatchObject([
      { currency: 'EUR', amount: 0 },
    ]);
  });

  test('an amount to credit is read in the price mode that it was given in', async () => {
    const { issued } = await start({ vatPayer: true });
    const { id } = await issued(net(line(500000)));
    const credit = await issued({
      type: 'credit',
      relatedDocId: id,
      priceMode: 'gross',
      lines: [line(121000)],
    });
    expect([credit.totalNet, credit.totalGross]).toEqual([-100000, -121000]);
  });

  test('a duplicate keeps the time to pay, and nothing else of the occasion', async () => {
    const { owner, issued, on } = await start();
    const invoice = await issued({
      issueDate: '2026-12-01',
      dueDate: '2026-12-31',
      variableSymbol: '7',
    });
    expect(await owner.call(routes.duplicate, on(invoice))).toMatchObject({
      number: null,
      issueDate: '2027-01-06',
      dueDate: '2027-02-05',
      variableSymbol: null,
    });
  });

  test('a corrected copy takes over what was paid, which stays one income', async () => {
    const { owner, issued, issue, pay, get, on } = await start();
    const wrong = await issued({ taxableDate: '2027-01-04' });
    await pay(wrong);
    const body = { id: randomUUID(), reason: 'Wrong text' };
    await owner.call(routes.correct, { ...on(wrong), body });
    const copy = await issue(await owner.call(routes.correct, { ...on(wrong), body }));
    expect(copy).toMatchObject({ number: '20270002', state: 'paid', taxableDate: '2027-01-04' });
    expect(await get(wrong)).toMatchObject({ state: 'cancelled', overpaid: 0 });
    const received = await all(readPayments(await owner.scope(), YEAR));
    expect(received.reduce((sum, { payment }) => sum + payment.receivedAmount, 0)).toBe(1240000);
  });

  test('quote, advance, its tax document and the final invoice tax the job once', async () => {
    const { owner, issued, issue, pay, get, on } = await start({ vatPayer: true });
    const quote = await issued({ type: 'quote', ...net(line(10000000)) });
    const advance = await issue(
      await owner.call(routes.convert, { ...on(quote), body: { to: 'advance', percent: 70 } }),
    );
    expect(advance).toMatchObject({ number: 'ZF1270001', owed: 8470000, taxableDate: null });
    await server.travel('2027-03-10');
    const paid = await pay(advance);
    const taxDraft = paid.related.find(one => one.type === 'paymentTax');
    expect((await owner.call(todoRoutes.list)).items).toContainEqual(
      expect.objectContaining({ link: `/documents/${taxDraft.id}`, dueDate: '2027-03-25' }),
    );

    await server.travel('2027-06-15');
    const final = await owner.call(routes.convert, { ...on(advance), body: { to: 'invoice' } });
    const second = await owner.call(routes.convert, { ...on(quote), body: { to: 'invoice' } });
    expect(codes(final)).toContain('payment_tax_pending');
    expect(await issue(taxDraft)).toMatchObject({
      taxableDate: '2027-03-10',
      totalNet: 7000000,
      totalVat: 1470000,
      owed: 0,
    });
    expect(
      await owner.refusal(routes.undoPayment, {
        params: { documentId: advance.id, paymentId: paid.payments[0].id },
      }),
    ).toMatchObject({ code: 'payment_locked' });
    expect(await issue(final)).toMatchObject({ totalGross: 12100000, owed: 3630000 });
    expect(codes(await get(second))).toContain('advance_unusable');

    const taxed = await all(readIssued(await owner.scope(), { ...YEAR, by: 'taxableDate' }));
    expect(taxed.map(one => one.frozen.totals.dueRates)).toEqual([
      [{ rate: 21, base: 7000000, vat: 1470000 }],
      [{ rate: 21, base: 3000000, vat: 630000 }],
    ]);
  });

  test('within one month the final invoice alone covers the payment', async () => {
    const { owner, issued, issue, pay, get, on } = await start({ vatPayer: true });
    const advance = await issued({
      type: 'advance',
      ...net(line(100000), line(100000, { vatRate: 12 })),
    });
    const taxDraft = await get((await pay(advance, { amount: 100001 })).related[0]);
    expect([taxDraft.totalGross, taxDraft.frozen.totals.rates.map(one => one.rate)]).toEqual([
      100001,
      [21, 12],
    ]);
    const final = await issue(
      await owner.call(routes.convert, { ...on(advance), body: { to: 'invoice' } }),
    );
    expect([final.owed, final.frozen.totals.dueRates]).toEqual([132999, final.frozen.totals.rates]);
    expect(await owner.call(routes.summary)).toMatchObject({
      drafts: 0,
      unpaid: [{ amount: 132999, count: 1 }],
    });
  });

  test('a quote is cancelled, and an invoice is not', async () => {
    const { owner, issued, on } = await start();
    expect(await owner.call(routes.cancel, on(await issued({ type: 'quote' })))).toMatchObject({
      state: 'cancelled',
    });
    expect(await owner.refusal(routes.cancel, on(await issued()))).toMatchObject({
      code: 'document_action_unavailable',
    });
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
