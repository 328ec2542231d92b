import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { accountRoutes } from '@haler/contract/account';
import { closingRoutes } from '@haler/contract/closing';
import { documentRoutes } from '@haler/contract/documents';
import { expect, test } from 'vitest';
import { openBooks } from '../apps/server/src/testing/books';
import { execute, halerProcess, scratchFolder } from './support/haler';

const { API_EXAMPLES = '25', API_SECONDS = '600', SEED = '1' } = process.env;
/** After one of these, every later call would be refused before it is read. */
const LOCKING_OUT = [accountRoutes.signOut, accountRoutes.signOutDevice, closingRoutes.start];

const operationName = ({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`;

test('schemathesis draws no 500 or hang from any route', async () => {
  const haler = await halerProcess({ LOG_LEVEL: 'error' });
  await haler.start();
  const owner = await haler.owner();
  const books = await openBooks(owner, { email: 'pays@example.com' });
  const invoice = await books.issued();
  const folder = scratchFolder();
  writeFileSync(
    join(folder, 'schemathesis.toml'),
    `[parameters]
    "path.companyId" = "${owner.companyId}"
    "path.customerId" = "${books.customer.id}"
    "path.documentId" = "${invoice.id}"`,
  );

  const options = {
    header: `Authorization: Bearer ${owner.token}`,
    checks: 'not_a_server_error',
    phases: 'fuzzing',
    'max-examples': API_EXAMPLES,
    'max-time': API_SECONDS,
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
      `${haler.url}/api/openapi.json`,
      '--no-shrink',
      ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
      ...LOCKING_OUT.map(route => `--exclude-name=${operationName(route)}`),
    ],
    { cwd: folder, env: { PATH: process.env.PATH }, maxBuffer: 2 ** 26 },
  ).catch(failure => failure);
  console.log(stdout);

  expect(code).toBe(0);
  // The session held to the end, so the calls were let in.
  expect((await owner.call(documentRoutes.get, books.on(invoice))).number).toBe(invoice.number);
  expect(await haler.command('verify')).toBe('No faults found.');
});
