import type { DeviceState } from './deviceStore';

export interface LaunchOptions {
  /** Applied before the app starts. */
  deviceState?: Partial<DeviceState>;
  /** Signs in before the app starts. */
  customToken?: string;
  /** The data of the notification whose press launched the app. */
  notificationData?: unknown;
}

export function buildPhoneUrl(phoneId: string, launchOptions?: LaunchOptions): string {
  const query = new URLSearchParams({ id: phoneId });
  if (launchOptions) {
    query.set('launch', JSON.stringify(launchOptions));
  }
  return `/phone.html?${query}`;
}

export function parsePhoneUrl(url: string): { phoneId: string; launchOptions: LaunchOptions } {
  const { searchParams } = new URL(url);
  return {
    phoneId: searchParams.get('id') ?? 'A',
    launchOptions: JSON.parse(searchParams.get('launch') ?? '{}'),
  };
}
