import {usePermission} from '../usePermission';
import {useUser} from '../useUser';

/** `isMissing` is true when the user wants booking reminders and the system would not show them. */
export function useReminderPermission() {
  const {notifPrefs} = useUser();
  const {status, enablePermission} = usePermission('notifications');
  return {
    isMissing:
      notifPrefs.booking && status !== undefined && status !== 'granted',
    enablePermission,
  };
}
