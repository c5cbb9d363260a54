import {useWindowDimensions, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {colors} from '../../constants/theme';
import {ACCOUNT_ARTWORK} from './account';
import {RIDING_ARTWORK} from './riding';
import {SAFETY_ARTWORK} from './safety';
import {STATUS_ARTWORK} from './status';

const ARTWORK = {
  ...ACCOUNT_ARTWORK,
  ...RIDING_ARTWORK,
  ...SAFETY_ARTWORK,
  ...STATUS_ARTWORK,
};
const VIEW_BOX = {width: 200, height: 160};

export type IllustrationName = keyof typeof ARTWORK;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

/** Decorative artwork on a shared backdrop, hidden from screen readers. */
export function Illustration({
  name,
  width = VIEW_BOX.width,
}: IllustrationProps) {
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
        fill="none"
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Circle
          cx={100}
          cy={80}
          r={76}
          fill={colors.surfaceRaised}
          opacity={0.5}
        />
        <Path
          d="M18 29v10M13 34h10"
          stroke={colors.primary}
          strokeWidth={2.5}
        />
        <Circle cx={186} cy={50} r={4} stroke={colors.info} strokeWidth={2} />
        <Circle cx={172} cy={20} r={2} fill={colors.border} />
        <Circle cx={10} cy={104} r={2.5} fill={colors.border} />
        {ARTWORK[name]}
      </Svg>
    </View>
  );
}

const SHORT_WINDOW_HEIGHT = 700;

/** The width of a screen's main illustration, which leaves room for its text on a short phone. */
export function useIllustrationWidth(): number {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 170 : 300;
}
