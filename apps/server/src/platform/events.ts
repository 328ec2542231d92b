import type { Scope } from './access/scope';

/** Lets an area tell, or ask, others that it must not import. */
export interface AreaEvent<Payload, Reply = void> {
  name: string;
  /** Never set: it carries the types. */
  signature?: (payload: Payload) => Reply;
}

export interface Listener {
  event: object;
  listen: (scope: Scope, payloads: never[]) => Promise<unknown[]>;
}

export const defineEvent = <Payload, Reply = void>(name: string): AreaEvent<Payload, Reply> => ({
  name,
});

export const on = <Payload, Reply>(
  event: AreaEvent<Payload, Reply>,
  listen: (scope: Scope, payload: Payload) => Reply | Promise<Reply>,
): Listener => ({
  event,
  async listen(scope, payloads) {
    const replies: Reply[] = [];
    for (const payload of payloads) replies.push(await listen(scope, payload));
    return replies;
  },
});

/** For an event that can come by the thousand, as a statement's payments do: one call for them all. */
export const onAll = <Payload>(
  event: AreaEvent<Payload>,
  listen: (scope: Scope, payloads: Payload[]) => Promise<void>,
): Listener => ({
  event,
  listen: (scope, payloads) => listen(scope, payloads).then(() => []),
});

/** Runs the listeners in turn, inside the caller's transaction if it has one, and gives their replies. */
export async function emitAll<Payload, Reply>(
  scope: Scope,
  event: AreaEvent<Payload, Reply>,
  payloads: Payload[],
): Promise<Reply[]> {
  const replies: unknown[][] = [];
  for (const listener of scope.platform.areas.flatMap(area => area.listeners ?? [])) {
    if (listener.event === event && payloads.length > 0)
      replies.push(await listener.listen(scope, payloads as never[]));
  }
  return replies.flat() as Reply[];
}

export const emit = <Payload, Reply>(
  scope: Scope,
  event: AreaEvent<Payload, Reply>,
  payload: Payload,
) => emitAll(scope, event, [payload]);
