import {useEffect} from 'react';
import {AppState} from 'react-native';

/** Calls `onForeground` each time the app returns to the foreground. */
export function useAppForeground(onForeground: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        onForeground();
      }
    });
    return () => subscription.remove();
  }, [onForeground]);
}
