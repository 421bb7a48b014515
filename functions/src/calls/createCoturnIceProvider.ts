import { createHmac } from 'node:crypto';
import { HOUR_MS, SECOND_MS } from '../../../domain/time';
import type { IceProvider } from '../ports/iceProvider';

const CREDENTIAL_TTL_MS = HOUR_MS;

/** Issues credentials for a coturn server that runs with `use-auth-secret` and `sharedSecret`. */
export function createCoturnIceProvider(urls: string[], sharedSecret: string): IceProvider {
  return {
    createIceSettings({ callId, requiresRelay, nowMs }) {
      const username = `${Math.floor((nowMs + CREDENTIAL_TTL_MS) / SECOND_MS)}:${callId}`;
      const credential = createHmac('sha1', sharedSecret).update(username).digest('base64');
      return {
        iceServers: [{ urls, username, credential }],
        iceTransportPolicy: requiresRelay ? 'relay' : 'all',
      };
    },
  };
}
