import { createConversation, createMember, createMessage, createPair } from '../support/factories';
import { openTab, pressDialogButton, signIn } from './steps/account';
import {
  getButton,
  getComposer,
  getConversationRow,
  getMessage,
  getMessages,
  openConversation,
  readStoredMessages,
  sendText,
} from './steps/conversation';
import { expect, test, waitForPushRegistration } from './support/fixtures';
import type { Phone } from './support/phone';

function readDeviceStorage({ page }: Phone) {
  return page.evaluate(() => JSON.stringify({ ...window.localStorage }));
}

test('messages queued offline survive a restart and arrive once, in order', async ({
  server,
  openPhone,
}) => {
  const { member, partner, conversation } = await createPair(server);
  const phone = await openPhone({ member });
  await openConversation(phone, partner);
  await phone.setOffline(true);
  const bodies = ['one', 'two', 'three'];
  for (const body of bodies) {
    await sendText(phone, body);
    await expect(getMessage(phone, body)).toContainText('sending');
  }

  await phone.restartApp({ isOnline: true });

  await openConversation(phone, partner);
  await expect(phone.page.getByRole('img', { name: 'Sent' })).toHaveCount(3);
  expect((await readStoredMessages(server, conversation.id)).map(({ body }) => body)).toEqual(
    bodies,
  );
});

test('a write whose acknowledgement is lost becomes one sent message', async ({
  server,
  openPhone,
}) => {
  const { member, partner, conversation } = await createPair(server);
  const phone = await openPhone({ member });
  await openConversation(phone, partner);
  await phone.dropWriteAcknowledgements();
  await sendText(phone, 'only once');
  await expect.poll(() => readStoredMessages(server, conversation.id)).toHaveLength(1);
  await expect(getMessage(phone, 'only once')).toContainText('sending');

  await phone.restartApp();

  await openConversation(phone, partner);
  await expect(getMessage(phone, 'only once').getByRole('img', { name: 'Sent' })).toBeVisible();
  expect(await readStoredMessages(server, conversation.id)).toHaveLength(1);
});

test('a refused message shows "Can\'t send" and holds up nothing else', async ({
  server,
  openPhone,
}) => {
  const { member, partner, conversation } = await createPair(server);
  const other = await createMember(server);
  await createConversation(server, member, other);
  const phone = await openPhone({ member });
  await openConversation(phone, partner);
  await phone.setOffline(true);
  await sendText(phone, 'too late');
  await server.call(partner.id, 'endConversation', { conversation_id: conversation.id });

  await phone.setOffline(false);

  await expect(getButton(phone, "Can't send")).toBeVisible();
  await getButton(phone, 'Back').click();
  await openConversation(phone, other);
  await sendText(phone, 'still works');
  await expect(getMessage(phone, 'still works').getByRole('img', { name: 'Sent' })).toBeVisible();
});

test('a draft survives a restart', async ({ server, openPhone }) => {
  const { member, partner } = await createPair(server);
  const phone = await openPhone({ member });
  await openConversation(phone, partner);
  await getComposer(phone).fill('half a thought');

  await phone.restartApp();

  await expect(getConversationRow(phone, partner)).toContainText('Draft: half a thought');
  await openConversation(phone, partner);
  await expect(getComposer(phone)).toHaveValue('half a thought');
});

test('a cold start offline shows the messages of a conversation that was never opened', async ({
  server,
  openPhone,
}) => {
  const { member, partner, conversation } = await createPair(server);
  await createMessage(server, conversation.id, partner.id, { body: 'earlier' });
  await createMessage(server, conversation.id, partner.id, { body: 'latest' });
  const phone = await openPhone({ member });
  await expect.poll(() => readDeviceStorage(phone)).toContain('hasOlder');

  await phone.restartApp({ isOnline: false });

  await openConversation(phone, partner);
  await expect(getMessages(phone)).toHaveCount(2);
});

test('a message that arrives in the background is there on return', async ({
  server,
  openPhone,
}) => {
  const { member, partner, conversation } = await createPair(server);
  const phone = await openPhone({ member });
  await openConversation(phone, partner);
  await phone.setBackground(true);

  await createMessage(server, conversation.id, partner.id, { body: 'while you were away' });
  await phone.setBackground(false);

  await expect(getMessage(phone, 'while you were away')).toBeVisible();
});

test('after an offline sign-out the next member sees nothing of the first', async ({
  server,
  openPhone,
}) => {
  const { member, partner, conversation } = await createPair(server);
  const next = await createPair(server);
  const phone = await openPhone({ member });
  await waitForPushRegistration(server, member.id);
  await openConversation(phone, partner);
  await getComposer(phone).fill('private draft');
  await getButton(phone, 'Back').click();
  await createMessage(server, conversation.id, partner.id);
  await expect.poll(() => phone.readNotifications()).toHaveLength(1);
  await phone.setOffline(true);

  await openTab(phone, 'Me');
  await getButton(phone, 'Sign out').click();
  await pressDialogButton(phone, 'Sign out');
  await expect(getButton(phone, 'Sign in with e-mail')).toBeVisible();
  await phone.setOffline(false);
  await createMessage(server, conversation.id, partner.id);
  await signIn(phone, server, next.member.email);
  await waitForPushRegistration(server, next.member.id);
  await createMessage(server, next.conversation.id, next.partner.id);

  await expect
    .poll(() => phone.readNotifications())
    .toMatchObject([{ title: next.partner.display_name }]);
  await expect(getConversationRow(phone, partner)).toBeHidden();
  expect(await readDeviceStorage(phone)).not.toMatch(
    new RegExp(`${member.id}|${partner.display_name}|private draft`),
  );
});

test('signing out names the messages that are still queued', async ({ server, openPhone }) => {
  const { member, partner } = await createPair(server);
  const phone = await openPhone({ member });
  await openConversation(phone, partner);
  await phone.setOffline(true);
  await sendText(phone, 'queued');
  await getButton(phone, 'Back').click();

  await openTab(phone, 'Me');
  await getButton(phone, 'Sign out').click();

  await expect(phone.page.getByRole('dialog')).toContainText("1 message hasn't been sent yet");
});
