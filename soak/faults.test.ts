import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { eventually } from '../tools/programs';
import { execute, halerProcess, mailServer, scratchFolder } from './support/haler';
import { importInSteps } from './support/importing';
import { keepInvoicing } from './support/invoicing';
import { startPostgres } from './support/services';

async function busyServer(settings = {}) {
  const mail = await mailServer();
  const haler = await halerProcess({ ...mail.env, ...settings });
  await haler.start();
  const owner = await haler.owner();
  const load = await keepInvoicing([owner, owner, owner]);
  const progress = () => {
    const before = load.acknowledged.size;
    return eventually(() => load.acknowledged.size > before + 3, 120);
  };
  async function finish() {
    const mails = await load.finish(mail);
    expect(await haler.command('verify')).toBe('No faults found.');
    expect(await haler.stop('SIGTERM')).toBe(0);
    return mails;
  }
  await progress();
  return { haler, owner, mail, load, progress, finish };
}

test('50 kills during issuing, sending and importing lose nothing acknowledged and leave no gap', async () => {
  const { haler, owner, finish } = await busyServer();
  const imports = importInSteps(owner);
  const pauses = fc.sample(fc.noBias(fc.integer({ min: 100, max: 1200 })), 50);
  for (const [kill, pause] of pauses.entries()) {
    if (kill % 5 === 0) await imports.step();
    await sleep(pause);
    await haler.stop('SIGKILL');
    await haler.start();
  }
  await imports.finish();
  await finish();
});

test('a mail outage and a graceful restart send each mail once', async () => {
  const { haler, mail, load, progress, finish } = await busyServer();
  mail.down = true;
  await progress();
  mail.down = false;
  await progress();
  expect(await haler.stop('SIGTERM')).toBe(0);
  await haler.start();
  expect(await finish()).toHaveLength(load.acknowledged.size);
});

test('the server rides out three crashes of PostgreSQL', async () => {
  const postgres = await startPostgres();
  const { progress, finish } = await busyServer(postgres.env);
  for (let i = 0; i < 3; i++) {
    await postgres.crash();
    await progress();
  }
  await finish();
});

test.runIf(process.getuid() === 0)('a full disk loses nothing', async () => {
  const disk = scratchFolder();
  await execute('mount', ['-t', 'tmpfs', '-o', 'size=256m', 'tmpfs', disk]);
  onTestFinished(() => execute('umount', ['-l', disk]));
  const { haler, progress, finish } = await busyServer({ DATA_DIR: join(disk, 'data') });
  for (let i = 0; i < 3; i++) {
    expect(() => writeFileSync(join(disk, 'filler'), Buffer.alloc(256 * 2 ** 20))).toThrow(
      'ENOSPC',
    );
    await sleep(5000);
    rmSync(join(disk, 'filler'));
    // As a service manager would: a database that cannot write its log ends the process.
    if (!haler.running()) await haler.start();
    await progress();
  }
  await finish();
});
