import type { Browser, BrowserContext } from '@playwright/test';
import type { DeviceContact } from '../../../app/ports/addressBook';
import { getOrigin } from '../../../dev/addresses';
import type { DeviceState } from '../../../dev/browser/device/deviceStore';
import type { Backend } from './backend';
import { Phone } from './phone';

export interface PhoneOptions {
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

export function createPhoneContext(browser: Browser, server: Backend, options: PhoneOptions) {
  const {
    theme = 'light',
    locale = 'en-US',
    timeZone = 'UTC',
    width = 390,
    height = 844,
  } = options;
  return browser.newContext({
    viewport: { width, height },
    colorScheme: theme,
    locale,
    timezoneId: timeZone,
    baseURL: getOrigin('preview'),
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
}

export async function launchPhone(
  context: BrowserContext,
  server: Backend,
  { member }: PhoneOptions,
) {
  const phone = new Phone(context.pages()[0] ?? (await context.newPage()));
  await phone.launchApp({
    customToken: member && (await server.auth.createCustomToken(member.id)),
  });
  return phone;
}
