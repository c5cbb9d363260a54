import {StyleSheet, View} from 'react-native';
import {Text} from './Text';

interface RowTextProps {
  title: string;
  description?: string | null;
}

/** The flexible text column of a row. */
export function RowText({title, description}: RowTextProps) {
  return (
    <View style={styles.column}>
      <Text variant="rowTitle">{title}</Text>
      {description ? <Text color="textSecondary">{description}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1},
});
