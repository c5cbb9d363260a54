import {sortBy} from 'es-toolkit';
import Lock from 'lucide-react-native/icons/lock';
import type {FleetListing} from '../../../domain/fleet/fleetListing';
import {
  getBoundsCenter,
  getBoundsDistanceMeters,
} from '../../../domain/geo/bounds';
import type {Bounds} from '../../../domain/schemas/common';
import {Chip} from '../../components/controls/Chip';
import {ChipGroup} from '../../components/controls/ChipGroup';
import {formatFleetName} from '../../hooks/map/bikeLabels';

const MAX_CHIP_COUNT = 20;
/** Distances are compared in steps, so that a pan within a city does not reorder the chips. */
const DISTANCE_STEP_METERS = 30_000;

interface FleetChipsProps {
  fleets: FleetListing[];
  selectedFleet: FleetListing | undefined;
  viewBounds: Bounds | null;
  onSelect(fleet: FleetListing | null): void;
}

export function FleetChips({
  fleets,
  selectedFleet,
  viewBounds,
  onSelect,
}: FleetChipsProps) {
  const nearestFleets = sortBy(fleets, [
    ({bounds}) =>
      Math.floor(
        getBoundsDistanceMeters(getBoundsCenter(viewBounds ?? bounds), bounds) /
          DISTANCE_STEP_METERS,
      ),
  ]).filter(
    (fleet, index) => index < MAX_CHIP_COUNT || fleet === selectedFleet,
  );

  return (
    <ChipGroup isScrollable>
      <Chip
        label="All fleets"
        isFloating
        isSelected={selectedFleet === undefined}
        onPress={() => onSelect(null)}
      />
      {nearestFleets.map(fleet => (
        <Chip
          key={fleet.id}
          label={fleet.name}
          accessibilityLabel={formatFleetName(fleet)}
          icon={fleet.private ? Lock : undefined}
          isFloating
          isSelected={fleet === selectedFleet}
          onPress={() => onSelect(fleet === selectedFleet ? null : fleet)}
        />
      ))}
    </ChipGroup>
  );
}
