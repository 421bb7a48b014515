export type DevicePlatform = 'android' | 'ios';

/** devices/{userId}_{installationId} */
export interface Device {
  user_id: string;
  push_token: string;
  /** The PushKit token on iOS, null on Android. */
  voip_token: string | null;
  platform: DevicePlatform;
  updated_at: number;
}
