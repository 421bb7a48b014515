import { createCoturnIceProvider } from '../../functions/src/calls/createCoturnIceProvider';
import type { IceProvider } from '../../functions/src/ports/iceProvider';

/** Two phones on one machine connect directly. `npm run test:relay` sets a local coturn instead. */
export function createDevIceProvider(): IceProvider {
  const { PORCHLIGHT_TURN_URL: url, PORCHLIGHT_TURN_SECRET: secret } = process.env;
  return url && secret
    ? createCoturnIceProvider([url], secret)
    : { createIceSettings: () => ({ iceServers: [], iceTransportPolicy: 'all' }) };
}
