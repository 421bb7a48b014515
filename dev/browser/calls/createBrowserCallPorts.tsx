import { createRoot } from 'react-dom/client';
import type { CallPorts } from '../../../app/ports/calls';
import type { DeviceStore } from '../device/deviceStore';
import { createBrowserWebRtc } from './createBrowserWebRtc';
import { createSimulatedCallScreen } from './simulatedCallScreen';
import { SystemCallPanel } from './SystemCallPanel';

/** Also mounts the system's call screen, in a root of its own, since it is no part of the app. */
export function createBrowserCallPorts(device: DeviceStore): CallPorts {
  const systemScreen = createSimulatedCallScreen(device);
  const container = document.body.appendChild(document.createElement('div'));
  createRoot(container).render(<SystemCallPanel device={device} screen={systemScreen} />);
  return { systemScreen, webRtc: createBrowserWebRtc(device) };
}
