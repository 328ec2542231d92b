// A backup is a folder: manifest.json, one gzipped file of JSON rows a table, and the stored files.
// It holds rows, not pages, so it restores into either kind of database.
import { join } from 'node:path';
import * as z from 'zod';
import { sha256, type Secrets } from '../secrets';

export const manifest = z.object({
  format: z.literal(1),
  createdAt: z.string(),
  migrations: z.array(z.object({ name: z.string(), hash: z.string() })),
  /** The number of rows in each. */
  tables: z.record(z.string().regex(/^\w+$/), z.int()),
  /** Jobs that had not finished, such as mail waiting to go. */
  jobs: z.array(z.record(z.string(), z.unknown())),
  /** Tells whether a secret key is the one that sealed the credentials. */
  keyCheck: z.string(),
});
export type Manifest = z.infer<typeof manifest>;

export const manifestPath = (folder: string) => join(folder, 'manifest.json');
export const tablePath = (folder: string, table: string) =>
  join(folder, 'tables', `${table}.jsonl.gz`);
export const filePath = (folder: string, key: string) => join(folder, 'files', key);
export const keyCheck = (secrets: Secrets) => sha256(secrets.key('backup check'));
