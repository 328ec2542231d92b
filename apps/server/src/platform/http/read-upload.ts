import type { Route } from '@haler/contract';
import type { FastifyRequest } from 'fastify';
import { AppError } from '../errors';
import type { FileContent } from '../files/stored-files';

const cleanName = (name: string) => name.replace(/[\p{C}/\\]/gu, '').slice(-200) || 'file';
const cleanType = (type: string) =>
  /^[\w.+-]{1,60}\/[\w.+-]{1,100}$/.test(type) ? type : 'application/octet-stream';

/** Reads a multipart form. `maxBytes` bounds all its files together. */
export async function readUpload(
  request: FastifyRequest,
  { maxBytes, maxFiles = 1 }: NonNullable<Route['upload']>,
) {
  if (!request.isMultipart()) throw new AppError('file_missing');
  const tooLarge = new AppError('request_too_large', { megabytes: Math.round(maxBytes / 2 ** 20) });
  if (Number(request.headers['content-length']) > maxBytes + 2 ** 20) throw tooLarge;
  const files: FileContent[] = [];
  const fields = new Map<string, unknown>();
  let room = maxBytes;
  try {
    for await (const part of request.parts({
      limits: { fileSize: maxBytes + 1, fields: 30, parts: maxFiles + 31 },
    })) {
      if (part.type === 'field') {
        fields.set(part.fieldname, part.value);
        continue;
      }
      if (files.length === maxFiles) throw new AppError('too_many_files', { max: maxFiles });
      const bytes = await part.toBuffer();
      if ((room -= bytes.length) < 0) throw tooLarge;
      files.push({
        name: cleanName(part.filename ?? ''),
        contentType: cleanType(part.mimetype),
        bytes,
      });
    }
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('bad_request');
  }
  if (files.length === 0) throw new AppError('file_missing');
  return { files, fields: Object.fromEntries(fields) };
}
