import type { OperationTable } from './definition';

export const guideOperations = {} as const satisfies OperationTable;
