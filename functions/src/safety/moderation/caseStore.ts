import type { ReportReason } from '../../../../domain/documents/user';
import type { WithId } from '../../../../domain/documents/withId';
import { OperationError } from '../../../../domain/errors';
import type { Suspension } from '../../../../domain/safety/caseRules';
import type { ModerationQueue } from '../../../../domain/safety/moderationViews';
import { getCollection, type Collection, type Stored } from '../../core/collections';
import type { ServerContext } from '../../core/context';
import { computeKeyedHash } from '../../core/keyedHash';

/**
 * moderation_cases/{caseId} groups the reports about one person. A case belongs to an e-mail
 * address, not to an account, so its reports and suspension also apply to a later account.
 */
export interface ModerationCase {
  /** Null if the account's retention period had ended before the report. */
  identity_id: string | null;
  suspension: Suspension;
  open_report_count: number;
  /** The reasons of the open reports, most severe first. */
  reasons: ReportReason[];
  /** Null if there is neither an open report nor a suspension. */
  queue: ModerationQueue | null;
  /** The queue sorts by priority, then by queued_at, both ascending. */
  priority: number;
  /** The time of the oldest open report or, without one, the time of entry into `queue`. */
  queued_at: number;
  /** Incremented by every update, so that each one changes the document's update time. */
  revision: number;
  /** The expiry of the newest report. A case is kept past it while `queue` is not null. */
  expires_at: number;
}

export type LoadedCase = WithId<Stored<ModerationCase>>;

export function getCases(context: ServerContext): Collection<ModerationCase> {
  return getCollection(context, 'moderation_cases');
}

/** `subjectId` is an identity id, or the conversation id if the identity is no longer known. */
export function getCaseId(context: ServerContext, subjectId: string): string {
  return computeKeyedHash(context, 'case', subjectId);
}

export async function requireCase(context: ServerContext, caseId: string): Promise<LoadedCase> {
  const moderationCase = (await getCases(context).doc(caseId).get()).data();
  if (!moderationCase) {
    throw new OperationError('not_found');
  }
  return { ...moderationCase, id: caseId };
}

export async function isIdentitySuspended(
  context: ServerContext,
  identityId: string,
): Promise<boolean> {
  const snapshot = await getCases(context).doc(getCaseId(context, identityId)).get();
  return Boolean(snapshot.data()?.suspension);
}
