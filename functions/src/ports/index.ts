import type { Clock } from '../../../domain/time';
import type { Feed } from '../news/publishers';
import type { GuideProvider } from './guide';
import type { IceProvider } from './iceProvider';
import type { Mailer } from './mailer';
import type { MediaStorage } from './mediaStorage';
import type { PushSender } from './pushSender';
import type { SmsSender } from './smsSender';

/** Adapters that the operator supplies. With a null slot, the feature reports itself unavailable. */
export interface ServerProviders {
  pushSender: PushSender | null;
  mediaStorage: MediaStorage | null;
  guide: GuideProvider | null;
  smsSender: SmsSender | null;
}

export interface ServerPorts extends ServerProviders {
  clock: Clock;
  /** The HMAC key for e-mail addresses, codes and rate-limit subjects. It must never change. */
  hashSecret: string;
  mailer: Mailer;
  iceProvider: IceProvider;
  feeds: Feed[];
  /** Performs the HTTP request for a publisher's feed. */
  fetchFeed(url: string, init: RequestInit): Promise<Response>;
}
