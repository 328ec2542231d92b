import { errorText } from '@haler/contract';
import type { DataImport, ImportRecord, RecordState } from '@haler/contract/imports';
import { sumBy } from '@haler/core';
import type { SheetKind } from '@haler/core/sheets';
import { and, count, desc, eq, gt, isNotNull } from 'drizzle-orm';
import * as z from 'zod';
import { found, readCursor, toPage, type Scope, type Tx } from '../../platform';
import { listSeries } from '../documents';
import { importRecords, imports, type ImportRow } from './tables';

const loadImport = async (tx: Tx, importId: string) =>
  found((await tx.select().from(imports).where(eq(imports.id, importId)))[0]);

const headOf = ({ id, state, files }: ImportRow) => ({
  id,
  state,
  fileNames: files.map(file => file.name),
});

export async function listImports(scope: Scope) {
  const rows = await scope.transact(tx =>
    tx
      .select()
      .from(imports)
      .where(eq(imports.companyId, scope.companyId))
      .orderBy(desc(imports.createdAt))
      .limit(20),
  );
  return { items: rows.map(headOf) };
}

export function getImport(scope: Scope, importId: string): Promise<DataImport> {
  return scope.transact(async tx => {
    const row = await loadImport(tx, importId);
    const { state, kind, remark } = importRecords;
    const groups = await tx
      .select({ state, kind, size: count(), remarks: count(remark) })
      .from(importRecords)
      .where(eq(importRecords.importId, importId))
      .groupBy(state, kind);
    const inState = (wanted: RecordState) =>
      sumBy(groups, group => (group.state === wanted ? group.size : 0));
    const taken = groups.filter(group => group.state === 'new' || group.state === 'imported');
    const ofKind = (wanted: SheetKind) =>
      sumBy(taken, group => (group.kind === wanted ? group.size : 0));
    const series = row.state === 'done' && ofKind('documents') > 0 ? await listSeries(scope) : [];
    return {
      ...row,
      ...headOf(row),
      nextNumber: series.find(one => one.type === 'invoice')?.nextNumber ?? null,
      counts: {
        new: inState('new'),
        bad: inState('bad'),
        known: inState('known'),
        imported: inState('imported'),
      },
      kinds: {
        documents: ofKind('documents'),
        expenses: ofKind('expenses'),
        customers: ofKind('customers'),
      },
      toCheck: sumBy(groups, group => (group.state === 'new' ? group.remarks : 0)),
    };
  });
}

export async function listRecords(
  scope: Scope,
  importId: string,
  query: { state: RecordState | 'toCheck'; limit: number; cursor?: string },
) {
  const [after = -1] = readCursor(query.cursor, z.tuple([z.int32()])) ?? [];
  const { position, state, kind, shown, remark } = importRecords;
  const wanted =
    query.state === 'toCheck' ? and(eq(state, 'new'), isNotNull(remark)) : eq(state, query.state);
  const rows = await scope.transact(async tx => {
    await loadImport(tx, importId);
    return tx
      .select({ position, state, kind, shown, remark })
      .from(importRecords)
      .where(and(eq(importRecords.importId, importId), wanted, gt(position, after)))
      .orderBy(position)
      .limit(query.limit + 1);
  });
  const records = rows.map((row): ImportRecord => ({
    ...row,
    ...row.shown,
    id: String(row.position),
    remark: row.remark && errorText(row.remark.code, scope.actor.language, row.remark.values),
  }));
  return toPage(records, query.limit, record => [Number(record.id)]);
}
