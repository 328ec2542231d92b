import { orderRoutes as routes } from '@haler/contract/orders';
import { handle, type Area } from '../../platform';
import { seedOrders } from './demo';
import { invoiceOrder, orderJobs, payWhenIssued } from './invoice';
import { listOrders, orderTodos } from './list';
import { connectShop, disconnectShop, getSettings, setRule } from './settings';
import { takeShoptetFile } from './take-orders';
import { serveWebhook } from './webhook';

export const ordersArea: Area = {
  handlers: [
    handle(routes.list, ({ scope, query }) => listOrders(scope, query)),
    handle(routes.upload, ({ scope, file }) => takeShoptetFile(scope, file)),
    handle(routes.invoice, ({ scope, params }) => invoiceOrder(scope, params.orderId)),
    handle(routes.settings, ({ scope }) => getSettings(scope)),
    handle(routes.setRule, ({ scope, body }) => setRule(scope, body.automatic)),
    handle(routes.connect, ({ scope }) => connectShop(scope)),
    handle(routes.disconnect, ({ scope }) => disconnectShop(scope)),
  ],
  pages: serveWebhook,
  jobs: orderJobs,
  listeners: [payWhenIssued],
  todos: orderTodos,
  demo: { order: 72, seed: seedOrders },
};
