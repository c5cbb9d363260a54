import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import {StyleSheet} from 'react-native';
import {getEmergencyNumber} from '../../../../domain/fleet/phoneNumbers';
import type {Ride} from '../../../../domain/schemas/ride';
import {SECOND_MS} from '../../../../domain/time';
import {Button, type ButtonProps} from '../../../components/controls/Button';
import {ButtonRow} from '../../../components/controls/ButtonRow';
import {Banner} from '../../../components/feedback/Banner';
import {Card} from '../../../components/layout/Card';
import {Screen} from '../../../components/layout/Screen';
import {Text} from '../../../components/layout/Text';
import {useLocale} from '../../../components/useLocale';
import {spacing} from '../../../constants/theme';
import {useLockAttempt} from '../../../hooks/ride/useLockAttempt';
import {useParkingStatus} from '../../../hooks/ride/useParkingStatus';
import {usePhoneCall} from '../../../hooks/ride/usePhoneCall';
import {useLatestRide} from '../../../hooks/ride/useRide';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../hooks/useAppNavigation';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {ScreenName} from '../../../routes/screenName';
import {NoRideView} from '../NoRideView';
import {getHelpAnswer, type HelpAction} from './helpAnswers';

/** About one metre. */
const COORDINATE_DIGIT_COUNT = 5;

/** Stays open when the ride ends, so that the emergency call does not disappear. */
export function RideHelpTopicScreen() {
  const ride = useLatestRide();
  return ride ? <HelpAnswerView ride={ride} /> : <NoRideView />;
}

interface HelpAnswerViewProps {
  ride: Ride;
}

function HelpAnswerView({ride}: HelpAnswerViewProps) {
  const locale = useLocale();
  const {t} = locale;
  const {topic} = useRouteParams<ScreenName.RideHelpTopic>();
  const nowMs = useCurrentTime(SECOND_MS);
  const buttons = useHelpButtons(ride);
  const {sections, mainAction, otherActions} = getHelpAnswer(
    locale,
    topic,
    ride,
    nowMs,
  );

  return (
    <Screen
      title={t(`ride.help.topic.${topic}`)}
      contentStyle={styles.content}
      footer={
        <>
          <Button {...buttons[mainAction]} />
          {otherActions.length > 0 && (
            <ButtonRow>
              {otherActions.map(action => (
                <Button
                  key={action}
                  variant="secondary"
                  size="compact"
                  {...buttons[action]}
                />
              ))}
            </ButtonRow>
          )}
        </>
      }>
      {topic === 'crash' && <PositionBanner />}
      {sections.map(({title, text}) => (
        <Card key={title} style={styles.section}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text>{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}

function PositionBanner() {
  const {t} = useLocale();
  const {position} = useParkingStatus();
  return (
    position && (
      <Banner
        icon={MapPin}
        title={t('ride.help.positionTitle')}
        message={[position.lat, position.lng]
          .map(degrees => degrees.toFixed(COORDINATE_DIGIT_COUNT))
          .join(', ')}
      />
    )
  );
}

function useHelpButtons({
  fleetId,
  bikeId,
  timezone,
}: Ride): Record<HelpAction, ButtonProps> {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  const lock = useLockAttempt();
  const startCall = usePhoneCall();
  const emergencyNumber = getEmergencyNumber(timezone);

  // Removes both help screens, so that "Keep riding" returns to Active ride.
  function openEndRide(hasFault: boolean) {
    navigation.pop();
    navigation.popTo(ScreenName.EndRide, {hasFault});
  }

  function pauseRide() {
    lock.performAction({action: 'pause'});
    navigation.popTo(ScreenName.ActiveRide);
  }

  return {
    end: {label: t('ride.help.action.end'), onPress: () => openEndRide(false)},
    end_for_free: {
      label: t('ride.help.action.endForFree'),
      onPress: () => openEndRide(true),
    },
    pause: {label: t('ride.help.action.pause'), onPress: pauseRide},
    report_problem: {
      label: t('common.action.reportProblem'),
      onPress: () =>
        navigation.navigate(ScreenName.ReportProblem, {fleetId, bikeId}),
    },
    call_emergency: {
      icon: Phone,
      label: t('ride.help.action.call', {phoneNumber: emergencyNumber}),
      onPress: () => startCall(emergencyNumber),
    },
  };
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
  section: {gap: spacing.xs, padding: spacing.md},
});
