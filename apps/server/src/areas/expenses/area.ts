import { expenseRoutes } from '@haler/contract/expenses';
import { modelSettings } from '../../outside/model';
import { handle, loadFile, type Area } from '../../platform';
import { correctExpense, voidExpense } from './change-expense';
import { seedExpenses } from './demo';
import { findDuplicates, rememberedCategory } from './hints';
import { getExpense, listExpenses } from './list-expenses';
import { proposeExpense } from './propose-expense';
import { getReadingQuota } from './quota';
import { drawFile } from './reader/workers';
import { saveExpense } from './save-expense';
import { settleExpenseRates } from './settle-rates';
import { summarizeExpenses } from './sums';
import { verifyExpenses } from './verify';

export const expensesArea: Area = {
  handlers: [
    handle(expenseRoutes.list, ({ scope, query }) => listExpenses(scope, query)),
    handle(expenseRoutes.summary, ({ scope, query }) => summarizeExpenses(scope, query)),
    handle(expenseRoutes.quota, ({ scope }) => getReadingQuota(scope)),
    handle(expenseRoutes.hints, async ({ scope, query }) => ({
      category: await rememberedCategory(scope, query),
      duplicates: await findDuplicates(scope, query),
    })),
    handle(expenseRoutes.read, ({ scope, body }) => proposeExpense(scope, body.fileId)),
    handle(expenseRoutes.create, ({ scope, body }) => saveExpense(scope, body)),
    handle(expenseRoutes.get, ({ scope, params }) => getExpense(scope, params.id)),
    handle(expenseRoutes.correct, ({ scope, params, body }) =>
      correctExpense(scope, params.id, body),
    ),
    handle(expenseRoutes.void, ({ scope, params }) => voidExpense(scope, params.id)),
    handle(expenseRoutes.preview, async ({ scope, params }) => ({
      name: 'picture.jpg',
      contentType: 'image/jpeg',
      bytes: await drawFile((await loadFile(scope, params.fileId)).bytes),
    })),
  ],
  jobs: [settleExpenseRates],
  verify: verifyExpenses,
  settings: [modelSettings],
  demo: { order: 30, seed: seedExpenses },
};
