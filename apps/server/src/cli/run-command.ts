import type { Environment } from '../platform';
import { carryOut, findCommand, type Invocation, type Print } from './commands';
import { sendCommand } from './control';
import { openData } from './open-data';

export async function runCommand(
  env: Environment,
  invocation: Invocation,
  print: Print,
): Promise<void> {
  findCommand(invocation.name);
  const data = await openData(env, []);
  if ('owner' in data) return sendCommand(data.owner, invocation, print);
  try {
    await carryOut(data.platform, invocation, print);
  } finally {
    await data.platform.close();
  }
}
