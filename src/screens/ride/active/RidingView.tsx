import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {formatBikeName} from '../../../../domain/localization/format';
import type {Ride} from '../../../../domain/schemas/ride';
import {Button} from '../../../components/controls/Button';
import {ButtonRow} from '../../../components/controls/ButtonRow';
import {Screen} from '../../../components/layout/Screen';
import {useLocale} from '../../../components/useLocale';
import {spacing} from '../../../constants/theme';
import {useLockAttempt} from '../../../hooks/ride/useLockAttempt';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ScreenName} from '../../../routes/screenName';
import {RideHelpButton} from '../help/RideHelpScreen';
import {LocationPermissionBanner} from '../LocationPermissionBanner';
import {LockAttemptBanner} from '../LockAttemptBanner';
import {LockAttemptButtons} from '../LockAttemptButtons';
import {ParkingCard} from '../map/ParkingCard';
import {ZoneBanners} from '../map/ZoneBanners';
import {ShareLocationRow} from '../share/ShareLocationRow';
import {PauseBanner} from './PauseBanner';
import {RideMeterPanel} from './RideMeterPanel';
import {SyncBanners} from './SyncBanners';

/** In a shorter window, the full meter and a zone banner would push the map below the footer. */
const MIN_FULL_LAYOUT_HEIGHT = 660;

interface RidingViewProps {
  ride: Ride;
}

export function RidingView({ride}: RidingViewProps) {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useAppNavigation();
  const lock = useLockAttempt();
  const isPaused = ride.state === 'paused';
  const {height, fontScale} = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;

  const footer = lock.attempt ? (
    <LockAttemptButtons
      lock={lock}
      exitAction={{
        label: t('ride.active.dismissAttempt'),
        onPress: lock.dismissAttempt,
      }}
    />
  ) : (
    <ButtonRow>
      <Button
        variant={isPaused ? 'primary' : 'secondary'}
        icon={isPaused ? Play : Pause}
        label={isPaused ? t('ride.active.resume') : t('ride.active.pause')}
        onPress={() =>
          lock.performAction({action: isPaused ? 'resume' : 'pause'})
        }
      />
      <Button
        variant={isPaused ? 'secondary' : 'primary'}
        label={t('ride.active.end')}
        onPress={() => navigation.navigate(ScreenName.EndRide)}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={formatBikeName(locale, ride.bikeType, ride.bikeCode)}
      headerRight={<RideHelpButton />}
      contentStyle={[styles.content, isCompact && styles.compactContent]}
      footer={footer}>
      <RideMeterPanel ride={ride} isCompact={isCompact} />
      <LockAttemptBanner lock={lock} />
      <ZoneBanners isCompact={isCompact} />
      <PauseBanner ride={ride} />
      <SyncBanners />
      <LocationPermissionBanner message={t('ride.active.locationRationale')} />
      <ParkingCard ride={ride} />
      <ShareLocationRow />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.xs},
  compactContent: {gap: spacing.sm, paddingTop: 0},
});
