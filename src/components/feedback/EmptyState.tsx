import {StyleSheet} from 'react-native';
import {spacing} from '../../constants/theme';
import {Button, type ButtonAction} from '../controls/Button';
import {
  Illustration,
  type IllustrationName,
} from '../illustrations/Illustration';
import {CenteredMessage} from './CenteredMessage';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <CenteredMessage
      artwork={<Illustration name={illustration} />}
      title={title}
      titleVariant="heading"
      message={message}>
      {action && <Button size="compact" style={styles.action} {...action} />}
    </CenteredMessage>
  );
}

const styles = StyleSheet.create({
  action: {paddingHorizontal: spacing.xl},
});
