import {noop} from 'es-toolkit';
import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';

/** Android's double-tap timeout is 300 ms. */
const BLOCK_DURATION_MS = 350;
/** The greatest distance, in points, between the two taps of a double tap. */
const DOUBLE_TAP_SLOP = 40;

/** A screen reader's press has no coordinates. */
type TapPosition = {pageX?: number; pageY?: number};

const BlockedAreaContext = createContext<ViewStyle | null>(null);
const BlockTapsContext = createContext<(position?: TapPosition) => void>(noop);

/**
 * Makes a double tap act once. For BLOCK_DURATION_MS a transparent view covers the
 * position of a button press, or the whole window during a screen's or modal's
 * transition, so the second tap cannot press a control that has appeared there.
 */
export function TapBlockerProvider({children}: PropsWithChildren) {
  const [blockedArea, setBlockedArea] = useState<ViewStyle | null>(null);
  const blockTaps = useCallback(
    (position?: TapPosition) => setBlockedArea(getBlockedArea(position)),
    [],
  );

  // The timer starts after the commit, so a slow render does not shorten it.
  useEffect(() => {
    if (blockedArea) {
      const timer = setTimeout(() => setBlockedArea(null), BLOCK_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [blockedArea]);

  return (
    <BlockTapsContext value={blockTaps}>
      <BlockedAreaContext value={blockedArea}>
        {children}
        <TapBlocker />
      </BlockedAreaContext>
    </BlockTapsContext>
  );
}

function getBlockedArea({pageX, pageY}: TapPosition = {}): ViewStyle {
  if (pageX === undefined || pageY === undefined) {
    return {left: 0, top: 0, width: '100%', height: '100%'};
  }
  return {
    left: pageX - DOUBLE_TAP_SLOP,
    top: pageY - DOUBLE_TAP_SLOP,
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
  };
}

/** A modal is a separate native window, so it renders its own. */
export function TapBlocker() {
  const blockedArea = useContext(BlockedAreaContext);
  return (
    blockedArea && (
      <View style={styles.window}>
        {/* React Native removes a view that draws nothing unless collapsable is false. */}
        <View testID="tap-blocker" collapsable={false} style={blockedArea} />
      </View>
    )
  );
}

export function useBlockTaps() {
  return useContext(BlockTapsContext);
}

export function useIsBlockingTaps(): boolean {
  return useContext(BlockedAreaContext) !== null;
}

const styles = StyleSheet.create({
  window: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
