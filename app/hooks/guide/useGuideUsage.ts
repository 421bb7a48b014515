import type { GuideUsage } from '../../../domain/guide/usage';
import { useSession } from '../../context/ServicesContext';
import { createGuideUsageQuery } from '../../services/guide/guideUsageQuery';
import { useLiveQuery, type LiveResult } from '../useLiveQuery';

/** The data is null until the member has accepted the offer. */
export function useGuideUsage(): LiveResult<GuideUsage | null> {
  return useLiveQuery(createGuideUsageQuery(useSession()));
}
