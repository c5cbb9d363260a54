import {uniqBy} from 'es-toolkit';
import {get} from 'es-toolkit/compat';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import type {z} from 'zod';
import {
  featureSchema,
  planSchema,
  rentalHoursSchema,
  ruleSchema,
  stationSchema,
  stationStatusSchema,
  systemSchema,
  vehicleSchema,
  vehicleTypeSchema,
} from './feedSchemas';

export const PLANS_FILE_NAME = 'system_pricing_plans.json';

export type Feed = ReturnType<typeof readFeed>;

/** Each step of the loader appends to it. */
export interface LoadReport {
  /** One reason for each record that was not loaded. */
  skipReasons: string[];
  /** Defaults and assumptions. */
  notes: string[];
}

interface FeedFile {
  name: string;
  /** Null when the file does not exist. */
  data: object | null;
}

/** Throws for an unreadable file, and skips an invalid record. */
export function readFeed(directory: string, report: LoadReport) {
  function readRecords<Model>(
    fileName: string,
    fieldPath: string,
    schema: z.ZodType<Model>,
  ) {
    return parseRecords(
      readFile(directory, fileName),
      fieldPath,
      schema,
      report,
    );
  }

  const system = readSystem(directory);
  const zonesFile = readFile(directory, 'geofencing_zones.json');
  return {
    system,
    rentalHours: readRecords(
      'system_hours.json',
      'rental_hours',
      rentalHoursSchema,
    ),
    plans: readRecords(PLANS_FILE_NAME, 'plans', planSchema),
    vehicleTypes: readRecords(
      'vehicle_types.json',
      'vehicle_types',
      vehicleTypeSchema,
    ),
    vehicles: existsSync(path.join(directory, 'vehicle_status.json'))
      ? readRecords('vehicle_status.json', 'vehicles', vehicleSchema)
      : readRecords('free_bike_status.json', 'bikes', vehicleSchema),
    stations: readRecords(
      'station_information.json',
      'stations',
      stationSchema,
    ),
    stationStatuses: readRecords(
      'station_status.json',
      'stations',
      stationStatusSchema,
    ),
    features: parseRecords(
      zonesFile,
      'geofencing_zones.features',
      featureSchema,
      report,
    ),
    globalRules: parseRecords(zonesFile, 'global_rules', ruleSchema, report),
  };
}

/** Keeps the first record with each id. */
export function skipDuplicates<Model>(
  records: Model[],
  getId: (record: Model) => string,
  {skipReasons}: LoadReport,
): Model[] {
  const uniqueRecords = uniqBy(records, getId);
  for (let count = uniqueRecords.length; count < records.length; count += 1) {
    skipReasons.push('records with a repeated id');
  }
  return uniqueRecords;
}

function readSystem(directory: string) {
  const {name, data} = readFile(directory, 'system_information.json');
  if (!data) {
    throw new Error(`${directory} is not a GBFS directory: it has no ${name}.`);
  }
  const result = systemSchema.safeParse(data);
  if (!result.success) {
    throw new Error(`${name} has an invalid ${getInvalidField(result.error)}.`);
  }
  return result.data;
}

function readFile(directory: string, name: string): FeedFile {
  const filePath = path.join(directory, name);
  if (!existsSync(filePath)) {
    return {name, data: null};
  }
  const json = readJson(filePath);
  const version = String(get(json, 'version'));
  // GBFS 1 has no vehicle types, so its scooters would load as bicycles.
  if (version.startsWith('1.')) {
    throw new Error(`${filePath} is GBFS ${version}; expected 2.x or 3.x.`);
  }
  const data: unknown = get(json, 'data');
  if (typeof data !== 'object' || data === null) {
    throw new Error(`Cannot read ${filePath}: it has no "data" object.`);
  }
  return {name, data};
}

function readJson(filePath: string): unknown {
  try {
    // TextDecoder removes a byte order mark.
    return JSON.parse(new TextDecoder().decode(readFileSync(filePath)));
  } catch (error) {
    throw new Error(
      `Cannot read ${filePath}: ${String(error).replace(/\s+/g, ' ')}`,
    );
  }
}

function parseRecords<Model>(
  {name, data}: FeedFile,
  fieldPath: string,
  schema: z.ZodType<Model>,
  {skipReasons}: LoadReport,
): Model[] {
  const records: unknown[] = [get(data, fieldPath) ?? []].flat();
  return records.flatMap(record => {
    const result = schema.safeParse(record);
    if (!result.success) {
      skipReasons.push(
        `records of ${name} with an invalid ${getInvalidField(result.error)}`,
      );
    }
    return result.success ? [result.data] : [];
  });
}

function getInvalidField({issues}: z.ZodError): string {
  return String(issues[0]?.path[0] ?? 'format');
}
