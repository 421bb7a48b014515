import { useTranslation } from 'react-i18next';
import type { Conversation } from '../../../domain/documents/conversation';
import type { WithId } from '../../../domain/documents/withId';
import type { MenuAction } from '../../components/dialogs/MenuDialog';
import { useServices } from '../../context/ServicesContext';
import { usePartner } from '../conversations/usePartner';
import { useErrorToast } from '../useErrorToast';
import { useRelationship } from './useFriendships';
import { useUnfriendAction } from './useUnfriendAction';

export function useFriendMenuActions(conversation: WithId<Conversation>): MenuAction[] {
  const { t } = useTranslation();
  const { callOperation } = useServices();
  const showError = useErrorToast();
  const partner = usePartner(conversation);
  const relationship = useRelationship(partner.id);
  const unfriendAction = useUnfriendAction(partner);
  if (!relationship || partner.id === null || conversation.closed_at !== null) {
    return [];
  }

  const partnerInput = { user_id: partner.id };
  switch (relationship.status) {
    case 'friends':
      return [unfriendAction];
    case 'incoming':
      return [
        {
          icon: 'person-add-outline',
          label: t('friends.acceptRequest'),
          onPress: () => callOperation('acceptFriendRequest', partnerInput).catch(showError),
        },
        {
          icon: 'person-remove-outline',
          label: t('friends.declineRequest'),
          onPress: () => callOperation('declineFriendRequest', partnerInput).catch(showError),
        },
      ];
    case 'outgoing':
      return [
        {
          icon: 'person-remove-outline',
          label: t('friends.cancelRequest'),
          onPress: () => callOperation('removeFriend', partnerInput).catch(showError),
        },
      ];
    // During the cooldown of a decline, the server's refusal says how long to wait.
    case 'declined':
    case 'none':
      return [
        {
          icon: 'person-add-outline',
          label: t('friends.add'),
          onPress: () =>
            callOperation('sendFriendRequest', { conversation_id: conversation.id }).catch(
              showError,
            ),
        },
      ];
  }
}
