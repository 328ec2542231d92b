import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@haler/contract/account';
import { accountantRoutes } from '@haler/contract/accountant';
import { closingRoutes } from '@haler/contract/closing';
import { companyRoutes } from '@haler/contract/companies';
import { dataBoxRoutes } from '@haler/contract/data-box';
import { documentRoutes } from '@haler/contract/documents';
import { memberRoutes } from '@haler/contract/members';
import { todoRoutes } from '@haler/contract/todos';
import { addDays } from '@haler/core';
import { afterAll, expect, test } from 'vitest';
import { DEMO_ACCOUNTS, requireRoomFor, seedDemo, setUserPlan, systemScope } from '../../platform';
import { startTestServer } from '../../testing';
import { openBooks } from '../../testing/books';

const server = await startTestServer();
afterAll(() => server.close());
const { platform } = server;

const address = () => `${randomUUID()}@example.com`;
const invite = (owner, email, role = 'member') =>
  owner.call(memberRoutes.invite, { body: { email, role } });
const named = invitation => ({ params: { invitationId: invitation.id } });
const person = ({ user }) => ({ params: { userId: user.id } });
const anotherCompany = async (owner, name) =>
  owner.in((await server.owner({ email: owner.user.email, name })).companyId);

test('an invitation is mailed, works once, and only for its address', async () => {
  const [owner, guest, stranger] = [
    await server.owner(),
    await server.user({ uiLanguage: 'cs' }),
    await server.user(),
  ];
  const invitation = await invite(owner, ` ${guest.user.email.toUpperCase()}`);
  await platform.jobs.drain();
  expect(server.mail.to(guest.user.email)).toMatchObject([
    { subject: expect.stringContaining('Pozvánka'), text: expect.stringContaining('/invitations') },
  ]);
  expect((await stranger.call(memberRoutes.received)).items).toEqual([]);
  expect((await stranger.refusal(memberRoutes.accept, named(invitation))).code).toBe(
    'invitation_gone',
  );

  expect(await guest.call(memberRoutes.accept, named(invitation))).toEqual({
    companyId: owner.companyId,
  });
  expect((await (await openBooks(guest.in(owner.companyId))).issued()).number).toBeTruthy();
  await owner.call(memberRoutes.remove, person(guest));
  expect((await guest.in(owner.companyId).refusal(documentRoutes.list)).status).toBe(404);
  expect((await guest.refusal(memberRoutes.accept, named(invitation))).code).toBe(
    'invitation_gone',
  );
});

test('an invitation ends when it expires, is withdrawn, or the plan has no room', async () => {
  const [owner, guest] = [await server.owner(), await server.user()];
  const refusal = async invitation =>
    (await guest.refusal(memberRoutes.accept, named(invitation))).code;
  const old = await invite(owner, guest.user.email);
  await server.travel(addDays(server.clock.today(), 15));
  expect(await refusal(old)).toBe('invitation_gone');
  const withdrawn = await invite(owner, guest.user.email);
  await owner.call(memberRoutes.withdraw, named(withdrawn));
  expect(await refusal(withdrawn)).toBe('invitation_gone');
  const late = await invite(owner, guest.user.email);
  await setUserPlan(platform, owner.user.id, 'pro');
  expect(await refusal(late)).toBe('invitation_beyond_plan');
});

test('five seats are shared by an owner’s companies, also in a race; accountants take none', async () => {
  const owner = await server.owner();
  const second = await anotherCompany(owner, 'Second');
  const member = await server.join(owner, 'member');
  const answers = await Promise.all(
    Array.from({ length: 6 }, (_, index) =>
      (index % 2 ? owner : second).send(memberRoutes.invite, {
        body: { email: address(), role: 'member' },
      }),
    ),
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([200, 200, 200, 402, 402, 402]);
  await invite(second, member.user.email);
  await invite(owner, address(), 'accountant');
  const accountant = await server.join(owner, 'accountant');
  const promotion = { ...person(accountant), body: { role: 'member' } };
  expect((await owner.refusal(memberRoutes.changeRole, promotion)).status).toBe(402);
});

test('a company keeps its owner, and someone removed leaves no way in behind', async () => {
  const owner = await server.owner();
  const partner = await server.join(owner, 'owner');
  const refusals = [
    await partner.refusal(memberRoutes.remove, person(owner)),
    await partner.refusal(memberRoutes.changeRole, { ...person(owner), body: { role: 'member' } }),
    await owner.refusal(memberRoutes.leave, { params: { id: owner.companyId } }),
  ];
  expect(refusals.map(one => one.code)).toEqual(Array(3).fill('owner_stays'));

  await invite(partner, address(), 'owner');
  await owner.call(dataBoxRoutes.updateSettings, { body: { accountantEmail: partner.user.email } });
  await owner.call(memberRoutes.remove, person(partner));
  expect(await owner.call(memberRoutes.list)).toMatchObject({
    people: [{ isPayer: true }],
    invitations: [],
  });
  expect((await owner.call(dataBoxRoutes.settings)).accountantEmail).toBeNull();
});

test('when Team ends, further members and companies only read until it is back', async () => {
  const owner = await server.owner();
  const second = await anotherCompany(owner, 'Second');
  const member = await server.join(owner, 'member');
  await setUserPlan(platform, owner.user.id, 'pro');

  expect((await owner.call(accountRoutes.getMe)).companies.map(one => one.plan)).toEqual([
    'pro',
    'basic',
  ]);
  await owner.call(documentRoutes.create, { body: {} });
  const pauses = async user =>
    (await user.call(accountRoutes.getMe)).companies.map(one => one.pausedBy);
  expect(await pauses(owner)).toEqual([null, 'companies']);
  expect(await pauses(member)).toEqual(['members']);
  for (const paused of [member, second]) {
    await paused.call(documentRoutes.list);
    expect((await paused.refusal(documentRoutes.create, { body: {} })).status).toBe(402);
    expect((await paused.call(todoRoutes.list)).items.map(todo => todo.id)).toContain('plan');
  }
  const job = await systemScope(platform, second.companyId);
  expect(() => requireRoomFor(job, 'invoicesPerMonth', 0)).toThrow('plan_limit');

  await setUserPlan(platform, owner.user.id, 'team');
  for (const back of [member, second]) await back.call(documentRoutes.create, { body: {} });
});

test(
  'an accountant’s lists span their clients, and a closed account leaves nothing',
  { timeout: 300_000 },
  async () => {
    await seedDemo(platform);
    const stranger = await server.owner();
    await (await openBooks(stranger)).issued();
    const accountant = await server.user({ email: 'karel@example.com' });
    const everything = async route => {
      const items = [];
      for (let cursor; cursor !== null;) {
        const page = await accountant.call(route, {
          query: { cursor, limit: route === accountantRoutes.documents ? 100 : 2 },
        });
        items.push(...page.items);
        cursor = page.nextCursor;
      }
      return items;
    };
    const clientsIn = items => [...new Set(items.map(item => item.client.id))].sort();
    const [trader, designer, payer] = Object.values(DEMO_ACCOUNTS);

    const documents = await everything(accountantRoutes.documents);
    const [{ count }] = await platform.db.query(
      "select count(*)::int from documents where number is not null and company_id::text like '00000000-%'",
    );
    expect(new Set(documents.map(one => one.id)).size).toBe(count);
    expect(documents).toHaveLength(count);
    const letters = await everything(accountantRoutes.letters);
    const deadlines = (await everything(accountantRoutes.deadlines)).map(
      letter => letter.deadline ?? '',
    );
    expect(deadlines.length).toBeGreaterThan(0);
    expect(letters.length).toBeGreaterThanOrEqual(deadlines.length);
    expect(deadlines).toEqual(deadlines.toSorted());

    await server.user({ email: trader.email, plan: 'basic' });
    const clients = await everything(accountantRoutes.clients);
    expect(clients.filter(one => !one.open)).toMatchObject([{ id: trader.companyId, todos: [] }]);
    expect(clientsIn(await everything(accountantRoutes.documents))).toEqual([
      designer.companyId,
      payer.companyId,
    ]);
    expect(clientsIn(await everything(accountantRoutes.letters))).not.toContain(trader.companyId);

    const [leaving, staying] = [
      await server.user({ email: payer.email }),
      await server.user({ email: designer.email }),
    ];
    const close = user => user.call(closingRoutes.start, { body: { email: user.user.email } });
    expect(
      (await leaving.refusal(closingRoutes.start, { body: { email: designer.email } })).fields,
    ).toHaveProperty('email');
    const { deleteOn } = await close(leaving);
    await close(staying);
    await staying.call(closingRoutes.cancel);
    await platform.jobs.drain();
    expect(server.mail.to(payer.email)).toMatchObject([
      { subject: expect.stringContaining('will be deleted') },
    ]);
    const sweep = platform.areas
      .flatMap(area => area.jobs ?? [])
      .find(job => job.name === 'delete-closed-accounts');
    const sweepOn = async day => {
      await server.travel(day);
      await sweep.run(platform);
      await platform.jobs.drain();
    };
    const keys = await platform.db.query(
      "select company_id || '/' || hash as key from files where company_id = $1",
      [payer.companyId],
    );
    const storedFiles = async () =>
      (await Promise.allSettled(keys.map(({ key }) => platform.blobs.get(key)))).filter(
        read => read.status === 'fulfilled',
      ).length;

    await sweepOn(addDays(deleteOn, -1));
    await leaving.in(payer.companyId).call(documentRoutes.list);
    expect(await storedFiles()).toBeGreaterThan(0);
    await sweepOn(deleteOn);
    expect((await leaving.refusal(accountRoutes.getMe)).status).toBe(401);
    expect(await storedFiles()).toBe(0);
    await staying.in(designer.companyId).call(companyRoutes.get);

    const traces = [];
    for (const { tablename } of await platform.db.query(
      "select tablename from pg_tables where schemaname = 'public'",
    )) {
      const pattern = [payer.companyId, payer.email, leaving.user.id].join('|');
      const rows = await platform.db.query(
        `select 1 from "${tablename}" t where t::text ~ $1 limit 1`,
        [pattern],
      );
      if (rows.length > 0) traces.push(tablename);
    }
    expect(traces).toEqual([]);
  },
);
