import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {StyleSheet} from 'react-native';
import {formatBikeName} from '../../../domain/format';
import type {Ride} from '../../../domain/schemas/ride';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {spacing} from '../../constants/theme';
import {useLockAttempt} from '../../hooks/ride/useLockAttempt';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';
import {LocationPermissionBanner} from './LocationPermissionBanner';
import {LockAttemptButtons} from './LockAttemptButtons';
import {LockAttemptNotice} from './LockAttemptNotice';
import {ParkingCard} from './ParkingCard';
import {PauseDeadlineNotice} from './PauseDeadlineNotice';
import {RideMeterPanel} from './RideMeterPanel';
import {ShareLocationRow} from './ShareLocationRow';
import {SyncNotices} from './SyncNotices';

interface RidingViewProps {
  ride: Ride;
}

export function RidingView({ride}: RidingViewProps) {
  const navigation = useAppNavigation();
  const lock = useLockAttempt();
  const isPaused = ride.state === 'paused';

  const footer = lock.attempt ? (
    <LockAttemptButtons
      lock={lock}
      exitAction={{label: 'Not now', onPress: lock.dismissAttempt}}
    />
  ) : (
    <ButtonRow>
      <Button
        variant={isPaused ? 'primary' : 'secondary'}
        icon={isPaused ? Play : Pause}
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={() =>
          lock.performAction({action: isPaused ? 'resume' : 'pause'})
        }
      />
      <Button
        variant={isPaused ? 'secondary' : 'primary'}
        label="End ride"
        onPress={() => navigation.navigate(ScreenName.EndRide)}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={formatBikeName(ride.bikeType, ride.bikeCode)}
      headerRight={
        <IconButton
          icon={CircleQuestionMark}
          label="Get help with this ride"
          onPress={() =>
            navigation.navigate(ScreenName.NewTicket, {rideId: ride.id})
          }
        />
      }
      contentStyle={styles.content}
      footer={footer}>
      <RideMeterPanel ride={ride} />
      <LockAttemptNotice lock={lock} />
      <PauseDeadlineNotice ride={ride} />
      <SyncNotices />
      <LocationPermissionBanner message="Allow location to see the nearest parking area." />
      <ParkingCard />
      <ShareLocationRow />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.xs},
});
