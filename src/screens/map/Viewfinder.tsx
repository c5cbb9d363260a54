import Flashlight from 'lucide-react-native/icons/flashlight';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {IconButton} from '../../components/controls/IconButton';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {colors, radii, spacing} from '../../constants/theme';
import type {ScannerCamera} from '../../hooks/map/useScannerCamera';
import {useServices} from '../../hooks/useServices';

const FRAME_CORNERS_PATH =
  'M2 22V12A10 10 0 0 1 12 2H22M78 2H88A10 10 0 0 1 98 12V22M98 78V88A10 10 0 0 1 88 98H78M22 98H12A10 10 0 0 1 2 88V78';

interface ViewfinderProps {
  camera: ScannerCamera;
  onCodeScanned(value: string): void;
}

export function Viewfinder({camera, onCodeScanned}: ViewfinderProps) {
  const {t} = useLocale();
  const {QrScanner} = useServices();

  return (
    <View style={styles.viewfinder}>
      <QrScanner
        style={StyleSheet.absoluteFill}
        isActive={camera.isActive}
        isTorchOn={camera.isTorchOn}
        onCodeScanned={onCodeScanned}
        onUnavailable={camera.handleUnavailable}
      />
      <View aria-hidden style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={FRAME_CORNERS_PATH}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Text
        variant="bodyStrong"
        align="center"
        maxFontSizeMultiplier={1.1}
        style={styles.instruction}>
        {t('map.scanner.instruction')}
      </Text>
      <IconButton
        icon={Flashlight}
        label={
          camera.isTorchOn
            ? t('map.scanner.turnTorchOff')
            : t('map.scanner.turnTorchOn')
        }
        variant={camera.isTorchOn ? 'primary' : 'filled'}
        style={styles.torch}
        onPress={camera.toggleTorch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Shrinks when the keyboard opens, so that the code field stays in view.
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.surfaceSunken,
  },
  frame: {
    position: 'absolute',
    top: '22%',
    bottom: '22%',
    left: '18%',
    right: '18%',
  },
  instruction: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.overlay,
  },
  torch: {position: 'absolute', right: spacing.md, bottom: spacing.md},
});
