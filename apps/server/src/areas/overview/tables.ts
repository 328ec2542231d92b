import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { companyId } from '../../platform/access/tables';
import { companyRows, day, id, money } from '../../platform/database/columns';

/** One-off earnings from outside the business (Income Tax Act §10), in CZK. Invoices never feed it. */
export const occasionalIncome = pgTable(
  'occasional_income',
  {
    id: id(),
    companyId: companyId(),
    date: day().notNull(),
    amount: money().notNull(),
    description: text().notNull(),
  },
  table => [index().on(table.companyId, table.date, table.id), companyRows()],
);
