import type { NewsArticle } from '../../../domain/documents/news';
import type { Backend } from './backend';
import type { Phone } from './phone';

export async function getTopStories(server: Backend): Promise<NewsArticle[]> {
  return (await server.db.doc('news_sections/general').get()).get('articles');
}

export function openNewsTab({ page }: Phone) {
  return page.getByRole('tab', { name: 'News' }).click();
}

export function getArticleLink({ page }: Phone, title: string) {
  return page.getByRole('link', { name: title });
}
