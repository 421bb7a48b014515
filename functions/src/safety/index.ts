import { blockMember, unblockMember } from './blocks/blockHandlers';
import { deleteAccount } from './deletion/deleteAccount';
import { purgeDeletedAccounts } from './deletion/purgeDeletedAccounts';
import { acknowledgeWarning } from './moderation/acknowledgeWarning';
import { getCase, listCases } from './moderation/caseQueries';
import { dismissReport, reinstateMember, suspendMember, warnMember } from './moderation/decisions';
import { createEvidenceUrl, listEvidence, removeMessage } from './moderation/evidenceHandlers';
import { expireReports } from './reports/expireReports';
import { reportMember } from './reports/reportMember';

export const safetyHandlers = {
  blockMember,
  unblockMember,
  reportMember,
  acknowledgeWarning,
  deleteAccount,
  listCases,
  getCase,
  listEvidence,
  createEvidenceUrl,
  dismissReport,
  warnMember,
  suspendMember,
  reinstateMember,
  removeMessage,
};

export const safetySweeps = {
  purgeDeletedAccounts: { schedule: 'every 5 minutes', run: purgeDeletedAccounts },
  expireReports: { schedule: 'every 60 minutes', run: expireReports },
};
