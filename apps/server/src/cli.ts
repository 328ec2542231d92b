#!/usr/bin/env node
import { runDemo } from './cli/demo';
import { printHelp, runCommand } from './cli/run-command';
import { runServer } from './cli/start';
import { OperatorError } from './platform';

const [name = 'help', ...args] = process.argv.slice(2);
const print = (line: string) => void process.stdout.write(`${line}\n`);

try {
  if (name === 'start') await runServer(process.env, print);
  else if (name === 'demo') await runDemo(process.env, print);
  else if (name === 'help' || name === '--help') printHelp(print);
  else
    await runCommand(
      process.env,
      { name, args, cwd: process.env.INIT_CWD ?? process.cwd() },
      print,
    );
} catch (error) {
  const expected = error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  if (!expected) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
// The embedded database leaves an exit code and timers of its own behind.
process.stdout.write('', () => process.exit(0));
