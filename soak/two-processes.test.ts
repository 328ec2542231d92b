import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ROOT } from '../apps/server/src/platform/paths';
import { scratchFolder } from './support/haler';
import { startPostgres, startS3 } from './support/services';

const { API_TESTS = 'apps/server/src tools/stored-data' } = process.env;

test('two processes on one PostgreSQL and one S3 store pass the API tests', async () => {
  const tallyFile = join(scratchFolder(), 'tally');
  const env = {
    PATH: process.env.PATH,
    NO_COLOR: '1',
    LOG_LEVEL: process.env.LOG_LEVEL,
    SEED: process.env.SEED,
    TEST_TWO_SERVERS: tallyFile,
    TEST_DATABASE_URL: (await startPostgres()).env.DATABASE_URL,
    ...(await startS3()).env,
  };
  const vitest = spawn('npx', ['vitest', 'run', '--maxWorkers=1', ...API_TESTS.split(' ')], {
    cwd: ROOT,
    env,
    stdio: 'inherit',
  });
  expect((await once(vitest, 'exit'))[0]).toBe(0);

  const tallies = readFileSync(tallyFile, 'utf8').trim().split('\n').map(JSON.parse);
  const [first, second, jobs] = ['first', 'second', 'jobsRun'].map(name =>
    tallies.reduce((sum, tally) => sum + tally[name], 0),
  );
  console.log(`Requests: ${first} and ${second}. Jobs in the second process: ${jobs}.`);
  expect(Math.min(first, second, jobs)).toBeGreaterThan(0);
}, 3_600_000);
