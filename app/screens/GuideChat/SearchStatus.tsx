import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../../domain/time';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../context/AppearanceContext';
import { isSearchRunning, useMatchRequest } from '../../hooks/matching/useMatchRequest';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useNow } from '../../hooks/useNow';
import { useOperation } from '../../hooks/useOperation';
import { openConversation, type RootNavigation } from '../../navigation/openConversation';

/** The state of the search for a person. A match stays here after its toast has gone. */
export function SearchStatus(): ReactNode {
  const { t } = useTranslation();
  const { formatTimer } = useFormatters();
  const navigation = useNavigation<RootNavigation>();
  const request = useMatchRequest();
  const nowMs = useNow(SECOND_MS);
  const startSearch = useOperation('startSearch', { onError: useErrorToast() });

  if (!request) {
    return null;
  }
  if (isSearchRunning(request, nowMs)) {
    return (
      <Notice isBanner icon="search" text={t('guide.search.running')}>
        <AppText variant="caption" color="primaryText" role="timer" isBold>
          {formatTimer(nowMs - request.created_at)}
        </AppText>
      </Notice>
    );
  }
  const conversationId = request.matched_conversation_id;
  if (conversationId !== null) {
    return (
      <Notice isBanner icon="chatbubbles" text={t('guide.search.matched')}>
        <Button
          size="compact"
          label={t('guide.search.open')}
          onPress={() => openConversation(navigation, conversationId)}
        />
      </Notice>
    );
  }
  return (
    <Notice isBanner tone="warning" icon="time-outline" text={t('guide.search.ended')}>
      <Button
        size="compact"
        label={t('search.again')}
        isLoading={startSearch.isPending}
        onPress={() => startSearch.mutate({ intent: request.intent })}
      />
    </Notice>
  );
}
