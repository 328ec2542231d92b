import { Attachment, EncryptedAttachment } from '@matrix-org/matrix-sdk-crypto-wasm';
import * as z from 'zod';
import { hasStatus, path, type Homeserver } from './homeserver';

const TIMEOUT_MS = 120_000;
const MXC = /^mxc:\/\/([\w[][\w.:[\]-]*)\/([\w-]+)$/;

/** Where a message's file is: `url` in the clear, or `file` with its key. */
export const mediaSource = z.object({
  url: z.string().optional(),
  file: z.looseObject({ url: z.string() }).optional(),
});
type MediaSource = z.infer<typeof mediaSource>;

export async function upload(
  homeserver: Homeserver,
  { bytes, contentType }: { bytes: Uint8Array; contentType: string },
  encrypts: boolean,
): Promise<MediaSource> {
  const sealed = encrypts ? Attachment.encrypt(bytes) : null;
  const [body, key] = [sealed?.encryptedData ?? bytes, sealed?.mediaEncryptionInfo];
  sealed?.free();
  const headers = { 'content-type': encrypts ? 'application/octet-stream' : contentType };
  const answer = await homeserver.request(
    '/media/v3/upload',
    { method: 'POST', headers, body },
    response => response.json(),
    TIMEOUT_MS,
  );
  const url = z.object({ content_uri: z.string() }).parse(answer).content_uri;
  return key ? { file: { ...(JSON.parse(key) as object), url } } : { url };
}

/** Null if it is gone or damaged. A file past `maxBytes` is cut just after it, for the caller to refuse. */
export async function download(
  homeserver: Homeserver,
  { url, file }: MediaSource,
  maxBytes: number,
): Promise<Uint8Array | null> {
  const [, server, id] = MXC.exec(file?.url ?? url ?? '') ?? [];
  if (!server || !id) return null;
  const bytes = await homeserver
    .request(
      path`/client/v1/media/download/${server}/${id}`,
      // A homeserver may keep its media elsewhere; the token is not passed on.
      { redirect: 'follow' },
      async ({ body }) => {
        const chunks: Uint8Array[] = [];
        let size = 0;
        for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
          chunks.push(chunk);
          if ((size += chunk.length) > maxBytes) break;
        }
        return Buffer.concat(chunks);
      },
      TIMEOUT_MS,
    )
    .catch((error: unknown) => {
      if (hasStatus(error, 400, 403, 404)) return null;
      throw error;
    });
  if (!bytes || !file || bytes.length > maxBytes) return bytes;
  let sealed;
  try {
    sealed = new EncryptedAttachment(bytes, JSON.stringify(file));
    return Attachment.decrypt(sealed);
  } catch {
    return null;
  } finally {
    sealed?.free();
  }
}
