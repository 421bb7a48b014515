import { setTimeout } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';

const CONFLICT_STATUSES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];
const MAX_ATTEMPTS = 30;
const BACKOFF_STEP_MS = 20;

/** True if a write failed because its precondition (lastUpdateTime, create, update) did not hold. */
function isWriteConflict(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    CONFLICT_STATUSES.includes(error.code)
  );
}

/**
 * Optimistic concurrency: `attempt` reads, then writes with preconditions, and runs again after a
 * conflict. Unlike a transaction it holds no locks, so writers to one document do not queue.
 */
export async function retryOnConflict<Result>(attempt: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attempt();
    } catch (error) {
      if (!isWriteConflict(error) || attemptCount === MAX_ATTEMPTS) {
        throw error;
      }
      await setTimeout(Math.random() * BACKOFF_STEP_MS * attemptCount);
    }
  }
}

/** Awaits `write`, and returns false if it lost to a concurrent write. */
export async function tryWrite(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (isWriteConflict(error)) {
      return false;
    }
    throw error;
  }
}
