import type { Backend } from '../support/backend';
import { expect } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { openTab, pressDialogButton } from './account';
import { getButton } from './conversation';

export async function openSetting(phone: Phone, name: string) {
  await openTab(phone, 'Me');
  await getButton(phone, name).click();
}

export async function openReportSheet(phone: Phone) {
  await getButton(phone, 'Conversation options').click();
  await pressDialogButton(phone, 'Report');
}

export function getReportNote({ page }: Phone) {
  return page.getByLabel('Note (optional)');
}

export async function sendReport(phone: Phone, reason: string) {
  await phone.page.getByRole('radio', { name: reason }).click();
  await getButton(phone, 'Send report').click();
  await expect(getReportNote(phone)).toBeHidden();
}

export async function submitDeletion(phone: Phone, confirmation: string) {
  await phone.page.getByLabel('Type DELETE to confirm').fill(confirmation);
  await getButton(phone, 'Delete my account').click();
}

/** The queue is global, so it would list the cases of earlier tests. */
export async function clearModerationQueue({ db }: Backend) {
  for (const path of ['moderation_cases', 'reports']) {
    await db.recursiveDelete(db.collection(path));
  }
}

export function getCaseRow({ page }: Phone, member: { display_name: string }) {
  return page.getByRole('button', { name: member.display_name });
}

/** Presses `action`, selects `reason` if the action needs one, and confirms. */
export async function applyDecision(phone: Phone, action: string, reason?: string) {
  await getButton(phone, action).first().click();
  if (reason !== undefined) {
    await pressDialogButton(phone, reason);
  }
  await pressDialogButton(phone, action);
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}
