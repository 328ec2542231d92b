import type { Environment } from '../platform';
import { COMMANDS, findCommand, sendCommand, type Invocation, type Print } from './control';
import { openData } from './open-data';

export async function runCommand(
  env: Environment,
  invocation: Invocation,
  print: Print,
): Promise<void> {
  const command = findCommand(invocation.name);
  const data = await openData(env);
  if ('owner' in data) return sendCommand(data.owner, invocation, print);
  try {
    await command.run({ platform: data.platform, ...invocation, print });
  } finally {
    await data.platform.close();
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
