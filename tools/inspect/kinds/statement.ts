import { readFile } from 'node:fs/promises';
import { readStatement } from '@haler/formats/statements';
import { printable } from '../transactions';

export default async (path: string) =>
  printable((await readStatement(await readFile(path))).entries);
