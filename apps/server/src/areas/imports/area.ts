import { importRoutes } from '@haler/contract/imports';
import { handle, type Area } from '../../platform';
import {
  chooseForImport,
  discardImport,
  forgetOldImports,
  startImport,
  uploadImport,
} from './change-import';
import { importBatch } from './import-batch';
import { preparePreview } from './prepare-preview';
import { getImport, listImports, listRecords } from './view-import';

export const importsArea: Area = {
  handlers: [
    handle(importRoutes.list, ({ scope }) => listImports(scope)),
    handle(importRoutes.upload, ({ scope, files }) => uploadImport(scope, files)),
    handle(importRoutes.get, ({ scope, params }) => getImport(scope, params.importId)),
    handle(importRoutes.records, ({ scope, params, query }) =>
      listRecords(scope, params.importId, query),
    ),
    handle(importRoutes.choose, ({ scope, params, body }) =>
      chooseForImport(scope, params.importId, body),
    ),
    handle(importRoutes.start, ({ scope, params, body }) =>
      startImport(scope, params.importId, body.version),
    ),
    handle(importRoutes.discard, ({ scope, params }) => discardImport(scope, params.importId)),
  ],
  jobs: [preparePreview, importBatch, forgetOldImports],
};
