import { once } from 'node:events';
import { createServer, connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { deliveryRoutes } from '@haler/contract/delivery';
import { expect, onTestFinished, test } from 'vitest';
import { openBooks } from '../apps/server/src/testing/books';
import { eventually } from '../tools/programs';
import { halerProcess, mailServer } from './support/haler';
import { startPostgres } from './support/services';

/** Two processes, one of which is in the middle of a job: the mail server keeps it waiting. */
async function jobUnderWay() {
  const mail = await mailServer();
  const tries = [];
  const slow = createServer(socket => {
    socket.on('error', () => undefined);
    if (tries.push(socket) > 1)
      return socket.pipe(connect(new URL(mail.url).port, '127.0.0.1')).pipe(socket);
    // A greeting, and then a reply that never ends.
    socket.resume().write('220 slow\r\n');
    const drip = setInterval(() => socket.write('250-wait\r\n'), 5000);
    socket.on('close', () => clearInterval(drip));
  });
  await once(slow.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void slow.close());

  const postgres = await startPostgres();
  const settings = {
    ...postgres.env,
    ...mail.env,
    SMTP_URL: `smtp://127.0.0.1:${slow.address().port}`,
    SECRET_KEY: 'a made-up key of thirty-two letters',
  };
  const busy = await halerProcess(settings);
  const other = await halerProcess({ ...settings, DATA_DIR: busy.env.DATA_DIR });
  await busy.start();
  const owner = await busy.owner();
  const books = await openBooks(owner, { email: 'pays@example.com' });
  await owner.call(deliveryRoutes.send, books.on(await books.issued()));
  await eventually(() => tries.length, 120);
  await other.start();

  async function resumes() {
    const since = Date.now();
    await eventually(() => tries.length > 1, 60);
    console.log(`Resumed after ${Math.round((Date.now() - since) / 1000)} s`);
    await eventually(() => mail.received.length, 60);
    expect([tries.length, mail.received.length]).toEqual([2, 1]);
  }
  return { postgres, busy, tries, resumes };
}

test('a job in a frozen process is not started again until that process is dead', async () => {
  const { busy, tries, resumes } = await jobUnderWay();
  busy.signal('SIGSTOP');
  await sleep(70_000);
  expect(tries).toHaveLength(1);
  await busy.stop('SIGKILL');
  await resumes();
});

test('a job that outlives a long outage of PostgreSQL is not started again, and resumes after a kill', async () => {
  const { postgres, busy, tries, resumes } = await jobUnderWay();
  await postgres.crash(() => sleep(40_000));
  await sleep(70_000);
  expect(tries).toHaveLength(1);
  await busy.stop('SIGKILL');
  await resumes();
});

test('a job that ends while PostgreSQL is down resumes within a minute of its return', async () => {
  const { postgres, tries, resumes } = await jobUnderWay();
  await postgres.crash(async () => {
    tries[0].destroy();
    await sleep(15_000);
  });
  await resumes();
});
