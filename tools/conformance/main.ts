// Runs each module of `checks`, whose default export throws if it fails: conformance [CHECK…]
import { finish, loadModule, moduleNames } from '../modules';

const CHECKS = new URL('checks/', import.meta.url);
const names = process.argv.length > 2 ? process.argv.slice(2) : moduleNames(CHECKS);

let failed = 0;
for (const name of names) {
  const started = Date.now();
  try {
    await (
      await loadModule<() => unknown>(CHECKS, name)
    )();
    console.log(`ok ${name} (${Math.round((Date.now() - started) / 1000)} s)`);
  } catch (error) {
    failed++;
    console.log(`FAILED ${name}`, error);
  }
}
console.log(`conformance: ${names.length - failed} passed, ${failed} failed`);
finish(failed === 0);
