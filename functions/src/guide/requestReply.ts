import * as logger from 'firebase-functions/logger';
import type { AgeGroup } from '../../../domain/age';
import { OperationError, requireProvider } from '../../../domain/errors';
import { truncateReply } from '../../../domain/guide/truncateReply';
import { isBlank } from '../../../domain/text';
import { SECOND_MS } from '../../../domain/time';
import type { ServerContext } from '../core/context';
import type { GuideTurn } from '../ports/guide';

const REPLY_TIMEOUT_MS = 20 * SECOND_MS;

/** Returns the provider's reply within the length limit, or throws guide_failed. */
export async function requestReply(
  context: ServerContext,
  history: GuideTurn[],
  ageGroup: AgeGroup,
): Promise<string> {
  const guide = requireProvider(context.guide);
  let cancelTimeout: (() => void) | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    cancelTimeout = context.clock.setTimer(
      () => reject(new DOMException(`reply exceeded ${REPLY_TIMEOUT_MS} ms`, 'TimeoutError')),
      REPLY_TIMEOUT_MS,
    );
  });

  try {
    const reply: unknown = await Promise.race([guide.reply(history, ageGroup), timeout]);
    if (typeof reply !== 'string' || isBlank(reply)) {
      throw new TypeError('reply must resolve to a non-blank string');
    }
    return truncateReply(reply.trim());
  } catch (error) {
    // A provider's error message can quote the member's text, so only the name is logged.
    logger.warn('GuideProvider.reply failed', { name: (error as Error | undefined)?.name });
    throw new OperationError('guide_failed');
  } finally {
    cancelTimeout?.();
  }
}
