export const guideHandlers = {};
