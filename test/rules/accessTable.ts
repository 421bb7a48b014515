import { serverTimestamp, where, type QueryConstraint } from 'firebase/firestore';
import { DEFAULT_PREFERENCES } from '../../domain/documents/user';
import { buildTextMessage } from '../support/clientMessages';
import { buildDevice, buildSignal } from './support';

const OWNER_ID = 'owner';
const PARTNER_ID = 'partner';

/** The last three have the owner's id, so only their status or sign-in method can deny them. */
export const ACTORS = {
  owner: { userId: OWNER_ID },
  'other member': { userId: PARTNER_ID },
  outsider: { userId: 'outsider' },
  moderator: { userId: 'moderator', role: 'moderator' },
  'signed out': { userId: null },
  'suspended owner': { userId: OWNER_ID, status: 'suspended' },
  'password user': { userId: OWNER_ID, provider: 'password' },
  'anonymous user': { userId: OWNER_ID, provider: 'anonymous' },
} as const;

export type ActorName = keyof typeof ACTORS;
export type Action = 'get' | 'list' | 'listAll' | 'create' | 'update' | 'delete';

export interface AccessRow {
  path: string;
  /** A valid document, so that a write can be denied only for who makes it. */
  data: Record<string, unknown>;
  /** The fields of a valid update. The default is `data`. */
  changes?: Record<string, unknown>;
  /** Restricts "list" to the owner's documents. "listAll" has no filter. */
  filter?: QueryConstraint;
  /** Every action and actor that is not listed is denied. */
  allowed: Partial<Record<Action, ActorName[]>>;
}

const OWNER: ActorName[] = ['owner'];
const OWNER_OF_ANY_STATUS: ActorName[] = ['owner', 'suspended owner'];
const BOTH_MEMBERS: ActorName[] = ['owner', 'other member'];
const ACTIVE_MEMBERS: ActorName[] = [...BOTH_MEMBERS, 'outsider', 'moderator'];

const OWNED_DOCUMENT = { data: { user_id: OWNER_ID }, filter: where('user_id', '==', OWNER_ID) };
const SHARED_DOCUMENT = {
  filter: where('member_ids', 'array-contains', OWNER_ID),
  allowed: { get: BOTH_MEMBERS, list: OWNER },
};
const MEMBER_IDS = [OWNER_ID, PARTNER_ID];

const SERVER_ONLY_COLLECTIONS = [
  'call_locks',
  'contact_matches',
  'deleted_accounts',
  'display_names',
  'former_members',
  'identities',
  'match_leases',
  'moderation_cases',
  'moderation_log',
  'news_feeds',
  'rate_limits',
  'reports',
  'reports/report/evidence',
  'verification_codes',
];

function allowReading(actors: ActorName[]) {
  return { get: actors, list: actors, listAll: actors };
}

export const ACCESS_TABLE: AccessRow[] = [
  {
    path: `users/${OWNER_ID}`,
    data: {
      auth_subject: OWNER_ID,
      role: 'member',
      status: 'active',
      preferences: DEFAULT_PREFERENCES,
    },
    changes: { 'preferences.notify_messages': false },
    filter: where('auth_subject', '==', OWNER_ID),
    allowed: { get: OWNER_OF_ANY_STATUS, update: OWNER },
  },
  {
    path: `read_positions/${OWNER_ID}`,
    data: { positions: { conversation: 1 } },
    allowed: { get: OWNER_OF_ANY_STATUS, create: OWNER, update: OWNER },
  },
  {
    ...OWNED_DOCUMENT,
    path: `devices/${OWNER_ID}_installation`,
    data: buildDevice(OWNER_ID),
    allowed: {
      get: OWNER_OF_ANY_STATUS,
      create: OWNER,
      update: OWNER,
      delete: OWNER_OF_ANY_STATUS,
    },
  },
  { ...OWNED_DOCUMENT, path: `match_requests/${OWNER_ID}`, allowed: { get: OWNER_OF_ANY_STATUS } },
  { ...OWNED_DOCUMENT, path: `guide_usage/${OWNER_ID}`, allowed: { get: OWNER_OF_ANY_STATUS } },
  {
    path: `blocks/${OWNER_ID}_${PARTNER_ID}`,
    data: { blocker_id: OWNER_ID, blocked_id: PARTNER_ID },
    filter: where('blocker_id', '==', OWNER_ID),
    allowed: { get: OWNER_OF_ANY_STATUS, list: OWNER_OF_ANY_STATUS },
  },
  {
    ...SHARED_DOCUMENT,
    path: `friendships/${OWNER_ID}_${PARTNER_ID}`,
    data: { member_ids: MEMBER_IDS, state: 'accepted' },
  },
  {
    ...SHARED_DOCUMENT,
    path: 'conversations/conversation',
    data: { member_ids: MEMBER_IDS, kind: 'human', accepted: true, closed_at: null },
  },
  {
    path: 'conversations/conversation/messages/message',
    data: buildTextMessage('conversation', OWNER_ID),
    allowed: { ...allowReading(BOTH_MEMBERS), create: OWNER },
  },
  {
    path: `conversations/conversation/activity/${OWNER_ID}`,
    data: { typing_at: serverTimestamp() },
    allowed: { get: BOTH_MEMBERS, create: OWNER, update: OWNER },
  },
  { ...SHARED_DOCUMENT, path: 'calls/call', data: { member_ids: MEMBER_IDS, state: 'active' } },
  {
    path: 'calls/call/signals/signal',
    data: buildSignal(OWNER_ID),
    allowed: { ...allowReading(BOTH_MEMBERS), create: OWNER },
  },
  { path: 'news_items/item', data: { title: 'Headline' }, allowed: allowReading(ACTIVE_MEMBERS) },
  { path: 'news_sections/general', data: { items: [] }, allowed: allowReading(ACTIVE_MEMBERS) },
  ...SERVER_ONLY_COLLECTIONS.map(name => ({
    ...OWNED_DOCUMENT,
    path: `${name}/${OWNER_ID}`,
    allowed: {},
  })),
];
