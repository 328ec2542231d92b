import { stockRoutes as routes } from '@haler/contract/stock';
import { handle, type Area } from '../../platform';
import { seedStock } from './demo';
import { getItem, listItems, saveItem } from './items';
import { listMoves, recordMove } from './moves';
import { allowShortfall, moveSoldGoods } from './sales';
import { stockTodos } from './todos';

export const stockArea: Area = {
  handlers: [
    handle(routes.list, ({ scope, query }) => listItems(scope, query)),
    handle(routes.get, ({ scope, params }) => getItem(scope, params.itemId)),
    handle(routes.save, ({ scope, body }) => saveItem(scope, body)),
    handle(routes.moves, ({ scope, params, query }) => listMoves(scope, params.itemId, query)),
    handle(routes.move, ({ scope, params, body }) => recordMove(scope, params.itemId, body)),
    handle(routes.allowShortfall, ({ scope, params }) => allowShortfall(scope, params.documentId)),
  ],
  listeners: [moveSoldGoods],
  todos: stockTodos,
  demo: { order: 70, seed: seedStock },
};
