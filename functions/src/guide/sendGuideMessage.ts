import { getAgeGroup } from '../../../domain/age';
import { OperationError } from '../../../domain/errors';
import { getGuideConversationId } from '../../../domain/guide/conversation';
import {
  screenMessage,
  screenReply,
  type ScreeningVerdict,
} from '../../../domain/guide/screening/screenText';
import { decideAdmission, getLimitResetTime } from '../../../domain/guide/usage';
import { SECOND_MS } from '../../../domain/time';
import { getMessages } from '../core/collections';
import type { ServerContext } from '../core/context';
import type { Handler } from '../core/handler';
import { commitExchange, type GuideAnswer, type GuideRequest } from './commitExchange';
import { CRISIS_MARKER, REFUSAL_MARKER } from './instructions';
import { loadHistory } from './loadHistory';
import { requestReply } from './requestReply';
import { addReservation, releaseReservation } from './usageStore';

const DUPLICATE_RETRY_DELAY_MS = 5 * SECOND_MS;

const NOTICES_BY_VERDICT = {
  crisis: { type: 'system', event: 'crisis_resources' },
  refused: { type: 'system', event: 'guide_refusal' },
} as const;

async function isAnswered(
  context: ServerContext,
  { userId, messageId }: GuideRequest,
): Promise<boolean> {
  return (await getMessages(context, getGuideConversationId(userId)).doc(messageId).get()).exists;
}

function getReplyVerdict(reply: string): ScreeningVerdict {
  if (reply.includes(CRISIS_MARKER)) {
    return 'crisis';
  }
  return reply.includes(REFUSAL_MARKER) ? 'refused' : screenReply(reply);
}

async function askProvider(
  context: ServerContext,
  { userId, ageGroup, body }: GuideRequest,
): Promise<GuideAnswer> {
  const history = await loadHistory(context, userId, ageGroup);
  const reply = await requestReply(context, [...history, { role: 'user', text: body }], ageGroup);
  const verdict = getReplyVerdict(reply);
  return verdict === 'allowed'
    ? { content: { type: 'text', body: reply }, isCounted: true }
    : { content: NOTICES_BY_VERDICT[verdict], isCounted: false };
}

async function answerMessage(context: ServerContext, request: GuideRequest): Promise<GuideAnswer> {
  const { usage, reservation, receivedMs } = request;
  const admission = decideAdmission(usage, reservation, receivedMs);
  if (admission === 'duplicate') {
    // An earlier attempt is still running. The outbox retries this code with backoff.
    throw new OperationError('rate_limited', { retryAfterMs: DUPLICATE_RETRY_DELAY_MS });
  }
  const verdict = screenMessage(request.body);
  if (verdict === 'crisis') {
    return { content: NOTICES_BY_VERDICT.crisis, isCounted: false };
  }
  if (admission === 'over_limit') {
    throw new OperationError('guide_limit_reached', {
      retryAfterMs: getLimitResetTime(receivedMs) - receivedMs,
    });
  }
  if (verdict === 'refused') {
    return { content: NOTICES_BY_VERDICT.refused, isCounted: true };
  }
  return askProvider(context, request);
}

export const sendGuideMessage: Handler<'sendGuideMessage'> = async (context, caller, input) => {
  const receivedMs = context.clock.now();
  const request: GuideRequest = {
    userId: caller.id,
    ageGroup: getAgeGroup(caller.user.birthdate, receivedMs),
    messageId: input.message_id,
    body: input.body,
    receivedMs,
    ...(await addReservation(context, caller.id, input.message_id)),
  };

  let isCommitted = false;
  try {
    // Checked after reserving: an earlier attempt has then either committed or is still reserved.
    if (!(await isAnswered(context, request))) {
      await commitExchange(context, request, await answerMessage(context, request));
      isCommitted = true;
    }
  } finally {
    if (!isCommitted) {
      await releaseReservation(context, caller.id, request.reservation);
    }
  }
};
