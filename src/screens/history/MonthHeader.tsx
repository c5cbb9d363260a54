import {StyleSheet, View} from 'react-native';
import {formatMonth} from '../../../domain/localization/format';
import {Button} from '../../components/controls/Button';
import {Text} from '../../components/layout/Text';
import {spacing} from '../../constants/theme';
import {showFailureToast} from '../../hooks/requestToasts';
import {useCallableSubmit} from '../../hooks/useSubmit';
import {useUser} from '../../hooks/useUser';

interface MonthHeaderProps {
  /** As `getReceiptMonth` returns it. */
  month: string;
}

export function MonthHeader({month}: MonthHeaderProps) {
  const {email} = useUser();
  const title = formatMonth(month);
  const submission = useCallableSubmit('emailStatement', {
    successMessage: `Statement for ${title} sent to ${email}.`,
    onFailure: showFailureToast,
  });

  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Button
        variant="link"
        label="Email this month"
        accessibilityLabel={`Email this month, ${title}`}
        isLoading={submission.isPending}
        onPress={() => submission.submit({month})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
