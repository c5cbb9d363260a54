import type {NotificationCategory} from '../../../domain/schemas/user';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useSetNotificationPreferenceMutation} from '../../redux/api/notificationsApi';
import {useUser} from '../useUser';

/** Firestore shows a write in `preferences` at once, and reverts it when rejected. */
export function useNotificationSettings() {
  const {id: userId, notifPrefs} = useUser();
  const [savePreference, {error}] = useSetNotificationPreferenceMutation();

  return {
    preferences: notifPrefs,
    errorMessage: error ? getFailureMessage(error) : null,
    setPreference(category: NotificationCategory, isEnabled: boolean) {
      savePreference({userId, category, isEnabled});
    },
  };
}
