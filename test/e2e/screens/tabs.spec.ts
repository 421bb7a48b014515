import { createMemberWithPhone } from '../../fixtures/friends';
import { buildContact } from '../steps/friends';
import { createSampleMember } from '../steps/sampleMember';
import { testScreens } from './screenDriver';

testScreens('friends and contacts', async ({ server, createDriver }) => {
  const [{ member }, contact] = await Promise.all([
    createSampleMember(server),
    createMemberWithPhone(server),
  ]);
  const driver = await createDriver({
    member,
    permissions: { contacts: 'undetermined' },
    contacts: [
      buildContact('Carla Quintero', contact.phoneNumber),
      buildContact('Bartholomew Featherstonehaugh', '+1 202 555 0142'),
    ],
  });
  await driver.openTab('tabs.Friends');
  await driver.checkScreen('friends', driver.getText('friends.groups.incoming'));

  await driver.openTab('friends.sections.contacts');
  await driver.checkScreen('contacts-introduction', driver.getText('contacts.introTitle'));

  await driver.getButton('contacts.introAction').click();
  await driver.phone.systemDialog.getByRole('button', { name: 'Allow', exact: true }).click();
  await driver.checkScreen(
    'contacts',
    driver.getButton('contacts.addName', { name: 'Carla Quintero' }),
  );
});

testScreens('news and article', async ({ server, createDriver }) => {
  await server.runSweep('refreshNews');
  const driver = await createDriver({ member: (await createSampleMember(server)).member });
  await driver.openTab('tabs.News');
  await driver.checkScreen('news', driver.getText('news.categories.general'));

  await driver.phone.page.getByRole('link').first().click();
  await driver.checkScreen(
    'news-article',
    driver.phone.page.frameLocator('.web-view').getByRole('heading'),
  );
});
