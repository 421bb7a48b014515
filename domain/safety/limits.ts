export const REPORT_NOTE_MAX_LENGTH = 500;
export const EVIDENCE_MESSAGE_COUNT = 20;
/** The first statement of a report, plus those that join it. */
export const MAX_STATEMENT_COUNT = 10;
export const SUSPENSION_REPORTER_COUNT = 3;
export const MODERATION_PAGE_SIZE = 25;

// The Privacy page interpolates these periods.
export const DELETED_ACCOUNT_RETENTION_DAYS = 14;
export const REPORT_RETENTION_DAYS = 90;
export const MODERATION_LOG_RETENTION_DAYS = 365;
