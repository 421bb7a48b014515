import { systemClock } from '../../domain/time';
import { checkFeeds, formatHealthReport } from '../src/news/feedHealth';
import { FEEDS } from '../src/news/publishers';

/** Requests every publisher's live feed. Exits with 1 unless all of them are healthy. */
async function main(): Promise<void> {
  const results = await checkFeeds({ clock: systemClock, fetchFeed: fetch }, FEEDS);
  console.log(formatHealthReport(results));
  process.exitCode = results.every(({ status }) => status === 'ok') ? 0 : 1;
}

void main();
