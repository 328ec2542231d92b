import { test as base, expect } from '@playwright/test';
import { startTestServer, type TestServer } from '../../apps/server/src/testing';

export { expect };

/** Each worker has a real server in its own process, so tests can steer its stand-ins and clock. */
export const test = base.extend<{ tidy: void }, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await startTestServer();
      server.platform.jobs.start({ schedules: false });
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  tidy: [
    async ({ server, page }, use) => {
      const crashes = [];
      page.on('pageerror', error => crashes.push(error.message));
      await use();
      server.clock.reset();
      await server.platform.outside.clearFaults();
      // All users share the registers' answers, so one test's would hide the next one's outage.
      await server.platform.db.query('delete from register_answers');
      expect(crashes).toEqual([]);
    },
    { auto: true },
  ],
});
