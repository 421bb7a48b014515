import type { BrowserContext } from '@playwright/test';
import { createQueryLogger } from '../../../dev/indexes/queryLog';

/** Logs the app's Firestore queries for the index check. */
export function logBrowserQueries(context: BrowserContext) {
  const logRequest = createQueryLogger('app');
  context.on('request', request => {
    if (request.method() !== 'POST') {
      return;
    }
    if (request.url().includes(':runAggregationQuery')) {
      logRequest(request.postDataJSON());
    } else if (request.url().includes('/Listen/channel')) {
      // WebChannel sends each message as JSON in a form field named req<N>___data__.
      for (const [name, value] of new URLSearchParams(request.postData() ?? '')) {
        if (name.endsWith('__data__')) {
          logRequest(JSON.parse(value).addTarget?.query ?? {});
        }
      }
    }
  });
}
