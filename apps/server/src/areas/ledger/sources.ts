// What the books are made from. Each source's `stamp` changes whenever its postings could,
// and migrations/guards/ledger.sql gives its table the triggers that queue it.
import { vatStatusOn, type VatChange } from '@haler/core/companies';
import {
  postExpense,
  postPayroll,
  postSale,
  postStockMove,
  type Posting,
  type RateOn,
} from '@haler/core/ledger';
import { and, eq, inArray, isNotNull, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { sha256, type Tx } from '../../platform';
import { documents, payments } from '../documents/tables';
import { expenses } from '../expenses/tables';
import { payrollRuns } from '../payroll/tables';
import { stockItems, stockMoves } from '../stock/tables';

export interface Source {
  kind: string;
  table: PgTable & { id: PgColumn; companyId: PgColumn };
  /** Entries are numbered in this order. */
  order: PgColumn;
  /** An indexed date, by which a long table is looked through a month at a time. */
  day?: PgColumn;
  only?: SQL;
  stamp: SQL<string>;
  load(tx: Tx, ids: string[]): Promise<{ id: string; post: (rateOn: RateOn) => Posting[] }[]>;
}

const sales: Source = {
  kind: 'document',
  table: documents,
  order: documents.seq,
  day: documents.issueDate,
  only: and(isNotNull(documents.number), ne(documents.type, 'quote')),
  stamp: sql`concat_ws('/', documents.credited, documents.deducted_by_id,
    (select count(*) + count(undone_at) from payments where payments.document_id = documents.id))`,
  async load(tx, ids) {
    const rows = await tx
      .select()
      .from(documents)
      .where(inArray(documents.id, ids))
      .orderBy(documents.seq);
    const paid = await tx
      .select()
      .from(payments)
      .where(and(inArray(payments.documentId, ids), isNull(payments.undoneAt)))
      .orderBy(payments.date, payments.createdAt);
    const foreign = rows.filter(row => row.currency !== 'CZK');
    const related = await tx
      .select()
      .from(documents)
      .where(
        or(
          inArray(
            documents.relatedDocId,
            foreign.map(row => row.id),
          ),
          inArray(
            documents.id,
            foreign.flatMap(row => row.deductedById ?? []),
          ),
        ),
      );
    return rows.flatMap(({ id, frozen: document, taxableDate, balance, deductedById }) => {
      if (!document) return [];
      const facts = {
        document,
        taxableDate,
        balance,
        payments: paid.filter(one => one.documentId === id),
        children: related.flatMap(one =>
          one.relatedDocId === id && one.taxableDate ? (one.frozen ?? []) : [],
        ),
        finalInvoice: related.find(one => one.id === deductedById)?.frozen ?? undefined,
      };
      return { id, post: (rateOn: RateOn) => postSale(facts, rateOn) };
    });
  },
};

export const vatStamp = (vatHistory: readonly VatChange[]) =>
  sha256(JSON.stringify(vatHistory)).slice(0, 12);

const purchases = (vatHistory: readonly VatChange[]): Source => ({
  kind: 'expense',
  table: expenses,
  order: expenses.date,
  day: expenses.date,
  stamp: sql`concat_ws('/', ${expenses.version}, ${expenses.voidedAt} is null, ${vatStamp(vatHistory)}::text)`,
  load: async (tx, ids) =>
    (await tx.select().from(expenses).where(inArray(expenses.id, ids)).orderBy(expenses.date)).map(
      expense => ({
        id: expense.id,
        post: rateOn =>
          expense.voidedAt
            ? []
            : postExpense(expense, vatStatusOn(vatHistory, expense.date), rateOn),
      }),
    ),
});

const payroll: Source = {
  kind: 'payroll',
  table: payrollRuns,
  order: payrollRuns.month,
  stamp: sql`concat(${payrollRuns.cancelled}, '/', ${payrollRuns.wagesPaidOn}, '/', ${payrollRuns.leviesPaidOn})`,
  load: async (tx, ids) =>
    (
      await tx
        .select()
        .from(payrollRuns)
        .where(inArray(payrollRuns.id, ids))
        .orderBy(payrollRuns.month)
    ).map(run => ({ id: run.id, post: () => (run.cancelled ? [] : postPayroll(run)) })),
};

const stock: Source = {
  kind: 'stock',
  table: stockMoves,
  order: stockMoves.seq,
  stamp: sql`'posted'::text`,
  async load(tx, ids) {
    const rows = await tx
      .select({ move: stockMoves, name: stockItems.name })
      .from(stockMoves)
      .innerJoin(stockItems, eq(stockItems.id, stockMoves.itemId))
      .where(inArray(stockMoves.id, ids))
      .orderBy(stockMoves.seq);
    return rows.map(({ move, name }) => ({
      id: move.id,
      post: () => postStockMove({ ...move, text: [move.note, name].filter(Boolean).join(' · ') }),
    }));
  },
};

export const sourcesOf = (vatHistory: readonly VatChange[]) => [
  sales,
  purchases(vatHistory),
  payroll,
  stock,
];
