import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { hasStatus } from '../../../outside/matrix';
import { apologise, perform } from './perform';
import { finish, nextIn, waitingRooms, type Queued } from './queue';
import { NotYet, type Session } from './session';

const ROOMS_AT_ONCE = 8;
const MOST_FAILURES = 7;
const PAUSE_MS = 2000;

export const pause = (ms: number, signal: AbortSignal) =>
  sleep(ms, undefined, { signal }).catch(() => undefined);

/** Works through each room's queue in order. Rooms take turns, so that a busy one delays no other. */
export class Lanes {
  readonly #running = new Map<string, Promise<void>>();
  readonly #answers = pLimit(ROOMS_AT_ONCE);
  /** Joining waits for the inviter's own server, which may be slow on purpose. */
  readonly #joins = pLimit(ROOMS_AT_ONCE);

  constructor(
    private readonly session: Session,
    private readonly stopping: AbortSignal,
  ) {}

  async wake(): Promise<void> {
    const { platform } = this.session;
    const report = (err: unknown) => void platform.log.warn({ err }, 'the Matrix queue failed');
    for (const roomId of (await waitingRooms(platform).catch(report)) ?? []) {
      if (this.#running.has(roomId)) continue;
      const lane = this.#empty(roomId).catch(report);
      this.#running.set(
        roomId,
        lane.finally(() => this.#running.delete(roomId)),
      );
    }
  }

  /** Any process may queue a notice, so the queue is also looked at unprompted. */
  async runUntilStopped(): Promise<void> {
    while (!this.stopping.aborted) {
      await this.wake();
      await pause(PAUSE_MS, this.stopping);
    }
    await Promise.all(this.#running.values());
  }

  async #empty(roomId: string): Promise<void> {
    const { platform } = this.session;
    for (let work; !this.stopping.aborted && (work = await nextIn(platform, roomId));)
      if (await this.#persist(work)) await finish(platform, work);
  }

  /** False if stopped first. An outage is waited out, however long it is. */
  async #persist(work: Queued): Promise<boolean> {
    const { session, stopping } = this;
    const inTurn = work.kind === 'invited' ? this.#joins : this.#answers;
    for (let failures = 0; failures < MOST_FAILURES;) {
      try {
        await inTurn(() => perform(session, work));
        return true;
      } catch (err) {
        // The bot is not in the room any more, or may not speak there.
        if (hasStatus(err, 403)) return true;
        if (err instanceof NotYet) await pause(err.waitMs, stopping);
        else if (!session.online || stopping.aborted || hasStatus(err, 429))
          await pause(PAUSE_MS, stopping);
        else {
          session.platform.log.warn({ err, kind: work.kind }, 'work in a Matrix room failed');
          await pause(1000 * 2 ** failures++, stopping);
        }
        if (stopping.aborted) return false;
      }
    }
    await apologise(session, work).catch(() => undefined);
    return true;
  }
}
