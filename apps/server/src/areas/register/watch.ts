import { groupBy } from '@haler/core';
import {
  and,
  eq,
  isNotNull,
  isNull,
  like,
  lt,
  lte,
  ne,
  or,
  sql,
  type AnyColumn,
} from 'drizzle-orm';
import { DAY_MS, defineJob, forEachCompany, type Platform, type Scope } from '../../platform';
import { getCompany } from '../companies';
import { companyProfiles } from '../companies/tables';
import { getCustomers } from '../customers';
import { customers } from '../customers/tables';
import { lookUpAll, registerNumberOf } from './look-up';
import { recordChecks, type Party } from './record-checks';
import { registerAnswers, registerChecks } from './tables';

// At most 40 calls to each Czech register a run. VIES takes one number a call, so it gets fewer.
const MOST_CZECH = 2000;
const MOST_FOREIGN = 50;

async function findDue({ db, clock }: Platform) {
  const isDue = (version: AnyColumn) =>
    or(
      isNull(registerChecks.partyId),
      ne(registerChecks.partyVersion, version),
      lte(registerChecks.nextCheckAt, clock.now()),
    );
  const longestWaiting = sql`${registerChecks.nextCheckAt} nulls first`;
  const dueCustomers = (inCzechia: boolean) =>
    db.statement(tx =>
      tx
        .select({
          id: customers.id,
          companyId: customers.companyId,
          ico: customers.ico,
          dic: customers.dic,
          address: customers.address,
        })
        .from(customers)
        .leftJoin(registerChecks, eq(registerChecks.partyId, customers.id))
        .where(
          and(
            isDue(customers.version),
            (inCzechia ? eq : ne)(customers.country, 'CZ'),
            or(isNotNull(customers.ico), isNotNull(customers.dic)),
          ),
        )
        .orderBy(longestWaiting)
        .limit(inCzechia ? MOST_CZECH : MOST_FOREIGN),
    );
  const { companyId, ico, dic, address, version } = companyProfiles;
  const own = await db.statement(tx =>
    tx
      .select({ id: companyId, companyId, ico, dic, address })
      .from(companyProfiles)
      .leftJoin(registerChecks, eq(registerChecks.partyId, companyId))
      .where(isDue(version))
      .orderBy(longestWaiting)
      .limit(MOST_CZECH),
  );
  return [...own, ...(await dueCustomers(true)), ...(await dueCustomers(false))];
}

async function loadParties(scope: Scope, ids: string[]): Promise<Party[]> {
  const own = ids.includes(scope.companyId) ? [await getCompany(scope)] : [];
  return [...own, ...(await getCustomers(scope, ids))];
}

/** Checks whoever is new, edited, a week unchecked, or was met by an outage an hour ago. */
export const watchRegisters = defineJob({
  name: 'watch-registers',
  schedule: { everyMinutes: 15 },
  slow: true,
  retries: 0,
  async run(platform) {
    const due = await findDue(platform);
    const numbers = due.flatMap(party => registerNumberOf(party) ?? []);
    const cardOf = await lookUpAll({ platform, actor: { userId: null } }, numbers);
    const byCompany = groupBy(due, party => party.companyId);
    await forEachCompany(platform, byCompany.keys(), scope =>
      scope.transact(async () => {
        const ids = byCompany.get(scope.companyId)?.map(party => party.id) ?? [];
        const parties = await loadParties(scope, ids);
        await recordChecks(scope, parties, party => cardOf(registerNumberOf(party)));
      }),
    );
  },
});

/** The watch renews what is still of use; the rest is other people's data that nobody needs. */
export const forgetOldAnswers = defineJob({
  name: 'forget-register-answers',
  schedule: { dailyAtHour: 4 },
  async run({ db, clock }) {
    const olderThan = (days: number) =>
      lt(registerAnswers.checkedAt, new Date(clock.now().getTime() - days * DAY_MS));
    await db.statement(tx =>
      tx
        .delete(registerAnswers)
        .where(or(olderThan(90), and(like(registerAnswers.key, 'search:%'), olderThan(7)))),
    );
  },
});
