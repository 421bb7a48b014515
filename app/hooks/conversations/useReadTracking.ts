import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSession } from '../../context/ServicesContext';
import { useStoreSelector } from '../../redux/hooks';
import { updateRuntime } from '../../redux/slices/runtimeSlice';
import { runDetached } from '../../services/async';
import {
  createReadPositionsQuery,
  publishReadReceipt,
  saveReadPosition,
} from '../../services/conversations/activity';
import { useLiveQuery } from '../useLiveQuery';

/** While the conversation is on screen, suppresses its notifications and marks it read. */
export function useReadTracking(
  conversationId: string,
  newestReceivedAt: number,
  sharesActivity: boolean,
): void {
  const session = useSession();
  const isFocused = useIsFocused();
  const isForeground = useStoreSelector(state => state.runtime.isForeground);
  const readPosition = useLiveQuery(createReadPositionsQuery(session)).data?.[conversationId] ?? 0;
  const hasUnreadOnScreen = isFocused && isForeground && newestReceivedAt > readPosition;

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    session.store.dispatch(updateRuntime({ visibleConversationId: conversationId }));
    return () => {
      if (session.store.getState().runtime.visibleConversationId === conversationId) {
        session.store.dispatch(updateRuntime({ visibleConversationId: null }));
      }
    };
  }, [isFocused, conversationId, session]);

  useEffect(() => {
    if (hasUnreadOnScreen) {
      runDetached('saveReadPosition', saveReadPosition(session, conversationId, newestReceivedAt));
      if (sharesActivity) {
        runDetached(
          'publishReadReceipt',
          publishReadReceipt(session, conversationId, newestReceivedAt),
        );
      }
    }
  }, [hasUnreadOnScreen, newestReceivedAt, sharesActivity, conversationId, session]);
}
