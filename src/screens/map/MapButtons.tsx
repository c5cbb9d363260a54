import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {Touchable} from '../../components/controls/Touchable';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {colors, radii, shadows, sizes, spacing} from '../../constants/theme';
import {MAX_FONT_SCALE} from './MapBanners';

interface MapButtonsProps {
  showsNearbyButton: boolean;
  onOpenNearbyBikes(): void;
  onLocate(): unknown;
}

export function MapButtons({
  showsNearbyButton,
  onOpenNearbyBikes,
  onLocate,
}: MapButtonsProps) {
  const {t} = useLocale();
  return (
    <View style={styles.row}>
      {showsNearbyButton && (
        <Touchable style={styles.nearbyButton} onPress={onOpenNearbyBikes}>
          <List color={colors.panelText} size={sizes.icon} />
          <Text
            variant="bodyStrong"
            color="panelText"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.label}>
            {t('map.button.nearbyBikes')}
          </Text>
        </Touchable>
      )}
      <IconButton
        icon={LocateFixed}
        label={t('map.button.locate')}
        variant="floating"
        onPress={onLocate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  nearbyButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
  label: {flexShrink: 1},
});
