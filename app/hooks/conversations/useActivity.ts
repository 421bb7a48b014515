import { useEffect, useRef, useState } from 'react';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { useSession } from '../../context/ServicesContext';
import { runDetached } from '../../services/async';
import { createActivityQuery, publishTyping } from '../../services/conversations/activity';
import { useLiveQuery } from '../useLiveQuery';

const TYPING_PUBLISH_INTERVAL_MS = 5 * SECOND_MS;
const TYPING_VISIBLE_MS = 7 * SECOND_MS;
// Wide enough to tolerate a device clock that differs from the server's.
const TYPING_MAX_AGE_MS = MINUTE_MS;

interface PartnerActivity {
  readAt: number;
  isTyping: boolean;
}

/** A null `partnerId` disables it. A message received after the typing event ends the indicator. */
export function usePartnerActivity(
  conversationId: string,
  partnerId: string | null,
  newestReceivedAt: number,
): PartnerActivity {
  const session = useSession();
  const { clock } = session.ports;
  const activity = useLiveQuery(
    partnerId === null ? null : createActivityQuery(session, conversationId, partnerId),
  ).data;
  const typingAt = activity?.typing_at ?? 0;
  const [expiredTypingAt, setExpiredTypingAt] = useState(0);

  useEffect(
    () => clock.setTimer(() => setExpiredTypingAt(typingAt), TYPING_VISIBLE_MS),
    [clock, typingAt],
  );

  return {
    readAt: activity?.read_at ?? 0,
    isTyping:
      typingAt > Math.max(expiredTypingAt, newestReceivedAt, clock.now() - TYPING_MAX_AGE_MS),
  };
}

/** Returns a throttled function to call on each keystroke. */
export function useTypingPublisher(conversationId: string, sharesActivity: boolean): () => void {
  const session = useSession();
  const lastPublishedAt = useRef(0);
  return () => {
    const nowMs = session.ports.clock.now();
    if (
      sharesActivity &&
      session.store.getState().runtime.isOnline &&
      nowMs - lastPublishedAt.current >= TYPING_PUBLISH_INTERVAL_MS
    ) {
      lastPublishedAt.current = nowMs;
      runDetached('publishTyping', publishTyping(session, conversationId));
    }
  };
}
