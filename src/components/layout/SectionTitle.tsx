import {StyleSheet, View} from 'react-native';
import {spacing} from '../../constants/theme';
import {Button, type ButtonAction} from '../controls/Button';
import {Text} from './Text';

interface SectionTitleProps {
  title: string;
  action?: ButtonAction;
}

export function SectionTitle({title, action}: SectionTitleProps) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
  },
  title: {flex: 1},
});
