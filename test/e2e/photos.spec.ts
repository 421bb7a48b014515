import { createFriendship, createPair } from '../support/factories';
import {
  exhaustUploadRetries,
  getButton,
  getComposer,
  openConversation,
  openConversationOnBothPhones,
} from './steps/conversation';
import { pickPhoto } from './steps/photo';
import { expect, test } from './support/fixtures';

test('check 8: only adult friends get the photo button, and a forged teen photo is rejected', async ({
  server,
  openPhone,
}) => {
  const [adults, teens] = await Promise.all([
    createPair(server),
    createPair(server, { memberOverrides: { age: 16 } }),
  ]);
  await Promise.all(
    [adults, teens].map(({ conversation }) => createFriendship(server, conversation)),
  );
  const [adultPhone, teenPhone] = await Promise.all(
    [adults, teens].map(({ member }) => openPhone({ member })),
  );

  await openConversation(teenPhone, teens.partner);
  await openConversation(adultPhone, adults.partner);

  await expect(getButton(adultPhone, 'Choose a photo')).toBeVisible();
  await expect(getComposer(teenPhone)).toBeVisible();
  await expect(getButton(teenPhone, 'Choose a photo')).toBeHidden();
  await expect(
    server.call(teens.member.id, 'sendPhoto', {
      conversation_id: teens.conversation.id,
      message_id: 'forged',
    }),
  ).rejects.toMatchObject({ code: 'adults_only' });
});

test('an adult friend receives a photo and views it full screen', async ({ server, openPhone }) => {
  const { member, partner, conversation } = await createPair(server);
  await createFriendship(server, conversation);
  const [phone, partnerPhone] = await openConversationOnBothPhones(openPhone, member, partner);

  await pickPhoto(phone);
  await getButton(phone, 'Send photo').click();
  await getButton(partnerPhone, 'View photo').click();

  await expect(partnerPhone.page.getByRole('dialog').locator('img')).toHaveJSProperty(
    'naturalWidth',
    640,
  );
});

test('"Tap to retry" delivers a photo whose upload failed', async ({ server, openPhone }) => {
  const { member, partner, conversation } = await createPair(server);
  await createFriendship(server, conversation);
  const [phone, partnerPhone] = await openConversationOnBothPhones(openPhone, member, partner);
  const uploads = await phone.failUploads();
  await pickPhoto(phone);
  await getButton(phone, 'Send photo').click();
  await exhaustUploadRetries(phone);

  await uploads.restoreUploads();
  await getButton(phone, 'Tap to retry').click();

  await expect(getButton(partnerPhone, 'View photo')).toBeVisible();
});
