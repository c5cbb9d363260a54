import {
  formatBikeName,
  formatDistance,
} from '../../../domain/localization/format';
import type {BikeKey, Fleet} from '../../../domain/schemas/fleet';
import {AsyncContent} from '../../components/feedback/AsyncContent';
import {EmptyState} from '../../components/feedback/EmptyState';
import {BIKE_TYPE_ICONS} from '../../components/illustrations/BikeTypeIcon';
import {IconDisc} from '../../components/illustrations/IconDisc';
import {Sheet} from '../../components/layout/Sheet';
import {formatFleetName} from '../../hooks/map/bikeLabels';
import {useBikeSheet} from '../../hooks/map/useBikeSheet';
import {BikeActions} from './BikeActions';
import {BikeCondition} from './BikeCondition';
import {BikeRate} from './BikeRate';
import {ReturnParking} from './ReturnParking';

/** Keeps the selected pin and its streets readable. */
const BACKDROP_OPACITY = 0.25;

interface BikeSheetProps {
  bikeKey: BikeKey;
  isVisible: boolean;
  onClose(): void;
  onHidden(): void;
  onHeightChange?(height: number): void;
}

export function BikeSheet({bikeKey, ...sheetProps}: BikeSheetProps) {
  const {
    offer,
    nearestParking,
    distanceMeters,
    isFarAway,
    nowMs,
    status,
    retry,
  } = useBikeSheet(bikeKey);

  if (!offer) {
    return (
      <Sheet {...sheetProps} backdropOpacity={BACKDROP_OPACITY} title="Bike">
        <AsyncContent status={status} hasContent={false} onRetry={retry}>
          <EmptyState
            illustration="bike"
            title="Bike unavailable."
            message="Choose another one on the map."
          />
        </AsyncContent>
      </Sheet>
    );
  }

  const {bike, fleet, pricing} = offer;
  return (
    <Sheet
      {...sheetProps}
      backdropOpacity={BACKDROP_OPACITY}
      title={formatBikeName(bike.type, bike.qrCode)}
      subtitle={formatSubtitle(fleet, distanceMeters)}
      leading={<IconDisc icon={BIKE_TYPE_ICONS[bike.type]} />}
      footer={
        <BikeActions
          bike={bike}
          fleet={fleet}
          pricing={pricing}
          distanceMeters={distanceMeters}
          isFarAway={isFarAway}
          nowMs={nowMs}
        />
      }>
      {/* Offline, the footer says so already. */}
      <AsyncContent
        status={status === 'error' ? 'error' : 'ready'}
        hasContent
        onRetry={retry}>
        <BikeRate pricing={pricing} operator={fleet.operator} />
        <BikeCondition bike={bike} nowMs={nowMs} />
        <ReturnParking
          nearestParking={nearestParking}
          outOfAreaFeeCents={fleet.outOfAreaFeeCents}
        />
      </AsyncContent>
    </Sheet>
  );
}

function formatSubtitle(fleet: Fleet, distanceMeters: number | null): string {
  return distanceMeters === null
    ? formatFleetName(fleet)
    : `${formatFleetName(fleet)} · ${formatDistance(distanceMeters)} away`;
}
