import type { NewExpense } from '@haler/contract/expenses';
import { foldedWords, groupBy } from '@haler/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { v5 as uuidOf } from 'uuid';
import { inChunks, type Scope } from '../../platform';
import { documents } from '../documents/tables';
import { expenses } from '../expenses/tables';
import { customerKey, findSavedCustomers } from './match-customers';
import type { PlannedRecord } from './plan-records';

const markKnown = (record: PlannedRecord) =>
  Object.assign(record, { state: 'known', planned: null, remark: null });

async function markDocuments(scope: Scope, records: PlannedRecord[]) {
  const all = records.flatMap(record =>
    record.planned?.kind === 'documents' ? { record, document: record.planned.document } : [],
  );
  const saved = new Map<string, string[]>();
  const asInvoices = new Set<string>();
  for (const numbers of inChunks([...new Set(all.map(one => one.document.number))])) {
    const { type, number, issueDate, totalGross, currency, companyId } = documents;
    const deducted = sql`${documents.frozen} -> 'totals' ->> 'deducted'`.mapWith(Number);
    const rows = await scope.transact(tx =>
      tx
        .select({ type, number, issueDate, totalGross, currency, deducted })
        .from(documents)
        .where(and(eq(companyId, scope.companyId), inArray(number, numbers))),
    );
    for (const row of rows) {
      // The source may give only the rest after an advance, and list a tax document as an invoice.
      const facts = [row.totalGross, row.totalGross - row.deducted].map(
        total => `${row.issueDate} ${total} ${row.currency}`,
      );
      saved.set(`${row.type} ${row.number}`, facts);
      if (row.type === 'paymentTax') asInvoices.add(`invoice ${row.number} ${facts[0]}`);
    }
  }
  for (const [key, twins] of groupBy(
    all,
    ({ document }) => `${document.type} ${document.number}`,
  )) {
    const factsOf = ({ shown }: PlannedRecord) => `${shown.date} ${shown.total} ${shown.currency}`;
    const agree = new Set(twins.map(one => factsOf(one.record))).size === 1;
    // Of one document in several files, the lines come from one and the paid state from another.
    const best = twins.find(one => one.record.hasLines) ?? twins[0];
    const stated = twins.find(one => one.record.saysPaid)?.document;
    const pdfFileId = twins.find(one => one.document.pdfFileId)?.document.pdfFileId;
    if (best)
      Object.assign(
        best.document,
        { pdfFileId },
        stated && { paid: stated.paid, cancelled: stated.cancelled },
      );
    if (best)
      best.record.ties = {
        mayHideAdvance: twins.some(one => one.record.ties.mayHideAdvance),
        related: twins.flatMap(one => one.record.ties.related),
        isSettled: twins.some(one => one.record.ties.isSettled),
      };
    for (const { record, document } of twins) {
      if (asInvoices.has(`${key} ${factsOf(record)}`)) markKnown(record);
      else if (!(saved.get(key)?.includes(factsOf(record)) ?? agree)) {
        Object.assign(record, {
          state: 'bad',
          planned: null,
          remark: { code: 'import_number_taken', values: { number: document.number } },
        });
      } else if (saved.has(key) || record !== best?.record) markKnown(record);
    }
  }
}

type Purchase = Pick<NewExpense, 'number' | 'date' | 'totalGross' | 'supplierName'>;

/** Programs spell a supplier's name in many ways, so it counts only where there is no number. */
const purchaseKey = ({ number, date, totalGross, supplierName }: Purchase) =>
  [
    date.slice(0, 4),
    totalGross,
    ...(number ? foldedWords(number) : [date, ...foldedWords(supplierName ?? '')]),
  ].join(' ');

/** Two equal tickets in one file are two expenses; the same ones in another file or in the books are not more. */
async function markExpenses(scope: Scope, records: PlannedRecord[]) {
  const all = records.flatMap(record =>
    record.planned?.kind === 'expenses' ? { record, expense: record.planned.expense } : [],
  );
  const saved: Purchase[] = [];
  for (const totals of inChunks([...new Set(all.map(one => one.expense.totalGross))])) {
    const { number, date, totalGross, supplierName, companyId } = expenses;
    const rows = await scope.transact(tx =>
      tx
        .select({ number, date, totalGross, supplierName })
        .from(expenses)
        .where(and(eq(companyId, scope.companyId), inArray(totalGross, totals))),
    );
    for (const row of rows) saved.push(row);
  }
  const inBooks = groupBy(saved, purchaseKey);
  for (const [key, twins] of groupBy(all, one => purchaseKey(one.expense))) {
    const taken: NewExpense[] = [];
    for (const ofFile of groupBy(twins, one => one.record.shown.file).values()) {
      ofFile.forEach(({ record, expense }, at) => {
        const first = (taken[at] ??= expense);
        first.fileId ??= expense.fileId;
        first.paidDate ??= expense.paidDate;
        // The id makes saving repeatable, even by two imports at once.
        expense.id = uuidOf(`${scope.companyId} ${key} ${at}`, uuidOf.URL);
        if (first !== expense || at < (inBooks.get(key)?.length ?? 0)) markKnown(record);
      });
    }
  }
}

async function markCustomers(scope: Scope, records: PlannedRecord[]) {
  const all = records.flatMap(record =>
    record.planned?.kind === 'customers' ? { record, customer: record.planned.customer } : [],
  );
  const seen = new Set(
    (
      await findSavedCustomers(
        scope,
        all.map(one => one.customer),
      )
    ).keys(),
  );
  for (const { record, customer } of all) {
    if (seen.has(customerKey(customer))) markKnown(record);
    seen.add(customerKey(customer));
  }
}

/** Marks what is in the books already, or earlier in the same import. */
export async function markKnownRecords(scope: Scope, records: PlannedRecord[]): Promise<void> {
  await markDocuments(scope, records);
  await markExpenses(scope, records);
  await markCustomers(scope, records);
}
