export const callHandlers = {};
export const callSweeps = {};
