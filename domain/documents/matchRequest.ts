import type { AgeGroup } from '../age';
import type { Intent, Interest } from '../catalog';

/** match_requests/{userId} */
export interface MatchRequest {
  user_id: string;
  intent: Intent;
  age_group: AgeGroup;
  interests: Interest[];
  state: 'searching' | 'matched' | 'cancelled' | 'expired';
  matched_conversation_id: string | null;
  created_at: number;
  /** A request past this time is expired, whether or not the sweep has updated `state`. */
  expires_at: number;
}
