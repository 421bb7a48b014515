import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useStoreSelector } from '../redux/hooks';

/** Returns the current epoch time, refreshed every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs: number): number {
  const { clock } = useServices().ports;
  const isForeground = useStoreSelector(state => state.runtime.isForeground);
  const [nowMs, setNowMs] = useState(() => clock.now());

  useEffect(() => {
    let cancelTimer: (() => void) | undefined;
    function refreshTime(): void {
      setNowMs(clock.now());
      cancelTimer = clock.setTimer(refreshTime, intervalMs);
    }
    if (isForeground) {
      refreshTime();
    }
    return () => cancelTimer?.();
  }, [clock, intervalMs, isForeground]);

  return nowMs;
}
