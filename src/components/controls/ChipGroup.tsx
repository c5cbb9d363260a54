import type {ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../constants/theme';

interface ChipGroupProps {
  /** Scrolls in one line with its own gutter, so the parent must have no horizontal padding. By default, chips wrap. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function ChipGroup({
  isScrollable = false,
  scrollRef,
  children,
}: ChipGroupProps) {
  if (!isScrollable) {
    return <View style={styles.wrapping}>{children}</View>;
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  scroll: {flexGrow: 0, flexShrink: 0},
  scrollContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
