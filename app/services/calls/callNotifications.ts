import type { CallPush, NotificationPush } from '../../../domain/push';
import type { LocalNotification } from '../../ports/notifications';
import { runDetached } from '../async';
import type { AppContext, SessionContext } from '../serviceContext';
import type { CallMachine } from './callMachine';
import { fetchCallStatus } from './callServer';

function buildChannel({ i18n }: AppContext): LocalNotification['channel'] {
  return { id: 'calls', name: i18n.t('call.notifications.channel') };
}

/** The status request also records the call as missed, if the caller's device failed to. */
export async function notifyIfMissed(session: SessionContext, push: CallPush): Promise<void> {
  const { call_id, recipient_id, conversation_id, display_name } = push;
  const status = await fetchCallStatus(session, call_id);
  const { runtime, device } = session.store.getState();
  const isConversationVisible =
    runtime.isForeground && runtime.visibleConversationId === conversation_id;
  if (status?.state !== 'missed' || isConversationVisible || device.lastUserId !== recipient_id) {
    return;
  }
  // With a message's id and data, it opens the conversation and is cancelled by reading it.
  const data: NotificationPush = { type: 'message', recipient_id, conversation_id, display_name };
  await session.ports.notifications.displayNotification({
    id: conversation_id,
    title: display_name,
    body: session.i18n.t('systemEvents.call_missed'),
    channel: buildChannel(session),
    data,
  });
}

/** Announces an incoming call while the system's call screen is disabled. A press opens the app. */
export async function notifyWhileRinging(call: CallMachine, push: CallPush): Promise<void> {
  const { session } = call;
  const { notifications } = session.ports;
  await notifications.displayNotification({
    id: push.call_id,
    title: push.display_name,
    body: session.i18n.t('call.notifications.incoming'),
    channel: buildChannel(session),
    data: push,
  });

  function cancelNotification(): void {
    runDetached('cancelNotification', notifications.cancelNotification(push.call_id));
  }

  call.addCleanup(cancelNotification);
  call.observeState(({ phase }) => {
    if (phase === 'connecting') {
      cancelNotification();
    }
  });
}
