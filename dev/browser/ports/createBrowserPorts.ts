import type { AppPorts } from '../../../app/ports';
import type { FirebaseClient } from '../../../app/ports/firebase';
import type { NetworkMonitor } from '../../../app/ports/system';
import { getOrigin } from '../../addresses';
import { DEV_APP_CONFIG } from '../../appSettings';
import { createHttpMediaStore } from '../../standIns/httpMediaStore';
import { createRelayPushGateway } from '../../standIns/relayPush';
import { createBrowserCallPorts } from '../calls/createBrowserCallPorts';
import type { DeviceStore } from '../device/deviceStore';
import type { LaunchOptions } from '../device/phoneUrl';
import { createStore, observeField } from '../device/store';
import { createDialogQueue } from '../system/dialogQueue';
import type { SystemUi } from '../system/PhoneShell';
import { createAddressBook } from './addressBook';
import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { createDeviceClock } from './clock';
import { DatePicker } from './DatePicker';
import { createNotificationCenter } from './notifications';
import { createPermissions } from './permissions';
import { createPhotoPicker } from './photoPicker';
import { createFileStore, createKeyValueStorage } from './storage';
import { createSystemActions, deviceInfo } from './system';
import { WebView } from './WebView';

/** Returns the ports for the app, and the state behind them that PhoneShell displays. */
export function createBrowserPorts(
  device: DeviceStore,
  firebase: FirebaseClient,
  { notificationData }: LaunchOptions,
): { ports: AppPorts; systemUi: SystemUi } {
  const dialogs = createDialogQueue();
  const notifications = createNotificationCenter(device, notificationData);
  const systemUi = {
    dialogs,
    notifications,
    interfaceLocale: createStore({ lang: 'en', dir: 'ltr' }),
  };
  const files = createFileStore(`${device.phoneId}:files`);
  const pushStorage = createKeyValueStorage(`${device.phoneId}:push:`);
  const network: NetworkMonitor = {
    subscribe: listener => observeField(device, 'isOnline', listener),
  };

  const ports: AppPorts = {
    config: DEV_APP_CONFIG,
    clock: createDeviceClock(device),
    firebase,
    storage: createKeyValueStorage(`${device.phoneId}:app:`),
    files,
    network,
    lifecycle: { subscribe: listener => observeField(device, 'isForeground', listener) },
    device: deviceInfo,
    system: createSystemActions(systemUi),
    permissions: createPermissions(device, dialogs),
    notifications,
    recorder: createAudioRecorder(device, files),
    player: createAudioPlayer(),
    photoPicker: createPhotoPicker(files),
    addressBook: createAddressBook(device),
    calls: createBrowserCallPorts(device),
    pushGateway: createRelayPushGateway(getOrigin('standIns'), pushStorage, network),
    createMediaStore: createHttpMediaStore,
    views: { DatePicker, WebView },
  };
  return { ports, systemUi };
}
