import {G, Path} from 'react-native-svg';
import {colors} from '../../constants/theme';
import {CHECK_MARK} from './shapes';

const {background, info, panel, primary} = colors;

export const STATUS_ARTWORK = {
  success: <G transform="translate(100 80) scale(2.9)">{CHECK_MARK}</G>,
  offline: (
    <>
      <Path
        d="M68 112a25 25 0 0 1-3-49.8 35 35 0 0 1 67-3.2 26.5 26.5 0 0 1 1 53z"
        fill={panel}
      />
      <Path d="m60 36 82 90" stroke={background} strokeWidth={16} />
      <Path d="m60 36 82 90" stroke={primary} strokeWidth={7} />
    </>
  ),
  error: (
    <>
      <Path
        d="M95 32h10l28 88H67z"
        fill={primary}
        stroke={primary}
        strokeWidth={6}
      />
      <Path d="M84.2 56h31.6l5.1 16H79.1zM74 88h52l5.1 16H68.9z" fill={panel} />
      <Path d="M56 123h88" stroke={info} strokeWidth={9} />
    </>
  ),
};
