import type { AgeGroup } from '../../../domain/age';
import { getGuideConversationId } from '../../../domain/guide/conversation';
import { getMessages } from '../core/collections';
import type { ServerContext } from '../core/context';
import type { GuideTurn } from '../ports/guide';
import { buildInstructions } from './instructions';

const HISTORY_MAX_MESSAGE_COUNT = 20;
const HISTORY_MAX_CODE_UNITS = 12_000;

/** Returns the instructions, then the newest exchanges that the provider answered, oldest first. */
export async function loadHistory(
  context: ServerContext,
  userId: string,
  ageGroup: AgeGroup,
): Promise<GuideTurn[]> {
  const { docs } = await getMessages(context, getGuideConversationId(userId))
    .orderBy('created_at', 'desc')
    .limit(HISTORY_MAX_MESSAGE_COUNT)
    .get();
  const messages = docs.map(snapshot => ({ ...snapshot.data(), id: snapshot.id }));
  const replies = messages.filter(message => message.sender_id === null && message.type === 'text');

  const turns: GuideTurn[] = [];
  let codeUnitCount = 0;
  for (const reply of replies) {
    const prompt = messages.find(message => message.id === reply.reply_to_id);
    codeUnitCount += (prompt?.body.length ?? 0) + reply.body.length;
    if (!prompt || codeUnitCount > HISTORY_MAX_CODE_UNITS) {
      break;
    }
    turns.unshift({ role: 'user', text: prompt.body }, { role: 'assistant', text: reply.body });
  }

  const hasRecentCrisis = messages.some(message => message.event === 'crisis_resources');
  return [{ role: 'system', text: buildInstructions(ageGroup, hasRecentCrisis) }, ...turns];
}
