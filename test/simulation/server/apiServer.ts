import { createServer } from 'node:http';
import express, { type Request, type Response } from 'express';
import type { DecodedIdToken } from 'firebase-admin/auth';
import { HttpsError, type CallableRequest } from 'firebase-functions/v2/https';
import type { OperationName } from '../../../domain/operations';
import type { Clock } from '../../../domain/time';
import { handleApiRequest } from '../../../functions/src/api/handleApiRequest';
import { LEASE_TTL_MS } from '../../../functions/src/matching/lease';
import { openEndpoint } from '../../support/proxy/endpoint';
import type { Environment } from '../environment';
import type { Invocations } from './invocations';

/** One request as the server saw it, whether or not its response arrived. */
export interface RequestRecord {
  userId: string | undefined;
  name: OperationName;
  input: Record<string, string | undefined>;
  realStartMs: number;
  realEndMs: number;
  /** "ok", "killed", "internal", or the code of a refusal. */
  outcome: string;
}

const KILLED = new HttpsError('unavailable', 'The instance was killed', { code: 'killed' });
const INTERNAL = new HttpsError('internal', 'INTERNAL', { code: 'internal' });

/** Serves the callable protocol in this process, and injects faults around the real router. */
export class ApiServer {
  readonly requests: RequestRecord[] = [];
  activeRequestCount = 0;
  private readonly environment: Environment;
  private readonly invocations: Invocations;
  private readonly verifiedTokens = new Map<string, Promise<DecodedIdToken | undefined>>();

  constructor(environment: Environment, invocations: Invocations) {
    this.environment = environment;
    this.invocations = invocations;
  }

  openEndpoint() {
    const app = express()
      .use(express.json())
      .use((request, response) => this.serveRequest(request, response));
    return openEndpoint(createServer(app));
  }

  private async serveRequest(request: Request, response: Response) {
    const { faults } = this.environment;
    const isUpload = request.body.data.name === 'createUploadUrl';
    if (faults.drawFault(isUpload ? 'dropUploadRequest' : 'dropApiRequest')) {
      response.destroy();
      return;
    }
    this.activeRequestCount += 1;
    const { result, error } = await this.executeRequest(request);
    this.activeRequestCount -= 1;
    if (faults.drawFault('dropApiResponse')) {
      response.destroy();
    } else {
      response.status(error?.httpErrorCode.status ?? 200).json({ result, error });
    }
  }

  private async executeRequest(request: Request) {
    const { server, results, privacy } = this.environment;
    const { data } = request.body;
    const realStartMs = Date.now();
    const auth = await this.authenticateRequest(request);
    const callableRequest = { data, auth, rawRequest: request } as CallableRequest;

    const settlement = await this.invocations.runInvocation(
      data.name,
      () =>
        new Promise((resolve, reject) => {
          const clock = this.createInstanceClock(() => reject(KILLED));
          handleApiRequest({ ...server, clock }, callableRequest).then(resolve, reject);
        }),
    );
    const response =
      settlement.status === 'fulfilled'
        ? { result: settlement.value }
        : { error: settlement.reason instanceof HttpsError ? settlement.reason : INTERNAL };

    const outcome = response.error ? (response.error.details as { code: string }).code : 'ok';
    this.requests.push({ ...data, userId: auth?.uid, realStartMs, realEndMs: Date.now(), outcome });
    results.countEvent(`request ${data.name}: ${outcome}`);
    privacy.inspectPayload(auth?.uid ?? 'a signed-out device', JSON.stringify(response));
    return response;
  }

  /** Verifies a token once, so that it outlives a deleted account, as it does in production. */
  private async authenticateRequest(request: Request) {
    const rawToken = request.get('authorization')?.replace('Bearer ', '') ?? '';
    if (!this.verifiedTokens.has(rawToken)) {
      const verification = this.environment.server.auth.verifyIdToken(rawToken);
      this.verifiedTokens.set(
        rawToken,
        verification.catch(() => undefined),
      );
    }
    const token = await this.verifiedTokens.get(rawToken);
    return token && { uid: token.uid, token, rawToken };
  }

  /** The only timer in the simulated operations is the matcher's, set while it holds a lease. */
  private createInstanceClock(killInstance: () => void): Clock {
    const { clock, faults } = this.environment;
    return {
      now: clock.now,
      setTimer(callback, delayMs) {
        if (faults.drawFault('killLeaseHolder')) {
          killInstance();
          return () => {};
        }
        const stallMs = faults.drawFault('stallLeaseHolder') ? LEASE_TTL_MS : 0;
        return clock.setTimer(callback, delayMs + stallMs);
      },
    };
  }
}
