import { useTranslation } from 'react-i18next';
import type { MessagePreview } from '../../../domain/documents/conversation';
import { containsObscenity } from '../../../domain/obscenity';
import { useSession } from '../../context/ServicesContext';

/** True if the message's text stays hidden until the member chooses to see it. */
export function shouldCoverMessage(
  message: MessagePreview,
  userId: string,
  isFromFriend: boolean,
): boolean {
  return message.sender_id !== userId && !isFromFriend && containsObscenity(message.body);
}

/** One line that describes `message` in a list row or a quote. */
export function useMessageSummary(
  message: MessagePreview | null | undefined,
  isFriend: boolean,
): string | null {
  const { t } = useTranslation();
  const { userId } = useSession();
  if (!message) {
    return null;
  }
  if (message.deleted) {
    return t('message.removed');
  }
  if (message.event) {
    return t(`systemEvents.${message.event}`);
  }
  if (message.type === 'voice' || message.type === 'photo') {
    return t(`message.kinds.${message.type}`);
  }
  return shouldCoverMessage(message, userId, isFriend) ? t('message.covered') : message.body;
}
