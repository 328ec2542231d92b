import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

// What Czech banks and spreadsheets write. Among all encodings, a short Czech file passes for Baltic.
const includeEncodings = [
  'utf-8',
  'utf-16',
  'utf-16le',
  'utf-16be',
  'windows-1250',
  'windows-1251',
];

export const decodeText = (bytes: Uint8Array): string =>
  iconv.decode(
    Buffer.from(bytes),
    chardet.detect(bytes, {
      includeEncodings,
      noMatchEncoding: 'windows-1250',
      emptyInputEncoding: 'utf-8',
      maxBytes: bytes.length + 1,
    }).encoding ?? 'utf8',
  );

/** One line of text that a database, a screen and XML can all hold. */
export const oneLine = (text: string): string =>
  text
    .replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ')
    .trim()
    .normalize();
