import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../constants/theme';
import {Button, type ButtonAction} from './Button';
import {CenteredMessage} from './CenteredMessage';
import {Illustration} from './Illustration';

interface ConfirmationProps {
  title: string;
  message?: string;
  action?: ButtonAction;
  /** Rendered at full width between the message and the action. */
  children?: ReactNode;
}

export function Confirmation({
  title,
  message,
  action,
  children,
}: ConfirmationProps) {
  return (
    <CenteredMessage
      artwork={<Illustration name="success" />}
      title={title}
      titleVariant="title"
      message={message}>
      <View style={styles.details}>
        {children}
        {action && <Button {...action} />}
      </View>
    </CenteredMessage>
  );
}

const styles = StyleSheet.create({
  details: {alignSelf: 'stretch', gap: spacing.md},
});
