import type { PushGateway } from '../../app/ports/pushGateway';
import type { PushPayload } from '../../domain/push';
import type { PushSender, PushTarget } from '../../functions/src/ports/pushSender';

type MessageListener = (data: unknown) => Promise<void>;

/** Records each push, and delivers it in-process to the gateway that registered its token. */
export class InMemoryPushSender implements PushSender {
  readonly sent: { target: PushTarget; payload: PushPayload }[] = [];
  /** sendPush reports these push tokens as invalid. */
  readonly invalidTokens = new Set<string>();
  private readonly listenersByToken = new Map<string, Set<MessageListener>>();

  async sendPush(target: PushTarget, payload: PushPayload) {
    if (this.invalidTokens.has(target.push_token)) {
      return 'invalid_token' as const;
    }
    this.sent.push({ target, payload });
    const listeners = this.listenersByToken.get(target.push_token) ?? [];
    await Promise.all([...listeners].map(listener => listener(payload)));
    return 'sent' as const;
  }

  createGateway(pushToken: string): PushGateway {
    const listeners = new Set<MessageListener>();
    return {
      onTokens(listener) {
        listener({ pushToken, voipToken: null });
        return () => {};
      },
      register: async token => {
        this.listenersByToken.set(token, listeners);
      },
      onMessage(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      // This service displays no notification itself, so none is ever opened.
      onOpen: () => () => {},
    };
  }
}
