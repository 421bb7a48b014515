import firebaseConfig from '../firebase.dev.json';

/** With the "demo-" prefix, the Firebase CLI and SDKs reach no real project. */
export const PROJECT_ID = 'demo-porchlight';

export const HOST = '127.0.0.1';

export const PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  firestoreWebSocket: firebaseConfig.emulators.firestore.websocketPort,
  functions: firebaseConfig.emulators.functions.port,
  hub: firebaseConfig.emulators.hub.port,
  standIns: 5174,
  preview: 5173,
};

export function getOrigin(service: keyof typeof PORTS): string {
  return `http://${HOST}:${PORTS[service]}`;
}
