import type { LocalFile } from '../types/files';
import { client } from './client';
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

export async function fetchFile({ method, url, body }: Transfer): Promise<LocalFile> {
  const { data: blob, headers } = await client.request<Blob>({
    method,
    url,
    data: body,
    responseType: 'blob',
  });
  const name = fileNameOf(headers['content-disposition']);
  return { name, type: blob.type, size: blob.size, uri: URL.createObjectURL(blob), blob };
}

/** A browser keeps downloads only in the page's memory. */
export async function forgetFiles() {}
