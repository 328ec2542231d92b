// The operator's commands reach a running server as lines of JSON over the data lock's socket.
import type { Server, Socket } from 'node:net';
import { createInterface } from 'node:readline';
import type { Platform } from '../platform';
import { OperatorError } from '../platform/errors';
import { carryOut, type Invocation, type Print } from './commands';

type Message = { line: string } | { error: string | null };

export function answerCommands(lock: Server, opening: Promise<Platform>): void {
  lock.on('connection', socket => {
    const send = (message: Message) => socket.write(`${JSON.stringify(message)}\n`);
    const answer = async (line: string) =>
      carryOut(await opening, JSON.parse(line) as Invocation, text => send({ line: text }));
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
