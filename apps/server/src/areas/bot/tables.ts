import type { BotReply, BotTurn } from '@haler/contract/bot';
import type { UiLanguage } from '@haler/core';
import { bigserial, boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companyId, userId } from '../../platform/access/tables';
import { instant } from '../../platform/database/columns';
import type { ConversationState } from './state';

// A conversation is one user's own, and may move between companies, so no company policy fits.
export const botConversations = pgTable(
  'bot_conversations',
  {
    id: uuid().primaryKey(),
    userId: userId(),
    /** The company that it speaks of now. */
    companyId: companyId(),
    language: text().$type<UiLanguage>().notNull(),
    state: jsonb().$type<ConversationState>().notNull(),
  },
  table => [index().on(table.userId), index().on(table.companyId)],
).enableRLS();

export const botTurns = pgTable(
  'bot_turns',
  {
    /** Made from the channel's event id, so that a repeated event finds its answer. */
    id: uuid().primaryKey(),
    seq: bigserial({ mode: 'number' }),
    conversationId: uuid()
      .notNull()
      .references(() => botConversations.id, { onDelete: 'cascade' }),
    companyId: companyId(),
    at: instant().notNull(),
    said: jsonb().$type<BotTurn['said']>(),
    replies: jsonb().$type<BotReply[]>().notNull(),
  },
  table => [
    index().on(table.conversationId, table.seq),
    index().on(table.at),
    index().on(table.companyId),
  ],
).enableRLS();

export const botPreferences = pgTable('bot_preferences', {
  userId: userId().primaryKey(),
  notices: boolean().notNull(),
}).enableRLS();
