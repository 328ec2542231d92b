import type { BotTurn } from '@haler/contract/bot';
import { and, desc, eq, lt } from 'drizzle-orm';
import { v5 as uuidFrom } from 'uuid';
import * as z from 'zod';
import { readCursor, toPage, type Platform, type Scope } from '../../platform';
import { botConversations, botTurns } from './tables';

export type Conversation = typeof botConversations.$inferSelect;
type StoredTurn = typeof botTurns.$inferSelect;

export interface Place {
  userId: string;
  /** `app`, `matrix`, `mail`… */
  channel: string;
  /** Tells a user's conversations in one channel apart: a room, or in the app the company. */
  thread: string;
}

export const conversationIdOf = ({ userId, channel, thread }: Place) =>
  uuidFrom(`${channel}:${thread}`, userId);

export const appPlace = (userId: string, companyId: string): Place => ({
  userId,
  channel: 'app',
  thread: companyId,
});

export const toTurn = ({ id, at, said, replies }: Omit<StoredTurn, 'seq'>): BotTurn => ({
  id,
  at: at.toISOString(),
  said,
  replies,
});

/** The conversation, and this turn if it has been taken before. */
export async function loadConversation(platform: Platform, id: string, turnId: string) {
  const [row] = await platform.db.statement(tx =>
    tx
      .select({ conversation: botConversations, taken: botTurns })
      .from(botConversations)
      .leftJoin(botTurns, eq(botTurns.id, turnId))
      .where(eq(botConversations.id, id)),
  );
  return row ?? { conversation: null, taken: null };
}

/** One statement, so the turn and the state that it leaves are stored together or not at all. */
export async function saveTurn(
  platform: Platform,
  conversation: Conversation,
  turn: Omit<StoredTurn, 'seq'>,
) {
  const { companyId, language, state } = conversation;
  await platform.db.statement(tx => {
    const saved = tx
      .$with('saved')
      .as(
        tx
          .insert(botConversations)
          .values(conversation)
          .onConflictDoUpdate({ target: botConversations.id, set: { companyId, language, state } })
          .returning({ id: botConversations.id }),
      );
    return tx.with(saved).insert(botTurns).values(turn);
  });
}

export async function listTurns(
  scope: Scope,
  userId: string,
  { limit, cursor }: { limit: number; cursor?: string },
) {
  const before = readCursor(cursor, z.int());
  const ours = eq(botTurns.conversationId, conversationIdOf(appPlace(userId, scope.companyId)));
  const rows = await scope.platform.db.statement(tx =>
    tx
      .select()
      .from(botTurns)
      .where(and(ours, before === undefined ? undefined : lt(botTurns.seq, before)))
      .orderBy(desc(botTurns.seq))
      .limit(limit + 1),
  );
  const { items, nextCursor } = toPage(rows, limit, row => row.seq);
  return { items: items.map(toTurn), nextCursor };
}
