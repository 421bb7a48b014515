import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import { createQueryLogger, observeRequests } from '../../../dev/indexes/queryLog';
import { connectToBackend, type Backend } from './backend';
import { ConsoleErrors } from './consoleErrors';
import { detachListeners } from './detachListeners';
import { createPhoneContext, launchPhone, type PhoneOptions } from './launchPhone';
import { logBrowserQueries } from './logBrowserQueries';
import type { Phone } from './phone';

interface TestFixtures {
  /** A ServerContext: pass it to the factories of test/support. */
  server: Backend;
  consoleErrors: ConsoleErrors;
  /** Every phone that the test has opened. */
  phones: Phone[];
  openPhone(options?: PhoneOptions): Promise<Phone>;
  /** Advances the clocks of the server and of every open phone. */
  advanceClocks(durationMs: number): Promise<void>;
}

export const test = baseTest.extend<TestFixtures, { backend: Backend }>({
  backend: [
    async ({}, provide) => {
      const backend = connectToBackend();
      observeRequests(backend.db, createQueryLogger('browser test'));
      await provide(backend);
      await backend.db.terminate();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ backend }, provide) => {
      await backend.resetGlobalState();
      await provide(backend);
    },
    { auto: true },
  ],

  consoleErrors: [
    async ({ context }, provide) => {
      const consoleErrors = new ConsoleErrors();
      consoleErrors.watchContext(context);
      await provide(consoleErrors);
      expect(consoleErrors.getUnexpectedErrors(), 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  phones: ({}, provide) => provide([]),

  openPhone: async ({ browser, server, consoleErrors, phones }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options = {}) => {
      const context = await createPhoneContext(browser, server, options);
      contexts.push(context);
      consoleErrors.watchContext(context);
      logBrowserQueries(context);

      const phone = await launchPhone(context, server, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(detachListeners));
    await Promise.all(contexts.map(context => context.close()));
  },

  advanceClocks: ({ server, phones }, provide) =>
    provide(async durationMs => {
      server.advanceClock(durationMs);
      await Promise.all(phones.map(phone => phone.advanceClock(durationMs)));
    }),
});

export { expect };

/** A push reaches a member only after their phone has registered, shortly after it signs in. */
export async function waitForPushRegistration(server: Backend, userId: string) {
  const devices = server.db.collection('devices').where('user_id', '==', userId);
  await expect.poll(async () => (await devices.get()).size).toBeGreaterThan(0);
}
