import { createMessage, createPair } from '../support/factories';
import { listReportsBy, requestDeletion } from '../support/safety';
import { openTab, pressDialogButton } from './steps/account';
import {
  getButton,
  getConversationRow,
  getMessage,
  openConversation,
  readStoredMessages,
  sendText,
} from './steps/conversation';
import { getReportNote, openReportSheet, openSetting, sendReport } from './steps/safety';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

test('check 9: a block hides the conversation, and the next message shows "Can\'t send"', async ({
  server,
  openPhone,
}) => {
  const { member, partner, conversation } = await createPair(server);
  const [phone, partnerPhone] = await Promise.all([
    openPhone({ member }),
    openPhone({ member: partner }),
  ]);
  await openConversation(partnerPhone, member);
  await openConversation(phone, partner);

  await getButton(phone, partner.display_name).click();
  await getButton(phone, 'Block').click();
  await pressDialogButton(phone, 'Block');

  await expect(phone.page.getByText('No conversations yet — find someone')).toBeVisible();
  await sendText(partnerPhone, 'Are you there?');
  await expect(partnerPhone.page.getByText("Can't send").filter({ visible: true })).toBeVisible();
  expect(await readStoredMessages(server, conversation.id)).toEqual([]);
});

test('Unblock restores the history, read-only', async ({ server, openPhone }) => {
  const { member, partner, conversation } = await createPair(server);
  await createMessage(server, conversation.id, partner.id, { body: 'Old message' });
  await server.call(member.id, 'blockMember', { conversation_id: conversation.id });
  const phone = await openPhone({ member });
  await openSetting(phone, 'Blocked people');

  await getButton(phone, `Unblock ${partner.display_name}`).click();
  await pressDialogButton(phone, 'Unblock');

  await expect(phone.page.getByText("You haven't blocked anyone")).toBeVisible();
  await getButton(phone, 'Back').click();
  await openTab(phone, 'Home');
  await openConversation(phone, partner);
  await expect(getMessage(phone, 'Old message')).toBeVisible();
  await expect(getButton(phone, 'Record a voice note')).toBeHidden();
});

test('a member who blocked first can be reported from the menu', async ({ server, openPhone }) => {
  const { member, partner, conversation } = await createPair(server);
  await server.call(partner.id, 'blockMember', { conversation_id: conversation.id });
  const phone = await openPhone({ member });
  await openConversation(phone, partner);

  await openReportSheet(phone);
  await sendReport(phone, 'Harassment');

  await expect(getButton(phone, 'Find someone')).toBeVisible();
  await expect(getConversationRow(phone, partner)).toBeHidden();
  expect(await listReportsBy(server, member.id)).toMatchObject([
    { reported_id: partner.id, reason: 'harassment' },
  ]);
});

test('a deleted member can be reported from the blocked list', async ({ server, openPhone }) => {
  const { member, partner, conversation } = await createPair(server);
  await server.call(member.id, 'blockMember', { conversation_id: conversation.id });
  await requestDeletion(server, partner.id);
  await server.runSweep('purgeDeletedAccounts');
  const phone = await openPhone({ member });
  await openSetting(phone, 'Blocked people');

  await getButton(phone, 'Report Deleted user').click();
  await sendReport(phone, 'Spam');

  expect(await listReportsBy(server, member.id)).toMatchObject([
    { reported_id: partner.id, reason: 'spam' },
  ]);
});

test.describe('the Report sheet', () => {
  let phone: Phone;

  test.beforeEach(async ({ server, openPhone }) => {
    const { member, partner } = await createPair(server);
    phone = await openPhone({ member });
    await openConversation(phone, partner);
    await openReportSheet(phone);
  });

  test('names a missing reason and an overlong note', async () => {
    await getReportNote(phone).fill('a'.repeat(501));

    await getButton(phone, 'Send report').click();

    await expect(phone.page.getByRole('dialog').getByRole('alert')).toHaveText([
      'Choose a reason.',
      'Use 500 characters or fewer.',
    ]);
  });

  test('keeps the note when sending fails offline', async () => {
    await getReportNote(phone).fill('My note');
    await phone.page.getByRole('radio', { name: 'Spam' }).click();
    await phone.setOffline(true);

    await getButton(phone, 'Send report').click();

    await expect(phone.page.getByRole('dialog').getByRole('alert')).toHaveText("You're offline");
    await expect(getReportNote(phone)).toHaveValue('My note');
  });

  test('closes with a downward swipe while the note is empty', async () => {
    const { page } = phone;
    await page.getByText('What happened?').hover();

    await page.mouse.down();
    await page.mouse.move(195, 840, { steps: 10 });
    await page.mouse.up();

    await expect(getReportNote(phone)).toHaveCount(0);
  });

  test('asks before it discards a note', async () => {
    await getReportNote(phone).fill('My note');

    await getButton(phone, 'Close').click();
    await pressDialogButton(phone, 'Keep editing');
    await expect(getReportNote(phone)).toHaveValue('My note');

    await getButton(phone, 'Close').click();
    await pressDialogButton(phone, 'Discard');
    await expect(getReportNote(phone)).toBeHidden();
  });
});
