import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {Sheet} from '../../components/layout/Sheet';
import {Text, useIsLargeText} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {useRidePhoto} from '../../hooks/history/useRidePhoto';

interface RidePhotoProps {
  label: string;
  photoUrl: string;
}

/** A thumbnail that opens the whole photo. */
export function RidePhoto({label, photoUrl}: RidePhotoProps) {
  const {t} = useLocale();
  const {uri, hasFailed, retry} = useRidePhoto(photoUrl);
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={!isLargeText && styles.column}>
      <Touchable
        aria-label={
          uri
            ? t('history.photo.viewLabel', {label})
            : t('history.photo.loadLabel', {label})
        }
        style={styles.thumbnail}
        onPress={uri ? () => setIsOpen(true) : retry}>
        {uri ? (
          <Image source={{uri}} style={styles.frame} />
        ) : (
          <View style={[styles.frame, styles.placeholder]}>
            {hasFailed ? (
              <>
                <ImageOff color={colors.textSecondary} size={sizes.iconLarge} />
                <Text variant="captionStrong" color="primary" align="center">
                  {t('common.action.tryAgain')}
                </Text>
              </>
            ) : (
              <ActivityIndicator color={colors.textSecondary} />
            )}
          </View>
        )}
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </Touchable>
      {uri && (
        <Sheet
          isVisible={isOpen}
          title={label}
          onClose={() => setIsOpen(false)}>
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{uri}}
            resizeMode="contain"
            style={styles.photo}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1, maxWidth: '50%'},
  thumbnail: {gap: spacing.xs},
  frame: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceSunken,
  },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  photo: {width: '100%', aspectRatio: 3 / 4},
});
