import { inspect } from 'node:util';
import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import type { Results } from '../results';

/** The emulator answers a successful commit with the first two if a listener closes during it. */
const TRANSIENT_STATUSES = [
  GrpcStatus.CANCELLED,
  GrpcStatus.UNKNOWN,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.ABORTED,
];

/** A read in a transaction that the emulator aborted, and a response with a truncated name. */
const TRANSIENT_MESSAGE_PATTERN = /Transaction is invalid or closed|^Resource name .* is not valid/;

type ServerError = Error & { code?: GrpcStatus };

function isTransientError({ code, message }: ServerError) {
  return TRANSIENT_STATUSES.includes(code!) || TRANSIENT_MESSAGE_PATTERN.test(message);
}

function flattenErrors(error: ServerError): ServerError[] {
  return error instanceof AggregateError ? error.errors.flatMap(flattenErrors) : [error];
}

/** Runs server code, and records each error as a breach, except a refusal or a transient failure. */
export class Invocations {
  private readonly results: Results;
  private invocationCount = 0;

  constructor(results: Results) {
    this.results = results;
  }

  async runInvocation<Result>(name: string, invoke: () => Promise<Result>) {
    this.invocationCount += 1;
    const caseId = `${name} #${this.invocationCount}`;
    const [outcome] = await Promise.allSettled([invoke()]);
    const errors = outcome.status === 'rejected' ? flattenErrors(outcome.reason) : [];
    for (const { code = GrpcStatus.DATA_LOSS } of errors.filter(isTransientError)) {
      this.results.countEvent(`fault of the emulator: ${GrpcStatus[code]}`);
    }
    const unexpected = errors.filter(
      error => !(error instanceof HttpsError) && !isTransientError(error),
    );
    this.results.recordCheck('errors', caseId, unexpected.length === 0, inspect(unexpected));
    return outcome;
  }
}
