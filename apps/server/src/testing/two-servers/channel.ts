import type { EventEmitter } from 'node:events';

type Calls = Record<string, (argument: never) => unknown>;
interface Message {
  id: number;
  name?: string;
  value?: unknown;
  error?: string;
}

/** Answers the other process with `own`, and gives a way to call what it offers. */
export function openChannel<Theirs extends Calls>(
  peer: EventEmitter & { send?(message: Message): unknown },
  own: Calls,
) {
  let sent = 0;
  peer.on('message', ({ id, name, value, error }: Message) => {
    if (!name) return peer.emit(`answer ${id}`, value, error);
    void Promise.resolve()
      .then(() => own[name]?.(value as never))
      .then(
        answer => peer.send?.({ id, value: answer }),
        (failure: Error) => peer.send?.({ id, error: failure.stack }),
      );
  });
  return <Name extends keyof Theirs & string>(name: Name, value: Parameters<Theirs[Name]>[0]) =>
    new Promise<Awaited<ReturnType<Theirs[Name]>>>((resolve, reject) => {
      const id = ++sent;
      peer.once(`answer ${id}`, (answer: unknown, error?: string) =>
        error ? reject(new Error(error)) : resolve(answer as never),
      );
      peer.send?.({ id, name, value });
    });
}
