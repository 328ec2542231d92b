import type { Permission, PlanFeature } from '@haler/core';
import type { z } from 'zod';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Parameters are written `:name`. One whose name is `id` or ends in `Id` must be a UUID. */
  path: string;
  summary: string;
  /** A permission in the company that `:companyId` names, any signed-in `user`, or `public`. */
  access: Permission | 'user' | 'public';
  /** The plan feature that the company needs. Reading stays open after a plan lapses. */
  feature?: PlanFeature;
  query?: z.ZodType;
  /** JSON, or for an upload the form's other fields. */
  body?: z.ZodType;
  /** Multipart, with one or more parts named `file`. */
  upload?: { maxBytes: number; maxFiles?: number };
  /** `file` is a download; `none` is 204. */
  response: z.ZodType | 'file' | 'none';
}

export const route = <const R extends Route>(definition: R): R => definition;

export const COMPANY = '/api/companies/:companyId';

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type Params<R extends Route> = Record<ParamNames<R['path']>, string>;
/** What a caller sends. */
export type QueryInput<R extends Route> = R['query'] extends z.ZodType
  ? z.input<R['query']>
  : undefined;
export type BodyInput<R extends Route> = R['body'] extends z.ZodType
  ? z.input<R['body']>
  : undefined;
/** What a handler gets, checked and with defaults filled in. */
export type Query<R extends Route> = R['query'] extends z.ZodType
  ? z.output<R['query']>
  : undefined;
export type Body<R extends Route> = R['body'] extends z.ZodType ? z.output<R['body']> : undefined;
export type Answer<R extends Route> = R['response'] extends z.ZodType
  ? z.output<R['response']>
  : void;

export const paramNames = (path: string) =>
  [...path.matchAll(/:(\w+)/g)].map(match => match[1] ?? '');

export const fillPath = (path: string, params: Readonly<Record<string, string>>) =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
