import type { Client } from '@haler/contract/accountant';
import { planHas, type UiLanguage } from '@haler/core';
import * as z from 'zod';
import {
  listMemberships,
  openScope,
  readCursor,
  toPage,
  type Platform,
  type User,
} from '../../platform';
import { listTodos } from '../todos';

const SHOWN_TODOS = 3;

export interface ListCall {
  platform: Platform;
  user: User;
  language: UiLanguage;
  query: { limit: number; cursor?: string };
}

export async function findClients({ platform, user }: ListCall) {
  return (await listMemberships(platform, user.id))
    .filter(company => company.role === 'accountant')
    .map(({ id, name, plan }) => ({ id, name, open: planHas(plan, 'accountantAccess') }));
}

/** One page of a list that was sorted in memory. */
export function pageOf<Item>(all: Item[], { limit, cursor }: ListCall['query']) {
  const start = readCursor(cursor, z.int().min(0)) ?? 0;
  return toPage(all.slice(start, start + limit + 1), limit, () => start + limit);
}

export async function listClients(call: ListCall) {
  const { platform, user, language, query } = call;
  const all = (await findClients(call)).sort((a, b) => a.name.localeCompare(b.name, 'cs'));
  const page = pageOf(all, query);
  const items: Client[] = [];
  for (const client of page.items) {
    const entry = { userId: user.id, companyId: client.id, via: 'app', language } as const;
    const todos = client.open ? await listTodos(await openScope(platform, entry)) : [];
    items.push({ ...client, todoCount: todos.length, todos: todos.slice(0, SHOWN_TODOS) });
  }
  return { ...page, items };
}
