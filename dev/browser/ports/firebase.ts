import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseClient } from '../../../app/ports/firebase';
import { connectToEmulators, DEV_FIREBASE_OPTIONS } from '../../appSettings';

/** Auth stores its user under the app's name, so each phone has its own sign-in. */
export function createBrowserFirebase(appName: string): FirebaseClient {
  const app = initializeApp(DEV_FIREBASE_OPTIONS, appName);
  return connectToEmulators({
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    functions: getFunctions(app),
    createFirestore: () => getFirestore(app),
  });
}
