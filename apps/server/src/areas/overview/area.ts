import { overviewRoutes as routes } from '@haler/contract/overview';
import { handle, type Area } from '../../platform';
import { getOverview } from './get-overview';
import {
  addOccasionalIncome,
  deleteOccasionalIncome,
  listOccasionalIncome,
} from './occasional-income';
import { limitTodos } from './todos';

export const overviewArea: Area = {
  handlers: [
    handle(routes.get, ({ scope }) => getOverview(scope)),
    handle(routes.listOccasional, ({ scope, query }) => listOccasionalIncome(scope, query)),
    handle(routes.addOccasional, ({ scope, body }) => addOccasionalIncome(scope, body)),
    handle(routes.deleteOccasional, ({ scope, params }) =>
      deleteOccasionalIncome(scope, params.entryId),
    ),
  ],
  todos: limitTodos,
  demo: {
    order: 40,
    async seed(world) {
      await addOccasionalIncome(await world.scope('trader'), {
        date: world.today,
        amount: 420_000,
        description: 'Honey from the garden',
      });
    },
  },
};
