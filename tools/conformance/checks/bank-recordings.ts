// Replays recorded answers of the banks through the real clients, and the gateway's signing examples.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { sumBy } from '@haler/core';
import type { BankEntry } from '@haler/core/matching';
import { Response } from 'undici';
import * as banks from '../../../apps/server/src/outside/banks';
import { createCertificate } from '../../../apps/server/src/outside/certificates';
import { type SIGNED_FIELDS, signingText } from '../../../apps/server/src/outside/csob-gateway';
import type { Endpoint } from '../../../apps/server/src/platform';
import { printable } from '../../inspect/transactions';
import { shared } from '../shared';

const load = <T>(path: string) =>
  JSON.parse(readFileSync(shared(`reference/banks/${path}`), 'utf8')) as T;

const PERIOD = { from: '2026-11-01', to: '2026-11-30' };
const ACCOUNT = { iban: 'CZ9820100000001234560005', currency: 'CZK' };
const KEYS = { token: 't', accountId: 'a', clientId: 'c', issuer: 'haler.test', refreshToken: 'r' };

/** Answers calls for transactions with the recording, and any other with the first that fits. */
const replay = (recording: unknown, others: Record<string, unknown> = {}): Endpoint => ({
  url: '',
  fetch: async path =>
    Response.json(
      path.includes('transaction')
        ? recording
        : Object.entries(others).find(([end]) => path.endsWith(end))?.[1],
    ),
});

async function read(file: string): Promise<BankEntry[] | undefined> {
  const recording = load<unknown>(`api/${file}`);
  const keys = { ...KEYS, ...(await createCertificate('haler.test', new Date())) };
  if (file.startsWith('fio')) {
    const { info } = (recording as { accountStatement: { info: banks.OwnAccount } })
      .accountStatement;
    return banks.fetchFio(replay(recording), keys, info, PERIOD);
  }
  if (file.startsWith('moneta')) {
    const others = { accounts: { accounts: [{ id: 'a', identification: ACCOUNT }] } };
    return banks.fetchMoneta(replay(recording, others), keys, ACCOUNT, PERIOD);
  }
  if (file.startsWith('creditas')) {
    return banks.fetchCreditas(
      replay(recording, { get: { currentAccount: ACCOUNT } }),
      keys,
      ACCOUNT,
      PERIOD,
    );
  }
  if (file.startsWith('raiffeisenbank'))
    return banks.fetchRaiffeisenbank(replay(recording), keys, ACCOUNT, PERIOD);
  if (!file.startsWith('revolut')) return undefined;

  const legs = (recording as { legs: { account_id: string; currency: string }[] }[]).flatMap(
    one => one.legs,
  );
  const entries: BankEntry[] = [];
  for (const [id, currency] of new Map(legs.map(leg => [leg.account_id, leg.currency]))) {
    const others = {
      token: { access_token: 'a' },
      accounts: [{ id, currency }],
      'bank-details': [ACCOUNT],
    };
    entries.push(
      ...(await banks.fetchRevolut(
        replay(recording, others),
        keys,
        { ...ACCOUNT, currency },
        PERIOD,
      )),
    );
  }
  return entries;
}

const MESSAGES: [RegExp, keyof typeof SIGNED_FIELDS][] = [
  [/init request/, 'init'],
  [/init response/, 'initAnswer'],
  [/^return/, 'return'],
  [/^echo request/, 'echo'],
  [/response/, 'statusAnswer'],
  [/request/, 'payment'],
];

export default async () => {
  type Expected = { file: string; count: number; sum: number; transactions: unknown[] };
  let replayed = 0;
  for (const { file, count, sum, transactions } of load<{ files: Expected[] }>('api/expected.json')
    .files) {
    const entries = await read(file);
    // KB and Česká spořitelna have no direct connection.
    if (!entries) continue;
    assert.deepEqual(
      printable(entries).transactions.slice(0, transactions.length),
      transactions,
      file,
    );
    assert.deepEqual([entries.length, sumBy(entries, one => one.amount)], [count, sum], file);
    replayed++;
  }
  assert.ok(replayed >= 5);

  type Example = { name: string; fields: Record<string, unknown>; signingString: string };
  const { examples } = load<{ examples: Example[] }>('card/signing-examples.json');
  for (const { name, fields, signingString } of examples) {
    const kind = MESSAGES.find(([pattern]) => pattern.test(name))?.[1];
    assert.equal(kind && signingText(kind, fields), signingString, name);
  }
  console.log(`${replayed} recorded answers, ${examples.length} signing examples`);
};
