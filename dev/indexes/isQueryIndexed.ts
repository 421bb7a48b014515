import { DOCUMENT_ID_FIELD, type QueryShape } from './queryShape';

interface IndexMode {
  order?: string;
  arrayConfig?: string;
}

type IndexField = IndexMode & { fieldPath: string };
type SingleFieldIndex = IndexMode & { queryScope: string };

/** The content of firestore.indexes.json. */
export interface IndexDefinitions {
  indexes: { collectionGroup: string; queryScope: string; fields: IndexField[] }[];
  fieldOverrides: { collectionGroup: string; fieldPath: string; indexes: SingleFieldIndex[] }[];
}

const AUTOMATIC_INDEXES: SingleFieldIndex[] = [
  { queryScope: 'COLLECTION', order: 'ASCENDING' },
  { queryScope: 'COLLECTION', order: 'DESCENDING' },
  { queryScope: 'COLLECTION', arrayConfig: 'CONTAINS' },
];

/** A field without an override inherits that of its parent map, or else that of "*". */
function getSingleFieldIndexes(
  definitions: IndexDefinitions,
  collectionGroup: string,
  fieldPath: string,
): SingleFieldIndex[] {
  const override = definitions.fieldOverrides.find(
    candidate => candidate.collectionGroup === collectionGroup && candidate.fieldPath === fieldPath,
  );
  if (override || fieldPath === '*') {
    return override?.indexes ?? AUTOMATIC_INDEXES;
  }
  const parentPath = fieldPath.split('.').slice(0, -1).join('.') || '*';
  return getSingleFieldIndexes(definitions, collectionGroup, parentPath);
}

function appendDocumentId(fields: IndexField[]): IndexField[] {
  const lastField = fields.at(-1);
  return lastField?.fieldPath === DOCUMENT_ID_FIELD
    ? fields
    : [...fields, { fieldPath: DOCUMENT_ID_FIELD, order: lastField?.order ?? 'ASCENDING' }];
}

function listCandidateIndexes(shape: QueryShape, definitions: IndexDefinitions): IndexField[][] {
  const { collectionGroup, queryScope } = shape;
  const compositeIndexes = definitions.indexes
    .filter(index => index.collectionGroup === collectionGroup && index.queryScope === queryScope)
    .map(index => index.fields);
  const singleFieldIndexes = [...shape.equalities, ...shape.ordering.slice(0, -1)].flatMap(
    ({ fieldPath }) =>
      getSingleFieldIndexes(definitions, collectionGroup, fieldPath)
        .filter(index => index.queryScope === queryScope)
        .map(index => [{ ...index, fieldPath }]),
  );
  const documentIdIndex = [{ fieldPath: DOCUMENT_ID_FIELD, order: 'ASCENDING' }];
  return [...compositeIndexes, ...singleFieldIndexes, documentIdIndex].map(appendDocumentId);
}

function servesEquality(field: IndexField, equality: QueryShape['equalities'][number]): boolean {
  return (
    field.fieldPath === equality.fieldPath &&
    (field.arrayConfig === 'CONTAINS') === equality.isArrayContains
  );
}

/**
 * An index is usable if it consists of some of the query's equality fields followed by its whole
 * sort order. Firestore merges usable indexes, which together must cover every equality.
 */
export function isQueryIndexed(shape: QueryShape, definitions: IndexDefinitions): boolean {
  const { equalities, ordering } = shape;

  function endsWithOrdering(fields: IndexField[]): boolean {
    const suffix = fields.slice(-ordering.length);
    return ordering.every(
      ({ fieldPath, order }, index) =>
        suffix[index]?.fieldPath === fieldPath && suffix[index].order === order,
    );
  }

  const usablePrefixes = listCandidateIndexes(shape, definitions)
    .filter(endsWithOrdering)
    .map(fields => fields.slice(0, -ordering.length))
    .filter(prefix =>
      prefix.every(field => equalities.some(equality => servesEquality(field, equality))),
    );
  const coveredFields = usablePrefixes.flat();
  return (
    usablePrefixes.length > 0 &&
    equalities.every(equality => coveredFields.some(field => servesEquality(field, equality)))
  );
}
