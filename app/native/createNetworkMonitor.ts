import NetInfo from '@react-native-community/netinfo';
import type { AppLifecycle, NetworkMonitor } from '../ports/system';

export function createNetworkMonitor(lifecycle: AppLifecycle): NetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline: boolean | null = null;

  // By default NetInfo polls a Google host on iOS. The app reads only `isConnected`.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null && isConnected !== isOnline) {
      isOnline = isConnected;
      listeners.forEach(listener => listener(isConnected));
    }
  });
  // iOS delivers no network events to a suspended app.
  lifecycle.subscribe(isForeground => {
    if (isForeground) {
      void NetInfo.refresh();
    }
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (isOnline !== null) {
        listener(isOnline);
      }
      return () => listeners.delete(listener);
    },
  };
}
