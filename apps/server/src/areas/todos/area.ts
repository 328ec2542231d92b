import { todoRoutes } from '@haler/contract/todos';
import { handle, type Area } from '../../platform';
import { listTodos } from './index';

export const todosArea: Area = {
  handlers: [handle(todoRoutes.list, async ({ scope }) => ({ items: await listTodos(scope) }))],
};
