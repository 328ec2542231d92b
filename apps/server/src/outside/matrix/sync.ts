import * as z from 'zod';
import { hasStatus, path, type Homeserver } from './homeserver';

const WAIT_MS = 30_000;
const PAGE = 100;
/** How far back one room is read after an outage. */
const MOST_PAGES = 5;

const roomEvent = z.looseObject({
  type: z.string(),
  event_id: z.string(),
  sender: z.string(),
  origin_server_ts: z.number(),
  state_key: z.string().optional(),
  content: z.record(z.string(), z.unknown()),
  /** Set on what this device sent. */
  unsigned: z.looseObject({ transaction_id: z.string().optional() }).optional(),
});
export type RoomEvent = z.infer<typeof roomEvent>;

/** Other people write events, so a malformed one is skipped and stops nothing. */
export const listOf = <T>(item: z.ZodType<T>) =>
  z
    .array(z.unknown())
    .default([])
    .transform(all => all.flatMap(one => item.safeParse(one).data ?? []));

const byRoom = <T>(room: z.ZodType<T>) => z.record(z.string(), room).default({});
const names = z.array(z.string()).default([]);

const timeline = z.object({
  events: listOf(roomEvent),
  limited: z.boolean().optional(),
  prev_batch: z.string().optional(),
});
const invitation = z.object({
  events: listOf(z.object({ sender: z.string(), state_key: z.string() })),
});

const syncAnswer = z.object({
  next_batch: z.string(),
  to_device: z.object({ events: z.array(z.unknown()).default([]) }).prefault({}),
  device_lists: z.object({ changed: names, left: names }).prefault({}),
  device_one_time_keys_count: z.record(z.string(), z.number()).default({}),
  device_unused_fallback_key_types: z.array(z.string()).optional(),
  rooms: z
    .object({
      join: byRoom(z.object({ timeline: timeline.prefault({}) })),
      invite: byRoom(z.object({ invite_state: invitation.prefault({}) })),
      leave: byRoom(z.unknown()),
    })
    .prefault({}),
});

const EVENTS = { types: ['m.room.message', 'm.room.encrypted', 'm.room.member'], limit: PAGE };
const NOTHING = { not_types: ['*'] };
const FILTER = JSON.stringify({
  presence: NOTHING,
  account_data: NOTHING,
  room: { timeline: EVENTS, state: NOTHING, ephemeral: NOTHING, account_data: NOTHING },
});

/** A sync holds only a room's newest events. This adds those before them. */
async function withGap(
  homeserver: Homeserver,
  roomId: string,
  since: string,
  { events, limited, prev_batch }: z.infer<typeof timeline>,
): Promise<RoomEvent[]> {
  const all = [...events];
  let from = limited ? prev_batch : undefined;
  for (let page = 0; from && page < MOST_PAGES; page++) {
    const filter = JSON.stringify(EVENTS);
    const route = path`/rooms/${roomId}/messages?dir=b&from=${from}&to=${since}&limit=${String(PAGE)}&filter=${filter}`;
    const answer = await homeserver.call('GET', route).catch((error: unknown) => {
      if (hasStatus(error, 400, 403, 404)) return {};
      throw error;
    });
    const older = z.object({ chunk: listOf(roomEvent), end: z.string().optional() }).parse(answer);
    all.unshift(...older.chunk.reverse());
    from = older.chunk.length > 0 ? older.end : undefined;
  }
  return all;
}

/**
 * What has happened after `since`. A new device starts from now, with no history. Catching up does
 * not wait, which also keeps Synapse from repeating its cached, older answer to the same question.
 */
export async function sync(
  homeserver: Homeserver,
  userId: string,
  since: string | null,
  catchingUp: boolean,
) {
  const route =
    path`/sync?filter=${FILTER}` +
    (since ? path`&since=${since}&timeout=${String(catchingUp ? 0 : WAIT_MS)}` : '');
  const answer = syncAnswer.parse(await homeserver.call('GET', route, undefined, 2 * WAIT_MS));
  const { join, invite, leave } = answer.rooms;
  const timelines = new Map<string, RoomEvent[]>();
  for (const [roomId, room] of Object.entries(join))
    if (since) timelines.set(roomId, await withGap(homeserver, roomId, since, room.timeline));
  return {
    next: answer.next_batch,
    timelines,
    invitations: Object.entries(invite).map(([roomId, { invite_state }]) => ({
      roomId,
      inviter: invite_state.events.find(event => event.state_key === userId)?.sender ?? '',
    })),
    leftRooms: Object.keys(leave),
    keys: {
      ...answer.device_lists,
      toDevice: answer.to_device.events,
      oneTimeKeys: answer.device_one_time_keys_count,
      fallbackKeys: answer.device_unused_fallback_key_types,
    },
  };
}

export type Sync = Awaited<ReturnType<typeof sync>>;
export type KeyNews = Sync['keys'];
