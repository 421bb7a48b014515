import { randomUUID } from 'node:crypto';
import type { OperationName } from '../../domain/operations';
import { executeOperation } from '../../functions/src/api/executeOperation';
import type { ServerContext } from '../../functions/src/core/context';
import type { ServerPorts } from '../../functions/src/ports';
import { sweeps } from '../../functions/src/sweeps';

interface CallOptions {
  /** Unique for each call by default, so that tests do not share a rate limit. */
  ipAddress?: string;
  /** Replaces ports for this call, such as `{ guide: null }`. */
  ports?: Partial<ServerPorts>;
}

/** Runs server code in the test's own process. */
export function createServerActions(context: ServerContext) {
  return {
    /** Runs an operation through the real router. A null `userId` is signed out. */
    call<Name extends OperationName>(
      userId: string | null,
      name: Name,
      input: unknown = {},
      { ipAddress = randomUUID(), ports }: CallOptions = {},
    ) {
      // Calls that share a context share batched reads, as the calls of one instance do.
      const callContext = ports ? { ...context, ...ports } : context;
      return executeOperation(callContext, { userId, ipAddress }, name, input);
    },

    runSweep(name: keyof typeof sweeps) {
      return sweeps[name].run(context);
    },
  };
}
