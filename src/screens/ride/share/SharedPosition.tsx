import Radio from 'lucide-react-native/icons/radio';
import {formatAge} from '../../../../domain/localization/format';
import type {LocationShare} from '../../../../domain/schemas/locationShare';
import {MINUTE_MS, SECOND_MS} from '../../../../domain/time';
import {ListRow} from '../../../components/controls/ListRow';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {useLocale} from '../../../components/useLocale';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {SharedPositionMap} from './SharedPositionMap';

const AGE_REFRESH_INTERVAL_MS = 5 * SECOND_MS;
const MAX_LIVE_AGE_MS = MINUTE_MS;

interface SharedPositionProps {
  share: LocationShare;
}

export function SharedPosition({share}: SharedPositionProps) {
  const locale = useLocale();
  const {t} = locale;
  const nowMs = useCurrentTime(AGE_REFRESH_INTERVAL_MS);
  const {riderName, lastLat, lastLng, updatedAt} = share;
  if (lastLat === null || lastLng === null) {
    return (
      <EmptyState
        illustration="map"
        title={t('ride.sharedRide.waiting.title', {riderName})}
        message={t('ride.sharedRide.waiting.message')}
      />
    );
  }
  const isLive = nowMs - updatedAt <= MAX_LIVE_AGE_MS;

  return (
    <>
      <SharedPositionMap riderName={riderName} lat={lastLat} lng={lastLng} />
      <ListRow
        icon={Radio}
        iconColor={isLive ? 'success' : 'warning'}
        title={riderName}
        subtitle={t('ride.sharedRide.updated', {
          age: formatAge(locale, updatedAt, nowMs),
        })}
        badge={
          isLive ? null : {label: t('ride.sharedRide.stale'), tone: 'warning'}
        }
      />
    </>
  );
}
