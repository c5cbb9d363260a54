import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader speak `message`; on a phone, the alert role alone announces nothing. */
export function useAnnouncement(message: string | null | undefined) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
