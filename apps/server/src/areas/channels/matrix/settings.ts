import * as z from 'zod';
import { OperatorError, defineSettings, httpUrl, type Environment } from '../../../platform';
import { isLoopback } from '../../../platform/settings';

const account = z.string().regex(/^@[^:\s*]+:[^\s*]+$/, 'must look like @name:example.com');

const readVariables = defineSettings({
  MATRIX_URL: httpUrl.optional(),
  MATRIX_USER: account.optional(),
  MATRIX_PASSWORD: z.string().optional(),
  MATRIX_BRIDGES: z
    .string()
    .default('')
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(account)),
  STAND_INS: z.stringbool().default(false),
});

export function readMatrixSettings(env: Environment) {
  const { MATRIX_URL, MATRIX_USER, MATRIX_PASSWORD, MATRIX_BRIDGES, STAND_INS } =
    readVariables(env);
  if (!MATRIX_URL) return null;
  if (!MATRIX_USER || !MATRIX_PASSWORD)
    throw new OperatorError(
      'MATRIX_URL needs MATRIX_USER and MATRIX_PASSWORD. See docs/channels.md.',
    );
  const { protocol, hostname } = new URL(MATRIX_URL);
  if (!isLoopback(hostname)) {
    if (STAND_INS) throw new OperatorError('With stand-ins, MATRIX_URL must be on this machine.');
    if (protocol !== 'https:')
      throw new OperatorError('MATRIX_URL must use https, unless it is on this machine.');
  }
  return {
    url: MATRIX_URL,
    userId: MATRIX_USER,
    password: MATRIX_PASSWORD,
    bridges: MATRIX_BRIDGES,
  };
}

export type MatrixSettings = NonNullable<ReturnType<typeof readMatrixSettings>>;
