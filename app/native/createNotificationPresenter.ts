import notifee, { AndroidImportance, EventType, type Event } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationPresenter } from '../ports/notifications';
import { lightColors } from '../theme/colors';

/** On Android, notifee parses the title and body as HTML, and both can contain a display name. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

export function createNotificationPresenter(): NotificationPresenter {
  const listeners = new Set<(data: unknown) => void>();
  const undeliveredPresses: unknown[] = [];

  function handleEvent({ type, detail }: Event): void {
    if (type !== EventType.PRESS) {
      return;
    }
    const data = detail.notification?.data;
    if (listeners.size === 0) {
      undeliveredPresses.push(data);
    }
    listeners.forEach(listener => listener(data));
  }

  // Each press reaches exactly one of these handlers, also on a cold start: Android runs a headless
  // task and iOS queues the event. getInitialNotification() would report that press a second time.
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    async displayNotification({ id, title, body, channel, data }) {
      const alertOptions = { importance: AndroidImportance.HIGH, sound: 'default' };
      // For an existing channel this updates only the name, which follows the interface language.
      await notifee.createChannel({ ...channel, ...alertOptions });
      await notifee.displayNotification({
        id,
        title: escapeText(title),
        body: escapeText(body),
        data,
        android: {
          ...alertOptions,
          channelId: channel.id,
          smallIcon: 'ic_notification',
          color: lightColors.primaryFill,
          showTimestamp: true,
          // Without a pressAction, a press does not open the app.
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      });
    },

    cancelNotification: id => notifee.cancelNotification(id),

    cancelAllNotifications: () => notifee.cancelAllNotifications(),

    onPress(listener) {
      listeners.add(listener);
      undeliveredPresses.splice(0).forEach(data => listener(data));
      return () => listeners.delete(listener);
    },
  };
}
