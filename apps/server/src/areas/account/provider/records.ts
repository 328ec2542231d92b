import { and, eq, sql } from 'drizzle-orm';
import { errors, type Adapter } from 'oidc-provider';
import { sha256, type Platform } from '../../../platform';
import { providerRecords } from '../tables';

const nothing = async () => undefined;

/** Keeps one kind of the provider's records in the database, so that any process can go on with a sign-in. */
export function providerAdapter({ db, clock }: Platform, kind: string): Adapter {
  const key = (id: string) => `${kind}:${sha256(id)}`;
  const named = (id: string) => eq(providerRecords.key, key(id));
  return {
    async upsert(id, payload, seconds = 0) {
      // The provider remembers nobody: after a sign-out, getting back in takes a new code.
      if (kind === 'Session') return;
      const record = { payload, expiresAt: new Date(clock.now().getTime() + seconds * 1000) };
      await db.statement(tx =>
        tx
          .insert(providerRecords)
          .values({ key: key(id), ...record })
          .onConflictDoUpdate({ target: providerRecords.key, set: record }),
      );
    },
    find: async id =>
      (await db.statement(tx => tx.select().from(providerRecords).where(named(id))))[0]?.payload,
    async consume(id) {
      const { payload } = providerRecords;
      const consumed = await db.statement(tx =>
        tx
          .update(providerRecords)
          .set({ payload: sql`${payload} || '{"consumed": true}'` })
          .where(and(named(id), sql`${payload} -> 'consumed' is null`))
          .returning(),
      );
      if (consumed.length === 0) throw new errors.InvalidGrant('already used');
    },
    destroy: async id =>
      void (await db.statement(tx => tx.delete(providerRecords).where(named(id)))),
    findByUid: nothing,
    findByUserCode: nothing,
    revokeByGrantId: nothing,
  };
}
