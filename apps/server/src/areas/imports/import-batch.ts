import { and, eq, inArray } from 'drizzle-orm';
import { audit, keepFile, type Job, type Scope, type Tx } from '../../platform';
import { importDocuments } from '../documents';
import { saveExpense } from '../expenses';
import { defineImportJob } from './import-job';
import { customerKey, ensureCustomers } from './match-customers';
import { remarkOf } from './read-files';
import { importRecords, imports, type RecordRow } from './tables';

const BATCH = 250;

const mark = (tx: Tx, importId: string, records: RecordRow[], changes: Partial<RecordRow>) =>
  tx
    .update(importRecords)
    .set({ ...changes, planned: null })
    .where(
      and(
        eq(importRecords.importId, importId),
        inArray(
          importRecords.position,
          records.map(one => one.position),
        ),
      ),
    );

async function save(scope: Scope, records: RecordRow[]): Promise<void> {
  const planned = records.flatMap(one => one.planned ?? []);
  const customerIds = await ensureCustomers(
    scope,
    planned.flatMap(one => (one.kind === 'expenses' ? [] : (one.customer ?? []))),
  );
  const documents = planned.flatMap(one =>
    one.kind === 'documents'
      ? { ...one.document, customerId: one.customer && customerIds.get(customerKey(one.customer)) }
      : [],
  );
  for (const { pdfFileId } of documents) if (pdfFileId) await keepFile(scope, pdfFileId);
  if (documents.length > 0) await importDocuments(scope, documents);
  for (const one of planned) if (one.kind === 'expenses') await saveExpense(scope, one.expense);
}

/** A refused batch is halved until the record at fault stands alone. */
async function saveOrRefuse(
  scope: Scope,
  tx: Tx,
  importId: string,
  records: RecordRow[],
): Promise<void> {
  try {
    await scope.platform.db.savepoint(() => save(scope, records));
  } catch (error) {
    const remark = remarkOf(error);
    if (records.length === 1)
      return void (await mark(tx, importId, records, { state: 'bad', remark }));
    const half = records.length >> 1;
    await saveOrRefuse(scope, tx, importId, records.slice(0, half));
    return saveOrRefuse(scope, tx, importId, records.slice(half));
  }
  await mark(tx, importId, records, { state: 'imported' });
}

/** One transaction saves a batch, marks it and queues the next, so a restart loses and repeats nothing. */
export const importBatch: Job<{ importId: string }> = defineImportJob(
  { name: 'import-batch', state: 'running' },
  (scope, { id }) =>
    scope.transact(async tx => {
      const running = and(eq(imports.id, id), eq(imports.state, 'running'));
      if (
        (await tx.select({ id: imports.id }).from(imports).where(running).for('update')).length ===
        0
      )
        return;
      const records = await tx
        .select()
        .from(importRecords)
        .where(and(eq(importRecords.importId, id), eq(importRecords.state, 'new')))
        .orderBy(importRecords.position)
        .limit(BATCH);
      if (records.length > 0) await saveOrRefuse(scope, tx, id, records);
      if (records.length === BATCH)
        return scope.platform.jobs.enqueue(importBatch, { importId: id });
      await tx.update(imports).set({ state: 'done' }).where(running);
      await audit(scope, 'import.finished', id);
    }),
);
