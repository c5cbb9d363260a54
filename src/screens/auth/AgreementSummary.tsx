import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Timer from 'lucide-react-native/icons/timer';
import {StyleSheet, View} from 'react-native';
import {IconDisc} from '../../components/illustrations/IconDisc';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';

const KEY_TERMS = [
  {name: 'price', icon: Timer},
  {name: 'parking', icon: SquareParking},
  {name: 'cancellation', icon: CalendarCheck},
] as const;

export function AgreementSummary() {
  const {t} = useLocale();
  return (
    <Card style={styles.card}>
      {KEY_TERMS.map(({name, icon}) => (
        <View key={name} style={styles.row}>
          <IconDisc icon={icon} size={40} />
          <Text style={styles.text}>
            {t(`account.agreement.summary.${name}`)}
          </Text>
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
