import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Friendship } from '../../../domain/documents/friendship';
import type { MenuAction } from '../../components/dialogs/MenuDialog';
import { AnswerRequestButtons, CancelRequestButton } from '../../components/friends/RequestButtons';
import { StreakLabel } from '../../components/friends/StreakLabel';
import { IconButton } from '../../components/IconButton';
import { useDialogs } from '../../context/DialogContext';
import { usePartner } from '../../hooks/conversations/usePartner';
import { useStreak } from '../../hooks/friends/useStreak';
import { useUnfriendAction } from '../../hooks/friends/useUnfriendAction';
import { PersonCard } from './PersonCard';

export function FriendCard({
  friendship,
  nowMs,
}: {
  friendship: Friendship;
  nowMs: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const partner = usePartner(friendship);
  const streak = useStreak(friendship, nowMs);
  const routeParams = { conversationId: friendship.conversation_id };
  const openConversation = (): void => navigation.navigate('Conversation', routeParams);
  const actions: MenuAction[] = [
    { icon: 'chatbubble-outline', label: t('friends.message'), onPress: openConversation },
    {
      icon: 'person-outline',
      label: t('profile.title'),
      onPress: () => navigation.navigate('Profile', routeParams),
    },
    useUnfriendAction(partner),
  ];

  return (
    <PersonCard
      avatarId={partner.id}
      name={partner.name}
      description={streak.detail}
      onPress={openConversation}
      action={
        <IconButton
          icon="ellipsis-vertical"
          color="textSecondary"
          label={t('friends.optionsFor', { name: partner.name })}
          onPress={() => showMenu({ title: partner.name, actions })}
        />
      }
    >
      <StreakLabel dayCount={streak.dayCount} text={streak.title} />
    </PersonCard>
  );
}

/** A pending request in either direction. It opens the profile, which has Block and Report. */
export function RequestCard({ friendship }: { friendship: Friendship }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: partnerId, name } = usePartner(friendship);
  if (partnerId === null) {
    return null;
  }
  const isIncoming = friendship.requested_by === partnerId;
  return (
    <PersonCard
      avatarId={partnerId}
      name={name}
      description={isIncoming ? t('friends.wantsToBeFriends') : t('friends.awaitingAnswer')}
      onPress={() => navigation.navigate('Profile', { conversationId: friendship.conversation_id })}
      action={
        !isIncoming && <CancelRequestButton partnerId={partnerId} name={name} size="compact" />
      }
      footer={isIncoming && <AnswerRequestButtons partnerId={partnerId} name={name} />}
    />
  );
}
