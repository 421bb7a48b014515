import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../../functions/src/core/context';
import { PROJECT_ID } from '../addresses';
import { createDevPorts, type DevPorts } from './createDevPorts';

/** The context of the emulated functions, for seeding, sweeps and tests outside the emulator. */
export function createDevContext(): DevPorts & Pick<ServerContext, 'db' | 'auth'> {
  const ports = createDevPorts();
  const app = initializeApp({ projectId: PROJECT_ID });
  return { ...ports, db: getFirestore(app), auth: getAuth(app) };
}
