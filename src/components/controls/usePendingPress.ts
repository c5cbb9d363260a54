import {useRef, useState} from 'react';

/** Ignores further presses until the promise that `onPress` returned settles. */
export function usePendingPress(onPress: () => unknown) {
  // Two presses in one frame read the same state, so the guard is a ref.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function handlePress() {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      setIsPending(true);
      result.finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
    }
  }

  return {isPending, handlePress};
}
