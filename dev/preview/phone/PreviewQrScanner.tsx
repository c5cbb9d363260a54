import {View} from 'react-native';
import {colors} from '../../../src/constants/theme';
import type {QrScannerProps} from '../../../src/services/camera';
import type {FakeScanner} from '../../fakes/fakeScanner';
import {useFakeScanner} from '../../fakes/useFakeScanner';

interface PreviewQrScannerProps extends QrScannerProps {
  scanner: FakeScanner;
}

/** Draws a handlebar with a code plate where the camera image would be. */
export function PreviewQrScanner({scanner, ...props}: PreviewQrScannerProps) {
  useFakeScanner(scanner, props);
  return (
    <View testID="qr-scanner" style={props.style}>
      <svg
        aria-hidden
        className="fill scanner-scene"
        viewBox="-200 -300 400 600"
        preserveAspectRatio="xMidYMid slice">
        <g opacity={props.isTorchOn ? 0.95 : 0.5} fill="none">
          <g strokeLinecap="round">
            <path d="M0-330V-60" stroke={colors.surface} strokeWidth={34} />
            <path d="M0 0V340" stroke={colors.surfaceRaised} strokeWidth={46} />
            <path
              d="M-200 50C-120 30-110-20 0-20S120 30 200 50"
              stroke={colors.surfaceRaised}
              strokeWidth={22}
            />
            <path
              d="M-220 57-155 34M220 57 155 34"
              stroke={colors.border}
              strokeWidth={32}
            />
          </g>
          <rect
            x={-60}
            y={-60}
            width={120}
            height={120}
            rx={14}
            fill={colors.panelMuted}
          />
          <g stroke={colors.panelText} strokeWidth={6}>
            <path d="M-42-42h24v24h-24zM18-42h24v24H18zM-42 18h24v24h-24zM-33-30h6M27-30h6M-33 30h6" />
            <path
              d="M-6-45V45M6 45V-45M-45-6H45M45 6H-45M9 18H45M45 30H9M15 42H45M24 45V9"
              strokeDasharray="12 6 6 12 6 6"
            />
          </g>
        </g>
      </svg>
    </View>
  );
}
