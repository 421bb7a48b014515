import { createConversation, createMember, createMessage, createPair } from '../support/factories';
import { openTab } from './steps/account';
import { getMessage, openConversation } from './steps/conversation';
import { expect, test, waitForPushRegistration } from './support/fixtures';

test('a notification opens its conversation from a cold start', async ({ server, openPhone }) => {
  const { member, partner, conversation } = await createPair(server);
  const phone = await openPhone({ member });
  await waitForPushRegistration(server, member.id);
  await phone.closeApp();

  await createMessage(server, conversation.id, partner.id, { body: 'Are you there?' });
  await phone.banners.filter({ hasText: partner.display_name }).click();

  await expect(getMessage(phone, 'Are you there?')).toBeVisible();
});

test('the conversation on screen gets no notification, but another one does', async ({
  server,
  openPhone,
}) => {
  const { member, partner, conversation } = await createPair(server);
  const other = await createMember(server);
  const otherConversation = await createConversation(server, member, other);
  const phone = await openPhone({ member });
  await waitForPushRegistration(server, member.id);
  await openConversation(phone, partner);

  await createMessage(server, conversation.id, partner.id);
  await expect
    .poll(async () =>
      (await server.db.doc(`conversations/${conversation.id}`).get()).get('last_message'),
    )
    .not.toBeNull();
  await createMessage(server, otherConversation.id, other.id);

  await expect.poll(() => phone.readNotifications()).toMatchObject([{ title: other.display_name }]);
});

test('a notification toggle is saved for the server to read', async ({ server, openPhone }) => {
  const member = await createMember(server);
  const phone = await openPhone({ member });
  await openTab(phone, 'Me');

  await phone.page.getByRole('switch', { name: 'Messages' }).click();

  await expect
    .poll(async () =>
      (await server.db.doc(`users/${member.id}`).get()).get('preferences.notify_messages'),
    )
    .toBe(false);
});
