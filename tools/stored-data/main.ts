// Writes this version's made-up data set, which every later version must open: main.ts [--replace]
import assert from 'node:assert/strict';
import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { writeBackup } from '../../apps/server/src/platform/backup/write-backup';
import { startTestServer } from '../../apps/server/src/testing';
import { version } from '../../package.json';
import { finish } from '../modules';
import { writeAccounts } from './accounts';
import { writeBooks } from './books';
import { writeConnections } from './connections';
import { DATA_SETS, OWNER_EMAIL, SETTINGS, WRITTEN_ON } from './data-set';
import { writeOffice } from './office';

const folder = join(DATA_SETS, version);
assert(
  !existsSync(folder) || process.argv.includes('--replace'),
  `${version} has a data set. If it has not been released, pass --replace.`,
);

const server = await startTestServer(SETTINGS, { embedded: true });
try {
  await server.travel(WRITTEN_ON);
  const owner = await server.owner({
    email: OWNER_EMAIL,
    name: 'Ateliér Vážka s.r.o.',
    vatPayer: true,
    taxRegime: 'company',
    taxOffice: '461',
    iban: '1000000005/2010',
  });
  for (const write of [writeBooks, writeConnections, writeOffice, writeAccounts]) {
    await write(server, owner);
  }
  rmSync(folder, { recursive: true, force: true });
  assert.deepEqual(await writeBackup(server.platform, folder), []);
} finally {
  await server.close();
}
console.log(folder);
finish(true);
