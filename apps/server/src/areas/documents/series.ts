import type { SeriesView } from '@haler/contract/documents';
import { yearOf } from '@haler/core';
import {
  DEFAULT_SERIES,
  DOCUMENT_TYPES,
  counterYear,
  symbolsCanClash,
  type DocumentType,
  type Series,
} from '@haler/core/documents';
import { and, eq, sql } from 'drizzle-orm';
import {
  AppError,
  audit,
  builtOnce,
  invalidField,
  requirePermission,
  type Scope,
  type Tx,
} from '../../platform';
import { firstFreeNumber } from './free-number';
import { changeDocuments } from './store';
import { documentCounters, documentSeries } from './tables';

export const COUNTER_KEY = [
  documentCounters.companyId,
  documentCounters.type,
  documentCounters.year,
];

const selectSeries = builtOnce(['companyId'], (tx, { companyId }) =>
  tx.select().from(documentSeries).where(eq(documentSeries.companyId, companyId)),
);

export async function loadSeries(tx: Tx, companyId: string): Promise<Record<DocumentType, Series>> {
  const rows = await selectSeries(tx, { companyId });
  return {
    ...DEFAULT_SERIES,
    ...Object.fromEntries(
      rows.map(({ type, format, yearlyReset }) => [type, { format, yearlyReset }]),
    ),
  };
}

export async function storeSeries(
  tx: Tx,
  companyId: string,
  type: DocumentType,
  { format, yearlyReset }: Series,
): Promise<void> {
  await tx
    .insert(documentSeries)
    .values({ companyId, type, format, yearlyReset })
    .onConflictDoUpdate({
      target: [documentSeries.companyId, documentSeries.type],
      set: { format, yearlyReset },
    });
}

/** Moves a counter forward, never back. */
export async function raiseCounter(
  tx: Tx,
  counter: typeof documentCounters.$inferInsert,
): Promise<void> {
  await tx
    .insert(documentCounters)
    .values(counter)
    .onConflictDoUpdate({
      target: COUNTER_KEY,
      set: {
        last: sql`greatest(${documentCounters.last}, excluded.last)`,
        used: sql`${documentCounters.used} or excluded.used`,
      },
    });
}

export async function loadCounter(tx: Tx, companyId: string, type: DocumentType, year: number) {
  const [counter] = await tx
    .select()
    .from(documentCounters)
    .where(
      and(
        eq(documentCounters.companyId, companyId),
        eq(documentCounters.type, type),
        eq(documentCounters.year, year),
      ),
    );
  return counter ?? { companyId, type, year, last: 0, used: false, given: 0 };
}

async function describe(
  scope: Scope,
  tx: Tx,
  type: DocumentType,
  series: Series,
): Promise<SeriesView> {
  const today = scope.today();
  const { last, used } = await loadCounter(tx, scope.companyId, type, counterYear(series, today));
  return {
    type,
    ...series,
    nextCounter: last + 1,
    nextNumber: await firstFreeNumber(tx, scope.companyId, type, series.format, today, last + 1),
    canSetStart: !used,
  };
}

export function listSeries(scope: Scope): Promise<SeriesView[]> {
  return scope.transact(async tx => {
    const all = await loadSeries(tx, scope.companyId);
    const views: SeriesView[] = [];
    for (const type of DOCUMENT_TYPES) views.push(await describe(scope, tx, type, all[type]));
    return views;
  });
}

/** A series that has given numbers keeps counting from where it is, in whatever new format. */
export function saveSeries(
  scope: Scope,
  type: DocumentType,
  { nextCounter, ...series }: Series & { nextCounter?: number },
): Promise<SeriesView> {
  requirePermission(scope, 'manage');
  const { companyId } = scope;
  const today = scope.today();
  return changeDocuments(scope, async tx => {
    const all = await loadSeries(tx, companyId);
    const rival = DOCUMENT_TYPES.find(
      other => other !== type && symbolsCanClash(series.format, all[other].format, yearOf(today)),
    );
    if (rival && series.format !== all[type].format) {
      throw new AppError('series_clash', { format: all[rival].format }, { format: 'series_clash' });
    }
    const current = await loadCounter(tx, companyId, type, counterYear(all[type], today));
    const last = nextCounter === undefined ? current.last : nextCounter - 1;
    if (current.used && last !== current.last) throw invalidField('nextCounter', 'series_started');
    await storeSeries(tx, companyId, type, series);
    const state = { last, used: current.used };
    await tx
      .insert(documentCounters)
      .values({ companyId, type, year: counterYear(series, today), ...state })
      .onConflictDoUpdate({ target: COUNTER_KEY, set: state });
    await audit(scope, 'series.changed', type, { ...series, nextCounter: last + 1 });
    return describe(scope, tx, type, series);
  });
}
