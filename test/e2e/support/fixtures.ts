import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import type { DeviceContact } from '../../../app/ports/addressBook';
import type { DeviceState } from '../../../dev/browser/device/deviceStore';
import { connectToBackend, type Backend } from './backend';
import { ConsoleErrors } from './consoleErrors';
import { logBrowserQueries } from './logBrowserQueries';
import { Phone } from './phone';

interface PhoneOptions {
  /** Starts signed in as this member. Without it, the phone is a fresh install. */
  member?: { id: string };
  theme?: 'light' | 'dark';
  /** A BCP 47 tag. */
  locale?: string;
  timeZone?: string;
  width?: number;
  height?: number;
  /** Each is "granted" by default. "undetermined" shows the system prompt. */
  permissions?: Partial<DeviceState['permissions']>;
  contacts?: DeviceContact[];
}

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
      const {
        theme = 'light',
        locale = 'en-US',
        timeZone = 'UTC',
        width = 390,
        height = 844,
      } = options;
      const context = await browser.newContext({
        viewport: { width, height },
        colorScheme: theme,
        locale,
        timezoneId: timeZone,
        storageState: Phone.buildStorageState({
          clockOffsetMs: server.clock.getOffset(),
          contacts: options.contacts ?? [],
          permissions: {
            microphone: 'granted',
            contacts: 'granted',
            notifications: 'granted',
            ...options.permissions,
          },
        }),
      });
      contexts.push(context);
      consoleErrors.watchContext(context);
      logBrowserQueries(context);

      const phone = new Phone(await context.newPage());
      const customToken =
        options.member && (await server.auth.createCustomToken(options.member.id));
      await phone.launchApp({ customToken });
      phones.push(phone);
      return phone;
    });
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
