import * as logger from 'firebase-functions/logger';
import type { UserPreferences } from '../../../domain/documents/user';
import type { PushPayload } from '../../../domain/push';
import { getDevices, getUsers } from '../core/collections';
import { tryWrite } from '../core/conflicts';
import type { ServerContext } from '../core/context';

const MAX_DEVICE_COUNT = 10;

const PREFERENCE_BY_PUSH_TYPE: Record<PushPayload['type'], keyof UserPreferences | null> = {
  message: 'notify_messages',
  match: 'notify_matches',
  friend_request: 'notify_friends',
  friend_accepted: 'notify_friends',
  call_started: null,
  call_stopped: null,
};

async function isPushEnabled(context: ServerContext, payload: PushPayload): Promise<boolean> {
  const preference = PREFERENCE_BY_PUSH_TYPE[payload.type];
  if (preference === null) {
    return true;
  }
  const recipient = (await getUsers(context).doc(payload.recipient_id).get()).data();
  return (
    recipient?.status === 'active' &&
    recipient.preferences[preference] &&
    !recipient.hidden_conversation_ids.includes(payload.conversation_id)
  );
}

/**
 * Sends `payload` to the recipient's devices, if their preferences allow it. A provider failure is
 * logged, not thrown, because the event that the push announces has already been committed.
 */
export async function sendPush(context: ServerContext, payload: PushPayload): Promise<void> {
  const { pushSender } = context;
  if (!pushSender) {
    return;
  }
  const devices = await getDevices(context)
    .where('user_id', '==', payload.recipient_id)
    .orderBy('updated_at', 'desc')
    .limit(MAX_DEVICE_COUNT)
    .get();
  if (devices.empty || !(await isPushEnabled(context, payload))) {
    return;
  }
  await Promise.all(
    devices.docs.map(async device => {
      const { push_token, voip_token, platform } = device.data();
      try {
        const result = await pushSender.sendPush({ push_token, voip_token, platform }, payload);
        if (result === 'invalid_token') {
          await tryWrite(device.ref.delete({ lastUpdateTime: device.updateTime }));
        }
      } catch (error) {
        logger.warn(`sendPush failed for a payload of type "${payload.type}"`, error);
      }
    }),
  );
}
