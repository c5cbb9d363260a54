import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {type ReactNode, type Ref, useContext} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, sizes, spacing} from '../../constants/theme';
import {Header} from './Header';

interface ScreenProps {
  /** Omit for no header. An empty string gives a header with only the back button. */
  title?: string;
  headerRight?: ReactNode;
  /** Pinned above the bottom inset and the keyboard. */
  footer?: ReactNode;
  /** Set to false when `children` contain a list or a map. */
  isScrollable?: boolean;
  /** Adds the gutter and a gap between `children`. Defaults to `isScrollable`. */
  isPadded?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
  /** Replaces the default back action; null hides the back button. */
  onBack?: (() => void) | null;
}

// Reads the contexts directly because useNavigation throws outside a navigator, where ErrorBoundary renders.
function useStackBackHandler() {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const isPushedRoute =
    state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  return isPushedRoute ? navigation?.goBack : undefined;
}

export function Screen({
  title,
  headerRight,
  footer,
  isScrollable = true,
  isPadded = isScrollable,
  contentStyle,
  scrollRef,
  children,
  onBack,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const goBack = useStackBackHandler();
  const bottomInset = isInsideTabs ? 0 : insets.bottom;
  const contentStyles = [isPadded && styles.padded, contentStyle];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingBottom: bottomInset,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}>
        {title !== undefined && (
          <Header
            title={title}
            right={headerRight}
            onBack={onBack === null ? undefined : (onBack ?? goBack)}
          />
        )}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[styles.scrollContent, contentStyles]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyles]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, isInsideTabs && styles.tabFooter]}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  scrollContent: {flexGrow: 1},
  padded: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  tabFooter: {paddingBottom: sizes.tabBarDiscOverhang + spacing.sm},
});
