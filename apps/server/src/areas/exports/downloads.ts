import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { fold, type Period } from '@haler/core';
import type { Download } from '../../platform';

export interface ArchiveEntry {
  path: string;
  content: string | Uint8Array | AsyncIterable<string>;
}

/** A piece of a file name that every system takes, and that can name no other folder. */
export const safeName = (text: string) =>
  text
    .replace(/[^\p{L}\p{N}._-]+/gu, '-')
    .replace(/^[.-]+/, '')
    .slice(-100) || 'file';

export const periodName = (stem: string, { from, to }: Period) =>
  from < '1901' ? stem : `${stem}_${from}_${to}`;

export const textDownload = (
  name: string,
  contentType: string,
  pieces: AsyncIterable<string>,
): Download => ({
  name,
  contentType: `${contentType}; charset=utf-8`,
  stream: Readable.from(pieces, { objectMode: false }),
});

/** Takes each entry only when the reader is ready for it. A fault breaks the download off. */
export async function zipDownload(
  name: string,
  entries: AsyncIterable<ArchiveEntry>,
): Promise<Download> {
  const { ZipFile } = (await import('yazl')).default;
  const zip = new ZipFile();
  const stream = zip.outputStream as Readable;
  const closed = new AbortController();
  stream.once('close', () => closed.abort());
  const fail = (error: Error) => stream.destroy(error);
  zip.on('error', fail);

  async function fill() {
    const taken = new Map<string, number>();
    for await (const { path, content } of entries) {
      const twins = taken.get(fold(path)) ?? 0;
      taken.set(fold(path), twins + 1);
      const isWhole = typeof content === 'string' || content instanceof Uint8Array;
      const source = Readable.from(isWhole ? [Buffer.from(content)] : content, {
        objectMode: false,
      });
      zip.addReadStream(source, twins === 0 ? path : path.replace(/(\.\w+)?$/, `~${twins + 1}$1`));
      await finished(source, { signal: closed.signal });
    }
    zip.end();
  }
  fill().catch(fail);
  return { name, contentType: 'application/zip', stream };
}
