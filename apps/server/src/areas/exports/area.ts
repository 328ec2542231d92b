import { exportRoutes } from '@haler/contract/exports';
import { handle, type Area } from '../../platform';
import { exportAccounting } from './export-accounting';
import { exportCsv } from './export-csv';
import { exportEverything } from './export-everything';

export const exportsArea: Area = {
  handlers: [
    handle(exportRoutes.csv, ({ scope, query }) => exportCsv(scope, query.of, query)),
    handle(exportRoutes.accounting, ({ scope, query }) =>
      exportAccounting(scope, query.format, query),
    ),
    handle(exportRoutes.everything, ({ scope }) => exportEverything(scope)),
  ],
};
