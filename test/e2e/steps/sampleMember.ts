import { randomUUID } from 'node:crypto';
import { buildMediaKey } from '../../../domain/media';
import {
  createConversation,
  createFriendship,
  createMember,
  createMessage,
} from '../../support/factories';
import type { Backend } from '../support/backend';
import { expect } from '../support/fixtures';
import { buildStreak } from './friends';

/** Waits for the message's trigger, which would otherwise change the screens during a test. */
async function createProcessedMessage(...args: Parameters<typeof createMessage>) {
  const [server, conversationId] = args;
  const message = await createMessage(...args);
  const conversationRef = server.db.doc(`conversations/${conversationId}`);
  await expect
    .poll(async () => (await conversationRef.get()).get('last_message.id'))
    .toBe(message.id);
  return message;
}

/** Creates a member with a friend, a language partner who has asked to be friends, and a new match. */
export async function createSampleMember(server: Backend) {
  const [member, friend, learner, stranger] = await Promise.all([
    createMember(server, {
      display_name: 'Marisol',
      bio: 'Night owl, bread baker, always halfway through three books.',
      intents: ['company', 'shared_interest', 'language_practice'],
      interests: ['music', 'books', 'cooking', 'space'],
      languages: { native: 'es', learning: 'en' },
    }),
    createMember(server, {
      display_name: 'Tobias',
      bio: 'Amateur astronomer with a very small balcony.',
      interests: ['space', 'cooking', 'photography'],
    }),
    createMember(server, { display_name: 'Wren of the Windy Moors' }),
    createMember(server, { display_name: 'Anika', interests: ['music', 'space', 'dance'] }),
  ]);

  const practice = await createConversation(server, member, learner, {
    intent: 'language_practice',
  });
  const mistake = await createProcessedMessage(server, practice.id, learner.id, {
    body: 'Ayer yo fue al mercado',
  });
  await createProcessedMessage(server, practice.id, member.id, {
    body: 'Ayer yo fui al mercado',
    corrects_id: mistake.id,
  });
  await createProcessedMessage(server, practice.id, learner.id, {
    body: '¡Gracias! That one always gets me.',
  });
  await createFriendship(server, practice, { state: 'pending', requested_by: learner.id });

  const conversation = await createConversation(server, member, friend);
  await createFriendship(server, conversation, buildStreak(11, Date.now()));
  const question = await createProcessedMessage(server, conversation.id, friend.id, {
    body: 'Did you catch the meteor shower?',
  });
  await createProcessedMessage(server, conversation.id, member.id, {
    body: 'I counted fourteen before the clouds came in',
    reply_to_id: question.id,
  });
  const messageId = randomUUID();
  await createProcessedMessage(server, conversation.id, friend.id, {
    id: messageId,
    type: 'voice',
    body: '',
    media_key: buildMediaKey({
      senderId: friend.id,
      conversationId: conversation.id,
      kind: 'voice',
      messageId,
    }),
    duration_s: 24,
    waveform: '2469c85a7fdb6348ad95427ceb864732',
  });
  await createProcessedMessage(server, conversation.id, member.id, {
    body: 'Next time I am bringing a flask of tea ☕',
  });
  await createProcessedMessage(server, conversation.id, friend.id, {
    body: 'The next one is in April. Set an alarm!',
  });

  const newConversation = await createConversation(server, member, stranger, {
    intent: 'shared_interest',
  });
  return { member, friend, learner, stranger, conversation, newConversation };
}
