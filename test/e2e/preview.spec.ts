import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { getOrigin } from '../../dev/addresses';
import { seedMembers } from '../../dev/seed/seedMembers';
import type { PreviewPhoneId } from '../../dev/seed/testLogins';
import { expect, test } from './support/fixtures';

function locatePhone(page: Page, phoneId: PreviewPhoneId) {
  const panel = page.getByRole('region', { name: `Phone ${phoneId}` });
  const screen = panel.frameLocator('iframe');
  return {
    panel,
    screen,
    welcomeButton: screen.getByRole('button', { name: 'Sign in with e-mail' }),
    findButton: screen.getByRole('button', { name: 'Find someone' }),
  };
}

type PreviewPhone = ReturnType<typeof locatePhone>;

async function signIn({ panel, findButton }: PreviewPhone, displayName: string) {
  await panel.getByRole('button', { name: `Sign in as ${displayName}` }).click();
  await expect(findButton).toBeVisible();
}

function canReachServer({ screen }: PreviewPhone) {
  return screen.locator('body').evaluate(
    (_body, url) =>
      fetch(url).then(
        ({ ok }) => ok,
        () => false,
      ),
    `${getOrigin('standIns')}/inbox`,
  );
}

test.use({ viewport: { width: 1366, height: 768 } });

test.beforeEach(async ({ page, server }) => {
  await seedMembers(server);
  await page.goto('/');
  await expect(locatePhone(page, 'A').welcomeButton).toBeVisible();
});

test('two test logins are matched, and a message notifies the phone in the background', async ({
  page,
}) => {
  const [first, second] = [locatePhone(page, 'A'), locatePhone(page, 'B')];
  await second.panel.getByLabel('Notifications').selectOption('Allowed');
  await signIn(first, 'Maya');
  await signIn(second, 'Theo');

  await first.findButton.click();
  await second.findButton.click();
  await expect(second.screen.getByPlaceholder('Message')).toBeVisible();
  await second.panel.getByRole('switch', { name: 'In the background' }).check();
  await first.screen.getByPlaceholder('Message').fill('Good evening');
  await first.screen.getByRole('button', { name: 'Send', exact: true }).click();
  await second.screen.getByRole('button', { name: 'Maya Sent you a message' }).click();

  await expect(second.screen.getByText('Good evening').filter({ visible: true })).toBeVisible();
});

test('the code in the inbox signs a new address in', async ({ page }) => {
  const { panel, screen, welcomeButton } = locatePhone(page, 'A');
  await welcomeButton.click();
  await screen.getByLabel('E-mail address').fill('preview@example.com');
  await screen.getByRole('button', { name: 'Send code' }).click();

  const inboxRow = panel.getByRole('listitem').filter({ hasText: 'preview@example.com' }).first();
  await screen.getByLabel('6-digit code').fill(await inboxRow.locator('code').innerText());
  await screen.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(screen.getByLabel('Real name')).toBeVisible();
});

test('each phone keeps its own sign-in across a reload', async ({ page }) => {
  const [first, second] = [locatePhone(page, 'A'), locatePhone(page, 'B')];
  await signIn(first, 'Juno');

  await page.reload();

  await expect(first.screen.getByText('No conversations yet')).toBeVisible();
  await expect(second.welcomeButton).toBeVisible();
});

test('a test login replaces the member who is signed in', async ({ page }) => {
  const phone = locatePhone(page, 'B');
  await signIn(phone, 'Kai');

  await phone.panel.getByRole('button', { name: 'Sign in as Mateo' }).click();

  await expect(phone.screen.getByText('Language practice')).toBeVisible();
  await phone.screen.getByText('Me', { exact: true }).click();
  await expect(phone.screen.getByText('Mateo')).toBeVisible();
});

test('the offline switch cuts the traffic of that phone alone', async ({ page }) => {
  const [first, second] = [locatePhone(page, 'A'), locatePhone(page, 'B')];
  const offlineSwitch = first.panel.getByRole('switch', { name: 'Offline' });

  await offlineSwitch.check();
  await expect.poll(() => canReachServer(first)).toBe(false);
  expect(await canReachServer(second)).toBe(true);

  await offlineSwitch.uncheck();
  await expect.poll(() => canReachServer(first)).toBe(true);
});

test('the controls have no accessibility violation', async ({ page }) => {
  const { violations } = await new AxeBuilder({ page }).exclude('iframe').analyze();
  expect(violations).toEqual([]);
});
