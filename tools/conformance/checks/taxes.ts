import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { readSaleAnswer } from '../../../apps/server/src/outside/eet';
import { run, score, shared } from '../shared';

export default async function taxes() {
  await score('law', '--only', 'flatTax,incomeTax,social,health');
  await run(
    'bash',
    shared('checks/schemas.sh'),
    'dphdp3',
    'dphkh1',
    'dphshv',
    'dpfdp',
    'osvc',
    'health',
    'eet',
  );
  const answer = (name: string) =>
    readSaleAnswer(readFileSync(shared(`reference/state/eet/response-${name}.xml`), 'utf8'));
  assert.equal(answer('confirmed-with-warnings').outcome, 'confirmed');
  assert.equal(answer('error').outcome, 'refused');
}
