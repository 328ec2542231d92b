import { setTimeout as sleep } from 'node:timers/promises';
import { ARES } from '../../outside/ares/client';
import { unknown, type Unknown } from '../../outside/registers/answer';
import { VAT_REGISTER } from '../../outside/vat-register/client';
import { VIES } from '../../outside/vies/client';
import type { Endpoint, OutsideSystem, Platform } from '../../platform';

/** Whoever a register is asked for. A `Scope` is one; the server by itself has no user. */
export interface Asker {
  platform: Platform;
  actor: { userId: string | null };
}

type Quota = [max: number, seconds: number];

export interface Register {
  system: OutsideSystem;
  quotas: Quota[];
  /** How many calls may be open at once, where the operator limits that. */
  lanes?: number;
}

const HOUR = 3600;
const DAY = 24 * HOUR;

// A window can straddle two of the operator's, so each quota is half of what the terms allow.
export const REGISTERS = {
  ares: {
    system: ARES,
    quotas: [
      [5, 1],
      [250, 60],
    ],
  },
  vat: {
    system: VAT_REGISTER,
    quotas: [
      [1000, HOUR],
      [5000, DAY],
    ],
    lanes: 4,
  },
  vies: { system: VIES, quotas: [], lanes: 1 },
} satisfies Record<string, Register>;

/** Calls that go out for one user; answers from the cache are free. */
export const USER_QUOTAS: Quota[] = [
  [90, 60],
  [1000, DAY],
];

const PATIENCE_MS = 4000;
let nextLane = 0;

async function takeAll(platform: Platform, name: string, quotas: Quota[], deadline: number) {
  for (const [max, seconds] of quotas) {
    for (;;) {
      const wait = await platform.limits.take({ key: `register:${name}:${seconds}`, max, seconds });
      // A wait longer than the window means that the clock was set back.
      if (wait === 0 || wait > seconds * 1000) break;
      if (performance.now() + wait > deadline) return false;
      await sleep(wait);
    }
  }
  return true;
}

/** Makes one call within the user's and the operator's limits, which hold across processes. */
export async function politely<Answer extends { outcome: string }>(
  { platform, actor }: Asker,
  { system, quotas, lanes }: Register,
  call: (endpoint: Endpoint) => Promise<Answer | Unknown>,
): Promise<Answer | Unknown> {
  const deadline = performance.now() + PATIENCE_MS;
  const callInTime = async () =>
    performance.now() > deadline
      ? unknown('too many calls waiting')
      : call(await platform.outside.endpoint(system));

  async function attempt() {
    if (actor.userId && !(await takeAll(platform, actor.userId, USER_QUOTAS, 0)))
      return unknown('the user’s limit');
    if (!(await takeAll(platform, system.name, quotas, deadline)))
      return unknown('the operator’s limit');
    return lanes
      ? platform.db.exclusively(`register:${system.name}:${nextLane++ % lanes}`, callInTime)
      : callInTime();
  }

  const answer = await attempt();
  // Never the question: a DIČ can be a birth number, and a search a person's name.
  if ('reason' in answer)
    platform.log.warn(
      { register: system.name, reason: answer.reason },
      'a register gave no answer',
    );
  return answer;
}
