import Bike from 'lucide-react-native/icons/bike';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Tag from 'lucide-react-native/icons/tag';
import {StyleSheet, View} from 'react-native';
import {formatAge} from '../../../domain/localization/format';
import type {UserNotification} from '../../../domain/schemas/notification';
import type {NotificationCategory} from '../../../domain/schemas/user';
import {Badge} from '../../components/feedback/Badge';
import {IconDisc} from '../../components/illustrations/IconDisc';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/layout/Text';
import type {IconComponent} from '../../components/types';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';

const CATEGORY_ICONS: Record<NotificationCategory, IconComponent> = {
  ride: Bike,
  booking: CalendarDays,
  promotions: Tag,
  support: MessageCircle,
};

interface NotificationRowProps {
  notification: UserNotification;
  nowMs: number;
  onPress(): void;
}

export function NotificationRow({
  notification,
  nowMs,
  onPress,
}: NotificationRowProps) {
  const locale = useLocale();
  const {t} = locale;
  const isUnread = notification.readAt === null;

  return (
    <Card onPress={onPress} style={styles.row}>
      <IconDisc
        icon={CATEGORY_ICONS[notification.category]}
        color={isUnread ? 'primary' : 'textSecondary'}
      />
      <View style={styles.content}>
        <Text variant="rowTitle">{notification.title}</Text>
        <Text color={isUnread ? 'text' : 'textSecondary'}>
          {notification.body}
        </Text>
        <View style={styles.footer}>
          <Text variant="caption" color="textSecondary">
            {formatAge(locale, notification.createdAt, nowMs)}
          </Text>
          {isUnread && (
            <Badge
              label={t('account.notifications.unreadBadge')}
              tone="primary"
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', padding: spacing.md},
  content: {flex: 1},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
});
