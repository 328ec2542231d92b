import { companyRoutes } from '@haler/contract/companies';
import { customerRoutes } from '@haler/contract/customers';
import { registerRoutes } from '@haler/contract/register';
import { todoRoutes } from '@haler/contract/todos';
import { addDays } from '@haler/core';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  MADE_UP,
  MADE_UP_ABROAD,
  detailsOf,
  madeUpCompany,
  madeUpSeat,
} from '../../outside/registers/made-up-subjects';
import { TEST_ADDRESS, type TestUser } from '../../testing';
import { openBooks } from '../../testing/books';
import { customers } from '../customers/tables';
import { watchRegisters } from './watch';
import { startRegisterTests } from './testing';

const { server, platform, ares, vat, vies, later, forgetCalls } = await startRegisterTests();

let user: TestUser;
beforeEach(async () => {
  user = await server.owner();
});

const save = (number: string) => user.call(registerRoutes.saveCustomer, { body: { number } });
const watch = () => watchRegisters.run(platform, undefined, { isLast: true });
const todos = async () =>
  (await user.call(todoRoutes.list)).items.filter(todo => /^(register|vies)/.test(todo.id));
const changeOf = (todo: { link: string }) => ({
  params: { changeId: todo.link.split('/').at(-1)! },
});
function publish(subject: ReturnType<typeof madeUpCompany>) {
  for (const register of [ares, vat]) register.system.subjects.set(subject.ico, subject);
  return subject;
}

describe('VIES proof', () => {
  async function invoiceAbroad(dic: string) {
    user = await server.owner({ vatPayer: true });
    const books = await openBooks(user, { dic, address: { ...TEST_ADDRESS, country: 'DE' } });
    const document = books.on(await books.issued());
    return async () => {
      await platform.jobs.drain({ early: true });
      return (await user.call(registerRoutes.viesProof, document)).proof;
    };
  }

  test('is kept with a reverse-charge invoice, also when VIES answers only later', async () => {
    vies.system.error = 'MS_MAX_CONCURRENT_REQ';
    const proof = await invoiceAbroad(MADE_UP_ABROAD.german.vatNumber);
    expect(await proof()).toMatchObject({ valid: null });
    vies.system.error = null;
    expect(await proof()).toMatchObject({
      valid: true,
      consultationNumber: expect.stringMatching(/^WAPI/),
      checkedAt: expect.stringContaining(server.clock.today()),
    });
  });

  test('is asked for again without the requester when VIES refuses them', async () => {
    vies.system.refusesRequester = true;
    expect(await (await invoiceAbroad(MADE_UP_ABROAD.german.vatNumber))()).toMatchObject({
      valid: true,
      consultationNumber: null,
    });
  });

  test('of a number that is not valid becomes a to-do', async () => {
    expect(await (await invoiceAbroad('DE111111111'))()).toMatchObject({ valid: false });
    expect(await todos()).toMatchObject([
      { urgency: 'high', link: expect.stringMatching(/^\/documents\//) },
    ]);
  });
});

describe('the watch', () => {
  test('raises a change after a week, which one tap applies to the customer and to no issued document', async () => {
    const old = publish(madeUpCompany(600, 'Staré Jméno s.r.o.'));
    const books = await openBooks(user, detailsOf(old));
    const invoice = await books.issued();
    await watch();
    publish({
      ...old,
      name: 'Nové Jméno s.r.o.',
      seat: madeUpSeat('Nová', 1, 60200, 'Brno'),
      vat: 'payer',
      dic: `CZ${old.ico}`,
    });
    await later(6);
    await watch();
    expect(await todos()).toEqual([]);

    await later(2);
    await watch();
    const [todo] = await todos();
    expect(todo.reason).toBe(
      `Staré Jméno s.r.o., Zkušební 600, 120 00 Praha 2, Not a VAT payer → Nové Jméno s.r.o., Nová 1, 602 00 Brno, VAT payer, CZ${old.ico}`,
    );
    const customer = () =>
      user.call(customerRoutes.get, { params: { customerId: books.customer.id } });
    expect((await customer()).name).toBe(old.name);

    await user.call(registerRoutes.applyChange, changeOf(todo));
    expect(await customer()).toMatchObject({
      name: 'Nové Jméno s.r.o.',
      address: { city: 'Brno' },
      vatStatus: 'payer',
    });
    expect((await books.get(invoice)).frozen.customer?.name).toBe(old.name);
    await watch();
    expect(await todos()).toEqual([]);
  });

  test('does not mind spelling, nor raise again what was turned down, until it changes once more', async () => {
    const subject = publish(madeUpCompany(601, 'Žlutý Dům, s.r.o.'));
    await user.call(customerRoutes.create, {
      body: { ...detailsOf(subject), name: 'zluty dum sro', address: TEST_ADDRESS },
    });
    await watch();
    const [todo] = await todos();
    expect(
      Object.keys((await user.call(registerRoutes.getChange, changeOf(todo))).registered),
    ).toEqual(['address']);
    await user.call(registerRoutes.dismissChange, changeOf(todo));
    await later(8);
    await watch();
    expect(await todos()).toEqual([]);

    publish({ ...subject, seat: madeUpSeat('Jiná', 2, 60200, 'Brno') });
    await later(8);
    await watch();
    expect(await todos()).toHaveLength(1);
  });

  test('never overwrites the VAT status that the user stated, and tells a payer of an unpublished account', async () => {
    user = await server.owner({ ...detailsOf(MADE_UP.nordCorp), vatStatus: 'nonPayer', dic: null });
    const company = () => user.call(companyRoutes.get);
    await watch();
    const [todo] = await todos();
    expect([todo.urgency, (await company()).vatPayer]).toEqual(['high', false]);
    const member = await server.join(user, 'member');
    expect((await member.refusal(registerRoutes.applyChange, changeOf(todo))).status).toBe(403);

    const vatFrom = addDays(server.clock.today(), -5);
    await user.call(registerRoutes.applyChange, { ...changeOf(todo), body: { vatFrom } });
    expect(await company()).toMatchObject({
      dic: MADE_UP.nordCorp.dic,
      vatHistory: [{ from: vatFrom, status: 'payer' }],
    });
    await watch();
    expect(await todos()).toMatchObject([{ link: '/settings/accounts' }]);
    await user.call(companyRoutes.addAccount, {
      body: { iban: MADE_UP.nordCorp.accounts![0], isDefault: true },
    });
    await watch();
    expect(await todos()).toEqual([]);
  });

  test('takes an outage for no change, and tries again within hours', async () => {
    const subject = publish(madeUpCompany(602, 'Plátce s.r.o.', { vat: 'payer' }));
    await save(subject.ico);
    publish({ ...subject, vat: 'ended' });
    await later(8);
    vat.system.statusCode = 3;
    await watch();
    expect(await todos()).toEqual([]);
    vat.system.statusCode = 0;
    await server.travel(new Date(server.clock.now().getTime() + 2 * 3_600_000));
    await watch();
    expect(await todos()).toMatchObject([
      { reason: `VAT payer, CZ${subject.ico} → Not a VAT payer` },
    ]);
  });

  test('checks 1,000 Czech customers in at most 25 calls', async () => {
    await watch();
    const subjects = Array.from({ length: 1000 }, (_, n) =>
      publish(madeUpCompany(1000 + n, `Firma ${n} s.r.o.`, { vat: 'payer' })),
    );
    const shared = {
      companyId: user.companyId,
      kind: 'business' as const,
      country: 'CZ',
      automaticReminders: true,
      sortKey: '',
      searchText: '',
    };
    await platform.db.unrestricted(tx =>
      tx.insert(customers).values(subjects.map(one => ({ ...shared, ...detailsOf(one) }))),
    );
    publish({ ...subjects[777], name: 'Přejmenovaná s.r.o.' });
    forgetCalls();
    await watch();
    expect([ares.calls.length, vat.calls.length, vies.calls.length]).toEqual([10, 10, 0]);
    expect(await todos()).toMatchObject([{ reason: 'Firma 777 s.r.o. → Přejmenovaná s.r.o.' }]);
  });
});

test('a customer saved with no address is in the country of their VAT number', async () => {
  const owner = await server.owner();
  const countryOf = async fields =>
    (await owner.call(customerRoutes.create, { body: { name: 'A', ...fields } })).address.country;
  expect(await countryOf({ dic: 'de 811569869' })).toBe('DE');
  expect(await countryOf({ dic: 'DE811569869', ico: '97000159' })).toBe('CZ');
  expect(await countryOf({})).toBe('CZ');
});
