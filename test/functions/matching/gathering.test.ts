import { createMember } from '../../support/factories';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

test.each([
  [999, 700],
  [1000, 0],
])(
  'a searcher who arrives %i ms after the first is matched after %i ms',
  async (arrivalGapMs, expectedDelayMs) => {
    const [first, second] = await Promise.all([createMember(server), createMember(server)]);
    await server.call(first.id, 'startSearch', { intent: 'company' });
    await server.clock.advance(arrivalGapMs);
    const arrivalMs = server.clock.now();

    await server.clock.advanceUntilSettled(
      server.call(second.id, 'startSearch', { intent: 'company' }),
    );

    expect((await server.db.doc(`match_requests/${second.id}`).get()).get('state')).toBe('matched');
    expect(server.clock.now() - arrivalMs).toBe(expectedDelayMs);
  },
);
