import type { Unsubscribe } from '../../app/ports/subscription';
import type { LiveQuery } from '../../app/services/queries/liveQueries';
import type { SessionContext } from '../../app/services/serviceContext';

interface Observable {
  subscribe(listener: () => void): Unsubscribe;
}

/** Evaluates `isSatisfied` now and after each change of `source`, so it adds no polling delay. */
export function waitForState(source: Observable, isSatisfied: () => boolean) {
  return new Promise<void>(resolve => {
    const unsubscribe = source.subscribe(resolveIfSatisfied);
    function resolveIfSatisfied() {
      if (isSatisfied()) {
        unsubscribe();
        resolve();
      }
    }
    resolveIfSatisfied();
  });
}

export function waitForCache({ queryClient }: SessionContext, isSatisfied: () => boolean) {
  return waitForState(queryClient.getQueryCache(), isSatisfied);
}

export function waitForQueryData<Data>(
  session: SessionContext,
  { queryKey }: LiveQuery<Data>,
  isExpected: (data: Data) => boolean = () => true,
) {
  return waitForCache(session, () => {
    const data = session.queryClient.getQueryData<Data>(queryKey);
    return data !== undefined && isExpected(data);
  });
}

export function waitForEmptyOutbox({ store }: SessionContext) {
  return waitForState(store, () => store.getState().outbox.length === 0);
}
