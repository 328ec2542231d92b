// Prints what the server's own readers make of each file: inspect KIND FILE…
import { resolve } from 'node:path';
import { finish, loadModule } from '../modules';

const [kind, ...files] = process.argv.slice(2);
const read = await loadModule<(path: string) => unknown>(new URL('kinds/', import.meta.url), kind);

for (const file of files) {
  try {
    console.log(JSON.stringify(await read(resolve(process.env.INIT_CWD ?? '.', file))));
  } catch (error) {
    console.log(JSON.stringify({ error: error instanceof Error ? error.message : String(error) }));
  }
}
finish(true);
