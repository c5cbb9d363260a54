import {Fragment} from 'react';
import {
  type NotificationCategory,
  notificationCategorySchema,
} from '../../../domain/schemas/user';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {Screen} from '../../components/Screen';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {useNotificationSettings} from '../../hooks/support/useNotificationSettings';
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
