import type { Unsubscribe } from './subscription';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The Android channel. `name` is shown in the system settings. */
  channel: { id: string; name: string };
  data: Record<string, string>;
}

export interface NotificationPresenter {
  displayNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Reports the `data` of each pressed notification, including the one that launched the app. */
  onPress(listener: (data: unknown) => void): Unsubscribe;
}
