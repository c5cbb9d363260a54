import {noop} from 'es-toolkit';
import {
  createContext,
  type PropsWithChildren,
  useContext,
  useLayoutEffect,
  useReducer,
} from 'react';
import {BackHandler} from 'react-native';

const IsPendingContext = createContext(false);
const ChangeCountContext = createContext<(change: number) => void>(noop);

/** Counts the submits in flight, for which every sheet, dialog and Back button waits. */
export function PendingRequestsProvider({children}: PropsWithChildren) {
  const [pendingCount, changeCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  return (
    <ChangeCountContext value={changeCount}>
      <IsPendingContext value={pendingCount > 0}>{children}</IsPendingContext>
    </ChangeCountContext>
  );
}

/** While `isPending`, counts one request and consumes Android's Back. */
export function usePendingRequest(isPending: boolean): void {
  const changeCount = useContext(ChangeCountContext);
  useLayoutEffect(() => {
    if (!isPending) {
      return;
    }
    changeCount(1);
    // On a tab or a first screen, Android's Back removes no route, so usePreventRemove is not called.
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => {
      changeCount(-1);
      subscription.remove();
    };
  }, [changeCount, isPending]);
}

export function useIsRequestPending(): boolean {
  return useContext(IsPendingContext);
}
