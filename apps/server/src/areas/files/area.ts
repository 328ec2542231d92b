import { fileRoutes } from '@haler/contract/files';
import { handle, loadFile, storeFile, type Area } from '../../platform';
import { deleteAbandoned } from './delete-abandoned';

export const filesArea: Area = {
  handlers: [
    handle(fileRoutes.upload, ({ scope, file }) => storeFile(scope, file, { temporary: true })),
    handle(fileRoutes.download, ({ scope, params }) => loadFile(scope, params.fileId)),
  ],
  jobs: [deleteAbandoned],
};
