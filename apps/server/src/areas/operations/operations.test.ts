import { existsSync, mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deliveryRoutes } from '@haler/contract/delivery';
import { documentRoutes } from '@haler/contract/documents';
import { afterAll, expect, test } from 'vitest';
import { blobKey } from '../../platform';
import { restoreBackup } from '../../platform/backup/restore-backup';
import { writeBackup } from '../../platform/backup/write-backup';
import { files } from '../../platform/files/tables';
import { ApiClient, startTestServer } from '../../testing';
import { openBooks } from '../../testing/books';
import { dailyBackup } from './backups';
import { verifyAll } from './verify';

const scratch = mkdtempSync(join(tmpdir(), 'haler-backup-'));
// The source is always embedded, so on PostgreSQL this is also the move from one to the other.
const source = await startTestServer(
  { METRICS_TOKEN: 'a-long-enough-token', DAILY_BACKUP: '1' },
  { embedded: true },
);
const target = await startTestServer();
afterAll(async () => {
  await Promise.all([source.close(), target.close()]);
  rmSync(scratch, { recursive: true });
});

const owner = await source.owner({ vatPayer: true });
const books = await openBooks(owner, { email: 'pays@example.com' });
const invoice = await books.issued({
  lines: [{ text: 'Řádek "1"\n\\ 🙂', unitPrice: 999_999_999_99 }],
});
await books.pay(invoice, { amount: 100 });
await owner.call(deliveryRoutes.send, books.on(invoice));
const sealed = source.platform.secrets.seal('bank token');
const backup = join(scratch, 'backup');

async function everyRow({ platform: { db } }) {
  const tables = await db.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_windows' order by 1",
  );
  await db.query("set timezone = 'UTC'");
  const rows = {};
  for (const { tablename } of tables)
    rows[tablename] = (await db.query(`select to_jsonb(t)::text as row from "${tablename}" t`))
      .map(one => one.row)
      .sort();
  return rows;
}

test('a damaged or newer backup changes nothing', async () => {
  expect(await writeBackup(source.platform, backup)).toEqual([]);
  const spoil = async (path, change, message) => {
    const whole = readFileSync(join(backup, path));
    writeFileSync(join(backup, path), change(whole));
    await expect(restoreBackup(target.platform, backup)).rejects.toThrow(message);
    writeFileSync(join(backup, path), whole);
    expect(await target.platform.db.query('select * from users')).toEqual([]);
  };
  await spoil(
    'tables/documents.jsonl.gz',
    bytes => bytes.subarray(0, 200),
    /end of file|incomplete/,
  );
  await spoil('manifest.json', bytes => String(bytes).replace('0000_', '9999_'), 'newer');
  await spoil('secret.key', () => 'another key', 'SECRET_KEY');
});

test('a backup restores every row, file, secret and waiting mail, and numbering goes on', async () => {
  await restoreBackup(target.platform, backup);
  expect(await everyRow(target)).toEqual(await everyRow(source));
  expect(target.platform.secrets.open(sealed)).toBe('bank token');
  expect(await verifyAll(target.platform)).toEqual([]);

  const moved = new ApiClient(target.url, owner.token, owner.companyId);
  expect(await moved.call(documentRoutes.pdf, books.on(invoice))).toEqual(
    await owner.call(documentRoutes.pdf, books.on(invoice)),
  );
  await target.platform.jobs.drain();
  expect(target.mail.to('pays@example.com')).toHaveLength(1);
  const copy = await moved.call(documentRoutes.duplicate, books.on(invoice));
  expect(Number((await moved.call(documentRoutes.issue, books.on(copy))).number)).toBe(
    Number(invoice.number) + 1,
  );
  await expect(target.platform.db.query('update documents set total_gross = 1')).rejects.toThrow(
    'issued document',
  );
  await expect(restoreBackup(target.platform, backup)).rejects.toThrow('has users');
});

test('seven daily backups are kept', async () => {
  for (let day = 1; day <= 9; day++) {
    source.clock.set(`2040-01-0${day}`);
    await dailyBackup.run(source.platform);
  }
  source.clock.reset();
  const kept = readdirSync(join(source.env.DATA_DIR, 'backups')).sort();
  expect([kept.length, kept[0].slice(0, 16)]).toEqual([7, 'daily-2040-01-03']);
  expect(existsSync(join(source.env.DATA_DIR, 'backups', kept[0], 'files', owner.companyId))).toBe(
    true,
  );
});

test('verify finds a lost file', async () => {
  const [file] = await source.platform.db.statement(tx => tx.select().from(files));
  await source.platform.blobs.remove(blobKey(file));
  expect(await verifyAll(source.platform)).toEqual([expect.stringContaining('is missing')]);
});

test('metrics need their token, and hold no ids', async () => {
  expect((await fetch(`${source.url}/metrics`)).status).toBe(401);
  const text = await (
    await fetch(`${source.url}/metrics`, {
      headers: { authorization: 'Bearer a-long-enough-token' },
    })
  ).text();
  expect(text).toContain('haler_jobs{job="deliver-mail",state="created"} 1');
  expect(text).toContain('route="/api/companies/:companyId/documents"');
  expect(text).not.toContain(owner.companyId);
});
