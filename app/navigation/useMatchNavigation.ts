import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useMatchRequest } from '../hooks/matching/useMatchRequest';
import {
  getTopRouteName,
  isConversationOpen,
  openConversation,
  type RootNavigation,
} from './openConversation';

/** Offers a new match in a toast. The Searching screen opens the conversation itself. */
export function useMatchNavigation(navigation: RootNavigation): void {
  const { t } = useTranslation();
  const request = useMatchRequest();
  // Undefined while loading, so that a match from an earlier sign-in is not announced.
  const conversationId = request === null ? null : request?.matched_conversation_id;
  const previousConversationId = useRef(conversationId);

  useEffect(() => {
    const isNewMatch =
      previousConversationId.current !== undefined &&
      previousConversationId.current !== conversationId;
    previousConversationId.current = conversationId;
    if (!isNewMatch || !conversationId || isConversationOpen(navigation, conversationId)) {
      return;
    }
    if (getTopRouteName(navigation) !== 'Searching') {
      showToast({
        title: t('search.found'),
        message: t('search.foundAction'),
        icon: 'chatbubbles',
        tone: 'primary',
        onPress: () => openConversation(navigation, conversationId),
      });
    }
  }, [conversationId, navigation, t]);
}
