import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@haler/contract/account';
import { companyRoutes } from '@haler/contract/companies';
import { customerRoutes } from '@haler/contract/customers';
import { documentRoutes } from '@haler/contract/documents';
import { fileRoutes } from '@haler/contract/files';
import { addDays } from '@haler/core';
import sharp from 'sharp';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { ARES } from '../../outside/ares/client';
import { TEST_ADDRESS, TEST_IBAN, startTestServer } from '../../testing';
import { openBooks } from '../../testing/books';

const server = await startTestServer();
afterAll(() => server.close());
afterEach(() => server.clock.reset());

const minimal = { name: 'Ateliér Vážka', ico: '980 013', address: TEST_ADDRESS };

describe('a company', () => {
  test('is set up without asking a register, once however often the call is repeated', async () => {
    const user = await server.user();
    const body = { ...minimal, id: randomUUID(), iban: '19-2000145399/0800' };
    const [company] = await Promise.all(
      [1, 2].map(() => user.call(companyRoutes.create, { body })),
    );
    expect(company).toMatchObject({
      ico: '00980013',
      iban: TEST_IBAN,
      vatStatus: 'nonPayer',
      email: user.user.email,
      dueDays: 14,
    });
    expect((await user.call(accountRoutes.getMe)).companies).toHaveLength(1);
    expect((await server.standIn(ARES)).calls).toEqual([]);
  });

  test('names each refused field', async () => {
    const user = await server.user();
    const refusal = (more: object) =>
      user.refusal(companyRoutes.create, { body: { ...minimal, ...more } });
    expect((await refusal({ name: ' ', ico: 'x', iban: '124/0100' })).fields).toEqual({
      name: 'required',
      ico: 'invalid_ico',
      iban: 'invalid_account',
    });
    expect((await refusal({ vatPayer: true })).fields).toEqual({ dic: 'dic_needed' });
  });

  test('has each VAT status from its date', async () => {
    const from = addDays(server.clock.today(), 10);
    const owner = await server.owner({ vatStatus: 'identified', dic: 'CZ00980013' });
    const { version, vatHistory } = await owner.call(companyRoutes.get);
    const body = { version, vatHistory: [{ from, status: 'payer' as const }, ...vatHistory] };
    expect(await owner.call(companyRoutes.update, { body })).toMatchObject({
      vatStatus: 'identified',
      vatPayer: false,
      dic: 'CZ00980013',
    });
    expect((await owner.refusal(companyRoutes.update, { body })).code).toBe('stale_version');
    await server.travel(from);
    expect(await owner.call(companyRoutes.get)).toMatchObject({
      vatStatus: 'payer',
      vatPayer: true,
    });
  });

  test('always has one default account in each of its currencies', async () => {
    const owner = await server.owner();
    const add = (body: { iban: string; currency?: string; isDefault?: boolean }) =>
      owner.call(companyRoutes.addAccount, { body });
    await add({ iban: 'DE89 3704 0044 0532 0130 00', currency: 'EUR' });
    const { accounts, iban } = await add({ iban: '1000000005/0100', isDefault: true });
    expect(accounts.map(one => [one.currency, one.isDefault])).toEqual([
      ['CZK', false],
      ['EUR', true],
      ['CZK', true],
    ]);
    expect(iban).toBe(accounts[2].iban);
    expect(
      (await owner.refusal(companyRoutes.addAccount, { body: { iban: TEST_IBAN } })).fields,
    ).toEqual({ iban: 'account_exists' });

    const left = await owner.call(companyRoutes.removeAccount, {
      params: { accountId: accounts[2].id },
    });
    expect(left.iban).toBe(TEST_IBAN);
    expect((await add({ iban: '1000000005/0100' })).accounts.at(-1)).toMatchObject({
      id: accounts[2].id,
      isDefault: false,
    });
  });

  test('takes a picture as its logo, scaled down, and refuses anything else', async () => {
    const owner = await server.owner();
    const bytes = await sharp({
      create: { width: 3000, height: 1000, channels: 3, background: 'teal' },
    })
      .webp()
      .toBuffer();
    const { logoFileId } = await owner.call(companyRoutes.setLogo, {
      files: [{ name: 'logo.webp', bytes }],
    });
    const stored = await owner.call(fileRoutes.download, { params: { fileId: logoFileId! } });
    expect(await sharp(stored).metadata()).toMatchObject({
      format: 'png',
      width: 720,
      height: 240,
    });
    expect(
      (
        await owner.refusal(companyRoutes.setLogo, {
          files: [{ name: 'logo.png', bytes: 'words' }],
        })
      ).code,
    ).toBe('logo_unreadable');
  });
});

describe('a customer', () => {
  test('is saved once for an id, and once for an IČO in a country', async () => {
    const owner = await server.owner();
    const body = { id: randomUUID(), name: 'Vzor s.r.o.', ico: '980013', dic: 'cz 00980013' };
    const saved = await Promise.all(
      [1, 2, 3].map(() => owner.call(customerRoutes.create, { body })),
    );
    expect(saved[2]).toMatchObject({ id: body.id, ico: '00980013', dic: 'CZ00980013' });
    expect(
      await owner.refusal(customerRoutes.create, { body: { name: 'Jiný', ico: '00980013' } }),
    ).toMatchObject({ status: 409, code: 'customer_exists' });
    await owner.call(customerRoutes.create, {
      body: { name: 'Slovák', ico: '00980013', address: { ...TEST_ADDRESS, country: 'SK' } },
    });
    expect((await owner.call(customerRoutes.list)).items).toHaveLength(2);
  });

  test('abroad needs the VAT number’s prefix, so a Slovak DIČ is never taken for one', async () => {
    const owner = await server.owner();
    const abroad = (country: string, dic: string) => ({
      body: { name: 'Abroad', dic, address: { ...TEST_ADDRESS, country } },
    });
    expect((await owner.refusal(customerRoutes.create, abroad('SK', '2099999990'))).fields).toEqual(
      { dic: 'invalid_vat_number' },
    );
    expect((await owner.call(customerRoutes.create, abroad('GR', 'gr 999999990'))).dic).toBe(
      'EL999999990',
    );
    expect((await owner.call(customerRoutes.create, abroad('CH', 'CHE-123.456.789'))).dic).toBe(
      'CHE-123.456.789',
    );
  });

  test('is listed by name in pages, and found whatever the diacritics', async () => {
    const owner = await server.owner();
    for (const name of ['Zima', 'Žďárský Ťuhýk', 'čáp', 'Ґанок', 'Dub 100%'])
      await owner.call(customerRoutes.create, { body: { name } });
    const first = await owner.call(customerRoutes.list, { query: { limit: 3 } });
    const second = await owner.call(customerRoutes.list, {
      query: { limit: 3, cursor: first.nextCursor! },
    });
    expect([...first.items, ...second.items].map(one => one.name)).toEqual([
      'čáp',
      'Dub 100%',
      'Žďárský Ťuhýk',
      'Zima',
      'Ґанок',
    ]);
    const names = async (search: string) =>
      (await owner.call(customerRoutes.list, { query: { search } })).items.map(one => one.name);
    expect(await Promise.all(['TUHYK zdar', 'ґан', '100%'].map(names))).toEqual([
      ['Žďárský Ťuhýk'],
      ['Ґанок'],
      ['Dub 100%'],
    ]);
  });

  test('keeps what an edit leaves out, and refuses a stale one', async () => {
    const owner = await server.owner();
    const { id } = await owner.call(customerRoutes.create, {
      body: { name: 'Vzor', email: 'a@example.com', automaticReminders: false },
    });
    const edit = { params: { customerId: id }, body: { version: 1, phone: '777 000 000' } };
    expect(await owner.call(customerRoutes.update, edit)).toMatchObject({
      version: 2,
      email: 'a@example.com',
      automaticReminders: false,
    });
    expect((await owner.refusal(customerRoutes.update, edit)).code).toBe('stale_version');
  });

  test('can be deleted from under a draft, but not from under an issued document', async () => {
    const owner = await server.owner();
    const drafted = await openBooks(owner);
    const draft = await drafted.draft();
    await owner.call(customerRoutes.remove, { params: { customerId: drafted.customer.id } });
    expect((await owner.call(documentRoutes.get, drafted.on(draft))).customerId).toBeNull();

    const invoiced = await openBooks(owner);
    await invoiced.issued();
    expect(
      await owner.refusal(customerRoutes.remove, { params: { customerId: invoiced.customer.id } }),
    ).toMatchObject({ status: 409, code: 'customer_in_use' });
  });
});
