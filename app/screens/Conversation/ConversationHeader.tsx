import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Conversation } from '../../../domain/documents/conversation';
import type { WithId } from '../../../domain/documents/withId';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { CallButton } from '../../components/calls/CallButton';
import type { MenuAction } from '../../components/dialogs/MenuDialog';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useDialogs } from '../../context/DialogContext';
import { useFriendMenuActions } from '../../hooks/friends/useFriendMenuActions';
import { useSafetyActions } from '../../hooks/safety/useSafetyActions';
import { useOperation } from '../../hooks/useOperation';
import { useConversationScope } from './ConversationContext';

export function ConversationHeader({
  conversation,
}: {
  conversation: WithId<Conversation>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMenu, showConfirmation } = useDialogs();
  const { partner, isFriend, isWritable } = useConversationScope();
  const friendActions = useFriendMenuActions(conversation);
  const { showBlockConfirmation, showReportSheet } = useSafetyActions(conversation.id, partner);
  const endConversation = useOperation('endConversation');
  const openProfile = (): void =>
    navigation.navigate('Profile', { conversationId: conversation.id });

  function confirmEnd(): void {
    showConfirmation({
      title: t('conversation.endTitle'),
      message: isFriend ? t('conversation.endFriendMessage') : t('conversation.endMessage'),
      confirmLabel: t('conversation.end'),
      isDestructive: true,
      onConfirm: () => endConversation.mutateAsync({ conversation_id: conversation.id }),
    });
  }

  const actions: MenuAction[] = [
    { icon: 'person-outline', label: t('profile.title'), onPress: openProfile },
    ...friendActions,
  ];
  if (isWritable) {
    actions.push({ icon: 'exit-outline', label: t('conversation.end'), onPress: confirmEnd });
  }
  actions.push(
    {
      icon: 'ban-outline',
      label: t('block.action'),
      isDestructive: true,
      onPress: showBlockConfirmation,
    },
    {
      icon: 'flag-outline',
      label: t('report.action'),
      isDestructive: true,
      onPress: showReportSheet,
    },
  );

  return (
    <Header
      title={
        <Touchable
          accessibilityHint={t('conversation.openProfile', { name: partner.name })}
          onPress={openProfile}
          style={styles.partner}
        >
          <Avatar userId={partner.id} name={partner.name} size={38} />
          <AppText variant="heading" numberOfLines={1} style={styles.name}>
            {partner.name}
          </AppText>
        </Touchable>
      }
    >
      {isFriend && isWritable && <CallButton conversationId={conversation.id} partner={partner} />}
      <IconButton
        icon="ellipsis-vertical"
        color="text"
        label={t('conversation.menu')}
        onPress={() => showMenu({ title: partner.name, actions })}
      />
    </Header>
  );
}

const styles = StyleSheet.create({
  partner: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1 },
});
