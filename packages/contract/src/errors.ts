import { fill, type UiLanguage } from '@haler/core';
import * as z from 'zod';
import { ERRORS } from './error-list';

export type ErrorCode = keyof typeof ERRORS;
export type ErrorValues = Record<string, string | number>;

export const errorBody = z.object({
  code: z.string(),
  /** In the user's language. */
  message: z.string(),
  /** What fills the code's text, such as the name and size of a plan limit. */
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  /** The code of each refused field, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;

export const isErrorCode = (code: string): code is ErrorCode =>
  Object.prototype.hasOwnProperty.call(ERRORS, code);

export const errorStatus = (code: ErrorCode): number => ERRORS[code].status;

export function errorText(code: ErrorCode, language: UiLanguage, values: ErrorValues = {}): string {
  const text = ERRORS[code][language];
  return typeof text === 'string' ? fill(text, values) : text(values);
}

/** The code for one rule that a value broke. */
export function issueCode(issue: { code?: string; message?: string; origin?: unknown }): ErrorCode {
  if (issue.message && isErrorCode(issue.message)) return issue.message;
  if (issue.message?.endsWith('received undefined')) return 'required';
  if (issue.code === 'too_big') return issue.origin === 'string' ? 'too_long' : 'too_large';
  return issue.code === 'too_small' ? 'too_small' : 'invalid_value';
}
