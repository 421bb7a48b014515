import { createFriendship, createMember, createMessage, createPair } from '../support/factories';
import { readUser, requestDeletion, suspendAfterReport } from '../support/safety';
import { openTab, signIn } from './steps/account';
import { getButton, getMessage, openConversation } from './steps/conversation';
import { openSetting, submitDeletion } from './steps/safety';
import { expect, test } from './support/fixtures';

test('check 12: typing DELETE signs the member out, and their friend sees "Deleted user"', async ({
  server,
  openPhone,
}) => {
  const { member, partner: friend, conversation } = await createPair(server);
  await createFriendship(server, conversation);
  await createMessage(server, conversation.id, member.id, { body: 'See you' });
  const [phone, friendPhone] = await Promise.all([
    openPhone({ member }),
    openPhone({ member: friend }),
  ]);
  await openSetting(phone, 'Delete account');

  await submitDeletion(phone, 'DELETE');

  await expect(getButton(phone, 'Sign in with e-mail')).toBeVisible();
  await openConversation(friendPhone, { display_name: 'Deleted user' });
  await server.runSweep('purgeDeletedAccounts');
  await expect(getButton(friendPhone, 'Deleted user')).toBeVisible();
  await expect(getMessage(friendPhone, 'See you')).toBeVisible();
  await getButton(friendPhone, 'Back').click();
  await openTab(friendPhone, 'Friends');
  await expect(friendPhone.page.getByText('Friends you make appear here')).toBeVisible();
  await expect(friendPhone.page.getByText(member.display_name)).toHaveCount(0);
});

test('another word deletes nothing', async ({ server, openPhone }) => {
  const member = await createMember(server);
  const phone = await openPhone({ member });
  await openSetting(phone, 'Delete account');

  await submitDeletion(phone, 'DELTE');

  await expect(phone.page.getByText('Type DELETE to delete your account.')).toBeVisible();
  expect((await readUser(server, member.id))?.status).toBe('active');
});

test('a deletion on another device signs this one out', async ({ server, openPhone }) => {
  const member = await createMember(server);
  const phone = await openPhone({ member });
  await expect(getButton(phone, 'Find someone')).toBeVisible();

  await requestDeletion(server, member.id);

  await expect(getButton(phone, 'Sign in with e-mail')).toBeVisible();
});

test('a suspended member can delete the account but cannot sign up again', async ({
  server,
  openPhone,
}) => {
  const member = await createMember(server);
  await suspendAfterReport(server, member);
  const phone = await openPhone({ member });
  await getButton(phone, 'Delete account').click();
  await submitDeletion(phone, 'DELETE');

  await signIn(phone, server, member.email);

  await expect(phone.page.getByRole('alert')).toHaveText(
    'Your account is suspended. If you think this is a mistake, write to support@porchlight.example.',
  );
});
