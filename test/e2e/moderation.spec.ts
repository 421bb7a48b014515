import { MODERATION_PAGE_SIZE } from '../../domain/safety/limits';
import {
  createConversation,
  createFriendship,
  createMember,
  createMessage,
  createPair,
} from '../support/factories';
import {
  createModerator,
  reportFromNewMember,
  reportFromNewMembers,
  submitReport,
} from '../support/safety';
import { openTab, pressDialogButton } from './steps/account';
import {
  getButton,
  getConversationRow,
  getMessage,
  holdRecordButton,
  openConversation,
  readStoredMessages,
} from './steps/conversation';
import { pickPhoto } from './steps/photo';
import {
  applyDecision,
  clearModerationQueue,
  getCaseRow,
  getReportNote,
  openReportSheet,
  openSetting,
  sendReport,
} from './steps/safety';
import { expect, test as baseTest } from './support/fixtures';
import type { Phone } from './support/phone';

const test = baseTest.extend<{ openQueue(): Promise<Phone> }>({
  async openQueue({ server, openPhone }, provide) {
    await clearModerationQueue(server);
    await provide(async () => {
      const phone = await openPhone({ member: await createModerator(server) });
      await openSetting(phone, 'Moderation queue');
      return phone;
    });
  },
});

test('a member has no Moderation queue', async ({ server, openPhone }) => {
  const phone = await openPhone({ member: await createMember(server) });

  await openTab(phone, 'Me');

  await expect(getButton(phone, 'Blocked people')).toBeVisible();
  await expect(getButton(phone, 'Moderation queue')).toBeHidden();
});

test('a report reaches the moderator with its context, and Warn reaches the member', async ({
  server,
  openPhone,
  openQueue,
}) => {
  const { member, partner, conversation } = await createPair(server);
  await createMessage(server, conversation.id, partner.id, { body: 'Nobody likes you' });
  const [phone, partnerPhone] = await Promise.all([
    openPhone({ member }),
    openPhone({ member: partner }),
  ]);
  await openConversation(phone, partner);
  await openReportSheet(phone);
  await getReportNote(phone).fill('They keep insulting me');
  await sendReport(phone, 'Harassment');

  const moderatorPhone = await openQueue();
  await getCaseRow(moderatorPhone, partner).click();
  await expect(moderatorPhone.page.getByText('They keep insulting me')).toBeVisible();
  await expect(moderatorPhone.page.getByText('Nobody likes you')).toBeVisible();
  await applyDecision(moderatorPhone, 'Warn', 'Harassment');

  const warning = partnerPhone.page.getByText('Reason: harassing or threatening someone.');
  await expect(warning).toBeVisible();
  await pressDialogButton(partnerPhone, 'I understand');
  await expect(warning).toBeHidden();
  await getButton(moderatorPhone, 'Back').click();
  await expect(moderatorPhone.page.getByText('No open reports')).toBeVisible();
});

test('Remove message replaces the message and its quote for both members', async ({
  server,
  openPhone,
  openQueue,
}) => {
  const { member, partner, conversation } = await createPair(server);
  const quoted = await createMessage(server, conversation.id, partner.id, { body: 'First insult' });
  await createMessage(server, conversation.id, member.id, { body: 'Stop', reply_to_id: quoted.id });
  await createMessage(server, conversation.id, partner.id, { body: 'Last insult' });
  await submitReport(server, member.id, conversation.id);
  await server.call(member.id, 'unblockMember', { block_id: `${member.id}_${partner.id}` });
  const views = [
    { phone: await openPhone({ member }), other: partner },
    { phone: await openPhone({ member: partner }), other: member },
  ];
  for (const { phone, other } of views) {
    await openConversation(phone, other);
    await expect(getMessage(phone, 'Stop')).toContainText('First insult');
  }

  const moderatorPhone = await openQueue();
  await getCaseRow(moderatorPhone, partner).click();
  await applyDecision(moderatorPhone, 'Remove message');
  await getButton(moderatorPhone, 'Remove message').last().click();
  await pressDialogButton(moderatorPhone, 'Remove message');

  for (const { phone, other } of views) {
    await expect(getMessage(phone, 'Removed by a moderator')).toHaveCount(3);
    await expect(phone.page.getByText('insult')).toHaveCount(0);
    await getButton(phone, 'Back').click();
    await expect(getConversationRow(phone, other)).toContainText('Removed by a moderator');
  }
});

test('Suspend applies to the open app, and Reinstate restores it', async ({
  server,
  openPhone,
  openQueue,
}) => {
  const { member, partner } = await createPair(server);
  await reportFromNewMember(server, member);
  const [phone, moderatorPhone] = await Promise.all([openPhone({ member }), openQueue()]);
  await openConversation(phone, partner);

  await getCaseRow(moderatorPhone, member).click();
  await applyDecision(moderatorPhone, 'Suspend', 'Spam');

  await expect(phone.page.getByText('Your account is suspended')).toBeVisible();
  await expect(phone.page.getByText('Reason: spam or scams.')).toBeVisible();
  await expect(phone.page.getByText('support@porchlight.example')).toBeVisible();

  await getButton(moderatorPhone, 'Back').click();
  await moderatorPhone.page.getByRole('radio', { name: 'Suspended' }).click();
  await getCaseRow(moderatorPhone, member).click();
  await applyDecision(moderatorPhone, 'Reinstate');

  const newPartner = await createMember(server);
  await createConversation(server, member, newPartner);
  await expect(getConversationRow(phone, newPartner)).toBeVisible();
});

test('Dismiss lifts the suspension that three reports caused', async ({
  server,
  openPhone,
  openQueue,
}) => {
  const member = await createMember(server);
  await reportFromNewMembers(server, member, 3);
  const [phone, moderatorPhone] = await Promise.all([openPhone({ member }), openQueue()]);
  await expect(phone.page.getByText('on hold until a moderator has looked')).toBeVisible();

  await getCaseRow(moderatorPhone, member).click();
  await applyDecision(moderatorPhone, 'Dismiss');

  await expect(getButton(phone, 'Find someone')).toBeVisible();
  await expect(getButton(moderatorPhone, 'Dismiss')).toHaveCount(2);
});

test("a moderator plays the report's voice note and opens its photo", async ({
  server,
  openPhone,
  openQueue,
}) => {
  const { member, partner, conversation } = await createPair(server);
  await createFriendship(server, conversation);
  const partnerPhone = await openPhone({ member: partner });
  await openConversation(partnerPhone, member);
  await holdRecordButton(partnerPhone);
  await partnerPhone.page.mouse.up();
  await pickPhoto(partnerPhone);
  await getButton(partnerPhone, 'Send photo').click();
  await expect.poll(() => readStoredMessages(server, conversation.id)).toHaveLength(2);
  await submitReport(server, member.id, conversation.id);
  const moderatorPhone = await openQueue();
  await getCaseRow(moderatorPhone, partner).click();

  await getButton(moderatorPhone, 'Play voice note').click();

  expect(await moderatorPhone.measurePlayedAudio()).toBeGreaterThan(0.05);
  await expect(getButton(moderatorPhone, 'View photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    640,
  );
});

test('the queue loads its next page at the end of the list', async ({ server, openQueue }) => {
  await Promise.all(
    Array.from({ length: MODERATION_PAGE_SIZE }, async () =>
      reportFromNewMember(server, await createMember(server), 'underage'),
    ),
  );
  const lastMember = await createMember(server);
  await reportFromNewMember(server, lastMember, 'spam');
  const phone = await openQueue();
  await phone.page.getByText('1 open report').first().hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    expect(await getCaseRow(phone, lastMember).isVisible()).toBe(true);
  }).toPass();
});
