import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Conversation } from '../../../domain/documents/conversation';
import type { Friendship } from '../../../domain/documents/friendship';
import type { WithId } from '../../../domain/documents/withId';
import { MINUTE_MS } from '../../../domain/time';
import { usePartner } from '../../hooks/conversations/usePartner';
import { useRelationship } from '../../hooks/friends/useFriendships';
import { useStreak } from '../../hooks/friends/useStreak';
import { useNow } from '../../hooks/useNow';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../AppText';
import { AddFriendButton, AnswerRequestButtons, CancelRequestButton } from './RequestButtons';
import { StreakLabel } from './StreakLabel';

function RequestBar({ text, children }: PropsWithChildren<{ text: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <AppText variant="caption" aria-live="polite" style={styles.requestText}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

function StreakBar({ friendship }: { friendship: Friendship }): ReactNode {
  const styles = useStyles();
  const streak = useStreak(friendship, useNow(MINUTE_MS));
  return (
    <View style={styles.bar}>
      <StreakLabel dayCount={streak.dayCount} text={streak.title} />
      <AppText variant="small" color="textSecondary" style={styles.streakDetail}>
        {streak.detail}
      </AppText>
    </View>
  );
}

/** Sits under a conversation's header, and shows the streak or the next step to a friendship. */
export function FriendshipBar({ conversation }: { conversation: WithId<Conversation> }): ReactNode {
  const { t } = useTranslation();
  const { id: partnerId, name } = usePartner(conversation);
  const relationship = useRelationship(partnerId);
  if (!relationship || partnerId === null || conversation.closed_at !== null) {
    return null;
  }

  switch (relationship.status) {
    case 'friends':
      return <StreakBar friendship={relationship.friendship} />;
    case 'incoming':
      return (
        <RequestBar text={t('friends.requestFrom', { name })}>
          <AnswerRequestButtons partnerId={partnerId} name={name} />
        </RequestBar>
      );
    case 'outgoing':
      return (
        <RequestBar text={t('friends.requestSent')}>
          <CancelRequestButton partnerId={partnerId} name={name} size="compact" />
        </RequestBar>
      );
    case 'none':
      return (
        <RequestBar text={t('friends.benefits')}>
          <AddFriendButton conversationId={conversation.id} size="compact" />
        </RequestBar>
      );
    case 'declined':
      return null;
  }
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 2,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  requestText: { flexGrow: 1, flexBasis: 96 },
  streakDetail: { flexShrink: 1 },
}));
