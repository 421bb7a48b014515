import { ManualClock } from '../../../test/support/manualClock';
import { updateRuntime } from '../../redux/slices/runtimeSlice';
import { createAppStore } from '../../redux/store';
import { createQueryClient } from './createQueryClient';
import { createLiveQueryRegistry } from './liveQueries';

const queryClient = createQueryClient();
afterEach(() => queryClient.clear());

function createFixture() {
  const clock = new ManualClock();
  const store = createAppStore();
  const unsubscribe = jest.fn();
  const liveQuery = { queryKey: ['example'], subscribe: jest.fn(() => unsubscribe) };
  const registry = createLiveQueryRegistry({ ports: { clock }, store }, queryClient);
  const releaseQuery = registry.retainQuery(liveQuery);
  return {
    clock,
    store,
    registry,
    liveQuery,
    unsubscribe,
    releaseQuery,
    getObserver: () => liveQuery.subscribe.mock.lastCall[0],
  };
}

test('a failing listener is retried after doubling delays', async () => {
  const { clock, liveQuery, getObserver } = createFixture();

  for (const [index, delayMs] of [500, 1000, 2000].entries()) {
    getObserver().onError(new Error('unavailable'));
    await clock.advance(delayMs - 1);
    expect(liveQuery.subscribe).toHaveBeenCalledTimes(index + 1);
    await clock.advance(1);
  }

  expect(liveQuery.subscribe).toHaveBeenCalledTimes(4);
});

test('the cached data remains after a listener fails', () => {
  const { getObserver } = createFixture();
  getObserver().onData('cached');

  getObserver().onError(new Error('unavailable'));

  expect(queryClient.getQueryData(['example'])).toBe('cached');
});

test('a listener detaches in the background and attaches again in the foreground', () => {
  const { store, liveQuery, unsubscribe } = createFixture();

  store.dispatch(updateRuntime({ isForeground: false }));
  expect(unsubscribe).toHaveBeenCalledTimes(1);

  store.dispatch(updateRuntime({ isForeground: true }));
  expect(liveQuery.subscribe).toHaveBeenCalledTimes(2);
});

test('a shared listener stays attached until its last release', () => {
  const { registry, liveQuery, unsubscribe, releaseQuery } = createFixture();
  const releaseSecond = registry.retainQuery(liveQuery);

  releaseQuery();
  expect(unsubscribe).not.toHaveBeenCalled();

  releaseSecond();
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
