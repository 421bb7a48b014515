import type { NewsArticle } from '../../domain/documents/news';
import { createMember } from '../support/factories';
import { getButton } from './steps/conversation';
import { test as baseTest, expect } from './support/fixtures';
import { getArticleLink, getTopStories, openNewsTab } from './support/news';
import type { Phone } from './support/phone';

const ARTICLE_URL_PATTERN = '**/news/articles/**';

/** `phone` shows the News tab, whose first article is `story`. */
const test = baseTest.extend<{ story: NewsArticle; phone: Phone }>({
  story: async ({ server }, provide) => {
    await server.runSweep('refreshNews');
    await provide((await getTopStories(server))[0]);
  },
  phone: async ({ server, openPhone, story }, provide) => {
    const phone = await openPhone({ member: await createMember(server) });
    await openNewsTab(phone);
    await expect(getArticleLink(phone, story.title)).toBeVisible();
    await provide(phone);
  },
});

function getPageHeading({ page }: Phone) {
  return page.frameLocator('.web-view').getByRole('heading');
}

async function followPageLink(phone: Phone) {
  await phone.page.frameLocator('.web-view').getByRole('link').click();
  await expect(getPageHeading(phone)).toHaveText('About these stories');
}

test('an article opens in the app under its publisher', async ({ phone, story }) => {
  await getArticleLink(phone, story.title).click();

  await expect(getPageHeading(phone)).toHaveText(story.title);
  await expect(phone.page.getByRole('heading', { name: story.source })).toBeVisible();
  expect(await phone.findAccessibilityViolations()).toEqual([]);
});

test('a progress bar shows until the page has loaded', async ({ phone, story }) => {
  const progressBar = phone.page.getByRole('progressbar', { name: 'Loading the page' });
  await phone.page.route(ARTICLE_URL_PATTERN, async route => {
    await expect(progressBar).toBeVisible();
    await route.continue();
  });

  await getArticleLink(phone, story.title).click();

  await expect(getPageHeading(phone)).toHaveText(story.title);
  await expect(progressBar).toBeHidden();
});

test('Back steps through followed links before it leaves', async ({ phone, story }) => {
  await getArticleLink(phone, story.title).click();
  await followPageLink(phone);

  await getButton(phone, 'Back').click();
  await expect(getPageHeading(phone)).toHaveText(story.title);

  await getButton(phone, 'Back').click();
  await expect(getArticleLink(phone, story.title)).toBeVisible();
});

test('Close leaves at once from a followed link', async ({ phone, story }) => {
  await getArticleLink(phone, story.title).click();
  await followPageLink(phone);

  await getButton(phone, 'Close').click();

  await expect(getArticleLink(phone, story.title)).toBeVisible();
});

test('Share offers the title and the link', async ({ phone, story }) => {
  await getArticleLink(phone, story.title).click();

  await getButton(phone, 'Share').click();

  await expect(phone.systemDialog).toContainText(`${story.title} ${story.url}`);
});

test('the article can be opened in the system browser', async ({ phone, story }) => {
  await getArticleLink(phone, story.title).click();

  await getButton(phone, 'Open in your browser').click();

  await expect(phone.systemDialog.getByRole('link')).toHaveText(story.url);
});

test('a page that failed to load can be retried', async ({ phone, story }) => {
  await phone.page.route(ARTICLE_URL_PATTERN, route => route.abort());
  await getArticleLink(phone, story.title).click();
  await expect(phone.page.getByText("The publisher's site didn't respond")).toBeVisible();
  await phone.page.unroute(ARTICLE_URL_PATTERN);

  await getButton(phone, 'Try again').click();

  await expect(getPageHeading(phone)).toHaveText(story.title);
});

test('an article opened offline loads on reconnection', async ({ phone, story }) => {
  await phone.setOffline(true);
  await getArticleLink(phone, story.title).click();
  await expect(phone.page.getByText("when you're back online").last()).toBeVisible();

  await phone.setOffline(false);

  await expect(getPageHeading(phone)).toHaveText(story.title);
});
