import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Timer from 'lucide-react-native/icons/timer';
import {StyleSheet, View} from 'react-native';
import {IconDisc} from '../../components/illustrations/IconDisc';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/layout/Text';
import {spacing} from '../../constants/theme';

const KEY_TERMS = [
  {
    icon: Timer,
    text: 'You pay from unlock to lock, at the price shown. Pauses are free.',
  },
  {
    icon: SquareParking,
    text: 'Return the bike to a parking area. You confirm any fee first.',
  },
  {
    icon: CalendarCheck,
    text: 'Cancel a booking before it starts for a full refund.',
  },
];

export function AgreementSummary() {
  return (
    <Card style={styles.card}>
      {KEY_TERMS.map(({icon, text}) => (
        <View key={text} style={styles.row}>
          <IconDisc icon={icon} size={40} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
