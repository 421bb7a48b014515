import type { Query } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../domain/time';
import { getTimestamp } from '../core/collections';
import { retryOnConflict } from '../core/conflicts';
import type { ServerContext } from '../core/context';
import { getCalls } from './callStore';
import { readCallEnforcingDeadline } from './callTransitions';
import { deleteCall } from './endCalls';

const CALL_RETENTION_MS = DAY_MS;
const PAGE_SIZE = 100;

/** `processCall` must remove the call from the results of `query`. */
async function drainQuery(
  query: Query,
  processCall: (callId: string) => Promise<unknown>,
): Promise<void> {
  let resultCount: number;
  do {
    const { docs } = await query.limit(PAGE_SIZE).get();
    await Promise.all(docs.map(({ id }) => processCall(id)));
    resultCount = docs.length;
  } while (resultCount === PAGE_SIZE);
}

/** Finishes the expired calls that no device has asked about, and deletes old call documents. */
export async function sweepCalls(context: ServerContext): Promise<void> {
  const calls = getCalls(context);
  await drainQuery(calls.where('deadline_at', '<=', getTimestamp(context)), callId =>
    retryOnConflict(() => readCallEnforcingDeadline(context, callId)),
  );
  await drainQuery(
    calls.where('ended_at', '<=', getTimestamp(context, -CALL_RETENTION_MS)),
    callId => deleteCall(context, callId),
  );
}
