import type { ExpenseLikeness, SimilarExpense } from '@haler/contract/expenses';
import { foldedWords, MAX_AMOUNT, normalizeIco } from '@haler/core';
import type { ExpenseCategory } from '@haler/core/expenses';
import { and, desc, eq, inArray, ne, or } from 'drizzle-orm';
import type { Scope } from '../../platform';
import { files } from '../../platform/files/tables';
import { standing, supplierKeyOf } from './rows';
import { expenses, type ExpenseRow } from './tables';

type Maybe<T> = { [Key in keyof T]?: T[Key] | null };
export type Likeness = Maybe<ExpenseLikeness>;

function supplierOf(like: Likeness) {
  return { ico: normalizeIco(like.supplierIco ?? ''), key: supplierKeyOf(like.supplierName ?? '') };
}

/** One condition for the IČO and one for the name, as far as they are known. */
function fromSupplier(like: Likeness) {
  const { ico, key } = supplierOf(like);
  return [
    ...(ico ? [eq(expenses.supplierIco, ico)] : []),
    ...(key ? [eq(expenses.supplierKey, key)] : []),
  ];
}

/** The category last chosen for this supplier. */
export function rememberedCategory(scope: Scope, like: Likeness): Promise<ExpenseCategory | null> {
  const { category, updatedAt } = expenses;
  return scope.transact(async tx => {
    let last: Pick<ExpenseRow, 'category' | 'updatedAt'> | undefined;
    // Asked apart, each is the end of an index; together they would sort all of the supplier's.
    for (const supplier of fromSupplier(like)) {
      const [row] = await tx
        .select({ category, updatedAt })
        .from(expenses)
        .where(and(standing(scope), supplier))
        .orderBy(desc(updatedAt))
        .limit(1);
      if (row && (!last || row.updatedAt > last.updatedAt)) last = row;
    }
    return last?.category ?? null;
  });
}

/** Two purchases of one day and amount differ only if both name different suppliers or numbers. */
function differsFrom(like: Likeness, row: ExpenseRow): boolean {
  const { ico, key } = supplierOf(like);
  const spelling = (number: string) => foldedWords(number).join('');
  if (like.number && row.number && spelling(like.number) !== spelling(row.number)) return true;
  if (ico && row.supplierIco) return ico !== row.supplierIco;
  return !key.includes(row.supplierKey) && !row.supplierKey.includes(key);
}

/** Saved expenses with the same file, the same supplier and number, or the same day and amount. */
export function findDuplicates(scope: Scope, like: Likeness): Promise<SimilarExpense[]> {
  const { fileId, number, date, totalGross, currency, exceptId } = like;
  const supplier = or(...fromSupplier(like));
  return scope.transact(async tx => {
    const matching = (condition: ReturnType<typeof or>) =>
      condition
        ? tx
            .select()
            .from(expenses)
            .where(
              and(standing(scope), condition, exceptId ? ne(expenses.id, exceptId) : undefined),
            )
            .limit(20)
        : [];
    const hashOf = (id: string) =>
      tx.select({ hash: files.hash }).from(files).where(eq(files.id, id));
    const samePaper = await matching(
      or(
        fileId ? inArray(expenses.fileHash, hashOf(fileId)) : undefined,
        number && supplier ? and(supplier, eq(expenses.number, number)) : undefined,
      ),
    );
    const sameSum = await matching(
      date && totalGross && Math.abs(totalGross) <= MAX_AMOUNT
        ? and(
            eq(expenses.date, date),
            eq(expenses.totalGross, totalGross),
            eq(expenses.currency, currency ?? 'CZK'),
          )
        : undefined,
    );
    const found = [...samePaper, ...sameSum.filter(row => !differsFrom(like, row))];
    return [...new Map(found.map(row => [row.id, row])).values()].slice(0, 3).map(row => ({
      id: row.id,
      supplierName: row.supplierName,
      number: row.number,
      date: row.date,
      currency: row.currency,
      totalGross: row.totalGross,
    }));
  });
}
