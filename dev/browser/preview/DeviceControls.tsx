import type { ReactNode } from 'react';
import type { DeviceState, DeviceStore } from '../device/deviceStore';
import { useStoreState } from '../device/store';
import { PermissionSettings } from '../system/PermissionSettings';

interface DeviceControlsProps {
  device: DeviceStore;
  onRestart(deviceState: Partial<DeviceState>): void;
}

export function DeviceControls({ device, onRestart }: DeviceControlsProps): ReactNode {
  const { isOnline, isForeground } = useStoreState(device);
  return (
    <div className="card">
      <h2>Phone {device.phoneId}</h2>
      <label className="setting">
        Offline
        <input
          type="checkbox"
          role="switch"
          checked={!isOnline}
          onChange={() => device.updateState({ isOnline: !isOnline })}
        />
      </label>
      <label className="setting">
        In the background
        <input
          type="checkbox"
          role="switch"
          checked={!isForeground}
          onChange={() => device.updateState({ isForeground: !isForeground })}
        />
      </label>
      <PermissionSettings device={device} />
      <div className="button-row">
        <button type="button" onClick={() => onRestart({ isForeground: true })}>
          Restart app
        </button>
        <button type="button" onClick={() => onRestart({ isForeground: false })}>
          Close app
        </button>
      </div>
    </div>
  );
}
