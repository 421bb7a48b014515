import { getGuideConversationId } from '../../../domain/guide/conversation';
import { getConversations } from '../core/collections';
import type { ServerContext } from '../core/context';
import { getUsageRef } from './usageStore';

/** Deletes the member's AI conversation, its messages and the usage document. Idempotent. */
export async function deleteGuideData(context: ServerContext, userId: string): Promise<void> {
  // Every exchange updates the usage document, so a reply in progress cannot commit after this.
  await getUsageRef(context, userId).delete();
  await context.db.recursiveDelete(getConversations(context).doc(getGuideConversationId(userId)));
}
