import { EXPENSE_CATEGORIES } from '@haler/core/expenses';
import * as z from 'zod';
import { currency, day, id, page, pageQuery, text, version } from '../fields';
import { COMPANY, route } from '../route';
import {
  expense,
  expenseFields,
  expenseProposal,
  expenseSummary,
  newExpense,
  readingQuota,
  similarExpense,
} from './schemas';

const EXPENSES = `${COMPANY}/expenses` as const;

const expenseFilter = z.object({
  from: day.optional(),
  to: day.optional(),
  /** Words of the supplier, number or description, or an amount. */
  search: text(100).optional(),
  category: z.enum(EXPENSE_CATEGORIES).optional(),
  /** Left out, it is every expense that is not voided. */
  state: z.enum(['unpaid', 'voided']).optional(),
});
export type ExpenseFilter = z.output<typeof expenseFilter>;

/** What tells one purchase from another. */
const expenseLikeness = z.object({
  supplierName: text(200).optional(),
  supplierIco: text(20).optional(),
  number: text(60).optional(),
  date: day.optional(),
  currency: currency.optional(),
  totalGross: z.coerce.number<number>().int().optional(),
  fileId: id.optional(),
  /** The expense being corrected, which is no duplicate of itself. */
  exceptId: id.optional(),
});
export type ExpenseLikeness = z.output<typeof expenseLikeness>;

export const expenseRoutes = {
  list: route({
    method: 'GET',
    path: EXPENSES,
    summary: 'Confirmed expenses, newest first',
    access: 'read',
    query: pageQuery.extend(expenseFilter.shape),
    response: page(expense),
  }),
  summary: route({
    method: 'GET',
    path: `${EXPENSES}/summary`,
    summary: 'The sums in crowns of the expenses that a filter finds, by category',
    access: 'read',
    query: expenseFilter,
    response: expenseSummary,
  }),
  quota: route({
    method: 'GET',
    path: `${EXPENSES}/quota`,
    summary: 'How many files were read this month, and how many the plan allows',
    access: 'read',
    response: readingQuota,
  }),
  hints: route({
    method: 'GET',
    path: `${EXPENSES}/hints`,
    summary: 'For an expense being typed: its supplier’s last category, and likely duplicates',
    access: 'read',
    query: expenseLikeness,
    response: z.object({
      category: z.enum(EXPENSE_CATEGORIES).nullable(),
      duplicates: z.array(similarExpense),
    }),
  }),
  read: route({
    method: 'POST',
    path: `${EXPENSES}/read`,
    summary: 'Read an uploaded photo, PDF or ISDOC file into a proposal; no expense is saved',
    access: 'write',
    body: z.object({ fileId: id }),
    response: expenseProposal,
  }),
  create: route({
    method: 'POST',
    path: EXPENSES,
    summary: 'Save a confirmed expense',
    access: 'write',
    body: newExpense,
    response: expense,
  }),
  get: route({
    method: 'GET',
    path: `${EXPENSES}/:id`,
    summary: 'One expense',
    access: 'read',
    response: expense,
  }),
  preview: route({
    method: 'GET',
    path: `${COMPANY}/files/:fileId/picture`,
    summary: 'A JPEG of an uploaded photo, or of a PDF’s first page, that every device can show',
    access: 'read',
    response: 'file',
  }),
  correct: route({
    method: 'PUT',
    path: `${EXPENSES}/:id`,
    summary: 'Correct an expense',
    access: 'write',
    body: expenseFields.extend({ version }),
    response: expense,
  }),
  void: route({
    method: 'POST',
    path: `${EXPENSES}/:id/void`,
    summary: 'Void an expense: it leaves every sum, and stays on record with its original',
    access: 'write',
    response: expense,
  }),
};
