import {
  expenseFields,
  expenseVatRow,
  type ExpenseFields,
  type ExpenseProposal,
} from '@haler/contract/expenses';
import { DECIMAL_PATTERN, MAX_AMOUNT, type Day } from '@haler/core';
import {
  EXPENSE_CATEGORIES,
  type EXPENSE_PAYMENT_METHODS,
  isReverseCharge,
  PURCHASE_TREATMENTS,
  signedLikeTotal,
  type ExpenseAmounts,
  type ExpenseVatRow,
} from '@haler/core/expenses';
import type { UseFormReturn } from 'react-hook-form';
import { array, object, string, type InferType } from 'yup';
import type { ZodType } from 'zod';
import { rules } from '..';

const { shape } = expenseFields;

/** The form holds numbers as the text that was typed. */
const numeric = (rule: ZodType) =>
  rules.decimal().test('range', 'invalid_value', typed => rule.safeParse(Number(typed)).success);

export const expenseSchema = object({
  supplierName: rules.optionalText(shape.supplierName),
  supplierIco: rules.optionalText(shape.supplierIco),
  supplierDic: rules.optionalText(shape.supplierDic),
  number: rules.optionalText(shape.number),
  description: rules.optionalText(shape.description),
  category: rules.oneOf(EXPENSE_CATEGORIES),
  date: rules.text(shape.date),
  dueDate: rules.optionalText(shape.dueDate),
  paidDate: rules.optionalText(shape.paidDate),
  paymentMethod: string<(typeof EXPENSE_PAYMENT_METHODS)[number]>().nullable().defined(),
  currency: rules.text(shape.currency),
  fxRate: rules
    .optionalDecimal()
    .when('currency', ([currency], rule) =>
      currency === 'CZK' ? rules.optionalText() : rule.concat(rules.optionalText(shape.fxRate)),
    ),
  totalGross: rules.money().notOneOf([0], 'required'),
  vatRows: array(
    object({ rate: numeric(expenseVatRow.shape.rate), base: rules.money(), vat: rules.money() }),
  ).defined(),
  vatTreatment: rules.oneOf(PURCHASE_TREATMENTS),
  reverseChargeRate: numeric(shape.reverseChargeRate),
  claimVat: rules.flag(),
  privatePercent: numeric(shape.privatePercent),
  fileId: rules.optionalText(),
});

export type ExpenseValues = InferType<typeof expenseSchema>;
export type ExpenseFormState = UseFormReturn<ExpenseValues>;
/** A saved expense, a proposal, or a blank one. */
export type InitialExpense = Omit<ExpenseProposal['fields'], 'fileId'> & { fileId: string | null };

export const blankExpense = (today: Day): InitialExpense => ({
  ...expenseFields.parse({ date: today, paidDate: today, totalGross: 0 }),
  category: 'other',
  totalGross: null,
});

export const toRowValues = (row: ExpenseVatRow) => ({ ...row, rate: String(row.rate) });
const toRow = (row: ExpenseValues['vatRows'][number]) => ({ ...row, rate: Number(row.rate) });

export const toValues = (expense: InitialExpense) => ({
  supplierName: expense.supplierName,
  supplierIco: expense.supplierIco ?? '',
  supplierDic: expense.supplierDic ?? '',
  number: expense.number ?? '',
  description: expense.description,
  category: expense.category,
  date: expense.date ?? '',
  dueDate: expense.dueDate ?? '',
  paidDate: expense.paidDate ?? '',
  paymentMethod: expense.paymentMethod,
  currency: expense.currency,
  fxRate: expense.fxRate ?? '',
  totalGross: expense.totalGross,
  vatRows: expense.vatRows.map(toRowValues),
  vatTreatment: expense.vatTreatment,
  reverseChargeRate: String(expense.reverseChargeRate),
  claimVat: expense.claimVat,
  privatePercent: String(expense.privatePercent),
  fileId: expense.fileId ?? '',
});

export const toFields = (values: ExpenseValues, initial: InitialExpense): ExpenseFields => ({
  ...values,
  supplierIco: values.supplierIco || null,
  supplierDic: values.supplierDic || null,
  // The country was read with the supplier, and means nothing once that is somebody else.
  supplierCountry:
    values.supplierDic === (initial.supplierDic ?? '') ? initial.supplierCountry : null,
  number: values.number || null,
  issueDate: initial.issueDate,
  dueDate: values.dueDate || null,
  paidDate: values.paidDate || null,
  fxRate: values.currency === 'CZK' ? null : values.fxRate || null,
  vatRows: values.vatRows.map(toRow),
  reverseChargeRate: Number(values.reverseChargeRate),
  privatePercent: Number(values.privatePercent),
  fileId: values.fileId || null,
});

export const isAmount = (value: unknown): value is number =>
  Number.isInteger(value) && Math.abs(Number(value)) <= MAX_AMOUNT;

/** The figures of a form that is still being typed; null while they cannot be worked out. */
export function amountsSoFar(
  values: ExpenseValues,
  bankRate: string | undefined,
): ExpenseAmounts | null {
  const fxRate = values.currency === 'CZK' ? null : values.fxRate || bankRate;
  const privatePercent = shape.privatePercent.safeParse(Number(values.privatePercent)).data;
  if (!isAmount(values.totalGross) || privatePercent === undefined || fxRate === undefined)
    return null;
  if (fxRate !== null && !(DECIMAL_PATTERN.test(fxRate) && shape.fxRate.safeParse(fxRate).success))
    return null;
  const rows = values.vatRows.map(toRow).filter(row => expenseVatRow.safeParse(row).success);
  return {
    ...values,
    fxRate,
    privatePercent,
    vatRows: isReverseCharge(values.vatTreatment) ? [] : signedLikeTotal(rows, values.totalGross),
    reverseChargeRate: Number(values.reverseChargeRate),
  };
}
