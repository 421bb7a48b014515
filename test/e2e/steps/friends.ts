import type { DeviceContact } from '../../../app/ports/addressBook';
import { DAY_MS, toUtcDate } from '../../../domain/time';
import type { Phone } from '../support/phone';
import { openTab } from './account';

export function buildContact(name: string, ...phoneNumbers: string[]): DeviceContact {
  return { id: `${name} ${phoneNumbers}`, name, phoneNumbers };
}

/** Returns the friendship fields of a streak that was last completed yesterday. */
export function buildStreak(dayCount: number, nowMs: number) {
  const yesterday = toUtcDate(nowMs - DAY_MS);
  return {
    streak_count: dayCount,
    streak_last_day: yesterday,
    day_flags: { a: yesterday, b: yesterday },
  };
}

/** Ignores the screens under the top one, which stay mounted. */
export function getVisibleText({ page }: Phone, text: string) {
  return page.getByText(text).filter({ visible: true });
}

export async function openContacts(phone: Phone) {
  await openTab(phone, 'Friends');
  await openTab(phone, 'From contacts');
}
