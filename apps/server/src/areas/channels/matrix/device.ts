import { randomUUID } from 'node:crypto';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { KeyRecords } from '../../../outside/matrix';
import { inChunks, sha256, type Platform } from '../../../platform';
import { matrixDevices, matrixKeys } from '../tables';

export interface DeviceState {
  token: string;
  deviceId: string;
  crossSigned: boolean;
  /** How far the homeserver's stream has been taken in. */
  since: string | null;
  /** In each room, the question that nobody has written under yet. */
  shown: Record<string, { prompt: string; eventId: string }>;
}

/** The bot's device, sealed in the database, so that any process can go on where another ended. */
export class StoredDevice {
  private constructor(
    private readonly platform: Platform,
    private readonly account: string,
    private readonly holder: string,
    public state: DeviceState,
    /** What the database holds, by the hash of each record's name. */
    private saved: Map<string, string>,
  ) {}

  static async takeOver(
    platform: Platform,
    account: string,
    signIn: () => Promise<Pick<DeviceState, 'token' | 'deviceId'>>,
  ): Promise<StoredDevice> {
    const { db, secrets } = platform;
    const holder = randomUUID();
    const [row] = await db.statement(tx =>
      tx
        .update(matrixDevices)
        .set({ holder })
        .where(eq(matrixDevices.account, account))
        .returning(),
    );
    if (!row) {
      const state = { ...(await signIn()), crossSigned: false, since: null, shown: {} };
      const sealedState = secrets.seal(JSON.stringify(state));
      await db.statement(tx => tx.insert(matrixDevices).values({ account, holder, sealedState }));
      return new StoredDevice(platform, account, holder, state, new Map());
    }
    const keys = await db.statement(tx =>
      tx.select().from(matrixKeys).where(eq(matrixKeys.account, account)),
    );
    const saved = new Map(keys.map(key => [key.nameHash, secrets.open(key.sealedRecord)]));
    const state = JSON.parse(secrets.open(row.sealedState)) as DeviceState;
    return new StoredDevice(platform, account, holder, state, saved);
  }

  get records(): string[] {
    return [...this.saved.values()];
  }

  /** Writes the records that changed, in one transaction with whatever `alongside` writes. */
  async save(records: KeyRecords, alongside?: () => Promise<DeviceState>): Promise<void> {
    const { account, saved } = this;
    const { db, secrets } = this.platform;
    const now = new Map([...records].map(([name, content]) => [sha256(name), content]));
    const gone = [...saved.keys()].filter(nameHash => !now.has(nameHash));
    const changed = [...now]
      .filter(([nameHash, content]) => saved.get(nameHash) !== content)
      .map(([nameHash, content]) => ({ nameHash, account, sealedRecord: secrets.seal(content) }));

    this.state = await db.unrestricted(async tx => {
      const state = (await alongside?.()) ?? this.state;
      const held = await tx
        .update(matrixDevices)
        .set({ sealedState: secrets.seal(JSON.stringify(state)) })
        .where(this.#isOurs)
        .returning({ account: matrixDevices.account });
      if (held.length === 0) throw new Error('Another process has taken the Matrix device over');
      for (const names of inChunks(gone))
        await tx.delete(matrixKeys).where(inArray(matrixKeys.nameHash, names));
      for (const rows of inChunks(changed)) {
        await tx
          .insert(matrixKeys)
          .values(rows)
          .onConflictDoUpdate({
            target: matrixKeys.nameHash,
            set: { account, sealedRecord: sql`excluded.sealed_record` },
          });
      }
      return state;
    });
    this.saved = now;
  }

  async forget(): Promise<void> {
    await this.platform.db.statement(tx => tx.delete(matrixDevices).where(this.#isOurs));
  }

  get #isOurs() {
    return and(eq(matrixDevices.account, this.account), eq(matrixDevices.holder, this.holder));
  }
}
