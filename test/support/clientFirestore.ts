import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { HOST } from '../../dev/addresses';
import { getClientFirestorePort } from './proxy/clientProxy';

export type SignInProvider = 'custom' | 'password' | 'anonymous';

// The SDK logs each denied write, and tests provoke those on purpose.
setLogLevel('silent');

/** Returns a client SDK instance, to which firestore.rules applies. A null `userId` is signed out. */
export function createClientFirestore(
  projectId: string,
  userId: string | null,
  provider: SignInProvider,
) {
  const firestore = getFirestore(initializeApp({ projectId }, randomUUID()));
  const mockUserToken =
    userId === null ? undefined : { sub: userId, firebase: { sign_in_provider: provider } };
  connectFirestoreEmulator(firestore, HOST, getClientFirestorePort(), { mockUserToken });
  return firestore;
}
