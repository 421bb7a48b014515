import type { OperationTable } from './definition';

export const friendOperations = {} as const satisfies OperationTable;
