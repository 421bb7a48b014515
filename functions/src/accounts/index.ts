import { checkDisplayName, savePublicDetails } from './displayNames';
import { getProfile } from './getProfile';
import { refreshAgeGroups } from './refreshAgeGroups';
import { savePrivateDetails } from './savePrivateDetails';
import { saveTopics } from './saveTopics';
import { sendSignInCode, verifySignInCode } from './signIn';

export const accountHandlers = {
  sendSignInCode,
  verifySignInCode,
  savePrivateDetails,
  checkDisplayName,
  savePublicDetails,
  saveTopics,
  getProfile,
};

export const accountSweeps = {
  // The date changes in UTC-12 at 12:00 UTC.
  refreshAgeGroups: { schedule: 'every day 12:01', run: refreshAgeGroups },
};
