import { Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import type { User } from '../../../../domain/documents/user';
import {
  computeSuspension,
  isUrgentReason,
  listReasons,
  type Suspension,
} from '../../../../domain/safety/caseRules';
import { deleteAuthUser, findAccount, type Account } from '../../accounts/identities';
import { endCallsOfUser } from '../../calls/endCalls';
import { getTimestamp, type Stored } from '../../core/collections';
import { retryOnConflict } from '../../core/conflicts';
import type { ServerContext } from '../../core/context';
import { cancelRunningSearch } from '../../matching/cancelRunningSearch';
import { loadCaseReports, type LoadedReport, type Report } from '../reports/reportStore';
import { getCases, type LoadedCase, type ModerationCase } from './caseStore';

const URGENT_PRIORITY = 0;
const NORMAL_PRIORITY = 1;

export interface CaseState {
  reports: LoadedReport[];
  openReports: LoadedReport[];
  suspension: Suspension;
}

export interface CaseOutcome {
  openReports: Stored<Report>[];
  suspension: Suspension;
  warning?: User['warning'];
}

/** Adds its report and log writes to `batch`, and returns the state that they produce. */
type CaseTransition = (current: CaseState, batch: WriteBatch) => CaseOutcome | Promise<CaseOutcome>;

/** Returns the outcome after `reportIds` stop being open, which can lift an automatic suspension. */
export function removeOpenReports(current: CaseState, reportIds: string[]): CaseOutcome {
  const openReports = current.openReports.filter(report => !reportIds.includes(report.id));
  return {
    openReports,
    suspension: computeSuspension(current.suspension, current.openReports, openReports),
  };
}

function selectQueue({ openReports, suspension }: CaseOutcome): ModerationCase['queue'] {
  if (openReports.length > 0) {
    return 'open';
  }
  return suspension ? 'suspended' : null;
}

function buildCaseFields(
  context: ServerContext,
  previous: Stored<ModerationCase> | undefined,
  outcome: CaseOutcome,
): Omit<Stored<ModerationCase>, 'identity_id'> {
  const { openReports, suspension } = outcome;
  const queue = selectQueue(outcome);
  const reasons = listReasons(openReports);
  const enteredQueueAt = previous?.queue === queue ? previous.queued_at : getTimestamp(context);
  const creationTimes = openReports.map(report => report.created_at.toMillis());
  const expiryTimes = openReports.map(report => report.expires_at.toMillis());
  return {
    suspension,
    queue,
    reasons,
    open_report_count: openReports.length,
    priority: reasons.some(isUrgentReason) ? URGENT_PRIORITY : NORMAL_PRIORITY,
    queued_at: queue === 'open' ? Timestamp.fromMillis(Math.min(...creationTimes)) : enteredQueueAt,
    revision: (previous?.revision ?? 0) + 1,
    expires_at: Timestamp.fromMillis(
      Math.max(previous?.expires_at.toMillis() ?? 0, ...expiryTimes),
    ),
  };
}

function addAccountChangesToBatch(
  batch: WriteBatch,
  { identitySnapshot, userSnapshot }: Account,
  { suspension, warning }: CaseOutcome,
): void {
  if (userSnapshot.exists) {
    // This write changes nothing. Its precondition rejects the batch after a concurrent deletion.
    // One on the user document would let the member delay the batch by rewriting their preferences.
    batch.update(
      identitySnapshot.ref,
      { user_id: userSnapshot.id },
      { lastUpdateTime: identitySnapshot.updateTime },
    );
    batch.update(userSnapshot.ref, {
      suspension,
      status: suspension ? 'suspended' : 'active',
      ...(warning && { warning }),
    });
  } else if (suspension) {
    // The person has signed up again but has no user document, and needs the identity to create one.
    batch.delete(identitySnapshot.ref);
  }
}

async function stopAccountActivity(
  context: ServerContext,
  { userSnapshot }: Account,
): Promise<void> {
  if (userSnapshot.exists) {
    await cancelRunningSearch(context, userSnapshot.id);
    await endCallsOfUser(context, userSnapshot.id);
  } else {
    await deleteAuthUser(context, userSnapshot.id);
  }
}

/**
 * Commits a transition, the case and the member's status in one batch. Every write to a report goes
 * through here, so the precondition on the case serialises them. `transition` can run repeatedly.
 */
export async function updateCase(
  context: ServerContext,
  { id, identity_id }: Pick<LoadedCase, 'id' | 'identity_id'>,
  transition: CaseTransition,
): Promise<void> {
  const suspendedAccount = await retryOnConflict(async () => {
    const caseSnapshot = await getCases(context).doc(id).get();
    const previous = caseSnapshot.data();
    const reports = await loadCaseReports(context, id);
    const current: CaseState = {
      reports,
      openReports: reports.filter(report => report.state === 'open'),
      suspension: previous?.suspension ?? null,
    };

    const batch = context.db.batch();
    const outcome = await transition(current, batch);
    const fields = { ...buildCaseFields(context, previous, outcome), identity_id };
    if (previous) {
      batch.update(caseSnapshot.ref, fields, { lastUpdateTime: caseSnapshot.updateTime });
    } else {
      batch.create(caseSnapshot.ref, fields);
    }
    const account = identity_id === null ? null : await findAccount(context, identity_id);
    if (account) {
      addAccountChangesToBatch(batch, account, outcome);
    }
    await batch.commit();
    return outcome.suspension ? account : null;
  });

  if (suspendedAccount) {
    await stopAccountActivity(context, suspendedAccount);
  }
}
