import { errorBody, type ErrorBody } from '@haler/contract';
import i18next from 'i18next';

/** A call that failed. Status 0 means that the server did not answer. */
export class ApiError extends Error {
  readonly code: string;
  readonly values: ErrorBody['values'];
  readonly fields: ErrorBody['fields'];

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.values = body.values;
    this.fields = body.fields;
  }
}

/** A failure on the device whose message is written for the user. */
export class DeviceError extends Error {}

export const noAnswer = (code: 'offline' | 'timeout') =>
  new ApiError(0, { code, message: i18next.t(`errors.${code}`) });

export function refusal(status: number, answer: unknown): ApiError {
  const body = errorBody.safeParse(answer);
  if (body.success) return new ApiError(status, body.data);
  // Not our server's words: a proxy in front of it is answering.
  if (status >= 502) return noAnswer('offline');
  return new ApiError(status, { code: 'unknown', message: i18next.t('errors.unknown') });
}

export const isUnanswered = (error: unknown) => error instanceof ApiError && error.status === 0;

export const hasCode = (error: unknown, code: string): error is ApiError =>
  error instanceof ApiError && error.code === code;

/** What to tell the user about any failure. */
export const describeError = (error: unknown): string =>
  error instanceof ApiError || error instanceof DeviceError
    ? error.message
    : i18next.t('errors.unknown');
