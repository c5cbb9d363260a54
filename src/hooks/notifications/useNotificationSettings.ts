import {useState} from 'react';
import type {
  NotificationCategory,
  NotificationPreferences,
} from '../../../domain/schemas/user';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useUpdateUserMutation} from '../../redux/api/userApi';
import {useUser} from '../useUser';

/** A change shows at once, and is reverted when its save fails. */
export function useNotificationSettings() {
  const {id: userId, notifPrefs} = useUser();
  const [updateUser] = useUpdateUserMutation();
  const [overrides, setOverrides] = useState<Partial<NotificationPreferences>>(
    {},
  );
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  return {
    errorMessage,
    getPreference: (category: NotificationCategory) =>
      overrides[category] ?? notifPrefs[category],
    async setPreference(category: NotificationCategory, isEnabled: boolean) {
      setErrorMessage(null);
      setOverrides(current => ({...current, [category]: isEnabled}));
      const {error} = await updateUser({
        userId,
        changes: {[`notifPrefs.${category}`]: isEnabled},
      });
      if (error) {
        setErrorMessage(getFailureMessage(error));
        setOverrides(current => ({...current, [category]: undefined}));
      }
    },
  };
}
