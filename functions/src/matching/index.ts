export const matchingHandlers = {};
export const matchingSweeps = {};
