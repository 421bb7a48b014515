import { randomInt, randomUUID } from 'node:crypto';
import type { Backend } from '../support/backend';
import { expect } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { getButton } from './conversation';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function generateDisplayName() {
  return `Newcomer ${randomInt(1e8)
    .toString(4)
    .replace(/[013]/g, digit => String(Number(digit) + 6))}`;
}

export async function requestCode(phone: Phone, email: string) {
  await getButton(phone, 'Sign in with e-mail').click();
  await phone.page.getByLabel('E-mail address').fill(email);
  await getButton(phone, 'Send code').click();
  await expect(phone.page.getByLabel('6-digit code')).toBeVisible();
}

export async function submitCode(phone: Phone, code: string) {
  await phone.page.getByLabel('6-digit code').fill(code);
  await getButton(phone, 'Sign in').click();
}

export async function signIn(phone: Phone, server: Backend, email: string) {
  await requestCode(phone, email);
  await submitCode(phone, await server.readCode(email));
}

export async function submitPrivateDetails(phone: Phone, birthdate: string) {
  await phone.page.getByLabel('Real name').fill('Private Realname');
  await phone.page.getByRole('button', { name: /^Birthdate/ }).click();
  await phone.pickDate(birthdate);
  await getButton(phone, 'Continue').click();
  await getButton(phone, "Yes, that's right").click();
}

export async function completeOnboarding(phone: Phone, displayName: string) {
  await submitPrivateDetails(phone, '1995-04-12');
  await phone.page.getByLabel('Display name').fill(displayName);
  await getButton(phone, 'Continue').click();
  await phone.page.getByRole('checkbox', { name: /^Company/ }).click();
  await phone.page.getByRole('checkbox', { name: 'Music' }).click();
  await getButton(phone, 'Continue').click();
  await expect(phone.page.getByText('No conversations yet — find someone')).toBeVisible();
}

export function openTab({ page }: Phone, name: string) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export function pressDialogButton({ page }: Phone, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
