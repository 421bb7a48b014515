import type { WriteBatch } from 'firebase-admin/firestore';
import { OperationError } from '../../../../domain/errors';
import type { ServerContext } from '../../core/context';
import type { Handler } from '../../core/handler';
import { getReports } from '../reports/reportStore';
import { addLogEntryToBatch } from './moderationLog';
import { requireCaseOfReport, requireReviewableCase } from './moderatorAccess';
import { removeOpenReports, updateCase, type CaseOutcome, type CaseState } from './updateCase';

/** Throws unless every report is still open, so that two moderators cannot both decide one. */
function resolveReports(
  context: ServerContext,
  current: CaseState,
  batch: WriteBatch,
  reportIds: string[],
  state: 'actioned' | 'dismissed',
): CaseOutcome {
  for (const reportId of reportIds) {
    if (!current.openReports.some(report => report.id === reportId)) {
      throw new OperationError('report_already_resolved');
    }
    batch.update(getReports(context).doc(reportId), { state });
  }
  return removeOpenReports(current, reportIds);
}

export const dismissReport: Handler<'dismissReport'> = async (context, caller, { report_id }) => {
  const moderationCase = await requireCaseOfReport(context, caller.id, report_id);
  await updateCase(context, moderationCase, (current, batch) => {
    addLogEntryToBatch(context, batch, {
      action: 'dismiss',
      moderator_id: caller.id,
      case_id: moderationCase.id,
      report_ids: [report_id],
    });
    return resolveReports(context, current, batch, [report_id], 'dismissed');
  });
};

/** A warning is the verdict on its reports, so it also lifts the suspension that they caused. */
export const warnMember: Handler<'warnMember'> = async (context, caller, input) => {
  const moderationCase = await requireReviewableCase(context, caller.id, input.case_id);
  await updateCase(context, moderationCase, (current, batch) => {
    addLogEntryToBatch(context, batch, { ...input, action: 'warn', moderator_id: caller.id });
    return {
      ...resolveReports(context, current, batch, input.report_ids, 'actioned'),
      warning: { reason: input.reason },
    };
  });
};

export const suspendMember: Handler<'suspendMember'> = async (context, caller, input) => {
  const moderationCase = await requireReviewableCase(context, caller.id, input.case_id);
  await updateCase(context, moderationCase, (current, batch) => {
    addLogEntryToBatch(context, batch, { ...input, action: 'suspend', moderator_id: caller.id });
    return {
      ...resolveReports(context, current, batch, input.report_ids, 'actioned'),
      suspension: { source: 'moderator', reason: input.reason },
    };
  });
};

export const reinstateMember: Handler<'reinstateMember'> = async (context, caller, { case_id }) => {
  const moderationCase = await requireReviewableCase(context, caller.id, case_id);
  await updateCase(context, moderationCase, ({ openReports }, batch) => {
    addLogEntryToBatch(context, batch, {
      action: 'reinstate',
      moderator_id: caller.id,
      case_id,
      report_ids: [],
    });
    return { openReports, suspension: null };
  });
};
