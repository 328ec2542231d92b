import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Company } from '@haler/contract/companies';
import type { Customer } from '@haler/contract/customers';
import type { RegisterCard } from '@haler/contract/register';
import { inArray, sql } from 'drizzle-orm';
import { HOUR_MS, inChunks, lockKey, type Scope, type Tx } from '../../platform';
import { findDifferences } from './differences';
import { registerChecks } from './tables';
import { ownWarnings } from './warnings';

export type Party = Company | Customer;
export type Check = typeof registerChecks.$inferSelect;

const WEEK_MS = 7 * 24 * HOUR_MS;

const isCompany = (party: Party): party is Company => 'vatHistory' in party;

export const lockChecks = (scope: Scope, tx: Tx) =>
  lockKey(tx, `register-checks:${scope.companyId}`);

function nextCheck(scope: Scope, party: Party, card: RegisterCard, last: Check | undefined): Check {
  const now = scope.platform.clock.now();
  const { name, address, dic, vatStatus } = party;
  const dismissed = last?.dismissed ?? {};
  const isComplete = card.outcome !== 'unknown' && !card.stale && card.subject?.vatStatus !== null;
  const found =
    card.subject &&
    findDifferences({ name, address, dic, vatStatus }, card.subject, dismissed, isCompany(party));
  const isSame =
    found &&
    last?.change &&
    isDeepStrictEqual(last.change, { ...found, foundAt: last.change.foundAt });
  // An outage neither raises a change nor takes one back.
  const keepsLast = isSame || (!isComplete && last?.partyVersion === party.version);
  const change = found && !card.stale ? { ...found, foundAt: now.toISOString() } : null;
  return {
    partyId: party.id,
    companyId: scope.companyId,
    customerId: isCompany(party) ? null : party.id,
    partyVersion: party.version,
    nextCheckAt: new Date(now.getTime() + (isComplete ? WEEK_MS : HOUR_MS)),
    warnings: isCompany(party) ? ownWarnings(party, card) : card.warnings,
    changeId: keepsLast ? (last?.changeId ?? null) : change && randomUUID(),
    change: keepsLast ? (last?.change ?? null) : change,
    dismissed,
  };
}

/** Stores what the registers say of each party. The parties themselves are never changed here. */
export function recordChecks(
  scope: Scope,
  parties: Party[],
  cardOf: (party: Party) => RegisterCard,
): Promise<Check[]> {
  return scope.transact(async tx => {
    await lockChecks(scope, tx);
    const all: Check[] = [];
    for (const part of inChunks(parties)) {
      const rows = await tx
        .select()
        .from(registerChecks)
        .where(
          inArray(
            registerChecks.partyId,
            part.map(party => party.id),
          ),
        );
      const last = new Map(rows.map(row => [row.partyId, row]));
      const checks = part.map(party => nextCheck(scope, party, cardOf(party), last.get(party.id)));
      await tx
        .insert(registerChecks)
        .values(checks)
        .onConflictDoUpdate({
          target: registerChecks.partyId,
          set: {
            partyVersion: sql`excluded.party_version`,
            nextCheckAt: sql`excluded.next_check_at`,
            warnings: sql`excluded.warnings`,
            changeId: sql`excluded.change_id`,
            change: sql`excluded.change`,
          },
        });
      all.push(...checks);
    }
    return all;
  });
}
