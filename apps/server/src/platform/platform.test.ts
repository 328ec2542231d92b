import { Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { accountRoutes } from '@haler/contract/account';
import { MAX_FILE_BYTES, fileRoutes } from '@haler/contract/files';
import { eq, sql } from 'drizzle-orm';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../testing';
import { auditLog, companies, users } from './access/tables';
import { migrate } from './database/migrate';
import {
  blobKey,
  builtOnce,
  createCompany,
  defineJob,
  insertRows,
  keepFile,
  pragueInstant,
} from './index';
import { resumeQuietJobs } from './jobs/leases';
import { createLog } from './log';
import { readSettings } from './settings';

const server = await startTestServer();
afterAll(() => server.close());
const { platform } = server;
const { db, jobs } = platform;

async function bareCompany() {
  const person = await server.user();
  const scope = await createCompany(
    platform,
    person.user,
    { name: 'Vážka' },
    async () => undefined,
  );
  return { scope, owner: person.in(scope.companyId) };
}

describe('row-level security', () => {
  test('is on for every table, which then shows a company its own rows or none', async () => {
    const unguarded = await db.query(`
      select relname from pg_class c where relkind = 'r' and relnamespace = 'public'::regnamespace
      and (not relrowsecurity
        or exists (select from pg_policy where polrelid = c.oid and polname <> 'company_rows'))`);
    expect(unguarded).toEqual([]);
  });

  test('hides and protects other companies even from a query with no filter', async () => {
    const [{ scope }, other] = [await bareCompany(), await bareCompany()];
    expect(await scope.transact(tx => tx.select({ id: companies.id }).from(companies))).toEqual([
      { id: scope.companyId },
    ]);
    expect(await scope.transact(tx => tx.$count(users))).toBe(0);
    const forged = {
      companyId: other.scope.companyId,
      via: 'app',
      action: 'forged',
      at: new Date(),
    };
    await expect(scope.transact(tx => tx.insert(auditLog).values(forged))).rejects.toThrow();
    await expect(scope.transact(tx => tx.delete(auditLog))).rejects.toThrow();
  });

  test('holds for a statement that is built and planned once, whoever runs it', async () => {
    const byId = builtOnce(['id'], (tx, { id }) =>
      tx
        .select({ id: companies.id, owner: { id: users.id } })
        .from(companies)
        .leftJoin(users, eq(users.id, companies.ownerId))
        .where(eq(companies.id, id)),
    );
    const [{ scope }, other] = [await bareCompany(), await bareCompany()];
    const id = scope.companyId;
    // PostgreSQL keeps a plan from the sixth run on.
    for (let run = 0; run < 7; run++)
      expect(await scope.transact(tx => byId(tx, { id }))).toEqual([{ id, owner: null }]);
    expect(await other.scope.transact(tx => byId(tx, { id }))).toEqual([]);
    expect(await db.statement(tx => byId(tx, { id }))).toEqual([
      { id, owner: { id: scope.ownerId } },
    ]);
    expect(await other.scope.transact(tx => byId(tx, { id }))).toEqual([]);
  });

  test('comes back after a nested unrestricted step', async () => {
    const { scope } = await bareCompany();
    await scope.transact(async tx => {
      expect(await db.unrestricted(inner => inner.$count(users))).toBeGreaterThan(0);
      expect(await tx.$count(users)).toBe(0);
    });
  });
});

describe('transactions', () => {
  test('do not pass for committed after a swallowed SQL error, unless it had a savepoint', async () => {
    const failing = tx => tx.execute(sql`select 1 / 0`);
    await expect(db.unrestricted(tx => failing(tx).catch(() => 'ignored'))).rejects.toThrow();
    expect(
      await db.unrestricted(tx => db.savepoint(async () => failing(tx)).catch(() => 'undone')),
    ).toBe('undone');
  });

  test('refuse mail, and queries that outlive them', async () => {
    const mail = { to: ['a@example.com'], subject: 'Hi', text: 'Hi' };
    await expect(db.unrestricted(() => platform.mailer.send(mail))).rejects.toThrow(
      'inside a transaction',
    );
    const { leaked } = await db.unrestricted(async tx => ({ leaked: tx }));
    await expect(leaked.execute(sql`select 1`)).rejects.toThrow();
  });

  test('exclusive work takes turns', async () => {
    const order = [];
    const work = name =>
      db.exclusively('key', async () => void order.push(name, await sleep(5, name)));
    await Promise.all([work('a'), work('b')]);
    expect(order.join('')).toBe('aabb');
  });
});

test('rows inserted together keep their order and their text, and only their own company', async () => {
  const [{ scope }, other] = [await bareCompany(), await bareCompany()];
  const texts = ['"\'); --', '\\ud83d', '\\\ud83d', 'Žďár 😀', ...Array(600).fill('x')];
  const at = new Date('2027-01-06T10:00:00.123Z');
  const rows = texts.map((action, position) => ({
    companyId: scope.companyId,
    via: 'app',
    action,
    details: position === 0 ? { action } : undefined,
    at,
  }));
  const stored = await scope.transact(tx => insertRows(tx, auditLog, rows, 'returning action'));
  expect(stored.map(row => row.action)).toEqual(texts.with(2, '\\\ufffd'));
  const [first] = await scope.transact(tx =>
    tx.select().from(auditLog).where(eq(auditLog.action, texts[0])),
  );
  expect(first).toMatchObject({ ...rows[0], userId: null });
  await expect(other.scope.transact(tx => insertRows(tx, auditLog, rows))).rejects.toThrow();
});

describe('jobs', () => {
  const runs = [];
  const flaky = defineJob({
    name: 'flaky',
    retries: 1,
    async run(_platform, payload, { isLast }) {
      runs.push(payload);
      if (!isLast) throw new Error('not yet');
    },
  });
  const daily = defineJob({
    name: 'daily',
    schedule: { dailyAtHour: 8 },
    run: async () => runs.push('daily'),
  });
  let release;
  const stalling = defineJob({
    name: 'stalling',
    async run() {
      runs.push('began');
      if (!release) await new Promise(resolve => (release = resolve));
      runs.push('ended');
    },
  });
  platform.areas = [...platform.areas, { jobs: [flaky, daily, stalling] }];
  const quietFor = async seconds => {
    await db.query(`update pgboss.job set started_on = now() - interval '${seconds} seconds'`);
    await resumeQuietJobs(db);
  };

  test('that were cut off resume once they have been quiet for half a minute', async () => {
    await jobs.enqueue(daily);
    await db.query("update pgboss.job set state = 'active' where state = 'created'");
    await quietFor(5);
    await jobs.drain();
    expect(runs).toEqual([]);
    await quietFor(31);
    await jobs.drain();
    expect(runs.splice(0)).toEqual(['daily']);
  });

  test('that have only stalled are not run beside themselves', async () => {
    await jobs.enqueue(stalling);
    const first = jobs.drain();
    await vi.waitUntil(() => release, 60_000);
    await quietFor(31);
    const second = jobs.drain();
    const retaken = "select 1 from pgboss.job where state = 'active' and retry_count = 1";
    await vi.waitUntil(async () => (await db.query(retaken)).length, 60_000);
    release();
    await Promise.all([first, second]);
    expect(runs.splice(0)).toEqual(['began', 'ended']);
  });

  test('are queued only by a commit, and tried again', async () => {
    const rolledBack = db.unrestricted(async () => {
      await jobs.enqueue(flaky, 'lost');
      throw new Error('rolled back');
    });
    await expect(rolledBack).rejects.toThrow('rolled back');
    await db.unrestricted(() => jobs.enqueue(flaky, 'kept'));
    for (let i = 0; i < 3; i++) await jobs.drain({ early: true });
    expect(runs.splice(0)).toEqual(['kept', 'kept']);
  });

  test('on a schedule run once a slot, also after downtime', async () => {
    const counts = [];
    for (const [day, time] of [
      ['2040-03-01', '09:00'],
      ['2040-03-02', '07:59'],
      ['2040-03-09', '08:01'],
    ]) {
      await server.travel(pragueInstant(day, time));
      await Promise.all([jobs.runScheduled(), jobs.runScheduled()]);
      counts.push(runs.splice(0).length);
    }
    expect(counts).toEqual([1, 0, 1]);
  });
});

describe('files', () => {
  const upload = (owner, bytes, name = 'účtenka.html') =>
    owner.call(fileRoutes.upload, { files: [{ name, bytes, contentType: 'text/html' }] });

  test('come back as downloads, and abandoned ones are deleted', async () => {
    const { owner, scope } = await bareCompany();
    const [kept, twin] = [await upload(owner, '<b>same</b>'), await upload(owner, '<b>same</b>')];
    const row = await keepFile(scope, kept.id);
    await server.travel(new Date(server.clock.now().getTime() + 26 * 3_600_000));
    await jobs.runScheduled();

    const response = await owner.send(fileRoutes.download, { params: { fileId: kept.id } });
    expect(response.headers.get('content-disposition')).toBe(
      "attachment; filename*=UTF-8''%C3%BA%C4%8Dtenka.html",
    );
    expect(await response.text()).toBe('<b>same</b>');
    expect(await platform.blobs.get(blobKey(row))).toHaveLength(11);
    expect(await owner.refusal(fileRoutes.download, { params: { fileId: twin.id } })).toMatchObject(
      { status: 404 },
    );
  });

  test('past the limit are refused with its size', async () => {
    const { owner } = await bareCompany();
    const files = [{ name: 'big', bytes: new Uint8Array(MAX_FILE_BYTES + 1) }];
    expect(await owner.refusal(fileRoutes.upload, { files })).toMatchObject({
      status: 413,
      values: { megabytes: 25 },
    });
  });
});

test('bad input is refused by field, in the user’s language', async () => {
  const user = await server.user({ uiLanguage: 'cs' });
  expect(
    await user.refusal(accountRoutes.updateMe, { body: { name: 'a\0', uiLanguage: 'xx' } }),
  ).toMatchObject({
    status: 400,
    code: 'invalid_input',
    message: 'Některé údaje je potřeba opravit.',
    fields: { name: 'invalid_text', uiLanguage: 'invalid_value' },
  });
});

test('a rate limit opens again when its window ends', async () => {
  const take = () => platform.limits.take({ key: 'test', max: 2, seconds: 60 });
  expect((await Promise.all([take(), take(), take()])).filter(wait => wait > 0)).toHaveLength(1);
  await server.travel(new Date(server.clock.now().getTime() + 61_000));
  expect(await take()).toBe(0);
});

test('data from a newer version is refused', async () => {
  await db.query(
    "update history.migrations set hash = 'newer' where name = 'guards'; insert into history.migrations values ('9999_later.sql', '')",
  );
  await expect(migrate(db)).rejects.toThrow('newer or different version');
});

test('a public address needs real settings', () => {
  expect(() => readSettings({ HOST: '0.0.0.0' })).toThrow('needs PUBLIC_URL, SMTP_URL, SECRET_KEY');
  expect(() => readSettings({ PUBLIC_URL: 'https://example.com', STAND_INS: '1' })).toThrow(
    'Stand-ins',
  );
  expect(() => readSettings({ PORT: 'eighty' })).toThrow('PORT');
});

test('logs leave out an error’s message, and secrets are sealed', () => {
  let logged = '';
  const sink = new Writable({ write: (chunk, _encoding, done) => done(void (logged += chunk)) });
  createLog('info', sink).error({ err: new Error('params: jana@example.com') });
  expect(logged).toContain('"type":"Error"');
  expect(logged).not.toContain('jana');

  const sealed = platform.secrets.seal('bank token');
  expect(Buffer.from(sealed, 'base64').includes('bank token')).toBe(false);
  expect(platform.secrets.open(sealed)).toBe('bank token');
});
