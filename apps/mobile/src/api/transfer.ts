import BlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';
import { v4 as uuid } from 'uuid';
import { SERVER_URL } from '../config';
import type { LocalFile } from '../types/files';
import { noteFailure, requestHeaders, TIMEOUT_MS } from './client';
import { noAnswer, refusal } from './errors';
import { fileNameOf, formFields, type Transfer } from './request';

const downloads = () => `${BlobUtil.fs.dirs.CacheDir}/downloads`;

async function exchange({ method, url }: Transfer, type: string, body: unknown, path?: string) {
  const headers = requestHeaders();
  let response: FetchBlobResponse;
  try {
    response = await BlobUtil.config({ timeout: TIMEOUT_MS, path }).fetch(
      method,
      SERVER_URL + url,
      body ? { ...headers, 'Content-Type': type } : headers,
      body,
    );
  } catch {
    throw noteFailure(noAnswer('offline'), null);
  }
  const { status } = response.info();
  if (status < 400) return response;
  const answer: unknown = await Promise.resolve()
    .then(() => response.json())
    .catch(() => null);
  throw noteFailure(refusal(status, answer), headers.Authorization);
}

export async function sendFiles(transfer: Transfer, files: readonly LocalFile[]): Promise<unknown> {
  const parts = [
    ...formFields(transfer.body).map(([name, data]) => ({ name, data })),
    ...files.map(({ name, type, uri }) => ({
      name: 'file',
      filename: name,
      type,
      data: BlobUtil.wrap(uri.startsWith('file://') ? decodeURIComponent(uri.slice(7)) : uri),
    })),
  ];
  const response = await exchange(transfer, 'multipart/form-data', parts);
  return response.info().status === 204 ? undefined : response.json();
}

export async function fetchFile(transfer: Transfer): Promise<LocalFile> {
  const folder = `${downloads()}/${uuid()}`;
  await BlobUtil.fs.mkdir(folder);
  const body = transfer.body && JSON.stringify(transfer.body);
  const response = await exchange(transfer, 'application/json', body, `${folder}/.part`);
  const header = (wanted: string) =>
    Object.entries<string>(response.info().headers).find(
      ([name]) => name.toLowerCase() === wanted,
    )?.[1];
  // The share sheet shows the name that the file has on disk.
  const name = fileNameOf(header('content-disposition'));
  await BlobUtil.fs.mv(response.path(), `${folder}/${name}`);
  return {
    name,
    type: header('content-type') ?? 'application/octet-stream',
    uri: `file://${folder}/${encodeURIComponent(name)}`,
  };
}

export async function forgetFiles() {
  if (await BlobUtil.fs.exists(downloads())) await BlobUtil.fs.unlink(downloads());
}
