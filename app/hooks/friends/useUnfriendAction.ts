import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../components/dialogs/MenuDialog';
import { useDialogs } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import type { Partner } from '../conversations/usePartner';

/** Ends the friendship with `partner` after a confirmation. */
export function useUnfriendAction({ id, name }: Partner): MenuAction {
  const { t } = useTranslation();
  const { callOperation } = useServices();
  const { showConfirmation } = useDialogs();
  return {
    icon: 'person-remove-outline',
    label: t('friends.unfriend'),
    onPress: () =>
      showConfirmation({
        title: t('friends.unfriendTitle', { name }),
        message: t('friends.unfriendMessage'),
        confirmLabel: t('friends.unfriend'),
        isDestructive: true,
        onConfirm: () => id !== null && callOperation('removeFriend', { user_id: id }),
      }),
  };
}
