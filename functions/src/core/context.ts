import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { ServerPorts } from '../ports';

/** The first parameter of every handler, trigger and sweep. */
export interface ServerContext extends ServerPorts {
  db: Firestore;
  auth: Auth;
}
