import { cardRoutes } from '@haler/contract/cards';
import { handle, on, type Area } from '../../platform';
import { payOptionsWanted } from '../delivery/events';
import { followCardPayments } from './follow';
import { findGateway, removeGateway, saveGateway } from './gateway';
import { payButton, serveCardPages } from './pages';

export const cardsArea: Area = {
  handlers: [
    handle(cardRoutes.get, async ({ scope }) => ({
      merchantId: (await findGateway(scope))?.merchantId ?? null,
    })),
    handle(cardRoutes.save, ({ scope, body }) => saveGateway(scope, body)),
    handle(cardRoutes.remove, ({ scope }) => removeGateway(scope)),
  ],
  pages: serveCardPages,
  listeners: [on(payOptionsWanted, (scope, { document }) => payButton(scope, document))],
  jobs: [followCardPayments],
};
