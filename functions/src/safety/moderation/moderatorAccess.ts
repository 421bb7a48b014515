import { OperationError } from '../../../../domain/errors';
import { findIdentity } from '../../accounts/identities';
import type { ServerContext } from '../../core/context';
import { getReports } from '../reports/reportStore';
import { requireCase, type LoadedCase } from './caseStore';

/** Throws not_found for the moderator's own case, so that they cannot tell that it exists. */
export async function requireReviewableCase(
  context: ServerContext,
  moderatorId: string,
  caseId: string,
): Promise<LoadedCase> {
  const [moderationCase, ownIdentity] = await Promise.all([
    requireCase(context, caseId),
    findIdentity(context, moderatorId),
  ]);
  if (moderationCase.identity_id === ownIdentity?.id) {
    throw new OperationError('not_found');
  }
  return moderationCase;
}

export async function requireCaseOfReport(
  context: ServerContext,
  moderatorId: string,
  reportId: string,
): Promise<LoadedCase> {
  const report = (await getReports(context).doc(reportId).get()).data();
  if (!report) {
    throw new OperationError('not_found');
  }
  return requireReviewableCase(context, moderatorId, report.case_id);
}
