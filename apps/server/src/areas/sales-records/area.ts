import { salesRecordRoutes as routes } from '@haler/contract/sales-records';
import { handle, type Area } from '../../platform';
import { listRecords } from './list';
import { recordSale, reverseSale } from './record';
import { retrySales, sendSales } from './send';
import { connectTill, disconnectTill, getStatus } from './till';
import { salesTodos } from './todos';

export const salesRecordsArea: Area = {
  handlers: [
    handle(routes.status, ({ scope }) => getStatus(scope)),
    handle(routes.connect, ({ scope, file, body }) => connectTill(scope, file.bytes, body)),
    handle(routes.disconnect, ({ scope }) => disconnectTill(scope)),
    handle(routes.list, ({ scope, query }) => listRecords(scope, query)),
  ],
  jobs: [sendSales, retrySales],
  listeners: [recordSale, reverseSale],
  todos: salesTodos,
};
