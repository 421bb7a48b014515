import { DAY_MS, HOUR_MS } from '../../domain/time';
import { createFriendship, createMember, createPair } from '../support/factories';
import { openTab, pressDialogButton } from './steps/account';
import {
  getButton,
  getComposer,
  openConversation,
  openConversationOnBothPhones,
  sendText,
} from './steps/conversation';
import { buildStreak, getVisibleText, openContacts } from './steps/friends';
import type { Backend } from './support/backend';
import { expect, test, waitForPushRegistration } from './support/fixtures';

async function createIncomingRequest(server: Backend) {
  const pair = await createPair(server);
  await server.call(pair.partner.id, 'sendFriendRequest', {
    conversation_id: pair.conversation.id,
  });
  return pair;
}

async function createFriendsOnStreak(server: Backend) {
  const pair = await createPair(server);
  await createFriendship(server, pair.conversation, buildStreak(3, server.clock.now()));
  return pair;
}

test('the Friends tab starts empty', async ({ server, openPhone }) => {
  const phone = await openPhone({ member: await createMember(server) });

  await openTab(phone, 'Friends');

  await expect(phone.page.getByText('Friends you make appear here')).toBeVisible();
  expect(await phone.findAccessibilityViolations()).toEqual([]);
});

test('a request from the conversation menu is accepted on the Friends tab', async ({
  server,
  openPhone,
}) => {
  const { member, partner } = await createPair(server);
  const [phone, partnerPhone] = await Promise.all([
    openPhone({ member }),
    openPhone({ member: partner }),
  ]);

  await openConversation(phone, partner);
  await getButton(phone, 'Conversation options').click();
  await pressDialogButton(phone, 'Add friend');
  await expect(getVisibleText(phone, 'Friend request sent')).toBeVisible();
  await openTab(partnerPhone, 'Friends, 1 new');
  await getButton(partnerPhone, `Accept the request from ${member.display_name}`).click();

  await expect(getVisibleText(phone, "You're friends now")).toBeVisible();
  await expect(getButton(partnerPhone, `Options for ${member.display_name}`)).toBeVisible();
  expect(await partnerPhone.findAccessibilityViolations()).toEqual([]);
});

test('after a decline, the profile says when the member can ask again', async ({
  server,
  openPhone,
}) => {
  const { member, partner } = await createPair(server);
  const [phone, partnerPhone] = await Promise.all([
    openPhone({ member }),
    openPhone({ member: partner }),
  ]);

  await openConversation(phone, partner);
  await getButton(phone, partner.display_name).click();
  await getButton(phone, 'Add friend').click();
  await openConversation(partnerPhone, member);
  await getButton(partnerPhone, `Decline the request from ${member.display_name}`).click();

  await expect(getVisibleText(phone, 'You can ask again in 7 days.')).toBeVisible();
  await expect(getButton(phone, 'Add friend')).toBeHidden();
});

test("a request's notification opens the list of requests", async ({ server, openPhone }) => {
  const { member, partner, conversation } = await createPair(server);
  const phone = await openPhone({ member });
  await waitForPushRegistration(server, member.id);
  await openContacts(phone);
  await phone.setBackground(true);

  await server.call(partner.id, 'sendFriendRequest', { conversation_id: conversation.id });
  await phone.banners.filter({ hasText: partner.display_name }).click();

  await expect(getButton(phone, `Accept the request from ${partner.display_name}`)).toBeVisible();
});

test('offline, a request stays listed and can be accepted after reconnecting', async ({
  server,
  openPhone,
}) => {
  const { member, partner } = await createIncomingRequest(server);
  const phone = await openPhone({ member });
  const acceptButton = getButton(phone, `Accept the request from ${partner.display_name}`);
  await openTab(phone, 'Friends, 1 new');

  await phone.setOffline(true);
  await acceptButton.click();
  await getButton(phone, "You're offline").click();
  await phone.setOffline(false);
  await acceptButton.click();

  await expect(getButton(phone, `Options for ${partner.display_name}`)).toBeVisible();
});

test('unfriending removes the friend after a confirmation', async ({ server, openPhone }) => {
  const { member, partner } = await createFriendsOnStreak(server);
  const phone = await openPhone({ member });

  await openTab(phone, 'Friends');
  await getButton(phone, `Options for ${partner.display_name}`).click();
  await pressDialogButton(phone, 'Unfriend');
  await expect(phone.page.getByText(`Unfriend ${partner.display_name}?`)).toBeVisible();
  await pressDialogButton(phone, 'Unfriend');

  await expect(phone.page.getByText('Friends you make appear here')).toBeVisible();
});

test('check 7: a streak of 3 shows 4 after both friends send a message', async ({
  server,
  openPhone,
}) => {
  const { member, partner } = await createFriendsOnStreak(server);
  const [phone, partnerPhone] = await openConversationOnBothPhones(openPhone, member, partner);

  await sendText(phone, 'Morning');
  await expect(getVisibleText(phone, `Needs a message from ${partner.display_name}`)).toBeVisible();
  await expect(getVisibleText(partnerPhone, 'Needs your message by 11:59 PM')).toBeVisible();
  await expect(getVisibleText(phone, '3-day streak')).toBeVisible();
  await sendText(partnerPhone, 'Morning to you');

  await expect(getVisibleText(phone, '4-day streak')).toBeVisible();
  await expect(getVisibleText(partnerPhone, '4-day streak')).toBeVisible();
});

test('a streak on Home opens its conversation', async ({ server, openPhone }) => {
  const { member, partner } = await createFriendsOnStreak(server);
  const phone = await openPhone({ member });

  await phone.page.getByRole('button', { name: `3-day streak ${partner.display_name}` }).click();

  await expect(getComposer(phone)).toBeVisible();
});

test('a streak shows 0 on the day after a missed day', async ({ server, openPhone }) => {
  const phone = await openPhone({ member: (await createFriendsOnStreak(server)).member });
  await expect(phone.page.getByRole('button', { name: '3-day streak' })).toBeVisible();

  await phone.advanceClock(DAY_MS);

  await expect(phone.page.getByRole('button', { name: '0-day streak' })).toBeVisible();
});

test("a streak's deadline is shown in local time", async ({ server, openPhone }) => {
  const untilNextNoonMs = DAY_MS - (server.clock.now() % DAY_MS) + 12 * HOUR_MS;
  server.advanceClock(untilNextNoonMs);
  const { member, partner } = await createFriendsOnStreak(server);
  const phone = await openPhone({ member, timeZone: 'Asia/Kolkata' });

  await openConversation(phone, partner);

  await expect(
    getVisibleText(phone, 'Needs a message from you both by 5:29 AM tomorrow'),
  ).toBeVisible();
});
