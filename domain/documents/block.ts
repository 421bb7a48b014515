/** blocks/{blockerId}_{blockedId}. Only the blocker can read it. */
export interface Block {
  blocker_id: string;
  /** DELETED_USER_ID after the blocked member deletes their account. */
  blocked_id: string;
  /** The display name at the time of the block. Null for a deleted member. */
  blocked_name: string | null;
  /** The conversation from which the block was made. */
  conversation_id: string;
  /** The conversations that an unblock makes visible again. */
  hidden_conversation_ids: string[];
  created_at: number;
}
