import {chunk, groupBy} from 'es-toolkit';
import {
  collection,
  doc,
  type Firestore,
  limit,
  type Query,
  query,
  type QueryConstraint,
  where,
} from 'firebase/firestore';
import type {z} from 'zod';
import {createCellKey, parseCellKey} from '../../../domain/fleet/fleetListing';
import {groupConsecutiveCells} from '../../../domain/geo/cells';
import {
  bikeSchema,
  fleetSchema,
  operatorSchema,
  parkingAreaSchema,
  zoneSchema,
} from '../../../domain/schemas/fleet';
import {fleetSummarySchema} from '../../../domain/schemas/fleetSummary';
import {pricingSchema} from '../../../domain/schemas/pricing';
import type {Unsubscribe} from '../../services/device';
import type {SourceModels, SourceName} from '../features/map/mapFeedSlice';
import {type SnapshotObserver, watchDocument, watchQuery} from './snapshots';

/** Firestore's limit for the values of `array-contains-any`. */
const MAX_DISJUNCTION_COUNT = 30;
const MAX_REGION_SUMMARY_COUNT = 100;

interface MapSource<Model> {
  /** Splits `keys` into batches, each of which one Firestore listener can read. */
  groupKeys(keys: string[]): string[][];
  watchBatch(
    firestore: Firestore,
    keys: string[],
    observer: SnapshotObserver<Model[]>,
  ): Unsubscribe;
  /** Selects the documents of `key` from those of its batch. */
  filterDocuments(documents: Model[], key: string): Model[];
}

interface CellQuery<Model> {
  collectionId: string;
  schema: z.ZodType<Model>;
  groupCells(cells: string[]): string[][];
  getConstraints(cells: string[]): QueryConstraint[];
  isInCell(document: Model, cell: string): boolean;
}

export const MAP_SOURCES: {
  [Source in SourceName]: MapSource<SourceModels[Source]>;
} = {
  regionSummaries: defineQuerySource(fleetSummarySchema, (firestore, key) =>
    query(
      collection(firestore, 'fleetSummaries'),
      where('private', '==', false),
      where('regions', 'array-contains-any', key.split(',')),
      limit(MAX_REGION_SUMMARY_COUNT),
    ),
  ),
  operators: defineDocumentSource('operators', operatorSchema),
  summaries: defineDocumentSource('fleetSummaries', fleetSummarySchema),
  fleets: defineDocumentSource('fleets', fleetSchema),
  pricing: defineQuerySource(pricingSchema, (firestore, fleetId) =>
    collection(firestore, 'fleets', fleetId, 'pricing'),
  ),
  bikes: defineCellSource({
    collectionId: 'bikes',
    schema: bikeSchema,
    groupCells: groupConsecutiveCells,
    getConstraints: cells => [
      where('geohash', '>=', cells[0]),
      where('geohash', '<=', cells.at(-1)),
    ],
    isInCell: ({geohash}, cell) => geohash === cell,
  }),
  parkingAreas: defineAreaSource('parkingAreas', parkingAreaSchema),
  zones: defineAreaSource('zones', zoneSchema),
};

function defineQuerySource<Model>(
  schema: z.ZodType<Model>,
  getQuery: (firestore: Firestore, key: string) => Query,
): MapSource<Model> {
  return {
    groupKeys: keys => chunk(keys, 1),
    watchBatch: (firestore, [key = ''], observer) =>
      watchQuery(getQuery(firestore, key), schema, observer),
    filterDocuments: documents => documents,
  };
}

/** A document that is missing, denied or invalid gives an empty snapshot, as in a query. */
function defineDocumentSource<Model>(
  collectionId: string,
  schema: z.ZodType<Model>,
): MapSource<Model> {
  return {
    groupKeys: keys => chunk(keys, 1),
    watchBatch: (firestore, [id = ''], {onValue, onError}) =>
      watchDocument(
        doc(firestore, collectionId, id),
        schema.nullable().catch(null),
        {
          onValue: document => onValue(document === null ? [] : [document]),
          onError,
        },
      ),
    filterDocuments: documents => documents,
  };
}

/** The cells of a fleet share listeners, because each listener costs the rules' look-ups. */
function defineCellSource<Model>({
  collectionId,
  schema,
  groupCells,
  getConstraints,
  isInCell,
}: CellQuery<Model>): MapSource<Model> {
  return {
    groupKeys: keys =>
      Object.entries(groupBy(keys, key => parseCellKey(key).fleetId)).flatMap(
        ([fleetId, fleetKeys]) =>
          groupCells(fleetKeys.map(getCell)).map(cells =>
            cells.map(cell => createCellKey(fleetId, cell)),
          ),
      ),
    watchBatch(firestore, keys, observer) {
      const {fleetId} = parseCellKey(keys[0] ?? '');
      const cellsQuery = query(
        collection(firestore, 'fleets', fleetId, collectionId),
        ...getConstraints(keys.map(getCell)),
      );
      return watchQuery(cellsQuery, schema, observer);
    },
    filterDocuments(documents, key) {
      const cell = getCell(key);
      return documents.filter(document => isInCell(document, cell));
    },
  };
}

function defineAreaSource<Model extends {cells: string[]}>(
  collectionId: string,
  schema: z.ZodType<Model>,
): MapSource<Model> {
  return defineCellSource({
    collectionId,
    schema,
    groupCells: cells => chunk(cells, MAX_DISJUNCTION_COUNT),
    getConstraints: cells => [where('cells', 'array-contains-any', cells)],
    isInCell: ({cells}, cell) => cells.includes(cell),
  });
}

function getCell(key: string): string {
  return parseCellKey(key).cell;
}
