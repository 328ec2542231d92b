import { fetch, type RequestInit, type Response } from 'undici';
import * as z from 'zod';

const TIMEOUT_MS = 20_000;

const refusal = z
  .object({ errcode: z.string().optional(), session: z.string().optional() })
  .catch({});

class MatrixError extends Error {
  constructor(
    readonly status: number,
    readonly answer: z.infer<typeof refusal>,
  ) {
    super(`The homeserver answered ${status} ${answer.errcode ?? ''}`);
  }
}

export const hasStatus = (error: unknown, ...statuses: number[]): error is MatrixError =>
  error instanceof MatrixError && statuses.includes(error.status);

/** Ids come from other people, so each is escaped into its place. */
export const path = (parts: TemplateStringsArray, ...ids: string[]) =>
  String.raw(parts, ...ids.map(encodeURIComponent));

/** The client-server API of one homeserver (spec.matrix.org, v1.11). */
export class Homeserver {
  constructor(
    private readonly url: string,
    private readonly stopping: AbortSignal,
    private readonly token?: string,
  ) {}

  /** `body` is JSON, as a value or as text. */
  call(method: string, route: string, body?: object | string, timeoutMs?: number) {
    const init = {
      method,
      headers: { 'content-type': 'application/json' },
      body: typeof body === 'object' ? JSON.stringify(body) : body,
    };
    return this.request(`/client/v3${route}`, init, response => response.json(), timeoutMs);
  }

  async request<T>(
    route: string,
    init: RequestInit & { headers?: Record<string, string> },
    read: (response: Response) => Promise<T>,
    timeoutMs = TIMEOUT_MS,
  ): Promise<T> {
    this.stopping.throwIfAborted();
    // AbortSignal.any would leave something on the long-lived signal for every request.
    const ending = new AbortController();
    const end = () => ending.abort();
    const timer = setTimeout(end, timeoutMs);
    this.stopping.addEventListener('abort', end);
    try {
      const response = await fetch(`${this.url}/_matrix${route}`, {
        redirect: 'error',
        ...init,
        headers: { ...init.headers, ...(this.token && { authorization: `Bearer ${this.token}` }) },
        signal: ending.signal,
      });
      if (response.ok) return await read(response);
      const answer = await response.json().catch(() => null);
      throw new MatrixError(response.status, refusal.parse(answer));
    } finally {
      clearTimeout(timer);
      this.stopping.removeEventListener('abort', end);
    }
  }
}

export interface Account {
  userId: string;
  password: string;
}

export const passwordProof = ({ userId, password }: Account) => ({
  type: 'm.login.password',
  identifier: { type: 'm.id.user', user: userId },
  password,
});

/** Makes a new device. */
export async function signIn(homeserver: Homeserver, account: Account) {
  const body = { ...passwordProof(account), initial_device_display_name: 'Haler' };
  const answer = z
    .object({ access_token: z.string(), device_id: z.string() })
    .parse(await homeserver.call('POST', '/login', body));
  return { token: answer.access_token, deviceId: answer.device_id };
}
