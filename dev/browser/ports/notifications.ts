import type { LocalNotification, NotificationPresenter } from '../../../app/ports/notifications';
import { SECOND_MS } from '../../../domain/time';
import type { DeviceStore } from '../device/deviceStore';
import { createStore, type Store } from '../device/store';

export interface NotificationCenter extends NotificationPresenter {
  /** Identifies the notification that is briefly displayed over the foreground app. */
  banner: Store<{ notificationId: string | null }>;
  reportPress(notification: LocalNotification): void;
}

const BANNER_DURATION_MS = 5 * SECOND_MS;

export function createNotificationCenter(
  device: DeviceStore,
  launchData: unknown,
): NotificationCenter {
  const pressListeners = new Set<(data: unknown) => void>();
  const banner = createStore<{ notificationId: string | null }>({ notificationId: null });
  let bannerTimeoutId: number | undefined;

  function getOtherNotifications(id: string): LocalNotification[] {
    return device.getState().notifications.filter(notification => notification.id !== id);
  }

  return {
    banner,
    async displayNotification(notification) {
      if (device.getState().permissions.notifications !== 'granted') {
        return;
      }
      device.updateState({
        notifications: [notification, ...getOtherNotifications(notification.id)],
      });
      banner.updateState({ notificationId: notification.id });
      window.clearTimeout(bannerTimeoutId);
      bannerTimeoutId = window.setTimeout(
        () => banner.updateState({ notificationId: null }),
        BANNER_DURATION_MS,
      );
    },
    cancelNotification: async id =>
      device.updateState({ notifications: getOtherNotifications(id) }),
    cancelAllNotifications: async () => device.updateState({ notifications: [] }),
    onPress(listener) {
      pressListeners.add(listener);
      if (launchData) {
        listener(launchData);
      }
      return () => pressListeners.delete(listener);
    },
    reportPress: ({ data }) => pressListeners.forEach(listener => listener(data)),
  };
}
