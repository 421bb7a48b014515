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
import { testScreens } from './tour';

testScreens('report and blocked list', async ({ server, startTour }) => {
  const { member, stranger, newConversation } = await createSampleMember(server);
  await createMessage(server, newConversation.id, stranger.id, { body: 'fuck off' });
  const tour = await startTour({ member });
  await openConversation(tour.phone, stranger);
  await tour.checkScreen('conversation-covered', tour.getButton('message.show'));

  await tour.getButton('report.action').click();
  await tour.getText('report.reasons.harassment').click();
  await tour.checkScreen('report', tour.getButton('report.send'));

  await tour.getButton('report.send').click();
  await expect(tour.getButton('home.findSomeone')).toBeVisible();
  await tour.openTab('tabs.Me');
  await tour.pressRow('blockedList.title');
  await expect(tour.getText('report.sentMessage')).toBeHidden();
  await tour.checkScreen(
    'blocked',
    tour.getButton('blockedList.unblockMember', { name: stranger.display_name }),
  );
});

testScreens('moderation', async ({ server, startTour }) => {
  const { member, friend, conversation } = await createSampleMember(server);
  await server.db.recursiveDelete(server.db.collection('moderation_cases'));
  await submitReport(server, member.id, conversation.id, {
    reason: 'underage',
    note: 'Mentioned being at school.',
  });
  await reportFromNewMember(server, await createMember(server));
  const tour = await startTour({ member: await createModerator(server) });
  const caseRow = tour.phone.page.getByText(friend.display_name);
  await tour.openTab('tabs.Me');
  await tour.pressRow('moderation.title');
  await tour.checkScreen('moderation-queue', caseRow);

  await caseRow.click();
  await tour.checkScreen('moderation-case', tour.phone.page.getByText('meteor shower'));
});

testScreens('warning and suspension', async ({ server, startTour }) => {
  const [member, moderator] = await Promise.all([createMember(server), createModerator(server)]);
  await server.call(
    moderator.id,
    'warnMember',
    buildSanction([await reportFromNewMember(server, member)]),
  );
  const tour = await startTour({ member });
  await tour.checkScreen('warning', tour.getText('warning.title'));

  await suspendAfterReport(server, member);
  await tour.checkScreen('suspended', tour.getText('suspension.sources.moderator'));
});
