import type { Unsubscribe } from '../../ports/subscription';
import { updateDevice, type DeviceState } from '../../redux/slices/deviceSlice';
import { restoreDrafts } from '../../redux/slices/draftsSlice';
import { restoreOutbox } from '../../redux/slices/outboxSlice';
import { updateRuntime } from '../../redux/slices/runtimeSlice';
import { observeStore, type AppStore, type StoreState } from '../../redux/store';
import type { AppContext, SessionContext } from '../serviceContext';
import { createRecordStorage, type RecordStorage } from './recordStorage';

const STATE_RECORD = 'state';

// One record, so that moving text from a draft to the outbox is a single write.
type MemberState = Pick<StoreState, 'outbox' | 'drafts'>;

async function saveState(
  store: AppStore,
  storage: RecordStorage,
  state: DeviceState | MemberState,
): Promise<void> {
  let hasStorageFailed = false;
  try {
    await storage.writeRecord(STATE_RECORD, state);
  } catch (error) {
    console.warn('writeRecord failed for the store state', error);
    hasStorageFailed = true;
  }
  if (hasStorageFailed !== store.getState().runtime.hasStorageFailed) {
    store.dispatch(updateRuntime({ hasStorageFailed }));
  }
}

/** Restores the device settings, then saves each change. */
export async function persistDeviceState({ ports, store }: AppContext): Promise<void> {
  const storage = createRecordStorage(ports.storage, 'device/');
  store.dispatch(updateDevice((await storage.readRecord<DeviceState>(STATE_RECORD)) ?? {}));
  observeStore(
    store,
    state => state.device,
    device => saveState(store, storage, device),
  );
}

/** Restores the member's outbox and drafts, then saves each change. */
export async function persistMemberState({
  memberStorage,
  store,
}: SessionContext): Promise<Unsubscribe> {
  const stored = await memberStorage.readRecord<MemberState>(STATE_RECORD);
  if (stored) {
    store.dispatch(restoreOutbox(stored.outbox));
    store.dispatch(restoreDrafts(stored.drafts));
  }

  let saved: MemberState = store.getState();
  return store.subscribe(() => {
    const { outbox, drafts } = store.getState();
    if (outbox !== saved.outbox || drafts !== saved.drafts) {
      saved = { outbox, drafts };
      void saveState(store, memberStorage, saved);
    }
  });
}
