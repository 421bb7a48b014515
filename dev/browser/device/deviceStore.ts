import type { DeviceContact } from '../../../app/ports/addressBook';
import type { LocalNotification } from '../../../app/ports/notifications';
import type { PermissionName, PermissionStatus } from '../../../app/ports/permissions';
import { createStore, type Store } from './store';

/** The state of a simulated phone's operating system. It outlives a restart of the app. */
export interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  /** Null selects the sample address book. */
  contacts: DeviceContact[] | null;
  notifications: LocalNotification[];
  clockOffsetMs: number;
}

export interface DeviceStore extends Store<DeviceState> {
  phoneId: string;
}

declare global {
  interface Window {
    /** Browser tests operate the simulated phone through this store. */
    simulatedDevice: DeviceStore;
  }
}

const DEFAULT_STATE: DeviceState = {
  isOnline: true,
  isForeground: true,
  permissions: {
    microphone: 'undetermined',
    contacts: 'undetermined',
    notifications: 'undetermined',
  },
  contacts: null,
  notifications: [],
  clockOffsetMs: 0,
};

export function getDeviceStorageKey(phoneId: string): string {
  return `${phoneId}:device`;
}

/** The preview page and the phone's frame each create one. localStorage keeps them in sync. */
export function createDeviceStore(phoneId: string): DeviceStore {
  const storageKey = getDeviceStorageKey(phoneId);
  const loadState = (): DeviceState => ({
    ...DEFAULT_STATE,
    ...JSON.parse(localStorage.getItem(storageKey) ?? '{}'),
  });
  const store = createStore(loadState());
  window.addEventListener('storage', ({ key }) => {
    if (key === storageKey) {
      store.updateState(loadState());
    }
  });
  return {
    ...store,
    phoneId,
    updateState(changes) {
      const state = { ...loadState(), ...changes };
      localStorage.setItem(storageKey, JSON.stringify(state));
      store.updateState(state);
    },
  };
}

export function setPermission(
  device: DeviceStore,
  name: PermissionName,
  status: PermissionStatus,
): void {
  device.updateState({ permissions: { ...device.getState().permissions, [name]: status } });
}
