import type { Handler } from '../core/handler';
import { cancelRunningSearch } from './cancelRunningSearch';
import { enqueueRequest } from './enqueueRequest';
import { getPool } from './pools';
import { getQueuedRequests, isSearchRunning } from './requestStore';
import { resumeMatcher, runMatcher } from './runMatcher';

export const startSearch: Handler<'startSearch'> = async (context, caller, { intent }) => {
  const pool = await enqueueRequest(context, caller.id, intent);
  await runMatcher(context, pool);
};

export const cancelSearch: Handler<'cancelSearch'> = (context, caller) =>
  cancelRunningSearch(context, caller.id);

export const resumeSearch: Handler<'resumeSearch'> = async (context, caller) => {
  const request = (await getQueuedRequests(context).doc(caller.id).get()).data();
  if (request && isSearchRunning(context, request)) {
    await resumeMatcher(context, getPool(request));
  }
};
