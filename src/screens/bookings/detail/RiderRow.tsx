import {StyleSheet, View} from 'react-native';
import type {BookingRider} from '../../../../domain/schemas/booking';
import {Button} from '../../../components/controls/Button';
import {Badge, type BadgeProps} from '../../../components/feedback/Badge';
import {Card} from '../../../components/layout/Card';
import {Text} from '../../../components/layout/Text';
import {useLocale} from '../../../components/useLocale';
import {spacing} from '../../../constants/theme';

const INVITE_STATE_TONES: Record<
  BookingRider['inviteState'],
  BadgeProps['tone']
> = {
  sent: 'neutral',
  accepted: 'success',
  declined: 'error',
};

interface RiderRowProps {
  rider: BookingRider;
  isEditable: boolean;
  isResending: boolean;
  onResend(): void;
  onRemove(): void;
}

export function RiderRow({
  rider: {email, inviteState},
  isEditable,
  isResending,
  onResend,
  onRemove,
}: RiderRowProps) {
  const {t} = useLocale();
  return (
    <Card style={[styles.card, isEditable && styles.editableCard]}>
      <View style={[styles.line, styles.titleLine]}>
        <Text variant="bodyStrong" style={styles.email}>
          {email}
        </Text>
        <Badge
          label={t(`booking.riders.inviteState.${inviteState}`)}
          tone={INVITE_STATE_TONES[inviteState]}
        />
      </View>
      {isEditable && (
        <View style={styles.line}>
          {inviteState !== 'accepted' && (
            <Button
              variant="link"
              label={t('booking.riders.resend')}
              accessibilityLabel={t('booking.riders.resendLabel', {email})}
              isLoading={isResending}
              onPress={onResend}
            />
          )}
          <Button
            variant="link"
            label={t('common.action.remove')}
            accessibilityLabel={t('booking.riders.removeLabel', {email})}
            onPress={onRemove}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: spacing.md},
  editableCard: {paddingBottom: spacing.xs},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  titleLine: {alignItems: 'center', justifyContent: 'space-between'},
  email: {maxWidth: '100%'},
});
