export { correctExpense, voidExpense } from './change-expense';
export { findDuplicates, rememberedCategory } from './hints';
export { getExpense, listExpenses } from './list-expenses';
export { proposeExpense } from './propose-expense';
export { getReadingQuota } from './quota';
export { expenseRowsIn, readExpenses } from './read-expenses';
export { readFileText, readReceiptFile } from './reader/workers';
export { saveExpense } from './save-expense';
export { costsByMonth, summarizeExpenses } from './sums';
