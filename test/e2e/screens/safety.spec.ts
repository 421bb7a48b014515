import { createMember, createMessage } from '../../support/factories';
import {
  buildSanction,
  createModerator,
  reportFromNewMember,
  submitReport,
  suspendAfterReport,
} from '../../support/safety';
import { openConversation } from '../steps/conversation';
import { createSampleMember } from '../steps/sampleMember';
import { expect } from '../support/fixtures';
import { testScreens } from './screenDriver';

testScreens('report and blocked list', async ({ server, createDriver }) => {
  const { member, stranger, newConversation } = await createSampleMember(server);
  await createMessage(server, newConversation.id, stranger.id, { body: 'fuck off' });
  const driver = await createDriver({ member });
  await openConversation(driver.phone, stranger);
  await driver.checkScreen('conversation-covered', driver.getButton('message.show'));

  await driver.getButton('report.action').click();
  await driver.getText('report.reasons.harassment').click();
  await driver.checkScreen('report', driver.getButton('report.send'));

  await driver.getButton('report.send').click();
  await expect(driver.getButton('home.findSomeone')).toBeVisible();
  await driver.openTab('tabs.Me');
  await driver.pressRow('blockedList.title');
  await expect(driver.getText('report.sentMessage')).toBeHidden();
  await driver.checkScreen(
    'blocked',
    driver.getButton('blockedList.unblockMember', { name: stranger.display_name }),
  );
});

testScreens('moderation', async ({ server, createDriver }) => {
  const { member, friend, conversation } = await createSampleMember(server);
  await server.db.recursiveDelete(server.db.collection('moderation_cases'));
  await submitReport(server, member.id, conversation.id, {
    reason: 'underage',
    note: 'Mentioned being at school.',
  });
  await reportFromNewMember(server, await createMember(server));
  const driver = await createDriver({ member: await createModerator(server) });
  const caseRow = driver.phone.page.getByText(friend.display_name);
  await driver.openTab('tabs.Me');
  await driver.pressRow('moderation.title');
  await driver.checkScreen('moderation-queue', caseRow);

  await caseRow.click();
  await driver.checkScreen('moderation-case', driver.phone.page.getByText('meteor shower'));
});

testScreens('warning and suspension', async ({ server, createDriver }) => {
  const [member, moderator] = await Promise.all([createMember(server), createModerator(server)]);
  await server.call(
    moderator.id,
    'warnMember',
    buildSanction([await reportFromNewMember(server, member)]),
  );
  const driver = await createDriver({ member });
  await driver.checkScreen('warning', driver.getText('warning.title'));

  await suspendAfterReport(server, member);
  await driver.checkScreen('suspended', driver.getText('suspension.sources.moderator'));
});
