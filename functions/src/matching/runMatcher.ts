import { SECOND_MS, waitForDelay } from '../../../domain/time';
import type { ServerContext } from '../core/context';
import { announceMatch, commitMatches } from './commitMatch';
import { acquireLease, releaseLease, renewLease, type Lease } from './lease';
import type { Pool } from './pools';
import { findCompatiblePair, scanPool } from './scanPool';

/** Arrivals accumulate for this long before a scan, because a larger batch pairs better. */
const GATHER_DELAY_MS = 700;
/** With arrivals this far apart, gathering would rarely add a candidate, so it is skipped. */
const SPARSE_ARRIVAL_GAP_MS = SECOND_MS;

/** An invocation starts no new page after this long. The callable's timeout is 60 s. */
export const MATCHER_TIME_LIMIT_MS = 40 * SECOND_MS;

interface MatcherRun {
  pool: Pool;
  deadlineMs: number;
  nextScanMs: number;
  /** Awaited after the lease is released, so that a slow push provider delays no match. */
  announcements: Promise<void>[];
}

/** Pairs the pool once, then releases the lease. */
async function runRound(context: ServerContext, run: MatcherRun, acquired: Lease): Promise<void> {
  const { clock } = context;
  let lease = acquired;
  try {
    const firstPair = await findCompatiblePair(context, run.pool);
    if (!firstPair) {
      return;
    }
    const arrivalGapMs = Math.abs(firstPair[0].created_at - firstPair[1].created_at);
    if (arrivalGapMs < SPARSE_ARRIVAL_GAP_MS) {
      await waitForDelay(clock, Math.max(0, run.nextScanMs - clock.now()));
    }
    run.nextScanMs = clock.now() + GATHER_DELAY_MS;

    for await (const pairs of scanPool(context, run.pool)) {
      const matches = await commitMatches(context, pairs);
      run.announcements.push(...matches.map(match => announceMatch(context, match)));

      const renewed = clock.now() < run.deadlineMs ? await renewLease(context, lease) : null;
      if (!renewed) {
        return;
      }
      lease = renewed;
    }
  } finally {
    await releaseLease(lease);
  }
}

/**
 * Pairs the pool until no compatible pair remains, another invocation holds the lease, or
 * MATCHER_TIME_LIMIT_MS has passed. The caller's request must already be written.
 */
export async function runMatcher(context: ServerContext, pool: Pool): Promise<void> {
  const startMs = context.clock.now();
  const run: MatcherRun = {
    pool,
    deadlineMs: startMs + MATCHER_TIME_LIMIT_MS,
    nextScanMs: startMs + GATHER_DELAY_MS,
    announcements: [],
  };
  try {
    do {
      const lease = await acquireLease(context, pool.id);
      if (!lease) {
        return;
      }
      await runRound(context, run, lease);
      // The check follows the release: whoever found the lease held wrote a request before that.
    } while (context.clock.now() < run.deadlineMs && (await findCompatiblePair(context, pool)));
  } finally {
    await Promise.all(run.announcements);
  }
}

/** Continues after a holder that crashed or ran out of time. Writes nothing in an idle pool. */
export async function resumeMatcher(context: ServerContext, pool: Pool): Promise<void> {
  if (await findCompatiblePair(context, pool)) {
    await runMatcher(context, pool);
  }
}
