import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { systemClock } from '../../domain/time';
import type { AppConfig, AppPorts, AppProviders } from '../ports';
import type { FirebaseClient } from '../ports/firebase';
import { addressBook } from './addressBook';
import { appLifecycle } from './appLifecycle';
import { createNativeCallPorts } from './calls/createNativeCallPorts';
import { createAudioPlayer } from './createAudioPlayer';
import { createAudioRecorder } from './createAudioRecorder';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createNotificationPresenter } from './createNotificationPresenter';
import { createPermissions } from './createPermissions';
import { DatePicker } from './DatePicker';
import { localFileStore } from './localFiles';
import { photoPicker } from './photoPicker';
import { PrivateWebView } from './PrivateWebView';
import { publishSignedInUserId } from './publishSignedInUserId';
import { deviceInfo, systemActions } from './system';

interface NativePortOptions {
  config: AppConfig;
  firebase: FirebaseClient;
  providers: AppProviders;
}

/** Call once, while the entry module loads: a headless start needs the handlers registered here. */
export function createNativePorts({ config, firebase, providers }: NativePortOptions): AppPorts {
  publishSignedInUserId(firebase.auth);
  return {
    ...providers,
    config,
    firebase,
    clock: systemClock,
    storage: createAsyncStorage('porchlight'),
    files: localFileStore,
    network: createNetworkMonitor(appLifecycle),
    lifecycle: appLifecycle,
    device: deviceInfo,
    system: systemActions,
    permissions: createPermissions(createAsyncStorage('permission-denials')),
    notifications: createNotificationPresenter(),
    recorder: createAudioRecorder(systemClock, appLifecycle),
    player: createAudioPlayer(),
    photoPicker,
    addressBook,
    calls: createNativeCallPorts(),
    views: { DatePicker, WebView: PrivateWebView },
  };
}
