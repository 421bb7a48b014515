import { useEffect, useState } from 'react';
import type { Intent } from '../../../domain/catalog';
import { SECOND_MS } from '../../../domain/time';
import { useNow } from '../useNow';
import { useOperation } from '../useOperation';
import { isSearchRunning, useMatchRequest } from './useMatchRequest';

type SearchPhase = 'starting' | 'failed' | 'searching' | 'matched' | 'cancelled' | 'expired';

interface Search {
  phase: SearchPhase;
  /** Set in the matched phase. */
  conversationId: string | null;
  elapsedMs: number;
  startError: Error | null;
  cancelError: Error | null;
  isCancelling: boolean;
  restartSearch(): void;
  cancelSearch(): void;
}

/** Follows the member's search. If `isNewSearch` is true, it starts one on mount. */
export function useSearch(intent: Intent, isNewSearch: boolean): Search {
  const request = useMatchRequest();
  const nowMs = useNow(SECOND_MS);
  const { mutate: sendStart, error: startError } = useOperation('startSearch');
  const [isCancelling, setIsCancelling] = useState(false);
  const { mutate: sendCancel, error: cancelError } = useOperation('cancelSearch', {
    onError: () => setIsCancelling(false),
  });
  // The document keeps the previous search's outcome until the new request replaces it.
  const [previousCreatedAt, setPreviousCreatedAt] = useState(
    isNewSearch ? request?.created_at : undefined,
  );

  function getPhase(): SearchPhase {
    if (isSearchRunning(request, nowMs)) {
      return 'searching';
    }
    if (!request || request.created_at === previousCreatedAt) {
      return startError ? 'failed' : 'starting';
    }
    return request.state === 'searching' ? 'expired' : request.state;
  }
  const phase = getPhase();

  useEffect(() => {
    if (isNewSearch) {
      sendStart({ intent });
    }
  }, [isNewSearch, intent, sendStart]);

  // A cancellation that reached the server before the request would have no effect.
  useEffect(() => {
    if (isCancelling && phase === 'searching') {
      sendCancel({});
    }
  }, [isCancelling, phase, sendCancel]);

  return {
    phase,
    conversationId: request && phase === 'matched' ? request.matched_conversation_id : null,
    elapsedMs: request && phase !== 'starting' ? nowMs - request.created_at : 0,
    startError,
    cancelError,
    isCancelling,
    restartSearch() {
      setIsCancelling(false);
      setPreviousCreatedAt(request?.created_at);
      sendStart({ intent });
    },
    cancelSearch: () => setIsCancelling(true),
  };
}
