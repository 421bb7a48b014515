import type { OperationTable } from './definition';

export const callOperations = {} as const satisfies OperationTable;
