import { errorText } from '@haler/contract';
import type { DataBoxSettings } from '@haler/contract/data-box';
import { eq } from 'drizzle-orm';
import { audit, requirePermission, type Scope } from '../../platform';
import { dataBoxes } from './tables';

type Changes = Partial<typeof dataBoxes.$inferInsert>;

export async function findBox(scope: Scope) {
  const [box] = await scope.transact(tx =>
    tx.select().from(dataBoxes).where(eq(dataBoxes.companyId, scope.companyId)),
  );
  return box;
}

export async function saveBox(scope: Scope, changes: Changes): Promise<void> {
  const values = { ...changes, companyId: scope.companyId };
  await scope.transact(tx =>
    tx
      .insert(dataBoxes)
      .values(values)
      .onConflictDoUpdate({ target: dataBoxes.companyId, set: values }),
  );
}

export async function getSettings(scope: Scope): Promise<DataBoxSettings> {
  const box = await findBox(scope);
  return {
    connection: box?.connection
      ? {
          boxId: box.connection.boxId,
          boxName: box.connection.boxName,
          certificateExpiresOn: box.connection.certificateExpiresOn,
          lastFetchedAt: box.lastFetchedAt?.toISOString() ?? null,
          problem: box.problem && errorText(box.problem, scope.actor.language),
        }
      : null,
    autoFetch: box?.autoFetch ?? false,
    emailNotices: box?.emailNotices ?? true,
    accountantEmail: box?.accountantEmail ?? null,
    canMail: scope.platform.mailer.canSend,
  };
}

export function changeSettings(scope: Scope, action: string, changes: Changes) {
  requirePermission(scope, 'manage');
  const { autoFetch, emailNotices, accountantEmail, connection } = changes;
  return scope.transact(async () => {
    await saveBox(scope, changes);
    await audit(scope, `data-box.${action}`, null, {
      autoFetch,
      emailNotices,
      accountantEmail,
      boxId: connection?.boxId,
    });
    return getSettings(scope);
  });
}
