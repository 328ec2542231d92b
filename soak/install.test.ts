import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from 'vitest';
import { ROOT } from '../apps/server/src/platform/paths';
import { shared } from '../tools/conformance/shared';
import { execute, scratchFolder } from './support/haler';

// Without the settings that `npm run` hands down, as in a stranger's shell.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(package|lifecycle|config_(local_prefix|prefix|allow|engine|save))|INIT_CWD|NODE_ENV)/.test(
        name,
      ),
  ),
);
const run = (cwd, command, ...args) => execute(command, args, { cwd, env, maxBuffer: 1 << 26 });

async function freshClone() {
  const clone = scratchFolder();
  await run(ROOT, 'git', 'clone', '-q', ROOT, clone);
  return clone;
}

const mainJob = async folder =>
  expect((await run(folder, 'node', shared('checks/main-job.mjs'))).stdout).toContain('holds');

async function installAndUse(source) {
  const home = scratchFolder();
  writeFileSync(
    join(home, 'package.json'),
    JSON.stringify({ scripts: { start: 'haler start', haler: 'haler' } }),
  );
  await run(home, 'npm', 'install', source);
  await mainJob(home);
  const dist = join(home, 'node_modules/haler/dist');
  expect(readFileSync(join(dist, 'web/index.html'), 'utf8')).toContain('<script');
  await run(dist, 'node', '-e', "require('onnxruntime-node')");
}

test('a fresh clone starts with one command, and its package installs elsewhere', async () => {
  const clone = await freshClone();
  await mainJob(clone);
  await installAndUse(join(clone, (await run(clone, 'npm', 'pack', '-s')).stdout.trim()));
});

test('a git URL installs', async () => {
  await installAndUse(`git+${pathToFileURL(await freshClone()).href}`);
});
