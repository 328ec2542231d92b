import { bankRoutes } from '@haler/contract/bank';
import { companyRoutes } from '@haler/contract/companies';
import { documentRoutes } from '@haler/contract/documents';
import { describe, expect, test } from 'vitest';
import { openBooks } from '../../testing/books';
import { getRate } from '../rates';
import { csv, startBankTests } from './testing';

const { server, open } = await startBankTests();

describe('statements', () => {
  test('exact pays, less part-pays, more is flagged, and the rest is left alone', async () => {
    const bank = await open();
    const [exact, less, more, untouched] = await Promise.all(
      ['1', '2', '3', '4'].map(n => bank.issued({ variableSymbol: `202400${n}` })),
    );
    const file = csv(
      '10.3.2027;12400;0002024001',
      '10.3.2027;5000;2024002',
      '10.3.2027;12500;2024003',
      '10.3.2027;-12400;2024004',
      '10.3.2027;12400;',
    );
    expect(await bank.upload(file)).toMatchObject({ imported: 5, duplicates: 0, matched: 3 });
    expect(await bank.upload(file)).toMatchObject({ imported: 0, duplicates: 5, matched: 0 });
    expect(await bank.get(exact)).toMatchObject({
      state: 'paid',
      payments: [{ amount: 1_240_000, source: 'bank' }],
    });
    expect(await bank.get(less)).toMatchObject({ state: 'partPaid', owed: 740_000 });
    expect(await bank.get(more)).toMatchObject({ state: 'paid', overpaid: 10_000 });
    expect(await bank.state(untouched)).toBe('issued');
    expect(
      (await bank.list({ filter: 'matched' })).map(one => [one.matchedDocId, one.overpaid]),
    ).toEqual([
      [more.id, 10_000],
      [less.id, 0],
      [exact.id, 0],
    ]);
    expect(await bank.list({ filter: 'unmatched' })).toMatchObject([
      { unmatched: 1_240_000, variableSymbol: null },
    ]);
    const first = await bank.owner.call(bankRoutes.transactions, { query: { limit: 3 } });
    expect(await bank.list({ cursor: first.nextCursor })).toHaveLength(2);
  });

  test('two equal payments count twice, however often and at once they are uploaded', async () => {
    const bank = await open();
    const invoice = await bank.issued({ variableSymbol: '7' });
    const row = '10.3.2027;1000;7';
    await Promise.all([
      bank.upload(csv(row)),
      bank.upload(csv(row, row)),
      bank.upload(csv(row, row)),
    ]);
    expect((await bank.get(invoice)).owed).toBe(1_040_000);
    expect(await bank.list()).toHaveLength(2);
  });

  test('a refused file imports nothing, and names its line in the user’s language', async () => {
    const bank = await open({ uiLanguage: 'cs' });
    const refusal = await bank.owner.refusal(bankRoutes.upload, {
      files: bank.files(csv('10.3.2027;5;1', '10.3.2027;#REF!;2')),
    });
    expect(refusal).toMatchObject({
      status: 422,
      message: expect.stringContaining('Řádek 3: „#REF!“'),
    });
    expect(await bank.list()).toEqual([]);
  });

  test('a part payment entered by hand is not counted again', async () => {
    const bank = await open();
    const invoice = await bank.issued({ variableSymbol: '7' });
    await bank.pay(invoice, { amount: 620_000 });
    expect(await bank.upload(csv('9.3.2027;6200;7'))).toMatchObject({ matched: 1 });
    await bank.owner.call(bankRoutes.unmatch, bank.at((await bank.list())[0]));
    expect(await bank.get(invoice)).toMatchObject({
      owed: 620_000,
      payments: [{ source: 'manual' }],
    });
  });

  test('a reversed payment pays nothing, and a later reversal becomes a to-do', async () => {
    const bank = await open();
    const invoice = await bank.issued({ variableSymbol: '7' });
    await bank.upload(csv('8.3.2027;100;7', '8.3.2027;-100;7', '9.3.2027;12400;7'));
    expect(await bank.get(invoice)).toMatchObject({ state: 'paid', overpaid: 0 });
    await bank.upload(csv('10.3.2027;-12400;7'));
    expect(await bank.todos()).toEqual(['A payment may have been sent back']);
  });

  test('the account is found from the file, or asked for', async () => {
    const bank = await open();
    const foreign = `Číslo účtu;35/0100\n${csv('10.3.2027;5;1')}`;
    const refusal = body =>
      bank.owner.refusal(bankRoutes.upload, { files: bank.files(body.text), body });
    expect(await refusal({ text: foreign, checkAccount: 'true' })).toMatchObject({
      code: 'statement_other_account',
    });
    const { accounts } = await bank.owner.call(companyRoutes.addAccount, {
      body: { iban: '35/0100' },
    });
    const added = accounts.find(one => one.iban.endsWith('35'));
    await bank.upload(foreign);
    expect(await refusal({ text: csv('10.3.2027;6;1') })).toMatchObject({
      code: 'statement_which_account',
    });
    await bank.upload(csv('10.3.2027;6;1'), { accountId: added.id });
    expect(await bank.list({ accountId: added.id })).toHaveLength(2);
  });
});

describe('matching by hand', () => {
  test('one payment under a shared symbol settles no more than it is, and can be undone', async () => {
    const bank = await open();
    const [first, second] = [
      await bank.issued({ variableSymbol: '7' }),
      await bank.issued({ variableSymbol: '7' }),
    ];
    const file = csv('10.3.2027;20000;7');
    expect(await bank.upload(file)).toMatchObject({ matched: 0 });
    expect(await bank.todos()).toEqual(['Match a payment']);
    const at = bank.at((await bank.list())[0]);
    for (const { id } of [first, first, second])
      await bank.owner.call(bankRoutes.match, { ...at, body: { documentId: id } });
    expect([(await bank.get(first)).owed, (await bank.get(second)).owed]).toEqual([0, 480_000]);

    const [payment] = (await bank.get(second)).payments;
    await bank.owner.call(documentRoutes.undoPayment, {
      params: { documentId: second.id, paymentId: payment.id },
    });
    expect(await bank.owner.call(bankRoutes.transaction, at)).toMatchObject({ unmatched: 760_000 });
    await bank.pay(second);
    expect(await bank.owner.call(bankRoutes.unmatch, at)).toMatchObject({
      unmatched: 2_000_000,
      matches: [],
    });
    expect(await bank.upload(file)).toMatchObject({ matched: 0 });
    expect(await bank.state(first)).toBe('issued');
  });

  test('each kind of likeness lifts an invoice over many older ones', async () => {
    const bank = await open();
    const older = [];
    for (let at = 0; at < 21; at++) older.push(await bank.issued());
    const other = await openBooks(bank.owner, { name: 'Žďárské pekárny s.r.o.' });
    const name = await other.issued();
    const amount = await bank.issued({ lines: [{ text: 'Work', unitPrice: 77_700 }] });
    const symbol = await bank.issued({ variableSymbol: '0055501' });
    const number = await bank.issued({ variableSymbol: '55502' });
    await bank.upload(
      `Datum;Částka;Název protiúčtu;Zpráva\n10.3.2027;777;ZDARSKE PEKARNY;faktury ${number.number} a 55501`,
    );
    const [payment] = await bank.list({ filter: 'unmatched' });
    const suggested = async query =>
      (await bank.owner.call(bankRoutes.suggestions, { ...bank.at(payment), query })).items.map(
        one => one.documentId,
      );
    expect(await suggested({})).toEqual(
      [symbol, number, amount, name, ...older.slice(0, 16)].map(one => one.id),
    );
    expect(await suggested({ search: 'pekár' })).toEqual([name.id]);
  });

  test('crowns for an invoice in euros wait for the user, and can settle it in full', async () => {
    const bank = await open();
    await bank.issued();
    const invoice = await bank.issued({
      currency: 'EUR',
      lines: [{ text: 'Work', unitPrice: 100_000 }],
    });
    const crowns =
      Math.round(Number((await getRate(server.platform, 'EUR', '2027-03-10')).rate) * 1000) - 200;
    await bank.upload(
      csv(
        `10.3.2027;${crowns};${invoice.variableSymbol};CZK`,
        `9.3.2027;1000;;EUR;Invoice ${invoice.number}`,
      ),
    );
    const [inCrowns, inEuros] = await bank.list({ filter: 'unmatched' });
    const best = async one =>
      (await bank.owner.call(bankRoutes.suggestions, bank.at(one))).items[0];
    expect(await best(inEuros)).toMatchObject({
      documentId: invoice.id,
      reasons: ['number', 'amount'],
    });
    expect(await best(inCrowns)).toMatchObject({ documentId: invoice.id, settles: 100_000 });
    await bank.owner.call(bankRoutes.match, {
      ...bank.at(inCrowns),
      body: { documentId: invoice.id, settles: 100_000 },
    });
    expect(await bank.get(invoice)).toMatchObject({
      state: 'paid',
      overpaid: 0,
      payments: [{ receivedAmount: crowns * 100, receivedCurrency: 'CZK' }],
    });
  });

  test('another company’s transaction or invoice does not exist', async () => {
    const [ours, theirs] = [await open(), await open()];
    const invoice = await theirs.issued({ variableSymbol: '7' });
    expect(await ours.upload(csv('10.3.2027;12400;7'))).toMatchObject({ matched: 0 });
    const call = { ...ours.at((await ours.list())[0]), body: { documentId: invoice.id } };
    for (const { owner } of [ours, theirs])
      expect(await owner.refusal(bankRoutes.match, call)).toMatchObject({ status: 404 });
  });
});
