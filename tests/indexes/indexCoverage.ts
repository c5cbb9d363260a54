import {fieldOverrides, indexes} from '../../firestore.indexes.json';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains', 'array-contains-any'];

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

/** True when hosted Firestore can answer the query with firestore.indexes.json. */
export function isQueryIndexed([source, ...clauses]: string[]): boolean {
  const collectionId = source.replace('group:', '');
  const queryScope =
    source === collectionId ? 'COLLECTION' : 'COLLECTION_GROUP';
  const parsedClauses = clauses.map(clause => clause.split(' '));
  // An order clause replaces the range clause on the same field before it.
  const fields = Object.entries<string>(Object.fromEntries(parsedClauses)).map(
    ([fieldPath, operator]) => getIndexField(fieldPath, operator),
  );

  // Firestore merges single-field indexes for equality filters.
  const isEqualityOnly = parsedClauses.every(([, operator]) =>
    EQUALITY_OPERATORS.includes(operator),
  );
  if (isEqualityOnly || fields.length === 1) {
    return fields.every(field =>
      hasFieldIndex(collectionId, queryScope, field),
    );
  }
  return indexes.some(
    index =>
      index.collectionGroup === collectionId &&
      index.queryScope === queryScope &&
      JSON.stringify(index.fields) === JSON.stringify(fields),
  );
}

function getIndexField(fieldPath: string, operator: string): IndexField {
  if (operator.startsWith('array-contains')) {
    return {fieldPath, arrayConfig: 'CONTAINS'};
  }
  return {fieldPath, order: operator === 'desc' ? 'DESCENDING' : 'ASCENDING'};
}

function hasFieldIndex(
  collectionId: string,
  queryScope: string,
  {fieldPath, order, arrayConfig}: IndexField,
): boolean {
  const [parentPath] = fieldPath.split('.');
  const override =
    findOverride(collectionId, fieldPath) ??
    findOverride(collectionId, parentPath);
  if (!override) {
    // Automatic indexes have collection scope only.
    return queryScope === 'COLLECTION';
  }
  return override.indexes.some(
    index =>
      index.queryScope === queryScope &&
      index.order === order &&
      index.arrayConfig === arrayConfig,
  );
}

function findOverride(collectionId: string, fieldPath: string) {
  return fieldOverrides.find(
    override =>
      override.collectionGroup === collectionId &&
      override.fieldPath === fieldPath,
  );
}
