import type { QueryClient } from '@tanstack/react-query';
import type { Firestore } from 'firebase/firestore';
import type { i18n as I18n } from 'i18next';
import type { ServicePorts } from '../ports';
import type { MediaStore } from '../ports/mediaStore';
import type { AppStore } from '../redux/store';
import type { CallOperation } from './api';
import type { LiveQueryRegistry } from './queries/liveQueries';
import type { RecordStorage } from './storage/recordStorage';

/** Services that exist for the life of the process. */
export interface AppContext {
  ports: ServicePorts;
  store: AppStore;
  i18n: I18n;
  callOperation: CallOperation;
}

/** Services that exist from one member's sign-in to their sign-out. */
export interface SessionContext extends AppContext {
  userId: string;
  firestore: Firestore;
  queryClient: QueryClient;
  liveQueries: LiveQueryRegistry;
  /** Deleted at sign-out. */
  memberStorage: RecordStorage;
  mediaStore: MediaStore | null;
}
