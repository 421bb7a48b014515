import type { AgeGroup } from '../age';
import type { Intent, Interest, LanguagePair } from '../catalog';
import type { CalendarDate } from '../time';

export const REPORT_REASONS = [
  'harassment',
  'sexual_content',
  'spam',
  'underage',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** The only part of a user document that its owner can write. */
export interface UserPreferences {
  notify_messages: boolean;
  notify_matches: boolean;
  notify_friends: boolean;
  /** Controls typing indicators and read receipts, in both directions. */
  share_activity: boolean;
}

export const DEFAULT_PREFERENCES: UserPreferences = {
  notify_messages: true,
  notify_matches: true,
  notify_friends: true,
  share_activity: true,
};

/** users/{userId} */
export interface User {
  auth_subject: string;
  real_name: string;
  birthdate: CalendarDate;
  /** A label refreshed daily. Decisions call getAgeGroup on the birthdate. */
  age_group: AgeGroup;
  display_name: string;
  bio: string;
  intents: Intent[];
  interests: Interest[];
  languages: LanguagePair | null;
  /** The next step. Step one creates the document. */
  onboarding_step: 'public_details' | 'topics' | 'complete';
  role: 'member' | 'moderator';
  status: 'active' | 'suspended' | 'deleted';
  suspension: { source: 'automatic' | 'moderator'; reason: ReportReason } | null;
  /** A moderator's warning that the member has not acknowledged. */
  warning: { reason: ReportReason } | null;
  /** Conversations with members whom this user has blocked. */
  hidden_conversation_ids: string[];
  /** ISO 3166-1 region of the verified phone number, or null without one. */
  phone_region: string | null;
  preferences: UserPreferences;
  created_at: number;
}
