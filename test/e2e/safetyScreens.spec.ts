import { createConversation, createMember, createMessage } from '../support/factories';
import { reportFromNewMembers, suspendAfterReport } from '../support/safety';
import { getButton, openConversation } from './steps/conversation';
import {
  clearModerationQueue,
  getCaseRow,
  getReportNote,
  openReportSheet,
  openSetting,
  sendReport,
} from './steps/safety';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

test('Privacy opens while signed out, with the operator and the retention periods', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await getButton(phone, 'Sign in with e-mail').click();

  await getButton(phone, 'Privacy').click();

  for (const text of ['support@porchlight.example', 'stay 14 days', 'stay 90 days']) {
    await expect(phone.page.getByText(text)).toBeVisible();
  }
});

for (const display of [
  { theme: 'light', width: 390, height: 844 },
  { theme: 'dark', width: 320, height: 568 },
] as const) {
  /** Waits for `text`, which identifies the screen, and runs axe on it. */
  async function auditScreen(phone: Phone, name: string, text: string) {
    await expect(phone.page.getByText(text).last()).toBeVisible();
    expect.soft(await phone.findAccessibilityViolations(), name).toEqual([]);
    await phone.saveScreenshot(`safety-${name}-${display.theme}`);
  }

  test(`the safety screens have no accessibility violation, ${display.theme} at ${display.width} wide`, async ({
    server,
    openPhone,
  }) => {
    await clearModerationQueue(server);
    const member = await createMember(server, { role: 'moderator' });
    const partner = await createMember(server, {
      display_name: `Maximiliana Wolfe ${display.theme}`,
      bio: 'Ask me about investments.',
    });
    const conversation = await createConversation(server, member, partner);
    await createMessage(server, conversation.id, partner.id, {
      body: 'Which school do you go to?',
    });
    await createMessage(server, conversation.id, member.id, { body: "I'd rather not say." });
    await reportFromNewMembers(server, partner, 2);
    const phone = await openPhone({ member, ...display });

    await openConversation(phone, partner);
    await openReportSheet(phone);
    await getReportNote(phone).click();
    await getReportNote(phone).fill('They asked where I live.');
    await auditScreen(phone, 'report', 'a copy of the last 20 messages');
    await sendReport(phone, 'Underage or false age');

    for (const [setting, text] of [
      ['Blocked people', 'Unblock'],
      ['Delete account', 'What stays'],
      ['About', 'Version'],
      ['Terms', 'Who can join'],
      ['Privacy', 'What we store'],
      ['Safety', 'Find a helpline'],
    ]) {
      await openSetting(phone, setting);
      await auditScreen(phone, setting.split(' ')[0].toLowerCase(), text);
      await getButton(phone, 'Back').click();
    }

    await openSetting(phone, 'Moderation queue');
    await auditScreen(phone, 'queue', '3 open reports');
    await getCaseRow(phone, partner).click();
    await auditScreen(phone, 'case', 'Reported member');

    await suspendAfterReport(server, member);
    await auditScreen(phone, 'suspended', 'Your account is suspended');
  });
}
