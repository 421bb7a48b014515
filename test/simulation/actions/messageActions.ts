import { randomUUID } from 'node:crypto';
import type { OutboxEntry } from '../../../app/redux/slices/outboxSlice';
import { discardEntry, retryEntry } from '../../../app/services/outbox/outboxActions';
import { WAVEFORM_BAR_COUNT } from '../../../domain/limits';
import { getStreakSide } from '../../../domain/streak';
import { toUtcDate, waitForDelay } from '../../../domain/time';
import {
  defineAction,
  listConversationIds,
  listFriendConversationIds,
  type ActionContext,
} from './action';

const MAX_BURST_SIZE = 3;
const LEAVE_DELAY_MS = 200;

/** A file that holds only its format's signature, which is all that the server inspects. */
function buildFile(mimeType: string, signature: string) {
  const bytes = Buffer.from(signature.padEnd(64, '\0'), 'latin1');
  const uri = `data:${mimeType};base64,${bytes.toString('base64')}`;
  return { uri, mimeType, sizeBytes: bytes.length };
}

const PHOTO_FILE = buildFile('image/jpeg', '\xff\xd8\xff\xe0');
const VOICE_FILE = buildFile('audio/mp4', '\0\0\0\x1cftypM4A ');

function sendTexts({ member, random }: ActionContext, conversationId: string) {
  const burstSize = 1 + random.drawIndex(MAX_BURST_SIZE);
  for (let index = 0; index < burstSize; index += 1) {
    member.sendMessage(conversationId, { type: 'text', body: randomUUID(), correctsId: null });
  }
}

function sendVoiceNote({ member }: ActionContext, conversationId: string) {
  const waveform = '7'.repeat(WAVEFORM_BAR_COUNT);
  member.sendMessage(conversationId, { type: 'voice', file: VOICE_FILE, durationS: 5, waveform });
}

function sendPhoto({ member }: ActionContext, conversationId: string) {
  member.sendMessage(conversationId, { type: 'photo', file: PHOTO_FILE });
}

/** The conversations whose streak still needs a message from the member today. */
function listStreakConversationIds({ simulation, member }: ActionContext) {
  const today = toUtcDate(simulation.clock.now());
  return member
    .listFriendships('accepted')
    .filter(
      friendship => friendship.day_flags[getStreakSide(friendship, member.account.id)] !== today,
    )
    .map(friendship => friendship.conversation_id);
}

function listEntries({ member }: ActionContext, statuses: OutboxEntry['status'][]) {
  return member.app.store.getState().outbox.filter(entry => statuses.includes(entry.status));
}

export const messageActions = {
  sendText: defineAction({
    weight: 8,
    worksOffline: true,
    listTargets: listConversationIds,
    performAction: sendTexts,
  }),
  sendTextForStreak: defineAction({
    weight: 30,
    worksOffline: true,
    listTargets: listStreakConversationIds,
    performAction: sendTexts,
  }),
  sendReply: defineAction({
    weight: 16,
    worksOffline: true,
    listTargets: ({ member }) =>
      member
        .listConversations()
        .filter(({ last_message }) => last_message && last_message.sender_id !== member.account.id)
        .slice(0, 1),
    performAction(context, conversation) {
      context.member.openConversation(conversation);
      sendTexts(context, conversation.id);
    },
  }),
  sendTextAndLeave: defineAction({
    weight: 8,
    worksOffline: true,
    listTargets: ({ member }) => (member.visibleConversation ? [member.visibleConversation] : []),
    async performAction(context, conversation) {
      sendTexts(context, conversation.id);
      await waitForDelay(context.simulation.clock, context.random.drawExponential(LEAVE_DELAY_MS));
      context.member.leaveConversation();
    },
  }),
  sendVoiceNote: defineAction({
    weight: 6,
    worksOffline: true,
    listTargets: listConversationIds,
    performAction: sendVoiceNote,
  }),
  sendPhotoToAnyone: defineAction({
    weight: 2,
    worksOffline: true,
    listTargets: listConversationIds,
    performAction: sendPhoto,
  }),
  sendPhotoToFriend: defineAction({
    weight: 8,
    worksOffline: true,
    listTargets: listFriendConversationIds,
    performAction: sendPhoto,
  }),
  retryUpload: defineAction({
    weight: 20,
    listTargets: context => listEntries(context, ['upload_failed']),
    performAction: ({ member }, entry) => retryEntry(member.app.session, entry),
  }),
  discardMessage: defineAction({
    weight: 2,
    worksOffline: true,
    listTargets: context => listEntries(context, ['upload_failed', 'refused']),
    performAction({ member }, entry) {
      member.sentMessages.find(({ id }) => id === entry.id)!.isDiscarded = true;
      discardEntry(member.app.session, entry);
    },
  }),
  endConversation: defineAction({
    weight: 1,
    listTargets: listConversationIds,
    performAction: ({ member }, conversation_id) =>
      member.app.callOperation('endConversation', { conversation_id }),
  }),
};
