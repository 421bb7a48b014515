import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MessageList } from '../../components/chat/MessageList';
import { TypingDots } from '../../components/chat/TypingDots';
import { LoadingState } from '../../components/LoadingState';
import type { ListedMessage } from '../../hooks/conversations/useMessages';
import { useGuideMessages } from '../../hooks/guide/useGuideMessages';
import { useIsOnline } from '../../redux/hooks';
import { GuideIntroduction } from './GuideIntroduction';
import { GuideNotice } from './GuideNotice';
import { GuideReply } from './GuideReply';
import { MemberMessage } from './MemberMessage';

function renderMessage(message: ListedMessage): ReactNode {
  if (message.event) {
    return <GuideNotice event={message.event} />;
  }
  return message.sender_id === null ? (
    <GuideReply message={message} />
  ) : (
    <MemberMessage message={message} />
  );
}

export function GuideMessages(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { messages, isLoaded, hasFailed, paging, isAwaitingAnswer, hasUnsentCrisis } =
    useGuideMessages();
  const endsWithCrisis = hasUnsentCrisis || messages.at(-1)?.event === 'crisis_resources';

  // On a small phone, the keyboard leaves too little space for the helplines.
  useEffect(() => {
    if (endsWithCrisis) {
      Keyboard.dismiss();
    }
  }, [endsWithCrisis]);

  if (!isLoaded && messages.length === 0) {
    return <LoadingState error={hasFailed} />;
  }
  return (
    <MessageList
      messages={messages}
      paging={paging}
      renderMessage={renderMessage}
      introduction={<GuideIntroduction hasStarters={messages.length === 0} />}
      footer={
        hasUnsentCrisis ? (
          <GuideNotice event="crisis_resources" />
        ) : (
          isAwaitingAnswer && isOnline && <TypingDots label={t('guide.typing')} />
        )
      }
    />
  );
}
