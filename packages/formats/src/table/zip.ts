import { Unzip, UnzipInflate } from 'fflate';
import { TableError } from './error';

const MAX_EXPANDED_MB = 100;
const MAX_ENTRIES = 5000;
// Deflate expands about a thousandfold at most, so one piece overshoots the cap by 16 MB at most.
const PIECE = 16 * 1024;

export const isZip = (bytes: Uint8Array) =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3 && bytes[3] === 4;

/** Unpacks the wanted files. It counts what really comes out, since a ZIP's own sizes can lie. */
export function unzipLimited(
  bytes: Uint8Array,
  wanted: (name: string) => boolean = () => true,
): Map<string, Uint8Array> {
  const files = new Map<string, Uint8Array>();
  let entries = 0;
  let expanded = 0;
  let failed = false;
  const unzip = new Unzip(file => {
    entries += 1;
    if (file.name.endsWith('/') || !wanted(file.name)) return;
    const pieces: Uint8Array[] = [];
    file.ondata = (error, piece, last) => {
      if (error) return void (failed = true);
      expanded += piece.length;
      pieces.push(piece);
      if (last) files.set(file.name, Buffer.concat(pieces));
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length && !failed; at += PIECE) {
    try {
      unzip.push(bytes.subarray(at, at + PIECE), at + PIECE >= bytes.length);
    } catch {
      failed = true;
    }
    if (expanded > MAX_EXPANDED_MB * 1024 * 1024 || entries > MAX_ENTRIES) {
      throw new TableError('table_too_large', { megabytes: MAX_EXPANDED_MB });
    }
  }
  if (failed) throw new TableError('table_damaged');
  return files;
}
