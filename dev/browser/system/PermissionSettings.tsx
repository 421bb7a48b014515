import type { ReactNode } from 'react';
import type { PermissionName, PermissionStatus } from '../../../app/ports/permissions';
import { setPermission, type DeviceStore } from '../device/deviceStore';
import { useStoreState } from '../device/store';

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['microphone', 'Microphone'],
  ['contacts', 'Contacts'],
  ['notifications', 'Notifications'],
];

export function PermissionSettings({ device }: { device: DeviceStore }): ReactNode {
  const { permissions } = useStoreState(device);
  return PERMISSION_LABELS.map(([name, label]) => (
    <label key={name} className="setting">
      {label}
      <select
        value={permissions[name]}
        onChange={event => setPermission(device, name, event.target.value as PermissionStatus)}
      >
        <option value="undetermined">Ask</option>
        <option value="granted">Allowed</option>
        {name === 'contacts' && <option value="limited">Limited</option>}
        <option value="denied">Denied</option>
      </select>
    </label>
  ));
}
