import {Circle, G, Path} from 'react-native-svg';
import {colors} from '../../constants/theme';

const WHEEL = (
  <>
    <Path
      d="M-26 0h52M-13-22.5l26 45M13-22.5l-26 45"
      stroke={colors.border}
      strokeWidth={1.2}
    />
    <Circle r={27} stroke={colors.panel} strokeWidth={5} />
  </>
);

/** Spans x 24 to 176 and y 40 to 130. */
export const BIKE = (
  <>
    <G transform="translate(54 100)">{WHEEL}</G>
    <G transform="translate(146 100)">{WHEEL}</G>
    <Path
      d="M54 100h40l39-34M54 100l27-36h51M94 100 77 53M146 100l-19-55"
      stroke={colors.primary}
      strokeWidth={6}
    />
    <Path d="M68 50h19" stroke={colors.panel} strokeWidth={7} />
    <Path
      d="m127 45-2-5h-13M94 100l6 14m-5 0h11"
      stroke={colors.panel}
      strokeWidth={4.5}
    />
    <Path d="M138 46h21l-3 15h-13z" fill={colors.info} stroke={colors.info} />
    <Circle
      cx={94}
      cy={100}
      r={6}
      fill={colors.background}
      stroke={colors.panel}
      strokeWidth={3}
    />
  </>
);

/** The tip is at the origin. */
export const PIN = (
  <>
    <Path
      d="M0 0C-13-14-24-26-24-40a24 24 0 0 1 48 0C24-26 13-14 0 0z"
      fill={colors.primary}
      stroke={colors.background}
      strokeWidth={3}
    />
    <Circle cy={-40} r={9} fill={colors.background} />
  </>
);

/** Centred on the origin. */
export const CHECK_MARK = (
  <>
    <Circle r={17} fill={colors.success} />
    <Path d="m-7 0 5 5.5L7.5-5" stroke={colors.background} strokeWidth={3.5} />
  </>
);
