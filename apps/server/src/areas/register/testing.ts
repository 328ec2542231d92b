import { addDays } from '@haler/core';
import { afterAll, beforeEach } from 'vitest';
import { ARES } from '../../outside/ares/client';
import { VAT_REGISTER } from '../../outside/vat-register/client';
import { VIES } from '../../outside/vies/client';
import { startTestServer } from '../../testing';

/** A server for one test file, with the three registers' stand-ins. */
export async function startRegisterTests() {
  const server = await startTestServer({ LOG_LEVEL: 'silent' });
  afterAll(() => server.close());
  const { platform } = server;
  const [ares, vat, vies] = await Promise.all([
    server.standIn(ARES),
    server.standIn(VAT_REGISTER),
    server.standIn(VIES),
  ]);

  const forgetCalls = () => [ares, vat, vies].forEach(one => (one.calls.length = 0));
  const later = (days: number) => server.travel(addDays(server.clock.today(), days));

  // Each test starts on a later day, with no stored answers and every rate window closed.
  beforeEach(async () => {
    await later(2);
    await platform.outside.clearFaults();
    await platform.db.query('delete from register_answers');
    Object.assign(vat.system, { statusCode: 0 });
    Object.assign(vies.system, { error: null, refusesRequester: false });
    forgetCalls();
  });

  return { server, platform, ares, vat, vies, later, forgetCalls };
}
