import { insertRows } from '../database/insert-rows';
import type { Platform } from '../platform';
import type { Scope } from './scope';
import { auditLog } from './tables';

/** Records a change to money or access. Call it inside the transaction that makes the change. */
export async function audit(
  scope: Scope,
  action: string,
  subjectId: string | null,
  details?: Record<string, unknown>,
): Promise<void> {
  const { companyId, actor, platform } = scope;
  await scope.transact(tx =>
    insertRows(tx, auditLog, [
      {
        companyId,
        userId: actor.userId,
        via: actor.via,
        action,
        subjectId,
        details,
        at: platform.clock.now(),
      },
    ]),
  );
}

/** The same for a change that belongs to a user and no company. */
export async function auditUser(
  platform: Platform,
  userId: string,
  action: string,
  details?: Record<string, unknown>,
): Promise<void> {
  await platform.db.unrestricted(tx =>
    tx.insert(auditLog).values({
      userId,
      via: 'system',
      action,
      subjectId: userId,
      details,
      at: platform.clock.now(),
    }),
  );
}
