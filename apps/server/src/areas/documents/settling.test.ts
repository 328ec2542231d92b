import { randomUUID } from 'node:crypto';
import { documentRoutes as routes } from '@haler/contract/documents';
import { todoRoutes } from '@haler/contract/todos';
import {
  documentFacts,
  isPaidOnIssue,
  paymentFacts,
  totalSteps,
} from '@haler/formats/invoice-wording';
import { writeIsdoc } from '@haler/formats/isdoc';
import { describe, expect, test } from 'vitest';
import { findOpenBySymbols, readIssued, readPayments, recordPayments } from '.';
import { proposeMail } from '../delivery/propose';
import { YEAR, all, codes, line, net, startDocumentTests } from './testing';

const { server, start, causesOf } = await startDocumentTests();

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

  test('a credit note names its original, also one that was issued elsewhere', async () => {
    const { owner, draft, issued, on } = await start({ vatPayer: true });
    const invoice = await issued();
    const credit = { type: 'credit', reason: 'Discount', ...net(line(10000)) };
    for (const [originalNumber, problem] of [
      [null, 'original_missing'],
      [invoice.number, 'original_not_tied'],
    ]) {
      const refused = await draft({ ...credit, originalNumber });
      expect(refused.review.problems[0]).toMatchObject({ code: problem, blocks: true });
      expect(await owner.refusal(routes.issue, on(refused))).toMatchObject({
        code: 'cannot_issue',
      });
    }
    const inEuros = { ...credit, originalNumber: 'FV 7/2025', currency: 'EUR' };
    expect(codes(await draft(inEuros))).toContain('original_rate_unknown');
    expect(codes(await draft({ ...inEuros, fxRate: '25.1' }))).not.toContain(
      'original_rate_unknown',
    );

    const { number, frozen, overpaid } = await issued({ ...credit, originalNumber: 'FV 7/2025' });
    expect([number, overpaid]).toEqual(['OD3270001', 12100]);
    expect(documentFacts(frozen).map(fact => fact.value)).toContain('FV 7/2025');
    expect(writeIsdoc(frozen)).toMatch(
      /<OriginalDocumentReference id="original">\s*<ID>FV 7\/2025</,
    );
  });

  test('a non-payer is only warned of a credit note with no original', async () => {
    const { draft } = await start();
    expect((await draft({ type: 'credit' })).review).toMatchObject({
      canIssue: true,
      problems: expect.arrayContaining([expect.objectContaining({ code: 'original_missing' })]),
    });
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

  test.each([
    [400_000, '8400.00', '8,400.00'],
    [1_240_000, '0.00', '0.00'],
  ])('every output of a copy with %i paid asks for the rest', async (amount, left, shown) => {
    const { owner, issued, issue, pay, on } = await start();
    const wrong = await issued({ language: 'en' });
    await pay(wrong, { amount });
    const body = { id: randomUUID(), reason: 'Wrong text' };
    const { id, frozen, owed } = await issue(
      await owner.call(routes.correct, { ...on(wrong), body }),
    );
    expect(owed).toBe(1_240_000 - amount);
    expect(totalSteps(frozen)).toMatchObject({
      steps: [{ amount: 1_240_000 }, { amount: -amount }],
      last: { key: 'totalDue', amount: owed },
    });
    expect([isPaidOnIssue(frozen), paymentFacts(frozen).length === 0]).toEqual([!owed, !owed]);
    expect(frozen.qrPayload).toEqual(owed ? expect.stringContaining(`AM:${left}`) : null);
    expect(writeIsdoc(frozen)).toContain(`<PayableAmount>${left}<`);
    expect(writeIsdoc(frozen)).toContain(`<PaidAmount>${left}<`);
    const mail = await proposeMail(await owner.scope(), id, { kind: 'document', locale: 'en' });
    expect(mail.text).toContain(shown);
    expect(mail.text).not.toContain('12,400');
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

  test('rows tell the day of the last payment, and that a quote was invoiced', async () => {
    const { owner, issued, issue, pay, get, on } = await start();
    const listed = async ({ id }) =>
      (await owner.call(routes.list)).items.find(one => one.id === id);
    const quote = await issued({ type: 'quote' });
    const invoice = await owner.call(routes.convert, { ...on(quote), body: { to: 'invoice' } });
    expect((await listed(quote)).invoiced).toBeUndefined();
    await issue(invoice);
    await pay(invoice, { amount: 100 });
    expect((await listed(invoice)).paidOn).toBeUndefined();
    await server.travel('2027-01-09');
    await pay(invoice);
    expect(await listed(invoice)).toMatchObject({ paidOn: '2027-01-09' });
    expect(await listed(quote)).toMatchObject({ state: 'issued', invoiced: true });
    expect(await get(quote)).toMatchObject({ invoiced: true, related: [{ paidOn: '2027-01-09' }] });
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
