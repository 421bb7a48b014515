import { httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod';
import { isErrorCode, OperationError, type ErrorCode } from '../../domain/errors';
import {
  API_FUNCTION_NAME,
  type OperationInput,
  type OperationName,
  type OperationOutput,
} from '../../domain/operations';
import type { AppStore } from '../redux/store';

/** Calls a server operation. It rejects only with an OperationError. */
export type CallOperation = <Name extends OperationName>(
  name: Name,
  input: OperationInput<Name>,
) => Promise<OperationOutput<Name>>;

const refusalSchema = z.object({
  details: z.object({
    code: z.custom<ErrorCode>(isErrorCode),
    field: z.string().optional(),
    retryAfterMs: z.number().optional(),
  }),
});

export function createApiClient(functions: Functions, store: AppStore): CallOperation {
  const invokeApi = httpsCallable(functions, API_FUNCTION_NAME);
  const isOnline = (): boolean => store.getState().runtime.isOnline;

  return async (name, input) => {
    if (!isOnline()) {
      throw new OperationError('offline');
    }
    try {
      const response = await invokeApi({ name, input });
      return response.data as OperationOutput<typeof name>;
    } catch (error) {
      const refusal = refusalSchema.safeParse(error);
      if (refusal.success) {
        const { code, ...details } = refusal.data.details;
        throw new OperationError(code, details);
      }
      throw new OperationError(isOnline() ? 'server_unavailable' : 'offline');
    }
  };
}
