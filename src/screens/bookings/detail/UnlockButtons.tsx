import LockOpen from 'lucide-react-native/icons/lock-open';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {StyleSheet, View} from 'react-native';
import type {Booking} from '../../../../domain/schemas/booking';
import {Button} from '../../../components/controls/Button';
import {useLocale} from '../../../components/useLocale';
import {spacing} from '../../../constants/theme';
import {useTabNavigation} from '../../../hooks/useAppNavigation';
import {useAppDispatch} from '../../../hooks/useStore';
import {bookingChosen} from '../../../redux/features/bookingSlice';
import {ScreenName} from '../../../routes/screenName';

interface UnlockButtonsProps {
  booking: Booking;
}

export function UnlockButtons({
  booking: {id, fleetId, bikeType},
}: UnlockButtonsProps) {
  const {t} = useLocale();
  const dispatch = useAppDispatch();
  const openTab = useTabNavigation();

  function openScanner() {
    dispatch(bookingChosen(id));
    openTab(ScreenName.Scan);
  }

  function openMap() {
    dispatch(bookingChosen(id));
    openTab(ScreenName.Map, {filter: {fleetId, bikeType}});
  }

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('booking.action.scan')}
        accessibilityLabel={t('booking.action.scanLabel')}
        icon={ScanLine}
        style={styles.scan}
        onPress={openScanner}
      />
      <Button
        label={t('common.action.unlock')}
        icon={LockOpen}
        style={styles.unlock}
        onPress={openMap}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  scan: {flexGrow: 1},
  unlock: {flexGrow: 4},
});
