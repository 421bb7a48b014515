import { notificationPushSchema, type NotificationPush } from '../../../domain/push';
import type { LocalNotification } from '../../ports/notifications';
import { updateRuntime } from '../../redux/slices/runtimeSlice';
import { observeStore, type StoreState } from '../../redux/store';
import { runDetached } from '../async';
import type { AppContext } from '../serviceContext';
import type { SessionManager } from '../session/sessionManager';

const CHANNEL_BY_PUSH_TYPE = {
  message: 'messages',
  match: 'matches',
  friend_request: 'friends',
  friend_accepted: 'friends',
} as const;

function buildNotification({ i18n }: AppContext, push: NotificationPush): LocalNotification {
  const channelId = CHANNEL_BY_PUSH_TYPE[push.type];
  return {
    id: push.conversation_id,
    title: i18n.t(`notifications.${push.type}.title`, { name: push.display_name }),
    body: i18n.t(`notifications.${push.type}.body`, { name: push.display_name }),
    channel: { id: channelId, name: i18n.t(`notifications.channels.${channelId}`) },
    data: push,
  };
}

function selectConversationOnScreen({ runtime }: StoreState): string | null {
  return runtime.isForeground ? runtime.visibleConversationId : null;
}

function isShownInApp(state: StoreState, push: NotificationPush): boolean {
  const isAnnouncedMatch = push.type === 'match' && state.runtime.isForeground;
  return isAnnouncedMatch || selectConversationOnScreen(state) === push.conversation_id;
}

/** Turns pushes into notifications, and presses into navigation. Runs with or without any screen. */
export function startNotifications(context: AppContext, sessions: SessionManager): void {
  const { store } = context;
  const { notifications, pushGateway } = context.ports;

  async function parseOwnPush(data: unknown): Promise<NotificationPush | null> {
    const push = notificationPushSchema.safeParse(data).data;
    const session = await sessions.waitForSession();
    return push && push.recipient_id === session?.userId ? push : null;
  }

  async function handlePush(data: unknown): Promise<void> {
    const push = await parseOwnPush(data);
    if (push && !isShownInApp(store.getState(), push)) {
      await notifications.displayNotification(buildNotification(context, push));
    }
  }

  function handlePress(data: unknown): void {
    runDetached(
      'handlePress',
      parseOwnPush(data).then(push => store.dispatch(updateRuntime({ pressedNotification: push }))),
    );
  }

  pushGateway?.onMessage(handlePush);
  pushGateway?.onOpen(handlePress);
  notifications.onPress(handlePress);
  observeStore(store, selectConversationOnScreen, conversationId => {
    if (conversationId !== null) {
      runDetached('cancelNotification', notifications.cancelNotification(conversationId));
    }
  });
}
