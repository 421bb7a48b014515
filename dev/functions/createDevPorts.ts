import { FEEDS } from '../../functions/src/news/publishers';
import type { ServerPorts } from '../../functions/src/ports';
import { getOrigin } from '../addresses';
import { listFictionalFeeds } from '../news/fictionalFeeds';
import { createDevIceProvider } from '../standIns/createDevIceProvider';
import { createDiskMediaStorage, type DiskMediaStorage } from '../standIns/diskMediaStorage';
import { fixedTextGuide } from '../standIns/fixedTextGuide';
import { createInboxMailer, createInboxSmsSender } from '../standIns/inbox';
import { createRelayPushSender } from '../standIns/relayPush';
import { createSharedClock, type SharedClock } from '../standIns/sharedClock';

export interface DevPorts extends ServerPorts {
  clock: SharedClock;
  mediaStorage: DiskMediaStorage;
}

/** Reads the environment variables that startBackend sets. */
export function createDevPorts(): DevPorts {
  const { PORCHLIGHT_DATA_DIRECTORY: dataDirectory, PORCHLIGHT_LIVE_NEWS: liveNews } = process.env;
  if (!dataDirectory) {
    throw new Error('PORCHLIGHT_DATA_DIRECTORY is not set. Use "npm run dev" or "npm test".');
  }
  const origin = getOrigin('standIns');
  return {
    clock: createSharedClock(dataDirectory),
    hashSecret: 'development-only',
    mailer: createInboxMailer(origin),
    smsSender: createInboxSmsSender(origin),
    pushSender: createRelayPushSender(origin),
    mediaStorage: createDiskMediaStorage(dataDirectory, origin),
    guide: fixedTextGuide,
    iceProvider: createDevIceProvider(),
    feeds: liveNews === 'true' ? FEEDS : listFictionalFeeds(origin),
    fetchFeed: fetch,
  };
}
