import type { HistoryEntry, HistoryKind } from '@haler/contract/documents';
import type { Minor } from '@haler/core';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { builtOnce, insertRows, type Scope } from '../../platform';
import { users } from '../../platform/access/tables';
import { loadIssued } from './store';
import { documentHistory, documents } from './tables';

const SHOWN = 100;

export interface Happening {
  documentId: string;
  kind: HistoryKind;
  amount?: Minor | null;
  /** Recipients, a mail server's refusal, or another document's number. */
  detail?: string | null;
  /** Now, unless given. */
  at?: Date;
}

export async function addHistory(
  scope: Scope,
  happenings: Happening | readonly Happening[],
): Promise<void> {
  const { companyId, actor, platform } = scope;
  const common = { companyId, userId: actor.userId, via: actor.via, at: platform.clock.now() };
  const rows = [happenings].flat().map(one => ({ ...common, ...one }));
  await scope.transact(tx => insertRows(tx, documentHistory, rows));
}

/** The mail server took it (`sent`), or the user handed it over themselves (`shared`). */
export function markSent(
  scope: Scope,
  documentId: string,
  kind: 'sent' | 'shared',
  detail?: string,
): Promise<void> {
  return scope.transact(async tx => {
    await loadIssued(tx, documentId);
    await tx
      .update(documents)
      .set({ sentAt: scope.platform.clock.now() })
      .where(and(eq(documents.id, documentId), isNull(documents.sentAt)));
    await addHistory(scope, { documentId, kind, detail });
  });
}

const selectHistory = builtOnce(['companyId', 'documentId'], (tx, { companyId, documentId }) => {
  const { id, kind, at, via, amount, detail } = documentHistory;
  return tx
    .select({ id, kind, at, via, amount, detail, by: users.email })
    .from(documentHistory)
    .leftJoin(users, eq(users.id, documentHistory.userId))
    .where(
      and(eq(documentHistory.documentId, documentId), eq(documentHistory.companyId, companyId)),
    )
    .orderBy(desc(documentHistory.seq))
    .limit(SHOWN);
});

/** Reads past row-level security, because users are hidden from company transactions. */
export async function readHistory(
  { platform, companyId }: Scope,
  documentId: string,
): Promise<HistoryEntry[]> {
  const rows = await platform.db.statement(tx => selectHistory(tx, { companyId, documentId }));
  return rows.map(row => ({ ...row, at: row.at.toISOString() }));
}
