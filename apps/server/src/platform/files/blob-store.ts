import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import type { Settings } from '../settings';
import { writeDurably } from './write-durably';

/** Bytes under a key that ends in their hash, so a key's content never changes. */
export interface BlobStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Buffer>;
  remove(key: string): Promise<void>;
  /** Only a store on this machine's disk has it. */
  path?(key: string): string;
}

function diskStore(folder: string): BlobStore {
  const path = (key: string) => join(folder, key);
  return {
    path,
    put: async (key, bytes) => (existsSync(path(key)) ? undefined : writeDurably(path(key), bytes)),
    get: key => readFile(path(key)),
    remove: key => rm(path(key), { force: true }),
  };
}

function s3Store({ S3_URL, S3_REGION, S3_ACCESS_KEY, S3_SECRET_KEY }: Settings): BlobStore {
  const client = new AwsClient({
    service: 's3',
    region: S3_REGION,
    accessKeyId: S3_ACCESS_KEY,
    secretAccessKey: S3_SECRET_KEY,
    retries: 2,
  });
  async function call(method: string, key: string, body?: Uint8Array): Promise<Buffer> {
    const response = await client.fetch(`${S3_URL}/${key}`, {
      method,
      body,
      signal: AbortSignal.timeout(20_000),
    });
    if (!response.ok)
      throw Object.assign(new Error('The file store refused a call'), {
        code: `S3_${response.status}`,
      });
    return Buffer.from(await response.arrayBuffer());
  }
  return {
    put: async (key, bytes) => void (await call('PUT', key, bytes)),
    get: key => call('GET', key),
    remove: async key => void (await call('DELETE', key)),
  };
}

export const createBlobStore = (settings: Settings) =>
  settings.S3_URL ? s3Store(settings) : diskStore(join(settings.DATA_DIR, 'files'));
