import type { WriteBatch } from 'firebase-admin/firestore';
import type { ReportReason } from '../../../../domain/documents/user';
import { MODERATION_LOG_RETENTION_DAYS } from '../../../../domain/safety/limits';
import { DAY_MS } from '../../../../domain/time';
import { getTimestamp } from '../../core/collections';
import type { ServerContext } from '../../core/context';

interface CaseAction {
  action: 'view_evidence' | 'dismiss' | 'warn' | 'suspend' | 'reinstate' | 'remove_message';
  moderator_id: string;
  case_id: string;
  report_ids: string[];
  reason?: ReportReason;
  evidence_id?: string;
}

interface RoleChange {
  action: 'grant_role' | 'revoke_role';
  moderator_id: string;
}

/** Adds moderation_log/{entryId} to the batch of the action, so that neither commits alone. */
export function addLogEntryToBatch(
  context: Pick<ServerContext, 'db' | 'clock'>,
  batch: WriteBatch,
  entry: CaseAction | RoleChange,
): void {
  batch.create(context.db.collection('moderation_log').doc(), {
    ...entry,
    created_at: getTimestamp(context),
    expires_at: getTimestamp(context, MODERATION_LOG_RETENTION_DAYS * DAY_MS),
  });
}
