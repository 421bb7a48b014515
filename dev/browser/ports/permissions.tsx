import type { PermissionName, Permissions } from '../../../app/ports/permissions';
import { setPermission, type DeviceStore } from '../device/deviceStore';
import type { DialogQueue } from '../system/dialogQueue';
import { PermissionSettings } from '../system/PermissionSettings';

const PROMPT_TITLES: Record<PermissionName, string> = {
  microphone: 'Allow Porchlight to record audio?',
  contacts: 'Allow Porchlight to access your contacts?',
  notifications: 'Allow Porchlight to send you notifications?',
};

export function createPermissions(device: DeviceStore, dialogs: DialogQueue): Permissions {
  return {
    checkPermission: async name => device.getState().permissions[name],
    async requestPermission(name) {
      if (device.getState().permissions[name] === 'undetermined') {
        const action = await dialogs.showDialog({
          title: PROMPT_TITLES[name],
          actions: ['Deny', 'Allow'],
        });
        setPermission(device, name, action === 'Allow' ? 'granted' : 'denied');
      }
      return device.getState().permissions[name];
    },
    // On a phone, Settings is another app, so Porchlight goes to the background and returns.
    async openSettings() {
      device.updateState({ isForeground: false });
      void dialogs
        .showDialog({
          title: 'System settings',
          content: <PermissionSettings device={device} />,
          actions: ['Done'],
        })
        .then(() => device.updateState({ isForeground: true }));
    },
  };
}
