import { eq } from 'drizzle-orm';
import { StaleDevice, relationOf, type RoomEvent, type Sync } from '../../../outside/matrix';
import type { Platform } from '../../../platform';
import { removeLinks } from '../links';
import { chatLinks } from '../tables';
import type { DeviceState } from './device';
import { OLDEST_EVENT_MS, countWaiting, enqueue, isKnown } from './queue';
import type { MatrixSettings } from './settings';

/** Past this many unanswered messages in a room, more are dropped. */
const MOST_WAITING = 200;

/** The bot's own events come back with their transaction id, which names the question asked. */
export const transactionId = (key: string, part: string | number, prompt?: string) =>
  `${key}.${part}${prompt ? `.asks.${prompt}` : ''}`;
const promptIn = ({ unsigned }: RoomEvent) => unsigned?.transaction_id?.split('.asks.')[1];

/** The question above a message, unless the message is a reply to something else. */
function seenBy(event: RoomEvent, shown?: DeviceState['shown'][string]): string | null {
  const relation = relationOf(event);
  const target = relation.is_falling_back ? undefined : relation['m.in_reply_to']?.event_id;
  return shown && (!target || target === shown.eventId) ? shown.prompt : null;
}

const isRecent = (event: RoomEvent) => Date.now() - event.origin_server_ts < OLDEST_EVENT_MS;

/**
 * An answer of ours that the database has never heard of means that it was restored from a backup.
 * Going on would act a second time on everything said since.
 */
async function requireNoRollback(platform: Platform, botId: string, events: RoomEvent[]) {
  for (const { sender, unsigned } of events.filter(isRecent)) {
    const id = sender === botId && unsigned?.transaction_id;
    if (id && !(await isKnown(platform, id))) throw new StaleDevice();
  }
}

/** Queues what a sync brought, and gives the device's state after it. */
export async function takeIn(
  platform: Platform,
  { userId: botId, bridges }: MatrixSettings,
  state: DeviceState,
  { next, invitations, timelines, leftRooms }: Sync,
): Promise<DeviceState> {
  await requireNoRollback(platform, botId, [...timelines.values()].flat());
  const shown = { ...state.shown };
  for (const { roomId, inviter } of invitations)
    await enqueue(platform, roomId, `invited ${next}`, { kind: 'invited', inviter });

  for (const [roomId, events] of timelines) {
    let waiting = await countWaiting(platform, roomId);
    for (const event of events.filter(isRecent)) {
      const { event_id: eventId, sender, state_key, content } = event;
      if (event.type === 'm.room.member') {
        if (state_key && (content.membership === 'leave' || content.membership === 'ban'))
          await enqueue(platform, roomId, eventId, { kind: 'left', sender: state_key });
      } else if (sender === botId) {
        const prompt = promptIn(event);
        if (prompt) shown[roomId] = { prompt, eventId };
      } else if (!bridges.includes(sender) && relationOf(event).rel_type !== 'm.annotation') {
        const seenPrompt = seenBy(event, shown[roomId]);
        // This message may change the summary, or fail to be read, so the next cannot confirm it.
        delete shown[roomId];
        // The same ciphertext under a new event id is a replay.
        const id = typeof content.ciphertext === 'string' ? content.ciphertext : eventId;
        const deleted = Object.keys(content).length === 0;
        if (!deleted && waiting++ < MOST_WAITING)
          await enqueue(platform, roomId, id, { kind: 'message', event, seenPrompt });
      }
    }
  }

  for (const roomId of leftRooms) {
    delete shown[roomId];
    await removeLinks(platform, eq(chatLinks.place, roomId));
  }
  return { ...state, since: next, shown };
}
