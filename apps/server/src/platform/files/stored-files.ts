import { and, eq, sql } from 'drizzle-orm';
import type { Scope } from '../access/scope';
import { DAY_MS } from '../clock';
import { builtOnce } from '../database/built-once';
import { lockKey } from '../database/database';
import { found } from '../errors';
import { sha256 } from '../secrets';
import { files } from './tables';

const TEMPORARY_MS = DAY_MS;

export interface FileContent {
  name: string;
  contentType: string;
  bytes: Uint8Array;
}

export type FileRow = typeof files.$inferSelect;

export const blobKey = ({ companyId, hash }: Pick<FileRow, 'companyId' | 'hash'>) =>
  `${companyId}/${hash}`;

const inADay = (scope: Scope) => new Date(scope.platform.clock.now().getTime() + TEMPORARY_MS);

const insertFile = builtOnce(
  ['companyId', 'hash', 'name', 'contentType', 'size', 'expiresAt'],
  (tx, { expiresAt, ...file }) =>
    tx
      .insert(files)
      .values({ ...file, expiresAt: sql`${expiresAt}` })
      .returning(),
);

/** The bytes are on disk before the row commits. A temporary file goes after a day unless kept. */
export function storeFile(
  scope: Scope,
  { name, contentType, bytes }: FileContent,
  { temporary = false } = {},
): Promise<FileRow> {
  const values = {
    companyId: scope.companyId,
    hash: sha256(bytes),
    name,
    contentType,
    size: bytes.length,
    expiresAt: temporary ? inADay(scope).toISOString() : null,
  };
  return scope.transact(async tx => {
    // Keeps the same bytes from being deleted under the new row.
    await lockKey(tx, blobKey(values));
    await scope.platform.blobs.put(blobKey(values), bytes);
    return found((await insertFile(tx, values))[0]);
  });
}

export async function loadFile(
  scope: Scope,
  fileId: string,
): Promise<FileContent & { bytes: Buffer }> {
  const file = found(
    (await scope.transact(tx => tx.select().from(files).where(eq(files.id, fileId))))[0],
  );
  return {
    name: file.name,
    contentType: file.contentType,
    bytes: await scope.platform.blobs.get(blobKey(file)),
  };
}

/** Keeps a temporary file for good. It also proves that an id from a request is this company's. */
export async function keepFile(scope: Scope, fileId: string): Promise<FileRow> {
  return found(
    (
      await scope.transact(tx =>
        tx.update(files).set({ expiresAt: null }).where(eq(files.id, fileId)).returning(),
      )
    )[0],
  );
}

/** Deletes a file now if it is still temporary. */
export async function discardFile(scope: Scope, fileId: string): Promise<void> {
  const [file] = await scope.transact(async tx => {
    const [row] = await tx.select().from(files).where(eq(files.id, fileId)).for('update');
    return row?.expiresAt ? tx.delete(files).where(eq(files.id, fileId)).returning() : [];
  });
  // Only after the row is gone for certain, so never inside the caller's transaction.
  if (file) scope.platform.db.afterCommit(() => void removeUnusedBlob(scope, file));
}

async function removeUnusedBlob(scope: Scope, file: FileRow): Promise<void> {
  const { blobs, log } = scope.platform;
  await scope
    .transact(async tx => {
      await lockKey(tx, blobKey(file));
      const others = await tx.$count(
        files,
        and(eq(files.companyId, file.companyId), eq(files.hash, file.hash)),
      );
      if (others === 0) await blobs.remove(blobKey(file));
    })
    .catch(err => log.warn({ err }, 'an unused file stays in the store'));
}
