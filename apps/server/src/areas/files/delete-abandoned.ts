import { lt } from 'drizzle-orm';
import { defineJob, discardFile, forEachCompany } from '../../platform';
import { files } from '../../platform/files/tables';

export const deleteAbandoned = defineJob({
  name: 'delete-abandoned-files',
  schedule: { everyMinutes: 60 },
  async run(platform) {
    const expired = await platform.db.statement(tx =>
      tx
        .select({ id: files.id, companyId: files.companyId })
        .from(files)
        .where(lt(files.expiresAt, platform.clock.now())),
    );
    for (const file of expired)
      await forEachCompany(platform, [file.companyId], scope => discardFile(scope, file.id));
  },
});
