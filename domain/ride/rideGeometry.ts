import ngeohash from 'ngeohash';
import {encodeCell} from '../geo/cells';
import type {Position} from '../schemas/common';
import type {RideGeometry} from '../schemas/ride';

/** `cell` and its eight neighbours. */
export function getSurroundingCells(cell: string): string[] {
  return [cell, ...ngeohash.neighbors(cell)];
}

/** False when the fleet may have a parking area at `position` that `geometry` lacks. */
export function coversPosition(
  {cells}: Pick<RideGeometry, 'cells'>,
  position: Position,
): boolean {
  return cells === null || cells.includes(encodeCell(position));
}
