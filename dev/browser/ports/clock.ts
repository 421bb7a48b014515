import type { Clock } from '../../../domain/time';
import type { DeviceStore } from '../device/deviceStore';
import { observeField } from '../device/store';

/** The system time plus the device's offset. Raising the offset fires the timers that it passes. */
export function createDeviceClock(device: DeviceStore): Clock {
  const now = (): number => Date.now() + device.getState().clockOffsetMs;
  return {
    now,
    setTimer(callback, delayMs) {
      const dueMs = now() + delayMs;
      let timeoutId: number | undefined;
      const unsubscribe = observeField(device, 'clockOffsetMs', () => {
        window.clearTimeout(timeoutId);
        timeoutId = window.setTimeout(
          () => {
            unsubscribe();
            callback();
          },
          Math.max(0, dueMs - now()),
        );
      });
      return () => {
        unsubscribe();
        window.clearTimeout(timeoutId);
      };
    },
  };
}
