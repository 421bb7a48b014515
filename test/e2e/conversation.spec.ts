import { createFriendship, createMessage, createPair } from '../support/factories';
import { pressDialogButton } from './steps/account';
import {
  getButton,
  getComposer,
  getConversationRow,
  getMessage,
  getMessages,
  openConversation,
  openConversationOnBothPhones,
  openMessageMenu,
  readStoredMessages,
  sendText,
} from './steps/conversation';
import { expect, test } from './support/fixtures';

test('emoji, right-to-left text, 4,000 characters and markup arrive exactly as typed', async ({
  server,
  openPhone,
}) => {
  const { member, partner } = await createPair(server);
  const [phone, partnerPhone] = await openConversationOnBothPhones(openPhone, member, partner);

  for (const body of [
    '👩🏽‍🚀 🇧🇩',
    'مرحبا بالعالم',
    '<script>alert(1)</script> {{name}} $t(tabs.Home)',
    '  two\n\nlines  ',
    `${'word '.repeat(799)}👨‍👩‍👧‍👦👨‍👩‍👧‍👦👨‍👩‍👧‍👦👨‍👩‍👧‍👦👨‍👩‍👧‍👦`,
  ]) {
    await sendText(phone, body);
    await expect
      .poll(() => getMessages(partnerPhone).locator('[dir=auto]').allTextContents())
      .toContain(body);
  }
});

test('a message over the limit is explained and kept', async ({ server, openPhone }) => {
  const { member, partner } = await createPair(server);
  const phone = await openPhone({ member });
  await openConversation(phone, partner);

  await getComposer(phone).fill('a'.repeat(4001));

  await expect(phone.page.getByText('A message can have up to 4,000 characters')).toBeVisible();
  await expect(getButton(phone, 'Send')).toBeDisabled();
  await expect(getComposer(phone)).toHaveValue('a'.repeat(4001));
});

test('the introduction card offers three openers, and a tap sends one', async ({
  server,
  openPhone,
}) => {
  const { member, partner } = await createPair(server, {
    memberOverrides: { interests: ['space'] },
  });
  const phone = await openPhone({ member });
  await openConversation(phone, partner);
  const openers = phone.page.getByRole('group', { name: 'Tap one to send it' }).getByRole('button');
  await expect(phone.page.getByText('You both wanted some company')).toBeVisible();
  await expect(openers).toHaveCount(3);

  await openers.first().click();

  await expect(getMessages(phone)).toContainText('trip to Mars');
});

test('a reply shows the quoted message', async ({ server, openPhone }) => {
  const { member, partner, conversation } = await createPair(server);
  await createMessage(server, conversation.id, partner.id, { body: 'Tea or coffee?' });
  const phone = await openPhone({ member });
  await openConversation(phone, partner);

  await openMessageMenu(phone, getMessage(phone, 'Tea or coffee?'));
  await pressDialogButton(phone, 'Reply');
  await sendText(phone, 'Tea');

  await expect(getMessage(phone, 'Tea').getByTestId('quote')).toContainText('Tea or coffee?');
});

test('Copy puts the message on the clipboard', async ({ server, openPhone }) => {
  const { member, partner, conversation } = await createPair(server);
  await createMessage(server, conversation.id, partner.id, { body: 'Copy me' });
  const phone = await openPhone({ member });
  await openConversation(phone, partner);

  await openMessageMenu(phone, getMessage(phone, 'Copy me'));
  await pressDialogButton(phone, 'Copy');

  await expect.poll(() => phone.readClipboard()).toBe('Copy me');
});

test('both members see what a correction changed, in a script without spaces', async ({
  server,
  openPhone,
}) => {
  const { member, partner, conversation } = await createPair(server, {
    conversationOverrides: { intent: 'language_practice' },
  });
  await createMessage(server, conversation.id, partner.id, { body: '私は猫を好きです' });
  const [phone, partnerPhone] = await openConversationOnBothPhones(openPhone, member, partner);

  await openMessageMenu(phone, getMessage(phone, '私は猫を好きです'));
  await pressDialogButton(phone, 'Correct');
  await sendText(phone, '私は猫が好きです');

  for (const { page } of [phone, partnerPhone]) {
    await expect(page.getByTestId('correction-removed')).toHaveText('を');
    await expect(page.getByTestId('correction-added')).toHaveText('が');
  }
});

test('a link becomes tappable only between friends', async ({ server, openPhone }) => {
  const { member, partner, conversation } = await createPair(server);
  await createMessage(server, conversation.id, partner.id, { body: 'See https://example.com/a' });
  const phone = await openPhone({ member });
  await openConversation(phone, partner);
  await expect(getMessages(phone)).toHaveCount(1);
  await expect(getMessages(phone).getByRole('link')).toHaveCount(0);

  await createFriendship(server, conversation);

  await expect(getMessages(phone).getByRole('link')).toHaveText('https://example.com/a');
});

test('an obscene message from a non-friend is covered until Show is pressed', async ({
  server,
  openPhone,
}) => {
  const { member, partner, conversation } = await createPair(server);
  await createMessage(server, conversation.id, partner.id, { body: 'fuck off' });
  const phone = await openPhone({ member });
  await expect(getConversationRow(phone, partner)).toContainText('This message may be offensive');
  await openConversation(phone, partner);
  await expect(getButton(phone, 'Show')).toBeVisible();
  await expect(phone.page.getByText('fuck off')).toBeHidden();

  await getButton(phone, 'Show').click();

  await expect(getMessage(phone, 'fuck off')).toBeVisible();
});

test('a teen is asked before sending contact details to a non-friend', async ({
  server,
  openPhone,
}) => {
  const { member, partner, conversation } = await createPair(server, {
    memberOverrides: { age: 15 },
  });
  const phone = await openPhone({ member });
  await openConversation(phone, partner);

  await sendText(phone, 'text me on 201 555 0123');
  await pressDialogButton(phone, 'Edit message');
  await expect(getComposer(phone)).toHaveValue('text me on 201 555 0123');
  await getButton(phone, 'Send').click();
  await pressDialogButton(phone, 'Send anyway');

  await expect(phone.page.getByRole('img', { name: 'Sent' })).toBeVisible();
  expect(await readStoredMessages(server, conversation.id)).toHaveLength(1);
});
