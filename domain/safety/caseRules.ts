import type { ReportReason, User } from '../documents/user';
import { SUSPENSION_REPORTER_COUNT } from './limits';

export type Suspension = User['suspension'];

const REASONS_BY_SEVERITY = [
  'underage',
  'sexual_content',
  'harassment',
  'spam',
  'other',
] as const satisfies ReportReason[];

interface OpenReport {
  reporter_id: string;
  reason: ReportReason;
  counts_toward_suspension: boolean;
}

export function isUrgentReason(reason: ReportReason): boolean {
  return reason === 'underage' || reason === 'sexual_content';
}

/** Returns the distinct reasons of `items`, most severe first. */
export function listReasons(items: { reason: ReportReason }[]): ReportReason[] {
  return REASONS_BY_SEVERITY.filter(reason => items.some(item => item.reason === reason));
}

export function getMostSevereReason(items: { reason: ReportReason }[]): ReportReason {
  return listReasons(items)[0] ?? 'other';
}

function countReporters(openReports: OpenReport[]): number {
  const countedReports = openReports.filter(report => report.counts_toward_suspension);
  return new Set(countedReports.map(report => report.reporter_id)).size;
}

/**
 * Returns the suspension after a member's open reports change. Only an additional reporter starts
 * one, so the reports that were open at a reinstatement cannot undo it by themselves.
 */
export function computeSuspension(
  suspension: Suspension,
  previousReports: OpenReport[],
  currentReports: OpenReport[],
): Suspension {
  if (suspension?.source === 'moderator') {
    return suspension;
  }
  const reporterCount = countReporters(currentReports);
  if (reporterCount < SUSPENSION_REPORTER_COUNT) {
    return null;
  }
  return reporterCount > countReporters(previousReports)
    ? { source: 'automatic', reason: getMostSevereReason(currentReports) }
    : suspension;
}
