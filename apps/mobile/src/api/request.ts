import {
  fillPath,
  type BodyInput,
  type Params,
  type QueryInput,
  type Route,
} from '@haler/contract';
import type { LocalFile } from '../types/files';

/** A part of a call may be left out when nothing in it is required. */
type Part<Name extends string, Value> = [Value] extends [undefined]
  ? { [Key in Name]?: undefined }
  : Record<never, never> extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

/** `companyId` is the active company's unless given. */
export type Input<R extends Route> = Part<
  'params',
  Omit<Params<R>, 'companyId'> & { companyId?: string }
> &
  Part<'query', QueryInput<R>> &
  Part<'body', BodyInput<R>> &
  (R extends { upload: object } ? { files: readonly LocalFile[] } : { files?: undefined });

export type InputArgs<R extends Route, Options = never> =
  Record<never, never> extends Input<R>
    ? [input?: Input<R>, options?: Options]
    : [input: Input<R>, options?: Options];

export interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: object;
  files?: readonly LocalFile[];
}

export interface Transfer {
  method: Route['method'];
  url: string;
  body?: object;
}

export function addressOf(
  path: string,
  { params, query = {} }: AnyInput,
  companyId: string | null,
) {
  const search = Object.entries(query)
    .flatMap(([name, value]: [string, unknown]) => [value].flat().map(one => [name, one] as const))
    .filter(([, value]) => value != null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return fillPath(path, { companyId: companyId ?? '', ...params }) + (search && `?${search}`);
}

/** An upload's other fields, as multipart text. */
export const formFields = (body: object = {}): [string, string][] =>
  Object.entries(body)
    .filter(([, value]) => value != null)
    .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]);

export function fileNameOf(disposition = '') {
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  const name = encoded
    ? decodeURIComponent(encoded)
    : /filename="?([^";]+)/i.exec(disposition)?.[1];
  return (name ?? 'file').replace(/[/\\]/g, '-');
}
