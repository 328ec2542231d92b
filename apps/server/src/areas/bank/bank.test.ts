import { bankRoutes } from '@haler/contract/bank';
import { companyRoutes } from '@haler/contract/companies';
import { documentRoutes } from '@haler/contract/documents';
import { todoRoutes } from '@haler/contract/todos';
import { czechAccountToIban } from '@haler/core';
import forge from 'node-forge';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import * as banks from '../../outside/banks';
import { createCertificate } from '../../outside/certificates';
import { startTestServer } from '../../testing';
import { openBooks } from '../../testing/books';
import { takeMail } from '../mailbox';
import { getRate } from '../rates';
import { pollBanks } from './sync';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.travel('2027-03-10'));

const csv = (...rows) => ['Datum;Částka;VS;Měna;Zpráva;ID transakce', ...rows].join('\n');

async function open(options = {}, customer = {}) {
  const owner = await server.owner(options);
  const books = await openBooks(owner, customer);
  const files = text => [{ name: 'statement.csv', bytes: text }];
  const at = ({ id }) => ({ params: { transactionId: id } });
  return {
    ...books,
    owner,
    files,
    at,
    upload: (text, body = {}) => owner.call(bankRoutes.upload, { files: files(text), body }),
    list: async (query = {}) => (await owner.call(bankRoutes.transactions, { query })).items,
    state: async document => (await books.get(document)).state,
    todos: async () =>
      (await owner.call(todoRoutes.list)).items
        .filter(one => one.id.startsWith('bank'))
        .map(one => one.title),
  };
}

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

describe('notices', () => {
  const PASS = 'mail.haler.test; dkim=pass header.d=fio.cz';
  let sent = 0;
  async function notify(
    bank,
    {
      verdicts = [PASS],
      from = 'automat@fio.cz',
      id = ++sent,
      account = '19-2000145399',
      symbol = '7',
      to = '',
      text = '',
    } = {},
  ) {
    const address = to || (await bank.owner.call(bankRoutes.forwarding)).address;
    const headers = [
      ...verdicts.map(one => `Authentication-Results: ${one}`),
      `Delivered-To: ${address.toUpperCase()}`,
      `From: ${from}`,
      `Message-ID: <${id}@test>`,
      'Date: Tue, 09 Mar 2027 20:00:00 +0100',
      'Content-Type: text/plain; charset=utf-8',
    ];
    const body =
      text ||
      `Příjem na kontě: ${account}\nČástka: 500,00\nVS: ${symbol}\nAktuální zůstatek: 900,00`;
    await takeMail(server.platform, Buffer.from(`${headers.join('\r\n')}\r\n\r\n${body}`));
    await server.platform.jobs.drain();
  }

  test('the bank’s own mail pays, once a payment, and the statement adds nothing', async () => {
    const bank = await open();
    const invoice = await bank.issued({ variableSymbol: '7' });
    for (const id of ['a', 'a', 'b']) await notify(bank, { id });
    await notify(bank, { symbol: '' });
    expect((await bank.get(invoice)).owed).toBe(1_140_000);
    const file = csv('10.3.2027;500;7;;;901', '10.3.2027;500;7;;;902', '10.3.2027;500;;;;903');
    for (let round = 0; round < 2; round++)
      expect(await bank.upload(file)).toMatchObject({ imported: 0, matched: 0 });
    expect((await bank.list()).map(one => [one.date, one.source])).toEqual(
      Array(3).fill(['2027-03-10', 'statement']),
    );
  });

  test('a notice and its statement earn one thank-you, and an advance its tax document', async () => {
    const bank = await open({ vatPayer: true }, { email: 'payer@example.com' });
    const lines = [{ text: 'Deposit', unitPrice: 50_000, vatRate: 21 }];
    const advance = await bank.issued({
      type: 'advance',
      priceMode: 'gross',
      variableSymbol: '7',
      lines,
    });
    await notify(bank);
    await bank.upload(csv('10.3.2027;500;7'));
    await server.platform.jobs.drain({ early: true });
    expect(server.mail.to('payer@example.com')).toHaveLength(1);
    expect(await bank.get(advance)).toMatchObject({
      state: 'paid',
      related: [{ type: 'paymentTax', state: 'draft' }],
    });
  });

  test('any other mail waits for the user, or for the statement', async () => {
    const bank = await open();
    const invoice = await bank.issued({ variableSymbol: '7' });
    for (const doubt of [
      { verdicts: [] },
      { verdicts: ['mail.haler.test; dkim=fail header.d=fio.cz', PASS] },
      { verdicts: ['mail.example.com; dkim=pass header.d=fio.cz'] },
      { verdicts: ['mail.haler.test; dkim=pass header.d=example.com'] },
      {
        verdicts: [
          'mail.haler.test; spf=none (a; dkim=pass header.d=fio.cz ) smtp.mailfrom="b; dkim=pass header.d=fio.cz c"@example.com',
        ],
      },
      {
        verdicts: ['mail.haler.test; dmarc=pass header.from=fio.cz.example.com'],
        from: 'automat@fio.cz.example.com',
      },
      { account: '2000145399/0100' },
    ])
      await notify(bank, doubt);
    expect(await bank.list()).toMatchObject([{ verified: false, unmatched: 50_000 }]);
    expect(await bank.todos()).toEqual(['Confirm a payment notice']);
    expect(await bank.upload(csv('9.3.2027;500;7'))).toMatchObject({ imported: 0, matched: 1 });
    expect((await bank.get(invoice)).owed).toBe(1_190_000);
    expect(await bank.todos()).toEqual([]);
  });

  test('a doubtful notice can be removed, other mail can be read, and an old address is dead', async () => {
    const bank = await open();
    await notify(bank, { verdicts: [] });
    await bank.owner.call(bankRoutes.dismiss, bank.at((await bank.list())[0]));
    await notify(bank, { text: 'Váš ověřovací kód je 4821.' });
    const { address, otherMail } = await bank.owner.call(bankRoutes.forwarding);
    expect(otherMail).toMatchObject([{ text: 'Váš ověřovací kód je 4821.' }]);
    expect((await bank.owner.call(bankRoutes.renewAddress)).address).not.toBe(address);
    await notify(bank, { to: address });
    expect(await bank.list()).toEqual([]);
  });
});

describe('direct connections', async () => {
  const { certificate, privateKey } = await createCertificate('owner', new Date());
  const p12 = forge.pkcs12.toPkcs12Asn1(
    forge.pki.privateKeyFromPem(privateKey),
    forge.pki.certificateFromPem(certificate),
    'heslo',
    { algorithm: '3des' },
  );
  const cases = [
    ['fio', czechAccountToIban('35/2010'), 3, token => ({ token })],
    ['moneta', czechAccountToIban('35/0600'), 200, token => ({ token })],
    ['creditas', czechAccountToIban('35/2250'), 200, token => ({ token, accountId: 'a1' })],
    [
      'raiffeisenbank',
      czechAccountToIban('35/5500'),
      100,
      clientId => ({
        clientId,
        password: 'heslo',
        certificate: forge.util.encode64(forge.asn1.toDer(p12).getBytes()),
      }),
    ],
    ['revolut', 'LT121000011101001000', 1001, code => ({ clientId: 'client', code })],
  ];

  test.each(cases)(
    '%s: connects, pages, polls, and asks for new credentials',
    async (name, iban, rows, fields) => {
      const bank = await open({ iban, plan: 'pro' });
      const invoice = await bank.issued({ variableSymbol: '7' });
      const standIn = await server.standIn(banks[name]);
      const { ledger, certificates } = standIn.system;
      certificates?.set(
        'client',
        (await bank.owner.call(bankRoutes.revolutCertificate)).certificate,
      );
      const status = async () => (await bank.owner.call(bankRoutes.accounts)).items[0];
      const params = { accountId: (await status()).id };
      const using = secret => ({ params, body: { bank: name, ...fields(secret) } });
      const poll = async moment => {
        await server.travel(moment);
        await server.platform.jobs.enqueue(pollBanks, undefined);
        await server.platform.jobs.drain();
      };

      ledger.open('other', { iban: czechAccountToIban('19/0100'), currency: 'CZK' });
      expect((await bank.owner.refusal(bankRoutes.connect, using('unknown'))).code).toBe(
        'bank_refused',
      );
      expect((await bank.owner.refusal(bankRoutes.connect, using('other'))).code).toBe(
        'bank_wrong_account',
      );
      ledger.open('secret', { iban, currency: 'CZK' });
      for (let i = 0; i < rows; i++) ledger.book('secret', { date: '2027-01-05', amount: -1999 });
      const payment = ledger.book('secret', {
        date: '2027-03-09',
        amount: 1_240_000,
        symbol: '7',
        payer: 'Nord',
        pending: true,
      });
      expect(await bank.owner.call(bankRoutes.connect, using('secret'))).toMatchObject({
        imported: rows,
        matched: 0,
      });
      expect(
        JSON.stringify(await server.platform.db.query('select * from bank_connections')),
      ).not.toContain('secret');

      payment.pending = false;
      standIn.fault = 'malformed';
      await poll('2027-03-11');
      expect((await status()).connection.state).toBe('failing');
      standIn.fault = null;
      await poll('2027-03-12');
      await poll('2027-03-13');
      expect(await bank.get(invoice)).toMatchObject({ state: 'paid', overpaid: 0 });
      expect(await bank.list({ limit: 2 })).toMatchObject([
        { counterparty: 'Nord', source: 'direct' },
        { amount: -1999 },
      ]);

      standIn.fault = 'limited';
      expect((await bank.owner.refusal(bankRoutes.sync, { params })).code).toBe('bank_busy');
      standIn.fault = null;
      ledger.expire('secret');
      await poll('2027-03-14');
      expect(await bank.todos()).toEqual(['Connect your bank again']);
      await bank.owner.call(bankRoutes.disconnect, { params });
      expect((await status()).connection).toBeNull();
    },
  );

  test('Basic cannot connect', async () => {
    const { owner } = await open({ plan: 'basic' });
    const [{ id }] = (await owner.call(bankRoutes.accounts)).items;
    const call = { params: { accountId: id }, body: { bank: 'fio', token: 'a' } };
    expect(await owner.refusal(bankRoutes.connect, call)).toMatchObject({ status: 402 });
  });
});
