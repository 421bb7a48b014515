import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { AppConfig } from '../app/ports';
import type { FirebaseClient } from '../app/ports/firebase';
import { version } from '../package.json';
import { getOrigin, HOST, PORTS, PROJECT_ID } from './addresses';

export const DEV_APP_CONFIG: AppConfig = {
  appVersion: version,
  operatorName: 'Porchlight',
  contactEmail: 'support@porchlight.example',
  inviteUrl: 'https://porchlight.example/get',
};

export const DEV_FIREBASE_OPTIONS: FirebaseOptions = { projectId: PROJECT_ID, apiKey: 'emulator' };

export function connectToEmulators(client: FirebaseClient): FirebaseClient {
  connectAuthEmulator(client.auth, getOrigin('auth'), { disableWarnings: true });
  connectFunctionsEmulator(client.functions, HOST, PORTS.functions);
  return {
    ...client,
    createFirestore() {
      const firestore = client.createFirestore();
      connectFirestoreEmulator(firestore, HOST, PORTS.firestore);
      return firestore;
    },
  };
}
