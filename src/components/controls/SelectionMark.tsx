import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes} from '../../constants/theme';

interface SelectionMarkProps {
  shape: 'checkbox' | 'radio';
  isSelected: boolean;
}

export function SelectionMark({shape, isSelected}: SelectionMarkProps) {
  return (
    <View style={[styles.mark, styles[shape], isSelected && styles.selected]}>
      {isSelected && (
        <Check
          color={colors.onPrimary}
          size={sizes.iconSmall}
          strokeWidth={3}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
  },
  checkbox: {borderRadius: 7},
  radio: {borderRadius: radii.full},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
});
