import { EventEmitter, once, setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import type { Database } from '../database/database';
import type { Platform } from '../platform';
import type { Job } from './job';
import { BEAT_MS, resumeQuietJobs, whileLeased } from './leases';
import { queueScheduled } from './schedule';

const LANES = { quick: { workers: 4 }, slow: { workers: 2 } };
type Lane = keyof typeof LANES;
interface Order {
  name: string;
  payload: never;
}
const LANE_NAMES = Object.keys(LANES) as Lane[];
const POLL_MS = 3000;
const SCHEDULE_MS = 20_000;
/** The queue fails a job that has been quiet this long, which only one that we gave up on is. */
const EXPIRY_SECONDS = 300;

export class Jobs {
  readonly #boss: PgBoss;
  readonly #queued = new EventEmitter().setMaxListeners(0);
  readonly #stopping = new AbortController();
  #loops: Promise<void>[] = [];
  #beatsInTouch = 0;

  constructor(
    private readonly db: Database,
    private readonly platform: () => Platform,
  ) {
    const executeSql = async (text: string, values: unknown[]) => ({
      rows: await db.query(text, values),
    });
    this.#boss = new PgBoss({ db: { executeSql }, schedule: false, supervise: false });
    this.#boss.on('error', err => platform().log.error({ err }, 'job queue failed'));
  }

  async open(): Promise<void> {
    await this.db.exclusively('open job queue', async () => {
      await this.#boss.start();
      for (const lane of LANE_NAMES) await this.#boss.createQueue(lane);
    });
    // Nobody else has the embedded database open, so an active job was cut off by a kill.
    if (this.db.embedded)
      await this.db.query("update pgboss.job set state = 'retry' where state = 'active'");
  }

  /** Inside a transaction, the job is queued only if that commits. */
  async enqueue<Payload>(
    job: Job<Payload>,
    payload: Payload,
    { delaySeconds = 0 } = {},
  ): Promise<void> {
    const lane = job.slow ? 'slow' : 'quick';
    await this.#boss.send(
      lane,
      { name: job.name, payload },
      {
        startAfter: delaySeconds,
        expireInSeconds: EXPIRY_SECONDS,
        retryLimit: job.retries ?? (job.schedule ? 2 : 8),
        retryDelay: 15,
        retryBackoff: true,
      },
    );
    this.db.afterCommit(() => this.#queued.emit(lane));
  }

  /** Starts working. Without `schedules`, only queued jobs run. */
  start({ schedules = true } = {}): void {
    setMaxListeners(0, this.#stopping.signal);
    for (const lane of LANE_NAMES) {
      for (let i = 0; i < LANES[lane].workers; i++)
        this.#repeat(
          () => this.#runNext(lane),
          lane,
          POLL_MS * LANES[lane].workers * (0.5 + Math.random()),
        );
    }
    if (!schedules) return;
    this.#repeat(
      async () => void (await queueScheduled(this.platform(), this.#all())),
      'schedule',
      SCHEDULE_MS,
    );
    this.#repeat(async () => void (await this.#maintain()), 'maintain', BEAT_MS);
  }

  /** Runs queued jobs here and now until none is left. `early` first makes delayed ones due. */
  async drain({ early = false } = {}): Promise<void> {
    if (early) await this.makeAllDue();
    // A job is due only after the instant of its queueing, and the database's clock is coarse.
    do await sleep(2);
    while ((await this.#runNext('quick')) || (await this.#runNext('slow')));
  }

  async makeAllDue(): Promise<void> {
    await this.db.query("update pgboss.job set start_after = now() where state < 'active'");
  }

  /** Runs the scheduled jobs whose slot has come by the platform's clock. */
  async runScheduled(): Promise<void> {
    await queueScheduled(this.platform(), this.#all());
    await this.drain();
  }

  /** Puts back the jobs of a backup. */
  async requeue(jobs: Record<string, unknown>[]): Promise<void> {
    if (jobs.length > 0) await this.#boss.insert(jobs as unknown as PgBoss.JobInsert[]);
  }

  async discardWaiting(): Promise<void> {
    await this.db.query("delete from pgboss.job where state < 'active'");
  }

  /** Lets running jobs finish. */
  async stop(): Promise<void> {
    this.#stopping.abort();
    await Promise.all(this.#loops);
    await this.#boss.stop({ graceful: false, wait: true });
  }

  #all(): Job<never>[] {
    return this.platform().areas.flatMap(area => area.jobs ?? []);
  }

  /** After an outage every job looks quiet, so living ones first get two beats to show themselves. */
  async #maintain(): Promise<void> {
    const beats = this.#beatsInTouch;
    this.#beatsInTouch = 0;
    await (beats < 2 ? this.db.query('select 1') : resumeQuietJobs(this.db));
    if (beats % 6 === 2) await this.#boss.maintain();
    this.#beatsInTouch = beats + 1;
  }

  /** Repeats `step` at once while it finds work, and otherwise after a pause or when woken. */
  #repeat(step: () => Promise<boolean | undefined>, wakeOn: string, pauseMs: number): void {
    const { signal } = this.#stopping;
    const loop = async () => {
      while (!signal.aborted) {
        const pause = new AbortController();
        const end = () => pause.abort();
        signal.addEventListener('abort', end, { signal: pause.signal });
        once(this.#queued, wakeOn, { signal: pause.signal }).then(end, end);
        const worked = await step().catch(err =>
          this.platform().log.error({ err }, 'job queue failed'),
        );
        if (!worked)
          await sleep(pauseMs, undefined, { signal: pause.signal }).catch(() => sleep(2));
        end();
      }
    };
    this.#loops.push(loop());
  }

  async #runNext(lane: Lane): Promise<boolean> {
    const [taken] = await this.#boss.fetch<Order>(lane, {
      includeMetadata: true,
    });
    if (!taken) return false;
    await whileLeased(this.db, taken, () => this.#run(lane, taken));
    return true;
  }

  async #run(lane: Lane, taken: PgBoss.JobWithMetadata<Order>): Promise<void> {
    const { name, payload } = taken.data;
    try {
      const job = this.#all().find(one => one.name === name);
      if (!job) throw new Error(`No area lists the job ${name}`);
      await job.run(this.platform(), payload, { isLast: taken.retryCount >= taken.retryLimit });
      await this.#boss.complete(lane, taken.id);
    } catch (err) {
      this.platform().log.warn({ err, job: name, attempt: taken.retryCount + 1 }, 'job failed');
      await this.#boss.fail(lane, taken.id);
    }
  }
}
