import type { OperationTable } from './definition';

export const safetyOperations = {} as const satisfies OperationTable;
