import * as z from 'zod';
import { id } from '../fields';
import { COMPANY, route } from '../route';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;

export const storedFile = z.object({
  id,
  name: z.string(),
  contentType: z.string(),
  size: z.int(),
});
export type StoredFile = z.infer<typeof storedFile>;

export const fileRoutes = {
  upload: route({
    method: 'POST',
    path: `${COMPANY}/files`,
    summary: 'Upload a file; it is deleted after a day unless something is saved with it',
    access: 'write',
    upload: { maxBytes: MAX_FILE_BYTES },
    response: storedFile,
  }),
  download: route({
    method: 'GET',
    path: `${COMPANY}/files/:fileId`,
    summary: 'Download a file',
    access: 'read',
    response: 'file',
  }),
};
