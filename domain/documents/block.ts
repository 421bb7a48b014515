/** blocks/{blockerId}_{blockedId}. Only the blocker can read it. */
export interface Block {
  blocker_id: string;
  blocked_id: string;
  /** The display name at the time of the block, which is the one that the blocker recognises. */
  blocked_name: string;
  /** The conversation from which the block was made. */
  conversation_id: string;
  created_at: number;
}
