import {useWindowDimensions} from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** The width of a screen's main illustration, which leaves room for its text on a short phone. */
export function useIllustrationWidth(): number {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 170 : 300;
}
