import { useTranslation } from 'react-i18next';
import { getAgeGroup } from '../../../../domain/age';
import { containsContactDetails } from '../../../../domain/contactDetails';
import { useDialogs } from '../../../context/DialogContext';
import { useSession } from '../../../context/ServicesContext';
import { useUser } from '../../../hooks/account/useUser';
import { useTypingPublisher } from '../../../hooks/conversations/useActivity';
import { updateDraft, type Draft } from '../../../redux/slices/draftsSlice';
import { enqueueMessage } from '../../../services/outbox/outboxActions';
import { useConversationScope } from '../ConversationContext';

interface TextDraft {
  text: string;
  changeText(text: string): void;
  sendText(): void;
}

/** Edits and sends the correction in `draft` if there is one, and its text otherwise. */
export function useTextDraft(draft: Draft): TextDraft {
  const { t } = useTranslation();
  const session = useSession();
  const user = useUser();
  const { showConfirmation } = useDialogs();
  const { id: conversationId, isFriend, isWritable } = useConversationScope();
  const publishTyping = useTypingPublisher(
    conversationId,
    user.preferences.share_activity && isWritable,
  );
  const { correction } = draft;
  const text = correction?.text ?? draft.text;

  function changeDraft(changes: Partial<Draft>): void {
    session.store.dispatch(updateDraft({ conversationId, ...changes }));
  }

  function enqueueText(): void {
    enqueueMessage(
      session,
      conversationId,
      { type: 'text', body: text, correctsId: correction?.messageId ?? null },
      correction ? null : draft.replyToId,
    );
    changeDraft(correction ? { correction: null } : { text: '', replyToId: null });
  }

  return {
    text,
    changeText(nextText) {
      changeDraft(
        correction ? { correction: { ...correction, text: nextText } } : { text: nextText },
      );
      publishTyping();
    },
    sendText() {
      const isTeen = getAgeGroup(user.birthdate, session.ports.clock.now()) === 'teen';
      if (isTeen && !isFriend && containsContactDetails(text)) {
        showConfirmation({
          title: t('contactWarning.title'),
          message: t('contactWarning.message'),
          confirmLabel: t('contactWarning.sendAnyway'),
          cancelLabel: t('contactWarning.editMessage'),
          isDestructive: true,
          onConfirm: enqueueText,
        });
      } else {
        enqueueText();
      }
    },
  };
}
