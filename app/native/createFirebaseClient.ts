import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseClient } from '../ports/firebase';

const FUNCTIONS_REGION = 'us-central1';

export function createFirebaseClient(options: FirebaseOptions): FirebaseClient {
  const app = initializeApp(options);
  const persistence = getReactNativePersistence(createAsyncStorage('firebase-auth'));
  const functionsOrigin = `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`;
  return {
    auth: initializeAuth(app, { persistence }),
    // Firebase treats this argument as a region only if `new URL()` throws on it. React Native's URL
    // never throws, so a region, even the default one, would send each call to "/api".
    functions: getFunctions(app, functionsOrigin),
    // terminate() removes the instance from the app, so the next call creates a new one.
    createFirestore: () => getFirestore(app),
  };
}
