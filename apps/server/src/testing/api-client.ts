import {
  fillPath,
  type Answer,
  type BodyInput,
  type ErrorBody,
  type QueryInput,
  type Route,
} from '@haler/contract';

export interface CallOptions<R extends Route> {
  params?: Record<string, string>;
  query?: QueryInput<R>;
  body?: BodyInput<R>;
  files?: { name: string; bytes: Uint8Array | string; contentType?: string }[];
  headers?: Record<string, string>;
}

export class ApiRefusal extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(`${status} ${JSON.stringify(body)}`);
  }
}

function encodeBody({ upload }: Route, { body, files = [] }: CallOptions<Route>) {
  if (!upload)
    return body === undefined
      ? undefined
      : new Blob([JSON.stringify(body)], { type: 'application/json' });
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) form.append(name, String(value));
  for (const file of files)
    form.append('file', new Blob([file.bytes], { type: file.contentType }), file.name);
  return form;
}

/** Calls the contract's routes over HTTP, as the app does. `companyId` fills that parameter. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string,
    readonly companyId = '',
  ) {}

  send<R extends Route>(route: R, options: CallOptions<R> = {}): Promise<Response> {
    const query = Object.entries(options.query ?? {}).filter(([, value]) => value !== undefined);
    const search = new URLSearchParams(
      query.map(([name, value]): [string, string] => [name, String(value)]),
    );
    return fetch(
      `${this.url}${fillPath(route.path, { companyId: this.companyId, ...options.params })}?${search}`,
      {
        method: route.method,
        headers: {
          ...(this.token && { authorization: `Bearer ${this.token}` }),
          ...options.headers,
        },
        body: encodeBody(route, options as CallOptions<Route>),
      },
    );
  }

  /** The answer, or a download's bytes. A refusal throws. */
  async call<R extends Route>(
    route: R,
    options?: CallOptions<R>,
  ): Promise<R['response'] extends 'file' ? Buffer : Answer<R>> {
    const response = await this.send(route, options);
    if (!response.ok) throw new ApiRefusal(response.status, (await response.json()) as ErrorBody);
    if (route.response === 'file') return Buffer.from(await response.arrayBuffer()) as never;
    return (route.response === 'none' ? undefined : await response.json()) as never;
  }

  /** The status and error of a call that must be refused. */
  async refusal<R extends Route>(
    route: R,
    options?: CallOptions<R>,
  ): Promise<ErrorBody & { status: number }> {
    const response = await this.send(route, options);
    if (response.ok) throw new Error(`${route.method} ${route.path} was not refused`);
    return { status: response.status, ...((await response.json()) as ErrorBody) };
  }
}
