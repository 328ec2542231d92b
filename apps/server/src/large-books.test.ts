// Every figure that is kept, indexed or read in parts, against the plain way of getting it.
import { readFileSync } from 'node:fs';
import { accountantRoutes } from '@haler/contract/accountant';
import { companyRoutes } from '@haler/contract/companies';
import { customerRoutes } from '@haler/contract/customers';
import { deliveryRoutes } from '@haler/contract/delivery';
import { documentRoutes } from '@haler/contract/documents';
import { expenseFields, expenseRoutes } from '@haler/contract/expenses';
import { ledgerRoutes } from '@haler/contract/ledger';
import { overviewRoutes } from '@haler/contract/overview';
import { addDays, foldedWords, monthOf, scale, sumBy, yearPeriod } from '@haler/core';
import { vatStatusOn } from '@haler/core/companies';
import { EXPENSE_CATEGORIES, PURCHASE_TREATMENTS, expenseFigures } from '@haler/core/expenses';
import { line } from '@haler/core/ledger';
import { saleEntry } from '@haler/core/taxes';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createCustomer } from './areas/customers';
import { deliverMail } from './areas/delivery/deliver';
import {
  byCurrency,
  importDocuments,
  moneyReceived,
  readIssued,
  readPayments,
  summarizeDocuments,
  vatInPayment,
} from './areas/documents';
import {
  correctExpense,
  readExpenses,
  saveExpense,
  summarizeExpenses,
  voidExpense,
} from './areas/expenses';
import { expenses } from './areas/expenses/tables';
import { tallyExpenses } from './areas/expenses/tally';
import { toColumns } from './areas/expenses/to-columns';
import { verifyExpenses } from './areas/expenses/verify';
import { changeBooks } from './areas/ledger/books';
import { catchUp } from './areas/ledger/catch-up';
import { getRate } from './areas/rates';
import { readVatEntries } from './areas/taxes';
import { readReceipts } from './areas/taxes/books/income';
import { readCrossBorder } from './areas/taxes/books/vat';
import { analyzeGrownTables } from './platform';
import { startTestServer } from './testing';
import { openBooks } from './testing/books';

const server = await startTestServer({ REQUESTS_PER_MINUTE: '1000000' });
await server.travel('2026-12-20');
afterAll(() => server.close());

const YEAR = yearPeriod(2026);
const times = (count, make) => Array.from({ length: count }, (_, at) => make(at));
const anyDay = fc.integer({ min: 0, max: 350 }).map(days => addDays(YEAR.from, days));
const anyEnd = fc.option(fc.oneof(anyDay, fc.constantFrom('2026-03-01', '2026-05-31')), {
  nil: undefined,
});
const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { numRuns, seed: 14 });
const within = (day, { from, to }) => day >= (from ?? day) && day <= (to ?? day);

async function all(batches) {
  const rows = [];
  for await (const batch of batches) rows.push(...batch);
  return rows;
}

async function everyPage(user, route, query) {
  const items = [];
  for (let cursor; cursor !== null;) {
    const page = await user.call(route, { query: { ...query, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

describe('expenses', () => {
  const anyExpense = fc
    .record({
      date: anyDay,
      paidDate: fc.option(anyDay),
      category: fc.constantFrom(...EXPENSE_CATEGORIES.slice(0, 3)),
      totalGross: fc.integer({ min: -500_000, max: 5_000_000 }).filter(one => Math.abs(one) > 100),
      fxRate: fc.constantFrom(null, '24.345', '0.165'),
      vatTreatment: fc.constantFrom(...PURCHASE_TREATMENTS, 'domestic'),
      reverseChargeRate: fc.constantFrom(21, 12, 5.5),
      claimVat: fc.boolean(),
      privatePercent: fc.constantFrom(0, 0, 33, 50, 100),
    })
    .map(one =>
      expenseFields.parse({
        ...one,
        currency: one.fxRate ? 'EUR' : 'CZK',
        vatRows: [21, 12, 0].map(rate => ({
          rate,
          base: scale(one.totalGross, 1, 4),
          vat: scale(one.totalGross, rate + 1, 400),
        })),
      }),
    );

  test('kept sums equal the plain ones after any changes, and so do those of the migration', async () => {
    const owner = await server.owner({ vatPayer: true });
    const scope = await owner.scope();
    const vatHistory = [
      { from: '2026-03-01', status: 'identified' },
      { from: '2026-07-15', status: 'payer' },
    ];
    const saved = [];
    for (const [at, fields] of sample(anyExpense, 150).entries()) {
      if (at < 120) saved.push(await saveExpense(scope, fields));
      else if (at % 3) await correctExpense(scope, saved[at - 120].id, { ...fields, version: 1 });
      else await voidExpense(scope, saved[at - 120].id);
    }
    await owner.call(companyRoutes.update, { body: { version: 1, vatHistory } });
    const standing = await everyPage(owner, expenseRoutes.list, { limit: 100 });

    const filters = fc.record({
      from: anyEnd,
      to: anyEnd,
      state: fc.constantFrom(undefined, 'unpaid'),
      category: fc.constantFrom(undefined, 'goods'),
    });
    for (const filter of sample(filters, 40)) {
      const wanted = standing.filter(
        one =>
          within(one.date, filter) &&
          !(filter.state && one.paidDate) &&
          one.category === (filter.category ?? one.category),
      );
      const totalOf = fits => sumBy(wanted.filter(fits), one => one.totalCzk);
      expect(await summarizeExpenses(scope, filter)).toEqual({
        count: wanted.length,
        totalCzk: totalOf(() => true),
        unpaidCzk: totalOf(one => !one.paidDate),
        categories: [...new Set(wanted.map(one => one.category))]
          .map(category => ({ category, totalCzk: totalOf(one => one.category === category) }))
          .sort((a, b) => b.totalCzk - a.totalCzk),
      });
    }
    expect(await summarizeExpenses(scope, { state: 'voided' })).toMatchObject({ count: 10 });
    for (const { month, expenses: shown } of (await owner.call(overviewRoutes.get)).chart) {
      const own = standing.filter(one => monthOf(one.date) === month);
      expect(shown).toBe(
        sumBy(own, one => expenseFigures(one, vatStatusOn(vatHistory, one.date)).cost),
      );
    }

    expect(await verifyExpenses(scope)).toEqual([]);
    await server.platform.db.query('delete from expense_sums');
    expect(await verifyExpenses(scope)).toHaveLength(12);
    const migration = readFileSync(
      new URL('../migrations/0001_large_books.sql', import.meta.url),
      'utf8',
    );
    await server.platform.db.query(
      migration.slice(migration.indexOf('INSERT INTO "expense_sums"')),
    );
    expect(await verifyExpenses(scope)).toEqual([]);
  });

  test('a search finds what reading every row would, and nothing of another company', async () => {
    const [owner, other] = [await server.owner(), await server.owner()];
    const scope = await owner.scope();
    await saveExpense(await other.scope(), {
      date: YEAR.from,
      totalGross: 70_000,
      supplierName: 'Кав’ярня Žďárský',
    });
    const rows = [];
    for (let at = 0; at < 700; at++) {
      const fields = expenseFields.parse({
        date: addDays(YEAR.from, at >> 1),
        totalGross: 100 * (at + 700),
        category: 'other',
        number: `FV${1000 + at}`,
        supplierName: at < 9 ? 'Кав’ярня Žďárský' : `Papír ${at % 10}`,
      });
      const columns = await toColumns(scope, fields, { fxRate: null, awaitsRate: false });
      rows.push({ ...columns, source: 'manual', companyId: owner.companyId });
    }
    await scope.transact(async tx =>
      tallyExpenses(tx, [], await tx.insert(expenses).values(rows).returning()),
    );

    for (const search of [
      'dars',
      'ярня zd',
      'v100',
      '700',
      'papir 100',
      'ky',
      'pap fv10',
      'xylofon',
    ]) {
      const wanted = rows.filter(
        row =>
          foldedWords(search).every(word => row.searchText.includes(word)) ||
          row.totalGross === 100 * Number(search),
      );
      const found = await everyPage(owner, expenseRoutes.list, { search, limit: 8 });
      expect(found.map(one => one.number).sort(), search).toEqual(wanted.map(one => one.number));
      expect(await summarizeExpenses(scope, { search })).toMatchObject({ count: wanted.length });
    }
    expect(await readExpenses(scope, YEAR)).toHaveLength(700);

    await createCustomer(await other.scope(), { name: 'Žďárský' });
    await createCustomer(scope, { name: 'Pekárna Žďárský' });
    expect(await everyPage(owner, customerRoutes.list, { search: 'dars' })).toMatchObject([
      { name: 'Pekárna Žďárský' },
    ]);
  });
});

describe('more documents than are read at once', () => {
  let owner, scope, czech, issued, paid;

  beforeAll(async () => {
    owner = await server.owner({ vatPayer: true });
    scope = await owner.scope();
    czech = await openBooks(owner, { email: 'nord@example.com' });
    const address = {
      street: 'Musterstraße 8',
      postalCode: '01067',
      city: 'Dresden',
      country: 'DE',
    };
    const german = await createCustomer(scope, {
      name: 'Müller GmbH',
      dic: 'DE136695976',
      address,
    });
    await importDocuments(
      scope,
      times(1060, at => {
        const issueDate = addDays(YEAR.from, Math.floor(at / 3));
        return {
          issueDate,
          number: `F${at}`,
          customerId: czech.customer.id,
          ...(at % 200 === 1 && { customerId: german.id, currency: 'EUR', fxRate: '25.125' }),
          lines: [{ text: 'Work', unitPrice: 10_001 + 7 * at, vatRate: at % 2 ? 21 : 12 }],
          paid: at % 40 === 0 ? null : { date: issueDate, amount: at % 9 ? undefined : 3333 },
        };
      }),
    );
    await czech.pay(await czech.issued({ type: 'advance' }), { amount: 5000 });
    issued = await all(readIssued(scope, { ...YEAR, by: 'issueDate' }));
    paid = await all(readPayments(scope, YEAR));
  }, 120_000);

  test.runIf(server.platform.db.embedded)(
    'tables that have doubled are analysed, once',
    async () => {
      expect(await analyzeGrownTables(server.platform)).toContain('documents');
      expect(await analyzeGrownTables(server.platform)).toEqual([]);
    },
  );

  test('a search for the start of many numbers finds what reading every document would', async () => {
    const rows = await everyPage(owner, documentRoutes.list, { limit: 100 });
    const words = new Map(issued.map(one => [one.id, one.searchText]));
    for (const [q, state, limit] of [
      ['f1', undefined, 30],
      ['f3', undefined, 7],
      ['f2', 'paid', 20],
      ['f4', 'unpaid', 1],
      ['1', undefined, 100],
      ['f5 1', undefined, 10],
    ]) {
      const wanted = rows.filter(
        one =>
          q.split(' ').every(term => words.get(one.id)?.includes(` ${term}`)) &&
          (!state || (state === 'paid') === (one.state === 'paid')),
      );
      const found = await everyPage(owner, documentRoutes.list, {
        q,
        limit,
        ...(state && { state }),
      });
      expect(wanted.length).toBeGreaterThan(limit);
      expect(found.map(one => one.id)).toEqual(wanted.map(one => one.id));
    }
  });

  test('sums of any period', async () => {
    const sums = (rows, amount) =>
      byCurrency(
        rows.map(one => ({ ...one, count: 1 })),
        amount,
      );
    const amounts = list => list.map(({ currency, amount }) => [currency, amount]);
    for (const period of sample(fc.record({ from: anyEnd, to: anyEnd }), 25)) {
      const wanted = issued.filter(one => within(one.issueDate, period));
      const summary = await summarizeDocuments(scope, period);
      expect(summary).toMatchObject({
        count: wanted.length + summary.drafts,
        invoiced: sums(
          wanted.filter(one => one.isSale),
          one => one.totalGross,
        ),
        unpaid: sums(
          wanted.filter(one => one.standing === 'open'),
          one => one.balance,
        ),
      });
      const days = { from: period.from ?? YEAR.from, to: period.to ?? YEAR.to };
      for (const customerId of [undefined, czech.customer.id]) {
        const money = paid
          .filter(
            ({ payment, document }) =>
              within(payment.date, days) &&
              document.customerId === (customerId ?? document.customerId),
          )
          .map(({ payment }) => ({ ...payment, currency: payment.receivedCurrency }));
        expect(amounts(await moneyReceived(scope, days, customerId))).toEqual(
          amounts(sums(money, one => one.receivedAmount)),
        );
      }
    }
  });

  test('a year’s income, VAT entries and months with sales abroad', async () => {
    const { vatHistory } = await owner.call(companyRoutes.get);
    const income = [];
    for (const { payment, document } of paid) {
      const { receivedAmount, receivedCurrency, date } = payment;
      const rate =
        receivedCurrency === 'CZK'
          ? 1
          : (await getRate(server.platform, receivedCurrency, date)).rate;
      const received = scale(receivedAmount, rate);
      income.push([
        `/documents/${document.id}`,
        received - vatInPayment(document, received, date, vatHistory),
      ]);
    }
    expect(income.length).toBeGreaterThan(1000);
    expect((await readReceipts(scope, 2026)).sources.map(one => [one.link, one.amount])).toEqual(
      income,
    );
    expect(await readVatEntries(scope, YEAR)).toEqual(
      issued.flatMap(one => saleEntry(one.frozen) ?? []),
    );
    const abroad = issued.filter(one => one.frozen.treatment === 'euService');
    expect(abroad).toHaveLength(6);
    expect(await readCrossBorder(scope, 2026, vatHistory)).toMatchObject({
      services: new Set(abroad.map(one => monthOf(one.taxableDate))),
      goods: new Set(),
    });
  });

  test('an accountant’s list merges the clients', async () => {
    const second = await server.owner();
    const accountant = await server.join(owner, 'accountant');
    await server.join(second, 'accountant', { email: accountant.user.email });
    const { id } = await (await openBooks(second)).issued();
    const listed = await everyPage(accountant, accountantRoutes.documents, { limit: 100 });
    expect(listed.map(one => one.id)).toEqual([id, ...issued.map(one => one.id).reverse()]);
  });

  test(
    'the books show nothing until a job has posted it all, and then follow each change',
    { timeout: 120_000 },
    async () => {
      const balanceOf = async code =>
        (await owner.call(ledgerRoutes.trialBalance)).accounts.find(one => one.code === code)
          .closing;
      await owner.call(ledgerRoutes.start);
      await expect(catchUp(scope, 0)).rejects.toMatchObject({ code: 'ledger_catching_up' });
      for (const route of [ledgerRoutes.journal, ledgerRoutes.trialBalance])
        expect(await owner.refusal(route)).toMatchObject({
          status: 409,
          code: 'ledger_catching_up',
        });
      await czech.issued();
      await server.platform.jobs.drain();
      const sold = sumBy(await readVatEntries(scope, YEAR), one =>
        sumBy(one.output, rate => rate.base),
      );
      expect(await balanceOf('602')).toBe(-sold);

      const vatRows = [{ rate: 21, base: 10_000, vat: 2100 }];
      await saveExpense(scope, {
        date: '2026-01-02',
        totalGross: 12_100,
        category: 'services',
        vatRows,
      });
      expect(await balanceOf('518')).toBe(10_000);
      const vatHistory = [{ from: '2026-01-03', status: 'payer' }];
      await owner.call(companyRoutes.update, { body: { version: 1, vatHistory } });
      expect(await balanceOf('518')).toBe(12_100);
      expect(await server.platform.db.query('select * from ledger_changes')).toEqual([]);
      // The expense, its reversal and its new entry lie behind two thousand newer ones.
      expect(
        await everyPage(owner, ledgerRoutes.journal, { account: '518', limit: 2 }),
      ).toHaveLength(3);
    },
  );

  test('reminding all reaches each overdue invoice once, partly through jobs', async () => {
    const overdue = issued.filter(one => one.standing === 'open' && one.dueDate < '2026-12-20');
    const reachable = overdue.filter(one => one.customerId === czech.customer.id).length;
    const withoutEmail = overdue.length - reachable;
    expect(Math.min(reachable - 100, withoutEmail)).toBeGreaterThan(0);
    const remindAll = () => owner.call(deliveryRoutes.remindAll);
    expect(await remindAll()).toEqual({ queued: reachable, withoutEmail, remindedToday: 0 });
    await remindAll();
    // The mails themselves are not the point, and would take long to send.
    vi.spyOn(deliverMail, 'run').mockResolvedValue(undefined);
    await server.platform.jobs.drain();
    expect(await remindAll()).toEqual({ queued: 0, withoutEmail, remindedToday: reachable });
    expect(await server.platform.db.query('select id from outgoing_mails')).toHaveLength(reachable);
  });
});

test('a trial balance of more entries than are summed at once', { timeout: 120_000 }, async () => {
  const owner = await server.owner();
  await owner.call(ledgerRoutes.start);
  await changeBooks(await owner.scope(), async (_, post) =>
    times(10_002, at =>
      post({ kind: 'manual', date: YEAR.from, text: '', lines: [line('211', '221', at + 1)] }),
    ),
  );
  const { accounts } = await owner.call(ledgerRoutes.trialBalance);
  expect(accounts.map(one => one.closing)).toEqual([5001 * 10_003, -5001 * 10_003]);
});
