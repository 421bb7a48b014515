import { onAuthStateChanged, signOut as signOutOfFirebase } from 'firebase/auth';
import type { Unsubscribe } from '../../ports/subscription';
import { clearMemberState } from '../../redux/sessionActions';
import { updateDevice } from '../../redux/slices/deviceSlice';
import { createSerialQueue } from '../async';
import type { AppContext } from '../serviceContext';
import { unregisterDevice } from '../notifications/deviceRegistration';
import { persistDeviceState } from '../storage/persistStore';
import { listKeys } from '../storage/recordStorage';
import { MEMBER_KEY_PREFIX, startMemberSession, type MemberSession } from './memberSession';

type SessionState =
  | { status: 'loading' | 'signed_out'; session: null }
  | { status: 'signed_in'; session: MemberSession }
  /** The device's storage could not be read or cleared. */
  | { status: 'failed'; session: null; retryTransition(): void };

export interface SessionManager {
  getState(): SessionState;
  subscribe(listener: () => void): Unsubscribe;
  /** Resolves after start-up, and any sign-in or sign-out in progress, has finished. */
  waitForSession(): Promise<MemberSession | null>;
  /** Works offline. Deletes everything that the device holds about the member. */
  signOut(): Promise<void>;
}

async function deleteMemberData({ ports, store }: AppContext): Promise<void> {
  store.dispatch(clearMemberState());
  await ports.storage.removeMany(await listKeys(ports.storage, MEMBER_KEY_PREFIX));
  await Promise.all([ports.files.deleteAllFiles(), ports.notifications.cancelAllNotifications()]);
}

/** Keeps exactly one MemberSession running for the user that Firebase Auth reports. */
export function createSessionManager(context: AppContext): SessionManager {
  const { store } = context;
  const { auth } = context.ports.firebase;
  const enqueueTask = createSerialQueue();
  const listeners = new Set<() => void>();
  let state: SessionState = { status: 'loading', session: null };
  let isDeviceStateLoaded = false;

  function setState(nextState: SessionState): void {
    state = nextState;
    listeners.forEach(listener => listener());
  }

  async function switchUser(userId: string | null): Promise<void> {
    const previousSession = state.session;
    if (previousSession?.userId === userId) {
      return;
    }
    store.dispatch(updateDevice({ lastUserId: userId }));
    if (previousSession) {
      setState({ status: 'loading', session: null });
      await previousSession.stopSession();
    }
    // Also runs at each signed-out start, which completes a sign-out that a crash interrupted.
    if (previousSession || userId === null) {
      await deleteMemberData(context);
    }
    setState(
      userId === null
        ? { status: 'signed_out', session: null }
        : { status: 'signed_in', session: await startMemberSession(context, userId) },
    );
  }

  function runTransition(transition: () => Promise<void>): Promise<void> {
    return enqueueTask(async () => {
      try {
        if (!isDeviceStateLoaded) {
          await persistDeviceState(context);
          isDeviceStateLoaded = true;
        }
        await transition();
      } catch (error) {
        console.error('The session transition failed', error);
        setState({ status: 'failed', session: null, retryTransition: followAuthUser });
      }
    });
  }

  function followAuthUser(): Promise<void> {
    return runTransition(() => switchUser(auth.currentUser?.uid ?? null));
  }

  // Firebase Auth validates a stored user over the network before reporting it, which can take
  // many seconds on a poor connection. The last member's data opens without waiting for that.
  void runTransition(async () => {
    const { lastUserId } = store.getState().device;
    if (lastUserId !== null) {
      await switchUser(lastUserId);
    }
  });
  onAuthStateChanged(auth, followAuthUser);

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    waitForSession: () => enqueueTask(async () => state.session),
    async signOut() {
      store.dispatch(updateDevice({ lastUserId: null }));
      if (state.session) {
        await unregisterDevice(state.session);
      }
      await signOutOfFirebase(auth);
      await followAuthUser();
    },
  };
}
