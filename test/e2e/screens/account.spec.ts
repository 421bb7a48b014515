import { getBirthdateForAge } from '../../../dev/seed/getBirthdateForAge';
import { generateDisplayName, generateEmail } from '../steps/account';
import { createSampleMember } from '../steps/sampleMember';
import { getOrCreateUserId } from '../../../functions/src/accounts/identities';
import { testScreens } from './screenDriver';

async function enterPrivateDetails(driver, age: number) {
  await driver.getField('onboarding.realName').fill('Private Realname');
  await driver.pressRow('onboarding.chooseDate');
  await driver.phone.pickDate(getBirthdateForAge(age, Date.now()));
  await driver.getButton('common.continue').click();
}

testScreens('welcome, sign-in and onboarding', async ({ server, createDriver }) => {
  const driver = await createDriver();
  const email = generateEmail();
  await driver.checkScreen('welcome', driver.getButton('welcome.signIn'));

  await driver.getButton('welcome.signIn').click();
  await driver.getButton('signIn.sendCode').click();
  await driver.checkScreen('sign-in', driver.getText('errors.email_invalid'));

  await driver.getField('signIn.email').fill(email);
  await driver.getButton('signIn.sendCode').click();
  await driver.checkScreen('sign-in-code', driver.getField('signIn.code'));

  await driver.getField('signIn.code').fill(await server.readCode(email));
  await driver.getButton('signIn.title').click();
  await driver.checkScreen('onboarding-1', driver.getField('onboarding.realName'));

  await enterPrivateDetails(driver, 15);
  await driver.checkScreen(
    'onboarding-1-confirmation',
    driver.getText('onboarding.confirmBirthdate'),
  );

  await driver.pressDialogButton('onboarding.birthdateCorrect');
  await driver.getField('profileForm.displayName').fill(generateDisplayName());
  await driver.checkScreen('onboarding-2', driver.getText('profileForm.nameAvailable'));

  await driver.getButton('common.continue').click();
  await driver.getText('intents.company.description').click();
  await driver.checkScreen('onboarding-3', driver.getText('onboarding.steps.topics.title'));

  await driver.getText('interests.anime').click();
  await driver.getButton('common.continue').click();
  await driver.checkScreen('home-empty', driver.getText('home.empty'));

  await driver.openTab('tabs.Friends');
  await driver.checkScreen('friends-empty', driver.getText('friends.empty'));
});

testScreens('under-13 refusal', async ({ server, createDriver }) => {
  const driver = await createDriver({
    member: { id: await getOrCreateUserId(server, generateEmail()) },
  });

  await enterPrivateDetails(driver, 12);
  await driver.pressDialogButton('onboarding.birthdateCorrect');

  await driver.checkScreen('sign-up-refused', driver.getText('onboarding.refusedMessage'));
});

testScreens('settings and legal pages', async ({ server, createDriver }) => {
  const driver = await createDriver({ member: (await createSampleMember(server)).member });
  await driver.openTab('tabs.Me');
  await driver.checkScreen('me', driver.getText('settings.editProfile'));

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
    await driver.pressRow(rowKey);
    await driver.checkScreen(name, driver.getText(contentKey));
    await driver.navigateBack();
  }

  await driver.getText('settings.shareActivityHint').scrollIntoViewIfNeeded();
  await driver.checkScreen('me-settings', driver.getText('settings.shareActivityHint'));

  await driver.pressRow('settings.language');
  await driver.checkScreen('me-language', driver.phone.page.getByRole('dialog'));
});
