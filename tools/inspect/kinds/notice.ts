import { readFile } from 'node:fs/promises';
import { parseMail } from '@haler/formats/mail';
import { readNotice } from '@haler/formats/notices';
import { printable } from '../transactions';

export default async (path: string) =>
  printable(await readNotice(await parseMail(await readFile(path)), new Date()));
