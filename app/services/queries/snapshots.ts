import {
  onSnapshot,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { WithId } from '../../../domain/documents/withId';
import type { Unsubscribe } from '../../ports/subscription';

export interface Observer<Data> {
  onData(data: Data): void;
  onError(error: Error): void;
}

/** Adds the id and converts Timestamps to epoch milliseconds, so the result is plain JSON. */
export function decodeDocument<Document>(snapshot: DocumentSnapshot): WithId<Document> {
  const fields = Object.entries(snapshot.data({ serverTimestamps: 'estimate' }) ?? {}).map(
    ([name, value]) => [name, value instanceof Timestamp ? value.toMillis() : value],
  );
  return { ...Object.fromEntries(fields), id: snapshot.id };
}

/**
 * Drops snapshots until the server has answered once. Firestore's memory cache starts empty, so an
 * earlier snapshot would replace the data stored on the device with nothing.
 */
function skipUntilSynced<Snapshot extends DocumentSnapshot | QuerySnapshot>(
  onNext: (snapshot: Snapshot) => void,
): (snapshot: Snapshot) => void {
  let hasSynced = false;
  return snapshot => {
    hasSynced ||= !snapshot.metadata.fromCache;
    if (hasSynced) {
      onNext(snapshot);
    }
  };
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function watchDocument<Document>(
  ref: DocumentReference,
  observer: Observer<WithId<Document> | null>,
): Unsubscribe {
  const onNext = skipUntilSynced<DocumentSnapshot>(snapshot =>
    observer.onData(snapshot.exists() ? decodeDocument<Document>(snapshot) : null),
  );
  return onSnapshot(ref, LISTEN_OPTIONS, onNext, observer.onError);
}

export function watchQuery<Document>(
  query: Query,
  observer: Observer<WithId<Document>[]>,
  decode: (snapshot: DocumentSnapshot) => WithId<Document> = decodeDocument,
): Unsubscribe {
  // Only changed documents are decoded again, so a new message does not cost a whole page.
  const documentsById = new Map<string, WithId<Document>>();
  function getDocument(snapshot: DocumentSnapshot): WithId<Document> {
    const document = documentsById.get(snapshot.id) ?? decode(snapshot);
    documentsById.set(snapshot.id, document);
    return document;
  }

  const onNext = skipUntilSynced<QuerySnapshot>(snapshot => {
    snapshot.docChanges(LISTEN_OPTIONS).forEach(change => documentsById.delete(change.doc.id));
    observer.onData(snapshot.docs.map(getDocument));
  });
  return onSnapshot(query, LISTEN_OPTIONS, onNext, observer.onError);
}
