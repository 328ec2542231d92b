import { eq } from 'drizzle-orm';
import {
  analyzeGrownTables,
  defineJob,
  openScope,
  requirePermission,
  type Scope,
} from '../../platform';
import { imports, type ImportRow } from './tables';

/** A job that acts as the user who uploaded the files, for as long as the import is in that state. */
export const defineImportJob = (
  { state, ...job }: { name: string; state: ImportRow['state']; slow?: boolean },
  work: (scope: Scope, row: ImportRow) => Promise<unknown>,
) =>
  defineJob<{ importId: string }>({
    ...job,
    retries: 3,
    async run(platform, { importId }, { isLast }) {
      const ours = eq(imports.id, importId);
      const [row] = await platform.db.statement(tx => tx.select().from(imports).where(ours));
      if (row?.state !== state) return;
      try {
        const scope = await openScope(platform, {
          userId: row.userId,
          companyId: row.companyId,
          via: 'app',
        });
        requirePermission(scope, 'write');
        await work(scope, row);
      } catch (error) {
        if (isLast)
          await platform.db.statement(tx =>
            tx.update(imports).set({ state: 'failed' }).where(ours),
          );
        throw error;
      }
      await analyzeGrownTables(platform);
    },
  });
