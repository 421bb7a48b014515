import type { Operations } from '../../../domain/operations';
import { accountHandlers } from '../accounts';
import { callHandlers } from '../calls';
import { conversationHandlers } from '../conversations';
import type { Handlers } from '../core/handler';
import { friendHandlers } from '../friends';
import { guideHandlers } from '../guide';
import { matchingHandlers } from '../matching';
import { mediaHandlers } from '../media';
import { safetyHandlers } from '../safety';

export const handlers: Handlers<Operations> = {
  ...accountHandlers,
  ...callHandlers,
  ...conversationHandlers,
  ...friendHandlers,
  ...guideHandlers,
  ...matchingHandlers,
  ...mediaHandlers,
  ...safetyHandlers,
};
