import { doc } from 'firebase/firestore';
import type { GuideUsage } from '../../../domain/guide/usage';
import type { LiveQuery } from '../queries/liveQueries';
import { buildPersistedKey } from '../queries/persistQueries';
import { watchDocument } from '../queries/snapshots';
import type { SessionContext } from '../serviceContext';

export function createGuideUsageQuery({
  firestore,
  userId,
}: SessionContext): LiveQuery<GuideUsage | null> {
  return {
    queryKey: buildPersistedKey('guideUsage'),
    subscribe: observer =>
      watchDocument<GuideUsage>(doc(firestore, 'guide_usage', userId), observer),
  };
}
