import type { AgeGroup } from '../../../../domain/age';
import type { Message } from '../../../../domain/documents/message';
import type { ReportReason } from '../../../../domain/documents/user';
import type { WithId } from '../../../../domain/documents/withId';
import type { ReportStatement } from '../../../../domain/safety/fields';
import type { EvidenceView, ReportView } from '../../../../domain/safety/moderationViews';
import { getCollection, type Collection, type Stored } from '../../core/collections';
import type { ServerContext } from '../../core/context';

/** reports/{reportId} */
export interface Report {
  case_id: string;
  reporter_id: string;
  /** DELETED_USER_ID if the account's retention period had ended before the report. */
  reported_id: string;
  conversation_id: string;
  /** The most severe reason in `statements`. */
  reason: ReportReason;
  /** The note of the first statement. */
  note: string;
  /** One entry for each distinct submission while the report is open. */
  statements: ReportStatement[];
  state: ReportView['state'];
  counts_toward_suspension: boolean;
  reporter_age_group: AgeGroup;
  /** A copy made at the time of the report. Null for a deleted member. */
  reported_profile: ReportView['reported_profile'];
  created_at: number;
  expires_at: number;
}

export type LoadedReport = WithId<Stored<Report>>;

type CopiedField =
  | 'conversation_id'
  | 'type'
  | 'body'
  | 'duration_s'
  | 'waveform'
  | 'event'
  | 'deleted'
  | 'created_at';

/** reports/{reportId}/evidence/{conversationId}_{messageId}: the copy of one message. */
export interface Evidence extends Pick<Message, CopiedField> {
  message_id: string;
  author: EvidenceView['author'];
  /** The key of the report's own copy of the media. */
  media_key: string | null;
}

export function getReports(context: ServerContext): Collection<Report> {
  return getCollection(context, 'reports');
}

export function getEvidence(context: ServerContext, reportId: string): Collection<Evidence> {
  return getCollection(context, `reports/${reportId}/evidence`);
}

export function getEvidenceMediaPrefix(reportId: string): string {
  return `reports/${reportId}/`;
}

export async function loadCaseReports(
  context: ServerContext,
  caseId: string,
): Promise<LoadedReport[]> {
  const { docs } = await getReports(context).where('case_id', '==', caseId).get();
  return docs.map(snapshot => ({ ...snapshot.data(), id: snapshot.id }));
}
