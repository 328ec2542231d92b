import { documentRoutes } from '@haler/contract/documents';
import { expenseRoutes } from '@haler/contract/expenses';
import { ledgerRoutes } from '@haler/contract/ledger';
import { payrollRoutes } from '@haler/contract/payroll';
import { stockRoutes } from '@haler/contract/stock';
import { addDays, sumBy, yearPeriod } from '@haler/core';
import { czkSums } from '@haler/core/documents';
import { balanceSheet } from '@haler/core/ledger';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cnb } from '../../outside/cnb';
import { readIssued } from '../documents';
import { getVatReturn, readVatEntries } from '../taxes';
import { TODAY, startLedgerTests } from './testing';

const { server, openCompany } = await startLedgerTests();

describe('the books', () => {
  test('an advance, its tax document and the final invoice leave only the sale', async () => {
    const { owner, issued, issue, pay, on, balances } = await openCompany();
    const advance = await issued({
      type: 'advance',
      priceMode: 'net',
      lines: [{ text: 'Job', unitPrice: 100_000 }],
    });
    await pay(advance, { amount: 60_500 });
    await issue(
      (await owner.call(documentRoutes.list, { query: { type: 'paymentTax' } })).items[0],
    );
    expect(await balances()).toEqual({ 221: 60_500, 324: -50_000, 3432: -10_500 });
    await issue(
      await owner.call(documentRoutes.convert, { ...on(advance), body: { to: 'invoice' } }),
    );
    expect(await balances()).toEqual({ 221: 60_500, 311: 60_500, 602: -100_000, 3432: -21_000 });
  });

  test('euros paid in crowns give an exchange difference, and euros wait for ČNB', async () => {
    const { owner, issued, pay, balances } = await openCompany();
    const euros = {
      currency: 'EUR',
      fxRate: '25',
      priceMode: 'net',
      lines: [{ text: 'Job', unitPrice: 10_000 }],
    };
    await pay(await issued(euros), { received: { amount: 300_000, currency: 'CZK' } });
    expect(await balances()).toEqual({ 221: 300_000, 563: 2500, 602: -250_000, 3432: -52_500 });

    await pay(await issued(euros), { date: '2026-02-03' });
    (await server.standIn(cnb)).fault = 'down';
    expect((await owner.call(ledgerRoutes.trialBalance)).waiting).toBe(1);
    expect(
      await owner.refusal(ledgerRoutes.close, { body: { through: '2026-05-31' } }),
    ).toMatchObject({ code: 'ledger_rates_missing' });
    await server.platform.outside.clearFaults();
    expect((await owner.call(ledgerRoutes.trialBalance)).waiting).toBe(0);
    expect((await balances())[311]).toBeUndefined();
  });

  test('a closed period keeps its figures, and entries are reversed, never changed', async () => {
    const { owner, balances } = await openCompany();
    const expense = await owner.call(expenseRoutes.create, {
      body: { date: '2026-05-10', totalGross: 50_000, category: 'services' },
    });
    const body = {
      date: '2025-12-31',
      text: '=Interest',
      lines: [{ debit: '221', credit: '662', amount: 700 }],
    };
    const entry = await owner.call(ledgerRoutes.post, { body });
    await owner.call(ledgerRoutes.close, { body: { through: '2026-05-31' } });
    expect(await owner.refusal(ledgerRoutes.post, { body })).toMatchObject({ status: 400 });

    await owner.call(expenseRoutes.void, { params: { id: expense.id } });
    await owner.call(ledgerRoutes.reverse, { params: { entryId: entry.id } });
    expect(
      await owner.refusal(ledgerRoutes.reverse, { params: { entryId: entry.id } }),
    ).toMatchObject({ code: 'ledger_not_reversible' });
    expect(await balances({ from: '2026-05-01', to: '2026-05-31' })).toEqual({
      221: 700,
      431: -700,
      518: 50_000,
      321: -50_000,
    });
    expect(await balances()).toEqual({});
    await expect(server.platform.db.query('delete from ledger_entries')).rejects.toThrow();

    const csv = await (
      await owner.send(ledgerRoutes.export, { query: { report: 'journal', format: 'csv' } })
    ).text();
    expect(csv).toContain('2026-06-01;Reverses 1 · By hand: =Interest;221;662;-7,00');
  });

  const amount = fc.integer({ min: 1, max: 3_000_000 });
  const step = fc.record({
    what: fc.constantFrom(
      'invoice',
      'invoice',
      'cashReceipt',
      'advance',
      'final',
      'pay',
      'pay',
      'settle',
      'undo',
      'credit',
      'correct',
      'refund',
      'writeOff',
      'expense',
      'void',
      'receipt',
      'count',
      'payroll',
      'close',
      'read',
    ),
    amount,
    pick: fc.nat(20),
    vatRate: fc.constantFrom(21, 12),
    euros: fc.constantFrom(false, false, true),
  });

  test(
    'after any operations the books agree with invoices, stock and the VAT return',
    { timeout: 240_000 },
    async () => {
      const run = async steps => {
        const company = await openCompany();
        const { owner, issued, issue, pay, on, get, credit, move, mugs, hire, accounts } = company;
        const [made, bought, scope] = [[], [], await owner.scope()];
        await hire({});
        await move({ kind: 'opening', qty: '7', cost: 100_000 });
        let month = 0;
        for (const { what, amount, pick, vatRate, euros } of steps) {
          const one = made[pick % made.length];
          const money = euros ? { currency: 'EUR', fxRate: `24.${amount % 1000}` } : {};
          const sell = async () =>
            made.push(
              await issued({
                type: what,
                ...money,
                priceMode: pick % 2 ? 'net' : 'gross',
                lines: [
                  { text: 'Job', unitPrice: euros ? 1 + (amount % 99_999) : amount, vatRate },
                  ...(pick % 3 ? [] : mugs('1')),
                ],
              }),
            );
          const operations = {
            invoice: sell,
            cashReceipt: sell,
            advance: sell,
            final: async () =>
              one &&
              made.push(
                await issue(
                  await owner.call(documentRoutes.convert, { ...on(one), body: { to: 'invoice' } }),
                ),
              ),
            pay: () =>
              one && pay(one, { amount: Math.ceil(amount / 7), date: addDays(TODAY, -pick) }),
            async settle() {
              if (one) await pay(one);
              for (const draft of (
                await owner.call(documentRoutes.list, { query: { type: 'paymentTax' } })
              ).items)
                await issue(draft);
            },
            undo: async () => {
              const payment = one && (await get(one)).payments[0];
              if (payment)
                await owner.call(documentRoutes.undoPayment, {
                  params: { documentId: one.id, paymentId: payment.id },
                });
            },
            credit: () => one && credit(one),
            correct: async () =>
              one &&
              made.push(
                await issue(
                  await owner.call(documentRoutes.correct, {
                    ...on(one),
                    body: { reason: 'Wrong' },
                  }),
                ),
              ),
            refund: () => one && pay(one, { kind: 'refund' }),
            writeOff: async () =>
              one &&
              (await pay(one, { amount: Math.max(1, (await get(one)).owed - 50) })) &&
              pay(one, { kind: 'writeOff' }),
            expense: async () => {
              const vat = euros ? 0 : Math.round((amount * vatRate) / 100);
              const taxed = euros
                ? { vatTreatment: 'euService' }
                : { vatRows: [{ rate: vatRate, base: amount, vat }] };
              const body = {
                ...money,
                ...taxed,
                date: addDays(TODAY, -pick),
                totalGross: amount + vat,
                privatePercent: pick % 2 ? 30 : 0,
                paidDate: pick % 3 ? TODAY : null,
              };
              bought.push(await owner.call(expenseRoutes.create, { body }));
            },
            void: () =>
              bought.length > 0 &&
              owner.call(expenseRoutes.void, { params: { id: bought.pop().id } }),
            receipt: () => move({ kind: 'receipt', qty: String(pick + 1), cost: amount }),
            count: () => move({ kind: 'count', qty: String(pick) }),
            payroll: () =>
              owner.call(payrollRoutes.run, { body: { month: `2026-0${Math.min(6, ++month)}` } }),
            close: () =>
              owner.call(ledgerRoutes.close, { body: { through: addDays(TODAY, -1 - pick) } }),
            read: () => Promise.all([accounts(), accounts()]),
          };
          // A refusal is a fine outcome; a fault is not.
          await Promise.resolve(operations[what]()).catch(error =>
            expect(String(error)).toMatch(/^Error: (400|409|422) /),
          );
        }

        const all = await accounts();
        const balance = code => all.find(one => one.code === code)?.closing ?? 0;
        expect(sumBy(all, one => one.debit)).toBe(sumBy(all, one => one.credit));
        const sheet = balanceSheet(all);
        expect(sheet.assets.total).toBe(sheet.funding);
        expect(balance('132')).toBe((await owner.call(stockRoutes.get, company.item)).value);
        expect(balance('395')).toBe(0);

        const documents = [];
        for await (const batch of readIssued(scope, { ...yearPeriod(2026), by: 'issueDate' }))
          documents.push(...batch);
        const open = documents.filter(one => one.type !== 'advance' && one.balance !== 0);
        // An open invoice in euros is valued at its own rate, give or take the rounding of its parts.
        const owed = sumBy(open, one => one.balance * Number(one.frozen.exchangeRate?.rate ?? 1));
        expect(Math.abs(balance('311') - owed)).toBeLessThanOrEqual(
          30 * open.filter(one => one.frozen.totals !== czkSums(one.frozen.totals)).length,
        );
        if (documents.every(one => one.type !== 'advance' || one.deductedById || one.paid === 0))
          expect(balance('324')).toBe(0);

        // The return rounds each of its lines to a crown.
        const { lines, output, input } = await getVatReturn(scope, yearPeriod(2026));
        expect(Math.abs(balance('3432') + output)).toBeLessThanOrEqual(
          50 * (lines.filter(one => one.line < 40).length + 1),
        );
        expect(Math.abs(balance('3431') - input)).toBeLessThanOrEqual(
          50 * (lines.filter(one => one.line >= 40).length + 1),
        );
        const entries = await readVatEntries(scope, yearPeriod(2026));
        const vatOf = side =>
          sumBy(
            entries.flatMap(entry => entry[side]),
            rate => rate.vat,
          );
        expect([0 - balance('3432'), balance('3431')]).toEqual([
          vatOf('output'),
          vatOf('deductible'),
        ]);
      };
      await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 40 }), run), {
        numRuns: 6,
        endOnFailure: true,
      });
    },
  );
});
