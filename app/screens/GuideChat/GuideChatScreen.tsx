import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../domain/errors';
import { getLimitResetTime, getRemainingMessageCount } from '../../../domain/guide/usage';
import { MINUTE_MS } from '../../../domain/time';
import { Button } from '../../components/Button';
import { ComposerBar, MessageInput, SendButton } from '../../components/chat/MessageInput';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useFormatters } from '../../context/AppearanceContext';
import { useGuideDraft } from '../../hooks/guide/useGuideDraft';
import { useGuideUsage } from '../../hooks/guide/useGuideUsage';
import { useNow } from '../../hooks/useNow';
import { useOperationQuery } from '../../hooks/useOperation';
import type { ScreenProps } from '../../navigation/routes';
import { GuideHeader } from './GuideHeader';
import { GuideMessages } from './GuideMessages';
import { SearchStatus } from './SearchStatus';

// It stays enabled past the daily limit, because a crisis message is still answered.
function GuideComposer(): ReactNode {
  const { text, changeText, sendText } = useGuideDraft();
  return (
    <ComposerBar text={text}>
      <MessageInput text={text} onChangeText={changeText} />
      <SendButton text={text} fill="guideFill" onPress={sendText} />
    </ComposerBar>
  );
}

export function GuideChatScreen({ navigation }: ScreenProps<'GuideChat'>): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const nowMs = useNow(MINUTE_MS);
  // The operation is idempotent, and as a query it is retried when the connection returns.
  const opening = useOperationQuery('openGuideChat', {});
  const { data: usage, hasFailed } = useGuideUsage();

  if (hasErrorCode(opening.error, 'provider_unavailable')) {
    return (
      <Screen isScrollable header={<GuideHeader />}>
        <EmptyState
          tone="guide"
          icon="sparkles-outline"
          title={t('guide.unavailableTitle')}
          message={t('guide.unavailableMessage')}
        >
          <Button
            variant="secondary"
            size="compact"
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      </Screen>
    );
  }

  const remainingCount = usage ? getRemainingMessageCount(usage, nowMs) : undefined;
  return (
    <Screen header={<GuideHeader remainingCount={remainingCount} />}>
      <Notice isBanner tone="guide" icon="sparkles" text={t('guide.banner')} />
      <SearchStatus />
      {usage ? (
        <>
          <GuideMessages />
          {remainingCount === 0 && (
            <Notice
              isBanner
              tone="warning"
              icon="time-outline"
              text={t('guide.limitReached', { time: formatTime(getLimitResetTime(nowMs)) })}
            />
          )}
          <GuideComposer />
        </>
      ) : (
        <LoadingState
          error={opening.error ?? hasFailed}
          onRetry={opening.isError ? opening.refetch : undefined}
        />
      )}
    </Screen>
  );
}
