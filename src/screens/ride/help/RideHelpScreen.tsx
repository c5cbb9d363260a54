import BatteryLow from 'lucide-react-native/icons/battery-low';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import Wrench from 'lucide-react-native/icons/wrench';
import {StyleSheet} from 'react-native';
import {parseSupportPhone} from '../../../../domain/fleet/phoneNumbers';
import type {Operator} from '../../../../domain/schemas/fleet';
import {IconButton} from '../../../components/controls/IconButton';
import {ListRow} from '../../../components/controls/ListRow';
import {Screen} from '../../../components/layout/Screen';
import {Text} from '../../../components/layout/Text';
import {spacing} from '../../../constants/theme';
import {usePhoneCall} from '../../../hooks/ride/usePhoneCall';
import {useLatestRide} from '../../../hooks/ride/useRide';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ScreenName} from '../../../routes/screenName';
import {NoRideView} from '../NoRideView';
import {HELP_TOPIC_TITLES} from './helpAnswers';

const TOPIC_ROWS = [
  {topic: 'cannot_end', icon: LockOpen},
  {topic: 'bike_problem', icon: Wrench},
  {topic: 'crash', icon: Siren, iconColor: 'error'},
  {topic: 'phone_battery', icon: BatteryLow},
] as const;

export function RideHelpScreen() {
  const navigation = useAppNavigation();
  const ride = useLatestRide();
  if (!ride) {
    return <NoRideView />;
  }

  return (
    <Screen title="Ride help" contentStyle={styles.content}>
      {TOPIC_ROWS.map(({topic, ...iconProps}) => (
        <ListRow
          key={topic}
          {...iconProps}
          title={HELP_TOPIC_TITLES[topic]}
          onPress={() => navigation.navigate(ScreenName.RideHelpTopic, {topic})}
        />
      ))}
      <CallOperatorRow operator={ride.operator} />
      <ListRow
        icon={MessageSquare}
        title="Write to support"
        onPress={() =>
          navigation.navigate(ScreenName.NewTicket, {rideId: ride.id})
        }
      />
    </Screen>
  );
}

export function RideHelpButton() {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={CircleQuestionMark}
      label="Get help with this ride"
      onPress={() => navigation.navigate(ScreenName.RideHelp)}
    />
  );
}

interface CallOperatorRowProps {
  operator: Operator;
}

/** A `supportPhone` that is not a plain number is shown, but not dialled. */
function CallOperatorRow({
  operator: {name, supportPhone},
}: CallOperatorRowProps) {
  const startCall = usePhoneCall();
  const phoneNumber = supportPhone && parseSupportPhone(supportPhone);

  return (
    <ListRow
      icon={Phone}
      iconColor={phoneNumber ? 'primary' : 'textSecondary'}
      title="Call the operator"
      onPress={phoneNumber ? () => startCall(phoneNumber) : undefined}>
      <Text color="textSecondary">
        {supportPhone
          ? `${name}\n${supportPhone}`
          : `${name} lists no phone number.`}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
});
