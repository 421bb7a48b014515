import type { Locator } from '@playwright/test';
import type { TestMember } from '../../support/factories';
import { expect } from '../support/fixtures';
import type { PhoneOptions } from '../support/launchPhone';
import type { Phone } from '../support/phone';

export function getButton({ page }: Phone, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getConversationRow({ page }: Phone, partner: { display_name: string }) {
  return page.getByTestId('conversation-row').filter({ hasText: partner.display_name });
}

export function getComposer({ page }: Phone) {
  return page.getByRole('textbox', { name: 'Message' });
}

export function getMessages({ page }: Phone) {
  return page.getByTestId('message');
}

export function getMessage(phone: Phone, text: string) {
  return getMessages(phone).filter({ has: phone.page.getByText(text, { exact: true }) });
}

export async function openConversation(phone: Phone, partner: { display_name: string }) {
  await getConversationRow(phone, partner).click();
  await expect(phone.page.getByTestId('message-list')).toBeVisible();
}

export async function sendText(phone: Phone, text: string) {
  await getComposer(phone).fill(text);
  await getButton(phone, 'Send').click();
}

/** Holds the last text in `message`, which is on its bubble, until the menu opens. */
export async function openMessageMenu({ page }: Phone, message: Locator) {
  await message.locator('[dir=auto]').last().hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
}

/** Holds the record button until the timer passes one second. The caller releases the mouse. */
export async function holdRecordButton(phone: Phone) {
  await getButton(phone, 'Record a voice note').hover();
  await phone.page.mouse.down();
  await waitForRecordedAudio(phone);
}

export async function waitForRecordedAudio({ page }: Phone) {
  await expect(page.getByRole('timer')).toHaveText(/^0:(?!00|01)\d\d$/);
}

export async function readStoredMessages(server: Backend, conversationId: string) {
  const { docs } = await server.db
    .collection(`conversations/${conversationId}/messages`)
    .orderBy('created_at', 'desc')
    .get();
  return docs.map(snapshot => snapshot.data()).reverse();
}

/** Opens the conversation of `member` and `partner` on a phone of each. */
export function openConversationOnBothPhones(
  openPhone: (options: PhoneOptions) => Promise<Phone>,
  member: TestMember,
  partner: TestMember,
) {
  async function openOnPhone(owner: TestMember, other: TestMember) {
    const phone = await openPhone({ member: owner });
    await openConversation(phone, other);
    return phone;
  }
  return Promise.all([openOnPhone(member, partner), openOnPhone(partner, member)]);
}

/** Advances the phone's clock through the backoff of every automatic retry. */
export async function exhaustUploadRetries(phone: Phone) {
  await expect(async () => {
    await phone.advanceClock(2000);
    expect(await getButton(phone, 'Tap to retry').isVisible()).toBe(true);
  }).toPass();
}
