import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

export interface FirebaseClient {
  auth: Auth;
  functions: Functions;
  /**
   * Called at each sign-in. Sign-out terminates the instance, which discards that member's cached
   * documents and pending writes.
   */
  createFirestore(): Firestore;
}
