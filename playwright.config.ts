import { defineConfig } from '@playwright/test';
import { getOrigin, HOST } from './dev/addresses';
import { findChromium } from './dev/launcher/prerequisites';

export default defineConfig({
  // Matching pools and the server clock are global, so tests run one at a time.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  // The emulators time out on their own locks under load. A retried test is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'relay', testDir: 'test/relay' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  use: {
    baseURL: getOrigin('preview'),
    actionTimeout: 30_000,
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--allow-loopback-in-peer-connection',
        '--autoplay-policy=no-user-gesture-required',
        '--disable-background-networking',
        '--disable-gpu',
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      ],
    },
  },
});
