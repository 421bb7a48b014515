import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Composer } from './composer/Composer';
import { useConversationScope } from './ConversationContext';

export function ConversationFooter({ isClosed }: { isClosed: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isWritable } = useConversationScope();
  // If the conversation closes while it is on screen, the composer stays, with the typed text in it.
  const [wasWritable] = useState(isWritable);
  return (
    <>
      {!isWritable && (
        <Notice
          isBanner
          icon={isClosed ? 'lock-closed-outline' : 'time-outline'}
          text={isClosed ? t('conversation.closed') : t('conversation.awaitingAcceptance')}
        />
      )}
      {(isWritable || wasWritable) && <Composer />}
    </>
  );
}
