import type { PushGateway } from '../../app/ports/pushGateway';
import type { KeyValueStorage } from '../../app/ports/storage';
import type { NetworkMonitor } from '../../app/ports/system';
import type { PushPayload } from '../../domain/push';
import { SECOND_MS, systemClock, waitForDelay } from '../../domain/time';
import type { PushSender } from '../../functions/src/ports/pushSender';
import { fetchOrThrow, postJson } from './http';

export interface QueuedPush {
  id: string;
  payload: PushPayload;
}

type TokenStorage = Pick<KeyValueStorage, 'getItem' | 'setItem'>;

const TOKEN_PREFIX = 'relay-';
const ISSUED_TOKEN_KEY = 'issued_token';
const REGISTERED_TOKEN_KEY = 'registered_token';
const RETRY_DELAY_MS = SECOND_MS;

export function createRelayPushSender(origin: string): PushSender {
  return {
    async sendPush({ push_token }, payload) {
      if (!push_token.startsWith(TOKEN_PREFIX)) {
        return 'invalid_token';
      }
      await postJson(`${origin}/push/${encodeURIComponent(push_token)}`, payload);
      return 'sent';
    },
  };
}

async function getOrCreateToken(storage: TokenStorage): Promise<string> {
  const token =
    (await storage.getItem(ISSUED_TOKEN_KEY)) ??
    `${TOKEN_PREFIX}${Math.random().toString(36).slice(2)}`;
  await storage.setItem(ISSUED_TOKEN_KEY, token);
  return token;
}

/** Long-polls until `signal` aborts. Each request acknowledges the previous push. */
async function pollPushes(
  queueUrl: string,
  signal: AbortSignal,
  onPush: (payload: PushPayload) => void,
): Promise<void> {
  let lastPushId = '';
  while (!signal.aborted) {
    try {
      const response = await fetchOrThrow(`${queueUrl}?acknowledged=${lastPushId}`, { signal });
      const push: QueuedPush | null = await response.json();
      if (push) {
        lastPushId = push.id;
        onPush(push.payload);
      }
    } catch {
      if (!signal.aborted) {
        await waitForDelay(systemClock, RETRY_DELAY_MS);
      }
    }
  }
}

/** While the device is offline, pushes wait in the relay's queue. */
export function createRelayPushGateway(
  origin: string,
  storage: TokenStorage,
  network: NetworkMonitor,
): PushGateway {
  const listeners = new Set<(data: unknown) => Promise<void>>();
  const issuedToken = getOrCreateToken(storage);
  let registeredToken: string | null = null;
  let isOnline = false;
  let pollController: AbortController | undefined;

  function restartPolling(): void {
    pollController?.abort();
    if (isOnline && registeredToken !== null) {
      pollController = new AbortController();
      void pollPushes(`${origin}/push/${registeredToken}`, pollController.signal, payload =>
        listeners.forEach(listener => listener(payload)),
      );
    }
  }

  function setRegisteredToken(token: string | null): void {
    if (token !== null && token !== registeredToken) {
      registeredToken = token;
      restartPolling();
    }
  }

  void storage.getItem(REGISTERED_TOKEN_KEY).then(setRegisteredToken);
  network.subscribe(nextIsOnline => {
    isOnline = nextIsOnline;
    restartPolling();
  });

  return {
    onTokens(listener) {
      let isSubscribed = true;
      void issuedToken.then(pushToken => isSubscribed && listener({ pushToken, voipToken: null }));
      return () => {
        isSubscribed = false;
      };
    },
    async register(token) {
      await storage.setItem(REGISTERED_TOKEN_KEY, token);
      setRegisteredToken(token);
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    // The relay displays no notification itself, so none is ever opened.
    onOpen: () => () => {},
  };
}
