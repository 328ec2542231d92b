import type { DoubtableField } from '@haler/contract/expenses';
import { negate, percentOf } from '@haler/core';
import { vatRowFromGross } from '@haler/core/expenses';
import type { ExpenseReading } from '@haler/reading/chat';
import { lineText } from '../../sentences';
import type { ExpenseTask } from '../state';

/** Applies what was said about an expense. A field that the user gives is no longer in doubt. */
export function changeExpense(task: ExpenseTask, said: ExpenseReading): void {
  const { fields } = task;
  const settled: DoubtableField[] = [];
  const set = <F extends DoubtableField>(field: F, value: ExpenseTask['fields'][F] | undefined) => {
    if (value === undefined) return;
    fields[field] = value;
    settled.push(field);
  };
  const wasPaidAtOnce = fields.paidDate === fields.date;
  const [row, otherRow] = fields.vatRows ?? [];
  const rate = said.vatRate ?? (otherRow ? undefined : row?.rate);
  const total = said.difference ? Math.abs(fields.totalGross ?? 0) + said.difference : said.total;
  const amount =
    total === undefined ? undefined : total + (said.net ? percentOf(total, rate ?? 0) : 0);

  // A refund stays a refund when only its size is corrected.
  set('totalGross', amount !== undefined && (fields.totalGross ?? 0) < 0 ? negate(amount) : amount);
  set('date', said.date);
  set('currency', said.currency);
  set('supplierName', said.supplier?.slice(0, 200));
  set('supplierIco', said.ico);
  set('supplierDic', said.dic);
  set('number', said.number);
  if (total !== undefined || said.vatRate !== undefined) {
    // Printed VAT of several rates cannot be spread over a new total, so it is dropped.
    set('vatRows', rate && fields.totalGross ? [vatRowFromGross(fields.totalGross, rate)] : []);
  }
  if (said.currency ?? said.date) fields.fxRate = null;
  if (said.description) fields.description = lineText(said.description).slice(0, 500);
  fields.category = said.category ?? fields.category;
  fields.paymentMethod = said.method ?? fields.paymentMethod;
  if (said.paid === false) fields.paidDate = null;
  else if (said.method ?? (said.date && wasPaidAtOnce)) fields.paidDate = fields.date;
  task.doubtful = task.doubtful.filter(field => !settled.includes(field));
  if (said.doubtful && total !== undefined) task.doubtful.push('totalGross');
}
