import type { Scope } from './access/scope';

/** Lets an area tell, or ask, others that it must not import. */
export interface AreaEvent<Payload, Reply = void> {
  name: string;
  /** Never set: it carries the types. */
  signature?: (payload: Payload) => Reply;
}

export interface Listener {
  event: object;
  listen: (scope: Scope, payload: never) => unknown;
}

export const defineEvent = <Payload, Reply = void>(name: string): AreaEvent<Payload, Reply> => ({
  name,
});

export const on = <Payload, Reply>(
  event: AreaEvent<Payload, Reply>,
  listen: (scope: Scope, payload: Payload) => Reply | Promise<Reply>,
): Listener => ({ event, listen });

/** Runs the listeners in turn, inside the caller's transaction if it has one, and gives their replies. */
export async function emit<Payload, Reply>(
  scope: Scope,
  event: AreaEvent<Payload, Reply>,
  payload: Payload,
): Promise<Reply[]> {
  const replies: Reply[] = [];
  for (const listener of scope.platform.areas.flatMap(area => area.listeners ?? [])) {
    if (listener.event === event)
      replies.push((await listener.listen(scope, payload as never)) as Reply);
  }
  return replies;
}
