import { useEffect } from 'react';
import { SECOND_MS } from '../../../domain/time';
import { useServices } from '../../context/ServicesContext';
import { useStoreSelector } from '../../redux/hooks';
import { runDetached } from '../../services/async';
import { useMatchRequest } from './useMatchRequest';

const RESUME_INTERVAL_MS = 20 * SECOND_MS;

/** While a search runs, periodically asks the server to match its pool, in case the matcher crashed. */
export function useSearchRecovery(): void {
  const { callOperation, ports } = useServices();
  const request = useMatchRequest();
  const canReachServer = useStoreSelector(
    ({ runtime }) => runtime.isOnline && runtime.isForeground,
  );
  const expiresAt = canReachServer && request?.state === 'searching' ? request.expires_at : 0;

  useEffect(() => {
    let cancelTimer: (() => void) | undefined;
    function scheduleResume(): void {
      if (ports.clock.now() < expiresAt) {
        cancelTimer = ports.clock.setTimer(() => {
          runDetached('resumeSearch', callOperation('resumeSearch', {}));
          scheduleResume();
        }, RESUME_INTERVAL_MS);
      }
    }
    scheduleResume();
    return () => cancelTimer?.();
  }, [expiresAt, callOperation, ports]);
}
