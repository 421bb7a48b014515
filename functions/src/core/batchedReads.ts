import DataLoader from 'dataloader';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerContext } from './context';

/** Firestore's limit on the branches of one query. Each value of an "in" filter is a branch. */
export const MAX_DISJUNCTION_COUNT = 30;

const MAX_DOCUMENTS_PER_READ = 200;

/**
 * Returns a function that reads one key. Calls within one event loop iteration share a `readBatch`,
 * so a busy instance sends few requests and an idle one adds no delay. Nothing is cached: a read
 * always starts after its call, and therefore sees every write that preceded the call.
 */
export function createBatchedReader<Value>(
  readBatch: (context: ServerContext, keys: readonly string[]) => Promise<Value[]>,
  maxBatchSize: number,
): (context: ServerContext, key: string) => Promise<Value> {
  const loaders = new WeakMap<ServerContext, DataLoader<string, Value>>();
  return (context, key) => {
    const loader =
      loaders.get(context) ??
      new DataLoader<string, Value>(keys => readBatch(context, keys), {
        cache: false,
        maxBatchSize,
        batchScheduleFn: dispatchBatch => setImmediate(dispatchBatch),
      });
    loaders.set(context, loader);
    return loader.load(key);
  };
}

async function readDocuments(
  { db }: ServerContext,
  paths: readonly string[],
): Promise<(DocumentSnapshot | undefined)[]> {
  const snapshots = await db.getAll(...[...new Set(paths)].map(path => db.doc(path)));
  const snapshotsByPath = new Map(snapshots.map(snapshot => [snapshot.ref.path, snapshot]));
  return paths.map(path => snapshotsByPath.get(path));
}

const readDocumentAtPath = createBatchedReader(readDocuments, MAX_DOCUMENTS_PER_READ);

/** Equivalent to `ref.get()`, for code that many invocations run at once. */
export function getBatchedSnapshot<Document>(
  context: ServerContext,
  ref: DocumentReference<Document>,
): Promise<DocumentSnapshot<Document>> {
  return readDocumentAtPath(context, ref.path) as Promise<DocumentSnapshot<Document>>;
}
