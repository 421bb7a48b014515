import type {
  DocumentReference,
  Firestore,
  Timestamp,
  WriteResult,
} from 'firebase-admin/firestore';
import { SECOND_MS } from '../../../domain/time';
import { getBatchedSnapshot } from '../core/batchedReads';
import { getCollection, getTimestamp, type Stored } from '../core/collections';
import { tryWrite } from '../core/conflicts';
import type { ServerContext } from '../core/context';

export const LEASE_TTL_MS = 10 * SECOND_MS;

/** match_leases/{poolId} */
interface LeaseDocument {
  expires_at: number;
}

/** A lease only prevents duplicate work. The preconditions in commitMatches prevent double matches. */
export interface Lease {
  ref: DocumentReference<Stored<LeaseDocument>>;
  /** The time of the holder's last write. Any later write means that the lease was taken over. */
  updateTime: Timestamp;
}

/** The lease write that this process has in flight, by pool id. */
type PendingAcquisitions = Map<string, Promise<Lease | null>>;

const pendingAcquisitionsByDatabase = new WeakMap<Firestore, PendingAcquisitions>();

function getPendingAcquisitions(db: Firestore): PendingAcquisitions {
  const acquisitions: PendingAcquisitions = pendingAcquisitionsByDatabase.get(db) ?? new Map();
  pendingAcquisitionsByDatabase.set(db, acquisitions);
  return acquisitions;
}

async function confirmLease(ref: Lease['ref'], write: Promise<WriteResult>): Promise<Lease | null> {
  return (await tryWrite(write)) ? { ref, updateTime: (await write).writeTime } : null;
}

/** Returns null if another invocation has taken the lease over. */
export function renewLease(context: ServerContext, lease: Lease): Promise<Lease | null> {
  const write = lease.ref.update(
    { expires_at: getTimestamp(context, LEASE_TTL_MS) },
    { lastUpdateTime: lease.updateTime },
  );
  return confirmLease(lease.ref, write);
}

/**
 * Returns null if another invocation holds an unexpired lease on the pool. A process sends one lease
 * write at a time: in a burst, a write from every invocation would queue on the document's lock.
 */
export async function acquireLease(context: ServerContext, poolId: string): Promise<Lease | null> {
  const ref = getCollection<LeaseDocument>(context, 'match_leases').doc(poolId);
  const snapshot = await getBatchedSnapshot(context, ref);
  const existing = snapshot.data();
  if (existing && existing.expires_at.toMillis() > context.clock.now()) {
    return null;
  }

  const pendingAcquisitions = getPendingAcquisitions(context.db);
  const concurrentAcquisition = pendingAcquisitions.get(poolId);
  if (concurrentAcquisition) {
    return (await concurrentAcquisition) ? null : acquireLease(context, poolId);
  }

  const acquisition = snapshot.updateTime
    ? renewLease(context, { ref, updateTime: snapshot.updateTime })
    : confirmLease(ref, ref.create({ expires_at: getTimestamp(context, LEASE_TTL_MS) }));
  pendingAcquisitions.set(poolId, acquisition);
  try {
    return await acquisition;
  } finally {
    pendingAcquisitions.delete(poolId);
  }
}

/** Does nothing if another invocation has taken the lease over. */
export async function releaseLease(lease: Lease): Promise<void> {
  await tryWrite(lease.ref.delete({ lastUpdateTime: lease.updateTime }));
}
