import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { z } from 'zod';
import { OperationError, type ErrorCode } from '../../../domain/errors';
import { operations, type OperationName } from '../../../domain/operations';
import type { ServerContext } from '../core/context';
import { executeOperation, type RequestIdentity } from './executeOperation';

const requestSchema = z.object({
  name: z.enum(Object.keys(operations) as OperationName[]),
  input: z.unknown(),
});

const HTTPS_CODES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  suspended: 'permission-denied',
  invalid_input: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
};

function getRequestIdentity({ auth, rawRequest }: CallableRequest<unknown>): RequestIdentity {
  // Google's front end appends the peer's address. The client controls all earlier entries.
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    userId: auth?.token.firebase.sign_in_provider === 'custom' ? auth.uid : null,
    ipAddress: forwardedAddress ?? rawRequest.ip ?? 'unknown',
  };
}

/** Adapts the callable protocol to executeOperation. */
export async function handleApiRequest(
  context: ServerContext,
  request: CallableRequest<unknown>,
): Promise<unknown> {
  try {
    const { data } = requestSchema.safeParse(request.data);
    if (!data) {
      throw new OperationError('invalid_input', { field: 'name' });
    }
    return await executeOperation(context, getRequestIdentity(request), data.name, data.input);
  } catch (error) {
    if (error instanceof OperationError) {
      throw new HttpsError(HTTPS_CODES[error.code] ?? 'failed-precondition', error.message, {
        code: error.code,
        ...error.details,
      });
    }
    throw error;
  }
}
