import { lt } from 'drizzle-orm';
import { SESSION_IDLE_MS, defineJob } from '../../platform';
import { sessions } from '../../platform/access/tables';
import { providerRecords, signInCodes } from './tables';

export const forgetExpired = defineJob({
  name: 'forget-expired-sign-ins',
  schedule: { everyMinutes: 60 },
  run: ({ db, clock }) =>
    db.unrestricted(async tx => {
      const now = clock.now();
      await tx.delete(providerRecords).where(lt(providerRecords.expiresAt, now));
      await tx.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
      await tx
        .delete(sessions)
        .where(lt(sessions.lastUsedAt, new Date(now.getTime() - SESSION_IDLE_MS)));
    }),
});
