// A command's code is loaded when it runs, so that help, and asking a running server, load no area.
import type { Command, Platform } from '../platform';
import { OperatorError, UsageError } from '../platform/errors';

export type Print = (line: string) => void;

export interface Invocation {
  name: string;
  args: string[];
  cwd: string;
}

interface Entry {
  usage: string;
  summary: string;
  load(): Promise<Command>;
  /** It emits no event and asks no other area, so it runs on the platform alone. */
  alone?: boolean;
}

const COMMANDS: Entry[] = [
  {
    usage: 'token EMAIL',
    summary: 'Print a session token for a user, creating the user if needed',
    load: async () => (await import('../areas/account/token-command')).tokenCommand,
    alone: true,
  },
  {
    usage: 'plan EMAIL [basic|pro|team|default [LAST_DAY]]',
    summary: 'Show or set a user’s plan, creating the user if needed',
    load: async () => (await import('../areas/plans/plan-command')).planCommand,
  },
  {
    usage: 'doctor',
    summary: 'Ask each register once, past the cache, and say what answered',
    load: async () => (await import('../areas/register/doctor')).doctor,
    alone: true,
  },
  {
    usage: 'backup [FOLDER]',
    summary: 'Write the database, files and sealed secrets to a new folder',
    load: async () => (await import('../areas/operations/backups')).backupCommand,
    alone: true,
  },
  {
    usage: 'restore FOLDER',
    summary: 'Load a backup into a new DATA_DIR or an empty database',
    load: async () => (await import('../areas/operations/backups')).restoreCommand,
    alone: true,
  },
  {
    usage: 'verify',
    summary: 'Audit number series, totals, balances and stored files',
    load: async () => (await import('../areas/operations/verify')).verifyCommand,
  },
];

export function findCommand(name: string): Entry {
  const command = COMMANDS.find(({ usage }) => usage.split(' ')[0] === name);
  if (!command) throw new OperatorError(`There is no command "${name}". Try: haler help`);
  return command;
}

export async function carryOut(platform: Platform, { name, ...given }: Invocation, print: Print) {
  const { usage, load, alone } = findCommand(name);
  if (!alone) platform.areas = (await import('../server')).ALL_AREAS;
  try {
    await (await load()).run({ platform, ...given, print });
  } catch (error) {
    throw error instanceof UsageError ? new OperatorError(`usage: haler ${usage}`) : error;
  }
}

export function printHelp(print: Print): void {
  const own = [
    { usage: 'start', summary: 'Serve the app and the API' },
    { usage: 'demo', summary: 'Serve made-up companies on stand-ins; nothing is kept' },
  ];
  for (const { usage, summary } of [...own, ...COMMANDS])
    print(`haler ${usage.padEnd(28)} ${summary}`);
}
