import { cancelSearch, resumeSearch, startSearch } from './searchHandlers';
import { sweepSearches } from './sweepSearches';

export const matchingHandlers = { startSearch, cancelSearch, resumeSearch };

export const matchingSweeps = {
  sweepSearches: { schedule: 'every 1 minutes', run: sweepSearches },
};
