import {useWindowDimensions} from 'react-native';

/** The screen width that a label and its value need, at the default text size. */
const MIN_SIDE_BY_SIDE_WIDTH = 260;

/** True when the system text size leaves no room for a value beside its label. */
export function useIsLargeText(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
