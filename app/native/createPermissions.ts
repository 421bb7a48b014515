import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../ports/permissions';
import type { KeyValueStorage } from '../ports/storage';

function getNativePermission(name: 'microphone' | 'contacts'): Permission {
  const { ANDROID, IOS } = PERMISSIONS;
  const nativePermissions =
    Platform.OS === 'ios'
      ? { microphone: IOS.MICROPHONE, contacts: IOS.CONTACTS }
      : { microphone: ANDROID.RECORD_AUDIO, contacts: ANDROID.READ_CONTACTS };
  return nativePermissions[name];
}

async function checkNativeStatus(name: PermissionName): Promise<NativeStatus> {
  return name === 'notifications'
    ? (await checkNotifications()).status
    : check(getNativePermission(name));
}

async function requestNativeStatus(name: PermissionName): Promise<NativeStatus> {
  return name === 'notifications'
    ? (await requestNotifications(['alert', 'sound'])).status
    : request(getNativePermission(name));
}

function toDecidedStatus(nativeStatus: NativeStatus): PermissionStatus {
  return nativeStatus === 'granted' || nativeStatus === 'limited' ? nativeStatus : 'denied';
}

/**
 * The library's check returns "denied" for a permission that was never requested. On Android it
 * returns the same after a refusal, so `denials` records refusals.
 */
export function createPermissions(denials: KeyValueStorage): Permissions {
  return {
    async checkPermission(name) {
      const nativeStatus = await checkNativeStatus(name);
      if (nativeStatus === 'denied') {
        const wasDenied = Platform.OS === 'android' && (await denials.getItem(name)) !== null;
        return wasDenied ? 'denied' : 'undetermined';
      }
      await denials.removeMany([name]);
      return toDecidedStatus(nativeStatus);
    },

    async requestPermission(name) {
      const status = toDecidedStatus(await requestNativeStatus(name));
      await (status === 'denied' ? denials.setItem(name, status) : denials.removeMany([name]));
      return status;
    },

    openSettings: () => openSettings('application'),
  };
}
