import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '../../../domain/documents/conversation';
import type { WithId } from '../../../domain/documents/withId';
import { useFormatters } from '../../context/AppearanceContext';
import { usePartner } from '../../hooks/conversations/usePartner';
import { useRelationship } from '../../hooks/friends/useFriendships';
import { useUnfriendAction } from '../../hooks/friends/useUnfriendAction';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { AddFriendButton, AnswerRequestButtons, CancelRequestButton } from './RequestButtons';

export function ProfileFriendActions({
  conversation,
}: {
  conversation: WithId<Conversation>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const partner = usePartner(conversation);
  const relationship = useRelationship(partner.id);
  const unfriendAction = useUnfriendAction(partner);
  if (!relationship || partner.id === null || conversation.closed_at !== null) {
    return null;
  }

  switch (relationship.status) {
    case 'friends':
      return <Button variant="secondary" {...unfriendAction} />;
    case 'incoming':
      return (
        <Card>
          <AppText variant="label">{t('friends.requestFrom', { name: partner.name })}</AppText>
          <AnswerRequestButtons partnerId={partner.id} name={partner.name} />
        </Card>
      );
    case 'outgoing':
      return <CancelRequestButton partnerId={partner.id} name={partner.name} size="regular" />;
    case 'none':
      return <AddFriendButton conversationId={conversation.id} size="regular" />;
    case 'declined':
      return (
        <Notice
          icon="time-outline"
          text={t('errors.friend_cooldown', {
            duration: formatDuration(relationship.retryAfterMs),
          })}
        />
      );
  }
}
