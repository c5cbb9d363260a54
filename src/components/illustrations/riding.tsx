import {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {colors} from '../../constants/theme';
import {BIKE, PIN} from './shapes';

const {background, border, info, panel, panelDivider, primary} = colors;

export const RIDING_ARTWORK = {
  bike: BIKE,
  map: (
    <>
      <Path
        d="m42 58 38-12 40 12 38-12v70l-38 12-40-12-38 12z"
        fill={panel}
        stroke={panel}
      />
      <Path d="m80 44 40 12v74l-40-12z" fill={panelDivider} />
      <Path
        d="M58 106c10-26 26-18 36-8s22 6 30-6"
        stroke={background}
        strokeWidth={3.5}
        strokeDasharray="1 8"
      />
      <Circle
        cx={58}
        cy={106}
        r={6}
        fill={info}
        stroke={background}
        strokeWidth={3}
      />
      <G transform="translate(126 86) scale(.9)">{PIN}</G>
    </>
  ),
  location: (
    <>
      <Ellipse
        cx={100}
        cy={118}
        rx={50}
        ry={17}
        stroke={border}
        strokeWidth={2}
      />
      <Ellipse cx={100} cy={118} rx={28} ry={9} fill={info} />
      <G transform="translate(100 119) scale(1.45)">{PIN}</G>
    </>
  ),
  calendar: (
    <>
      <Rect x={52} y={38} width={96} height={88} rx={12} fill={panel} />
      <Path
        d="M52 62V50a12 12 0 0 1 12-12h72a12 12 0 0 1 12 12v12z"
        fill={primary}
      />
      <Path d="M76 30v16M124 30v16" stroke={info} strokeWidth={7} />
      <Path
        d="M70 79h4m14 0h4m15 0h4m15 0h4M70 94h4m14 0h4M70 109h4m14 0h4"
        stroke={panelDivider}
        strokeWidth={7}
      />
      <Circle cx={119} cy={103} r={14} fill={background} />
      <Path d="m113 103 4 5 8-9" stroke={primary} strokeWidth={3} />
    </>
  ),
};
