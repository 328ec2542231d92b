import type { ErrorCode, ErrorValues } from '@haler/contract';

/** A refusal that the user is told about, in their language. Anything else thrown is a fault. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly values: ErrorValues = {},
    /** The code of each refused field, by its dotted path. */
    readonly fields?: Record<string, ErrorCode>,
  ) {
    super(code);
  }
}

export const invalidField = (path: string, code: ErrorCode) =>
  new AppError('invalid_input', {}, { [path]: code });

export function found<T>(value: T | null | undefined): T {
  if (value == null) throw new AppError('not_found');
  return value;
}

/** Something that the operator must fix; printed without a stack. */
export class OperatorError extends Error {}

/** A command's arguments do not fit. The operator is shown its usage. */
export class UsageError extends OperatorError {
  override message = 'Wrong usage';
}

/** The SQLSTATE behind a failed query, such as `23503` for a foreign key. */
export function sqlState(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return 'severity' in error && 'code' in error ? String(error.code) : sqlState(error.cause);
}
