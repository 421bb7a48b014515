import type { Clock } from '../../domain/time';
import type { AddressBook } from './addressBook';
import type { AudioPlayer, AudioRecorder } from './audio';
import type { CallPorts } from './calls';
import type { FirebaseClient } from './firebase';
import type { MediaStoreFactory } from './mediaStore';
import type { NotificationPresenter } from './notifications';
import type { Permissions } from './permissions';
import type { PhotoPicker } from './photoPicker';
import type { PushGateway } from './pushGateway';
import type { KeyValueStorage, LocalFileStore } from './storage';
import type { AppLifecycle, DeviceInfo, NetworkMonitor, SystemActions } from './system';
import type { PlatformViews } from './views';

export interface AppConfig {
  appVersion: string;
  operatorName: string;
  contactEmail: string;
  /** The download link in an invitation. */
  inviteUrl: string;
}

/** Adapters that the operator supplies. With a null slot, the feature reports itself unavailable. */
export interface AppProviders {
  pushGateway: PushGateway | null;
  createMediaStore: MediaStoreFactory | null;
}

/** Everything that the services need from the platform. */
export interface ServicePorts extends AppProviders {
  config: AppConfig;
  clock: Clock;
  firebase: FirebaseClient;
  storage: KeyValueStorage;
  files: LocalFileStore;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  device: DeviceInfo;
  system: SystemActions;
  permissions: Permissions;
  notifications: NotificationPresenter;
  recorder: AudioRecorder;
  player: AudioPlayer;
  photoPicker: PhotoPicker;
  addressBook: AddressBook;
  calls: CallPorts;
}

export interface AppPorts extends ServicePorts {
  views: PlatformViews;
}
