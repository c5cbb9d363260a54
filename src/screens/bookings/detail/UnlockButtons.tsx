import LockOpen from 'lucide-react-native/icons/lock-open';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {StyleSheet, View} from 'react-native';
import type {Booking} from '../../../../domain/schemas/booking';
import {Button} from '../../../components/controls/Button';
import {spacing} from '../../../constants/theme';
import {useTabNavigation} from '../../../hooks/useAppNavigation';
import {ScreenName} from '../../../routes/screenName';

interface UnlockButtonsProps {
  booking: Booking;
}

export function UnlockButtons({
  booking: {fleetId, bikeType},
}: UnlockButtonsProps) {
  const openTab = useTabNavigation();

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label="Scan"
        accessibilityLabel="Scan a bike"
        icon={ScanLine}
        style={styles.scan}
        onPress={() => openTab(ScreenName.Scan)}
      />
      <Button
        label="Unlock"
        icon={LockOpen}
        style={styles.unlock}
        onPress={() => openTab(ScreenName.Map, {filter: {fleetId, bikeType}})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  scan: {flexGrow: 1},
  unlock: {flexGrow: 4},
});
