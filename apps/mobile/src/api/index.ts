import { errorText, type Answer, type Route } from '@haler/contract';
import { currentLanguage } from '../i18n';
import { noteFailedCall } from '../services/device/crash-reports';
import { store } from '../store';
import type { LocalFile } from '../types/files';
import { client } from './client';
import { ApiError } from './errors';
import { addressOf, type AnyInput, type InputArgs } from './request';
import { fetchFile, sendFiles } from './transfer';

export * from './errors';
export type { Input, InputArgs } from './request';

export type Result<R extends Route> = R['response'] extends 'file' ? LocalFile : Answer<R>;

type Target = Pick<Route, 'method' | 'path'> & Partial<Route>;

// A server that cuts off an oversized upload looks like a lost connection, so we check first.
function refuseOversized(files: readonly LocalFile[], maxBytes: number) {
  if (files.every(file => (file.size ?? 0) <= maxBytes)) return;
  const values = { megabytes: Math.round(maxBytes / 2 ** 20) };
  throw new ApiError(413, {
    code: 'request_too_large',
    message: errorText('request_too_large', currentLanguage(), values),
  });
}

/** `call` without its types, for the hooks and the offline queue. */
export async function send(
  route: Target,
  input: AnyInput = {},
  signal?: AbortSignal,
): Promise<unknown> {
  const { method } = route;
  const url = addressOf(route.path, input, store.getState().session.companyId);
  const body = input.body ?? (route.body ? {} : undefined);
  try {
    if (route.upload) {
      refuseOversized(input.files ?? [], route.upload.maxBytes);
      return await sendFiles({ method, url, body }, input.files ?? []);
    }
    if (route.response === 'file') return await fetchFile({ method, url, body });
    const headers = body ? {} : { 'Content-Type': false };
    return (await client.request({ method, url, data: body, headers, signal })).data;
  } catch (error) {
    if (error instanceof ApiError) noteFailedCall(route, error);
    throw error;
  }
}

/** Calls a route of the contract: JSON, an upload (`files`) or a download. Throws `ApiError`. */
export const call = <R extends Route>(route: R, ...[input]: InputArgs<R>) =>
  send(route, input as AnyInput) as Promise<Result<R>>;
