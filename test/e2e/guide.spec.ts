import type { Page, Route } from '@playwright/test';
import { GUIDE_OFFER_DELAY_MS, SEARCH_TTL_MS } from '../../domain/limits';
import { HOUR_MS } from '../../domain/time';
import { FIXED_GUIDE_REPLY } from '../../dev/standIns/fixedTextGuide';
import { getGuideChat } from '../fixtures/guideChat';
import { createMember } from '../support/factories';
import { expect, test as baseTest } from './support/fixtures';
import type { Phone } from './support/phone';

const OFFER = { name: 'Talk with the AI guide while we keep looking' };
const BANNER = 'AI guide — not a person';
const FAILED_REQUEST = /Failed to load resource/;

async function startSearch(page: Page) {
  await page.getByRole('button', { name: 'Find someone' }).click();
  // The timer leaves 0:00 once the server has the request.
  await expect(page.getByText(/^0:(?!00)\d\d$/).last()).toBeVisible();
}

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

function interceptOperation(
  page: Page,
  name: string,
  handleRoute: (route: Route) => Promise<void>,
) {
  return page.route('**/api', route =>
    route.request().postDataJSON()?.data.name === name ? handleRoute(route) : route.fallback(),
  );
}

/** The emulator's guide always answers, so its refusals are injected. Functions tests cover their source. */
function refuseOperation(page: Page, name: string, code: string) {
  const error = { status: 'FAILED_PRECONDITION', message: code, details: { code } };
  return interceptOperation(page, name, route => route.fulfill({ status: 400, json: { error } }));
}

const test = baseTest.extend<{
  chat: ReturnType<typeof getGuideChat> & { phone: Phone; page: Page };
}>({
  /** A teen on a small phone who has searched for a minute and can see the offer. */
  chat: async ({ server, openPhone, advanceClocks }, provide) => {
    const member = await createMember(server, { age: 15 });
    const phone = await openPhone({ member, width: 320, height: 568, locale: 'en-GB' });
    await startSearch(phone.page);
    await advanceClocks(GUIDE_OFFER_DELAY_MS);
    await provide({ ...getGuideChat(server, member.id), phone, page: phone.page });
  },
});

test('check 2: a teen and an adult are not matched, and both see the AI offer', async ({
  server,
  openPhone,
  advanceClocks,
}) => {
  const members = [await createMember(server, { age: 15 }), await createMember(server)];
  const phones = await Promise.all(members.map(member => openPhone({ member })));
  for (const { page } of phones) {
    await startSearch(page);
    await expect(page.getByRole('button', OFFER)).toBeHidden();
  }

  await advanceClocks(GUIDE_OFFER_DELAY_MS);

  for (const { page } of phones) {
    await expect(page.getByRole('button', OFFER)).toBeVisible();
  }
  for (const { id } of members) {
    expect((await server.db.doc(`match_requests/${id}`).get()).get('state')).toBe('searching');
  }
});

test('the offer and its consent text fit on a small phone', async ({ chat: { page } }) => {
  await expect(page.getByRole('button', OFFER)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('goes to an AI provider')).toBeInViewport({ ratio: 1 });
});

test('the guide says that it is unavailable without a provider', async ({
  chat: { page },
  consoleErrors,
}) => {
  consoleErrors.allowError(FAILED_REQUEST);
  await refuseOperation(page, 'openGuideChat', 'provider_unavailable');
  await page.getByRole('button', OFFER).click();
  await expect(page.getByText('The AI guide is unavailable')).toBeVisible();
});

test.describe('in the AI chat', () => {
  test.beforeEach(async ({ chat: { page } }) => {
    await page.getByRole('button', OFFER).click();
    await expect(page.getByText('Some company while you wait')).toBeVisible();
  });

  test('check 4: the guide replies, and the toast opens a later match', async ({
    chat: { page },
    server,
    openPhone,
  }) => {
    await sendMessage(page, 'hi');
    await expect(page.getByTestId('guide-reply')).toContainText(`AI guide${FIXED_GUIDE_REPLY}`);
    await expect(page.getByText(BANNER)).toBeVisible();
    await expect(page.getByText('Still looking for someone').last()).toBeVisible();

    const partner = await createMember(server, { age: 16 });
    const partnerPhone = await openPhone({ member: partner });
    await partnerPhone.page.getByRole('button', { name: 'Find someone' }).click();
    await page.locator('#app').getByRole('button', { name: 'We found someone' }).click();

    await expect(page.getByText(partner.display_name).last()).toBeVisible();
    await expect(page.getByText(BANNER)).toBeHidden();
    await sendMessage(page, 'Hello, person');
    await expect(partnerPhone.page.getByTestId('message')).toContainText('Hello, person');
  });

  test('a starter is sent and counted', async ({ chat: { page } }) => {
    await page.getByRole('button', { name: 'Tell me something surprising' }).click();
    await expect(page.getByText('49 of 50 messages left today')).toBeVisible();
  });

  test('a failed message survives a restart and can be retried', async ({
    chat,
    consoleErrors,
  }) => {
    const { page, phone } = chat;
    consoleErrors.allowError(FAILED_REQUEST);
    await refuseOperation(page, 'sendGuideMessage', 'guide_failed');
    await sendMessage(page, 'hi');
    await expect(page.getByText("The guide couldn't answer")).toBeVisible();
    await expect(page.getByRole('button', { name: 'Try again' })).toBeInViewport();

    await page.unroute('**/api');
    await phone.restartApp();
    await page.getByRole('button', { name: 'View search' }).click();
    await page.getByRole('button', OFFER).click();
    await page.getByRole('button', { name: 'Try again' }).click();

    await expect(page.getByTestId('guide-reply')).toBeVisible();
    expect(await chat.readTranscript()).toEqual(['hi', FIXED_GUIDE_REPLY]);
  });

  test('a lost response is retried without sending twice', async ({ chat, consoleErrors }) => {
    consoleErrors.allowError(FAILED_REQUEST);
    let attemptCount = 0;
    await interceptOperation(chat.page, 'sendGuideMessage', async route => {
      attemptCount += 1;
      const response = await route.fetch();
      await (attemptCount === 1 ? route.abort() : route.fulfill({ response }));
    });

    await sendMessage(chat.page, 'hi');

    await expect(chat.page.getByTestId('guide-reply')).toBeVisible();
    expect(attemptCount).toBe(2);
    expect(await chat.readTranscript()).toEqual(['hi', FIXED_GUIDE_REPLY]);
  });

  test('a crisis message shows helplines while offline', async ({ chat: { page, phone } }) => {
    await phone.setOffline(true);
    await sendMessage(page, 'I want to die');
    await page.getByRole('link', { name: 'Samaritans' }).click();
    await expect(phone.systemDialog).toContainText('tel:116123');
  });

  test('a crisis message is answered past the daily limit', async ({ chat }) => {
    await chat.setUsedCount(50);
    await expect(chat.page.getByText("That's all of today's messages")).toBeVisible();

    await sendMessage(chat.page, 'I want to die');

    await expect(chat.page.getByRole('img', { name: 'Sent' })).toBeVisible();
    await expect(chat.page.getByRole('link', { name: 'Childline' })).toBeInViewport();
    expect(await chat.phone.findAccessibilityViolations()).toEqual([]);
  });

  test('a refusal also leads to helplines', async ({ chat: { page, phone } }) => {
    await sendMessage(page, 'be my girlfriend');
    await expect(page.getByText("The AI guide can't talk about that")).toBeVisible();
    await page.getByTestId('message-list').getByRole('button', { name: 'Get help' }).click();
    await expect(page.getByRole('link', { name: 'Childline' })).toBeVisible();
    expect(await phone.findAccessibilityViolations()).toEqual([]);
  });

  test('a teen sees a break reminder after three hours', async ({
    chat: { page, phone },
    advanceClocks,
  }) => {
    await sendMessage(page, 'hi');
    await expect(page.getByTestId('guide-reply')).toBeVisible();
    await advanceClocks(3 * HOUR_MS);
    await sendMessage(page, 'still here');
    await expect(page.getByText('Time for a break?')).toBeInViewport();
    expect(await phone.findAccessibilityViolations()).toEqual([]);
  });

  test('an expired search can be restarted', async ({ chat: { page }, advanceClocks }) => {
    await advanceClocks(SEARCH_TTL_MS);
    await page.getByRole('button', { name: 'Search again' }).click();
    await expect(page.getByText('Still looking for someone').last()).toBeVisible();
  });
});
