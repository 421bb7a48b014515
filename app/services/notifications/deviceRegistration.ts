import {
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  type DocumentReference,
} from 'firebase/firestore';
import { SECOND_MS, waitForDelay } from '../../../domain/time';
import type { PushGateway, PushTokens } from '../../ports/pushGateway';
import type { Unsubscribe } from '../../ports/subscription';
import { runDetached } from '../async';
import type { SessionContext } from '../serviceContext';

const UNREGISTER_TIMEOUT_MS = 2 * SECOND_MS;

function getDeviceRef({ firestore, store, userId }: SessionContext): DocumentReference {
  return doc(firestore, 'devices', `${userId}_${store.getState().device.installationId}`);
}

async function registerDevice(
  session: SessionContext,
  pushGateway: PushGateway,
  tokens: PushTokens,
): Promise<void> {
  await pushGateway.register(tokens.pushToken);
  await setDoc(getDeviceRef(session), {
    user_id: session.userId,
    push_token: tokens.pushToken,
    voip_token: tokens.voipToken,
    platform: session.ports.device.platform,
    updated_at: serverTimestamp(),
  });
}

/** Registers this installation for the member's pushes, now and at each token rotation. */
export function startDeviceRegistration(session: SessionContext): Unsubscribe | undefined {
  const { pushGateway } = session.ports;
  return pushGateway?.onTokens(tokens =>
    runDetached('registerDevice', registerDevice(session, pushGateway, tokens)),
  );
}

/** Best effort. If it fails, the device still drops every push addressed to the signed-out member. */
export async function unregisterDevice(session: SessionContext): Promise<void> {
  if (session.ports.pushGateway && session.store.getState().runtime.isOnline) {
    await Promise.race([
      Promise.allSettled([deleteDoc(getDeviceRef(session))]),
      waitForDelay(session.ports.clock, UNREGISTER_TIMEOUT_MS),
    ]);
  }
}
