import type { LocalFile } from '../types/files';
import { TIMEOUT_MS, client } from './client';
import { noAnswer } from './errors';
import { fileNameOf, formFields, type Transfer } from './request';

export async function sendFiles(
  { method, url, body }: Transfer,
  files: readonly LocalFile[],
): Promise<unknown> {
  const data = new FormData();
  for (const [name, value] of formFields(body)) data.append(name, value);
  for (const { blob, name } of files) if (blob) data.append('file', blob, name);
  return (await client.request({ method, url, data })).data;
}

/** A large export may take minutes, so only silence counts as a time-out, as on a phone. */
export async function fetchFile({ method, url, body }: Transfer): Promise<LocalFile> {
  const silence = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const wait = () => {
    clearTimeout(timer);
    timer = setTimeout(() => silence.abort(), TIMEOUT_MS);
  };
  wait();
  const { data: blob, headers } = await client
    .request<Blob>({
      method,
      url,
      data: body,
      responseType: 'blob',
      timeout: 0,
      signal: silence.signal,
      onDownloadProgress: wait,
    })
    .catch((error: unknown) => {
      throw silence.signal.aborted ? noAnswer('timeout') : error;
    })
    .finally(() => clearTimeout(timer));
  const name = fileNameOf(headers['content-disposition']);
  return { name, type: blob.type, size: blob.size, uri: URL.createObjectURL(blob), blob };
}

/** A browser keeps downloads only in the page's memory. */
export async function forgetFiles() {}
