import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { estimateKm } from '../../../apps/server/src/areas/mileage/distance';
import { score, shared } from '../shared';

export default async function mileage() {
  await score('law', '--only', 'trip');
  const guide = await readFile(shared('reference/geo/README.md'), 'utf8');
  const pairs = [...guide.matchAll(/^\| ([^|]+) \| ([^|]+) \| (\d+) \| [\d.]+ \| \d+ \|/gm)].filter(
    ([, from = '']) => !from.includes('km'),
  );
  let near = 0;
  for (const [, from = '', to = '', road] of pairs) {
    if (Math.abs(((await estimateKm(from, to)) ?? 0) / Number(road) - 1) <= 0.15) near++;
  }
  console.log(`distances: ${near} of ${pairs.length} within 15%`);
  assert(pairs.length === 20 && near >= 16);
}
