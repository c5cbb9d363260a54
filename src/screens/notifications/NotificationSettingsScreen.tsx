import {Fragment, useEffect, useState} from 'react';
import {
  type NotificationCategory,
  notificationCategorySchema,
} from '../../../domain/schemas/user';
import {FieldError} from '../../components/forms/FieldError';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {Card} from '../../components/layout/Card';
import {Divider} from '../../components/layout/Divider';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useServices} from '../../hooks/useServices';
import {useSubmit} from '../../hooks/useSubmit';
import {useUser} from '../../hooks/useUser';
import {updateUser} from '../../redux/api/userApi';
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
  return (
    <Screen title="Notifications">
      <NotificationPermissionBanner />
      <Card>
        {notificationCategorySchema.options.map((category, index) => (
          <Fragment key={category}>
            {index > 0 && <Divider />}
            <CategorySwitch category={category} />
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

/** Shows the rider's choice until the user document changes or the save fails. */
function CategorySwitch({category}: {category: NotificationCategory}) {
  const {id: userId, notifPrefs} = useUser();
  const savedValue = notifPrefs[category];
  const [value, setValue] = useState(savedValue);
  const {firebase} = useServices();
  const {submit, pendingDraft, errorMessage} = useSubmit(
    (isEnabled: boolean) =>
      updateUser(firebase, userId, {[`notifPrefs.${category}`]: isEnabled}),
    {onSuccess: (_result, isEnabled) => setValue(isEnabled)},
  );
  useEffect(() => setValue(savedValue), [savedValue]);

  return (
    <>
      <SwitchRow
        {...CATEGORY_TEXTS[category]}
        value={pendingDraft ?? value}
        onChange={submit}
      />
      <FieldError message={errorMessage} />
    </>
  );
}
