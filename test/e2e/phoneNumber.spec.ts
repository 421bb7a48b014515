import { hashPhoneNumber } from '../../domain/phone';
import { createMemberWithPhone, generatePhoneNumber } from '../fixtures/friends';
import { createMember } from '../support/factories';
import { openTab, pressDialogButton } from './steps/account';
import { getButton } from './steps/conversation';
import { getVisibleText } from './steps/friends';
import type { Backend } from './support/backend';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function openPhoneNumberScreen(phone: Phone) {
  await openTab(phone, 'Me');
  await phone.page.getByRole('button', { name: /^Phone number/ }).click();
}

async function submitNumber(phone: Phone, typed: string) {
  await phone.page.getByLabel('Mobile number').fill(typed);
  await getButton(phone, 'Text me a code').click();
}

async function readOwnerId(server: Backend, phoneNumber: string) {
  const snapshot = await server.db.doc(`contact_matches/${hashPhoneNumber(phoneNumber)}`).get();
  return snapshot.get('user_id');
}

test('a member proves a number by SMS code', async ({ server, openPhone }) => {
  const member = await createMember(server);
  const phoneNumber = generatePhoneNumber();
  const phone = await openPhone({ member });

  await openPhoneNumberScreen(phone);
  await submitNumber(phone, `303 555 ${phoneNumber.slice(-4)}`);
  await expect(phone.page.getByLabel('6-digit code')).toBeVisible();
  await phone.page.getByLabel('6-digit code').fill(await server.readCode(phoneNumber));
  await getButton(phone, 'Confirm number').click();

  await expect(phone.page.getByText('Your number is confirmed')).toBeVisible();
  expect(await readOwnerId(server, phoneNumber)).toBe(member.id);
});

test('an incomplete number is explained', async ({ server, openPhone }) => {
  const phone = await openPhone({ member: await createMember(server) });

  await openPhoneNumberScreen(phone);
  await submitNumber(phone, '555 0142');

  await expect(getVisibleText(phone, 'Enter the whole number.')).toBeVisible();
  expect(await phone.findAccessibilityViolations()).toEqual([]);
});

test('a member removes their number', async ({ server, openPhone }) => {
  const member = await createMemberWithPhone(server);
  const phone = await openPhone({ member });

  await openPhoneNumberScreen(phone);
  await getButton(phone, 'Remove number').click();
  await pressDialogButton(phone, 'Remove number');

  await expect(phone.page.getByLabel('Mobile number')).toBeVisible();
  expect(await readOwnerId(server, member.phoneNumber)).toBeUndefined();
});
