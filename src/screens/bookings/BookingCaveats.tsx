import {compact} from 'es-toolkit';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import IdCard from 'lucide-react-native/icons/id-card';
import {StyleSheet, View} from 'react-native';
import {
  formatCancellationDeadline,
  formatFirstDayRemainder,
  formatUnlockHours,
} from '../../../domain/booking/bookingConditions';
import type {BookingTerms} from '../../../domain/schemas/booking';
import {Button} from '../../components/controls/Button';
import {Text, useIsLargeText} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useUser} from '../../hooks/useUser';
import {ScreenName} from '../../routes/screenName';

interface BookingCaveatsProps {
  terms: BookingTerms;
  /** When the booking was or would be made; null omits the cancellation deadline. */
  createdAt: number | null;
  nowMs: number;
  /** Draws a warning border, for use outside a card. */
  isFramed?: boolean;
}

/** The conditions that can block an unlock or a refund. */
export function BookingCaveats({
  terms,
  createdAt,
  nowMs,
  isFramed = false,
}: BookingCaveatsProps) {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const {idStatus} = useUser();
  const hours = formatUnlockHours(locale, terms, nowMs);
  const remainder = formatFirstDayRemainder(locale, terms, nowMs);
  const caveats = compact([
    hours && {Icon: Clock, text: hours},
    remainder && {Icon: Hourglass, text: remainder},
    terms.requiresId &&
      idStatus === 'pending' && {
        Icon: IdCard,
        text: t('booking.conditions.idPending'),
      },
    terms.requiresId &&
      (idStatus === 'none' || idStatus === 'rejected') && {
        Icon: IdCard,
        text: t('booking.conditions.idMissing'),
        action: {
          label: t('common.action.verifyId'),
          onPress: () => navigation.navigate(ScreenName.IdVerification),
        },
      },
    createdAt !== null && {
      Icon: CalendarX,
      text: formatCancellationDeadline(locale, terms, createdAt, nowMs),
    },
  ]);

  return (
    caveats.length > 0 && (
      <View style={[styles.list, isFramed && styles.frame]}>
        {caveats.map(({Icon, text, action}) => (
          <View key={text} style={isLargeText ? styles.column : styles.row}>
            {!isLargeText && <Icon color={colors.warning} size={sizes.icon} />}
            <View style={!isLargeText && styles.content}>
              <Text>{text}</Text>
              {action && (
                <Button variant="link" style={styles.action} {...action} />
              )}
            </View>
          </View>
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.xs},
  frame: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.warning,
    backgroundColor: colors.warningSurface,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  column: {paddingVertical: spacing.xs},
  content: {flex: 1},
  // Keeps the 44-point target without adding its padding to the row's height.
  action: {alignSelf: 'flex-start', marginVertical: -spacing.sm},
});
