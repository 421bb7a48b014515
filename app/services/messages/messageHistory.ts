import type { Message } from '../../../domain/documents/message';
import type { WithId } from '../../../domain/documents/withId';

export const MESSAGE_PAGE_SIZE = 30;

export interface HistoryMessage extends WithId<Message> {
  /** The server has not confirmed this device's write. It can fail, and `created_at` is an estimate. */
  isPending?: boolean;
}

/** A run of consecutive messages, oldest first, that ends with the newest. */
export interface MessageHistory {
  messages: HistoryMessage[];
  hasOlder: boolean;
}

/**
 * Joins the newest page to the older messages in `history`. If the two do not overlap, messages are
 * missing between them, so the older ones are dropped and paging loads them again.
 */
export function mergeNewestPage(
  history: MessageHistory | undefined,
  page: WithId<Message>[],
): MessageHistory {
  // A pending message proves no overlap, because others can be stored before it.
  const overlapIndex =
    history?.messages.findIndex(message => message.id === page[0]?.id && !message.isPending) ?? -1;
  if (!history || overlapIndex === -1 || page.length < MESSAGE_PAGE_SIZE) {
    return { messages: page, hasOlder: page.length === MESSAGE_PAGE_SIZE };
  }
  return {
    messages: [...history.messages.slice(0, overlapIndex), ...page],
    hasOlder: history.hasOlder,
  };
}

/** Ignores `page` if `history` no longer starts at the message that the page was loaded before. */
export function prependOlderPage(
  history: MessageHistory,
  page: WithId<Message>[],
  cursorId: string,
): MessageHistory {
  if (history.messages[0]?.id !== cursorId) {
    return history;
  }
  return { messages: [...page, ...history.messages], hasOlder: page.length === MESSAGE_PAGE_SIZE };
}
