// The operator's commands reach a running server as lines of JSON over the data lock's socket.
import type { Server, Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { AREAS } from '../areas/all';
import { OperatorError, type Command, type Platform } from '../platform';

export type Print = (line: string) => void;

export interface Invocation {
  name: string;
  args: string[];
  cwd: string;
}

type Message = { line: string } | { error: string | null };

export const COMMANDS = AREAS.flatMap(area => area.commands ?? []);

export function findCommand(name: string): Command {
  const command = COMMANDS.find(({ usage }) => usage.split(' ')[0] === name);
  if (!command) throw new OperatorError(`There is no command "${name}". Try: haler help`);
  return command;
}

export function answerCommands(lock: Server, opening: Promise<Platform>): void {
  lock.on('connection', socket => {
    const send = (message: Message) => socket.write(`${JSON.stringify(message)}\n`);
    const answer = async (line: string) => {
      const { name, ...given } = JSON.parse(line) as Invocation;
      await findCommand(name).run({
        platform: await opening,
        ...given,
        print: text => send({ line: text }),
      });
    };
    socket.on('error', () => socket.destroy());
    createInterface(socket)
      .on('error', () => socket.destroy())
      .once('line', line => {
        void answer(line)
          .then(
            () => send({ error: null }),
            (error: Error) => send({ error: error.message }),
          )
          .finally(() => socket.end());
      });
  });
}

export async function sendCommand(
  owner: Socket,
  invocation: Invocation,
  print: Print,
): Promise<void> {
  owner.write(`${JSON.stringify(invocation)}\n`);
  for await (const text of createInterface(owner)) {
    const message = JSON.parse(text) as Message;
    if ('line' in message) print(message.line);
    else if (message.error === null) return;
    else throw new OperatorError(message.error);
  }
  throw new OperatorError('The server stopped before the command ended. Try again.');
}
