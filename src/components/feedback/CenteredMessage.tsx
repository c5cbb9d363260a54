import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type TextVariant} from '../../constants/theme';
import {Text} from '../layout/Text';

interface CenteredMessageProps {
  artwork: ReactNode;
  title: string;
  titleVariant: TextVariant;
  message?: string;
  children?: ReactNode;
}

export function CenteredMessage({
  artwork,
  title,
  titleVariant,
  message,
  children,
}: CenteredMessageProps) {
  return (
    <View style={styles.container}>
      {artwork}
      <View style={styles.text}>
        <Text role="heading" variant={titleVariant} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: {maxWidth: 340, gap: spacing.xs, paddingHorizontal: spacing.md},
});
