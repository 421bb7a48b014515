import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseClient } from '../ports/firebase';

export function createFirebaseClient(options: FirebaseOptions): FirebaseClient {
  const app = initializeApp(options);
  const persistence = getReactNativePersistence(createAsyncStorage('firebase-auth'));
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app),
    // terminate() removes the instance from the app, so the next call creates a new one.
    createFirestore: () => getFirestore(app),
  };
}
