import { bankRoutes } from '@haler/contract/bank';
import { czechAccountToIban } from '@haler/core';
import forge from 'node-forge';
import { describe, expect, test } from 'vitest';
import * as banks from '../../outside/banks';
import { createCertificate } from '../../outside/certificates';
import { takeMail } from '../mailbox';
import { pollBanks } from './sync';
import { csv, startBankTests } from './testing';

const { server, open } = await startBankTests();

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
