export const safetyHandlers = {};
export const safetySweeps = {};
