import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { accountRoutes } from '@haler/contract/account';
import { documentRoutes } from '@haler/contract/documents';
import { expect, test } from 'vitest';
import { ApiClient } from '../apps/server/src/testing';
import { eventually } from '../tools/programs';
import { halerProcess, mailServer, scratchFolder } from './support/haler';
import { keepInvoicing } from './support/invoicing';
import { startPostgres, startS3 } from './support/services';

const SECRET_KEY = 'a made-up key of thirty-two letters';

async function twoMachines(settings) {
  const shared = { SECRET_KEY, ...(await startPostgres()).env, ...settings };
  const machines = [await halerProcess(shared), await halerProcess(shared)];
  await Promise.all(machines.map(machine => machine.start()));
  const owner = await machines[0].owner();
  return {
    machines,
    clients: machines.map(machine => new ApiClient(machine.url, owner.token, owner.companyId)),
  };
}

test('two processes on one PostgreSQL and one S3 store give each number and mail once', async () => {
  const mail = await mailServer();
  const { machines, clients } = await twoMachines({ ...mail.env, ...(await startS3()).env });
  const load = await keepInvoicing([...clients, ...clients]);
  await eventually(() => load.acknowledged.size >= 150, 600);
  expect(await load.finish(mail)).toHaveLength(load.acknowledged.size);

  const [documentId] = load.acknowledged.keys();
  const [one, other] = await Promise.all(
    clients.map(client => client.call(documentRoutes.pdf, { params: { documentId } })),
  );
  expect(one.equals(other)).toBe(true);
  expect(machines.flatMap(machine => readdirSync(machine.env.DATA_DIR))).toEqual([]);

  const backup = await machines[1].command('backup', join(scratchFolder(), 'backup'));
  const embedded = await halerProcess({ SECRET_KEY });
  await embedded.command('restore', backup);
  expect(await embedded.command('verify')).toBe('No faults found.');
});

test('they share one rate limit', async () => {
  const { machines, clients } = await twoMachines({ REQUESTS_PER_MINUTE: '10' });
  const token = await machines[1].command('token', 'other@example.com');
  const calls = Array.from({ length: 20 }, (_, i) =>
    new ApiClient(clients[i % 2].url, token).send(accountRoutes.getMe),
  );
  expect((await Promise.all(calls)).filter(answer => answer.ok)).toHaveLength(10);
});
