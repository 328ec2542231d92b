import {
  importChoices,
  importQuestions,
  type DataImport,
  type ImportChoices,
} from '@haler/contract/imports';
import { and, eq, lt, ne } from 'drizzle-orm';
import {
  AppError,
  audit,
  defineJob,
  discardFile,
  found,
  requireVersion,
  storeFile,
  type FileContent,
  type Scope,
  type Tx,
} from '../../platform';
import { importBatch } from './import-batch';
import { preparePreview } from './prepare-preview';
import { importRecords, imports } from './tables';
import { getImport } from './view-import';

/** Shorter than the day for which its temporary files are kept. */
const KEPT_MS = 22 * 3_600_000;

const lockImport = async (tx: Tx, importId: string) =>
  found((await tx.select().from(imports).where(eq(imports.id, importId)).for('update'))[0]);

export async function uploadImport(scope: Scope, uploads: FileContent[]): Promise<DataImport> {
  const { companyId, actor, platform } = scope;
  await platform.limits.enforce({ key: `import:${companyId}`, max: 60, seconds: 3600 });
  const files: { id: string; name: string }[] = [];
  for (const upload of uploads)
    files.push({ id: (await storeFile(scope, upload, { temporary: true })).id, name: upload.name });
  return scope.transact(async tx => {
    const questions = importQuestions.parse({
      dateOrder: false,
      anyCompany: false,
      assumePaid: false,
    });
    const [row] = await tx
      .insert(imports)
      .values({
        companyId,
        userId: found(actor.userId),
        state: 'reading',
        files,
        questions,
        choices: importChoices.parse({}),
        createdAt: platform.clock.now(),
      })
      .returning();
    await platform.jobs.enqueue(preparePreview, { importId: found(row).id });
    return getImport(scope, found(row).id);
  });
}

export async function chooseForImport(
  scope: Scope,
  importId: string,
  choices: ImportChoices,
): Promise<DataImport> {
  await scope.platform.limits.enforce({
    key: `import-choices:${scope.companyId}`,
    max: 200,
    seconds: 3600,
  });
  return scope.transact(async tx => {
    const { state, version } = await lockImport(tx, importId);
    if (state === 'running' || state === 'done') throw new AppError('import_started');
    await tx.delete(importRecords).where(eq(importRecords.importId, importId));
    await tx
      .update(imports)
      .set({ choices, state: 'reading', version: version + 1 })
      .where(eq(imports.id, importId));
    await scope.platform.jobs.enqueue(preparePreview, { importId });
    return getImport(scope, importId);
  });
}

/** Repeating it changes nothing. */
export function startImport(scope: Scope, importId: string, version: number): Promise<DataImport> {
  return scope.transact(async tx => {
    const row = await lockImport(tx, importId);
    requireVersion(row, version);
    if (row.state === 'reading' || row.state === 'failed') throw new AppError('stale_version');
    if (row.state === 'preview') {
      if (row.questions.dateOrder && !row.choices.dateOrder)
        throw new AppError('import_needs_date_order');
      if (importQuestions.parse(row.questions).advances.some(one => !one.isAnswered))
        throw new AppError('import_needs_advances');
      if (row.questions.finalTotals && !row.choices.finalTotals)
        throw new AppError('import_needs_final_totals');
      await tx
        .update(imports)
        .set({ state: 'running', userId: found(scope.actor.userId) })
        .where(eq(imports.id, importId));
      await audit(scope, 'import.started', importId, { files: row.files.length });
      await scope.platform.jobs.enqueue(importBatch, { importId });
    }
    return getImport(scope, importId);
  });
}

export async function discardImport(scope: Scope, importId: string): Promise<void> {
  const [row] = await scope.transact(tx =>
    tx.delete(imports).where(eq(imports.id, importId)).returning(),
  );
  for (const { id } of found(row).files) await discardFile(scope, id);
}

export const forgetOldImports = defineJob({
  name: 'forget-old-imports',
  schedule: { everyMinutes: 60 },
  run: ({ db, clock }) =>
    db.statement(tx =>
      tx
        .delete(imports)
        .where(
          and(
            ne(imports.state, 'running'),
            lt(imports.createdAt, new Date(clock.now().getTime() - KEPT_MS)),
          ),
        ),
    ),
});
