import { createMessage, createPair } from '../support/factories';
import { openTab } from './steps/account';
import {
  getButton,
  getComposer,
  getConversationRow,
  getMessage,
  openConversation,
  openConversationOnBothPhones,
  sendText,
} from './steps/conversation';
import { expect, test } from './support/fixtures';

test('unread badges show on the row and the tab until the conversation is opened', async ({
  server,
  openPhone,
}) => {
  const { member, partner, conversation } = await createPair(server);
  const phone = await openPhone({ member });
  await createMessage(server, conversation.id, partner.id);
  await createMessage(server, conversation.id, partner.id, { body: 'second' });
  await expect(getConversationRow(phone, partner)).toHaveAccessibleName(/2 unread messages/);
  await expect(phone.page.getByRole('tab', { name: 'Home, 2 new' })).toBeVisible();

  await openConversation(phone, partner);
  await expect(getMessage(phone, 'second')).toBeVisible();
  await getButton(phone, 'Back').click();

  await expect(getConversationRow(phone, partner)).not.toHaveAccessibleName(/unread/);
});

test('typing dots show while the partner types, and end with the message', async ({
  server,
  openPhone,
}) => {
  const { member, partner } = await createPair(server);
  const [phone, partnerPhone] = await openConversationOnBothPhones(openPhone, member, partner);
  const typingDots = partnerPhone.page.getByRole('img', {
    name: `${member.display_name} is typing`,
  });

  await getComposer(phone).fill('Hel');
  await expect(typingDots).toBeVisible();

  await sendText(phone, 'Hello');
  await expect(getMessage(partnerPhone, 'Hello')).toBeVisible();
  expect(await typingDots.count()).toBe(0);
});

test('a tick changes from sent to read when the partner opens the conversation', async ({
  server,
  openPhone,
}) => {
  const { member, partner } = await createPair(server);
  const [phone, partnerPhone] = await Promise.all([
    openPhone({ member }),
    openPhone({ member: partner }),
  ]);
  await openConversation(phone, partner);
  await sendText(phone, 'Hello');
  await expect(phone.page.getByRole('img', { name: 'Sent' })).toBeVisible();

  await openConversation(partnerPhone, member);

  await expect(phone.page.getByRole('img', { name: 'Read' })).toBeVisible();
});

test('with the setting off, neither typing nor reading is published', async ({
  server,
  openPhone,
}) => {
  const { member, partner, conversation } = await createPair(server);
  await createMessage(server, conversation.id, partner.id);
  const phone = await openPhone({ member });
  await openTab(phone, 'Me');
  const activitySwitch = phone.page.getByRole('switch', { name: 'Typing and read ticks' });
  await activitySwitch.click();
  await expect(activitySwitch).not.toBeChecked();
  await openTab(phone, 'Home');

  await openConversation(phone, partner);
  await sendText(phone, 'A reply');

  await expect(phone.page.getByRole('img', { name: 'Sent' })).toBeVisible();
  expect(
    (await server.db.doc(`conversations/${conversation.id}/activity/${member.id}`).get()).exists,
  ).toBe(false);
});
