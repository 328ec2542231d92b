// Writes what the demo companies' books produce: samples DIR [WRITER…]
import { mkdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { seedDemo } from '../../apps/server/src/platform';
import { startTestServer } from '../../apps/server/src/testing';
import { finish, loadModule, moduleNames } from '../modules';
import type { SampleWriter } from './writer';

const WRITERS = new URL('writers/', import.meta.url);
const [target, ...only] = process.argv.slice(2);
if (!target) throw new Error('usage: samples DIR [WRITER…]');
const folder = resolve(process.env.INIT_CWD ?? '.', target);
mkdirSync(folder, { recursive: true });

const server = await startTestServer();
const world = await seedDemo(server.platform);
for (const name of only.length > 0 ? only : moduleNames(WRITERS)) {
  const write = await loadModule<SampleWriter>(WRITERS, name);
  await write({
    world,
    server,
    save: (file, content) => writeFileSync(join(folder, file), content),
  });
}
await server.close();
finish(true);
