import type { Platform } from '../platform';
import { hostStandIn, type RunningStandIn } from './stand-in-host';
import type { Endpoint, OutsideSystem, StandIn } from './system';

const TIMEOUT_MS = 10_000;

/** The only way out of the server. With STAND_INS on, it leads to loopback and nowhere else. */
export class Outside {
  readonly #running = new Map<string, Promise<RunningStandIn<StandIn>>>();

  constructor(private readonly context: Pick<Platform, 'env' | 'settings' | 'db' | 'clock'>) {}

  /** Whether the system has an address, its own or the operator's. */
  has(system: OutsideSystem): boolean {
    return Boolean(this.context.env[system.setting] || system.defaultUrl);
  }

  async endpoint(system: OutsideSystem): Promise<Endpoint> {
    const { env, settings, db } = this.context;
    const address = settings.STAND_INS
      ? (await this.standIn(system)).url
      : env[system.setting] || system.defaultUrl;
    if (!address) throw new Error(`${system.setting} is not set`);
    const url = address.replace(/\/+$/, '');
    const { fetch } = await import('undici');
    return {
      url,
      fetch(path, { timeoutMs = TIMEOUT_MS, ...init } = {}) {
        db.assertOutsideTransaction(`Calling ${system.name}`);
        return fetch(url + path, {
          redirect: 'manual',
          signal: AbortSignal.timeout(timeoutMs),
          ...init,
        });
      },
    };
  }

  /** The system's stand-in, started at its first use. */
  standIn<Double extends StandIn>(system: OutsideSystem<Double>): Promise<RunningStandIn<Double>> {
    const running =
      this.#running.get(system.name) ??
      Promise.resolve(system.standIn(this.context)).then(hostStandIn);
    this.#running.set(system.name, running);
    return running as Promise<RunningStandIn<Double>>;
  }

  async clearFaults(): Promise<void> {
    for (const running of this.#running.values())
      Object.assign(await running, { fault: null, delayMs: 0 });
  }

  async close(): Promise<void> {
    for (const running of this.#running.values()) (await running).close();
  }
}
