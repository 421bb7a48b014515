import { useEffect } from 'react';
import { useStoreDispatch, useStoreSelector } from '../redux/hooks';
import { updateRuntime } from '../redux/slices/runtimeSlice';
import { openConversation, type RootNavigation } from './openConversation';

/** Opens the subject of a pressed notification, including one that launched the app. */
export function useNotificationNavigation(navigation: RootNavigation): void {
  const dispatch = useStoreDispatch();
  const push = useStoreSelector(state => state.runtime.pressedNotification);

  useEffect(() => {
    if (!push) {
      return;
    }
    dispatch(updateRuntime({ pressedNotification: null }));
    if (push.type === 'friend_request') {
      navigation.popTo('Tabs', { screen: 'Friends', params: { section: 'friends' } });
    } else {
      openConversation(navigation, push.conversation_id);
    }
  }, [push, dispatch, navigation]);
}
