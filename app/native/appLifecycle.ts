import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import type { AppLifecycle } from '../ports/system';

/**
 * Emitted by MainActivity.onStop. Android's AppState reports "background" at onPause, which a
 * permission prompt or the share sheet also causes. iOS reports those as "inactive".
 */
const ACTIVITY_STOPPED_EVENT = 'activityStopped';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    let isForeground = AppState.currentState === 'active' || AppState.currentState === 'inactive';

    function setForeground(nextIsForeground: boolean): void {
      if (nextIsForeground !== isForeground) {
        isForeground = nextIsForeground;
        listener(isForeground);
      }
    }

    const subscriptions = [
      AppState.addEventListener('change', state => {
        if (state === 'active') {
          setForeground(true);
        } else if (state === 'background' && Platform.OS === 'ios') {
          setForeground(false);
        }
      }),
      DeviceEventEmitter.addListener(ACTIVITY_STOPPED_EVENT, () => setForeground(false)),
    ];
    listener(isForeground);
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
