import { getBirthdateForAge } from '../../../dev/seed/getBirthdateForAge';
import { generateDisplayName, generateEmail } from '../steps/account';
import { createSampleMember } from '../steps/sampleMember';
import { getOrCreateUserId } from '../../../functions/src/accounts/identities';
import { testScreens } from './tour';

async function enterPrivateDetails(tour, age: number) {
  await tour.getField('onboarding.realName').fill('Private Realname');
  await tour.pressRow('onboarding.chooseDate');
  await tour.phone.pickDate(getBirthdateForAge(age, Date.now()));
  await tour.getButton('common.continue').click();
}

testScreens('welcome, sign-in and onboarding', async ({ server, startTour }) => {
  const tour = await startTour();
  const email = generateEmail();
  await tour.checkScreen('welcome', tour.getButton('welcome.signIn'));

  await tour.getButton('welcome.signIn').click();
  await tour.getButton('signIn.sendCode').click();
  await tour.checkScreen('sign-in', tour.getText('errors.email_invalid'));

  await tour.getField('signIn.email').fill(email);
  await tour.getButton('signIn.sendCode').click();
  await tour.checkScreen('sign-in-code', tour.getField('signIn.code'));

  await tour.getField('signIn.code').fill(await server.readCode(email));
  await tour.getButton('signIn.title').click();
  await tour.checkScreen('onboarding-1', tour.getField('onboarding.realName'));

  await enterPrivateDetails(tour, 15);
  await tour.checkScreen('onboarding-1-confirmation', tour.getText('onboarding.confirmBirthdate'));

  await tour.pressDialogButton('onboarding.birthdateCorrect');
  await tour.getField('profileForm.displayName').fill(generateDisplayName());
  await tour.checkScreen('onboarding-2', tour.getText('profileForm.nameAvailable'));

  await tour.getButton('common.continue').click();
  await tour.getText('intents.company.description').click();
  await tour.checkScreen('onboarding-3', tour.getText('onboarding.steps.topics.title'));

  await tour.getText('interests.anime').click();
  await tour.getButton('common.continue').click();
  await tour.checkScreen('home-empty', tour.getText('home.empty'));

  await tour.openTab('tabs.Friends');
  await tour.checkScreen('friends-empty', tour.getText('friends.empty'));
});

testScreens('under-13 refusal', async ({ server, startTour }) => {
  const tour = await startTour({
    member: { id: await getOrCreateUserId(server, generateEmail()) },
  });

  await enterPrivateDetails(tour, 12);
  await tour.pressDialogButton('onboarding.birthdateCorrect');

  await tour.checkScreen('sign-up-refused', tour.getText('onboarding.refusedMessage'));
});

testScreens('settings and legal pages', async ({ server, startTour }) => {
  const tour = await startTour({ member: (await createSampleMember(server)).member });
  await tour.openTab('tabs.Me');
  await tour.checkScreen('me', tour.getText('settings.editProfile'));

  for (const [name, rowKey, contentKey] of [
    ['edit-profile', 'settings.editProfile', 'profileForm.displayNameHint'],
    ['edit-topics', 'settings.editTopics', 'intents.company.description'],
    ['phone-number', 'phone.title', 'phone.numberHint'],
    ['blocked-empty', 'blockedList.title', 'blockedList.empty'],
    ['legal-safety', 'legal.pages.safety', 'legal.sections.rules.title'],
    ['legal-privacy', 'legal.pages.privacy', 'legal.sections.collection.title'],
    ['legal-terms', 'legal.pages.terms', 'legal.sections.eligibility.title'],
    ['legal-about', 'legal.pages.about', 'legal.sections.purpose.title'],
    ['delete-account', 'deleteAccount.title', 'deleteAccount.heading'],
  ]) {
    await tour.pressRow(rowKey);
    await tour.checkScreen(name, tour.getText(contentKey));
    await tour.navigateBack();
  }

  await tour.getText('settings.shareActivityHint').scrollIntoViewIfNeeded();
  await tour.checkScreen('me-settings', tour.getText('settings.shareActivityHint'));

  await tour.pressRow('settings.language');
  await tour.checkScreen('me-language', tour.phone.page.getByRole('dialog'));
});
