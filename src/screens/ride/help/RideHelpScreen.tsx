import BatteryLow from 'lucide-react-native/icons/battery-low';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import Wrench from 'lucide-react-native/icons/wrench';
import {StyleSheet} from 'react-native';
import {parseSupportPhone} from '../../../../domain/fleet/phoneNumbers';
import {formatOperatorName} from '../../../../domain/localization/format';
import type {Operator} from '../../../../domain/schemas/fleet';
import {IconButton} from '../../../components/controls/IconButton';
import {ListRow} from '../../../components/controls/ListRow';
import {Screen} from '../../../components/layout/Screen';
import {Text} from '../../../components/layout/Text';
import {useLocale} from '../../../components/useLocale';
import {spacing} from '../../../constants/theme';
import {usePhoneCall} from '../../../hooks/ride/usePhoneCall';
import {useLatestRide} from '../../../hooks/ride/useRide';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ScreenName} from '../../../routes/screenName';
import {NoRideView} from '../NoRideView';

const TOPIC_ROWS = [
  {topic: 'cannot_end', icon: LockOpen},
  {topic: 'bike_problem', icon: Wrench},
  {topic: 'crash', icon: Siren, iconColor: 'error'},
  {topic: 'phone_battery', icon: BatteryLow},
] as const;

export function RideHelpScreen() {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  const ride = useLatestRide();
  if (!ride) {
    return <NoRideView />;
  }

  return (
    <Screen title={t('ride.help.title')} contentStyle={styles.content}>
      {TOPIC_ROWS.map(({topic, ...iconProps}) => (
        <ListRow
          key={topic}
          {...iconProps}
          title={t(`ride.help.topic.${topic}`)}
          onPress={() => navigation.navigate(ScreenName.RideHelpTopic, {topic})}
        />
      ))}
      <CallOperatorRow operator={ride.operator} />
      <ListRow
        icon={MessageSquare}
        title={t('ride.help.writeToSupport')}
        onPress={() =>
          navigation.navigate(ScreenName.NewTicket, {rideId: ride.id})
        }
      />
    </Screen>
  );
}

export function RideHelpButton() {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={CircleQuestionMark}
      label={t('ride.help.openLabel')}
      onPress={() => navigation.navigate(ScreenName.RideHelp)}
    />
  );
}

interface CallOperatorRowProps {
  operator: Operator;
}

/** A `supportPhone` that is not a plain number is shown, but not dialled. */
function CallOperatorRow({operator}: CallOperatorRowProps) {
  const locale = useLocale();
  const {t} = locale;
  const startCall = usePhoneCall();
  const name = formatOperatorName(locale, operator);
  const {supportPhone} = operator;
  const phoneNumber = supportPhone && parseSupportPhone(supportPhone);

  return (
    <ListRow
      icon={Phone}
      iconColor={phoneNumber ? 'primary' : 'textSecondary'}
      title={t('ride.help.callOperator')}
      onPress={phoneNumber ? () => startCall(phoneNumber) : undefined}>
      <Text color="textSecondary">
        {supportPhone
          ? `${name}\n${supportPhone}`
          : t('ride.help.noPhoneNumber', {operator: name})}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
});
