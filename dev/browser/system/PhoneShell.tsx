import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import markUrl from '../../../app/assets/mark.svg';
import type { LocalNotification } from '../../../app/ports/notifications';
import type { DeviceStore } from '../device/deviceStore';
import { buildPhoneUrl } from '../device/phoneUrl';
import { useStoreState, type Store } from '../device/store';
import type { NotificationCenter } from '../ports/notifications';
import type { DialogQueue } from './dialogQueue';
import { SystemDialog } from './SystemDialog';
import './phone.css';

export interface SystemUi {
  dialogs: DialogQueue;
  notifications: NotificationCenter;
  /** Props from which react-native-web resolves start and end styles. */
  interfaceLocale: Store<{ lang: string; dir: string }>;
}

interface PhoneShellProps {
  device: DeviceStore;
  systemUi: SystemUi;
  children: ReactNode;
}

/** The simulated operating system around the app: home screen, notifications and dialogs. */
export function PhoneShell({ device, systemUi, children }: PhoneShellProps): ReactNode {
  const { isForeground, notifications } = useStoreState(device);
  const banner = useStoreState(systemUi.notifications.banner);
  const interfaceLocale = useStoreState(systemUi.interfaceLocale);
  const [dialog] = useStoreState(systemUi.dialogs).queue;

  // A start in the background is headless: the services run, and no screen is mounted.
  const [hasLaunched, setHasLaunched] = useState(isForeground);
  if (isForeground && !hasLaunched) {
    setHasLaunched(true);
  }

  async function openNotification(notification: LocalNotification): Promise<void> {
    await systemUi.notifications.cancelNotification(notification.id);
    if (hasLaunched) {
      device.updateState({ isForeground: true });
      systemUi.notifications.reportPress(notification);
    } else {
      window.location.replace(
        buildPhoneUrl(device.phoneId, {
          deviceState: { isForeground: true },
          notificationData: notification.data,
        }),
      );
    }
  }

  return (
    <>
      <div id="app" inert={!isForeground}>
        <View {...interfaceLocale}>{hasLaunched && children}</View>
      </div>
      {!isForeground && (
        <div className="home-screen">
          <button type="button" onClick={() => device.updateState({ isForeground: true })}>
            <img src={markUrl} alt="" />
            Open Porchlight
          </button>
        </div>
      )}
      <div className="notifications">
        {notifications
          .filter(({ id }) => !isForeground || id === banner.notificationId)
          .map(notification => (
            <button
              key={notification.id}
              type="button"
              onClick={() => openNotification(notification)}
            >
              <img src={markUrl} alt="" />
              <strong>{notification.title}</strong>
              <span>{notification.body}</span>
            </button>
          ))}
      </div>
      {dialog && (
        <SystemDialog
          key={dialog.id}
          title={dialog.title}
          actions={dialog.actions}
          onAction={dialog.closeDialog}
        >
          {dialog.content}
        </SystemDialog>
      )}
    </>
  );
}
