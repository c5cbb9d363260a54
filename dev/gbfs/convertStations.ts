import {getBoundsCenter} from '../../domain/geo/bounds';
import {getGeofenceBounds} from '../../domain/geo/geofence';
import type {Position} from '../../domain/schemas/common';
import {stationStatusSchema, type Vehicle} from './feedSchemas';
import {createCircle} from './polygons';
import {type Feed, type LoadReport, skipDuplicates} from './readFeed';

const POINT_STATION_RADIUS_METERS = 15;

export type Station = ReturnType<typeof convertStations>[number];

/** The installed stations, each with its status, position and polygon. */
export function convertStations(
  {stations, stationStatuses}: Feed,
  report: LoadReport,
) {
  const {skipReasons} = report;
  const statusesById = new Map(
    stationStatuses.map(status => [status.station_id, status]),
  );
  return skipDuplicates(
    stations,
    station => station.station_id,
    report,
  ).flatMap(station => {
    const {station_id, station_area} = station;
    const status =
      statusesById.get(station_id) ?? stationStatusSchema.parse({station_id});
    const position =
      getPosition(station) ??
      (station_area && getBoundsCenter(getGeofenceBounds(station_area)));
    if (!position || !status.is_installed) {
      skipReasons.push(
        position
          ? 'stations that are not installed'
          : 'stations without a position',
      );
      return [];
    }
    if (!status.is_returning) {
      skipReasons.push('parking areas of stations that accept no returns');
    }
    const polygon =
      station_area ?? createCircle(position, POINT_STATION_RADIUS_METERS);
    return {...station, ...status, position, polygon};
  });
}

/** Some feeds publish (0, 0) for an unknown position. */
export function getPosition({
  lat,
  lon,
}: Pick<Vehicle, 'lat' | 'lon'>): Position | null {
  return lat === null || lon === null || (lat === 0 && lon === 0)
    ? null
    : {lat, lng: lon};
}
