import { detect } from 'chardet';
import iconv from 'iconv-lite';

export const decodeText = (bytes: Uint8Array): string =>
  iconv.decode(Buffer.from(bytes), detect(bytes) ?? 'utf8');

/** One line of text that a database, a screen and XML can all hold. */
export const oneLine = (text: string): string =>
  text
    .replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ')
    .trim()
    .normalize();
