import type { Readable } from 'node:stream';
import type { Answer, Body, Params, Query, Route } from '@haler/contract';
import type { UiLanguage } from '@haler/core';
import type { Scope } from '../access/scope';
import type { User } from '../access/users';
import type { FileContent } from '../files/stored-files';
import type { Platform } from '../platform';

/** A large download is a stream. */
export type Download = FileContent | (Omit<FileContent, 'bytes'> & { stream: Readable });

export interface Caller {
  platform: Platform;
  language: UiLanguage;
  ip: string;
  user: User;
  sessionId: string;
  scope: Scope;
}

type CallerOf<R extends Route> = R['access'] extends 'public'
  ? Pick<Caller, 'platform' | 'language' | 'ip'>
  : R['access'] extends 'user'
    ? Omit<Caller, 'scope'>
    : Caller;

export type Call<R extends Route> = CallerOf<R> & {
  params: Params<R>;
  query: Query<R>;
  body: Body<R>;
} & (R['upload'] extends object ? { file: FileContent; files: FileContent[] } : unknown);

type Result<R extends Route> = R['response'] extends 'file'
  ? Download
  : R['response'] extends 'none'
    ? unknown
    : Answer<R>;

export interface Handler {
  route: Route;
  run(call: never): unknown;
}

/** By the time `run` is called, the caller has passed the gate and the input is checked. */
export const handle = <R extends Route>(
  route: R,
  run: (call: Call<R>) => Result<R> | Promise<Result<R>>,
): Handler => ({ route, run });
