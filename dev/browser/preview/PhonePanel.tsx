import { useRef, useState, type ReactNode } from 'react';
import type { PreviewPhoneId } from '../../seed/testLogins';
import { createDeviceStore } from '../device/deviceStore';
import { buildPhoneUrl, type LaunchOptions } from '../device/phoneUrl';
import { DeviceControls } from './DeviceControls';
import { Inbox } from './Inbox';
import { LoginList } from './LoginList';

export function PhonePanel({ phoneId }: { phoneId: PreviewPhoneId }): ReactNode {
  const [device] = useState(() => createDeviceStore(phoneId));
  const frameRef = useRef<HTMLIFrameElement>(null);

  function restartApp(launchOptions: LaunchOptions): void {
    frameRef.current?.contentWindow?.location.replace(buildPhoneUrl(phoneId, launchOptions));
  }

  return (
    <section className="phone-panel" aria-label={`Phone ${phoneId}`}>
      <div className="controls">
        <LoginList
          phoneId={phoneId}
          onToken={customToken =>
            restartApp({ customToken, deviceState: { isOnline: true, isForeground: true } })
          }
        />
        <Inbox phoneId={phoneId} />
        <DeviceControls device={device} onRestart={deviceState => restartApp({ deviceState })} />
      </div>
      <iframe ref={frameRef} title={`Screen of phone ${phoneId}`} src={buildPhoneUrl(phoneId)} />
    </section>
  );
}
