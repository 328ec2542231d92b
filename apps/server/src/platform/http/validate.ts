import { issueCode } from '@haler/contract';
import type * as z from 'zod';
import { AppError } from '../errors';

const MOST_FIELDS = 50;

/** Checks input by a schema of the contract, as routes do; for the bot, the assistant and imports. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  // Reversed, so that a field's first broken rule is the one that stays.
  const issues = result.error.issues.slice(0, MOST_FIELDS).reverse();
  throw new AppError(
    'invalid_input',
    {},
    Object.fromEntries(issues.map(issue => [issue.path.join('.'), issueCode(issue)])),
  );
}
