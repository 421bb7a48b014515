import { getBirthdateForAge } from '../../dev/seed/getBirthdateForAge';
import { DAY_MS } from '../../domain/time';
import { getOrCreateUserId } from '../../functions/src/accounts/identities';
import { createMember, createPair } from '../support/factories';
import {
  generateDisplayName,
  generateEmail,
  openTab,
  pressDialogButton,
  requestCode,
  signIn,
  submitCode,
  submitPrivateDetails,
} from './steps/account';
import { getButton, getConversationRow, openConversation } from './steps/conversation';
import { expect, test } from './support/fixtures';

test('check 1: an under-13 sign-up is refused and leaves no account', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  const email = generateEmail();
  await signIn(phone, server, email);
  const userId = await getOrCreateUserId(server, email);

  await submitPrivateDetails(phone, getBirthdateForAge(12, Date.now()));

  await expect(phone.page.getByText('You must be 13 or older')).toBeVisible();
  expect((await server.db.doc(`users/${userId}`).get()).exists).toBe(false);
  await expect(server.auth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('after an under-13 refusal the device waits a day before another sign-up', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  await signIn(phone, server, generateEmail());
  await submitPrivateDetails(phone, getBirthdateForAge(12, Date.now()));
  await expect(phone.page.getByText('You must be 13 or older')).toBeVisible();
  await phone.restartApp();
  await getButton(phone, 'Close').click();

  await signIn(phone, server, generateEmail());
  await submitPrivateDetails(phone, '1990-01-01');
  await expect(phone.page.getByRole('alert')).toContainText('Try again in 24 hours');

  await phone.advanceClock(DAY_MS);
  await submitPrivateDetails(phone, '1990-01-01');
  await expect(phone.page.getByLabel('Display name')).toBeVisible();
});

test('check 11: the profile response has no real name or birthdate', async ({
  server,
  openPhone,
}) => {
  const { member, partner } = await createPair(server);
  const phone = await openPhone({ member });
  await openConversation(phone, partner);
  const response = phone.page.waitForResponse(
    candidate => candidate.request().postData()?.includes('getProfile') ?? false,
  );

  await getButton(phone, 'Conversation options').click();
  await pressDialogButton(phone, 'Profile');

  await expect(phone.page.getByText('Adult (18+)')).toBeVisible();
  const { result } = await (await response).json();
  expect(Object.keys(result).sort()).toEqual([
    'age_group',
    'bio',
    'display_name',
    'id',
    'interests',
    'languages',
  ]);
});

test('a wrong code shows an error and keeps what was typed', async ({ server, openPhone }) => {
  const phone = await openPhone();
  const email = generateEmail();
  await requestCode(phone, email);
  const wrongCode = (await server.readCode(email)) === '000000' ? '111111' : '000000';

  await submitCode(phone, wrongCode);

  await expect(phone.page.getByRole('alert')).toContainText("That code isn't right");
  await expect(phone.page.getByLabel('6-digit code')).toHaveValue(wrongCode);
});

test('a restart keeps the sign-in and resumes onboarding at the same step', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  await signIn(phone, server, generateEmail());
  await submitPrivateDetails(phone, '2000-02-29');
  await expect(phone.page.getByLabel('Display name')).toBeVisible();

  await phone.restartApp();

  await expect(phone.page.getByRole('progressbar', { name: 'Step 2 of 3' })).toBeVisible();
});

test('the birthdate is not shifted by the time zone', async ({ server, openPhone }) => {
  const phone = await openPhone({ timeZone: 'Pacific/Pago_Pago' });
  await signIn(phone, server, generateEmail());

  await phone.page.getByRole('button', { name: /^Birthdate/ }).click();
  await phone.pickDate('2000-01-01');

  await expect(getButton(phone, 'Birthdate: January 1, 2000')).toBeVisible();
});

test('the display name is checked while it is typed', async ({ server, openPhone }) => {
  const [member, other] = await Promise.all([
    createMember(server),
    createMember(server, { display_name: generateDisplayName() }),
  ]);
  const phone = await openPhone({ member });
  await openTab(phone, 'Me');
  await getButton(phone, 'Name and bio').click();

  await phone.page.getByLabel('Display name').fill(other.display_name.toUpperCase());
  await expect(phone.page.getByRole('alert')).toContainText('That name is taken');

  await phone.page.getByLabel('Display name').fill(generateDisplayName());
  await expect(phone.page.getByText('That name is available.')).toBeVisible();
});

test('a new display name reaches the partner', async ({ server, openPhone }) => {
  const { member, partner } = await createPair(server);
  const [phone, partnerPhone] = await Promise.all([
    openPhone({ member }),
    openPhone({ member: partner }),
  ]);
  const newName = generateDisplayName();
  await openTab(phone, 'Me');
  await getButton(phone, 'Name and bio').click();

  await phone.page.getByLabel('Display name').fill(newName);
  await getButton(phone, 'Save').click();

  await expect(phone.page.getByText(newName)).toBeVisible();
  await expect(getConversationRow(partnerPhone, { display_name: newName })).toBeVisible();
});

test('leaving an edited form asks before discarding it', async ({ server, openPhone }) => {
  const phone = await openPhone({ member: await createMember(server) });
  await openTab(phone, 'Me');
  await getButton(phone, 'Name and bio').click();
  await phone.page.getByLabel('Bio (optional)').fill('Unsaved');

  await getButton(phone, 'Back').click();
  await pressDialogButton(phone, 'Keep editing');

  await expect(phone.page.getByLabel('Bio (optional)')).toHaveValue('Unsaved');
});

test('language practice is saved only with a language pair', async ({ server, openPhone }) => {
  const phone = await openPhone({ member: await createMember(server) });
  const { page } = phone;
  await openTab(phone, 'Me');
  await getButton(phone, 'Conversations and interests').click();
  await page.getByRole('checkbox', { name: /^Language practice/ }).click();

  await getButton(phone, 'Save').click();
  await expect(page.getByText('Choose the language you speak')).toBeVisible();

  await page.getByRole('button', { name: /^I speak/ }).click();
  await page.getByRole('radio', { name: 'Hindi' }).click();
  await page.getByRole('button', { name: /^I'm learning/ }).click();
  await page.getByRole('radio', { name: 'Spanish' }).click();
  await getButton(phone, 'Save').click();
  await expect(page.getByText('Speaks Hindi · Learning Spanish')).toBeVisible();
});

test('the selected theme survives a restart', async ({ server, openPhone }) => {
  const phone = await openPhone({ member: await createMember(server), theme: 'light' });
  await openTab(phone, 'Me');
  await phone.page.getByRole('button', { name: /^Theme/ }).click();
  await phone.page.getByRole('radio', { name: 'Dark' }).click();

  await phone.restartApp();

  await expect(phone.page.getByRole('heading', { name: 'Porchlight' })).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
});
