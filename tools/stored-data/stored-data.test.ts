// The stored-data promise. If this fails, change the code or add a migration: never a released data set.
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { paramNames } from '@haler/contract';
import { documentRoutes } from '@haler/contract/documents';
import { mileageRoutes } from '@haler/contract/mileage';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { verifyAll } from '../../apps/server/src/areas/operations/verify';
import { manifestPath } from '../../apps/server/src/platform/backup/manifest';
import { restoreBackup } from '../../apps/server/src/platform/backup/restore-backup';
import { startTestServer } from '../../apps/server/src/testing';
import { contractRoutes } from '../../apps/server/src/testing/contract-routes';
import { DATA_SETS, OWNER_EMAIL, SETTINGS } from './data-set';

/** Their rows live for minutes, and losing them loses nothing. */
const PASSING = {
  sign_in_codes: 'a code that was mailed and not yet typed',
  provider_records: 'a sign-in under way',
  chat_link_codes: 'a code that was shown and not yet sent to the bot',
  matrix_queue: 'chat messages under way',
  rate_windows: 'counts for rate limits',
  scheduled_runs: 'when each job last ran; without it, they run again',
};

/** Where the ids that fit a parameter are. */
const IDS = {
  changeId: 'change_id as id from register_checks where change_id is not null',
  customerId: 'id from customers',
  documentId: 'id from documents',
  fileId: 'id from files',
  id: 'id from expenses',
  importId: 'id from imports',
  itemId: 'id from stock_items',
  letterId: 'id from letters',
  replyId: 'id from letter_replies',
  ruleId: 'id from recurring_rules',
  runId: 'id from payroll_runs',
  transactionId: 'id from bank_transactions',
  tripId: 'id from trips',
};

/** A value for each query parameter that some route requires. */
const QUERY = {
  currency: 'EUR',
  date: '2027-01-05',
  form: 'vatReturn',
  from: '2026-01-01',
  line: '1',
  month: '2027-01',
  period: '2026-12',
  search: 'Brno',
  to: '2027-12-31',
  year: 2026,
};

function requiredQuery({ query }) {
  const required = Object.entries(query?.shape ?? {}).filter(
    ([, field]) => !field.safeParse(undefined).success,
  );
  return Object.fromEntries(
    required.map(([name, field]) => [name, QUERY[name] ?? field.options?.[0]]),
  );
}

const versions = readdirSync(DATA_SETS)
  .filter(name => /^\d/.test(name))
  .sort((a, b) => a.localeCompare(b, 'en', { numeric: true }));

describe.each(versions)('the data of version %s', version => {
  const folder = join(DATA_SETS, version);
  let server, owner;
  const query = text => server.platform.db.query(text);

  beforeAll(async () => {
    server = await startTestServer(SETTINGS);
    await restoreBackup(server.platform, folder);
    await server.travel(new Date(JSON.parse(readFileSync(manifestPath(folder))).createdAt));
    const user = await server.user({ email: OWNER_EMAIL });
    const [member] = await query(`select * from members where user_id = '${user.user.id}'`);
    owner = user.in(member.company_id);
  });
  afterAll(() => server.close());

  test.runIf(version === versions.at(-1))('fills every table', async () => {
    const empty = [];
    for (const { name } of await query(
      "select tablename as name from pg_tables where schemaname = 'public'",
    ))
      if ((await query(`select 1 from "${name}" limit 1`)).length === 0) empty.push(name);
    expect(empty.filter(name => !PASSING[name])).toEqual([]);
  });

  test('passes the audit, with its figures unchanged', async () => {
    expect(await verifyAll(server.platform)).toEqual([]);
    const issued = (await owner.call(documentRoutes.list)).items.filter(one => one.number);
    expect(
      issued.map(one => `${one.type} ${one.number}: ${one.totalGross}, owed ${one.owed}`).sort(),
    ).toMatchSnapshot();
  });

  test('opens its sealed secrets', async () => {
    const columns = await query(`
      select table_name, column_name from information_schema.columns
      where table_schema = 'public' and table_name <> 'matrix_queue'
        and (column_name like 'sealed%' or (column_name = 'certificate' and table_name <> 'revolut_keys'))`);
    expect(columns.length).toBeGreaterThanOrEqual(9);
    for (const { table_name: table, column_name: column } of columns) {
      for (const { sealed } of await query(
        `select ${column} as sealed from ${table} where ${column} is not null`,
      ))
        expect(server.platform.secrets.open(sealed), table).not.toBe('');
    }
  });

  test('answers every GET route, for every record', async () => {
    const faults = [];
    for (const route of (await contractRoutes()).filter(one => one.method === 'GET')) {
      const [name] = paramNames(route.path).filter(one => one !== 'companyId');
      const records = name ? await query(`select ${IDS[name]}`) : [{}];
      const statuses = [];
      for (const { id } of records) {
        const response = await owner.send(route, {
          params: { [name]: id },
          query: {
            ...requiredQuery(route),
            ...(route === mileageRoutes.distance && { from: 'Brno', to: 'Praha' }),
          },
        });
        await response.arrayBuffer();
        statuses.push(response.status);
      }
      if (!statuses.includes(200) || statuses.some(status => status >= 500))
        faults.push(`${route.path}: ${statuses}`);
    }
    expect(faults).toEqual([]);
  });

  test('finishes the jobs that were waiting', async () => {
    await server.platform.jobs.drain();
    expect(server.mail.to('eva@example.com')).toHaveLength(1);
  });
});
