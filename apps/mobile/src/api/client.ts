import axios, { isAxiosError, isCancel } from 'axios';
import { SERVER_URL } from '../config';
import { currentLanguage } from '../i18n';
import { store } from '../store';
import { connectionSeen } from '../store/slices/connection';
import { noAnswer, refusal, type ApiError } from './errors';

export const TIMEOUT_MS = 30_000;

let session: { token: string; onRejected: () => void } | null = null;

export const authorize = (next: typeof session) => {
  session = next;
};

export const requestHeaders = (): Record<string, string> => ({
  'Accept-Language': currentLanguage(),
  ...(session && { Authorization: `Bearer ${session.token}` }),
});

/** Draws the app-wide consequences of a failure. `sentAs` is the call's Authorization header. */
export function noteFailure(error: ApiError, sentAs: unknown): ApiError {
  if (error.code !== 'timeout') store.dispatch(connectionSeen(error.status !== 0));
  // A late answer to an earlier user's call must not sign the present one out.
  if (error.status === 401 && sentAs === requestHeaders().Authorization) session?.onRejected();
  return error;
}

export const client = axios.create({
  baseURL: SERVER_URL,
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  paramsSerializer: { indexes: null },
});

client.interceptors.request.use(
  request => {
    request.headers.set(requestHeaders());
    return request;
  },
  null,
  { synchronous: true },
);

client.interceptors.response.use(
  response => {
    store.dispatch(connectionSeen(true));
    return response;
  },
  async (error: unknown) => {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const { response, config, code } = error;
    if (!response) throw noteFailure(noAnswer(code === 'ETIMEDOUT' ? 'timeout' : 'offline'), null);
    const body: unknown =
      config?.responseType === 'blob'
        ? await new Response(response.data).json().catch(() => null)
        : response.data;
    throw noteFailure(refusal(response.status, body), config?.headers.Authorization);
  },
);
