import { Timestamp } from 'firebase-admin/firestore';
import { deleteNews } from '../../dev/news/deleteNews';
import type { Interest } from '../../domain/catalog';
import { HOUR_MS } from '../../domain/time';
import { createMember } from '../support/factories';
import type { Backend } from './support/backend';
import { expect, test } from './support/fixtures';
import { getArticleLink, getTopStories, openNewsTab } from './support/news';

function saveTopStory(server: Backend, title: string, timeMs = server.clock.now()) {
  const article = {
    title,
    description: '',
    url: 'https://news.test/story',
    source: 'Gazette',
    lean: 'centre',
    published_at: timeMs,
  };
  return server.db
    .doc('news_sections/general')
    .set({ category: 'general', articles: [article], updated_at: Timestamp.fromMillis(timeMs) });
}

test.describe('after a refresh of the development feeds', () => {
  const interests: Interest[] = ['politics', 'football', 'cricket', 'music'];

  test.beforeEach(({ server }) => server.runSweep('refreshNews'));

  test('Top stories come before the groups for the interests', async ({ server, openPhone }) => {
    const phone = await openPhone({ member: await createMember(server, { interests }) });

    await openNewsTab(phone);

    await expect(phone.page.getByRole('heading')).toHaveText([
      'News',
      'Top stories',
      'Politics',
      'Sport',
      'Music',
    ]);
    await expect(phone.page.getByText('Football · Cricket')).toBeVisible();
  });

  test('the leans have equal shares, and the tab says so', async ({ server, openPhone }) => {
    const member = await createMember(server, { interests: ['politics'] });
    const phone = await openPhone({ member });

    await openNewsTab(phone);

    await expect(phone.page.getByText('left, centre and right take turns')).toBeVisible();
    for (const label of ['Leans left', 'Centre', 'Leans right']) {
      await expect(phone.page.getByText(label, { exact: true })).toHaveCount(4);
    }
  });

  for (const theme of ['light', 'dark'] as const) {
    test(`the ${theme} brief is accessible at 320 wide`, async ({ server, openPhone }) => {
      const member = await createMember(server, { interests });
      const phone = await openPhone({ member, theme, width: 320, height: 640 });
      const [story] = await getTopStories(server);

      await openNewsTab(phone);

      await expect(getArticleLink(phone, story.title)).toBeVisible();
      expect(await phone.findAccessibilityViolations()).toEqual([]);
    });
  }
});

test.describe('starting with no news', () => {
  test.beforeEach(({ server }) => deleteNews(server));

  test('an article shows its title as text, its source and its time', async ({
    server,
    openPhone,
  }) => {
    await saveTopStory(server, 'The <b> tag & you', Date.UTC(2026, 2, 14, 9, 30));
    const phone = await openPhone({ member: await createMember(server) });

    await openNewsTab(phone);

    await expect(getArticleLink(phone, 'The <b> tag & you')).toHaveText(/Gazette\s*Mar 14/);
  });

  test('the refresh button loads newer stories', async ({ server, openPhone }) => {
    await saveTopStory(server, 'Earlier story');
    const phone = await openPhone({ member: await createMember(server) });
    await openNewsTab(phone);
    await expect(getArticleLink(phone, 'Earlier story')).toBeVisible();
    await saveTopStory(server, 'Later story');

    await phone.page.getByRole('button', { name: 'Refresh the news' }).click();

    await expect(getArticleLink(phone, 'Later story')).toBeVisible();
  });

  test('a stale brief reloads on return to the foreground', async ({ server, openPhone }) => {
    await saveTopStory(server, 'Earlier story');
    const phone = await openPhone({ member: await createMember(server) });
    await openNewsTab(phone);
    await expect(getArticleLink(phone, 'Earlier story')).toBeVisible();
    await phone.setBackground(true);
    await saveTopStory(server, 'Later story');
    // TanStack Query measures staleness with Date.now(), not with the Clock port.
    await phone.page.clock.setSystemTime(Date.now() + HOUR_MS / 2);

    await phone.setBackground(false);

    await expect(getArticleLink(phone, 'Later story')).toBeVisible();
  });

  test('a cold start offline shows the cached brief and its timestamp', async ({
    server,
    openPhone,
  }) => {
    await saveTopStory(server, 'Cached story', Date.UTC(2026, 2, 14, 9, 30));
    const phone = await openPhone({ member: await createMember(server), timeZone: 'Asia/Kolkata' });
    await openNewsTab(phone);
    await expect(getArticleLink(phone, 'Cached story')).toBeVisible();

    await phone.restartApp({ isOnline: false });
    await openNewsTab(phone);

    await expect(getArticleLink(phone, 'Cached story')).toBeVisible();
    await expect(phone.page.getByText(/Last updated: March 14, 2026, 3:00\sPM/)).toBeVisible();
  });

  test('a refresh offline says so and keeps the brief', async ({ server, openPhone }) => {
    await saveTopStory(server, 'Cached story');
    const phone = await openPhone({ member: await createMember(server) });
    await openNewsTab(phone);
    await expect(getArticleLink(phone, 'Cached story')).toBeVisible();
    await phone.setOffline(true);

    await phone.page.getByRole('button', { name: 'Refresh the news' }).click();

    await expect(phone.page.getByRole('button', { name: "You're offline" })).toBeVisible();
    await expect(getArticleLink(phone, 'Cached story')).toBeVisible();
  });

  test('with nothing cached, the brief loads on reconnection', async ({ server, openPhone }) => {
    await saveTopStory(server, 'First story');
    const phone = await openPhone({ member: await createMember(server) });
    await expect(phone.page.getByRole('tab', { name: 'News' })).toBeVisible();
    await phone.setOffline(true);
    await openNewsTab(phone);
    await expect(phone.page.getByText("when you're back online").last()).toBeVisible();

    await phone.setOffline(false);

    await expect(getArticleLink(phone, 'First story')).toBeVisible();
  });

  test('the empty state offers to check again', async ({ server, openPhone }) => {
    const phone = await openPhone({ member: await createMember(server) });
    await openNewsTab(phone);
    await expect(phone.page.getByText('No stories yet')).toBeVisible();
    await saveTopStory(server, 'First story');

    await phone.page.getByRole('button', { name: 'Check again' }).click();

    await expect(getArticleLink(phone, 'First story')).toBeVisible();
  });

  test('a member without interests is prompted to add some', async ({ server, openPhone }) => {
    await saveTopStory(server, 'First story');
    const phone = await openPhone({ member: await createMember(server, { interests: [] }) });
    await openNewsTab(phone);

    await phone.page.getByRole('button', { name: 'Choose interests' }).click();
    await phone.page.getByRole('checkbox', { name: 'Music' }).click();
    await phone.page.getByRole('button', { name: 'Save' }).click();

    await expect(getArticleLink(phone, 'First story')).toBeVisible();
  });
});
