import { eq } from 'drizzle-orm';
import { AppError, defineJob, systemScope } from '../../platform';
import { sendDocument } from '../delivery';
import { issueDocument } from '../documents';
import { recurringRuns } from './tables';

/** Both steps can be repeated. A refusal, such as the plan's limit, leaves the document to the user. */
export const issueAndSend = defineJob<{ companyId: string; documentId: string }>({
  name: 'issue-recurring',
  async run(platform, { companyId, documentId }, { isLast }) {
    const scope = await systemScope(platform, companyId);
    const run = eq(recurringRuns.documentId, documentId);
    try {
      // Version 1: a draft that someone has started to edit is theirs to issue.
      await issueDocument(scope, documentId, { version: 1 });
      await sendDocument(scope, documentId, { id: documentId });
      await scope.transact(tx => tx.delete(recurringRuns).where(run));
    } catch (error) {
      if (!(error instanceof AppError) && !isLast) throw error;
      const { code, values } = error instanceof AppError ? error : new AppError('server_error');
      await scope.transact(tx =>
        tx.update(recurringRuns).set({ problem: { code, values } }).where(run),
      );
    }
  },
});
