import { errorStatus, errorText, type ErrorBody, type ErrorCode } from '@haler/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { AppError, sqlState } from '../errors';
import { requestLanguage } from './register-handler';

export const MAX_JSON_MEGABYTES = 1;

const SQL_REFUSALS: Record<string, ErrorCode> = {
  '23505': 'conflict', // unique key
  '40001': 'conflict', // serialization
  '40P01': 'conflict', // deadlock
  '22003': 'too_large', // number out of range
  '22021': 'invalid_text', // NUL in text
  '22P05': 'invalid_text', // NUL in JSON
};

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 413) return new AppError('request_too_large', { megabytes: MAX_JSON_MEGABYTES });
  if (status >= 400 && status < 500) return new AppError('bad_request');
  return new AppError(SQL_REFUSALS[sqlState(error) ?? ''] ?? 'server_error');
}

export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const { code, values, fields } = toAppError(error);
  if (code === 'server_error')
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  if (code === 'rate_limited') void reply.header('retry-after', values.seconds);
  const body: ErrorBody = {
    code,
    message: errorText(code, requestLanguage(request), values),
    values,
    fields,
  };
  return reply.code(errorStatus(code)).type('application/json').send(body);
}
