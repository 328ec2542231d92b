export { correctExpense, voidExpense } from './change-expense';
export { findDuplicates, rememberedCategory } from './hints';
export { getExpense, listExpenses, readExpenses, summarizeExpenses } from './list-expenses';
export { proposeExpense } from './propose-expense';
export { getReadingQuota } from './quota';
export { readFileText, readReceiptFile } from './reader/workers';
export { saveExpense } from './save-expense';
