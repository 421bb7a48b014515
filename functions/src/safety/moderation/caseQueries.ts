import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import { getAgeGroup } from '../../../../domain/age';
import { isUrgentReason } from '../../../../domain/safety/caseRules';
import { MODERATION_PAGE_SIZE } from '../../../../domain/safety/limits';
import type { CaseSummary } from '../../../../domain/safety/moderationViews';
import { findAccount, findIdentity } from '../../accounts/identities';
import type { ServerContext } from '../../core/context';
import type { Handler } from '../../core/handler';
import { loadCaseReports, type LoadedReport } from '../reports/reportStore';
import { getCases, type LoadedCase } from './caseStore';
import { requireReviewableCase } from './moderatorAccess';

async function findCaseMember(
  context: ServerContext,
  identityId: string | null,
): Promise<CaseSummary['member']> {
  const account = identityId === null ? null : await findAccount(context, identityId);
  const user = account?.userSnapshot.data();
  if (!user) {
    return null;
  }
  return {
    id: user.auth_subject,
    display_name: user.display_name,
    age_group: getAgeGroup(user.birthdate, context.clock.now()),
  };
}

async function buildCaseSummary(
  context: ServerContext,
  { id, identity_id, open_report_count, reasons, suspension, queued_at }: LoadedCase,
): Promise<CaseSummary> {
  const member = await findCaseMember(context, identity_id);
  return { id, member, open_report_count, reasons, suspension, queued_at: queued_at.toMillis() };
}

/** Sorts open reports first, then urgent ones, then the oldest. */
function compareReports(first: LoadedReport, second: LoadedReport): number {
  return (
    Number(second.state === 'open') - Number(first.state === 'open') ||
    Number(isUrgentReason(second.reason)) - Number(isUrgentReason(first.reason)) ||
    first.created_at.toMillis() - second.created_at.toMillis()
  );
}

export const listCases: Handler<'listCases'> = async (context, caller, { queue, cursor }) => {
  const firstPageQuery = getCases(context)
    .where('queue', '==', queue)
    .orderBy('priority')
    .orderBy('queued_at')
    .orderBy(FieldPath.documentId())
    .limit(MODERATION_PAGE_SIZE);
  const pageQuery = cursor
    ? firstPageQuery.startAfter(
        cursor.priority,
        Timestamp.fromMillis(cursor.queued_at),
        cursor.case_id,
      )
    : firstPageQuery;
  const [{ docs }, ownIdentity] = await Promise.all([
    pageQuery.get(),
    findIdentity(context, caller.id),
  ]);

  const page = docs.map(snapshot => ({ ...snapshot.data(), id: snapshot.id }));
  const reviewableCases = page.filter(({ identity_id }) => identity_id !== ownIdentity?.id);
  const lastCase = page[MODERATION_PAGE_SIZE - 1];
  return {
    cases: await Promise.all(reviewableCases.map(item => buildCaseSummary(context, item))),
    next_cursor: lastCase
      ? {
          priority: lastCase.priority,
          queued_at: lastCase.queued_at.toMillis(),
          case_id: lastCase.id,
        }
      : null,
  };
};

export const getCase: Handler<'getCase'> = async (context, caller, input) => {
  const moderationCase = await requireReviewableCase(context, caller.id, input.case_id);
  const [summary, reports] = await Promise.all([
    buildCaseSummary(context, moderationCase),
    loadCaseReports(context, input.case_id),
  ]);
  return {
    summary,
    reports: reports
      .toSorted(compareReports)
      .map(report => ({ ...report, created_at: report.created_at.toMillis() })),
  };
};
