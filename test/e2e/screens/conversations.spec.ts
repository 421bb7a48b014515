import { GUIDE_OFFER_DELAY_MS, SEARCH_TTL_MS } from '../../../domain/limits';
import { createMember } from '../../support/factories';
import { getButton, getMessages, openConversation } from '../steps/conversation';
import { pickPhoto } from '../steps/photo';
import { createSampleMember } from '../steps/sampleMember';
import { expect, waitForPushRegistration } from '../support/fixtures';
import { testScreens } from './screenDriver';

testScreens('home, conversations and profile', async ({ server, createDriver }) => {
  const { member, friend, learner, stranger } = await createSampleMember(server);
  const driver = await createDriver({ member });
  const { phone } = driver;
  await driver.checkScreen('home', phone.page.getByText('Set an alarm'));

  await openConversation(phone, stranger);
  await driver.checkScreen('conversation-new', driver.getText('introduction.openers'));
  await driver.getButton('conversation.menu').click();
  await driver.checkScreen('conversation-menu', phone.page.getByRole('dialog'));
  await driver.pressDialogButton('common.cancel');
  await driver.navigateBack();

  await openConversation(phone, learner);
  await driver.checkScreen('conversation-correction', phone.page.getByTestId('correction-added'));
  await driver.navigateBack();

  await openConversation(phone, friend);
  await driver.checkScreen('conversation', driver.getButton('photo.choose'));
  await getButton(phone, friend.display_name).click();
  await driver.checkScreen('profile', phone.page.getByText(friend.bio));
});

testScreens('photos, recording and offline', async ({ server, createDriver }) => {
  const { member, friend } = await createSampleMember(server);
  const driver = await createDriver({ member });
  const { phone } = driver;
  await openConversation(phone, friend);

  await pickPhoto(phone, driver.translate('photo.choose'));
  await driver.checkScreen('photo-preview', driver.getButton('photo.send'));

  await phone.setOffline(true);
  await driver.getButton('photo.send').click();
  await driver.checkScreen('conversation-offline', driver.getButton('photo.view'));

  await driver.getButton('voice.record').click();
  await driver.checkScreen('conversation-recording', driver.getButton('voice.send'));

  await expect(phone.page.getByRole('timer')).not.toHaveText(/^[0٠]:[0٠]{2}$/);
  await driver.navigateBack();
  await openConversation(phone, friend);
  await driver.checkScreen('conversation-recording-kept', driver.getText('voice.kept'));
});

testScreens('searching and the AI guide', async ({ server, createDriver, advanceClocks }) => {
  const member = await createMember(server, { age: 15 });
  await server.call(member.id, 'startSearch', { intent: 'company' });
  const driver = await createDriver({ member, permissions: { notifications: 'undetermined' } });
  await driver.checkScreen('home-searching', driver.getButton('home.viewSearch'));

  await driver.getButton('home.viewSearch').click();
  await driver.checkScreen('searching', driver.getButton('search.notifyMe'));

  await advanceClocks(GUIDE_OFFER_DELAY_MS);
  await driver.checkScreen('searching-offer', driver.getButton('guide.offer'));

  await driver.getButton('guide.offer').click();
  await driver.checkScreen('guide-new', driver.getText('guide.introTitle'));

  await driver.pressRow('guide.starters.fact');
  await driver.checkScreen('guide', driver.getText('guide.remaining', { count: 49, limit: 50 }));

  await driver.navigateBack();
  await advanceClocks(SEARCH_TTL_MS);
  await driver.checkScreen('searching-expired', driver.getText('search.expiredTitle'));
});

testScreens('calls', async ({ server, openPhone, createDriver }) => {
  const { member, friend } = await createSampleMember(server);
  const [driver, friendPhone] = await Promise.all([
    createDriver({ member }),
    openPhone({ member: friend }),
  ]);
  await waitForPushRegistration(server, friend.id);
  await openConversation(driver.phone, friend);

  await driver.getButton('call.start', { name: friend.display_name }).click();
  await friendPhone.page
    .getByLabel('System call screen')
    .getByRole('button', { name: 'Answer' })
    .click();
  await driver.checkScreen('call', driver.phone.page.getByRole('timer'));

  await driver.getButton('call.minimize').click();
  await driver.checkScreen('call-bar', getMessages(driver.phone).last());
});
