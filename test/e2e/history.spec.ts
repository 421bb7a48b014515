import { Timestamp } from 'firebase-admin/firestore';
import { DAY_MS } from '../../domain/time';
import { createMessage, createPair } from '../support/factories';
import { getButton, getMessage, openConversation } from './steps/conversation';
import type { Backend } from './support/backend';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

// One and a half pages.
const MESSAGE_COUNT = 45;

async function createLongConversation(server: Backend) {
  const pair = await createPair(server);
  for (let index = 1; index <= MESSAGE_COUNT; index += 1) {
    await createMessage(server, pair.conversation.id, pair.partner.id, {
      body: `Message ${index}`,
    });
  }
  return pair;
}

async function scrollToTop({ page }: Phone) {
  await page.getByTestId('message-list').hover();
  await page.mouse.wheel(0, -10_000);
}

test('loading an older page keeps the scroll position', async ({ server, openPhone }) => {
  const { member, partner } = await createLongConversation(server);
  const phone = await openPhone({ member });
  await openConversation(phone, partner);
  await expect(getMessage(phone, 'Message 45')).toBeInViewport();

  await scrollToTop(phone);

  await expect(getMessage(phone, 'Message 15')).toBeAttached();
  await expect(getMessage(phone, 'Message 18')).toBeInViewport();
  await expect(getMessage(phone, 'Message 11')).not.toBeInViewport();
});

test('a new message does not move a reader of older ones until they jump to it', async ({
  server,
  openPhone,
}) => {
  const { member, partner, conversation } = await createLongConversation(server);
  const phone = await openPhone({ member });
  await openConversation(phone, partner);
  await expect(async () => {
    await scrollToTop(phone);
    await expect(getMessage(phone, 'Message 1')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  const newest = await createMessage(server, conversation.id, partner.id, { body: 'Newest' });
  const readPositions = server.db.doc(`read_positions/${member.id}`);
  await expect
    .poll(async () => (await readPositions.get()).data()?.positions[conversation.id])
    .toBe(newest.created_at.toMillis());
  await expect(getMessage(phone, 'Message 1')).toBeInViewport();

  await getButton(phone, 'Jump to latest').click();
  await expect(getMessage(phone, 'Newest')).toBeInViewport();
});

test('a date line starts each day', async ({ server, openPhone }) => {
  const { member, partner, conversation } = await createPair(server);
  const firstDayMs = Date.parse('2026-03-04T12:00:00Z');
  for (const timeMs of [firstDayMs, firstDayMs + 1, firstDayMs + DAY_MS]) {
    await createMessage(server, conversation.id, partner.id, {
      created_at: Timestamp.fromMillis(timeMs),
    });
  }
  const phone = await openPhone({ member });

  await openConversation(phone, partner);

  await expect(phone.page.getByText('March 4, 2026')).toHaveCount(1);
  await expect(phone.page.getByText('March 5, 2026')).toHaveCount(1);
});
