import { readFile } from 'node:fs/promises';
import { readZfo } from '@haler/formats/zfo';

export default async function inspectZfo(path: string) {
  const { kind, envelope, files } = readZfo(await readFile(path));
  return {
    kind,
    ...envelope,
    files: files.map(({ name, bytes }) => ({ name, size: bytes.length })),
  };
}
