import { createCoturnIceProvider } from './createCoturnIceProvider';

const URLS = ['turn:turn.example.com', 'turns:turn.example.com:443'];
const provider = createCoturnIceProvider(URLS, 'secret');

test('the credential is the base64 HMAC-SHA1 of a username that expires in an hour', () => {
  const settings = provider.createIceSettings({ callId: 'call', requiresRelay: false, nowMs: 500 });

  // printf 3600:call | openssl dgst -sha1 -hmac secret -binary | base64
  expect(settings.iceServers).toEqual([
    { urls: URLS, username: '3600:call', credential: 'AMZgpSyV35Bq8j/gMOxo2nTdlSM=' },
  ]);
});

test.each([
  [true, 'relay'],
  [false, 'all'],
])('requiresRelay %s gives the policy "%s"', (requiresRelay, expectedPolicy) => {
  const settings = provider.createIceSettings({ callId: 'call', requiresRelay, nowMs: 0 });

  expect(settings.iceTransportPolicy).toBe(expectedPolicy);
});
