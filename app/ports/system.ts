import type { DevicePlatform } from '../../domain/documents/device';
import type { Unsubscribe } from './subscription';

export interface NetworkMonitor {
  /** Calls `listener` with the current state as soon as it is known, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /**
   * Calls `listener` synchronously with the current state, then on each change. A system dialog
   * over the app counts as foreground.
   */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DeviceInfo {
  platform: DevicePlatform;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** ISO 3166-1 alpha-2 code. */
  getRegion(): string;
}

export interface SystemActions {
  copyText(text: string): void;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
  /** Opens an http(s), mailto or tel URL outside the app. */
  openUrl(url: string): Promise<void>;
  /** Tells the platform the interface language, for the views that it lays out itself. */
  setInterfaceLocale(locale: string, direction: 'ltr' | 'rtl'): void;
}
