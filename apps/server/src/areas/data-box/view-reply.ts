import type { Dispatch, Reply } from '@haler/contract/data-box';
import { and, eq } from 'drizzle-orm';
import { found, type Scope } from '../../platform';
import { findDispatches } from './send-once';
import { getLetterRow } from './store-letter';
import { replies, type Letter, type ReplyRow } from './tables';

export const REPLY_KEY = 'reply:';

export function toReply(row: ReplyRow, letter: Letter, dispatch: Dispatch | null): Reply {
  const { kind, needsForm, terms } = letter.reading;
  const isFixedByLaw =
    kind === 'control-statement' ||
    terms.some(({ purpose }) => purpose === 'object' || purpose === 'payOrObject');
  const warnings = [
    needsForm && 'needsForm',
    row.asksForTime && isFixedByLaw && 'cannotExtend',
    !letter.senderIsAuthority && 'paidMessage',
  ] as const;
  return { ...row, dispatch, warnings: warnings.filter(warning => warning !== false) };
}

export async function listReplies(scope: Scope, letter: Letter): Promise<Reply[]> {
  const rows = await scope.transact(tx =>
    tx
      .select()
      .from(replies)
      .where(and(eq(replies.companyId, scope.companyId), eq(replies.letterId, letter.id)))
      .orderBy(replies.createdAt),
  );
  const sent = await findDispatches(
    scope,
    rows.map(row => REPLY_KEY + row.id),
  );
  return rows.map(row => toReply(row, letter, sent.get(REPLY_KEY + row.id) ?? null));
}

export async function loadReply(scope: Scope, replyId: string) {
  const row = found(
    (await scope.transact(tx => tx.select().from(replies).where(eq(replies.id, replyId))))[0],
  );
  const letter = await getLetterRow(scope, row.letterId);
  const key = REPLY_KEY + row.id;
  return {
    letter,
    key,
    reply: toReply(row, letter, (await findDispatches(scope, [key])).get(key) ?? null),
  };
}

/** Keeps a reply from being replaced or edited while it is on its way out. */
export const holdingReplies = <T>(scope: Scope, work: () => Promise<T>) =>
  scope.platform.db.exclusively(`replies of ${scope.companyId}`, work);
