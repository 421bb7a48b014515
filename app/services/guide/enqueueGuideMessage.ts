import { getGuideConversationId } from '../../../domain/guide/conversation';
import { enqueueMessage } from '../outbox/outboxActions';
import type { SessionContext } from '../serviceContext';

export function enqueueGuideMessage(session: SessionContext, body: string): void {
  enqueueMessage(session, getGuideConversationId(session.userId), {
    type: 'text',
    body,
    correctsId: null,
  });
}
