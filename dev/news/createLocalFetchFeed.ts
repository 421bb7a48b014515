import type { ServerPorts } from '../../functions/src/ports';

export function getLocalFeedPath(feedUrl: string): string {
  return `/news/feeds/${encodeURIComponent(feedUrl)}`;
}

/** Sends the request for each publisher's feed to the local feed server at `origin` instead. */
export function createLocalFetchFeed(origin: string): ServerPorts['fetchFeed'] {
  return (feedUrl, init) => fetch(`${origin}${getLocalFeedPath(feedUrl)}`, init);
}
