import {StyleSheet, View} from 'react-native';
import {formatMonth} from '../../../domain/localization/format';
import {Button} from '../../components/controls/Button';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {showFailureToast} from '../../hooks/failureMessages';
import {useCallableSubmit} from '../../hooks/useSubmit';
import {useUser} from '../../hooks/useUser';

interface MonthHeaderProps {
  /** As `getReceiptMonth` returns it. */
  month: string;
}

export function MonthHeader({month}: MonthHeaderProps) {
  const locale = useLocale();
  const {email} = useUser();
  const title = formatMonth(locale, month);
  const submission = useCallableSubmit('emailStatement', {
    successMessage: `Statement for ${title} sent to ${email}.`,
    onFailure: failure => showFailureToast(locale, failure),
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
