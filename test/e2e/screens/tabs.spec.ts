import { createMemberWithPhone } from '../../fixtures/friends';
import { buildContact } from '../steps/friends';
import { createSampleMember } from '../steps/sampleMember';
import { testScreens } from './tour';

testScreens('friends and contacts', async ({ server, startTour }) => {
  const [{ member }, contact] = await Promise.all([
    createSampleMember(server),
    createMemberWithPhone(server),
  ]);
  const tour = await startTour({
    member,
    permissions: { contacts: 'undetermined' },
    contacts: [
      buildContact('Carla Quintero', contact.phoneNumber),
      buildContact('Bartholomew Featherstonehaugh', '+1 202 555 0142'),
    ],
  });
  await tour.openTab('tabs.Friends');
  await tour.checkScreen('friends', tour.getText('friends.groups.incoming'));

  await tour.openTab('friends.sections.contacts');
  await tour.checkScreen('contacts-introduction', tour.getText('contacts.introTitle'));

  await tour.getButton('contacts.introAction').click();
  await tour.phone.systemDialog.getByRole('button', { name: 'Allow', exact: true }).click();
  await tour.checkScreen(
    'contacts',
    tour.getButton('contacts.addName', { name: 'Carla Quintero' }),
  );
});

testScreens('news and article', async ({ server, startTour }) => {
  await server.runSweep('refreshNews');
  const tour = await startTour({ member: (await createSampleMember(server)).member });
  await tour.openTab('tabs.News');
  await tour.checkScreen('news', tour.getText('news.categories.general'));

  await tour.phone.page.getByRole('link').first().click();
  await tour.checkScreen(
    'news-article',
    tour.phone.page.frameLocator('.web-view').getByRole('heading'),
  );
});
