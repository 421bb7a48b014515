import { GUIDE_OFFER_DELAY_MS, SEARCH_TTL_MS } from '../../../domain/limits';
import { createMember } from '../../support/factories';
import { getButton, getMessages, openConversation } from '../steps/conversation';
import { pickPhoto } from '../steps/photo';
import { createSampleMember } from '../steps/sampleMember';
import { expect, waitForPushRegistration } from '../support/fixtures';
import { testScreens } from './tour';

testScreens('home, conversations and profile', async ({ server, startTour }) => {
  const { member, friend, learner, stranger } = await createSampleMember(server);
  const tour = await startTour({ member });
  const { phone } = tour;
  await tour.checkScreen('home', phone.page.getByText('Set an alarm'));

  await openConversation(phone, stranger);
  await tour.checkScreen('conversation-new', tour.getText('introduction.openers'));
  await tour.getButton('conversation.menu').click();
  await tour.checkScreen('conversation-menu', phone.page.getByRole('dialog'));
  await tour.pressDialogButton('common.cancel');
  await tour.navigateBack();

  await openConversation(phone, learner);
  await tour.checkScreen('conversation-correction', phone.page.getByTestId('correction-added'));
  await tour.navigateBack();

  await openConversation(phone, friend);
  await tour.checkScreen('conversation', tour.getButton('photo.choose'));
  await getButton(phone, friend.display_name).click();
  await tour.checkScreen('profile', phone.page.getByText(friend.bio));
});

testScreens('photos, recording and offline', async ({ server, startTour }) => {
  const { member, friend } = await createSampleMember(server);
  const tour = await startTour({ member });
  const { phone } = tour;
  await openConversation(phone, friend);

  await pickPhoto(phone, tour.translate('photo.choose'));
  await tour.checkScreen('photo-preview', tour.getButton('photo.send'));

  await phone.setOffline(true);
  await tour.getButton('photo.send').click();
  await tour.checkScreen('conversation-offline', tour.getButton('photo.view'));

  await tour.getButton('voice.record').click();
  await tour.checkScreen('conversation-recording', tour.getButton('voice.send'));

  await expect(phone.page.getByRole('timer')).not.toHaveText(/^[0٠]:[0٠]{2}$/);
  await tour.navigateBack();
  await openConversation(phone, friend);
  await tour.checkScreen('conversation-recording-kept', tour.getText('voice.kept'));
});

testScreens('searching and the AI guide', async ({ server, startTour, advanceClocks }) => {
  const member = await createMember(server, { age: 15 });
  await server.call(member.id, 'startSearch', { intent: 'company' });
  const tour = await startTour({ member, permissions: { notifications: 'undetermined' } });
  await tour.checkScreen('home-searching', tour.getButton('home.viewSearch'));

  await tour.getButton('home.viewSearch').click();
  await tour.checkScreen('searching', tour.getButton('search.notifyMe'));

  await advanceClocks(GUIDE_OFFER_DELAY_MS);
  await tour.checkScreen('searching-offer', tour.getButton('guide.offer'));

  await tour.getButton('guide.offer').click();
  await tour.checkScreen('guide-new', tour.getText('guide.introTitle'));

  await tour.pressRow('guide.starters.fact');
  await tour.checkScreen('guide', tour.getText('guide.remaining', { count: 49, limit: 50 }));

  await tour.navigateBack();
  await advanceClocks(SEARCH_TTL_MS);
  await tour.checkScreen('searching-expired', tour.getText('search.expiredTitle'));
});

testScreens('calls', async ({ server, openPhone, startTour }) => {
  const { member, friend } = await createSampleMember(server);
  const [tour, friendPhone] = await Promise.all([
    startTour({ member }),
    openPhone({ member: friend }),
  ]);
  await waitForPushRegistration(server, friend.id);
  await openConversation(tour.phone, friend);

  await tour.getButton('call.start', { name: friend.display_name }).click();
  await friendPhone.page
    .getByLabel('System call screen')
    .getByRole('button', { name: 'Answer' })
    .click();
  await tour.checkScreen('call', tour.phone.page.getByRole('timer'));

  await tour.getButton('call.minimize').click();
  await tour.checkScreen('call-bar', getMessages(tour.phone).last());
});
