import {mapValues, partition, uniqBy} from 'es-toolkit';
import type {PersistedState} from 'redux-persist';
import {z} from 'zod';
import {createCellKey} from '../../../../domain/fleet/fleetListing';
import {createFleetSummary} from '../../../../domain/fleet/fleetSummary';
import {
  bikeSchema,
  fleetSchema,
  operatorSchema,
  parkingAreaSchema,
} from '../../../../domain/schemas/fleet';
import {pricingSchema} from '../../../../domain/schemas/pricing';
import {createStoredSnapshot} from './cacheLimits';
import type {Snapshot, SourceName} from './mapFeedSlice';

const version1Schema = z.object({
  fleets: createListSchema(fleetSchema.extend({operator: operatorSchema})),
  bikes: createSnapshotsSchema(bikeSchema),
  parkingAreas: createSnapshotsSchema(parkingAreaSchema),
  pricing: createSnapshotsSchema(pricingSchema),
});

/** Version 1 stored each fleet with its operator, and no summaries. Parsing adds the newer fields. */
export function migrateMapCacheToVersion2(state: PersistedState) {
  const {fleets, ...snapshots} = version1Schema.parse(state);
  const summaries = fleets.map(createFleetSummary);
  const [privateSummaries, publicSummaries] = partition(
    summaries,
    summary => summary.private,
  );
  const operators = fleets.map(({operator}) => operator);
  const snapshotsBySource: Record<SourceName, Snapshot[]> = {
    ...snapshots,
    // No view has this key, but `selectLatestRegionSummaries` returns it.
    regionSummaries: [{key: '', documents: publicSummaries}],
    summaries: summaries.map(createDocumentSnapshot),
    fleets: fleets.map(fleet =>
      createDocumentSnapshot(fleetSchema.parse(fleet)),
    ),
    operators: uniqBy(operators, ({id}) => id).map(createDocumentSnapshot),
    zones: [],
  };
  return (
    state && {
      _persist: state._persist,
      snapshots: mapValues(snapshotsBySource, list =>
        list.map(createStoredSnapshot),
      ),
      grantedFleetIds: privateSummaries.map(({id}) => id),
    }
  );
}

function createDocumentSnapshot<Model extends {id: string}>(document: Model) {
  return {key: document.id, documents: [document]};
}

/** Omits each element that `schema` rejects, as a listener does. */
function createListSchema<Model>(schema: z.ZodType<Model>) {
  return z
    .array(schema.nullable().catch(null))
    .default([])
    .transform(elements => elements.filter(element => element !== null));
}

function createSnapshotsSchema<Model>(schema: z.ZodType<Model>) {
  return createListSchema(
    z
      .object({
        fleetId: z.string(),
        cell: z.string().optional(),
        documents: createListSchema(schema),
      })
      .transform(({fleetId, cell, documents}) => ({
        key: cell ? createCellKey(fleetId, cell) : fleetId,
        documents,
      })),
  );
}
