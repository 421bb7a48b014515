import {
  DELETED_ACCOUNT_RETENTION_DAYS,
  EVIDENCE_MESSAGE_COUNT,
  MODERATION_LOG_RETENTION_DAYS,
  REPORT_RETENTION_DAYS,
  SUSPENSION_REPORTER_COUNT,
} from '../../domain/safety/limits';

/** Interpolation values that keep the policy texts equal to the limits that the server applies. */
export const POLICY_VALUES = {
  accountDays: DELETED_ACCOUNT_RETENTION_DAYS,
  reportDays: REPORT_RETENTION_DAYS,
  logDays: MODERATION_LOG_RETENTION_DAYS,
  messageCount: EVIDENCE_MESSAGE_COUNT,
  reporterCount: SUSPENSION_REPORTER_COUNT,
};
