import {sortBy} from 'es-toolkit';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import {useEffect, useRef, useState} from 'react';
import {type ScrollView, View} from 'react-native';
import {getFleetDistanceMeters} from '../../../domain/fleet/fleetListing';
import {getBoundsCenter} from '../../../domain/geo/bounds';
import type {Bounds} from '../../../domain/schemas/common';
import type {FleetSummary} from '../../../domain/schemas/fleetSummary';
import {Chip} from '../../components/controls/Chip';
import {ChipGroup} from '../../components/controls/ChipGroup';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {formatFleetName} from '../../hooks/map/bikeLabels';

const MAX_CHIP_COUNT = 20;
/** Distances are compared in steps, so that a pan within a city does not reorder the chips. */
const DISTANCE_STEP_METERS = 30_000;

interface FleetChipsProps {
  fleets: FleetSummary[];
  selectedFleetId: string | undefined;
  viewBounds: Bounds | null;
  onSelect(fleetId: string | null): void;
  onOpenFleetList(): void;
}

export function FleetChips({
  fleets,
  selectedFleetId,
  viewBounds,
  onSelect,
  onOpenFleetList,
}: FleetChipsProps) {
  const locale = useLocale();
  const {t} = locale;
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsByFleetId, setOffsetsByFleetId] = useState<
    Record<string, number>
  >({});
  const selectedOffset =
    (selectedFleetId && offsetsByFleetId[selectedFleetId]) || 0;
  const center = viewBounds && getBoundsCenter(viewBounds);
  const nearestFleets = sortBy(fleets, [
    fleet =>
      center
        ? Math.floor(
            getFleetDistanceMeters(fleet, center) / DISTANCE_STEP_METERS,
          )
        : 0,
  ]).filter(({id}, index) => index < MAX_CHIP_COUNT || id === selectedFleetId);

  useEffect(() => {
    scrollRef.current?.scrollTo({x: Math.max(0, selectedOffset - spacing.xl)});
  }, [selectedOffset]);

  return (
    <ChipGroup isScrollable scrollRef={scrollRef}>
      <Chip
        label={t('map.filter.allFleets')}
        isFloating
        isSelected={selectedFleetId === undefined}
        onPress={() => onSelect(null)}
      />
      {nearestFleets.map((fleet, index) => (
        <View
          // A chip that changes its index is measured again.
          key={`${index}/${fleet.id}`}
          onLayout={({nativeEvent: {layout}}) =>
            setOffsetsByFleetId(offsets => ({...offsets, [fleet.id]: layout.x}))
          }>
          <Chip
            label={fleet.name}
            accessibilityLabel={formatFleetName(locale, fleet)}
            icon={fleet.private ? Lock : undefined}
            isFloating
            isSelected={fleet.id === selectedFleetId}
            onPress={() =>
              onSelect(fleet.id === selectedFleetId ? null : fleet.id)
            }
          />
        </View>
      ))}
      <Chip
        label={t('map.filter.otherCities')}
        icon={Globe}
        isFloating
        onPress={onOpenFleetList}
      />
    </ChipGroup>
  );
}
