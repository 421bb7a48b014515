import type { ServicePorts } from '../../app/ports';
import type { KeyValueStorage } from '../../app/ports/storage';
import { DEV_APP_CONFIG } from '../../dev/appSettings';
import type { Clock } from '../../domain/time';

async function doNothing() {}

async function rejectUnsupported(): Promise<never> {
  throw new Error('A NodeDevice has no recorder, player or photo picker');
}

/** The ports that hold no state. A local file's `uri` is a data: URL. */
export const STATELESS_PORTS = {
  config: DEV_APP_CONFIG,
  files: { resolveUrl: async uri => uri, deleteFile: doNothing, deleteAllFiles: doNothing },
  device: { platform: 'android', getLanguageTags: () => ['en-US'], getRegion: () => 'US' },
  system: {
    copyText: doNothing,
    shareText: doNothing,
    openUrl: doNothing,
    setInterfaceLocale: doNothing,
  },
  permissions: {
    checkPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    openSettings: doNothing,
  },
  notifications: {
    displayNotification: doNothing,
    cancelNotification: doNothing,
    cancelAllNotifications: doNothing,
    onPress: () => doNothing,
  },
  recorder: { startRecording: rejectUnsupported, stopRecording: rejectUnsupported },
  player: {
    startPlayback: rejectUnsupported,
    pausePlayback: doNothing,
    resumePlayback: doNothing,
    seekToPosition: doNothing,
    setSpeed: doNothing,
    stopPlayback: doNothing,
  },
  photoPicker: { pickPhoto: rejectUnsupported },
  addressBook: { readContacts: async () => [] },
} satisfies Partial<ServicePorts>;

/** Ignores writes after `killSignal` aborts. */
export function createProcessStorage(
  items: Map<string, string>,
  killSignal: AbortSignal,
): KeyValueStorage {
  return {
    getItem: async key => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    async setItem(key, value) {
      if (!killSignal.aborted) {
        items.set(key, value);
      }
    },
    async removeMany(keys) {
      if (!killSignal.aborted) {
        keys.forEach(key => items.delete(key));
      }
    },
  };
}

/** Fires no timer after `killSignal` aborts. */
export function createProcessClock(clock: Clock, killSignal: AbortSignal): Clock {
  return {
    now: () => clock.now(),
    setTimer: (callback, delayMs) =>
      clock.setTimer(() => {
        if (!killSignal.aborted) {
          callback();
        }
      }, delayMs),
  };
}
