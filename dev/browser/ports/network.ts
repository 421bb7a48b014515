import type { DeviceStore } from '../device/deviceStore';
import { observeField } from '../device/store';

/**
 * Fails this page's new and in-flight HTTP requests while the phone is offline. Auth, Firestore,
 * functions, media and push all use fetch. Local blob: URLs keep working.
 */
export function blockRequestsWhileOffline(device: DeviceStore): void {
  const nativeFetch = window.fetch;
  let connection = new AbortController();

  observeField(device, 'isOnline', isOnline => {
    if (isOnline) {
      connection = new AbortController();
    } else {
      connection.abort(new TypeError('Network request failed'));
    }
  });

  window.fetch = (input, init) => {
    const isRequest = input instanceof Request;
    if ((isRequest ? input.url : String(input)).startsWith('blob:')) {
      return nativeFetch(input, init);
    }
    const callerSignal = init?.signal ?? (isRequest ? input.signal : null);
    const signal = AbortSignal.any([connection.signal, ...(callerSignal ? [callerSignal] : [])]);
    return nativeFetch(input, { ...init, signal });
  };
}
