import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import type { FirebaseClient } from '../../app/ports/firebase';
import type { PushGateway } from '../../app/ports/pushGateway';
import { runDetached } from '../../app/services/async';
import { startAppServices } from '../../app/services/startAppServices';
import { getOrigin, HOST, PORTS } from '../../dev/addresses';
import { DEV_FIREBASE_OPTIONS } from '../../dev/appSettings';
import type { Clock } from '../../domain/time';
import { createFakeCallPorts } from './calls/createFakeCallPorts';
import { createProcessClock, createProcessStorage, STATELESS_PORTS } from './nodeDevicePorts';
import { waitForState } from './nodeDeviceWaits';
import { getClientFirestorePort } from './proxy/clientProxy';
import type { TestServer } from './testServer';

type Backend = Pick<TestServer, 'projectId' | 'auth' | 'pushSender' | 'mediaStorage'> & {
  clock: Clock;
};

type TcpPorts = Pick<typeof PORTS, 'firestore' | 'functions'>;

export type RunningApp = Awaited<ReturnType<NodeDevice['launchApp']>>;

function createFirebaseClient(app: FirebaseApp, tcpPorts: TcpPorts): FirebaseClient {
  const auth = initializeAuth(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, getOrigin('auth'), { disableWarnings: true });
  connectFunctionsEmulator(functions, HOST, tcpPorts.functions);
  return {
    auth,
    functions,
    createFirestore() {
      const firestore = getFirestore(app);
      connectFirestoreEmulator(firestore, HOST, tcpPorts.firestore);
      return firestore;
    },
  };
}

/** One member's phone without screens: the real services and Firebase clients, under the rules. */
export class NodeDevice {
  isOnline = true;
  isForeground = true;
  private readonly backend: Backend;
  private readonly userId: string;
  private readonly pushToken = randomUUID();
  private readonly storedItems = new Map<string, string>();
  private readonly queuedPushDeliveries: (() => void)[] = [];
  private networkListener?: (isOnline: boolean) => void;
  private lifecycleListener?: (isForeground: boolean) => void;

  constructor(backend: Backend, userId: string) {
    this.backend = backend;
    this.userId = userId;
  }

  /** Reports the state to the app. Pushes are queued while the device is offline. */
  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.networkListener?.(isOnline);
    this.flushPushes();
  }

  setForeground(isForeground: boolean) {
    this.isForeground = isForeground;
    this.lifecycleListener?.(isForeground);
  }

  /** Starts the app, signed in, on the storage that earlier launches left. */
  async launchApp(tcpPorts: TcpPorts = { ...PORTS, firestore: getClientFirestorePort() }) {
    const { projectId, auth, clock, mediaStorage } = this.backend;
    const firebaseApp = initializeApp({ ...DEV_FIREBASE_OPTIONS, projectId }, randomUUID());
    const firebase = createFirebaseClient(firebaseApp, tcpPorts);
    // Firebase Auth has no persistence in Node, so each launch signs in before the services start.
    await signInWithCustomToken(firebase.auth, await auth.createCustomToken(this.userId));

    const killController = new AbortController();
    const callPorts = createFakeCallPorts();
    const services = startAppServices({
      ...STATELESS_PORTS,
      firebase,
      calls: callPorts,
      clock: createProcessClock(clock, killController.signal),
      storage: createProcessStorage(this.storedItems, killController.signal),
      createMediaStore: mediaStorage.createMediaStore,
      pushGateway: this.createPushGateway(killController.signal),
      lifecycle: {
        subscribe: listener => {
          this.lifecycleListener = listener;
          listener(this.isForeground);
          return () => {};
        },
      },
      network: {
        subscribe: listener => {
          this.networkListener = listener;
          listener(this.isOnline);
          return () => {};
        },
      },
    });
    const { sessions } = services;
    await waitForState(sessions, () => sessions.getState().status === 'signed_in');

    /** Like a process kill, it runs none of the app's own teardown. */
    const killApp = async () => {
      killController.abort();
      this.networkListener = undefined;
      this.lifecycleListener = undefined;
      await deleteApp(firebaseApp);
    };
    return { ...services, session: sessions.getState().session!, callPorts, killApp };
  }

  /** Like a real push service, it does not make the sender wait for the app. */
  private createPushGateway(killSignal: AbortSignal): PushGateway {
    const gateway = this.backend.pushSender.createGateway(this.pushToken);
    return {
      ...gateway,
      onMessage: listener =>
        gateway.onMessage(async data => {
          this.queuedPushDeliveries.push(() => {
            if (!killSignal.aborted) {
              runDetached('deliverPush', listener(data));
            }
          });
          this.flushPushes();
        }),
    };
  }

  private flushPushes() {
    if (this.isOnline) {
      this.queuedPushDeliveries.splice(0).forEach(deliverPush => deliverPush());
    }
  }
}
