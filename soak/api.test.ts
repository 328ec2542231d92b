import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { accountRoutes } from '@haler/contract/account';
import { closingRoutes } from '@haler/contract/closing';
import { documentRoutes } from '@haler/contract/documents';
import { expect, test } from 'vitest';
import { seedDemo } from '../apps/server/src/platform';
import { writeBackup } from '../apps/server/src/platform/backup/write-backup';
import { ApiClient, startTestServer } from '../apps/server/src/testing';
import { DATA_SETS, OWNER_EMAIL, SETTINGS } from '../tools/stored-data/data-set';
import { execute, halerProcess, scratchFolder } from './support/haler';
import { rowsOf, withRealIds } from './support/real-ids';

const { API_EXAMPLES = '25', API_SECONDS = '300', SEED = '1' } = process.env;
const METRICS_TOKEN = 'a-made-up-metrics-token';
/** After one of these, every later call would be refused before it is read. */
const LOCKING_OUT = [accountRoutes.signOut, accountRoutes.signOutDevice, closingRoutes.start];

const operationName = ({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`;

async function demoBooks() {
  const server = await startTestServer(SETTINGS, { embedded: true });
  const backup = join(scratchFolder(), 'demo');
  await seedDemo(server.platform);
  await writeBackup(server.platform, backup);
  await server.close();
  return backup;
}

async function schemathesis(owner, description, isChosen, seconds) {
  const paths = Object.entries(description.paths).map(([path, operations]) => [
    path,
    Object.fromEntries(Object.entries(operations).filter(([method]) => isChosen(method))),
  ]);
  const folder = scratchFolder();
  writeFileSync(
    join(folder, 'openapi.json'),
    JSON.stringify({ ...description, paths: Object.fromEntries(paths) }),
  );
  const options = {
    url: owner.url,
    header: `Authorization: Bearer ${owner.token}`,
    checks: 'not_a_server_error',
    phases: 'fuzzing',
    'max-examples': API_EXAMPLES,
    'max-time': Math.ceil(seconds),
    'request-timeout': 30,
    'max-redirects': 0,
    'suppress-health-check': 'all',
    'generation-database': 'none',
    'generation-with-security-parameters': false,
    warnings: 'off',
    seed: SEED,
  };
  const { code = 0, stdout } = await execute(
    'schemathesis',
    [
      'run',
      'openapi.json',
      '--no-shrink',
      ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
      ...LOCKING_OUT.map(route => `--exclude-name=${operationName(route)}`),
    ],
    { cwd: folder, env: { PATH: process.env.PATH }, maxBuffer: 2 ** 26 },
  ).catch(failure => failure);
  console.log(stdout);
  expect.soft(code).toBe(0);
}

/** From the server's own metrics. A route that never said yes was only tried at its gate. */
async function reportStatuses(url) {
  const headers = { authorization: `Bearer ${METRICS_TOKEN}` };
  const metrics = await (await fetch(`${url}/metrics`, { headers })).text();
  const counts = {};
  const succeeded = new Map();
  for (const [, method, route, status, count] of metrics.matchAll(
    /_count\{method="(\w+)",route="(\/api\/.+)",status="(\d+)"\} (\d+)/g,
  )) {
    counts[status] = (counts[status] ?? 0) + Number(count);
    succeeded.set(`${method} ${route}`, succeeded.get(`${method} ${route}`) || status < 300);
  }
  const refusing = [...succeeded.keys()].filter(route => !succeeded.get(route));
  console.log(counts, `${refusing.length} of ${succeeded.size} routes only refused:`, refusing);
}

test.each([
  ['the demo books', demoBooks],
  ['one record of every kind', () => join(DATA_SETS, '0.1.0')],
])('schemathesis draws no 500 or hang from any route, on %s', async (_name, makeBackup) => {
  const backup = await makeBackup();
  const haler = await halerProcess({ ...SETTINGS, METRICS_TOKEN, LOG_LEVEL: 'error' });
  await haler.command('restore', backup);
  await haler.start();
  const { id } = rowsOf(backup, 'users').find(user => user.email === OWNER_EMAIL);
  const { company_id } = rowsOf(backup, 'members').find(member => member.user_id === id);
  const owner = new ApiClient(haler.url, await haler.command('token', OWNER_EMAIL), company_id);
  const published = await (await fetch(`${haler.url}/api/openapi.json`)).json();
  const description = withRealIds(published, backup, company_id);

  // Deleting comes last, or the other routes would find their records gone.
  await schemathesis(owner, description, method => method !== 'delete', API_SECONDS * 0.9);
  // The session held, so the calls were let in.
  expect((await owner.call(documentRoutes.list)).items).not.toEqual([]);
  await schemathesis(owner, description, method => method === 'delete', API_SECONDS * 0.1);
  await reportStatuses(haler.url);
  expect(await haler.command('verify')).toBe('No faults found.');
});
