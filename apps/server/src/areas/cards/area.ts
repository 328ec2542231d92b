import { cardRoutes } from '@haler/contract/cards';
import { handle, type Area } from '../../platform';
import { followCardPayments } from './follow';
import { findGateway, removeGateway, saveGateway } from './gateway';
import { serveCardPages } from './pages';

export const cardsArea: Area = {
  handlers: [
    handle(cardRoutes.get, async ({ scope }) => ({
      merchantId: (await findGateway(scope))?.merchantId ?? null,
    })),
    handle(cardRoutes.save, ({ scope, body }) => saveGateway(scope, body)),
    handle(cardRoutes.remove, ({ scope }) => removeGateway(scope)),
  ],
  pages: serveCardPages,
  jobs: [followCardPayments],
};
