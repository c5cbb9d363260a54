import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../constants/theme';
import {Text} from '../layout/Text';
import {Touchable} from './Touchable';

interface TextTabsProps<Value> {
  tabs: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Has its own gutter, for use above a list in an unpadded `Screen`. */
export function TextTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: TextTabsProps<Value>) {
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-label={tab.label}
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={styles.tab}>
            <Text
              variant="rowTitle"
              color={isSelected ? 'primary' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.4}>
              {tab.label}
            </Text>
            {isSelected && <View style={styles.underline} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tab: {flex: 1, justifyContent: 'center'},
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -2,
    height: 3,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});
