import type { ReactNode } from 'react';
import type { AudioControls } from '../../../app/ports/calls';
import type { DeviceStore } from '../device/deviceStore';
import { useStoreState } from '../device/store';
import type { DisplayedCall, SimulatedCallScreen } from './simulatedCallScreen';
import './systemCall.css';

const STATUS_LABELS: Record<DisplayedCall['status'], string> = {
  ringing: 'Incoming Porchlight call',
  joined: 'Porchlight call',
  connected: 'Porchlight call in progress',
};

const CONTROLS: { name: keyof AudioControls; label: string }[] = [
  { name: 'isMuted', label: 'Mute' },
  { name: 'isSpeakerOn', label: 'Speaker' },
  { name: 'isOnHold', label: 'Hold' },
];

interface SystemCallPanelProps {
  device: DeviceStore;
  screen: SimulatedCallScreen;
}

/** The system's call screen. It shows a ringing call, and any call while the app is in the background. */
export function SystemCallPanel({ device, screen }: SystemCallPanelProps): ReactNode {
  const { isForeground } = useStoreState(device);
  const { call } = useStoreState(screen.display);
  const isRinging = call?.status === 'ringing';
  if (!call || (isForeground && !isRinging)) {
    return null;
  }

  return (
    <section className="system-call" aria-label="System call screen">
      <p>{STATUS_LABELS[call.status]}</p>
      <h2>{call.name}</h2>
      {!isRinging && (
        <div>
          {CONTROLS.map(({ name, label }) => (
            <button
              key={name}
              type="button"
              aria-pressed={call[name]}
              onClick={() => screen.pressControl(call, { [name]: !call[name] })}
            >
              {label}
            </button>
          ))}
        </div>
      )}
      <div>
        <button type="button" className="end" onClick={() => screen.pressEnd(call)}>
          {isRinging ? 'Decline' : 'End call'}
        </button>
        {isRinging && (
          <button type="button" className="answer" onClick={() => screen.pressAnswer(call)}>
            Answer
          </button>
        )}
      </div>
    </section>
  );
}
