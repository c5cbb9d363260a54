import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../constants/theme';
import {Illustration} from '../illustrations/Illustration';
import {CenteredMessage} from './CenteredMessage';

interface ConfirmationProps {
  title: string;
  message?: string;
  /** Rendered at full width below the message. */
  children?: ReactNode;
}

export function Confirmation({title, message, children}: ConfirmationProps) {
  return (
    <CenteredMessage
      artwork={<Illustration name="success" />}
      title={title}
      titleVariant="title"
      message={message}>
      <View style={styles.details}>{children}</View>
    </CenteredMessage>
  );
}

const styles = StyleSheet.create({
  details: {alignSelf: 'stretch', gap: spacing.md},
});
