import { foreignKey, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companyId, members } from '../../platform/access/tables';
import { companyRows, createdAt, id, instant } from '../../platform/database/columns';

export const assistantTokens = pgTable(
  'assistant_tokens',
  {
    id: id(),
    companyId: companyId(),
    userId: uuid().notNull(),
    name: text().notNull(),
    tokenHash: text().notNull().unique(),
    createdAt: createdAt(),
    lastUsedAt: instant(),
  },
  table => [
    // A token ends with the membership, and does not come back with a new invitation.
    foreignKey({
      name: 'assistant_tokens_member_fk',
      columns: [table.companyId, table.userId],
      foreignColumns: [members.companyId, members.userId],
    }).onDelete('cascade'),
    index().on(table.companyId, table.userId),
    companyRows(),
  ],
);
