import type { User } from '../../../domain/documents/user';
import type {
  OperationName,
  OperationOutput,
  Operations,
  ParsedInput,
} from '../../../domain/operations';
import type { Stored } from './collections';
import type { ServerContext } from './context';

export interface AuthenticatedCaller {
  id: string;
  user: Stored<User> | null;
}

export interface MemberCaller {
  id: string;
  user: Stored<User>;
}

interface CallerByAccessLevel {
  public: null;
  authenticated: AuthenticatedCaller;
  onboarding: MemberCaller;
  member: MemberCaller;
  moderator: MemberCaller;
}

type HandlerResult<Name extends OperationName> =
  OperationOutput<Name> extends Record<string, never> ? void : OperationOutput<Name>;

/** Runs after the router has checked the caller's identity, status, role, input and rate. */
export type Handler<Name extends OperationName> = (
  context: ServerContext,
  caller: CallerByAccessLevel[Operations[Name]['access']],
  input: ParsedInput<Name>,
) => Promise<HandlerResult<Name>>;

export type Handlers<Table> = { [Name in keyof Table & OperationName]: Handler<Name> };

/** Idempotent periodic work. `schedule` is in Cloud Scheduler syntax, in UTC. */
export interface Sweep {
  schedule: string;
  run(context: ServerContext): Promise<unknown>;
}
