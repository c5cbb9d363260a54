import {Circle, G, Path, Rect} from 'react-native-svg';
import {colors} from '../../constants/theme';
import {CHECK_MARK} from './shapes';

const {background, border, info, panel, panelDivider, primary} = colors;

export const ACCOUNT_ARTWORK = {
  wallet: (
    <>
      <Rect
        x={58}
        y={36}
        width={70}
        height={46}
        rx={7}
        fill={info}
        transform="rotate(-14 93 59)"
      />
      <G transform="rotate(6 108 64)">
        <Rect x={72} y={42} width={70} height={44} rx={7} fill={panel} />
        <Rect x={72} y={50} width={70} height={7} fill={background} />
      </G>
      <Rect x={48} y={64} width={104} height={64} rx={13} fill={primary} />
      <Rect x={118} y={84} width={40} height={24} rx={10} fill={background} />
      <Circle cx={131} cy={96} r={4.5} fill={panel} />
      <Path d="M62 114h24" stroke={background} />
    </>
  ),
  coupon: (
    <G transform="rotate(-10 100 80)">
      <Path
        d="M50 46h100a10 10 0 0 1 10 10v14a10 10 0 0 0 0 20v14a10 10 0 0 1-10 10H50a10 10 0 0 1-10-10V90a10 10 0 0 0 0-20V56a10 10 0 0 1 10-10z"
        fill={primary}
      />
      <Path
        d="M128 54v54"
        stroke={background}
        strokeWidth={2.5}
        strokeDasharray="4 8"
      />
      <Path d="m74 97 30-34" stroke={background} strokeWidth={5} />
      <Circle cx={76} cy={68} r={6.5} stroke={background} />
      <Circle cx={102} cy={92} r={6.5} stroke={background} />
    </G>
  ),
  receipt: (
    <>
      <Path
        d="M70 26h60a9 9 0 0 1 9 9v99l-13-8-13 8-13-8-13 8-13-8-13 8V35a9 9 0 0 1 9-9z"
        fill={panel}
      />
      <Path d="M75 45h30" stroke={background} strokeWidth={6} />
      <Path
        d="M74 63h28m14 0h10M74 76h20m22 0h10"
        stroke={panelDivider}
        strokeWidth={5}
      />
      <Path
        d="M73 91h55"
        stroke={border}
        strokeWidth={2}
        strokeDasharray="4 6"
      />
      <Path d="M74 107h16" stroke={background} strokeWidth={5} />
      <Rect x={103} y={100} width={26} height={14} rx={7} fill={primary} />
      <G transform="translate(140 38)">{CHECK_MARK}</G>
    </>
  ),
  support: (
    <>
      <Path
        d="M58 36h52a16 16 0 0 1 16 16v20a16 16 0 0 1-16 16H42V52a16 16 0 0 1 16-16z"
        fill={panel}
      />
      <Path d="M58 54h50M58 68h26" stroke={panelDivider} strokeWidth={6} />
      <Path
        d="M100 76h42a16 16 0 0 1 16 16v32h-58a16 16 0 0 1-16-16V92a16 16 0 0 1 16-16z"
        fill={primary}
      />
      <Circle cx={105} cy={100} r={4.5} fill={background} />
      <Circle cx={121} cy={100} r={4.5} fill={background} />
      <Circle cx={137} cy={100} r={4.5} fill={background} />
    </>
  ),
  bell: (
    <>
      <Circle cx={100} cy={118} r={13} fill={panel} />
      <Circle cx={100} cy={33} r={6} stroke={panel} />
      <Path
        d="M100 39c-19 0-30 14-30 32 0 24-6 31-12 42h84c-6-11-12-18-12-42 0-18-11-32-30-32z"
        fill={primary}
        stroke={primary}
        strokeWidth={6}
      />
      <Path d="M81 72c0-9 4-16 11-19" stroke={panel} />
      <Path d="M52 70c0-11 4-21 11-28M148 70c0-11-4-21-11-28" stroke={info} />
    </>
  ),
  mail: (
    <>
      <Path d="m50 70 50-42 50 42v44H50z" fill={info} stroke={info} />
      <Rect x={62} y={42} width={76} height={66} rx={8} fill={panel} />
      <Path
        d="M77 63h1m14 0h1m14 0h1m14 0h1"
        stroke={background}
        strokeWidth={8}
      />
      <Path d="M86 79h28" stroke={panelDivider} />
      <Path
        d="m48 70 52 32 52-32v48a10 10 0 0 1-10 10H58a10 10 0 0 1-10-10z"
        fill={primary}
      />
      <Path d="m62 116 18-13m58 13-18-13" stroke={background} strokeWidth={3} />
    </>
  ),
};
