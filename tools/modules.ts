import { readdirSync } from 'node:fs';

/** The names of the TypeScript modules in a folder. */
export const moduleNames = (folder: URL) =>
  readdirSync(folder)
    .filter(name => /^[^.]+\.ts$/.test(name))
    .map(name => name.slice(0, -3))
    .sort();

/** The default export of the module of that name in a folder. */
export async function loadModule<T>(folder: URL, name = ''): Promise<T> {
  const names = moduleNames(folder);
  if (!names.includes(name)) throw new Error(`"${name}" is not one of: ${names.join(', ')}`);
  return ((await import(new URL(`${name}.ts`, folder).href)) as { default: T }).default;
}

/** Ends the process once its output is written, whatever a library has left running. */
export const finish = (passed: boolean) =>
  process.stdout.write('', () => process.exit(passed ? 0 : 1));
