/**
 * A document with its Firestore id. In every document type, top-level fields named `*_at` are
 * epoch milliseconds in memory and Timestamps in Firestore.
 */
export type WithId<Document> = Document & { id: string };
