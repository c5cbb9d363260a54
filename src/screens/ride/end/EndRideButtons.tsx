import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import {Button} from '../../../components/controls/Button';
import type {PhotoCapture} from '../../../components/forms/PhotoField';
import {useHasRoomForIcon} from '../../../components/layout/Text';
import {useLocale} from '../../../components/useLocale';

interface EndRideButtonsProps {
  label: string;
  requiresPhoto: boolean;
  capture: PhotoCapture;
  onEnd(): unknown;
}

export function EndRideButtons({
  label,
  requiresPhoto,
  capture,
  onEnd,
}: EndRideButtonsProps) {
  const {t} = useLocale();
  const lockIcon = useHasRoomForIcon() ? Lock : undefined;
  if (!requiresPhoto || capture.photo) {
    return <Button icon={lockIcon} label={label} onPress={onEnd} />;
  }
  return (
    <>
      <Button
        icon={Camera}
        label={t('common.action.takePhoto')}
        onPress={capture.takePhoto}
      />
      {/* A failed camera or a refused permission must not keep the meter running. */}
      {capture.hasCameraFailed && (
        <Button
          variant="link"
          label={t('ride.end.photo.skip')}
          onPress={onEnd}
        />
      )}
    </>
  );
}
