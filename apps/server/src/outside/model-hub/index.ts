import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { defineOutside, type Platform } from '../../platform';

export const modelHub = defineOutside({
  name: 'the model hub',
  setting: 'HF_ENDPOINT',
  defaultUrl: 'https://huggingface.co',
  standIn() {
    /** Files by `owner/model/path`. It has none unless a test gives it some. */
    const files = new Map<string, string>();
    const respond = (request: Request) => {
      const file = files.get(new URL(request.url).pathname.slice(1).replace('/resolve/main', ''));
      return new Response(file ?? 'Entry not found', { status: file === undefined ? 404 : 200 });
    };
    return { files, respond };
  },
});

const DOWNLOAD_MS = 10 * 60_000;

/** Fetches a model's files. The folder appears only once all of them are whole. */
export async function downloadModel(
  platform: Platform,
  model: string,
  files: readonly string[],
  folder: string,
): Promise<void> {
  const hub = await platform.outside.endpoint(modelHub);
  await mkdir(dirname(folder), { recursive: true });
  const partial = await mkdtemp(`${folder}.partial-`);
  try {
    for (const file of files) {
      const response = await hub.fetch(`/${model}/resolve/main/${file}`, {
        redirect: 'follow',
        timeoutMs: DOWNLOAD_MS,
      });
      if (!response.ok || !response.body)
        throw new Error(`The model hub answered ${response.status} for ${model}/${file}`);
      await mkdir(dirname(join(partial, file)), { recursive: true });
      await pipeline(response.body, createWriteStream(join(partial, file)));
    }
    await rename(partial, folder);
  } finally {
    await rm(partial, { recursive: true, force: true });
  }
}
