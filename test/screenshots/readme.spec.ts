import sharp from 'sharp';
import { getButton, openConversation } from '../e2e/steps/conversation';
import { createSampleMember } from '../e2e/steps/sampleMember';
import { expect, test } from '../e2e/support/fixtures';

test('saves the screenshots that the README shows', async ({
  server,
  openPhone,
  advanceClocks,
}) => {
  const { member, friend, stranger } = await createSampleMember(server);
  const phone = await openPhone({ member, height: 780 });
  const { page } = phone;

  async function saveScreenshot(name: string, expectedText: string) {
    await expect(page.getByText(expectedText).filter({ visible: true })).toBeVisible();
    await sharp(await page.screenshot())
      .png({ palette: true })
      .toFile(`docs/screenshots/${name}.png`);
  }

  await saveScreenshot('home', 'Set an alarm');

  await openConversation(phone, stranger);
  await saveScreenshot('introduction', 'Tap one to send it');
  await getButton(phone, 'Back').click();

  await page.emulateMedia({ colorScheme: 'dark' });
  await openConversation(phone, friend);
  await expect(getButton(phone, 'Choose a photo')).toBeVisible();
  await saveScreenshot('conversation', 'Set an alarm');
  await getButton(phone, 'Back').click();

  await getButton(phone, 'Find someone').click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await advanceClocks(60_000);
  await saveScreenshot('searching', 'Talk with the AI guide');
});
