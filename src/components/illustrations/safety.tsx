import {Circle, G, Path, Rect} from 'react-native-svg';
import {colors} from '../../constants/theme';
import {BIKE, CHECK_MARK} from './shapes';

const {background, border, error, info, panel, panelDivider, primary, success} =
  colors;

export const SAFETY_ARTWORK = {
  helmet: (
    <>
      <Path d="m68 92 28 32 22-36M96 124q4 12 18 12" stroke={panel} />
      <Rect x={88} y={117} width={16} height={12} rx={4} fill={info} />
      <Path d="m140 72 24 14-38 2z" fill={panel} stroke={panel} />
      <Path
        d="M44 88c-2-30 22-54 54-54 28 0 48 20 52 48-34 0-62 8-92 16-8 2-13-2-14-10z"
        fill={primary}
      />
      <Path
        d="M61 72c3-9 9-16 17-21M86 68c2-8 5-14 10-20M112 65c1-6 1-10 0-16M133 66l-4-9"
        stroke={background}
        strokeWidth={6}
      />
      <Path
        d="M49 94q4 4 11 2c30-8 56-14 88-14"
        stroke={panel}
        strokeWidth={6}
      />
    </>
  ),
  brakes: (
    <>
      <Path d="M122 84c24 0 30 14 30 38" stroke={info} strokeWidth={3.5} />
      <Path
        d="M96 60h30c14 0 20 6 34 6"
        stroke={panelDivider}
        strokeWidth={13}
      />
      <Rect x={38} y={48} width={64} height={24} rx={10} fill={primary} />
      <Path
        d="M53 55v10m12-10v10m12-10v10m12-10v10"
        stroke={background}
        strokeWidth={3}
      />
      <Path
        d="M114 84c-14 0-18 12-32 14l-32 4"
        stroke={panel}
        strokeWidth={9}
      />
      <Rect x={106} y={46} width={20} height={48} rx={8} fill={panel} />
      <Circle cx={116} cy={83} r={4} fill={background} />
      <Path
        d="M72 130v-16m-7 6 7-7 7 7M96 126v-16m-7 6 7-7 7 7"
        stroke={primary}
      />
      <G transform="translate(148 32) scale(.9)">{CHECK_MARK}</G>
    </>
  ),
  trafficRules: (
    <>
      <Path d="M100 126v24" stroke={border} strokeWidth={8} />
      <Path
        d="M78 34H60l18 18zM78 64H60l18 18zM78 94H60l18 18zM122 34h18l-18 18zM122 64h18l-18 18zM122 94h18l-18 18z"
        fill={border}
        stroke={border}
      />
      <Rect
        x={76}
        y={20}
        width={48}
        height={108}
        rx={16}
        fill={background}
        stroke={panel}
        strokeWidth={5}
      />
      <Circle cx={100} cy={44} r={11.5} fill={error} />
      <Circle cx={100} cy={74} r={11.5} fill={primary} />
      <Circle cx={100} cy={104} r={11.5} fill={success} />
    </>
  ),
  parking: (
    <>
      <Path d="M148 62v66" stroke={panelDivider} strokeWidth={5} />
      <Rect x={127} y={22} width={42} height={42} rx={10} fill={success} />
      <Path
        d="M142 54V33h8a6.5 6.5 0 0 1 0 13h-8"
        stroke={background}
        strokeWidth={4.5}
      />
      <G transform="translate(18 38) scale(.68)">{BIKE}</G>
      <Path d="M36 130h126" stroke={success} strokeWidth={5} />
    </>
  ),
};
