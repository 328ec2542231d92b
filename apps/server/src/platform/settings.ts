import { PLANS } from '@haler/core';
import * as z from 'zod';
import { OperatorError } from './errors';

export type Environment = Readonly<Record<string, string | undefined>>;

/** Declares environment variables. An empty one counts as not set. */
export function defineSettings<Shape extends z.ZodRawShape>(shape: Shape) {
  const schema = z.object(shape);
  return (env: Environment): z.output<typeof schema> => {
    const result = schema.safeParse(
      Object.fromEntries(Object.keys(shape).map(name => [name, env[name] || undefined])),
    );
    if (result.success) return result.data;
    throw new OperatorError(
      result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join('\n'),
    );
  };
}

export const httpUrl = z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, ''));

const readVariables = defineSettings({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: httpUrl.refine(url => new URL(url).pathname === '/', 'must have no path').optional(),
  TRUST_PROXY: z.string().default('loopback'),
  DATA_DIR: z.string().default('data'),
  BACKUP_DIR: z.string().optional(),
  DAILY_BACKUP: z.stringbool().default(true),
  METRICS_TOKEN: z.string().min(16).optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  DEFAULT_PLAN: z.enum(PLANS).default('basic'),
  STAND_INS: z.stringbool().default(false),
  SECRET_KEY: z.string().min(32).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.email().optional(),
  S3_URL: httpUrl.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY: z.string().default(''),
  S3_SECRET_KEY: z.string().default(''),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(12_000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Settings = ReturnType<typeof readVariables>;

export const isLoopback = (host: string) => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);

export const hasPublicUrl = ({ PUBLIC_URL }: Settings) =>
  PUBLIC_URL !== undefined && !isLoopback(new URL(PUBLIC_URL).hostname);

export function readSettings(env: Environment): Settings {
  const settings = readVariables(env);
  if (settings.SMTP_URL && !settings.MAIL_FROM)
    throw new OperatorError('SMTP_URL needs MAIL_FROM, the address that mail comes from.');
  if (isLoopback(settings.HOST) && !hasPublicUrl(settings)) return settings;
  if (settings.STAND_INS)
    throw new OperatorError(
      'Stand-ins give made-up answers, so they never run on a public address.',
    );
  const missing = (['PUBLIC_URL', 'SMTP_URL', 'SECRET_KEY'] as const).filter(
    name => !settings[name],
  );
  if (missing.length > 0)
    throw new OperatorError(`A public address needs ${missing.join(', ')}. See docs/operating.md.`);
  return settings;
}
