import path from 'node:path';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {formatRate} from '../../domain/billing/tariff';
import {getOpeningStatus} from '../../domain/fleet/fleetHours';
import {
  formatBikeType,
  formatInstant,
  formatMoney,
  formatTaxLabel,
} from '../../domain/localization/format';
import {DEFAULT_LOCALE} from '../../domain/localization/locale';
import {percentSchema} from '../../domain/schemas/common';
import {TEST_CARDS} from '../cardProcessor/testCards';
import {addTestCard} from '../seed/addTestCard';
import {createDemoRider} from '../seed/demoRiders';
import type {City} from '../seed/seedDemoCity';
import {writeFleet, writeOperator, writeUser} from '../seed/writeDocuments';
import {formatSkips, type GbfsOptions, type GbfsSystem} from './loadSystem';

const feeSchema = z.number().min(0).max(1_000_000);

/** Null without `--gbfs`. A relative directory is resolved against `workingDirectory`. */
export function parseGbfsOptions(
  args: string[],
  workingDirectory: string,
): GbfsOptions | null {
  const {values} = parseArgs({
    args,
    options: {
      gbfs: {type: 'string'},
      'tax-rate': {type: 'string'},
      'tax-label': {type: 'string'},
      'out-of-area-fee': {type: 'string'},
      plan: {type: 'string'},
    },
  });
  if (values.gbfs === undefined) {
    if (args.length > 0) {
      throw new Error(`${args[0]} needs --gbfs <directory>.`);
    }
    return null;
  }
  return {
    directory: path.resolve(workingDirectory, values.gbfs),
    taxRatePct: parseNumber('--tax-rate', values['tax-rate'], percentSchema),
    taxLabel: values['tax-label'] ?? null,
    outOfAreaFee: parseNumber(
      '--out-of-area-fee',
      values['out-of-area-fee'],
      feeSchema,
    ),
    planId: values.plan ?? null,
  };
}

/** Accepts a decimal comma and a trailing "%". */
function parseNumber(
  optionName: string,
  text: string | undefined,
  schema: z.ZodNumber,
): number | null {
  if (text === undefined) {
    return null;
  }
  const result = schema.safeParse(
    Number(text.replace(',', '.').replace(/%$/, '') || NaN),
  );
  if (!result.success) {
    throw new Error(
      `${optionName} must be a number from ${schema.minValue} to ${schema.maxValue}, not "${text}".`,
    );
  }
  return result.data;
}

export function createGbfsCity(system: GbfsSystem): City {
  const {operator, documents, currency, startPosition, startBikeCode} = system;
  return {
    currency,
    startPosition,
    startBikeCode,
    summary: formatSummary(system),
    async seedDocuments(dependencies, lockGatewayUrl) {
      const {firestore, getCurrentTimeMs} = dependencies;
      const rider = {...createDemoRider(getCurrentTimeMs()), currency};
      await writeOperator(firestore, operator, lockGatewayUrl);
      await writeFleet(firestore, documents);
      await writeUser(firestore, rider);
      await addTestCard(dependencies, rider.id, TEST_CARDS.visa);
    },
  };
}

function formatSummary(system: GbfsSystem): string {
  const {operator, documents, currency, report} = system;
  const {fleet, pricing, parkingAreas, zones, bikes} = documents;
  const {nextOpenAt} = getOpeningStatus(fleet, Date.now());
  const taxTreatment = operator.pricesIncludeTax ? 'included in' : 'added to';
  const sections = {
    [`Loaded ${fleet.name} (${currency}, ${fleet.timezone})`]: [
      ...pricing.map(entry => {
        const bikeCount = bikes.filter(
          ({type}) => type === entry.bikeType,
        ).length;
        return `${bikeCount} × ${formatBikeType(DEFAULT_LOCALE, entry.bikeType)}: ${formatMoney(DEFAULT_LOCALE, entry.unlockFeeCents, currency)} to unlock, ${formatRate(DEFAULT_LOCALE, entry, currency)}`;
      }),
      `${parkingAreas.length} parking areas and ${zones.length} zones`,
      nextOpenAt === null
        ? 'Open now'
        : `Closed until ${formatInstant(DEFAULT_LOCALE, nextOpenAt, 'weekdayTime', fleet.timezone)}; the preview's panel can advance the clock`,
    ],
    Skipped: formatSkips(report),
    'Defaults and assumptions': [
      `${formatTaxLabel(DEFAULT_LOCALE, operator)} of ${operator.taxRatePct}% is ${taxTreatment} the price (--tax-rate, --tax-label).`,
      `Ending outside a parking area costs ${formatMoney(DEFAULT_LOCALE, fleet.outOfAreaFeeCents, currency)} (--out-of-area-fee).`,
      `GBFS has no sticker codes. Bike codes here are like ${system.startBikeCode}.`,
      ...report.notes,
    ],
  };
  return Object.entries(sections)
    .filter(([, lines]) => lines.length > 0)
    .map(([heading, lines]) => `${heading}:\n\n  ${lines.join('\n  ')}`)
    .join('\n\n');
}
