import type { GuideProvider } from '../../functions/src/ports/guide';

export const FIXED_GUIDE_REPLY =
  "Happy to keep you company while we look for someone. What's been the best part of your day so far?";

export const fixedTextGuide: GuideProvider = { reply: async () => FIXED_GUIDE_REPLY };
