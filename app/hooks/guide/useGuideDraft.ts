import { getGuideConversationId } from '../../../domain/guide/conversation';
import { useSession } from '../../context/ServicesContext';
import { useStoreSelector } from '../../redux/hooks';
import { selectDraft, updateDraft } from '../../redux/slices/draftsSlice';
import { enqueueGuideMessage } from '../../services/guide/enqueueGuideMessage';

interface GuideDraft {
  text: string;
  changeText(text: string): void;
  sendText(): void;
}

export function useGuideDraft(): GuideDraft {
  const session = useSession();
  const conversationId = getGuideConversationId(session.userId);
  const { text } = useStoreSelector(state => selectDraft(state, conversationId));

  function changeText(nextText: string): void {
    session.store.dispatch(updateDraft({ conversationId, text: nextText }));
  }

  return {
    text,
    changeText,
    sendText() {
      enqueueGuideMessage(session, text);
      changeText('');
    },
  };
}
