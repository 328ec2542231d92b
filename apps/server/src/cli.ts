#!/usr/bin/env node
import { printHelp } from './cli/commands';
import { OperatorError } from './platform/errors';

const [name = 'help', ...args] = process.argv.slice(2);
const print = (line: string) => void process.stdout.write(`${line}\n`);

try {
  if (name === 'start') await (await import('./cli/start')).runServer(process.env, print);
  else if (name === 'demo') await (await import('./cli/demo')).runDemo(process.env, print);
  else if (name === 'help' || name === '--help') printHelp(print);
  else
    await (
      await import('./cli/run-command')
    ).runCommand(process.env, { name, args, cwd: process.env.INIT_CWD ?? process.cwd() }, print);
} catch (error) {
  const expected = error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  if (!expected) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
// The embedded database leaves an exit code and timers of its own behind.
process.stdout.write('', () => process.exit(0));
