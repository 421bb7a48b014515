import type { z } from 'zod';
import { accountOperations } from './accounts';
import { callOperations } from './calls';
import { conversationOperations } from './conversations';
import { friendOperations } from './friends';
import { guideOperations } from './guide';
import { matchingOperations } from './matching';
import { mediaOperations } from './media';
import { safetyOperations } from './safety';

export const operations = {
  ...accountOperations,
  ...callOperations,
  ...conversationOperations,
  ...friendOperations,
  ...guideOperations,
  ...matchingOperations,
  ...mediaOperations,
  ...safetyOperations,
};

export type Operations = typeof operations;
export type OperationName = keyof Operations;
export type OperationInput<Name extends OperationName> = z.input<Operations[Name]['input']>;
export type ParsedInput<Name extends OperationName> = z.output<Operations[Name]['input']>;
export type OperationOutput<Name extends OperationName> = z.output<Operations[Name]['output']>;

/** The callable function that serves every operation. Its data is `{ name, input }`. */
export const API_FUNCTION_NAME = 'api';
