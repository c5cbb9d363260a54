import {noop} from 'es-toolkit';
import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';

/** Android's double-tap timeout is 300 ms. */
const BLOCK_DURATION_MS = 350;

const IsBlockingContext = createContext(false);
const BlockTapsContext = createContext<() => void>(noop);

/**
 * Makes a double tap act once. After a button press, a screen change or the opening
 * of a modal, a transparent view receives every touch for BLOCK_DURATION_MS, so the
 * second tap cannot press a control that has appeared in the same position.
 */
export function TapBlockerProvider({children}: PropsWithChildren) {
  const [blockCount, setBlockCount] = useState(0);
  const blockTaps = useCallback(() => setBlockCount(count => count + 1), []);

  // The timer starts after the commit, so a slow render does not shorten it.
  useEffect(() => {
    if (blockCount === 0) {
      return;
    }
    const timer = setTimeout(() => setBlockCount(0), BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [blockCount]);

  return (
    <BlockTapsContext value={blockTaps}>
      <IsBlockingContext value={blockCount > 0}>
        {children}
        <TapBlocker />
      </IsBlockingContext>
    </BlockTapsContext>
  );
}

/** A modal is a separate native window, so it renders its own. */
export function TapBlocker() {
  return (
    useIsBlockingTaps() && (
      // React Native removes a view that draws nothing unless collapsable is false.
      <View
        testID="tap-blocker"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

export function useBlockTaps(): () => void {
  return useContext(BlockTapsContext);
}

export function useIsBlockingTaps(): boolean {
  return useContext(IsBlockingContext);
}
