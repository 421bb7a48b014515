import { getAgeGroup } from '../../../../domain/age';
import { DELETED_USER_ID } from '../../../../domain/documents/conversation';
import { OperationError } from '../../../../domain/errors';
import { computeSuspension, getMostSevereReason } from '../../../../domain/safety/caseRules';
import { MAX_STATEMENT_COUNT, REPORT_RETENTION_DAYS } from '../../../../domain/safety/limits';
import { DAY_MS } from '../../../../domain/time';
import { requireConversation } from '../../conversations/conversationStore';
import { getTimestamp } from '../../core/collections';
import type { Handler } from '../../core/handler';
import { blockPartner } from '../blocks/blockHandlers';
import { getCaseId } from '../moderation/caseStore';
import { updateCase } from '../moderation/updateCase';
import { addEvidenceToBatch, copyEvidenceMedia, loadMessageCopies } from './copyEvidence';
import { findReportedAccount } from './findReportedAccount';
import { getReports, type LoadedReport } from './reportStore';

function joinReports(openReport: LoadedReport, submission: LoadedReport): LoadedReport {
  const isRetry = openReport.statements.some(
    ({ reason, note }) => reason === submission.reason && note === submission.note,
  );
  const statements = [...openReport.statements, ...(isRetry ? [] : submission.statements)];
  if (statements.length > MAX_STATEMENT_COUNT) {
    throw new OperationError('report_full');
  }
  return {
    ...openReport,
    statements,
    reason: getMostSevereReason(statements),
    counts_toward_suspension:
      openReport.counts_toward_suspension || submission.counts_toward_suspension,
    expires_at: submission.expires_at,
  };
}

/** Returns the report to store for `submission`, given the reports that its case already has. */
function mergeSubmission(caseReports: LoadedReport[], submission: LoadedReport): LoadedReport {
  const ownReports = caseReports.filter(report => report.reporter_id === submission.reporter_id);
  // Otherwise three members could repeat their dismissed reports to suspend someone again.
  const wasReviewed = ownReports.some(
    report => report.state !== 'open' && report.conversation_id === submission.conversation_id,
  );
  const report = wasReviewed ? { ...submission, counts_toward_suspension: false } : submission;
  const openReport = ownReports.find(({ state }) => state === 'open');
  return openReport ? joinReports(openReport, report) : report;
}

/** Idempotent. The block comes first, so no message can arrive after the copy is made. */
export const reportMember: Handler<'reportMember'> = async (
  context,
  caller,
  { conversation_id, ...statement },
) => {
  const conversation = {
    ...(await requireConversation(context, conversation_id, caller.id)),
    id: conversation_id,
  };
  await blockPartner(context, caller.id, conversation);

  const account = await findReportedAccount(context, caller.id, conversation);
  const reportedId = account?.userId ?? null;
  const copies = await loadMessageCopies(context, conversation_id, caller.id, reportedId);
  const subject = {
    id: getCaseId(context, account?.identityId ?? conversation_id),
    identity_id: account?.identityId ?? null,
  };
  const submission: LoadedReport = {
    ...statement,
    id: getReports(context).doc().id,
    case_id: subject.id,
    reporter_id: caller.id,
    reported_id: reportedId ?? DELETED_USER_ID,
    conversation_id,
    statements: [statement],
    state: 'open',
    counts_toward_suspension: conversation.accepted,
    reporter_age_group: getAgeGroup(caller.user.birthdate, context.clock.now()),
    reported_profile: account?.profile ?? null,
    created_at: getTimestamp(context),
    expires_at: getTimestamp(context, REPORT_RETENTION_DAYS * DAY_MS),
  };

  let reportId = submission.id;
  await updateCase(context, subject, async (current, batch) => {
    const { id, ...report } = mergeSubmission(current.reports, submission);
    reportId = id;
    batch.set(getReports(context).doc(id), report);
    await addEvidenceToBatch(context, batch, id, copies);
    const openReports = [...current.openReports.filter(other => other.id !== id), report];
    return {
      openReports,
      suspension: computeSuspension(current.suspension, current.openReports, openReports),
    };
  });
  // Copying after the commit means that every copy has a report whose expiry deletes it.
  await copyEvidenceMedia(context, reportId, copies);
};
