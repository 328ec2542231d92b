import type { Todo } from '@haler/contract/todos';
import type { Scope } from '../../platform';

const RANKS = { high: 0, normal: 1, low: 2 };
const sortKey = (todo: Todo) => `${RANKS[todo.urgency]}${todo.dueDate ?? '9999'}`;

/** Gathers every area's to-dos, most pressing first. */
export async function listTodos(scope: Scope): Promise<Todo[]> {
  const all: Todo[] = [];
  await scope.transact(async () => {
    for (const { todos } of scope.platform.areas) all.push(...((await todos?.(scope)) ?? []));
  });
  return all.sort((a, b) => sortKey(a).localeCompare(sortKey(b)));
}
