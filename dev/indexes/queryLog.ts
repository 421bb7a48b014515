import fs from 'node:fs';
import type { Firestore } from 'firebase-admin/firestore';
import { isQueryIndexed, type IndexDefinitions } from './isQueryIndexed';
import {
  formatQueryShape,
  getQueryShapes,
  type QueryShape,
  type StructuredQuery,
} from './queryShape';

/** The body of any Firestore request. Only queries and aggregations have one of these fields. */
interface FirestoreRequest {
  structuredQuery?: StructuredQuery;
  structuredAggregationQuery?: { structuredQuery: StructuredQuery };
}

interface LogEntry {
  source: string;
  shape: QueryShape;
}

type RequestListener = (request: FirestoreRequest) => void;

/** Appends each distinct query to `logFile`, which test/run.ts sets. Without it, logs nothing. */
export function createQueryLogger(
  source: string,
  logFile = process.env.PORCHLIGHT_QUERY_LOG,
): RequestListener {
  const loggedLines = new Set<string>();
  return request => {
    const query = (request.structuredAggregationQuery ?? request).structuredQuery;
    if (!query || !logFile) {
      return;
    }
    for (const shape of getQueryShapes(query)) {
      const line = `${JSON.stringify({ source, shape } satisfies LogEntry)}\n`;
      if (!loggedLines.has(line)) {
        loggedLines.add(line);
        fs.appendFileSync(logFile, line);
      }
    }
  };
}

/** Reports each request of `db` through a gRPC channel option. Call it before `db` is first used. */
export function observeRequests(db: Firestore, listener: RequestListener): void {
  db.settings({
    'grpc.callInvocationTransformer': (call: { argument?: FirestoreRequest }) => {
      listener(call.argument ?? {});
      return call;
    },
  });
}

/** Describes each query in `logFile` that production Firestore would refuse for lack of an index. */
export function findUnindexedQueries(
  logFile: string,
  definitions: IndexDefinitions,
): { queryCount: number; descriptions: string[] } {
  const lines = new Set(fs.readFileSync(logFile, 'utf8').split('\n').filter(Boolean));
  const entries = [...lines].map((line): LogEntry => JSON.parse(line));
  return {
    queryCount: new Set(entries.map(({ shape }) => formatQueryShape(shape))).size,
    descriptions: entries
      .filter(({ shape }) => !isQueryIndexed(shape, definitions))
      .map(({ shape, source }) => `${formatQueryShape(shape)} [${source}]`),
  };
}
