import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../../components/dialogs/MenuDialog';
import { showToast } from '../../../components/ToastHost';
import { useDialogs } from '../../../context/DialogContext';
import { useSession } from '../../../context/ServicesContext';
import type { ListedMessage } from '../../../hooks/conversations/useMessages';
import { updateDraft, type Draft } from '../../../redux/slices/draftsSlice';
import { discardEntry } from '../../../services/outbox/outboxActions';
import { useConversationScope } from '../ConversationContext';

/** Returns a function that shows the actions available for `message`. */
export function useMessageMenu(message: ListedMessage): () => void {
  const { t } = useTranslation();
  const session = useSession();
  const { showMenu } = useDialogs();
  const { id: conversationId, intent, isWritable } = useConversationScope();

  function changeDraft(changes: Partial<Draft>): void {
    session.store.dispatch(updateDraft({ conversationId, ...changes }));
  }

  function copyText(): void {
    session.ports.system.copyText(message.body);
    showToast({ title: t('message.copied') });
  }

  return () => {
    const { outboxEntry } = message;
    const isText = message.type === 'text';
    const actions: MenuAction[] = [];
    if (isWritable && !outboxEntry) {
      actions.push({
        icon: 'arrow-undo-outline',
        label: t('message.reply'),
        onPress: () => changeDraft({ replyToId: message.id, correction: null }),
      });
    }
    if (
      isWritable &&
      isText &&
      intent === 'language_practice' &&
      message.sender_id !== session.userId
    ) {
      actions.push({
        icon: 'create-outline',
        label: t('message.correct'),
        onPress: () => changeDraft({ correction: { messageId: message.id, text: message.body } }),
      });
    }
    if (isText) {
      actions.push({ icon: 'copy-outline', label: t('message.copy'), onPress: copyText });
    }
    if (outboxEntry && outboxEntry.status !== 'sending') {
      actions.push({
        icon: 'trash-outline',
        label: t('common.discard'),
        isDestructive: true,
        onPress: () => discardEntry(session, outboxEntry),
      });
    }
    if (actions.length > 0 && !message.deleted) {
      showMenu({ title: t('message.menu'), actions });
    }
  };
}
