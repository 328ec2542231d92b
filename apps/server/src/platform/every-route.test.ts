import { randomUUID } from 'node:crypto';
import { paramNames } from '@haler/contract';
import { PLANS, ROLES, planHas } from '@haler/core';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../testing';
import { contractRoutes, exampleInput } from '../testing/contract-routes';
import { seedDemo, setUserPlan } from './index';

const server = await startTestServer({ REQUESTS_PER_MINUTE: '1000000' });
afterAll(() => server.close());
const { platform } = server;
const routes = await contractRoutes();
const inCompany = routes.filter(route => route.path.includes(':companyId'));
const label = route => `${route.method} ${route.path}`;
const { companyId: victim } = await (await seedDemo(platform)).scope('payer');

/** Calls a route with `id` in every place that takes one. */
async function tryRoute(client, route, id = randomUUID()) {
  const params = Object.fromEntries(
    paramNames(route.path)
      .filter(name => name !== 'companyId')
      .map(name => [name, id]),
  );
  const [query, body] = [route.query, route.body].map(schema => exampleInput(schema, id));
  const response = await client.send(route, {
    params,
    query,
    body,
    files: [{ name: 'note.txt', bytes: 'Hello' }],
  });
  await response.arrayBuffer();
  return response.status;
}

async function answersOtherThan(status, client, list) {
  const others = [];
  for (const route of list)
    if ((await tryRoute(client, route)) !== status) others.push(label(route));
  return others;
}

test('the server serves exactly the contract, and describes it', async () => {
  const served = platform.areas
    .flatMap(area => area.handlers ?? [])
    .map(handler => label(handler.route));
  expect(served.sort()).toEqual(routes.map(label).sort());
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(routes.length);
});

test('a route in a company asks for a permission, and reading changes nothing', () => {
  expect(
    inCompany.filter(route => route.access === 'user' || route.access === 'public').map(label),
  ).toEqual([]);
  expect(
    inCompany.filter(route => route.access === 'read' && route.method !== 'GET').map(label),
  ).toEqual([
    // Anyone may ask the bot; what it then does goes through the use cases' own checks.
    'POST /api/companies/:companyId/bot/messages',
  ]);
});

test('without a token only public routes answer', async () => {
  expect(
    await answersOtherThan(
      401,
      server.guest,
      routes.filter(route => route.access !== 'public'),
    ),
  ).toEqual([]);
});

test('to a stranger, a company does not exist', async () => {
  expect(await answersOtherThan(404, (await server.owner()).in(victim), inCompany)).toEqual([]);
});

test(
  'another company’s ids are answered as unknown ones, and its rows stay as they were',
  { timeout: 300_000 },
  async () => {
    const tables = (
      await platform.db.query(`
    select table_name from information_schema.columns where table_schema = 'public' and column_name in ('company_id', 'id')
    and udt_name = 'uuid' group by 1 having count(*) = 2`)
    ).map(row => row.table_name);
    const readVictim = () =>
      platform.db.query(
        tables
          .map(
            name =>
              `(select '${name}' as name, min(id::text) as id, md5(string_agg(t::text, '' order by id)) from "${name}" t where company_id = '${victim}')`,
          )
          .join(' union all '),
      );
    const before = await readVictim();
    const theirs = before.filter(table => table.id);
    expect(theirs.map(table => table.name)).toEqual(
      expect.arrayContaining(['documents', 'customers', 'files']),
    );

    const stranger = await server.owner();
    const differing = [];
    const takesId = route =>
      paramNames(route.path).length > 1 ||
      JSON.stringify(
        [route.body, route.query].map(schema => exampleInput(schema, '<id>')),
      ).includes('<id>');
    for (const route of inCompany.filter(takesId)) {
      // Past every rate limit, which would otherwise answer in the route's place.
      const attempt = async id => {
        await server.travel(new Date(server.clock.now().getTime() + 3_600_000));
        return tryRoute(stranger, route, id);
      };
      const unknown = await attempt(randomUUID());
      for (const { name, id } of theirs) {
        const status = await attempt(id);
        if (status !== unknown || status >= 500)
          differing.push(`${label(route)} with one of ${name}: ${status}, not ${unknown}`);
      }
    }
    expect(differing).toEqual([]);
    expect(await readVictim()).toEqual(before);
  },
);

const MAY = {
  owner: ['read', 'write', 'manage', 'readPay'],
  member: ['read', 'write'],
  accountant: ['read', 'readPay'],
};

test.each(ROLES.flatMap(role => PLANS.map(plan => [role, plan])))(
  'each route lets in an %s on %s only as far as it should',
  async (role, plan) => {
    const owner = await server.owner();
    const caller = role === 'owner' ? owner : await server.join(owner, role);
    await setUserPlan(platform, owner.user.id, plan);
    const expected = route => {
      if (role === 'accountant' && !planHas(plan, 'accountantAccess')) return 402;
      if (!MAY[role].includes(route.access)) return 403;
      if (role === 'member' && plan !== 'team' && route.access === 'write') return 402;
      return route.feature && !planHas(plan, route.feature) ? 402 : null;
    };
    const wrong = [];
    for (const route of inCompany) {
      const status = await tryRoute(caller, route);
      const right = expected(route)
        ? status === expected(route)
        : ![401, 403, 500].includes(status);
      if (!right) wrong.push(`${label(route)}: ${status}`);
    }
    expect(wrong).toEqual([]);
  },
);
