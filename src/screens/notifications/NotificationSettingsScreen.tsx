import {Fragment} from 'react';
import {
  type NotificationCategory,
  notificationCategorySchema,
} from '../../../domain/schemas/user';
import {Banner} from '../../components/feedback/Banner';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {Card} from '../../components/layout/Card';
import {Divider} from '../../components/layout/Divider';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useNotificationSettings} from '../../hooks/notifications/useNotificationSettings';
import {NotificationPermissionBanner} from './NotificationPermissionBanner';

const CATEGORY_TEXTS: Record<
  NotificationCategory,
  {label: string; description: string}
> = {
  ride: {label: 'Rides', description: 'Payments, reminders and shared rides'},
  booking: {label: 'Bookings', description: 'Invites, changes and reminders'},
  promotions: {label: 'Promotions', description: 'Offers and coupon codes'},
  support: {label: 'Support', description: 'Replies, reports and ID checks'},
};

export function NotificationSettingsScreen() {
  const {errorMessage, getPreference, setPreference} =
    useNotificationSettings();

  return (
    <Screen
      title="Notifications"
      footer={
        errorMessage && (
          <Banner tone="error" title="Not saved" message={errorMessage} />
        )
      }>
      <NotificationPermissionBanner />
      <Card>
        {notificationCategorySchema.options.map((category, index) => (
          <Fragment key={category}>
            {index > 0 && <Divider />}
            <SwitchRow
              {...CATEGORY_TEXTS[category]}
              value={getPreference(category)}
              onChange={isEnabled => setPreference(category, isEnabled)}
            />
          </Fragment>
        ))}
      </Card>
      <Text variant="caption" color="textSecondary">
        During a ride, the notification with your timer and cost always shows.
        These switches don’t stop emails, such as invites, support replies and
        declined payments.
      </Text>
    </Screen>
  );
}
