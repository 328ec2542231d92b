import { and, eq, inArray, isNull, lte } from 'drizzle-orm';
import { blobKey, defineJob, getUser, listMemberships, type Platform } from '../../platform';
import { auditLog, companies, users } from '../../platform/access/tables';
import { files } from '../../platform/files/tables';
import { leaveCompany } from '../members';
import { invitations } from '../members/tables';
import { closings } from './tables';

const KEYS_PER_JOB = 500;

/** Queued with the deletion of their rows, so that a crash leaves no file behind. */
export const removeBlobs = defineJob<{ keys: string[] }>({
  name: 'remove-blobs',
  slow: true,
  async run({ blobs }, { keys }) {
    for (const key of keys) await blobs.remove(key);
  },
});

const isDue = ({ clock }: Platform) => lte(closings.deleteOn, clock.today());

export const deleteAccount = defineJob<{ userId: string }>({
  name: 'delete-account',
  slow: true,
  run: (platform, { userId }) =>
    platform.db.unrestricted(async tx => {
      // The user may have changed their mind since this was queued.
      const due = and(eq(closings.userId, userId), isDue(platform));
      if ((await tx.delete(closings).where(due).returning()).length === 0) return;
      const { email } = await getUser(platform, userId);
      // The lock keeps a file from being added between the listing and the deletion.
      const owned = await tx
        .select()
        .from(companies)
        .where(eq(companies.ownerId, userId))
        .for('update');
      const ids = owned.map(company => company.id);
      const stored = await tx
        .selectDistinct({ companyId: files.companyId, hash: files.hash })
        .from(files)
        .where(inArray(files.companyId, ids));
      for (let start = 0; start < stored.length; start += KEYS_PER_JOB) {
        const keys = stored.slice(start, start + KEYS_PER_JOB).map(blobKey);
        await platform.jobs.enqueue(removeBlobs, { keys });
      }
      await tx.delete(companies).where(inArray(companies.id, ids));
      for (const company of await listMemberships(platform, userId))
        await leaveCompany(platform, userId, company.id);
      await tx.delete(invitations).where(eq(invitations.email, email));
      await tx.delete(auditLog).where(and(isNull(auditLog.companyId), eq(auditLog.userId, userId)));
      await tx.delete(users).where(eq(users.id, userId));
    }),
});

export const deleteClosedAccounts = defineJob({
  name: 'delete-closed-accounts',
  schedule: { dailyAtHour: 2 },
  run: platform =>
    platform.db.unrestricted(async tx => {
      for (const { userId } of await tx.select().from(closings).where(isDue(platform)))
        await platform.jobs.enqueue(deleteAccount, { userId });
    }),
});
