import type { guideOperations } from '../../../domain/operations/guide';
import type { Handlers } from '../core/handler';
import { openGuideChat } from './openGuideChat';
import { sendGuideMessage } from './sendGuideMessage';

export const guideHandlers: Handlers<typeof guideOperations> = { openGuideChat, sendGuideMessage };
