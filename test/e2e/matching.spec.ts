import { SEARCH_TTL_MS } from '../../domain/limits';
import { createMember, createPair } from '../support/factories';
import {
  completeOnboarding,
  generateDisplayName,
  generateEmail,
  openTab,
  pressDialogButton,
  signIn,
} from './steps/account';
import { getButton, getMessage, openConversation, sendText } from './steps/conversation';
import type { Backend } from './support/backend';
import { expect, test, waitForPushRegistration } from './support/fixtures';

function waitForSearchState(server: Backend, userId: string, state: string) {
  return expect
    .poll(async () => (await server.db.doc(`match_requests/${userId}`).get()).get('state'))
    .toBe(state);
}

test('two new people go from Welcome to exchanging messages', async ({ server, openPhone }) => {
  const [first, second] = await Promise.all([openPhone(), openPhone()]);
  for (const phone of [first, second]) {
    await signIn(phone, server, generateEmail());
    await completeOnboarding(phone, generateDisplayName());
    await getButton(phone, 'Find someone').click();
  }

  await sendText(first, 'Hello from the first');
  await sendText(second, 'Hello from the second');

  await expect(getMessage(second, 'Hello from the first')).toBeVisible();
  await expect(getMessage(first, 'Hello from the second')).toBeVisible();
});

test('check 3: two teens with the same intent are taken to one new conversation', async ({
  server,
  openPhone,
}) => {
  const teens = await Promise.all([
    createMember(server, { age: 14 }),
    createMember(server, { age: 17 }),
  ]);
  const phones = await Promise.all(teens.map(member => openPhone({ member })));

  await Promise.all(phones.map(phone => getButton(phone, 'Find someone').click()));

  await expect(getButton(phones[0], teens[1].display_name)).toBeVisible();
  await expect(getButton(phones[1], teens[0].display_name)).toBeVisible();
  const { docs } = await server.db
    .collection('conversations')
    .where('member_ids', 'array-contains', teens[0].id)
    .get();
  expect(docs.map(conversation => conversation.get('kind'))).toEqual(['human']);
});

test('Cancel ends a search, even before the server has stored it', async ({
  server,
  openPhone,
}) => {
  const member = await createMember(server);
  const phone = await openPhone({ member });

  await getButton(phone, 'Find someone').click();
  await getButton(phone, 'Cancel').click();

  await expect(getButton(phone, 'Find someone')).toBeVisible();
  await waitForSearchState(server, member.id, 'cancelled');
});

test('Home shows a running search after a restart', async ({ server, openPhone }) => {
  const member = await createMember(server);
  const phone = await openPhone({ member });
  await getButton(phone, 'Find someone').click();
  await waitForSearchState(server, member.id, 'searching');

  await phone.restartApp();
  await getButton(phone, 'View search').click();

  await expect(phone.page.getByRole('timer')).toBeVisible();
});

test('an expired search is explained and can be started again', async ({
  server,
  openPhone,
  advanceClocks,
}) => {
  const member = await createMember(server);
  const phone = await openPhone({ member });
  await getButton(phone, 'Find someone').click();
  await waitForSearchState(server, member.id, 'searching');

  await advanceClocks(SEARCH_TTL_MS);
  await expect(phone.page.getByText('Nobody came by this time')).toBeVisible();
  await getButton(phone, 'Search again').click();

  await expect(phone.page.getByRole('timer')).toHaveText(/^0:(?!00)\d\d$/);
});

test('a second search does not reopen the previous match', async ({ server, openPhone }) => {
  const [member, other] = await Promise.all([createMember(server), createMember(server)]);
  await Promise.all(
    [member, other].map(({ id }) => server.call(id, 'startSearch', { intent: 'company' })),
  );
  const phone = await openPhone({ member });

  await getButton(phone, 'Find someone').click();

  await waitForSearchState(server, member.id, 'searching');
  await expect(phone.page.getByRole('timer')).toBeVisible();
});

test('a match made on another screen is offered in a toast', async ({ server, openPhone }) => {
  const [member, other] = await Promise.all([createMember(server), createMember(server)]);
  await server.call(member.id, 'startSearch', { intent: 'company' });
  const phone = await openPhone({ member });
  await expect(getButton(phone, 'View search')).toBeVisible();
  await openTab(phone, 'Me');

  await server.call(other.id, 'startSearch', { intent: 'company' });
  await phone.page.getByRole('button', { name: /^We found someone/ }).click();

  await expect(getButton(phone, other.display_name)).toBeVisible();
});

test('a match made while the app is closed arrives as a notification', async ({
  server,
  openPhone,
}) => {
  const [member, other] = await Promise.all([createMember(server), createMember(server)]);
  await server.call(member.id, 'startSearch', { intent: 'company' });
  const phone = await openPhone({ member });
  await waitForPushRegistration(server, member.id);
  await phone.closeApp();

  await server.call(other.id, 'startSearch', { intent: 'company' });
  await phone.banners.filter({ hasText: 'We found someone' }).click();

  await expect(getButton(phone, other.display_name)).toBeVisible();
});

test('searching offline says "You\'re offline"', async ({ server, openPhone }) => {
  const phone = await openPhone({ member: await createMember(server) });
  await expect(getButton(phone, 'Find someone')).toBeEnabled();
  await phone.setOffline(true);

  await getButton(phone, 'Find someone').click();

  await expect(getButton(phone, "You're offline")).toBeVisible();
  await expect(phone.page.getByRole('timer')).toBeHidden();
});

test('an ended conversation stays readable for both members', async ({ server, openPhone }) => {
  const { member, partner } = await createPair(server);
  const phone = await openPhone({ member });
  await openConversation(phone, partner);
  await sendText(phone, 'Goodbye');
  await expect(phone.page.getByRole('img', { name: 'Sent' })).toBeVisible();

  await getButton(phone, 'Conversation options').click();
  await pressDialogButton(phone, 'End conversation');
  await pressDialogButton(phone, 'End conversation');
  await expect(phone.page.getByRole('dialog')).toBeHidden();

  const partnerPhone = await openPhone({ member: partner });
  await openConversation(partnerPhone, member);
  await expect(getMessage(partnerPhone, 'Goodbye')).toBeVisible();
  await expect(partnerPhone.page.getByRole('textbox')).toBeHidden();
  await expect(getMessage(phone, 'Goodbye')).toBeVisible();
});
