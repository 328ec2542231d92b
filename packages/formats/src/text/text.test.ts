import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { decodeText } from './index';

const CZECH = [
  'Datum;Částka;Měna\n1.1.2027;100;EUR',
  'Name;Total\nMüller & Söhne;100',
  'a;b\nŽďár;1',
  `${'x;1\n'.repeat(100_000)}Dvořák`,
  '',
];

test.each([
  ['windows-1250', CZECH],
  ['utf-8', CZECH],
  ['utf-16', CZECH.slice(0, 3)],
  ['windows-1251', ['Клієнт;Сума\nСвітанок;100']],
])('short and long files in %s keep their letters', (encoding, texts) => {
  expect(texts.filter(text => decodeText(iconv.encode(text, encoding)) !== text).length).toBe(0);
});
