import { isErrorCode, OperationError } from '../../../domain/errors';
import { operations, type OperationName, type OperationOutput } from '../../../domain/operations';
import type { OperationDefinition } from '../../../domain/operations/definition';
import type { ServerContext } from '../core/context';
import type { AuthenticatedCaller } from '../core/handler';
import { enforceRateLimit } from '../core/rateLimit';
import { authorizeCaller } from './authorizeCaller';
import { handlers } from './handlers';

export interface RequestIdentity {
  /** Null unless the request carries an ID token from a custom-token sign-in. */
  userId: string | null;
  ipAddress: string;
}

type UntypedHandler = (context: ServerContext, caller: unknown, input: unknown) => Promise<unknown>;

function parseInput(definition: OperationDefinition, input: unknown): unknown {
  const result = definition.input.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path[0];
  throw new OperationError(
    isErrorCode(issue?.message) ? issue.message : 'invalid_input',
    typeof field === 'string' ? { field } : {},
  );
}

async function admitRequest(
  context: ServerContext,
  { userId, ipAddress }: RequestIdentity,
  name: OperationName,
): Promise<AuthenticatedCaller | null> {
  const { access, rateLimit }: OperationDefinition = operations[name];
  if (access === 'public') {
    await enforceRateLimit(context, `${name}:${ipAddress}`, rateLimit);
    return null;
  }
  if (userId === null) {
    throw new OperationError('unauthenticated');
  }
  // Both settle before a refusal, because Cloud Functions does not finish work after the response.
  const [authorization, rateCheck] = await Promise.allSettled([
    authorizeCaller(context, userId, access),
    enforceRateLimit(context, `${name}:${userId}`, rateLimit),
  ]);
  if (authorization.status === 'rejected') {
    throw authorization.reason;
  }
  if (rateCheck.status === 'rejected') {
    throw rateCheck.reason;
  }
  return authorization.value;
}

/** The single place that checks identity, status, role, rate and input. */
export async function executeOperation<Name extends OperationName>(
  context: ServerContext,
  identity: RequestIdentity,
  name: Name,
  input: unknown,
): Promise<OperationOutput<Name>> {
  const definition: OperationDefinition = operations[name];
  const caller = await admitRequest(context, identity, name);
  // TypeScript cannot correlate `handlers[name]` with `operations[name]`. The Handlers type does.
  const handler = handlers[name] as UntypedHandler;
  const result = await handler(context, caller, parseInput(definition, input));
  return definition.output.parse(result ?? {}) as OperationOutput<Name>;
}
