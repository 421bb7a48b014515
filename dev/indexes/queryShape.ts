type Direction = 'ASCENDING' | 'DESCENDING';

interface FieldCondition {
  field: { fieldPath: string };
  op: string;
}

interface Filter {
  compositeFilter?: { op: 'AND' | 'OR'; filters: Filter[] };
  fieldFilter?: FieldCondition;
  unaryFilter?: FieldCondition;
}

/** The parts of Firestore's wire format that determine which index a query needs. */
export interface StructuredQuery {
  from: [{ collectionId?: string; allDescendants?: boolean }];
  where?: Filter;
  orderBy?: { field: { fieldPath: string }; direction: Direction }[];
}

/** A conjunctive query without its values. */
export interface QueryShape {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  equalities: { fieldPath: string; isArrayContains: boolean }[];
  /** The complete sort order, which ends with the document id. */
  ordering: { fieldPath: string; order: Direction }[];
}

export const DOCUMENT_ID_FIELD = '__name__';

const ARRAY_OPERATORS = ['ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];
const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', 'IS_NAN', ...ARRAY_OPERATORS];

/** Returns the disjunctive normal form of `filter`. */
function expandFilter({ compositeFilter, fieldFilter, unaryFilter }: Filter): FieldCondition[][] {
  if (!compositeFilter) {
    const condition = fieldFilter ?? unaryFilter;
    return [condition ? [condition] : []];
  }
  const operands = compositeFilter.filters.map(expandFilter);
  if (compositeFilter.op === 'OR') {
    return operands.flat();
  }
  return operands.reduce((product, operand) =>
    product.flatMap(left => operand.map(right => [...left, ...right])),
  );
}

/** Firestore appends the inequality fields and the document id to the explicit order. */
function getOrdering(query: StructuredQuery, conditions: FieldCondition[]): QueryShape['ordering'] {
  const orderByField = new Map(
    query.orderBy?.map(({ field, direction }) => [field.fieldPath, direction]),
  );
  const implicitOrder = query.orderBy?.at(-1)?.direction ?? 'ASCENDING';
  const inequalityFields = conditions
    .filter(
      ({ op, field }) => !EQUALITY_OPERATORS.includes(op) && field.fieldPath !== DOCUMENT_ID_FIELD,
    )
    .map(({ field }) => field.fieldPath);
  for (const fieldPath of [...inequalityFields.sort(), DOCUMENT_ID_FIELD]) {
    orderByField.set(fieldPath, orderByField.get(fieldPath) ?? implicitOrder);
  }
  return [...orderByField].map(([fieldPath, order]) => ({ fieldPath, order }));
}

/** Returns one shape for each branch of an OR. */
export function getQueryShapes(query: StructuredQuery): QueryShape[] {
  const [{ collectionId = '', allDescendants }] = query.from;
  return expandFilter(query.where ?? {}).map(conditions => ({
    collectionGroup: collectionId,
    queryScope: allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
    equalities: conditions
      .filter(
        ({ op, field }) => EQUALITY_OPERATORS.includes(op) && field.fieldPath !== DOCUMENT_ID_FIELD,
      )
      .map(({ op, field }) => ({
        fieldPath: field.fieldPath,
        isArrayContains: ARRAY_OPERATORS.includes(op),
      })),
    ordering: getOrdering(query, conditions),
  }));
}

export function formatQueryShape({
  collectionGroup,
  queryScope,
  equalities,
  ordering,
}: QueryShape): string {
  const fields = [
    ...equalities.map(
      ({ fieldPath, isArrayContains }) => `${fieldPath} ${isArrayContains ? 'CONTAINS' : '=='}`,
    ),
    ...ordering.map(({ fieldPath, order }) => `${fieldPath} ${order}`),
  ];
  return `${collectionGroup} (${queryScope}): ${fields.join(', ')}`;
}
