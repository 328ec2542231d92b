import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { readRateList } from '../../../apps/server/src/outside/cnb';
import { shared } from '../shared';

export default function replayCnb(): void {
  const { validFor, rates } = readRateList(
    readFileSync(shared('reference/register/cnb/daily-2019-05-17.json'), 'utf8'),
  );
  assert.deepEqual([validFor, rates.AUD], ['2019-05-17', '15.858']);
  // Quoted for 100 and 1,000 units.
  assert.ok(Number(rates.HUF) < 0.1 && Number(rates.IDR) < 0.002);
}
