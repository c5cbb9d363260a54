import {countBy, isEqual, maxBy, uniq} from 'es-toolkit';
import {getGeofenceBounds} from '../../domain/geo/geofence';
import type {Bounds} from '../../domain/schemas/common';
import type {Zone} from '../../domain/schemas/fleet';
import type {Bicycle} from './convertBicycles';
import type {FeedRule} from './feedSchemas';
import type {Feed, LoadReport} from './readFeed';

export interface Rule {
  allowsRiding: boolean;
  /** `allowed` does not specify whether a station is required. */
  parking: 'anywhere' | 'allowed' | 'stations' | 'forbidden';
  speedLimitKph: number | null;
}

export interface RuledArea extends Rule, Pick<Zone, 'id' | 'name' | 'polygon'> {
  bounds: Bounds;
}

export interface ZoneRules {
  /** In order of precedence. */
  areas: RuledArea[];
  /** Applies outside `areas`. GBFS 2 has none. */
  globalRule: Rule | null;
}

/** The rules in force at `nowMs` for the most common type among `bicycles`. */
export function getZoneRules(
  feed: Feed,
  bicycles: Bicycle[],
  nowMs: number,
  report: LoadReport,
): ZoneRules {
  const typeId = chooseVehicleTypeId(feed, bicycles, report);
  const areas = feed.features.flatMap(
    ({geometry: polygon, properties}, index) => {
      const {name, start, end, rules} = properties;
      const rule = findRule(rules, typeId);
      const isActive = (start ?? 0) <= nowMs && nowMs < (end || Infinity);
      if (!rule || !isActive) {
        report.skipReasons.push(
          rule
            ? 'zones that are not in force now'
            : 'zones without a rule for bicycles',
        );
        return [];
      }
      return {
        ...rule,
        id: `zone-${index + 1}`,
        name,
        polygon,
        bounds: getGeofenceBounds(polygon),
      };
    },
  );
  return {areas, globalRule: findRule(feed.globalRules, typeId)};
}

function chooseVehicleTypeId(
  {features}: Feed,
  bicycles: Bicycle[],
  {notes}: LoadReport,
): string {
  const typeIds = bicycles.map(({vehicleType}) => vehicleType.vehicle_type_id);
  const countsByTypeId = countBy(typeIds, id => id);
  const typeId = maxBy(typeIds, id => countsByTypeId[id] ?? 0) ?? '';
  const hasOtherRules = uniq(typeIds).some(id =>
    features.some(
      ({properties: {rules}}) =>
        !isEqual(findRule(rules, id), findRule(rules, typeId)),
    ),
  );
  if (hasOtherRules) {
    notes.push(
      `Zone rules differ by vehicle type; those of ${typeId} apply to every bike.`,
    );
  }
  return typeId;
}

function findRule(rules: FeedRule[], typeId: string): Rule | null {
  const rule = rules.find(({vehicle_type_id, vehicle_type_ids}) => {
    const typeIds = [...vehicle_type_id, ...vehicle_type_ids];
    return typeIds.length === 0 || typeIds.includes(typeId);
  });
  return rule
    ? {
        allowsRiding: rule.ride_through_allowed,
        parking: getParking(rule),
        speedLimitKph: rule.maximum_speed_kph,
      }
    : null;
}

function getParking({
  station_parking,
  ride_end_allowed,
  ride_allowed,
}: FeedRule): Rule['parking'] {
  if (station_parking) {
    return 'stations';
  }
  if ((ride_end_allowed ?? ride_allowed) === false) {
    return 'forbidden';
  }
  return station_parking === null ? 'allowed' : 'anywhere';
}
