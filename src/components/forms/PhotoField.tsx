import Camera from 'lucide-react-native/icons/camera';
import {Image, StyleSheet, View} from 'react-native';
import type {CapturedPhoto} from '../../../domain/schemas/photo';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {Button} from '../controls/Button';
import {Touchable} from '../controls/Touchable';
import {usePendingPress} from '../controls/usePendingPress';
import {Banner} from '../feedback/Banner';
import {IconDisc} from '../illustrations/IconDisc';
import {Text} from '../layout/Text';
import {useLocale} from '../useLocale';
import {FieldError} from './FieldError';

const FRAME_HEIGHT = 180;

/** The result of `usePhotoCapture`. */
export interface PhotoCapture {
  photo: CapturedPhoto | null;
  /** Why the last capture gave no photo. */
  error: string | null;
  isCameraBlocked: boolean;
  /** True when the permission was refused, or the last capture gave no photo. */
  hasCameraFailed: boolean;
  takePhoto(): Promise<void>;
  removePhoto(): void;
  openSettings(): Promise<void>;
}

interface PhotoFieldProps {
  label: string;
  /** What the photo should show. */
  hint?: string;
  capture: PhotoCapture;
  /** Marks the label, and lets the rider remove the photo. */
  isOptional?: boolean;
}

export function PhotoField({
  label,
  hint,
  capture,
  isOptional = false,
}: PhotoFieldProps) {
  const {t} = useLocale();
  const {photo} = capture;
  const {isPending, handlePress} = usePendingPress(capture.takePhoto);

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text variant="bodyStrong" style={styles.label}>
          {isOptional ? t('common.photo.optionalLabel', {label}) : label}
        </Text>
        {photo && isOptional && (
          <Button
            variant="link"
            label={t('common.action.remove')}
            accessibilityLabel={t('common.photo.removeLabel', {label})}
            onPress={capture.removePhoto}
          />
        )}
        {photo && (
          <Button
            variant="link"
            label={t('common.photo.retake')}
            accessibilityLabel={t('common.photo.retakeLabel', {label})}
            onPress={capture.takePhoto}
          />
        )}
      </View>
      {capture.isCameraBlocked && (
        <Banner
          tone="warning"
          message={t('common.photo.cameraBlocked')}
          action={{
            label: t('common.action.openSettings'),
            onPress: capture.openSettings,
          }}
        />
      )}
      {photo ? (
        <Image
          accessible
          role="img"
          aria-label={label}
          source={{uri: `data:image/jpeg;base64,${photo.jpegBase64}`}}
          resizeMode="contain"
          style={[styles.frame, styles.preview]}
        />
      ) : (
        <Touchable
          aria-label={t('common.photo.takeLabel', {label})}
          accessibilityHint={hint}
          disabled={isPending}
          onPress={handlePress}
          style={[styles.frame, styles.placeholder]}>
          <IconDisc icon={Camera} size={56} />
          <Text variant="rowTitle" color="primary">
            {t('common.action.takePhoto')}
          </Text>
          {hint ? (
            <Text variant="caption" color="textSecondary" align="center">
              {hint}
            </Text>
          ) : null}
        </Touchable>
      )}
      <FieldError message={capture.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  label: {flex: 1},
  frame: {borderRadius: radii.lg, backgroundColor: colors.surfaceSunken},
  preview: {width: '100%', aspectRatio: 4 / 3},
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: FRAME_HEIGHT,
    padding: spacing.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
});
