import {useId} from 'react';
import type {Position} from '../../../../domain/schemas/common';
import {mapColors} from '../../../../src/constants/theme';
import {START_POSITION} from '../../startPosition';
import {convertPositionToPixel, type Viewport} from './viewport';

interface StreetGridProps {
  viewport: Viewport;
}

/** The city repeats at this interval, so that a fleet at any coordinates has streets. */
const TILE_SIZE_DEGREES = 0.125;
// Lengths are in meters from the centre of a tile.
const CITY_RADIUS = 12_000;
const BLOCK_WIDTH = 120;
const BLOCK_HEIGHT = 80;
const MAX_DETAILED_METERS_PER_PIXEL = 12;

const STREETS = createGridPath(BLOCK_WIDTH, BLOCK_HEIGHT);
const MAJOR_STREETS = `${createGridPath(5 * BLOCK_WIDTH, 6 * BLOCK_HEIGHT)}M-12000 9120L12000-10080`;
const RIVER =
  'M-1000-12000C2500-7000 200-4000 900-2000S700-300 1000 600 2600 2200 1800 4500 3000 9000 4500 12000';
const BUILDINGS =
  'M12 12h44v24H12zM62 12h46v56H62zM12 42h44v26H12zM132 12h28v56h-28zM166 12h62v22h-62zM166 40h62v28h-62z' +
  'M12 92h96v22H12zM12 120h36v28H12zM54 120h54v28H54zM132 92h56v56h-56zM194 92h34v56h-34z';

/** Column, row, column count and row count, in blocks. */
const PARK_BLOCKS = [
  [-2, -4, 2, 2],
  [1, 2, 2, 3],
  [-4, 7, 2, 2],
  [2, -11, 3, 3],
  [-10, -12, 4, 6],
  [-14, 3, 3, 3],
  [0, 18, 5, 6],
  [15, -6, 5, 4],
] as const;
const PARKS = PARK_BLOCKS.map(
  ([column, row, columnCount, rowCount]) =>
    `M${column * BLOCK_WIDTH} ${row * BLOCK_HEIGHT}h${columnCount * BLOCK_WIDTH}` +
    `v${rowCount * BLOCK_HEIGHT}H${column * BLOCK_WIDTH}z`,
).join('');

/** An invented city, unrelated to the real streets at these coordinates. */
export function StreetGrid({viewport}: StreetGridProps) {
  const patternId = useId();
  const {center, metersPerPixel} = viewport;
  const {x, y} = convertPositionToPixel(viewport, getTileCenter(center));
  return (
    <g
      fill="none"
      transform={`translate(${x} ${y}) scale(${1 / metersPerPixel}) rotate(-14)`}>
      <pattern
        id={patternId}
        width={2 * BLOCK_WIDTH}
        height={2 * BLOCK_HEIGHT}
        patternUnits="userSpaceOnUse">
        <path d={BUILDINGS} fill={mapColors.structure} opacity={0.35} />
      </pattern>
      {metersPerPixel < MAX_DETAILED_METERS_PER_PIXEL && (
        <>
          <circle r={CITY_RADIUS} fill={`url(#${patternId})`} />
          <path d={STREETS} stroke={mapColors.street} strokeWidth={4} />
        </>
      )}
      <path
        d={PARKS}
        fill={mapColors.park}
        stroke={mapColors.street}
        strokeWidth={4}
      />
      <path d={RIVER} stroke={mapColors.park} strokeWidth={170} />
      <path d={RIVER} stroke={mapColors.water} strokeWidth={120} />
      <path d={MAJOR_STREETS} stroke={mapColors.majorStreet} strokeWidth={10} />
    </g>
  );
}

function getTileCenter({lat, lng}: Position): Position {
  const roundToTile = (degrees: number, originDegrees: number) =>
    originDegrees +
    Math.round((degrees - originDegrees) / TILE_SIZE_DEGREES) *
      TILE_SIZE_DEGREES;
  return {
    lat: roundToTile(lat, START_POSITION.lat),
    lng: roundToTile(lng, START_POSITION.lng),
  };
}

function createGridPath(columnWidth: number, rowHeight: number): string {
  let pathData = '';
  for (let x = -CITY_RADIUS; x <= CITY_RADIUS; x += columnWidth) {
    pathData += `M${x} ${-CITY_RADIUS}V${CITY_RADIUS}`;
  }
  for (let y = -CITY_RADIUS; y <= CITY_RADIUS; y += rowHeight) {
    pathData += `M${-CITY_RADIUS} ${y}H${CITY_RADIUS}`;
  }
  return pathData;
}
